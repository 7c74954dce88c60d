import type { DayNumber, DayRange, IsoDate, Weekday } from '../types';
import { ALL_DAYS, containsDay, countDays, getComparisonRange, getPeriodRange } from './periods';
import { formatIsoDate, tryParseIsoDate } from './time';

export const SELECTABLE_PERIODS = ['day', 'week', 'month', 'year', 'all', 'custom'] as const;
export type SelectablePeriod = (typeof SELECTABLE_PERIODS)[number];

export interface PeriodSelection {
  period: SelectablePeriod;
  range: DayRange;
  /** The day that stays in view when the period changes. */
  anchorDay: DayNumber;
}

/** A selection in an address. Without `date` it follows today. */
export interface PeriodParams {
  period?: string;
  date?: IsoDate;
  endDate?: IsoDate;
}

/** Invalid params fall back to `defaultPeriod` and to `today`. */
export function parsePeriodParams(
  params: PeriodParams,
  defaultPeriod: SelectablePeriod,
  today: DayNumber,
  weekStart: Weekday,
): PeriodSelection {
  const period = SELECTABLE_PERIODS.find(candidate => candidate === params.period) ?? defaultPeriod;
  const day = tryParseIsoDate(params.date ?? '') ?? today;
  if (period === 'custom') {
    const otherDay = tryParseIsoDate(params.endDate ?? '') ?? today;
    const range = { startDay: Math.min(day, otherDay), endDay: Math.max(day, otherDay) };
    return { period, range, anchorDay: range.endDay };
  }
  return {
    period,
    range: period === 'all' ? ALL_DAYS : getPeriodRange(day, period, weekStart),
    anchorDay: day,
  };
}

// Absent values are explicit, because the navigator merges new params into the old ones.
export function createPeriodParams(
  period: SelectablePeriod,
  day: DayNumber,
  today: DayNumber,
): PeriodParams {
  return { period, date: day === today ? undefined : formatIsoDate(day), endDate: undefined };
}

export function createCustomRangeParams({ startDay, endDay }: DayRange): PeriodParams {
  return { period: 'custom', date: formatIsoDate(startDay), endDate: formatIsoDate(endDay) };
}

function shiftRange({ startDay, endDay }: DayRange, dayCount: number): DayRange {
  return { startDay: startDay + dayCount, endDay: endDay + dayCount };
}

/** The previous or next period. A custom range moves by its own length. */
export function createAdjacentPeriodParams(
  { period, range }: PeriodSelection,
  direction: -1 | 1,
  today: DayNumber,
  weekStart: Weekday,
): PeriodParams {
  if (period === 'all') {
    return { period };
  }
  if (period === 'custom') {
    return createCustomRangeParams(shiftRange(range, direction * countDays(range)));
  }
  const adjacentRange = getPeriodRange(
    direction < 0 ? range.startDay - 1 : range.endDay + 1,
    period,
    weekStart,
  );
  return createPeriodParams(
    period,
    containsDay(adjacentRange, today) ? today : adjacentRange.startDay,
    today,
  );
}

/** The days of `range` up to today while it is running, and otherwise all of them. */
export function getElapsedRange(range: DayRange, today: DayNumber): DayRange {
  return containsDay(range, today) ? { startDay: range.startDay, endDay: today } : range;
}

/** The same stretch of the period before; `null` for the whole history. */
export function getPreviousRange(
  period: SelectablePeriod,
  range: DayRange,
  today: DayNumber,
): DayRange | null {
  if (period === 'all') {
    return null;
  }
  return period === 'custom'
    ? shiftRange(getElapsedRange(range, today), -countDays(range))
    : getComparisonRange(range, period, today);
}
