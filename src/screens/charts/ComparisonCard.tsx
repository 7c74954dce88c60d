import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasTimeAxis } from '../../actions/chartData';
import type { Comparison } from '../../actions/comparison';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useLayout } from '../../context/layout';
import { listDrawablePeriods } from '../../domain/chartBuckets';
import { type ChartConfig, resolveLegendPosition } from '../../domain/chartConfig';
import { SPACE } from '../../theme';
import { CHART_TYPES, HOURLY_METRICS } from '../../types';
import { ChartTypeChips } from '../shared/ChartTypeChips';
import { RingList } from './RingList';
import { useComparisonSpec } from './useComparison';

const CHART_HEIGHT = { phone: 220, wide: 340 };

interface ComparisonCardProps {
  comparison: Comparison;
  onChange(changes: Partial<ChartConfig>): void;
}

export function ComparisonCard({ comparison, onChange }: ComparisonCardProps) {
  const { t } = useTranslation();
  const { today } = useCatalog();
  const { formatDayRange } = useFormatter();
  const { isWide } = useLayout();
  const spec = useComparisonSpec(comparison);
  const { config, range, bucket, datasets } = comparison;
  return (
    <Card glowColor={datasets[0]?.parameter.color} style={styles.card}>
      <ChartTypeChips
        isScrollable
        chartTypes={CHART_TYPES}
        value={config.chartType}
        onChange={chartType => onChange({ chartType })}
      />
      {spec ? (
        <SeriesChart
          spec={spec}
          height={isWide ? CHART_HEIGHT.wide : CHART_HEIGHT.phone}
          legendPosition={resolveLegendPosition(config)}
        />
      ) : (
        <RingList datasets={datasets} legendPosition={resolveLegendPosition(config)} />
      )}
      <View style={styles.footer}>
        <AppText variant="caption" tone="normal" style={styles.rangeText}>
          {formatDayRange(range, today)}
        </AppText>
        {hasTimeAxis(config.chartType) && (
          <SegmentedControl
            fitsContent
            label={t('compare.bucket')}
            options={listDrawablePeriods(range).map(value => ({
              value,
              label: t(`common.periods.${value}`),
            }))}
            value={bucket}
            onChange={value => onChange({ bucket: value })}
          />
        )}
        {config.chartType === 'timeOfDay' && (
          <SegmentedControl
            fitsContent
            label={t('compare.hourlyMetric')}
            options={HOURLY_METRICS.map(value => ({
              value,
              label: t(`format.aggregation.${value}`),
            }))}
            value={config.hourlyMetric}
            onChange={hourlyMetric => onChange({ hourlyMetric })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, paddingVertical: SPACE.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  rangeText: { flexGrow: 1, flexBasis: 90 },
});
