import type { Formatter } from '../../../i18n/formatter';
import type { DayNumber, Weekday } from '../../../types';

/** The locale and calendar settings that label a chart. */
export interface ChartContext {
  formatter: Formatter;
  today: DayNumber;
  weekStart: Weekday;
  dayStartHour: number;
}
