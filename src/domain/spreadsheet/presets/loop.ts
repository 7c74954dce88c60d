import { SpreadsheetFileError } from '../fileError';
import { createCellGetter, createColumnSource, describeColumn } from '../layout/layout';
import type { Section } from '../layout/sections';
import { createNoteSource, type Preset } from './preset';

const CODES_BY_WORD = new Map([
  ['UNKNOWN', '-1'],
  ['NO', '0'],
  ['YES_AUTO', '1'],
  ['YES_MANUAL', '2'],
  ['SKIP', '3'],
]);
// YES_AUTO is a day on which the habit was not done and not due.
const UNRECORDED_CODES = ['-1', '1', '3'];
const DONE_CODE = '2';
const NUMERIC_SCALE = 1000;
const INTEGER = /^-?\d+$/;

function getCode(text: string): string {
  return CODES_BY_WORD.get(text) ?? text;
}

function convertCheckmark(text: string, isNumeric: boolean): string {
  const code = getCode(text);
  if (UNRECORDED_CODES.includes(code)) {
    return '';
  }
  if (isNumeric && INTEGER.test(code)) {
    return String(Number(code) / NUMERIC_SCALE);
  }
  return code === DONE_CODE ? '1' : code;
}

function isSingleHabitFile({ headers }: Section): boolean {
  return headers.join() === 'Date,Value,Notes';
}

/** A sample of the cells of all habits, or none if `section` has any other kind of cell. */
function listCheckmarks(section: Section): string[] {
  const cells = section.samples.slice(1, isSingleHabitFile(section) ? 2 : undefined).flat();
  const hasOnlyCodes = cells.every(cell => INTEGER.test(getCode(cell)));
  return section.headerKeys[0] === 'date' && hasOnlyCodes ? cells : [];
}

function createHabitSource({ headers, rows }: Section, index: number) {
  const isNumeric = rows.some(({ cells }) => Number(cells[index]) > 3);
  const column = describeColumn(headers, index, {
    kind: isNumeric ? 'number' : 'boolean',
    hasPlainNumbers: true,
  });
  return createColumnSource(column, text => convertCheckmark(text, isNumeric));
}

/**
 * Numeric habits and older versions write only integers, which a typed sheet may hold as well.
 * Loop's dates are ISO and newest first, and its combined file ends each line in a comma.
 */
export function mayBeLoopFile(section: Section): boolean {
  const dates = section.samples[0] ?? [];
  return (
    (isSingleHabitFile(section) || section.headers.at(-1) === '') &&
    listCheckmarks(section).length > 0 &&
    dates.every((date, index) => /^\d{4}-\d\d-\d\d$/.test(date) && date > (dates[index + 1] ?? ''))
  );
}

export const LOOP_PRESET: Preset = {
  id: 'loop',
  isMatch(section) {
    const cells = listCheckmarks(section);
    return (
      cells.some(cell => cell.startsWith('YES_')) ||
      (cells.includes('UNKNOWN') && mayBeLoopFile(section))
    );
  },
  createLayout(section) {
    const { headers, rows } = section;
    const getDateText = createCellGetter(0);
    if (isSingleHabitFile(section)) {
      return {
        getDateText,
        sources: [createHabitSource(section, 1), createNoteSource(section, 'notes')],
      };
    }
    // Habit names are not quoted, so a comma in one shifts all later headers.
    if (rows.every(({ cells }) => cells.length < headers.length && cells.at(-1) === '')) {
      throw new SpreadsheetFileError('misalignedHeader');
    }
    const sources = headers.flatMap((header, index) =>
      index > 0 && header ? [createHabitSource(section, index)] : [],
    );
    return { getDateText, sources };
  },
};
