import { range as listIntegers } from 'd3-array';
import { addPeriods, convertDayToDate, countDays, getPeriodRange } from '../../../domain/periods';
import {
  convertIntervalToRange,
  convertRangeToInterval,
  getMidpoint,
  type Interval,
} from '../../../domain/series';
import { getWeekday, MS_PER_DAY, MS_PER_MINUTE } from '../../../domain/time';
import type { DayNumber, DayRange, Period } from '../../../types';
import type { AxisTick, HorizontalAxis } from '../geometry/types';
import type { ChartContext } from './chartContext';

const HOUR_STEPS = [3, 6, 12];
const DAY_STEPS = [1, 2, 3, 5, 7, 14, 21];
const MONTH_STEPS = [
  1,
  2,
  3,
  6,
  ...[1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000].map(years => years * 12),
];
const MAX_DAYS_PER_MONTH = 31;
// A shorter range has too few month boundaries to be labelled by them.
const MIN_MONTH_LABELLED_DAYS = 100;

type TimeBucket = Period | 'entry';

function listHourTickSets(day: DayNumber, { formatter, dayStartHour }: ChartContext): AxisTick[][] {
  return HOUR_STEPS.map(step =>
    listIntegers(0, 24, step).map(hour => ({
      value: day + hour / 24,
      label: formatter.formatTime((dayStartHour + hour) * 60),
    })),
  );
}

function listWeekdayTickSets(range: DayRange, { formatter }: ChartContext): AxisTick[][] {
  return (['short', 'narrow'] as const).map(width =>
    listIntegers(range.startDay, range.endDay + 1).map(day => ({
      value: day + 0.5,
      label: formatter.formatWeekday(getWeekday(day), width),
    })),
  );
}

function listDayTickSets(
  range: DayRange,
  maxCount: number,
  { formatter }: ChartContext,
): AxisTick[][] {
  const dayCount = countDays(range);
  return [...DAY_STEPS.filter(step => step < dayCount / 2), Math.ceil(dayCount / 2)]
    .filter(step => dayCount / step <= maxCount)
    .map(step =>
      listIntegers(range.startDay, range.endDay + 1, step).map(day => ({
        value: day + 0.5,
        label: formatter.formatDay(day, 'dayMonth'),
      })),
    );
}

/** Every `step`th month, counted from a January. In a range of several years January shows the year. */
function listMonthTicks(
  range: DayRange,
  step: number,
  bucket: TimeBucket,
  context: ChartContext,
): AxisTick[] {
  const startDate = convertDayToDate(range.startDay);
  const spansYears = startDate.getFullYear() !== convertDayToDate(range.endDay).getFullYear();
  const monthIndex = startDate.getFullYear() * 12 + startDate.getMonth();
  const firstMonth = getPeriodRange(range.startDay, 'month', context.weekStart);
  const ticks: AxisTick[] = [];
  let day = addPeriods(
    firstMonth.startDay,
    'month',
    Math.ceil(monthIndex / step) * step - monthIndex,
  );
  for (; day <= range.endDay; day = addPeriods(day, 'month', step)) {
    const visibleMonth = {
      start: Math.max(day, range.startDay),
      end: Math.min(addPeriods(day, 'month', 1), range.endDay + 1),
    };
    const value = bucket === 'month' ? getMidpoint(visibleMonth) : day + 0.5;
    const showsYear = spansYears && convertDayToDate(day).getMonth() === 0;
    if (value >= range.startDay) {
      ticks.push({
        value,
        label: context.formatter.formatDay(day, showsYear ? 'year' : 'shortMonth'),
      });
    }
  }
  return ticks;
}

function listTimeTickSets(
  range: DayRange,
  bucket: TimeBucket,
  maxCount: number,
  context: ChartContext,
): AxisTick[][] {
  const dayCount = countDays(range);
  if (bucket === 'month' || dayCount >= MIN_MONTH_LABELLED_DAYS) {
    const monthCount = Math.ceil(dayCount / MAX_DAYS_PER_MONTH);
    return MONTH_STEPS.filter(step => step <= monthCount && monthCount / step <= maxCount)
      .map(step => listMonthTicks(range, step, bucket, context))
      .filter(ticks => ticks.length > 0);
  }
  if (dayCount === 1 && bucket === 'entry') {
    return listHourTickSets(range.startDay, context);
  }
  const weekdayTickSets = dayCount === 7 ? listWeekdayTickSets(range, context) : [];
  return [...weekdayTickSets, ...listDayTickSets(range, maxCount, context)];
}

function formatTimeInterval(
  interval: Interval,
  { formatter, today, weekStart, dayStartHour }: ChartContext,
): string {
  const range = convertIntervalToRange(interval);
  if (interval.start === interval.end) {
    const elapsedMs = Math.round((interval.start - range.startDay) * MS_PER_DAY);
    const time = formatter.formatTime(dayStartHour * 60 + Math.floor(elapsedMs / MS_PER_MINUTE));
    return `${formatter.formatShortDay(range.startDay, today)}, ${time}`;
  }
  const month = getPeriodRange(range.startDay, 'month', weekStart);
  return month.startDay === range.startDay && month.endDay === range.endDay
    ? formatter.formatDay(range.startDay, 'shortMonthYear')
    : formatter.formatDayRange(range, today);
}

/** A linear axis in days, so that distances are proportional to elapsed time. */
export function createTimeAxis(
  range: DayRange,
  bucket: TimeBucket,
  context: ChartContext,
): HorizontalAxis {
  return {
    domain: convertRangeToInterval(range),
    listTickSets: maxCount => listTimeTickSets(range, bucket, maxCount, context),
    formatInterval: interval => formatTimeInterval(interval, context),
  };
}
