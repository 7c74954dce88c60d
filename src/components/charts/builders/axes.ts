import { range as listIntegers } from 'd3-array';
import { listWeekdays } from '../../../domain/periods';
import type { HorizontalAxis, ValueScale } from '../geometry/types';
import { listValueTicks } from '../geometry/valueTicks';
import type { ChartContext } from './chartContext';

/** Hour `h` is the interval from `h` to `h + 1`. */
export function createHourAxis({ formatter }: ChartContext): HorizontalAxis {
  const formatHour = (hour: number) => formatter.formatTime(hour * 60);
  return {
    domain: { start: 0, end: 24 },
    listTickSets: () =>
      [3, 6, 12].map(step =>
        listIntegers(0, 24, step).map(hour => ({ value: hour, label: formatHour(hour) })),
      ),
    formatInterval: ({ start, end }) => `${formatHour(start)} – ${formatHour(end)}`,
  };
}

/** The weekday at index `i` from the week start is the interval from `i` to `i + 1`. */
export function createWeekdayAxis({ formatter, weekStart }: ChartContext): HorizontalAxis {
  const weekdays = listWeekdays(weekStart);
  return {
    domain: { start: 0, end: weekdays.length },
    listTickSets: () =>
      (['short', 'narrow'] as const).map(width =>
        weekdays.map((weekday, index) => ({
          value: index + 0.5,
          label: formatter.formatWeekday(weekday, width),
        })),
      ),
    formatInterval: ({ start }) => formatter.formatWeekday(weekdays[start] ?? weekStart, 'long'),
  };
}

/** The horizontal axis of a scatter plot whose points lie at `values`. */
export function createNumberAxis(values: readonly number[], scale: ValueScale): HorizontalAxis {
  const tickValues = listValueTicks(values, scale.kind, {
    includesZero: false,
    maxIntervalCount: 6,
  });
  const ticks = scale.formatTicks(tickValues);
  return {
    domain: { start: Math.min(...tickValues), end: Math.max(...tickValues) },
    listTickSets: () => [1, 2, 3].map(step => ticks.filter((_, index) => index % step === 0)),
    formatInterval: ({ start }) => scale.formatValue(start),
  };
}
