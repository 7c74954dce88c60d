import { sum } from 'd3-array';
import { listHourTotals } from '../db/distributions';
import { listEntries } from '../db/entries';
import { readParameterEntryPages } from '../db/entryPages';
import { isMeasurement } from '../domain/aggregation';
import {
  type DayPartAverage,
  groupIntoMoments,
  hasRepeatedReadings,
  listDayPartAverages,
  MAX_TABLE_ENTRIES,
  type Moment,
} from '../domain/report';
import type { RangeChoice } from '../domain/chartConfig';
import type { SqlExecutor } from '../services/sql';
import type { ChartType, DayRange, Entry, Parameter, ParameterType } from '../types';
import type { Catalog } from './catalog';
import { loadChosenRange } from './comparison';
import { loadParameterDetail, type ParameterDetail } from './parameterDetail';

/** More columns would not fit a portrait page, so further parameters get another table. */
const MAX_TABLE_COLUMNS = 6;
const PREVIEW_ROW_COUNT = 6;

const CHART_TYPE_BY_PARAMETER_TYPE: Record<ParameterType, ChartType | undefined> = {
  number: 'line',
  rating: 'line',
  boolean: 'pie',
  choice: 'pie',
  text: undefined,
};

export interface ReportSelection extends RangeChoice {
  parameterIds: string[];
  includesNotes: boolean;
}

export interface ReportSection extends ParameterDetail {
  dayPartAverages: DayPartAverage[];
}

export interface ReportTable {
  parameters: Parameter[];
  moments: Moment[];
}

export interface Report {
  range: DayRange;
  includesNotes: boolean;
  entryCount: number;
  sections: ReportSection[];
  /** Empty when `entryCount` is 0 or above `MAX_TABLE_ENTRIES`. */
  tables: ReportTable[];
}

/** The tables of a preview hold only their latest rows. */
type ReportExtent = 'preview' | 'complete';

async function loadSection(
  db: SqlExecutor,
  catalog: Catalog,
  parameter: Parameter,
  range: DayRange,
): Promise<ReportSection> {
  const detail = await loadParameterDetail(db, catalog, {
    parameter,
    selection: { period: 'custom', range, anchorDay: range.endDay },
    chartType: CHART_TYPE_BY_PARAMETER_TYPE[parameter.type],
    bucket: isMeasurement(parameter) ? 'entry' : null,
  });
  const hourTotals = hasRepeatedReadings(parameter, detail.days)
    ? await listHourTotals(db, parameter.id, range)
    : [];
  return { ...detail, dayPartAverages: listDayPartAverages(hourTotals) };
}

async function loadMoments(
  db: SqlExecutor,
  parameters: readonly Parameter[],
  range: DayRange,
  extent: ReportExtent,
): Promise<Moment[]> {
  if (extent === 'preview') {
    const pages = await Promise.all(
      parameters.map(({ id }) => listEntries(db, id, { range, limit: PREVIEW_ROW_COUNT })),
    );
    return groupIntoMoments(pages.flat()).slice(-PREVIEW_ROW_COUNT);
  }
  const entries: Entry[] = [];
  await Promise.all(
    parameters.map(({ id }) =>
      readParameterEntryPages(db, id, range, async page => {
        entries.push(...page);
      }),
    ),
  );
  return groupIntoMoments(entries);
}

async function loadTables(
  db: SqlExecutor,
  loggedParameters: readonly Parameter[],
  range: DayRange,
  extent: ReportExtent,
): Promise<ReportTable[]> {
  const tables: ReportTable[] = [];
  for (let startIndex = 0; startIndex < loggedParameters.length; startIndex += MAX_TABLE_COLUMNS) {
    const parameters = loggedParameters.slice(startIndex, startIndex + MAX_TABLE_COLUMNS);
    tables.push({ parameters, moments: await loadMoments(db, parameters, range, extent) });
  }
  return tables;
}

export async function loadReport(
  db: SqlExecutor,
  catalog: Catalog,
  selection: ReportSelection,
  extent: ReportExtent,
): Promise<Report> {
  const range = await loadChosenRange(db, selection, catalog.today);
  const parameters = catalog.parameters.filter(({ id }) => selection.parameterIds.includes(id));
  const sections = await Promise.all(
    parameters.map(parameter => loadSection(db, catalog, parameter, range)),
  );
  const entryCount = sum(sections, section => section.summary?.count);
  const loggedParameters = sections.flatMap(({ parameter, summary }) => (summary ? parameter : []));
  const tables =
    entryCount > MAX_TABLE_ENTRIES ? [] : await loadTables(db, loggedParameters, range, extent);
  return { range, includesNotes: selection.includesNotes, entryCount, sections, tables };
}
