import { group, index } from 'd3-array';
import { getAmountUsages, listDayTotals, listLastEntriesOnDay } from '../db/dayLog';
import { getLatestEntries } from '../db/entries';
import { isSummedNumber } from '../domain/aggregation';
import { selectUsualAmounts } from '../domain/quickValues';
import type { SqlExecutor } from '../services/sql';
import type { DayNumber, Entry, Parameter, Summary } from '../types';

const MAX_DAY_ENTRY_COUNT = 3;
const AMOUNT_SAMPLE_SIZE = 60;

export interface ParameterDayLog {
  /** `null` when the day has no entry. */
  summary: Summary | null;
  /** The last few entries of the day, oldest first. */
  lastDayEntries: Entry[];
  /** The latest entry on or before `maxLatestDay`. */
  latestEntry: Entry | null;
  /** The argument for `getQuickValues`. */
  usualAmounts: number[];
}

/** Keyed by parameter id. */
export type DayLog = Record<string, ParameterDayLog>;

/** Runs four statements, whatever the number of `parameters` and the length of their history. */
export async function loadDayLog(
  db: SqlExecutor,
  parameters: readonly Parameter[],
  day: DayNumber,
  maxLatestDay = day,
): Promise<DayLog> {
  const totalParameterIds = parameters.filter(isSummedNumber).map(({ id }) => id);
  const [dayTotals, dayEntries, latestEntries, usagesById] = await Promise.all([
    listDayTotals(db, day),
    listLastEntriesOnDay(db, day, MAX_DAY_ENTRY_COUNT),
    getLatestEntries(db, maxLatestDay),
    getAmountUsages(db, totalParameterIds, AMOUNT_SAMPLE_SIZE),
  ]);
  const totalsById = index(dayTotals, totals => totals.parameterId);
  const entriesById = group(dayEntries, entry => entry.parameterId);

  function buildParameterLog(parameter: Parameter): ParameterDayLog {
    const totals = totalsById.get(parameter.id);
    const lastDayEntries = entriesById.get(parameter.id) ?? [];
    const latest = lastDayEntries.at(-1);
    return {
      summary: totals && latest ? { ...totals, latest } : null,
      lastDayEntries,
      latestEntry: latestEntries[parameter.id] ?? null,
      usualAmounts: selectUsualAmounts(parameter, usagesById.get(parameter.id) ?? []),
    };
  }

  return Object.fromEntries(
    parameters.map(parameter => [parameter.id, buildParameterLog(parameter)]),
  );
}
