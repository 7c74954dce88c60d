import { parseISO } from 'date-fns/parseISO';
import type { DayNumber, IsoDate, Timestamp, TimeZone, Weekday } from '../types';

// "Wall-clock milliseconds" encode a local date and time as if it were UTC.

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
const EPOCH_WEEKDAY = 4;

export function getModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

export function createTimestamp(instantMs: number, zone: TimeZone): Timestamp {
  return { instantMs, offsetMinutes: zone.getOffsetMinutes(instantMs) };
}

export function getWallClockMs(timestamp: Timestamp): number {
  return timestamp.instantMs + timestamp.offsetMinutes * MS_PER_MINUTE;
}

/** The day that `timestamp` counts towards. With `dayStartHour` 0 it is the calendar date. */
export function getDay(timestamp: Timestamp, dayStartHour: number): DayNumber {
  return Math.floor((getWallClockMs(timestamp) - dayStartHour * MS_PER_HOUR) / MS_PER_DAY);
}

export function getMinuteOfDay(timestamp: Timestamp): number {
  return Math.floor(getModulo(getWallClockMs(timestamp), MS_PER_DAY) / MS_PER_MINUTE);
}

export function getWeekday(day: DayNumber): Weekday {
  return getModulo(day + EPOCH_WEEKDAY, 7) as Weekday;
}

/** A skipped wall-clock time moves forward; a repeated one resolves to its first occurrence. */
export function resolveWallClock(wallClockMs: number, zone: TimeZone): Timestamp {
  const applyOffsetAt = (probeMs: number) =>
    createTimestamp(wallClockMs - zone.getOffsetMinutes(probeMs) * MS_PER_MINUTE, zone);
  const beforeTransition = applyOffsetAt(wallClockMs - MS_PER_DAY);
  if (getWallClockMs(beforeTransition) === wallClockMs) {
    return beforeTransition;
  }
  const afterTransition = applyOffsetAt(wallClockMs + MS_PER_DAY);
  return getWallClockMs(afterTransition) === wallClockMs ? afterTransition : beforeTransition;
}

/** The timestamp at `minuteOfDay` that counts towards `day`; before the day start it is on the next date. */
export function resolveTimeOnDay(
  day: DayNumber,
  minuteOfDay: number,
  dayStartHour: number,
  zone: TimeZone,
): Timestamp {
  const calendarDay = minuteOfDay < dayStartHour * 60 ? day + 1 : day;
  return resolveWallClock(calendarDay * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE, zone);
}

/** The first instant after `day`. */
export function getDayEndMs(day: DayNumber, dayStartHour: number, zone: TimeZone): number {
  return resolveTimeOnDay(day + 1, dayStartHour * 60, dayStartHour, zone).instantMs;
}

export function formatIsoDate(day: DayNumber): IsoDate {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns `null` unless `text` is an existing date in the form `yyyy-MM-dd`. */
export function tryParseIsoDate(text: string): DayNumber | null {
  const day = parseISO(`${text}T00:00:00Z`).getTime() / MS_PER_DAY;
  return Number.isInteger(day) && formatIsoDate(day) === text ? day : null;
}

/** For dates that were validated when they were stored. */
export function parseIsoDate(date: IsoDate): DayNumber {
  const day = tryParseIsoDate(date);
  if (day === null) {
    throw new RangeError(`date must be an existing yyyy-MM-dd date, received "${date}"`);
  }
  return day;
}

export const MIN_PICKER_DAY = parseIsoDate('1900-01-01');

/** Formats `minuteOfDay` as `HH:mm`. */
export function formatClockTime(minuteOfDay: number): string {
  return new Date(minuteOfDay * MS_PER_MINUTE).toISOString().slice(11, 16);
}

/** Converts a valid `HH:mm` to the minute of the day. */
export function parseClockTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}
