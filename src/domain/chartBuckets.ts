import type { DayNumber, DayRange, Entry, Parameter, Period } from '../types';
import { getNumericAggregation, isTotalAggregation } from './aggregation';
import { TYPE_CAPABILITIES } from './parameterTypes';
import { countDays } from './periods';
import { getDefaultBucket, getMidpoint, type SeriesPoint } from './series';
import { getWallClockMs, MS_PER_DAY, MS_PER_HOUR } from './time';

export const MAX_CHARTED_ENTRIES = 1000;
const MAX_CHARTED_BUCKETS = 4000;
const MIN_CHART_DAYS = 7;
const MIN_MONTHLY_TOTAL_DAYS = 180;

export type ChartBucket = Period | 'entry';

/** A running period is charted up to `lastDay`, today or a later entry, but over at least a week. */
export function getChartRange({ startDay, endDay }: DayRange, lastDay: DayNumber): DayRange {
  return { startDay, endDay: Math.min(endDay, Math.max(lastDay, startDay + MIN_CHART_DAYS - 1)) };
}

/** The periods that do not divide `range` into more points than a chart can draw. */
export function listDrawablePeriods(range: DayRange): Period[] {
  const dayCount = countDays(range);
  if (dayCount <= MAX_CHARTED_BUCKETS) {
    return ['day', 'week', 'month'];
  }
  return dayCount / 7 <= MAX_CHARTED_BUCKETS ? ['week', 'month'] : ['month'];
}

/** The buckets that divide `range` into a number of points that a chart can draw. */
export function listAvailableBuckets(
  parameter: Parameter,
  range: DayRange,
  entryCount: number,
): ChartBucket[] {
  const dayCount = countDays(range);
  const drawablePeriods = listDrawablePeriods(range);
  const isAvailable = {
    entry:
      TYPE_CAPABILITIES[parameter.type].isNumeric &&
      (dayCount === 1 || entryCount <= MAX_CHARTED_ENTRIES),
    day: drawablePeriods.includes('day'),
    week: dayCount > 7 && drawablePeriods.includes('week'),
    month: dayCount > 31,
  };
  return (['entry', 'day', 'week', 'month'] as const).filter(bucket => isAvailable[bucket]);
}

/** Like `getDefaultBucket`, except that one day shows its entries and long totals are monthly. */
export function getParameterBucket(parameter: Parameter, range: DayRange): ChartBucket {
  if (countDays(range) === 1 && TYPE_CAPABILITIES[parameter.type].isNumeric) {
    return 'entry';
  }
  const isTotal = isTotalAggregation(getNumericAggregation(parameter));
  return isTotal && countDays(range) >= MIN_MONTHLY_TOTAL_DAYS ? 'month' : getDefaultBucket(range);
}

/** Each entry at its own wall-clock time. A date-only entry spans its day. */
export function listEntryPoints(entries: readonly Entry[], dayStartHour: number): SeriesPoint[] {
  const points = entries.flatMap(entry => {
    const time = (getWallClockMs(entry) - dayStartHour * MS_PER_HOUR) / MS_PER_DAY;
    const interval = entry.dateOnly
      ? { start: entry.day, end: entry.day + 1 }
      : { start: time, end: time };
    return entry.numValue === null ? [] : { ...interval, value: entry.numValue, note: entry.note };
  });
  return points.sort((a, b) => getMidpoint(a) - getMidpoint(b));
}
