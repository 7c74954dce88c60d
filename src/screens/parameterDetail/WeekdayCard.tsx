import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ParameterDetail } from '../../actions/parameterDetail';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createWeekdayAxis } from '../../components/charts/builders/axes';
import type { ChartContext } from '../../components/charts/builders/chartContext';
import { createSeries } from '../../components/charts/builders/chartSpec';
import type { ChartSeries, ChartSpec } from '../../components/charts/geometry/types';
import { SeriesChart } from '../../components/charts/SeriesChart';
import { useChartContext } from '../../components/charts/useChartContext';
import { getNumericAggregation, isTotalAggregation } from '../../domain/aggregation';
import { listWeekdays } from '../../domain/periods';
import { listWeekdayPoints } from '../../domain/periodStatistics';
import { i18n } from '../../i18n';
import { joinCaption } from '../../i18n/valueFormat';
import { SPACE } from '../../theme';
import type { DaySummary, Parameter } from '../../types';

// With fewer days, the pattern would only repeat the chart above it.
const MIN_LOGGED_DAYS = 8;
const CHART_HEIGHT = 124;

/** "Highest: Sat, Sun · 8 km" and its opposite; empty when all weekdays are equal. */
function describeExtremes(
  { points, scale }: ChartSeries,
  { formatter, weekStart }: ChartContext,
): string[] {
  const names = listWeekdays(weekStart).map(weekday => formatter.formatWeekday(weekday, 'short'));
  return (['max', 'min'] as const).flatMap(extreme => {
    const extremeValue = Math[extreme](...points.map(point => Number(point.value)));
    const matches = points.filter(point => Number(point.value) === extremeValue);
    if (!matches[0] || matches.length === points.length) {
      return [];
    }
    return i18n.t(`detail.weekdays.${extreme}`, {
      weekdays: matches.map(({ start }) => names[start]).join(', '),
      value: scale.formatValue(matches[0].value),
    });
  });
}

function buildWeekdayPattern(
  parameter: Parameter,
  days: readonly DaySummary[],
  context: ChartContext,
) {
  const { t } = i18n;
  const aggregation = parameter.type === 'boolean' ? 'avg' : getNumericAggregation(parameter);
  const points = listWeekdayPoints(days, aggregation, context.weekStart);
  const shownAggregation = aggregation === 'count' ? 'count' : 'avg';
  // A mean of daily rating totals is a plain number, not a rating.
  const type = aggregation === 'sum' ? 'number' : parameter.type;
  const series = createSeries({ ...parameter, type }, shownAggregation, points, context.formatter);
  const xAxis = createWeekdayAxis(context);
  // Bars start at zero, which would hide the differences of a measurement such as weight.
  const mark = type === 'number' && !isTotalAggregation(aggregation) ? 'line' : 'bar';
  const spec: ChartSpec = { mark, xAxis, series: [series] };

  return {
    spec,
    method:
      aggregation === shownAggregation
        ? context.formatter.formatAggregationName(parameter, aggregation)
        : t('detail.weekdays.dailyMean'),
    extremes: describeExtremes(series, context),
  };
}

export const WeekdayCard = memo(function WeekdayPattern({
  detail: { parameter, days },
}: {
  detail: ParameterDetail;
}) {
  const { t } = useTranslation();
  const context = useChartContext();
  const pattern = useMemo(
    () => (days.length < MIN_LOGGED_DAYS ? null : buildWeekdayPattern(parameter, days, context)),
    [parameter, days, context],
  );
  return (
    pattern && (
      <Card style={styles.card}>
        <AppText role="heading" aria-level={2} variant="overline" tone="quiet">
          {joinCaption(t('detail.weekdays.title'), pattern.method)}
        </AppText>
        <SeriesChart spec={pattern.spec} height={CHART_HEIGHT} legendPosition="hidden" />
        <View style={styles.extremes}>
          {pattern.extremes.map(text => (
            <AppText key={text} variant="caption" tone="normal">
              {text}
            </AppText>
          ))}
        </View>
      </Card>
    )
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  extremes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
