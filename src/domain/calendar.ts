import type { DayNumber, DayRange, Parameter, Period, Weekday } from '../types';
import { addPeriods, containsDay, getPeriodRange } from './periods';

export const DAYS_PER_WEEK = 7;
export const DOTS_PER_ROW = 4;
const MAX_DOT_COUNT = 2 * DOTS_PER_ROW;

export interface DayDots {
  parameters: Parameter[];
  /** The number of logged parameters that have no dot. */
  overflowCount: number;
}

/** A day has room for two rows of dots; on overflow a "+n" label replaces the second row. */
export function createDayDots(loggedParameters: Parameter[]): DayDots {
  const parameters =
    loggedParameters.length > MAX_DOT_COUNT
      ? loggedParameters.slice(0, DOTS_PER_ROW)
      : loggedParameters;
  return { parameters, overflowCount: loggedParameters.length - parameters.length };
}

/** The weeks that cover `range`, seven cells each; a cell outside `range` is `null`. */
export function listCalendarWeeks(range: DayRange, weekStart: Weekday): (DayNumber | null)[][] {
  const firstDay = getPeriodRange(range.startDay, 'week', weekStart).startDay;
  const weekCount = Math.ceil((range.endDay - firstDay + 1) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, cellIndex) => {
      const day = firstDay + weekIndex * DAYS_PER_WEEK + cellIndex;
      return containsDay(range, day) ? day : null;
    }),
  );
}

/** `periodCount` whole periods. Page 0 ends with the period of `today`, and page -1 precedes it. */
export function getPeriodPage(
  today: DayNumber,
  period: Period,
  periodCount: number,
  pageOffset: number,
  weekStart: Weekday,
): DayRange {
  const nextPeriodStart = getPeriodRange(today, period, weekStart).endDay + 1;
  return {
    startDay: addPeriods(nextPeriodStart, period, (pageOffset - 1) * periodCount),
    endDay: addPeriods(nextPeriodStart, period, pageOffset * periodCount) - 1,
  };
}
