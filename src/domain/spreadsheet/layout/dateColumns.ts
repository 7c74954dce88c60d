import { greatest } from 'd3-array';
import { MS_PER_MINUTE } from '../../time';
import { isDateText, parseSerialDate, parseUnixTime, splitDateTime } from '../cells/dateCell';
import { hasMeridiem, parseTimeOfDay } from '../cells/timeCell';
import { getShare } from '../sampling';
import { findDurationUnit, hasHeaderWord, isHeaderOf } from '../headers';
import { type CellGetter, createCellGetter, type LayoutContext } from './layout';
import type { Section } from './sections';

/** One or several columns that together hold a date or a time. */
export interface ColumnGroup {
  indexes: number[];
  getText: CellGetter;
}

const MIN_MATCHING_SHARE = 0.5;
// Without a telling header, only the years 2001 to 2033 are taken for Unix time.
const RECENT_UNIX_TIME = /^1\d{9}(?:\d{3})?$/;

export function createColumnGroup(index: number): ColumnGroup {
  return { indexes: [index], getText: createCellGetter(index) };
}

function isDateColumn(header: string, sample: string[]): boolean {
  const hasDateHeader = hasHeaderWord('date', header) || hasHeaderWord('time', header);
  const isDate = (cell: string) =>
    isDateText(cell) ||
    (hasDateHeader ? parseUnixTime(cell) !== null : RECENT_UNIX_TIME.test(cell)) ||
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
    !/birth|creat|updat|modif|export/i.test(header),
  ];
  return criteria.filter(Boolean).length;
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
  const bestIndex = greatest(dateIndexes, index => scoreDateColumn(section, index));
  if (bestIndex === undefined) {
    return findSplitDate(section);
  }
  return createColumnGroup(
    questionnaire.resolveQuestion({
      id: `dateColumn:${section.headers.join()}`,
      topic: 'dateColumn',
      options: dateIndexes.map(index => ({
        value: index,
        columnTitle: section.headers[index] || getUntitledName(index + 1),
      })),
      inferredAnswer: bestIndex,
    }),
  );
}

function findSplitTime({ headers }: Section): ColumnGroup | null {
  const hourIndex = headers.findIndex(header => isHeaderOf('hour', header));
  const minuteIndex = headers.findIndex(header => isHeaderOf('minute', header));
  const getText: CellGetter = cells =>
    cells[hourIndex] ? `${cells[hourIndex]}:${(cells[minuteIndex] ?? '').padStart(2, '0')}` : '';
  return hourIndex >= 0 && minuteIndex >= 0 ? { indexes: [hourIndex, minuteIndex], getText } : null;
}

/** The time column at `index`, with the next one if that holds AM or PM. */
export function createTimeGroup({ samples }: Section, index: number): ColumnGroup {
  if (getShare(samples[index + 1] ?? [], cell => /^[ap]\.?m\.?$/i.test(cell)) < 1) {
    return createColumnGroup(index);
  }
  return {
    indexes: [index, index + 1],
    getText: cells => (cells[index] ? `${cells[index]} ${cells[index + 1] ?? ''}` : ''),
  };
}

function hasOwnTime(dateCell: string): boolean {
  const time = parseTimeOfDay(splitDateTime(dateCell).timeText);
  return parseUnixTime(dateCell) !== null || (time !== null && time.msOfDay > 0);
}

/** Finds the time of day that belongs to `date`. In a running log, "Time" may be a duration. */
export function chooseTimeColumn(
  section: Section,
  date: ColumnGroup,
  { questionnaire, getUntitledName }: LayoutContext,
): ColumnGroup | null {
  const { headers, samples } = section;
  if (date.indexes.some(index => samples[index]?.some(hasOwnTime))) {
    return null;
  }
  const otherColumns = headers
    .map((header, index) => ({ header, index, sample: samples[index] ?? [] }))
    .filter(({ index, sample }) => !date.indexes.includes(index) && sample.length > 0);
  const isBesideDate = (index: number) => date.indexes.some(other => Math.abs(other - index) === 1);
  const isNamedTime = (header: string) =>
    isHeaderOf('time', header) || isHeaderOf('timeOfDay', header);
  const candidates = otherColumns.filter(
    ({ header, index, sample }) =>
      findDurationUnit(header) !== 'minutes' &&
      getShare(sample, cell => parseTimeOfDay(cell) !== null) >= MIN_MATCHING_SHARE &&
      (isNamedTime(header) ||
        (isBesideDate(index) &&
          sample.some(cell => cell.includes(':')) &&
          (header === '' ||
            hasHeaderWord('time', header) ||
            hasHeaderWord('timeOfDay', header) ||
            isHeaderOf('hour', header) ||
            sample.some(hasMeridiem)))),
  );
  const column = candidates.find(({ header }) => isHeaderOf('timeOfDay', header)) ?? candidates[0];
  if (!column || otherColumns.length === 1) {
    return findSplitTime(section);
  }

  const { header, index, sample } = column;
  const isSportLog = headers.some(other => hasHeaderWord('distance', other));
  const isTimeOfDay =
    isHeaderOf('timeOfDay', header) ||
    (sample.some(hasMeridiem) && (header === '' || isNamedTime(header))) ||
    (isNamedTime(header) &&
      !isSportLog &&
      sample.some(cell => /^(?:0?[4-9]|[12]\d):/.test(cell)) &&
      getShare(sample, cell => /^(?:2[5-9]|[3-5]\d):/.test(cell)) < 0.1);
  const example = sample.find(cell => parseTimeOfDay(cell)) ?? '';
  const minuteOfDay = Math.floor((parseTimeOfDay(example)?.msOfDay ?? 0) / MS_PER_MINUTE);
  const role = questionnaire.resolveQuestion({
    id: `timeRole:${index}:${headers.join()}`,
    topic: 'timeRole',
    columnTitle: header || getUntitledName(index + 1),
    example,
    options: [
      { value: 'timeOfDay', reading: { type: 'time', value: minuteOfDay } },
      { value: 'duration' },
    ],
    inferredAnswer: isTimeOfDay ? 'timeOfDay' : null,
  });
  return role === 'timeOfDay' ? createTimeGroup(section, index) : null;
}
