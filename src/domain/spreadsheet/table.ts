import { greatest } from 'd3-array';
import Papa from 'papaparse';
import { isDateText, parseDateFields } from './cells/dateCell';
import type { ProgressCheckpoint } from './checkpoint';
import { assertDelimitedText, MAX_CELL_COUNT, SpreadsheetFileError } from './fileError';
import { hasHeaderWord } from './headers';

export interface TableRow {
  /** The line of the file on which the row starts, counted from 1. */
  lineNumber: number;
  /** Trimmed. At least one is not empty. */
  cells: string[];
  hasQuoteError: boolean;
}

export interface Table {
  delimiter: string;
  rows: TableRow[];
}

interface CsvRecord extends Omit<TableRow, 'lineNumber'> {
  /** The record's source, with its line end. */
  text: string;
}

// On a tie the earlier one wins, because a comma also occurs inside numbers and dates.
const DELIMITERS = ['\t', ';', '|', ','];
const DELIMITER_DECLARATION = /^"?sep=(.)"?[,;\t]*(?=\n)/i;
const DELIMITER_SAMPLE_LENGTH = 20_000;
const CHUNK_LENGTH = 100_000;

function countCharacter(text: string, character: string): number {
  let count = 0;
  for (
    let index = text.indexOf(character);
    index >= 0;
    index = text.indexOf(character, index + 1)
  ) {
    count += 1;
  }
  return count;
}

/** Papa Parse's own guess counts fields, so title rows and decimal commas mislead it. */
function detectDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, DELIMITER_SAMPLE_LENGTH);
  const scoreDelimiter = (delimiter: string) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: 100 });
    const splitRows = data
      .map(cells => splitQuotedLine(cells, delimiter))
      .filter(cells => cells.length > 1);
    const datedRows = splitRows.filter(cells => cells.some(cell => isDateText(cell.trim())));
    return splitRows.length + datedRows.length;
  };
  return greatest(DELIMITERS, scoreDelimiter) ?? ',';
}

/** Papa Parse recognizes a quoted cell only if its quote directly follows the delimiter. */
function removePaddingBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) {
    return text;
  }
  const quotedCell = new RegExp(`(^|[\\${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  return text.replace(quotedCell, '$1$2');
}

/** A spreadsheet program that expects another delimiter saves a line as one quoted cell. */
function splitQuotedLine(cells: string[], delimiter: string): string[] {
  const [line = ''] = cells;
  if (cells.length > 1 || !line.includes(delimiter) || parseDateFields(line)) {
    return cells;
  }
  const [innerCells = []] = Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data;
  const isRow = innerCells.some(cell => isDateText(cell) || hasHeaderWord('date', cell));
  return isRow ? innerCells : cells;
}

function parseRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  let startIndex = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      if (meta.cursor > startIndex) {
        records.push({
          text: text.slice(startIndex, meta.cursor),
          cells: splitQuotedLine(data, delimiter).map(cell => cell.trim()),
          hasQuoteError: errors.length > 0,
        });
      }
      startIndex = meta.cursor;
    },
  });
  return records.filter(record => record.text !== '');
}

/** An unbalanced quote absorbs the following lines, which are recovered by parsing each alone. */
function isolateQuoteError(record: CsvRecord, delimiter: string): CsvRecord[] {
  if (!record.hasQuoteError) {
    return [record];
  }
  const lines = record.text.replace(/\n$/, '').split('\n');
  return lines.flatMap(line => parseRecords(`${line}\n`, delimiter));
}

/** The complete records in about CHUNK_LENGTH characters from `startIndex`; at least one. */
function parseChunk(text: string, startIndex: number, delimiter: string): CsvRecord[] {
  const endIndex = text.indexOf('\n', startIndex + CHUNK_LENGTH) + 1 || text.length;
  const records = parseRecords(text.slice(startIndex, endIndex), delimiter);
  const mayEndInsideCell = endIndex < text.length && records.length > 1;
  return mayEndInsideCell ? records.slice(0, -1) : records;
}

/** Splits the text of a CSV or TSV file into its non-empty rows. */
export async function parseTable(fileText: string, checkpoint: ProgressCheckpoint): Promise<Table> {
  assertDelimitedText(fileText);
  // Concatenated files have a BOM at each start.
  const normalizedText = fileText.replace(/\r\n?/g, '\n').replace(/^\uFEFF+/gm, '');
  const declaredDelimiter = DELIMITER_DECLARATION.exec(normalizedText)?.[1];
  const delimiter = declaredDelimiter ?? detectDelimiter(normalizedText);
  const cellCount =
    countCharacter(normalizedText, delimiter) + countCharacter(normalizedText, '\n');
  if (cellCount > MAX_CELL_COUNT) {
    throw new SpreadsheetFileError('tooManyCells');
  }
  const text = removePaddingBeforeQuotes(
    `${normalizedText.replace(DELIMITER_DECLARATION, '')}\n`,
    delimiter,
  );

  const rows: TableRow[] = [];
  let lineNumber = 1;
  let startIndex = 0;
  while (startIndex < text.length) {
    for (const record of parseChunk(text, startIndex, delimiter)) {
      startIndex += record.text.length;
      for (const { text: rowText, cells, hasQuoteError } of isolateQuoteError(record, delimiter)) {
        if (cells.some(Boolean)) {
          rows.push({ lineNumber, cells, hasQuoteError });
        }
        lineNumber += countCharacter(rowText, '\n');
      }
    }
    await checkpoint(startIndex / text.length);
  }
  if (!rows.some(row => row.cells.length > 1)) {
    throw new SpreadsheetFileError(rows.length === 0 ? 'empty' : 'oneColumn');
  }
  return { delimiter, rows };
}
