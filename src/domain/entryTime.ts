import type { DayNumber, Timestamp, TimeZone } from '../types';
import { createTimestamp, getDay, getMinuteOfDay, resolveTimeOnDay } from './time';

export interface EntryTime extends Timestamp {
  dateOnly?: boolean;
}

export interface TimeContext {
  nowMs: number;
  dayStartHour: number;
  zone: TimeZone;
}

/** The day that `time` counts towards. A date-only entry ignores the day start. */
export function getEntryDay(time: EntryTime, dayStartHour: number): DayNumber {
  return getDay(time, time.dateOnly ? 0 : dayStartHour);
}

/**
 * The last day that can hold the current value. After travel to the west, a past entry can be dated
 * tomorrow; any later date comes from an import.
 */
export function getMaxLatestDay(today: DayNumber): DayNumber {
  return today + 1;
}

/** An entry that was logged in another time zone is corrected on its own wall clock. */
function getEntryZone(time: EntryTime, deviceZone: TimeZone): TimeZone {
  return time.dateOnly || deviceZone.getOffsetMinutes(time.instantMs) === time.offsetMinutes
    ? deviceZone
    : { getOffsetMinutes: () => time.offsetMinutes };
}

/** Keeps the wall-clock time of `time` and makes it count towards `day`. The result stops at now. */
export function moveEntryToDay(time: EntryTime, day: DayNumber, context: TimeContext): EntryTime {
  const { nowMs, dayStartHour } = context;
  if (day === getEntryDay(time, dayStartHour)) {
    return time;
  }
  const { dateOnly } = time;
  const zone = getEntryZone(time, context.zone);
  const movedTime = resolveTimeOnDay(day, getMinuteOfDay(time), dateOnly ? 0 : dayStartHour, zone);
  return {
    ...(movedTime.instantMs > nowMs ? createTimestamp(nowMs, context.zone) : movedTime),
    dateOnly,
  };
}

/** Keeps the day of `time`. The result may be in the future, because the day may be picked next. */
export function moveEntryToMinute(
  time: EntryTime,
  minuteOfDay: number,
  { dayStartHour, zone }: TimeContext,
): EntryTime {
  if (!time.dateOnly && minuteOfDay === getMinuteOfDay(time)) {
    return time;
  }
  const day = getEntryDay(time, dayStartHour);
  return resolveTimeOnDay(day, minuteOfDay, dayStartHour, getEntryZone(time, zone));
}

/** The time of a new entry: now, or the current wall-clock time on an earlier `day`. */
export function getDefaultEntryTime(day: DayNumber | null, context: TimeContext): EntryTime {
  const now = createTimestamp(context.nowMs, context.zone);
  return day === null ? now : moveEntryToDay(now, day, context);
}
