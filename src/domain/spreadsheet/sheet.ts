import { type DateOrder, isDateText } from './cells/dateCell';
import { isPlaceholder, isSummaryLabel } from './cells/words';
import { type Checkpoint, forEachInBatches } from './checkpoint';
import { MAX_COLUMN_COUNT, SpreadsheetFileError } from './fileError';
import { isHeaderOf } from './headers';
import { detectLayouts } from './layout/generalLayout';
import type { Layout, LayoutContext } from './layout/layout';
import { type Section, splitIntoSections } from './layout/sections';
import { choosePreset } from './presets';
import type { Table, TableRow } from './table';
import type { ColumnSpec, LineProblem, PresetId, SheetColumn, SheetRow } from './types';

/** The cells of a file by meaning, still as text. */
export interface Sheet {
  presetId: PresetId | null;
  rows: SheetRow[];
  columns: SheetColumn[];
  dateOrder: DateOrder | null;
  hasExactTimestamps: boolean;
}

const TRANSPOSITION_SAMPLE_SIZE = 10;

/** The cell that an unquoted delimiter, as in 72,5, has shifted past the header or into the note. */
function findExtraCell(cells: string[], headers: string[]): string | undefined {
  if (cells.length <= headers.length) {
    return undefined;
  }
  const [lastCell = '', ...extraCells] = cells.slice(headers.length - 1);
  const isShiftedIntoNote = /^\d{1,3}$/.test(lastCell) && isHeaderOf('note', headers.at(-1) ?? '');
  return extraCells.find(Boolean) ?? (isShiftedIntoNote ? lastCell : undefined);
}

function findLineProblem(row: TableRow, dateText: string, headers: string[]): LineProblem | null {
  const { lineNumber, cells } = row;
  if (row.hasQuoteError) {
    return { lineNumber, cause: 'unbalancedQuote', text: '' };
  }
  // A line with another delimiter has no values, so it would pass for a heading.
  if (cells.length === 1 && /\d[,;\t]\S/.test(cells.join())) {
    return { lineNumber, cause: 'otherDelimiter', text: '' };
  }
  const extraCell = findExtraCell(cells, headers);
  if (extraCell) {
    return { lineNumber, cause: 'extraCells', text: extraCell };
  }
  const label = dateText || (cells.find(Boolean) ?? '');
  return isSummaryLabel(label) ? { lineNumber, cause: 'summaryRow', text: label } : null;
}

/** Appends a row to `sheet` for each row of `section`, and its cells to their columns. */
async function appendSection(
  sheet: Sheet,
  section: Section,
  layout: Layout,
  checkpoint: Checkpoint,
): Promise<void> {
  const columnsByKey = new Map(sheet.columns.map(column => [column.key, column]));
  let hasValues = false;

  function addCell(spec: ColumnSpec, text: string): void {
    if (text === '' || (!spec.isVerbatim && isPlaceholder(text, true))) {
      return;
    }
    let column = columnsByKey.get(spec.key);
    if (!column) {
      if (columnsByKey.size === MAX_COLUMN_COUNT) {
        throw new SpreadsheetFileError('tooManyColumns');
      }
      column = { ...spec, rowIndexes: [], texts: [] };
      columnsByKey.set(spec.key, column);
    }
    column.rowIndexes.push(sheet.rows.length);
    column.texts.push(text);
    hasValues = true;
  }

  await forEachInBatches(section.rows, checkpoint, row => {
    const dateText = layout.getDateText(row.cells);
    const timeText = layout.getTimeText?.(row.cells) ?? '';
    const problem = findLineProblem(row, dateText, section.headers);
    hasValues = false;
    if (!problem) {
      layout.sources.forEach(source => source(row.cells, addCell));
    }
    sheet.rows.push({ lineNumber: row.lineNumber, dateText, timeText, hasValues, problem });
  });
  const newColumns = [...columnsByKey.values()].slice(sheet.columns.length);
  sheet.columns.push(...newColumns.sort((a, b) => a.index - b.index));
  sheet.dateOrder ??= layout.dateOrder ?? null;
  sheet.hasExactTimestamps ||= layout.hasExactTimestamps ?? false;
}

function appendUndatedSection(sheet: Sheet, section: Section): void {
  for (const { lineNumber } of section.rows) {
    const problem: LineProblem = { lineNumber, cause: 'missingDate', text: '' };
    sheet.rows.push({ lineNumber, dateText: '', timeText: '', hasValues: false, problem });
  }
}

/** Rejects a sheet whose dates run along one row, with a row for each measure below it. */
function assertNotTransposed(tableRows: readonly TableRow[]): void {
  const dateCounts = tableRows
    .slice(0, TRANSPOSITION_SAMPLE_SIZE)
    .map(({ cells }) => cells.slice(0, MAX_COLUMN_COUNT).filter(isDateText).length);
  const [dateCount = 0, ...otherCounts] = dateCounts.filter(count => count > 0);
  if (dateCount > 2 && otherCounts.length === 0 && dateCounts.at(-1) === 0) {
    throw new SpreadsheetFileError('datesInHeader');
  }
}

/** An export that a spreadsheet program has saved with decimal commas may have 12.480 for 12480. */
function isRegionalCopy({ delimiter }: Table, columns: readonly SheetColumn[]): boolean {
  const hasDecimalComma = (column: SheetColumn) =>
    column.hasPlainNumbers && column.texts.some(text => /^-?[\d.]+,\d+$/.test(text));
  return delimiter !== ',' || columns.some(hasDecimalComma);
}

export async function readSheet(
  table: Table,
  context: LayoutContext,
  checkpoint: Checkpoint,
): Promise<Sheet> {
  assertNotTransposed(table.rows);
  const sheet: Sheet = {
    presetId: null,
    rows: [],
    columns: [],
    dateOrder: null,
    hasExactTimestamps: false,
  };
  const sections = splitIntoSections(table.rows);
  let hasDateColumn = false;
  for (const section of sections) {
    const preset = choosePreset(section, context.questionnaire);
    const layouts = preset ? [preset.createLayout(section)] : detectLayouts(section, context);
    sheet.presetId ??= preset?.id ?? null;
    hasDateColumn ||= layouts.length > 0;
    if (layouts.length === 0) {
      appendUndatedSection(sheet, section);
    }
    for (const layout of layouts) {
      await appendSection(sheet, section, layout, checkpoint);
    }
  }
  if (sections.length > 0 && !hasDateColumn) {
    throw new SpreadsheetFileError('noDateColumn');
  }
  if (sheet.columns.length === 0 && !sheet.rows.some(row => row.problem)) {
    throw new SpreadsheetFileError('noValues');
  }
  if (isRegionalCopy(table, sheet.columns)) {
    sheet.columns = sheet.columns.map(column => ({ ...column, hasPlainNumbers: false }));
  }
  return sheet;
}
