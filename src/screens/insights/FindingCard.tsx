import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DotLabel } from '../../components/DotLabel';
import { ValueText } from '../../components/ValueText';
import { useFormatter } from '../../context/formatter';
import { createThemedStyles } from '../../context/theme';
import type { Finding } from '../../domain/insights/analysis';
import type { Formatter } from '../../i18n/formatter';
import { joinCaption } from '../../i18n/valueFormat';
import { SPACE } from '../../theme';
import type { Parameter } from '../../types';
import { CorrelationPlot } from './CorrelationPlot';
import {
  describeCorrelation,
  describeGroups,
  type EvidenceText,
  formatHeadline,
  getLagKey,
} from './findingText';
import { GroupComparison } from './GroupComparison';

interface FindingCardProps {
  finding: Finding;
  outcome: Parameter;
}

function renderEvidence(
  finding: Finding,
  outcome: Parameter,
  formatter: Formatter,
): { text: EvidenceText; chart: ReactNode } {
  const { evidence } = finding;
  const factor = finding.factor.parameter;
  if (evidence.kind === 'groups') {
    const text = describeGroups(finding, evidence, outcome, formatter);
    const chart = (
      <GroupComparison
        evidence={evidence}
        measure={text.measure}
        texts={text}
        color={factor.color}
      />
    );
    return { text, chart };
  }
  const text = describeCorrelation(finding, evidence, outcome, formatter);
  const chart = (
    <CorrelationPlot
      evidence={evidence}
      factor={factor}
      outcome={outcome}
      summary={text.sentence}
    />
  );
  return { text, chart };
}

export const FindingCard = memo(function FindingWithEvidence({
  finding,
  outcome,
}: FindingCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, color } = finding.factor.parameter;
  const { text, chart } = renderEvidence(finding, outcome, useFormatter());
  const figures = [
    { label: text.estimateName, value: text.estimate },
    { label: t('insights.intervalName'), value: { text: text.interval, unit: null } },
  ];
  return (
    <Card role="article" glowColor={color} style={styles.card}>
      <View style={styles.introduction}>
        <DotLabel color={color}>
          {joinCaption(name, t(`insights.lags.${getLagKey(finding)}`))}
        </DotLabel>
        <AppText role="heading" aria-level={3} variant="heading">
          {formatHeadline(finding, outcome)}
        </AppText>
        <AppText tone="normal">{text.sentence}</AppText>
        {finding.isAdjusted && (
          <AppText variant="caption" tone="quiet">
            {t('insights.adjustedNote')}
          </AppText>
        )}
      </View>
      {chart}
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="overline" tone="quiet">
              {label}
            </AppText>
            <ValueText value={value} />
          </View>
        ))}
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(palette => ({
  card: { flexGrow: 1, gap: SPACE.md },
  introduction: { flexGrow: 1, gap: SPACE.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.md,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
}));
