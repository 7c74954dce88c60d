import {
  createTimestamp,
  getDay,
  getMinuteOfDay,
  MIN_PICKER_DAY,
  MS_PER_MINUTE,
  resolveTimeOnDay,
} from '../../domain/time';
import type { DatePickerProps, TimePickerProps } from '../../services/pickers';
import type { DayNumber, TimeZone } from '../../types';

// The native pickers exchange instants. No local getter of Date is used here, because Hermes
// caches the time zone.

const NOON_MINUTE = 12 * 60;
// Not the epoch: the iOS view ignores a timestamp of 0, which equals the default of its prop.
const TIME_BASE_MS = Date.UTC(2001, 0, 1);

type DateSelection = Pick<DatePickerProps, 'day' | 'minDay' | 'maxDay' | 'onChange'>;

/** The picker stays in the device's `zone`, in which it marks today and applies the limits. */
export function createDateOptions(
  { day, minDay = MIN_PICKER_DAY, maxDay, onChange }: DateSelection,
  zone: TimeZone,
) {
  const createNoonDate = (noonDay: DayNumber) =>
    new Date(resolveTimeOnDay(noonDay, NOON_MINUTE, 0, zone).instantMs);
  return {
    mode: 'date',
    value: createNoonDate(day),
    minimumDate: createNoonDate(minDay),
    maximumDate: maxDay === undefined ? undefined : createNoonDate(maxDay),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(getDay(createTimestamp(date.getTime(), zone), 0)),
  } as const;
}

/** The picker runs in UTC, where no clock change skips or repeats a time. */
export function createTimeOptions({
  minuteOfDay,
  onChange,
}: Pick<TimePickerProps, 'minuteOfDay' | 'onChange'>) {
  return {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(TIME_BASE_MS + minuteOfDay * MS_PER_MINUTE),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(getMinuteOfDay({ instantMs: date.getTime(), offsetMinutes: 0 })),
  } as const;
}
