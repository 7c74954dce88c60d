import { bisectRight, rollups, sum } from 'd3-array';
import type { ChartData } from '../../../actions/chartData';
import { PRESET_COLORS } from '../../../domain/colors';
import { type Category, listCategories, type ValueCount } from '../../../domain/distribution';
import { convertRangeToInterval } from '../../../domain/series';
import { i18n } from '../../../i18n';
import type { Formatter } from '../../../i18n/formatter';
import { joinValue } from '../../../i18n/valueFormat';
import type { DayRange, Parameter } from '../../../types';
import type { ChartSeries, RingSlice } from '../geometry/types';
import { createValueScale } from './valueScale';

const MIN_ORDINAL_OPACITY = 0.25;

function formatCategory(parameter: Parameter, { values }: Category, formatter: Formatter): string {
  const [value] = values;
  if (value === undefined || values.length > 1) {
    return i18n.t('chart.otherCategories');
  }
  return typeof value === 'string'
    ? value
    : joinValue(formatter.formatAggregate(parameter, value, 'last'));
}

/**
 * The values that occur in `counts`. Choices differ in colour, starting with the parameter's own;
 * ratings and yes/no are ordered, so they are shades of it.
 */
export function listRingSlices(
  parameter: Parameter,
  counts: readonly ValueCount[],
  formatter: Formatter,
): (RingSlice & Category)[] {
  const categories = listCategories(parameter, counts);
  const isChoice = parameter.type === 'choice';
  const colors = isChoice ? [...new Set([parameter.color.toUpperCase(), ...PRESET_COLORS])] : [];
  return categories
    .map((category, index) => ({
      ...category,
      name: formatCategory(parameter, category, formatter),
      color: colors[index] ?? parameter.color,
      opacity: isChoice ? 1 : 1 - ((1 - MIN_ORDINAL_OPACITY) * index) / (categories.length - 1),
    }))
    .filter(({ count }) => count > 0);
}

/** A series per choice with its number of entries in each of the consecutive `bucketRanges`. */
export function listChoiceSeries(
  { parameter, dailyChoiceCounts }: ChartData,
  bucketRanges: readonly DayRange[],
  formatter: Formatter,
): ChartSeries[] {
  const scale = createValueScale(parameter, 'count', formatter);
  const startDays = bucketRanges.map(range => range.startDay);
  return listRingSlices(parameter, dailyChoiceCounts, formatter).map(
    ({ values, name, color }, index) => {
      const points = rollups(
        dailyChoiceCounts.filter(({ value }) => values.includes(value)),
        rows => sum(rows, row => row.count),
        row => bucketRanges[bisectRight(startDays, row.day) - 1],
      ).flatMap(([range, value]) => (range ? { ...convertRangeToInterval(range), value } : []));
      return { id: `${parameter.id}:${index}`, name, color, scale, points };
    },
  );
}
