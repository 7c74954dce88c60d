import type { DayNumber } from '../../../types';
import { MS_PER_DAY, tryParseIsoDate } from '../../time';
import { findMonth, listWords } from './monthNames';
import { moveMeridiemLast } from './timeCell';
import { convertFullWidth, foldText } from './words';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The three numbers of a date as written. `order` is set when the spelling alone decides it. */
export interface DateFields {
  numbers: [string, string, string];
  order: DateOrder | null;
}

const MAX_DATE_LENGTH = 80;
// Windows puts these invisible characters between the parts of a formatted date.
const DIRECTION_MARKS = /[\u200E\u200F]/g;
const TIME_START = /(^|[\s,_@]|\dT)(?=\d{1,2}(?::\d|h\d\d|\s*[ap]\.?\s?m\b))/i;
const DOTTED_TIME_START = /([-./]\d{2,4}\s)(?=\d{1,2}\.\d\d(?:\.\d\d)?$)/;
// A word before or after the numbers is a weekday, or a marker such as "г." or "at".
const NUMERIC_DATE =
  /^(?:[\p{L}-]+[.,]*\s+)?(\d{4}|\d\d?)(?:\s?[-/.年년]\s?|\s)(\d{1,2})(?:\s?[-/.月월]\s?|\s)(\d{1,4})[.,日일]?(?:\s*[(-]?\s?\p{L}*[.)]?)$/u;
const COMPACT_DATE = /^((?:19|20)\d\d)(0[1-9]|1[0-2])([0-3]\d)$/;
const COMPACT_DATE_TIME = /^((?:19|20)\d{6})[T_ ]?(\d\d)(\d\d)(\d\d)?(Z|[+-]\d{4}|)$/;
// Other years, such as 1024 or 2204, are typing errors.
const PLAUSIBLE_YEAR = /^(?:1[89]|20)\d\d$/;
// In "Mar 5-11" and "27 Feb - 14 Mar" the last number is no year.
const DATE_RANGE = /\s\d+-\d|\s-\s|–/;
const UNIX_TIME = /^(?:(\d{9,10}(?:\.\d+)?)|(\d{12,13}))$/;
// Serial numbers from 1954 to 2091.
const SERIAL_DATE = /^[2-6]\d{4}(?:[.,]\d+)?$/;
const SERIAL_OF_UNIX_EPOCH = 25_569;
const MAX_YEARS_AHEAD = 10;
const MAX_WORD_COUNT = 6;

/** Splits a cell into its date and its time of day, either of which may be empty. */
export function splitDateTime(text: string): { dateText: string; timeText: string } {
  const expandedText = moveMeridiemLast(convertFullWidth(text))
    .replace(DIRECTION_MARKS, '')
    .replace(
      COMPACT_DATE_TIME,
      (_, date, hours, minutes, seconds, zone) =>
        `${date} ${hours}:${minutes}:${seconds ?? '00'}${zone}`,
    );
  const match = TIME_START.exec(expandedText) ?? DOTTED_TIME_START.exec(expandedText);
  if (!match) {
    return { dateText: expandedText, timeText: '' };
  }
  const timeIndex = match.index + match[0].length;
  const dateText = expandedText.slice(0, Math.max(0, timeIndex - 1)).trimEnd();
  const timeText = expandedText.slice(timeIndex);
  // The date or its year follows the time in "07:05 13/3/2024" and "Tue Mar 5 07:05:00 2024".
  const dateEnd = /,?\s(\d.*)$/.exec(timeText);
  return dateEnd
    ? { dateText: `${dateText} ${dateEnd[1]}`.trim(), timeText: timeText.slice(0, dateEnd.index) }
    : { dateText, timeText };
}

function parseNamedMonthDate(text: string): DateFields | null {
  const [first, second, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (!first || !second || otherNumbers.length > 0 || listWords(text).length > MAX_WORD_COUNT) {
    return null;
  }
  // A weekday such as "mar." (Tuesday) comes before the month or after the last number.
  const words = listWords(foldText(text.slice(0, text.lastIndexOf(second))));
  const month = words.map(findMonth).findLast(Boolean);
  if (!month || (second.length === 2 && first.length <= 2 && DATE_RANGE.test(text))) {
    return null;
  }
  return {
    numbers: [first, String(month), second],
    order: first.length === 4 ? 'yearFirst' : 'dayFirst',
  };
}

/** Returns `null` unless `dateText` is spelled like a date. The date need not exist. */
export function parseDateFields(dateText: string): DateFields | null {
  if (dateText.length > MAX_DATE_LENGTH) {
    return null;
  }
  const [, first, second, third] = NUMERIC_DATE.exec(dateText) ?? COMPACT_DATE.exec(dateText) ?? [];
  if (!first || !second || !third) {
    return parseNamedMonthDate(dateText);
  }
  return { numbers: [first, second, third], order: first.length === 4 ? 'yearFirst' : null };
}

/** A two-digit year is the latest one that is at most MAX_YEARS_AHEAD after `currentYear`. */
function expandYear(yearText: string, currentYear: number): string {
  const maxYear = currentYear + MAX_YEARS_AHEAD;
  return yearText.length === 2 ? String(maxYear - ((maxYear - Number(yearText)) % 100)) : yearText;
}

/** The day that `fields` name in a column of `columnOrder`, or `null` if it does not exist. */
export function resolveDay(
  { numbers: [first, second, third], order }: DateFields,
  columnOrder: DateOrder,
  currentYear: number,
): DayNumber | null {
  const { year, month, day } = {
    dayFirst: { day: first, month: second, year: third },
    monthFirst: { month: first, day: second, year: third },
    yearFirst: { year: first, month: second, day: third },
  }[order ?? columnOrder];
  const fullYear = expandYear(year, currentYear);
  return PLAUSIBLE_YEAR.test(fullYear)
    ? tryParseIsoDate(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    : null;
}

/** Epoch milliseconds for Unix seconds or milliseconds, otherwise `null`. */
export function parseUnixTime(text: string): number | null {
  const match = UNIX_TIME.exec(text);
  return match && Math.round(match[1] === undefined ? Number(text) : Number(text) * 1000);
}

/** Wall-clock milliseconds for a spreadsheet's unformatted date, such as 45356.5, otherwise `null`. */
export function parseSerialDate(text: string): number | null {
  if (!SERIAL_DATE.test(text)) {
    return null;
  }
  const days = Number(text.replace(',', '.')) - SERIAL_OF_UNIX_EPOCH;
  return Math.round((days * MS_PER_DAY) / 1000) * 1000;
}

/** Whether `text` is recognizable as a date without the help of a header. */
export function isDateText(text: string): boolean {
  return parseDateFields(splitDateTime(text).dateText) !== null;
}
