import { isTotalAggregation } from '../../../domain/aggregation';
import { getNameKey } from '../../../domain/text';
import { i18n } from '../../../i18n';
import type { Formatter } from '../../../i18n/formatter';
import { joinValue } from '../../../i18n/valueFormat';
import type { Aggregation, Parameter } from '../../../types';
import type { ValueScale } from '../geometry/types';

// Hermes on iOS has no compact notation.
export const MAGNITUDES = [
  { name: 'trillion', divisor: 1e12, minValue: 1e12 },
  { name: 'billion', divisor: 1e9, minValue: 1e9 },
  { name: 'million', divisor: 1e6, minValue: 1e6 },
  { name: 'thousand', divisor: 1e3, minValue: 1e4 },
] as const;

function describeScale(
  parameter: Parameter,
  aggregation: Aggregation,
): Pick<ValueScale, 'key' | 'kind' | 'unit'> {
  const { t } = i18n;
  if (aggregation === 'count') {
    return { key: 'count', kind: 'integer', unit: t('chart.units.count') };
  }
  if (parameter.type === 'boolean' && aggregation === 'sum') {
    return { key: 'timesYes', kind: 'integer', unit: t('chart.units.timesYes') };
  }
  if (parameter.type === 'boolean') {
    return aggregation === 'avg'
      ? { key: 'share', kind: 'percent', unit: t('chart.units.share') }
      : { key: 'yesNo', kind: 'yesNo', unit: t('chart.units.yesNo') };
  }
  if (parameter.type === 'rating' && aggregation !== 'sum') {
    return { key: 'rating', kind: 'rating', unit: t('chart.units.rating') };
  }
  if (parameter.duration) {
    return { key: 'duration', kind: 'duration', unit: t('chart.units.duration') };
  }
  return {
    // Numbers without a unit may measure anything, so they never share an axis.
    key: parameter.unit ? `unit:${getNameKey(parameter.unit)}` : `parameter:${parameter.id}`,
    kind: parameter.decimals === 0 && aggregation !== 'avg' ? 'integer' : 'decimal',
    unit: parameter.unit,
  };
}

function formatNumberTick(value: number, ticks: readonly number[], formatter: Formatter): string {
  const [first = 0, second = 0] = ticks;
  const maxMagnitude = Math.max(...ticks.map(Math.abs));
  const magnitude = MAGNITUDES.find(
    ({ divisor, minValue }) => maxMagnitude >= minValue && second - first >= divisor / 10,
  );
  return magnitude && value !== 0
    ? i18n.t(`chart.compact.${magnitude.name}`, {
        value: formatter.formatNumber(value / magnitude.divisor),
      })
    : formatter.formatNumber(value);
}

/** The scale for results of `aggregation`; `last` gives the scale of single entries. */
export function createValueScale(
  parameter: Parameter,
  aggregation: Aggregation,
  formatter: Formatter,
): ValueScale {
  const description = describeScale(parameter, aggregation);

  function formatTick(value: number, ticks: readonly number[]): string {
    const { kind } = description;
    if (kind === 'decimal' || kind === 'integer') {
      return formatNumberTick(value, ticks, formatter);
    }
    const { text } = formatter.formatAggregate(parameter, value, aggregation);
    const axisHasSeconds = kind === 'duration' && ticks.some(tick => tick % 60 !== 0);
    return axisHasSeconds && value % 60 === 0 ? `${text}:00` : text;
  }

  return {
    ...description,
    isTotal: isTotalAggregation(aggregation),
    formatTicks: ticks => ticks.map(value => ({ value, label: formatTick(value, ticks) })),
    formatValue: value => joinValue(formatter.formatAggregate(parameter, value, aggregation)),
  };
}
