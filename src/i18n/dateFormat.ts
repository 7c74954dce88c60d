import type { TFunction } from 'i18next';
import { memoize } from '../domain/memoize';
import { formatIsoDate, getMinuteOfDay, MS_PER_DAY, MS_PER_MINUTE } from '../domain/time';
import type { DeviceLocale } from '../services/device';
import type { CalendarPeriod, DayNumber, DayRange, EntryRecord, Weekday } from '../types';

const DATE_STYLES = {
  day: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  shortMonth: { month: 'short' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
  narrowWeekday: { weekday: 'narrow' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const FIRST_SUNDAY: DayNumber = 3;

function isSameYear(a: DayNumber, b: DayNumber): boolean {
  return formatIsoDate(a).slice(0, 4) === formatIsoDate(b).slice(0, 4);
}

/** All values are wall-clock values formatted as UTC, so the device's zone has no effect. */
export function createDateFormatter({ languageTag, uses24HourClock }: DeviceLocale, t: TFunction) {
  // Hermes on iOS applies a calendar only when the language tag names it.
  const locale = `${languageTag.split('-u-')[0]}-u-ca-gregory`;
  // Constructing an Intl.DateTimeFormat is slow on Hermes.
  const getFormat = memoize(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
  );
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  const formatDay = (day: DayNumber, style: DateStyle) =>
    getFormat(DATE_STYLES[style]).format(day * MS_PER_DAY);
  const formatTime = (minuteOfDay: number) =>
    getFormat(timeOptions).format(minuteOfDay * MS_PER_MINUTE);

  /** "19 Jan", with the year unless it is the year of `today`. */
  function formatShortDay(day: DayNumber, today: DayNumber): string {
    return formatDay(day, isSameYear(day, today) ? 'dayMonth' : 'dayMonthYear');
  }

  /** "Today", "Yesterday", "Tue 19 Jan" or "19 Jan 2025". */
  function formatRelativeDay(day: DayNumber, today: DayNumber): string {
    if (day === today || day === today - 1) {
      return t(day === today ? 'format.today' : 'format.yesterday');
    }
    return formatDay(day, isSameYear(day, today) ? 'weekdayDayMonth' : 'dayMonthYear');
  }

  /** For the middle of a phrase: "today", "yesterday", "3 days ago" or "19 Jan". */
  function formatDaysAgo(day: DayNumber, today: DayNumber): string {
    const count = today - day;
    if (count === 0 || count === 1) {
      return t(count === 0 ? 'format.inlineToday' : 'format.inlineYesterday');
    }
    return count > 1 && count < 7 ? t('format.daysAgo', { count }) : formatShortDay(day, today);
  }

  function formatDayRange({ startDay, endDay }: DayRange, today: DayNumber): string {
    if (startDay === endDay) {
      return formatShortDay(startDay, today);
    }
    return isSameYear(startDay, endDay)
      ? `${formatDay(startDay, 'dayMonth')} – ${formatShortDay(endDay, today)}`
      : `${formatDay(startDay, 'dayMonthYear')} – ${formatDay(endDay, 'dayMonthYear')}`;
  }

  /** The name of a whole period: "Yesterday", "18 Jan – 24 Jan", "January 2027" or "2027". */
  function formatPeriod(range: DayRange, period: CalendarPeriod, today: DayNumber): string {
    switch (period) {
      case 'day':
        return formatRelativeDay(range.startDay, today);
      case 'week':
        return formatDayRange(range, today);
      case 'month':
        return formatDay(range.startDay, 'monthYear');
      case 'year':
        return formatDay(range.startDay, 'year');
    }
  }

  return {
    formatDay,
    formatShortDay,
    formatRelativeDay,
    formatDaysAgo,
    formatDayRange,
    formatPeriod,
    formatTime,
    formatWeekday: (weekday: Weekday, width: 'narrow' | 'short' | 'long') =>
      formatDay(FIRST_SUNDAY + weekday, `${width}Weekday`),
    /** The time on the entry's own wall clock; `null` for a date-only entry. */
    formatEntryTime: (entry: EntryRecord) =>
      entry.dateOnly ? null : formatTime(getMinuteOfDay(entry)),
  };
}
