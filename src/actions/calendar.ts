import { getLoggedDaysByParameter } from '../db/calendarDays';
import { listEntriesOnDay } from '../db/entries';
import { countDays, getPeriodRange } from '../domain/periods';
import type { SqlExecutor } from '../services/sql';
import type { DayNumber, DayRange, Entry, Parameter, Weekday } from '../types';
import { loadShadedSeries, type ShadedSeries } from './shadedSeries';

export interface CalendarMonth {
  range: DayRange;
  /** For each day of `range`, the parameters that have an entry. */
  loggedParameters: Parameter[][];
  /** Set when the calendar shows exactly one parameter. */
  series: ShadedSeries | null;
  selectedDay: DayNumber;
  /** The entries of `selectedDay`, oldest first. */
  entries: Entry[];
}

/** The month that contains `selectedDay`, restricted to `parameters`. */
export async function loadCalendarMonth(
  db: SqlExecutor,
  parameters: readonly Parameter[],
  selectedDay: DayNumber,
  weekStart: Weekday,
): Promise<CalendarMonth> {
  const range = getPeriodRange(selectedDay, 'month', weekStart);
  const parameterIds = new Set(parameters.map(parameter => parameter.id));
  const onlyParameter = parameters.length === 1 ? parameters[0] : undefined;
  const [loggedDays, entries, series] = await Promise.all([
    getLoggedDaysByParameter(db, [...parameterIds], range),
    listEntriesOnDay(db, selectedDay),
    onlyParameter ? loadShadedSeries(db, onlyParameter, range, 'day', weekStart) : null,
  ]);
  return {
    range,
    loggedParameters: Array.from({ length: countDays(range) }, (_, dayIndex) =>
      parameters.filter(({ id }) => loggedDays.get(id)?.has(range.startDay + dayIndex)),
    ),
    series,
    selectedDay,
    entries: entries.filter(entry => parameterIds.has(entry.parameterId)),
  };
}
