import { groups } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow, RowCard } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useLayout } from '../../context/layout';
import type { Analysis, Finding } from '../../domain/insights/analysis';
import { MIN_GROUP_DAYS, MIN_PAIRED_DAYS } from '../../domain/insights/pairing';
import { SPACE } from '../../theme';
import type { DayRange, Parameter } from '../../types';
import { FindingCard } from './FindingCard';

const PAGE_SIZE = 8;
const MINIMUM_DAYS = { pairedDays: MIN_PAIRED_DAYS, groupDays: MIN_GROUP_DAYS };

function FindingGrid({ findings, outcome }: { findings: Finding[]; outcome: Parameter }) {
  const { t } = useTranslation();
  const hasTwoColumns = useLayout().isWide && findings.length > 1;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Section title={t('insights.findingCount', { count: findings.length })}>
      <View style={styles.grid}>
        {findings.slice(0, visibleCount).map(finding => (
          <View
            key={[finding.factor.parameter.id, finding.lagDays, finding.factor.option].join()}
            style={[styles.cell, hasTwoColumns && styles.halfCell]}
          >
            <FindingCard finding={finding} outcome={outcome} />
          </View>
        ))}
      </View>
      {findings.length > visibleCount && (
        <Button
          label={t('insights.showMore')}
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

function ShortfallList({ shortfalls }: Pick<Analysis, 'shortfalls'>) {
  const { t } = useTranslation();
  return (
    <Section title={t('insights.shortfalls.title')}>
      <RowCard>
        {groups(shortfalls, ({ missingDayCount }) => missingDayCount).map(([count, items]) => (
          <ListRow
            key={count}
            title={items.map(({ parameter }) => parameter.name).join(', ')}
            subtitle={t('insights.tooFewDays.title', { count })}
          />
        ))}
      </RowCard>
      <AppText variant="caption" tone="quiet">
        {t('insights.shortfalls.rule', MINIMUM_DAYS)}
      </AppText>
    </Section>
  );
}

interface AnalysisResultsProps {
  analysis: Analysis;
  outcome: Parameter;
  range: DayRange;
}

export function AnalysisResults({ analysis, outcome, range }: AnalysisResultsProps) {
  const { findings, comparedParameters, shortfalls } = analysis;
  const { t } = useTranslation();
  const { today } = useCatalog();
  const { formatDayRange } = useFormatter();
  const [nearestShortfall] = shortfalls;

  if (comparedParameters.length === 0 && nearestShortfall) {
    const { parameter, missingDayCount } = nearestShortfall;
    return (
      <EmptyState
        icon="calendar"
        title={t('insights.tooFewDays.title', { count: missingDayCount })}
        message={t('insights.tooFewDays.message', {
          outcome: outcome.name,
          factor: parameter.name,
        })}
      >
        <ProgressBar
          label={t('insights.tooFewDays.progress')}
          ratio={1 - missingDayCount / MIN_PAIRED_DAYS}
        />
        <AppText variant="caption" tone="quiet" isCentered>
          {t('insights.shortfalls.rule', MINIMUM_DAYS)}
        </AppText>
      </EmptyState>
    );
  }
  return (
    <>
      {findings.length > 0 ? (
        <FindingGrid findings={findings} outcome={outcome} />
      ) : (
        <EmptyState
          icon="insight"
          title={t('insights.nothing.title')}
          message={t('insights.nothing.message', { outcome: outcome.name })}
        />
      )}
      <AppText variant="caption" tone="quiet">
        {t('insights.coverage', {
          count: comparedParameters.length,
          range: formatDayRange(range, today),
        })}
      </AppText>
      {findings.length > 0 && (
        <AppText variant="caption" tone="quiet">
          {t('insights.disclaimer')}
        </AppText>
      )}
      {shortfalls.length > 0 && <ShortfallList shortfalls={shortfalls} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
  cell: { width: '100%', padding: SPACE.md / 2 },
  halfCell: { width: '50%' },
});
