import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasTimeAxis } from '../../actions/chartData';
import type { ParameterDetail } from '../../actions/parameterDetail';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { RingChart } from '../../components/charts/RingChart';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { useChartContext } from '../../components/charts/useChartContext';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { useLayout } from '../../context/layout';
import type { ChartBucket } from '../../domain/chartBuckets';
import { TYPE_CAPABILITIES } from '../../domain/parameterTypes';
import type { Interval } from '../../domain/series';
import { SPACE } from '../../theme';
import {
  type ChartType,
  type DayNumber,
  HOURLY_METRICS,
  type HourlyMetric,
  type Period,
} from '../../types';
import { ChartTypeChips } from '../shared/ChartTypeChips';
import { buildDetailChartSpec, canShowTrend, showsTrendByDefault } from '../shared/detailChartSpec';
import { BucketChip } from './BucketChip';

const CHART_HEIGHTS = { narrow: 190, wide: 280 };

interface ChartCardProps {
  detail: ParameterDetail;
  chartType: ChartType;
  onChangeChartType(chartType: ChartType): void;
  onChangeBucket(bucket: ChartBucket): void;
  onOpenPeriod(period: Period, day: DayNumber): void;
}

export function ChartCard({
  detail,
  chartType,
  onChangeChartType,
  onChangeBucket,
  onOpenPeriod,
}: ChartCardProps) {
  const { parameter, period, bucket, summary, chartedEntries } = detail;
  const { t } = useTranslation();
  const context = useChartContext();
  const height = CHART_HEIGHTS[useLayout().isWide ? 'wide' : 'narrow'];
  const [hourlyMetric, setHourlyMetric] = useState<HourlyMetric>('count');
  const [trendChoice, setTrendChoice] = useState<boolean | null>(null);
  const showsTrend = trendChoice ?? showsTrendByDefault(detail);
  const spec = useMemo(
    () =>
      chartType === 'pie'
        ? null
        : buildDetailChartSpec(detail, { chartType, hourlyMetric, showsTrend }, context),
    [detail, chartType, hourlyMetric, showsTrend, context],
  );
  const { chartTypes, isNumeric } = TYPE_CAPABILITIES[parameter.type];
  const openBucket =
    hasTimeAxis(chartType) && bucket !== 'entry' && bucket !== period
      ? ({ start }: Interval) => onOpenPeriod(bucket, start)
      : undefined;
  const omitsEntries = chartedEntries.length > 0 && chartedEntries.length < (summary?.count ?? 0);

  return (
    <Card glowColor={parameter.color} style={styles.card}>
      {summary && hasTimeAxis(chartType) && (
        <View style={styles.options}>
          <BucketChip buckets={detail.availableBuckets} value={bucket} onChange={onChangeBucket} />
          {canShowTrend(detail) && (
            <Chip
              label={t(showsTrend ? 'detail.hideTrend' : 'detail.showTrend')}
              onPress={() => setTrendChoice(!showsTrend)}
            />
          )}
        </View>
      )}
      {summary && chartType === 'timeOfDay' && isNumeric && (
        <ChipGroup role="radiogroup" label={t('detail.hourlyMetricLabel')}>
          {HOURLY_METRICS.map(metric => (
            <Chip
              key={metric}
              role="radio"
              label={context.formatter.formatAggregationName(parameter, metric)}
              isSelected={metric === hourlyMetric}
              onPress={() => setHourlyMetric(metric)}
            />
          ))}
        </ChipGroup>
      )}
      {spec ? (
        <SeriesChart
          spec={spec}
          height={height}
          legendPosition="bottom"
          omitsSeriesLegend={spec.mark !== 'stackedBar'}
          emptyMessage={summary ? t('detail.noTimedEntries') : undefined}
          onOpenInterval={openBucket}
        />
      ) : (
        <View style={styles.ring}>
          <RingChart parameter={parameter} valueCounts={detail.valueCounts} maxDiameter={height} />
        </View>
      )}
      {omitsEntries && (
        <AppText variant="caption" tone="quiet">
          {t('detail.entryLimit', {
            entries: context.formatter.formatEntryCount(chartedEntries.length),
          })}
        </AppText>
      )}
      <ChartTypeChips chartTypes={chartTypes} value={chartType} onChange={onChangeChartType} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  ring: { padding: SPACE.xs, paddingTop: SPACE.sm },
});
