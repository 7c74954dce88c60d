import type { Fraction } from 'fraction.js';
import type { TFunction } from 'i18next';
import { getAggregate, getDisplayAggregate } from '../domain/aggregation';
import { MAX_DECIMALS } from '../domain/decimal';
import type { Aggregation, EntryValue, Parameter, Summary } from '../types';
import type { NumberFormatter } from './numberFormat';

/** Separate parts, because a large value is drawn with a small unit. */
export interface FormattedValue {
  text: string;
  unit: string | null;
}

type ValueRules = Pick<Parameter, 'type' | 'unit' | 'decimals' | 'duration' | 'aggregation'>;

export const EMPTY_VALUE: FormattedValue = { text: '—', unit: null };

export function joinValue({ text, unit }: FormattedValue): string {
  return unit ? `${text} ${unit}` : text;
}

/** Joins the parts of a caption such as "72.5 kg · 07:12", skipping absent ones. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function createValueFormatter(numbers: NumberFormatter, t: TFunction) {
  /** A result of `aggregation` over entries of `parameter`. */
  function formatAggregate(
    parameter: ValueRules,
    value: number | Fraction | null,
    aggregation = parameter.aggregation,
  ): FormattedValue {
    if (value === null) {
      return EMPTY_VALUE;
    }
    if (aggregation === 'count') {
      return {
        text: numbers.formatNumber(value, 2),
        unit: t('format.entryUnit', { count: value.valueOf() }),
      };
    }
    if (parameter.type === 'boolean') {
      return formatBooleanAggregate(value, aggregation);
    }
    const maxDecimals = aggregation === 'avg' ? Math.max(2, parameter.decimals) : MAX_DECIMALS;
    const text = numbers.formatQuantity(value, parameter.duration, maxDecimals);
    if (parameter.type === 'rating') {
      return { text, unit: aggregation === 'sum' ? null : t('format.ratingUnit') };
    }
    return { text, unit: parameter.unit };
  }

  function formatBooleanAggregate(
    value: number | Fraction,
    aggregation: Aggregation,
  ): FormattedValue {
    if (aggregation === 'sum') {
      return {
        text: numbers.formatNumber(value, 2),
        unit: t('format.yesUnit', { count: value.valueOf() }),
      };
    }
    if (aggregation === 'avg') {
      return { text: numbers.formatPercent(value), unit: null };
    }
    return { text: t(value.valueOf() === 0 ? 'format.no' : 'format.yes'), unit: null };
  }

  function formatEntryValue(parameter: ValueRules, value: EntryValue): FormattedValue {
    return value.textValue === null
      ? formatAggregate(parameter, value.numValue, 'last')
      : { text: value.textValue, unit: null };
  }

  /** For statistics and goals, where an average duration keeps its seconds. */
  function formatExactSummary(
    parameter: ValueRules,
    summary: Summary | null,
    aggregation = parameter.aggregation,
  ): FormattedValue {
    return summary && aggregation === 'last'
      ? formatEntryValue(parameter, summary.latest)
      : formatAggregate(parameter, getAggregate(summary, aggregation), aggregation);
  }

  function formatSummary(
    parameter: ValueRules,
    summary: Summary | null,
    aggregation = parameter.aggregation,
  ): FormattedValue {
    const value = getDisplayAggregate(summary, aggregation, parameter.duration);
    return value
      ? formatAggregate(parameter, value, aggregation)
      : formatExactSummary(parameter, summary, aggregation);
  }

  /** "↓ 0.4" or "No change"; `null` for an empty period, and for an aggregate that is a yes or no. */
  function formatChange(
    parameter: ValueRules,
    current: Summary | null,
    previous: Summary | null,
    aggregation = parameter.aggregation,
  ): string | null {
    const currentValue = getDisplayAggregate(current, aggregation, parameter.duration);
    const previousValue = getDisplayAggregate(previous, aggregation, parameter.duration);
    const isYesOrNo = parameter.type === 'boolean' && ['min', 'max', 'last'].includes(aggregation);
    if (!currentValue || !previousValue || isYesOrNo) {
      return null;
    }
    const change = currentValue.sub(previousValue);
    const { text } = formatAggregate(parameter, change.abs(), aggregation);
    const roundsToZero = text === formatAggregate(parameter, 0, aggregation).text;
    return roundsToZero ? t('format.noChange') : `${change.gt(0) ? '↑' : '↓'} ${text}`;
  }

  return {
    formatAggregate,
    formatEntryValue,
    formatExactSummary,
    formatSummary,
    formatChange,
    /** "Total", "Average", "Times yes". */
    formatAggregationName: (
      parameter: Pick<Parameter, 'type' | 'aggregation'>,
      aggregation = parameter.aggregation,
    ) =>
      t(
        `format.${parameter.type === 'boolean' ? 'booleanAggregation' : 'aggregation'}.${aggregation}`,
      ),
    formatTypeName: (parameter: Pick<Parameter, 'type' | 'duration'>) =>
      t(`format.parameterType.${parameter.duration ? 'duration' : parameter.type}`),
    /** "1,204 entries". */
    formatEntryCount: (count: number) =>
      `${numbers.formatNumber(count)} ${t('format.entryUnit', { count })}`,
  };
}
