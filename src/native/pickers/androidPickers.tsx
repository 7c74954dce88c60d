import {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Touchable } from '../../components/controls/Touchable';
import type { DatePickerProps, Pickers, TimePickerProps } from '../../services/pickers';
import { getNativeLocale, nativeClock } from '../device';
import { createDateOptions, createTimeOptions } from './pickerOptions';

// The library's component reopens its dialog whenever a callback changes; this API does not.
function openDialog(options: AndroidNativeProps): void {
  DateTimePickerAndroid.open({
    ...options,
    onError: error => console.warn(`Cannot open the ${options.mode} picker`, error),
  });
}

function DatePicker({ accessibilityLabel, weekStart, children, ...selection }: DatePickerProps) {
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() =>
        openDialog({ ...createDateOptions(selection, nativeClock), firstDayOfWeek: weekStart })
      }
    >
      {children}
    </Touchable>
  );
}

function TimePicker({ accessibilityLabel, children, ...selection }: TimePickerProps) {
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() =>
        openDialog({ ...createTimeOptions(selection), is24Hour: getNativeLocale().uses24HourClock })
      }
    >
      {children}
    </Touchable>
  );
}

export const androidPickers: Pickers = { DatePicker, TimePicker };
