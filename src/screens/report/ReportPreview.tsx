import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Report } from '../../actions/report';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { useChartContext } from '../../components/charts/useChartContext';
import { EmptyState } from '../../components/EmptyState';
import { Divider } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useCatalog } from '../../context/catalog';
import { useReadableColor } from '../../context/theme';
import { SPACE } from '../../theme';
import { PreviewTable } from './PreviewTable';
import { buildReportContent, type Figure, type SectionContent } from './reportContent';

function FigureRow({ figure }: { figure: Figure }) {
  return (
    <View style={styles.figureRow}>
      <View style={styles.fill}>
        <AppText>{figure.label}</AppText>
        {figure.caption ? (
          <AppText variant="caption" tone="quiet">
            {figure.caption}
          </AppText>
        ) : null}
      </View>
      <AppText variant="bodyBold">{figure.value}</AppText>
    </View>
  );
}

function PreviewSection({ section }: { section: SectionContent }) {
  const color = useReadableColor(section.color);
  return (
    <View role="group" aria-label={section.title} style={styles.block}>
      <View>
        <AppText variant="subheading">{section.title}</AppText>
        <AppText variant="caption" tone="quiet">
          {section.caption}
        </AppText>
      </View>
      {section.chart && <SeriesChart spec={section.chart} height={140} legendPosition="hidden" />}
      {section.shares.map((share, index) => (
        <View key={index} style={styles.share}>
          <FigureRow figure={share} />
          <ProgressBar label={share.label} ratio={share.ratio} color={color} />
        </View>
      ))}
      <View style={styles.statistics}>
        {section.statistics.map(({ label, value }) => (
          <View key={label} accessible style={styles.statistic}>
            <AppText variant="overline" tone="quiet">
              {label}
            </AppText>
            <AppText variant="subheading">{value}</AppText>
          </View>
        ))}
      </View>
      {section.dayParts.map(figure => (
        <FigureRow key={figure.label} figure={figure} />
      ))}
    </View>
  );
}

export function ReportPreview({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { groups } = useCatalog();
  const chartContext = useChartContext();
  const content = useMemo(
    () => buildReportContent(report, groups, chartContext),
    [report, groups, chartContext],
  );

  if (report.entryCount === 0) {
    return (
      <Card>
        <EmptyState
          icon="document"
          title={t('report.noEntries.title')}
          message={t('report.noEntries.message')}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="heading">{content.title}</AppText>
        <AppText variant="caption" tone="quiet">
          {content.subtitle}
        </AppText>
      </View>
      {content.sections.map(section => (
        <View key={section.id}>
          <Divider />
          <PreviewSection section={section} />
        </View>
      ))}
      <Divider />
      <View style={styles.block}>
        {content.tables.length > 0 && (
          <View>
            <AppText variant="subheading">{t('report.document.tableTitle')}</AppText>
            <AppText variant="caption" tone="quiet">
              {t('report.document.previewRows')}
            </AppText>
          </View>
        )}
        {content.tables.map((table, index) => (
          <PreviewTable key={index} table={table} />
        ))}
        <AppText variant="caption" tone="quiet">
          {content.footer}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  header: { padding: SPACE.lg },
  block: { gap: SPACE.md, padding: SPACE.lg },
  fill: { flex: 1 },
  figureRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  share: { gap: SPACE.xs },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  statistic: { minWidth: '33%', maxWidth: '100%', paddingRight: SPACE.sm },
});
