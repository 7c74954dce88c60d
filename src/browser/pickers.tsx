import { type InputHTMLAttributes, type ReactNode, useState } from 'react';
import {
  formatClockTime,
  formatIsoDate,
  MIN_PICKER_DAY,
  parseClockTime,
  tryParseIsoDate,
} from '../domain/time';
import type { DatePickerProps, Pickers, TimePickerProps } from '../services/pickers';

interface PickerInputProps extends InputHTMLAttributes<HTMLInputElement> {
  colorScheme: 'light' | 'dark';
  children: ReactNode;
  onValueChange(value: string): void;
}

/** A transparent native input over `children`; styles.css positions it and draws its focus ring. */
function PickerInput({
  colorScheme,
  children,
  value,
  onValueChange,
  ...inputProps
}: PickerInputProps) {
  // Typing passes through values that are out of range, such as the year 0002 on the way to 2021.
  const [typedValue, setTypedValue] = useState<string | null>(null);
  return (
    <div className="picker">
      <div aria-hidden>{children}</div>
      <input
        {...inputProps}
        required
        value={typedValue ?? value}
        style={{ colorScheme }}
        onClick={event => event.currentTarget.showPicker()}
        onBlur={() => setTypedValue(null)}
        onChange={({ currentTarget }) => {
          setTypedValue(currentTarget.value);
          if (currentTarget.validity.valid) {
            onValueChange(currentTarget.value);
          }
        }}
      />
    </div>
  );
}

function DatePicker({
  accessibilityLabel,
  colorScheme,
  day,
  minDay = MIN_PICKER_DAY,
  maxDay,
  children,
  onChange,
}: DatePickerProps) {
  function changeDate(value: string): void {
    const newDay = tryParseIsoDate(value);
    if (newDay !== null) {
      onChange(newDay);
    }
  }
  return (
    <PickerInput
      type="date"
      aria-label={accessibilityLabel}
      colorScheme={colorScheme}
      value={formatIsoDate(day)}
      min={formatIsoDate(minDay)}
      max={maxDay === undefined ? undefined : formatIsoDate(maxDay)}
      onValueChange={changeDate}
    >
      {children}
    </PickerInput>
  );
}

function TimePicker({
  accessibilityLabel,
  colorScheme,
  minuteOfDay,
  children,
  onChange,
}: TimePickerProps) {
  return (
    <PickerInput
      type="time"
      aria-label={accessibilityLabel}
      colorScheme={colorScheme}
      value={formatClockTime(minuteOfDay)}
      onValueChange={value => onChange(parseClockTime(value))}
    >
      {children}
    </PickerInput>
  );
}

export const browserPickers: Pickers = { DatePicker, TimePicker };
