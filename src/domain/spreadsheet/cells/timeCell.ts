import { getMsOfDay, parseUtcOffset } from '../../isoTimestamp';
import { MS_PER_DAY } from '../../time';

export interface TimeOfDay {
  msOfDay: number;
  /** Minutes east of UTC. */
  offset: number | null;
}

const CLOCK = /^(\d{1,2})(?:(?:[:.]|\s?h\s?)([0-5]\d)(?:[:.]([0-5]\d)(?:[.,](\d+))?)?)?\s*(.*)$/i;
const MERIDIEM = /^([ap])\.?\s?m\b\.?\s*(.*)$/i;
const LEADING_MERIDIEM =
  /(^|\s)(?:(am|오전|上午|午前|öö|de\.)|pm|오후|下午|晚上|午後|ös|du\.)\s?(\d{1,2}:[\d:]+)$/i;
// A zone name may follow the offset: "+01:00[Europe/Berlin]", "GMT+0100 (CET)".
const OFFSET = /^(?:gmt|utc)?\s*([+-])(0?\d|1[0-4])(?::?([0-5]\d))?(?:\s*[[(].*)?$/i;
const UTC_SUFFIX = /^(?:z|utc|gmt)$/i;
// Abbreviations such as CST name several offsets, so the time is taken as written.
const LOCAL_SUFFIX = /^(?:|h|hrs?|uhr|uur|[a-z]{2,3}t|mes?z)$/i;

/** Rewrites "오후 7:05" as "7:05 pm". Korean, Chinese, Japanese and others put the meridiem first. */
export function moveMeridiemLast(text: string): string {
  return text.replace(
    LEADING_MERIDIEM,
    (_, space, morningWord, clock) => `${space}${clock} ${morningWord ? 'am' : 'pm'}`,
  );
}

/** Parses `7:05`, `19:05:30.250`, `7.05`, `7h05` or `7 pm`, each with an optional UTC offset. */
export function parseTimeOfDay(text: string): TimeOfDay | null {
  const [, hourText, minutes, seconds, fraction, suffix = ''] =
    CLOCK.exec(moveMeridiemLast(text)) ?? [];
  const [, meridiem, zoneText = suffix] = MERIDIEM.exec(suffix) ?? [];
  if (hourText === undefined || (minutes === undefined && meridiem === undefined)) {
    return null;
  }
  let hours = Number(hourText);
  if (meridiem !== undefined) {
    const isAfternoon = meridiem.toLowerCase() === 'p';
    if (hours > (isAfternoon ? 23 : 12)) {
      return null;
    }
    hours = (hours % 12) + (isAfternoon ? 12 : 0);
  }
  const msOfDay = getMsOfDay(hours, minutes, seconds, fraction);
  if (msOfDay > MS_PER_DAY) {
    return null;
  }
  if (UTC_SUFFIX.test(zoneText)) {
    return { msOfDay, offset: 0 };
  }
  if (LOCAL_SUFFIX.test(zoneText)) {
    return { msOfDay, offset: null };
  }
  const [, sign, offsetHours, offsetMinutes] = OFFSET.exec(zoneText) ?? [];
  return sign ? { msOfDay, offset: parseUtcOffset(sign, offsetHours, offsetMinutes) } : null;
}

export function hasMeridiem(text: string): boolean {
  return /\d\s*[ap]\.?\s?m\b/i.test(moveMeridiemLast(text));
}
