import { MS_PER_MINUTE } from '../../time';
import { parseUnixTime, splitDateTime } from '../cells/dateCell';
import { hasMeridiem, parseTimeOfDay } from '../cells/timeCell';
import { findDurationUnit, hasHeaderWord, isHeaderOf } from '../headers';
import { getShare } from '../sampling';
import { type ColumnGroup, createColumnGroup } from './dateColumns';
import type { CellGetter, LayoutContext } from './layout';
import type { Section } from './sections';

interface Candidate {
  index: number;
  header: string;
  sample: string[];
  isBesideDate: boolean;
}

const MIN_CLOCK_SHARE = 0.5;
const MAX_IMPOSSIBLE_SHARE = 0.1;
// Durations mostly stay below four hours, and few logs are kept only before four in the morning.
const DAYTIME = /^(?:0?[4-9]|[12]\d)\D/;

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

function hasTimeHeader({ header }: Candidate): boolean {
  return isHeaderOf('time', header) || isHeaderOf('timeOfDay', header);
}

/** "7.30" passes for a time only under a time header. */
function hasClockTimes(column: Candidate): boolean {
  const isClockTime = (cell: string) =>
    parseTimeOfDay(cell) !== null && (cell.includes(':') || hasTimeHeader(column));
  return (
    findDurationUnit(column.header) !== 'minutes' &&
    getShare(column.sample, isClockTime) >= MIN_CLOCK_SHARE
  );
}

/** `null` when the column could as well be a value, such as "Time" in a running log or "Bedtime". */
function inferTimeRole(column: Candidate, headers: string[]): 'timeOfDay' | 'measure' | null {
  const { header, sample, isBesideDate } = column;
  if (!hasTimeHeader(column)) {
    const resemblesTime =
      hasHeaderWord('time', header) ||
      sample.some(cell => hasMeridiem(cell) || /^\d\d:/.test(cell));
    const isDaytime = sample.some(cell => DAYTIME.test(cell));
    return isBesideDate && (header === '' || (resemblesTime && isDaytime)) ? null : 'measure';
  }
  const isPlausible =
    !headers.some(other => hasHeaderWord('timedActivity', other)) &&
    sample.some(cell => DAYTIME.test(cell)) &&
    getShare(sample, cell => parseInt(cell, 10) >= 24 && !parseTimeOfDay(cell)) <
      MAX_IMPOSSIBLE_SHARE;
  return isHeaderOf('timeOfDay', header) || sample.some(hasMeridiem) || isPlausible
    ? 'timeOfDay'
    : null;
}

/** Finds the time of day that belongs to `date`, unless the date cells have their own. */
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
    .map((header, index) => ({
      index,
      header,
      sample: samples[index] ?? [],
      isBesideDate: date.indexes.some(dateIndex => Math.abs(dateIndex - index) === 1),
    }))
    .filter(({ index, sample }) => !date.indexes.includes(index) && sample.length > 0);
  const candidates = otherColumns.filter(hasClockTimes);
  const column =
    candidates.find(({ header }) => isHeaderOf('timeOfDay', header)) ??
    candidates.find(hasTimeHeader) ??
    candidates.find(({ isBesideDate }) => isBesideDate) ??
    candidates[0];
  if (!column || otherColumns.length === 1) {
    return findSplitTime(section);
  }

  const example = column.sample.find(cell => parseTimeOfDay(cell)) ?? '';
  const minuteOfDay = Math.floor((parseTimeOfDay(example)?.msOfDay ?? 0) / MS_PER_MINUTE);
  const role = questionnaire.resolveQuestion({
    id: `timeRole:${column.index}:${headers.join()}`,
    topic: 'timeRole',
    columnTitle: column.header || getUntitledName(column.index + 1),
    example,
    options: [
      { value: 'timeOfDay', reading: { type: 'time', value: minuteOfDay } },
      { value: 'measure' },
    ],
    inferredAnswer: inferTimeRole(column, headers),
  });
  return role === 'timeOfDay' ? createTimeGroup(section, column.index) : null;
}
