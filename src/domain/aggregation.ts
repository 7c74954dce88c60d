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
import { TYPE_CAPABILITIES } from './parameterTypes';
import { containsDay, splitRange } from './periods';

function combineBounds(a: number | null, b: number | null, select: typeof Math.min): number | null {
  return a === null || b === null ? (a ?? b) : select(a, b);
}

function mergeTwoSummaries(a: Summary, b: Summary): Summary {
  const order = a.latest.instantMs - b.latest.instantMs || a.latest.sequence - b.latest.sequence;
  return {
    count: a.count + b.count,
    scaledSum: a.scaledSum + b.scaledSum,
    min: combineBounds(a.min, b.min, Math.min),
    max: combineBounds(a.max, b.max, Math.max),
    latest: order > 0 ? a.latest : b.latest,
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
      return unscaleToFraction(summary.scaledSum).div(summary.count);
    case 'min':
      return convertToFraction(summary.min);
    case 'max':
      return convertToFraction(summary.max);
    case 'last':
      return convertToFraction(summary.latest.numValue);
  }
}

export function isTotalAggregation(aggregation: Aggregation): boolean {
  return aggregation === 'sum' || aggregation === 'count';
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
