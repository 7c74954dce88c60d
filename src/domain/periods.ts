import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import {
  type CalendarPeriod,
  type DayNumber,
  type DayRange,
  type Weekday,
  WEEKDAYS,
} from '../types';
import { MS_PER_DAY } from './time';

/** Contains every day that an entry can have. */
export const ALL_DAYS: DayRange = { startDay: -1_000_000, endDay: 3_000_000 };

const ADD_PERIODS = { day: addDays, week: addWeeks, month: addMonths, year: addYears };

/** date-fns computes in UTC on the result, so the device's zone has no effect. */
export function convertDayToDate(day: DayNumber): Date {
  return new UTCDateMini(day * MS_PER_DAY);
}

function convertDateToDay(date: Date): DayNumber {
  return date.getTime() / MS_PER_DAY;
}

/** Clamps to the last day of a shorter month. */
export function addPeriods(day: DayNumber, period: CalendarPeriod, count: number): DayNumber {
  return convertDateToDay(ADD_PERIODS[period](convertDayToDate(day), count));
}

function getPeriodStart(day: DayNumber, period: CalendarPeriod, weekStart: Weekday): DayNumber {
  switch (period) {
    case 'day':
      return day;
    case 'week':
      return convertDateToDay(startOfWeek(convertDayToDate(day), { weekStartsOn: weekStart }));
    case 'month':
      return convertDateToDay(startOfMonth(convertDayToDate(day)));
    case 'year':
      return convertDateToDay(startOfYear(convertDayToDate(day)));
  }
}

/** The whole period that contains `day`. */
export function getPeriodRange(
  day: DayNumber,
  period: CalendarPeriod,
  weekStart: Weekday,
): DayRange {
  const startDay = getPeriodStart(day, period, weekStart);
  return { startDay, endDay: period === 'day' ? day : addPeriods(startDay, period, 1) - 1 };
}

/** The period before `range`, truncated to the elapsed days while `range` contains `today`. */
export function getComparisonRange(
  range: DayRange,
  period: CalendarPeriod,
  today: DayNumber,
): DayRange {
  return {
    startDay: addPeriods(range.startDay, period, -1),
    endDay: containsDay(range, today) ? addPeriods(today, period, -1) : range.startDay - 1,
  };
}

/** The `dayCount` days that end with `endDay`. */
export function getTrailingRange(endDay: DayNumber, dayCount: number): DayRange {
  return { startDay: endDay - dayCount + 1, endDay };
}

/** Consecutive periods that cover `range`; the first and last are clipped to it. */
export function splitRange(
  range: DayRange,
  period: CalendarPeriod,
  weekStart: Weekday,
): DayRange[] {
  const ranges: DayRange[] = [];
  let startDay = range.startDay;
  while (startDay <= range.endDay) {
    const endDay = Math.min(getPeriodRange(startDay, period, weekStart).endDay, range.endDay);
    ranges.push({ startDay, endDay });
    startDay = endDay + 1;
  }
  return ranges;
}

export function containsDay(range: DayRange, day: DayNumber): boolean {
  return range.startDay <= day && day <= range.endDay;
}

export function countDays(range: DayRange): number {
  return range.endDay - range.startDay + 1;
}

export function listWeekdays(weekStart: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(weekStart), ...WEEKDAYS.slice(0, weekStart)];
}

export function isSameRange(first: DayRange, second: DayRange): boolean {
  return first.startDay === second.startDay && first.endDay === second.endDay;
}
