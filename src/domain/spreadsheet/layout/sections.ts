import { greatest, max, mode, range } from 'd3-array';
import { isDateText, parseSerialDate, parseUnixTime } from '../cells/dateCell';
import { isPlaceholder } from '../cells/words';
import { sampleEvenly } from '../sampling';
import { MAX_COLUMN_COUNT, SpreadsheetFileError } from '../fileError';
import { getHeaderKey, hasHeaderWord, isHeaderOf, isKnownUnit, splitHeader } from '../headers';
import type { TableRow } from '../table';

/** A header row with the rows below it. Most files have one section. */
export interface Section {
  /** Empty strings where the file has no header. */
  headers: string[];
  /** The `getHeaderKey` of each header. */
  headerKeys: string[];
  rows: TableRow[];
  /** For each column, cells with content from a sample of the rows. */
  samples: string[][];
}

const MAX_TITLE_ROW_COUNT = 60;
// A title block may state an export date, a period or a date of birth.
const MAX_DATED_TITLE_ROW_COUNT = 4;
const NUMERIC_CELL = /^[-+]?\d[\d\s.,:/TZ+-]*$/;

function countFilledCells({ cells }: TableRow): number {
  return cells.filter(Boolean).length;
}

function isDateCell(cell: string): boolean {
  return isDateText(cell) || (parseUnixTime(cell) ?? parseSerialDate(cell)) !== null;
}

function hasDateCell({ cells }: TableRow): boolean {
  return cells.some(isDateCell);
}

function hasNumericCell({ cells }: TableRow): boolean {
  return cells.some(cell => NUMERIC_CELL.test(cell));
}

function hasDateHeader(row: TableRow): boolean {
  const isDateHeader = (cell: string) =>
    isHeaderOf('date', cell) ||
    (!hasNumericCell(row) && (hasHeaderWord('date', cell) || hasHeaderWord('time', cell)));
  return countFilledCells(row) > 1 && row.cells.some(isDateHeader);
}

/** A lone first cell is a title. A lone later cell is a header beside an untitled date column. */
function isLabelRow(row: TableRow): boolean {
  return !hasNumericCell(row) && row.cells.slice(1).some(Boolean);
}

/** The fullest of `rows`, and of several such the last. */
function findFullestRow(rows: TableRow[]): TableRow | undefined {
  return greatest(rows.toReversed(), countFilledCells);
}

/** The undated rows before the first one that has a date where most rows do, and a value. */
function listRowsAboveData(rows: TableRow[]): TableRow[] {
  const dateIndexes = rows.map(row =>
    countFilledCells(row) > 1 ? row.cells.findIndex(isDateCell) : -1,
  );
  const usualIndex = mode(dateIndexes.filter(index => index >= 0).toReversed());
  const dataIndex = dateIndexes.indexOf(usualIndex);
  return rows.slice(0, dataIndex < 0 ? 1 : dataIndex).filter(row => !hasDateCell(row));
}

function findFirstHeader(rows: readonly TableRow[]): TableRow | undefined {
  const topRows = rows.slice(0, MAX_TITLE_ROW_COUNT);
  const undatedRuns: TableRow[][] = [[]];
  for (const row of topRows) {
    if (hasDateCell(row)) {
      undatedRuns.push([]);
    } else {
      undatedRuns.at(-1)?.push(row);
    }
  }
  // The last run has no data below it, unless the file has no recognizable date at all.
  const runCount = Math.max(1, Math.min(undatedRuns.length - 1, MAX_DATED_TITLE_ROW_COUNT + 1));
  const namedHeader = undatedRuns
    .slice(0, runCount)
    .map(run => findFullestRow(run.filter(hasDateHeader)))
    .find(Boolean);
  return namedHeader ?? findFullestRow(listRowsAboveData(topRows).filter(isLabelRow));
}

/** Whether `row`, in the body of the file, starts another table or repeats the header. */
function isLaterHeader(
  row: TableRow,
  nextRow: TableRow | undefined,
  firstHeaders: string[],
): boolean {
  // "Day" or "Start" can be a value too, but then it has no date below it.
  const isDateHeader = (cell: string, index: number) =>
    (firstHeaders.includes(cell) && hasHeaderWord('date', cell)) ||
    ((isHeaderOf('date', cell) || isHeaderOf('timeOfDay', cell)) &&
      isDateCell(nextRow?.cells[index] ?? ''));
  return (
    isLabelRow(row) &&
    countFilledCells(row) > 1 &&
    (row.cells.every((cell, index) => cell === firstHeaders[index]) ||
      row.cells.some(isDateHeader)) &&
    !hasDateCell(row)
  );
}

/** Whether `row` continues `headers` with units, or with the parts of a merged header cell. */
function isSubheader(row: TableRow, headers: string[]): boolean {
  const continuesHeader = (cell: string, index: number) =>
    isKnownUnit(cell.replace(/[()[\]]/g, '')) || (cell !== '' && headers[index] === '');
  return isLabelRow(row) && !hasDateCell(row) && row.cells.some(continuesHeader);
}

function joinSubheader(header: string, subheader = ''): string {
  if (splitHeader(header).unit === subheader) {
    return header;
  }
  return `${header} ${isKnownUnit(subheader) ? `(${subheader})` : subheader}`.trim();
}

function createSection(headerCells: string[] | undefined, rows: TableRow[]): Section {
  const [firstRow] = rows;
  if (headerCells && firstRow && isSubheader(firstRow, headerCells)) {
    const joinedCells = headerCells.map((cell, index) =>
      joinSubheader(cell, firstRow.cells[index]),
    );
    return createSection(joinedCells, rows.slice(1));
  }
  const sampleRows = sampleEvenly(rows);
  const allHeaders =
    headerCells ?? range(max(sampleRows, row => row.cells.length) ?? 0).map(() => '');
  const allCells = [allHeaders, ...sampleRows.map(row => row.cells)];
  if (allCells.some(cells => cells.findLastIndex(Boolean) >= MAX_COLUMN_COUNT)) {
    throw new SpreadsheetFileError('tooManyColumns');
  }
  const headers = allHeaders.slice(0, MAX_COLUMN_COUNT);
  const samples = headers.map((_, index) =>
    sampleRows.map(row => row.cells[index] ?? '').filter(cell => cell && !isPlaceholder(cell)),
  );
  return { headers, headerKeys: headers.map(getHeaderKey), rows, samples };
}

/** Drops the title rows and splits the rest at each header. Equal headers share one section. */
export function splitIntoSections(rows: readonly TableRow[]): Section[] {
  const firstHeader = findFirstHeader(rows);
  let group: { headerCells?: string[]; rows: TableRow[] } = {
    headerCells: firstHeader?.cells,
    rows: [],
  };
  const groupsByHeader = new Map([[firstHeader?.cells.join('\n'), group]]);
  const bodyRows = rows.slice(firstHeader ? rows.indexOf(firstHeader) + 1 : 0);
  for (const [index, row] of bodyRows.entries()) {
    if (isLaterHeader(row, bodyRows[index + 1], firstHeader?.cells ?? [])) {
      const headerText = row.cells.join('\n');
      group = groupsByHeader.get(headerText) ?? { headerCells: row.cells, rows: [] };
      groupsByHeader.set(headerText, group);
    } else {
      group.rows.push(row);
    }
  }
  return [...groupsByHeader.values()]
    .map(({ headerCells, rows: sectionRows }) => createSection(headerCells, sectionRows))
    .filter(section => section.rows.length > 0);
}
