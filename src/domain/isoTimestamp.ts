import type { DayNumber, IsoDate, Timestamp } from '../types';
import { memoize } from './memoize';
import {
  formatIsoDate,
  getWallClockMs,
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  tryParseIsoDate,
} from './time';

const ISO_TIMESTAMP =
  /^(\d{4}-\d\d-\d\d)[T ]([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)?(?:Z|([+-])([01]\d)(?::?([0-5]\d))?)$/i;
const TWO_DIGITS = Array.from({ length: 100 }, (_, index) => String(index).padStart(2, '0'));

// A file has up to millions of timestamps on a few thousand dates, and `Date` is slow.
const formatDate = memoize<DayNumber, IsoDate>(formatIsoDate);
const tryParseDate = memoize(tryParseIsoDate);

function formatHoursAndMinutes(totalMinutes: number): string {
  return `${TWO_DIGITS[Math.floor(totalMinutes / 60)]}:${TWO_DIGITS[totalMinutes % 60]}`;
}

function formatWallClock(wallClockMs: number): string {
  const day = Math.floor(wallClockMs / MS_PER_DAY);
  const msOfDay = wallClockMs - day * MS_PER_DAY;
  const time = formatHoursAndMinutes(Math.floor(msOfDay / MS_PER_MINUTE));
  const seconds = TWO_DIGITS[Math.floor(msOfDay / 1000) % 60];
  const fraction = msOfDay % 1000 === 0 ? '' : `.${String(msOfDay % 1000).padStart(3, '0')}`;
  return `${formatDate(day)}T${time}:${seconds}${fraction}`;
}

/** `2026-03-20T18:40:00+01:00`, with milliseconds unless they are zero. */
export function formatIsoTimestamp(timestamp: Timestamp): string {
  const sign = timestamp.offsetMinutes < 0 ? '-' : '+';
  const offset = formatHoursAndMinutes(Math.abs(timestamp.offsetMinutes));
  return formatWallClock(getWallClockMs(timestamp)) + sign + offset;
}

/** `2026-03-20T17:40:00Z`, with milliseconds unless they are zero. */
export function formatIsoInstant(instantMs: number): string {
  return `${formatWallClock(instantMs)}Z`;
}

/** `fraction` is the digits after the decimal mark; those below a millisecond are dropped. */
export function getMsOfDay(hours: number, minutes = '0', seconds = '0', fraction = ''): number {
  return (
    hours * MS_PER_HOUR +
    Number(minutes) * MS_PER_MINUTE +
    Number(seconds) * 1000 +
    Number(fraction.padEnd(3, '0').slice(0, 3))
  );
}

/** Minutes east of UTC. */
export function parseUtcOffset(sign = '+', hours = '0', minutes = '0'): number {
  const magnitude = Number(hours) * 60 + Number(minutes);
  // Subtraction from zero avoids the negative zero that `-00:00` would give.
  return sign === '-' ? 0 - magnitude : magnitude;
}

/** Returns `null` unless `text` is an existing ISO 8601 date and time with `Z` or a UTC offset. */
export function tryParseIsoTimestamp(text: string): Timestamp | null {
  const [, date = '', hours, minutes, seconds, fraction, sign, zoneHours, zoneMinutes] =
    ISO_TIMESTAMP.exec(text) ?? [];
  const day = tryParseDate(date);
  if (day === null) {
    return null;
  }
  const offsetMinutes = parseUtcOffset(sign, zoneHours, zoneMinutes);
  const wallClockMs = day * MS_PER_DAY + getMsOfDay(Number(hours), minutes, seconds, fraction);
  return { instantMs: wallClockMs - offsetMinutes * MS_PER_MINUTE, offsetMinutes };
}
