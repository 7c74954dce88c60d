import type { ComponentType, ReactNode } from 'react';
import type { DayNumber, Weekday } from '../types';

interface PickerProps {
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  /** The visible, non-interactive content; the picker opens when it is pressed. */
  children: ReactNode;
}

export interface DatePickerProps extends PickerProps {
  day: DayNumber;
  minDay?: DayNumber;
  maxDay?: DayNumber;
  weekStart: Weekday;
  onChange(day: DayNumber): void;
}

export interface TimePickerProps extends PickerProps {
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
}

/** The platform's pickers. Values are wall-clock values without a time zone. */
export interface Pickers {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
