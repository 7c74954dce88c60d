import { getLoggedDaysByParameter } from '../db/calendarDays';
import { listEntriesOnDay } from '../db/entries';
import { createDayDots, type DayDots } from '../domain/calendar';
import { countDays, getPeriodRange } from '../domain/periods';
import type { SqlExecutor } from '../services/sql';
import type { DayNumber, DayRange, Entry, Parameter, Weekday } from '../types';
import { loadShadedSeries, type ShadedSeries } from './shadedSeries';

export interface CalendarMonth {
  range: DayRange;
  /** One for each day of `range`. */
  days: DayDots[];
  /** Set when the calendar shows exactly one parameter. */
  series: ShadedSeries | null;
}

interface DayEntryPage {
  day: DayNumber;
  /** Oldest first. */
  entries: Entry[];
  hasMore: boolean;
}

/** The month that contains `day`, restricted to `parameters`. */
export async function loadCalendarMonth(
  db: SqlExecutor,
  parameters: readonly Parameter[],
  day: DayNumber,
  weekStart: Weekday,
): Promise<CalendarMonth> {
  const range = getPeriodRange(day, 'month', weekStart);
  const parameterIds = parameters.map(({ id }) => id);
  const onlyParameter = parameters.length === 1 ? parameters[0] : undefined;
  const [loggedDays, series] = await Promise.all([
    getLoggedDaysByParameter(db, parameterIds, range),
    onlyParameter ? loadShadedSeries(db, onlyParameter, range, 'day', weekStart) : null,
  ]);
  const days = Array.from({ length: countDays(range) }, (_, dayIndex) =>
    createDayDots(
      parameters.filter(({ id }) => loggedDays.get(id)?.has(range.startDay + dayIndex)),
    ),
  );
  return { range, days, series };
}

export async function loadDayEntries(
  db: SqlExecutor,
  parameters: readonly Parameter[],
  day: DayNumber,
  limit: number,
): Promise<DayEntryPage> {
  const parameterIds = parameters.map(({ id }) => id);
  const entries = await listEntriesOnDay(db, parameterIds, day, limit + 1);
  return { day, entries: entries.slice(0, limit), hasMore: entries.length > limit };
}
