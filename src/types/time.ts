/** A calendar date as the number of days since 1970-01-01. It has no time zone. */
export type DayNumber = number;

/** `yyyy-MM-dd`. */
export type IsoDate = string;

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Both bounds are inclusive. */
export interface DayRange {
  startDay: DayNumber;
  endDay: DayNumber;
}

export const PERIODS = ['day', 'week', 'month'] as const;
export type Period = (typeof PERIODS)[number];
export type CalendarPeriod = Period | 'year';

/** An instant with the UTC offset (minutes east of UTC) that applied where it was recorded. */
export interface Timestamp {
  instantMs: number;
  offsetMinutes: number;
}

export interface TimeZone {
  /** Minutes east of UTC at `instantMs`. */
  getOffsetMinutes(instantMs: number): number;
}
