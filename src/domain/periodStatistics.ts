import { deviation, max, mean, quickselect } from 'd3-array';
import { Fraction } from 'fraction.js';
import type { Aggregation, DayNumber, DayRange, DaySummary, Weekday } from '../types';
import { getAggregate, mergeSummaries } from './aggregation';
import { unscaleToFraction } from './decimal';
import type { ValueCount } from './distribution';
import { countDays, listWeekdays } from './periods';
import type { SeriesPoint } from './series';
import { getWeekday } from './time';

// Keeps digits beyond the stored ones, so that the deviation is rounded only once, when shown.
const DEVIATION_SCALE = 1_000_000;

export interface Spread {
  median: Fraction | null;
  /** Of a sample, with n − 1 degrees of freedom; `null` for fewer than two values. */
  standardDeviation: Fraction | null;
}

export interface Streaks {
  currentDayCount: number;
  longestDayCount: number;
}

/** The `median` of d3-array returns `undefined` on Hermes, where typed arrays ignore iterators. */
function computeMedian(values: readonly number[]): number | undefined {
  const upperIndex = Math.floor(values.length / 2);
  const partitionedValues = quickselect([...values], upperIndex);
  const lowerValue = max(partitionedValues.slice(0, Math.ceil(values.length / 2)));
  return mean([lowerValue, partitionedValues[upperIndex]]);
}

/** `scaledValues` are whole ten-thousandths. */
export function computeSpread(scaledValues: readonly number[]): Spread {
  // A whole number or a half, which a double holds exactly.
  const scaledMedian = computeMedian(scaledValues);
  if (scaledMedian === undefined) {
    return { median: null, standardDeviation: null };
  }
  // Centring is exact, and keeps the precision of a small spread around a large value.
  const scaledDeviation = deviation(scaledValues, value => value - scaledMedian);
  return {
    median: unscaleToFraction(BigInt(scaledMedian * 2)).div(2),
    standardDeviation:
      scaledDeviation === undefined
        ? null
        : unscaleToFraction(BigInt(Math.round(scaledDeviation * DEVIATION_SCALE))).div(
            DEVIATION_SCALE,
          ),
  };
}

/** `days` are distinct and ascending. A streak that reached yesterday lasts until today ends. */
export function computeStreaks(days: readonly DayNumber[], today: DayNumber): Streaks {
  const streaks: DayRange[] = [];
  for (const day of days.filter(candidate => candidate <= today)) {
    const lastStreak = streaks.at(-1);
    if (lastStreak?.endDay === day - 1) {
      lastStreak.endDay = day;
    } else {
      streaks.push({ startDay: day, endDay: day });
    }
  }
  const latest = streaks.at(-1);
  return {
    currentDayCount: latest && latest.endDay >= today - 1 ? countDays(latest) : 0,
    longestDayCount: max(streaks, countDays) ?? 0,
  };
}

/** Has several values when they tie. */
export function listMostFrequentValues(counts: readonly ValueCount[]): ValueCount['value'][] {
  const maxCount = max(counts, ({ count }) => count);
  return counts.filter(({ count }) => count === maxCount).map(({ value }) => value);
}

/** The mean of the daily values of `days`, each day with equal weight; `null` without days. */
export function getDailyMean(
  days: readonly DaySummary[],
  aggregation: Aggregation,
): Fraction | null {
  const values = days.flatMap(day => getAggregate(day, aggregation) ?? []);
  const total = values.reduce((sum, value) => sum.add(value), new Fraction(0));
  return values.length === 0 ? null : total.div(values.length);
}

/**
 * A point for each weekday that has entries, at its index from `weekStart`. An average or a count
 * covers all entries of that weekday; any other aggregation gives the mean of its daily values.
 */
export function listWeekdayPoints(
  days: readonly DaySummary[],
  aggregation: Aggregation,
  weekStart: Weekday,
): SeriesPoint[] {
  return listWeekdays(weekStart).flatMap((weekday, index) => {
    const matchingDays = days.filter(({ day }) => getWeekday(day) === weekday);
    const value =
      aggregation === 'avg' || aggregation === 'count'
        ? getAggregate(mergeSummaries(matchingDays), aggregation)
        : getDailyMean(matchingDays, aggregation);
    return value === null ? [] : { start: index, end: index + 1, value };
  });
}
