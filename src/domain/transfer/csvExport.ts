import Papa from 'papaparse';
import type { EntryRecord, Parameter } from '../../types';
import { formatDuration } from '../duration';
import { formatIsoTimestamp } from '../isoTimestamp';
import { escapeFormula } from './formulaEscape';

const LINE_END = '\r\n';
const ISO_DATE_LENGTH = 10;

/** The BOM makes Excel read the file as UTF-8. */
export const CSV_HEAD = `\uFEFFparameter,timestamp,value,note${LINE_END}`;

function formatCsvTimestamp(entry: EntryRecord): string {
  const timestamp = formatIsoTimestamp(entry);
  return entry.dateOnly ? timestamp.slice(0, ISO_DATE_LENGTH) : timestamp;
}

function formatCsvValue({ numValue, textValue }: EntryRecord, isDuration: boolean): string {
  if (numValue === null) {
    return escapeFormula(textValue ?? '');
  }
  return isDuration ? formatDuration(Math.round(numValue), true) : String(numValue);
}

/** `entries` must belong to `parameter` and must not be empty. */
export function formatCsvRows(
  parameter: Parameter,
  entries: readonly EntryRecord[],
  includesNotes: boolean,
): string {
  const name = escapeFormula(parameter.name);
  const rows = entries.map(entry => [
    name,
    formatCsvTimestamp(entry),
    formatCsvValue(entry, parameter.duration),
    includesNotes && entry.note ? escapeFormula(entry.note) : null,
  ]);
  return Papa.unparse(rows, { newline: LINE_END }) + LINE_END;
}
