import type { Fraction } from 'fraction.js';
import type { Aggregation, Bucket, DayRange, DaySummary, HourlyMetric, Period } from '../types';
import { getAggregate, getAverage } from './aggregation';
import { containsDay, countDays } from './periods';

const TREND_WINDOW_DAYS = 7;
const MAX_DAILY_RANGE_DAYS = 100;
const MAX_WEEKLY_RANGE_DAYS = 400;

/** From `start` up to, but excluding, `end`. On a time axis, day `d` is from `d` to `d + 1`. */
export interface Interval {
  start: number;
  end: number;
}

/** A point that has no extent, such as a single entry, has `start` equal to `end`. */
export interface SeriesPoint extends Interval {
  value: number | Fraction;
  note?: string | null;
}

export interface HourTotal {
  hour: number;
  count: number;
  scaledSum: bigint;
}

export function getMidpoint({ start, end }: Interval): number {
  return (start + end) / 2;
}

export function convertRangeToInterval({ startDay, endDay }: DayRange): Interval {
  return { start: startDay, end: endDay + 1 };
}

export function convertIntervalToRange({ start, end }: Interval): DayRange {
  const startDay = Math.floor(start);
  return { startDay, endDay: Math.max(startDay, Math.ceil(end) - 1) };
}

export function getDefaultBucket(range: DayRange): Period {
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAILY_RANGE_DAYS) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_RANGE_DAYS ? 'week' : 'month';
}

/** `range` with the earlier days that the trend of its first day needs. */
export function getTrendRange({ startDay, endDay }: DayRange): DayRange {
  return { startDay: startDay - TREND_WINDOW_DAYS + 1, endDay };
}

/** An empty bucket has no point, so that a chart never shows it as zero. */
export function listBucketPoints(
  buckets: readonly Bucket[],
  aggregation: Aggregation,
): SeriesPoint[] {
  return buckets.flatMap(bucket => {
    const value = getAggregate(bucket.summary, aggregation);
    return value === null ? [] : { ...convertRangeToInterval(bucket), value };
  });
}

export function listHourPoints(hours: readonly HourTotal[], metric: HourlyMetric): SeriesPoint[] {
  return hours.map(({ hour, count, scaledSum }) => ({
    start: hour,
    end: hour + 1,
    value: metric === 'count' ? count : getAverage({ scaledSum, count }),
  }));
}

/**
 * For each logged day of `range`, the mean of the logged days among it and the six calendar days
 * before. `days` must be in ascending order and should cover `getTrendRange(range)`.
 */
export function listTrendPoints(
  days: readonly DaySummary[],
  range: DayRange,
  aggregation: Aggregation,
): SeriesPoint[] {
  // The trend is drawn and never printed, so doubles are precise enough.
  const dailyValues = days.map(summary => ({
    day: summary.day,
    value: Number(getAggregate(summary, aggregation)),
  }));
  return dailyValues.flatMap(({ day }, index) => {
    if (!containsDay(range, day)) {
      return [];
    }
    const windowValues = dailyValues
      .slice(Math.max(0, index - TREND_WINDOW_DAYS + 1), index + 1)
      .filter(other => day - other.day < TREND_WINDOW_DAYS);
    const total = windowValues.reduce((sum, { value }) => sum + value, 0);
    return { start: day, end: day + 1, value: total / windowValues.length };
  });
}
