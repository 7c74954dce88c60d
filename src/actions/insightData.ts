import { listDaySummaries } from '../db/daySummaries';
import { listDailyChoiceCounts } from '../db/distributions';
import { getLoggedRange } from '../db/entries';
import { getDailyValue, type ParameterHistory } from '../domain/insights/variables';
import type { SqlExecutor } from '../services/sql';
import type { DayNumber, DayRange, Parameter } from '../types';

const MAX_DAY_COUNT = 365;

interface InsightData {
  range: DayRange;
  histories: ParameterHistory[];
}

async function loadHistory(
  db: SqlExecutor,
  parameter: Parameter,
  range: DayRange,
): Promise<ParameterHistory> {
  const [summaries, choiceCounts] = await Promise.all([
    listDaySummaries(db, parameter.id, range),
    parameter.type === 'choice' ? listDailyChoiceCounts(db, parameter.id, range) : [],
  ]);
  return {
    parameter,
    days: summaries.map(({ day }) => day),
    values: summaries.map(summary => getDailyValue(parameter, summary)),
    choiceCounts,
  };
}

/** The daily values of the last logged year. Today is left out, because its totals are partial. */
export async function loadInsightData(
  db: SqlExecutor,
  parameters: readonly Parameter[],
  today: DayNumber,
): Promise<InsightData> {
  const parameterIds = parameters.map(({ id }) => id);
  const loggedRange = await getLoggedRange(db, parameterIds);
  const endDay = Math.min(loggedRange?.endDay ?? today, today - 1);
  const startDay = Math.max(loggedRange?.startDay ?? today, endDay - MAX_DAY_COUNT + 1);
  const range = { startDay, endDay };
  const histories = await Promise.all(
    parameters.map(parameter => loadHistory(db, parameter, range)),
  );
  return { range, histories };
}
