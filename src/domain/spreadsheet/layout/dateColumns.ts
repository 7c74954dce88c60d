import { max } from 'd3-array';
import {
  isDateText,
  parseDateFields,
  parseSerialDate,
  parseUnixTime,
  splitDateTime,
} from '../cells/dateCell';
import { getShare, sampleEvenly } from '../sampling';
import { hasHeaderWord, isHeaderOf } from '../headers';
import { type CellGetter, createCellGetter, type LayoutContext } from './layout';
import type { Section } from './sections';

/** One or several columns that together hold a date or a time. */
export interface ColumnGroup {
  indexes: number[];
  getText: CellGetter;
}

const MIN_MATCHING_SHARE = 0.5;
// Without a header, only the years 2001 to 2033 are taken for Unix time.
const RECENT_UNIX_TIME = /^1\d{9}(?:\d{3})?$/;
const TIMESTAMP_HEADER =
  /^(?:ts?|dt|start|created)$|^(?:created|logged|measured|recorded)[\s_]?at$/i;

export function createColumnGroup(index: number): ColumnGroup {
  return { indexes: [index], getText: createCellGetter(index) };
}

function isDateColumn(header: string, sample: string[]): boolean {
  const hasDateHeader =
    hasHeaderWord('date', header) || hasHeaderWord('time', header) || TIMESTAMP_HEADER.test(header);
  const isDate = (cell: string) =>
    isDateText(cell) ||
    (hasDateHeader ? parseUnixTime(cell) !== null : header === '' && RECENT_UNIX_TIME.test(cell)) ||
    (isHeaderOf('date', header) && parseSerialDate(cell) !== null);
  // Some sheets put a date on a row of its own, and only times on the rows below it.
  const cells = sample.filter(cell => splitDateTime(cell).dateText !== '');
  return getShare(cells, isDate) >= MIN_MATCHING_SHARE || (hasDateHeader && cells.some(isDateText));
}

export function listDateIndexes({ headers, samples }: Section): number[] {
  return headers.flatMap((header, index) =>
    isDateColumn(header, samples[index] ?? []) ? [index] : [],
  );
}

function scoreDateColumn({ headers, samples }: Section, index: number): number {
  const header = headers[index] ?? '';
  const sample = samples[index] ?? [];
  const fullestSampleSize = Math.max(...samples.map(cells => cells.length));
  const criteria = [
    isHeaderOf('date', header),
    hasHeaderWord('date', header) || hasHeaderWord('timeOfDay', header),
    sample.some(isDateText),
    sample.length >= fullestSampleSize * MIN_MATCHING_SHARE,
    // A date of birth or of export is the same on every row.
    new Set(sample).size > 1,
    !/birth|creat|updat|modif|export|(?:^|[\s_.])end/i.test(header),
  ];
  return criteria.filter(Boolean).length;
}

/** Whether a row states different days at `indexes`, as a form's "Timestamp" and "Date" can. */
function hasConflictingDates({ rows }: Section, indexes: number[]): boolean {
  // Sorted and without the century, the numbers of a date are equal in all its spellings.
  const getDateKey = (cell = '') =>
    parseDateFields(splitDateTime(cell).dateText)
      ?.numbers.map(text => Number(text) % 100)
      .sort()
      .join();
  return sampleEvenly(rows).some(
    ({ cells }) => new Set(indexes.flatMap(index => getDateKey(cells[index]) ?? [])).size > 1,
  );
}

/** Separate year, month and day columns, or a year beside a column such as "March 6". */
function findSplitDate({ headers }: Section): ColumnGroup | null {
  const [yearIndex = -1, monthIndex = -1, dayIndex = -1, dateIndex = -1] = (
    ['year', 'month', 'day', 'date'] as const
  ).map(meaning => headers.findIndex(header => isHeaderOf(meaning, header)));
  const getYear: CellGetter = cells => (cells[yearIndex] ?? '').replace(/^\d\d$/, '20$&');
  if (yearIndex >= 0 && monthIndex >= 0 && dayIndex >= 0) {
    return {
      indexes: [yearIndex, monthIndex, dayIndex],
      getText: cells => [getYear(cells), cells[monthIndex], cells[dayIndex]].join(' ').trim(),
    };
  }
  if (yearIndex >= 0 && dateIndex >= 0) {
    return {
      indexes: [yearIndex, dateIndex],
      getText: cells => [cells[dateIndex], getYear(cells)].join(' ').trim(),
    };
  }
  return null;
}

export function chooseDateColumn(
  section: Section,
  dateIndexes: number[],
  { questionnaire, getUntitledName }: LayoutContext,
): ColumnGroup | null {
  const bestScore = max(dateIndexes, index => scoreDateColumn(section, index));
  const bestIndexes = dateIndexes.filter(index => scoreDateColumn(section, index) === bestScore);
  const [bestIndex] = bestIndexes;
  if (bestIndex === undefined) {
    return findSplitDate(section);
  }
  const dateIndex = questionnaire.resolveQuestion({
    id: `dateColumn:${section.headers.join()}`,
    topic: 'dateColumn',
    options: dateIndexes.map(index => ({
      value: index,
      columnTitle: section.headers[index] || getUntitledName(index + 1),
    })),
    inferredAnswer: hasConflictingDates(section, bestIndexes) ? null : bestIndex,
  });
  const { indexes, getText } = createColumnGroup(dateIndex);
  const isUtc = /(?:\b|_)utc\W?$/i.test(section.headers[dateIndex] ?? '');
  const getUtcText: CellGetter = cells =>
    getText(cells).replace(/[\sT]\d\d?:[\d:.]+(?:\s?[AP]M)?$/, '$& UTC');
  return { indexes, getText: isUtc ? getUtcText : getText };
}
