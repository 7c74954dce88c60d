import { listDaySummaries } from '../db/daySummaries';
import { groupIntoBuckets, mergeSummaries } from '../domain/aggregation';
import { shadeBuckets, type Shading } from '../domain/shading';
import type { SqlExecutor } from '../services/sql';
import type { DayRange, Parameter, Period, Summary, Weekday } from '../types';

export interface ShadedSeries extends Shading {
  parameter: Parameter;
  range: DayRange;
  /** Of the whole range. */
  summary: Summary | null;
  loggedDayCount: number;
}

export async function loadShadedSeries(
  db: SqlExecutor,
  parameter: Parameter,
  range: DayRange,
  period: Period,
  weekStart: Weekday,
): Promise<ShadedSeries> {
  const days = await listDaySummaries(db, parameter.id, range);
  return {
    ...shadeBuckets(parameter, groupIntoBuckets(days, range, period, weekStart)),
    parameter,
    range,
    summary: mergeSummaries(days),
    loggedDayCount: days.length,
  };
}
