import type { TimeZone } from '../../types';
import { memoize } from '../memoize';
import { createTimestamp, MS_PER_DAY, MS_PER_MINUTE, resolveWallClock } from '../time';
import {
  type DateFields,
  parseDateFields,
  parseSerialDate,
  parseUnixTime,
  resolveDay,
  splitDateTime,
} from './cells/dateCell';
import { parseTimeOfDay, type TimeOfDay } from './cells/timeCell';
import { isPlaceholder } from './cells/words';
import { type Checkpoint, forEachInBatches } from './checkpoint';
import { createDateOrderQuestion } from './dateOrder';
import type { Questionnaire } from './questions';
import type { Sheet } from './sheet';
import type { LineProblem, RowTime, SheetRow } from './types';

export interface RowTimeContext {
  questionnaire: Questionnaire;
  zone: TimeZone;
  currentYear: number;
}

/** A date and time as the file states it. */
interface StatedTime {
  wallClockMs: number;
  offset: TimeOfDay['offset'];
  hasTime: boolean;
}

// Merged date cells leave many rows without a date; a few such rows are more likely oversights.
const MIN_MERGED_DATE_SHARE = 0.2;
const ZONE_CACHE_INTERVAL_MS = 7 * MS_PER_DAY;

/** On the phone each offset is a native call, so only a week with a clock change is asked per row. */
function createCachedZone(zone: TimeZone): TimeZone {
  const getBoundaryOffset = memoize((interval: number) =>
    zone.getOffsetMinutes(interval * ZONE_CACHE_INTERVAL_MS),
  );
  return {
    getOffsetMinutes(instantMs) {
      const interval = Math.floor(instantMs / ZONE_CACHE_INTERVAL_MS);
      const offset = getBoundaryOffset(interval);
      return offset === getBoundaryOffset(interval + 1) ? offset : zone.getOffsetMinutes(instantMs);
    },
  };
}

/** Gives each row without a date the date above it, if the user chooses that. */
function fillBlankDates(rows: SheetRow[], questionnaire: Questionnaire): void {
  const blankCount = rows.filter(
    (row, index) => index > 0 && row.hasValues && !row.dateText,
  ).length;
  if (blankCount === 0) {
    return;
  }
  const isFrequent = blankCount > 1 && blankCount >= rows.length * MIN_MERGED_DATE_SHARE;
  const answer = questionnaire.resolveQuestion({
    id: 'blankDates',
    topic: 'blankDates',
    options: [{ value: 'dateAbove' }, { value: 'omit' }],
    inferredAnswer: isFrequent ? null : 'omit',
  });
  if (answer === 'dateAbove') {
    rows.forEach((row, index) => {
      row.dateText ||= rows[index - 1]?.dateText ?? '';
    });
  }
}

async function createDayParser(
  sheet: Sheet,
  rows: SheetRow[],
  { questionnaire, currentYear }: RowTimeContext,
  checkpoint: Checkpoint,
): Promise<(dateText: string) => number | null> {
  const fieldsByText = new Map<string, DateFields | null>();
  await forEachInBatches(rows, checkpoint, ({ dateText }) => {
    if (!fieldsByText.has(dateText)) {
      fieldsByText.set(dateText, parseDateFields(dateText));
    }
  });
  const question = await createDateOrderQuestion(fieldsByText, currentYear, checkpoint);
  const order =
    sheet.dateOrder ?? (question ? questionnaire.resolveQuestion(question) : 'dayFirst');
  return memoize(dateText => {
    const fields = fieldsByText.get(dateText);
    return fields ? resolveDay(fields, order, currentYear) : null;
  });
}

const parseCachedTime = memoize(parseTimeOfDay);

function parseStatedTime(
  { lineNumber, dateText, timeText }: SheetRow,
  day: number | null,
): StatedTime | LineProblem {
  const dateMs = day === null ? parseSerialDate(dateText) : day * MS_PER_DAY;
  if (dateMs === null) {
    const unixMs = parseUnixTime(dateText);
    return unixMs === null
      ? { lineNumber, cause: dateText === '' ? 'missingDate' : 'invalidDate', text: dateText }
      : { wallClockMs: unixMs, offset: 0, hasTime: true };
  }
  if (timeText === '') {
    return { wallClockMs: dateMs, offset: null, hasTime: dateMs % MS_PER_DAY !== 0 };
  }
  const time = parseCachedTime(timeText);
  return time
    ? { wallClockMs: dateMs + time.msOfDay, offset: time.offset, hasTime: true }
    : { lineNumber, cause: 'invalidTime', text: timeText };
}

/** A UTC time is shown on the device's clock, unless `keepsUtc` makes it the entry's own. */
function resolveTime(
  { wallClockMs, offset }: StatedTime,
  zone: TimeZone,
  keepsUtc: boolean,
): Pick<RowTime, 'instantMs' | 'offsetMinutes'> {
  if (offset === null) {
    return resolveWallClock(wallClockMs, zone);
  }
  if (offset === 0 && !keepsUtc) {
    return createTimestamp(wallClockMs, zone);
  }
  return { instantMs: wallClockMs - offset * MS_PER_MINUTE, offsetMinutes: offset };
}

/** For each row of `sheet`, its time or the reason why it has none. */
export async function readRowTimes(
  sheet: Sheet,
  context: RowTimeContext,
  checkpoint: Checkpoint,
): Promise<(RowTime | LineProblem)[]> {
  const rows: SheetRow[] = [];
  await forEachInBatches(sheet.rows, checkpoint, row => {
    const { dateText, timeText } = splitDateTime(row.dateText);
    const hasTimeCell = row.timeText !== '' && !isPlaceholder(row.timeText);
    rows.push({
      ...row,
      dateText,
      timeText: hasTimeCell ? row.timeText : timeText,
    });
  });
  const intactRows = rows.filter(row => !row.problem);
  fillBlankDates(intactRows, context.questionnaire);

  const parseDay = await createDayParser(sheet, intactRows, context, checkpoint);
  const statedTimes: (StatedTime | LineProblem)[] = [];
  await forEachInBatches(rows, checkpoint, row => {
    statedTimes.push(row.problem ?? parseStatedTime(row, parseDay(row.dateText)));
  });

  // Programs that have no type for a plain date write 00:00 on every row.
  const hasOnlyDates =
    !sheet.hasExactTimestamps &&
    statedTimes.every(time => 'cause' in time || time.wallClockMs % MS_PER_DAY === 0);
  // Beside other offsets, zero is a local one too, such as London's in winter.
  const hasLocalOffsets = statedTimes.some(time => 'offset' in time && Boolean(time.offset));
  const keepsUtc = sheet.hasExactTimestamps || hasOnlyDates || hasLocalOffsets;
  const zone = createCachedZone(context.zone);
  const rowTimes: (RowTime | LineProblem)[] = [];
  await forEachInBatches(statedTimes, checkpoint, time => {
    if ('cause' in time) {
      rowTimes.push(time);
      return;
    }
    const { instantMs, offsetMinutes } = resolveTime(time, zone, keepsUtc);
    const dateOnly = hasOnlyDates || !time.hasTime;
    rowTimes.push({ instantMs, offsetMinutes, dateOnly, isAbsolute: time.offset !== null });
  });
  return rowTimes;
}
