import { Fraction } from 'fraction.js';
import type {
  Aggregation,
  Bucket,
  CalendarPeriod,
  DayRange,
  DaySummary,
  Parameter,
  Summary,
  Weekday,
} from '../types';
import { convertToFraction, roundHalfAwayFromZero, unscaleToFraction } from './decimal';
import { SECONDS_PER_MINUTE } from './duration';
import { isQuantity, TYPE_CAPABILITIES } from './parameterTypes';
import { containsDay, splitRange } from './periods';

function combineBounds(a: number | null, b: number | null, select: typeof Math.min): number | null {
  return a === null || b === null ? (a ?? b) : select(a, b);
}

/** Orders entries by instant, and those with equal instants by insertion. */
export function compareEntries(a: Summary['latest'], b: Summary['latest']): number {
  return a.instantMs - b.instantMs || a.sequence - b.sequence;
}

export function getAverage({ scaledSum, count }: Pick<Summary, 'scaledSum' | 'count'>): Fraction {
  return unscaleToFraction(scaledSum).div(count);
}

function mergeTwoSummaries(a: Summary, b: Summary): Summary {
  return {
    count: a.count + b.count,
    scaledSum: a.scaledSum + b.scaledSum,
    min: combineBounds(a.min, b.min, Math.min),
    max: combineBounds(a.max, b.max, Math.max),
    latest: compareEntries(a.latest, b.latest) > 0 ? a.latest : b.latest,
  };
}

export function mergeSummaries(summaries: readonly Summary[]): Summary | null {
  return summaries.length === 0 ? null : summaries.reduce(mergeTwoSummaries);
}

export function summarizeRange(days: readonly DaySummary[], range: DayRange): Summary | null {
  return mergeSummaries(days.filter(({ day }) => containsDay(range, day)));
}

/** One bucket per period of `range`, empty ones included. `days` must be in ascending order. */
export function groupIntoBuckets(
  days: readonly DaySummary[],
  range: DayRange,
  period: CalendarPeriod,
  weekStart: Weekday,
): Bucket[] {
  const daysInRange = days.filter(({ day }) => containsDay(range, day));
  let endIndex = 0;
  return splitRange(range, period, weekStart).map(({ startDay, endDay }) => {
    const startIndex = endIndex;
    while ((daysInRange[endIndex]?.day ?? Infinity) <= endDay) {
      endIndex += 1;
    }
    return { startDay, endDay, summary: mergeSummaries(daysInRange.slice(startIndex, endIndex)) };
  });
}

/** Returns `null` for an empty period, and for choice or text entries unless `aggregation` is count. */
export function getAggregate(summary: Summary | null, aggregation: Aggregation): Fraction | null {
  if (summary === null) {
    return null;
  }
  if (aggregation === 'count') {
    return new Fraction(summary.count);
  }
  if (summary.min === null || summary.max === null || summary.latest.numValue === null) {
    return null;
  }
  switch (aggregation) {
    case 'sum':
      return unscaleToFraction(summary.scaledSum);
    case 'avg':
      return getAverage(summary);
    case 'min':
      return convertToFraction(summary.min);
    case 'max':
      return convertToFraction(summary.max);
    case 'last':
      return convertToFraction(summary.latest.numValue);
  }
}

/** The aggregation to plot or compare: choice and text values can only be counted. */
export function getNumericAggregation(parameter: Parameter): Aggregation {
  return TYPE_CAPABILITIES[parameter.type].isNumeric ? parameter.aggregation : 'count';
}

function hasWholeMinutes(summary: Summary | null): boolean {
  return (['sum', 'min', 'max', 'last'] as const).every(aggregation =>
    getAggregate(summary, aggregation)?.divisible(SECONDS_PER_MINUTE),
  );
}

/** Like `getAggregate`, but an average of durations in whole minutes is rounded to the minute. */
export function getDisplayAggregate(
  summary: Summary | null,
  aggregation: Aggregation,
  isDuration: boolean,
): Fraction | null {
  const value = getAggregate(summary, aggregation);
  return value && isDuration && aggregation === 'avg' && hasWholeMinutes(summary)
    ? roundHalfAwayFromZero(value.div(SECONDS_PER_MINUTE), 0).mul(SECONDS_PER_MINUTE)
    : value;
}

/** Whether the result grows with the length of the period. */
export function isTotalAggregation(aggregation: Aggregation): aggregation is 'sum' | 'count' {
  return aggregation === 'sum' || aggregation === 'count';
}

/** Whether the result is a number of entries, or of times that the answer was "Yes". */
export function isCountAggregation(
  { type }: Pick<Parameter, 'type'>,
  aggregation: Aggregation,
): boolean {
  return aggregation === 'count' || (type === 'boolean' && aggregation === 'sum');
}

/** Whether each entry is a reading in its own right and not a part of a total. */
export function isMeasurement(parameter: Parameter): boolean {
  return isQuantity(parameter) && !isTotalAggregation(parameter.aggregation);
}

/** Whether each entry is an amount that adds to a sum. */
export function isSummedNumber({ type, aggregation }: Parameter): boolean {
  return type === 'number' && aggregation === 'sum';
}
