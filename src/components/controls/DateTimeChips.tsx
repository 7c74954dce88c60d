import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { usePalette } from '../../context/theme';
import type { DatePickerProps, TimePickerProps } from '../../services/pickers';
import { ListRow } from '../ListRow';
import { ChipContent } from './Chip';

interface DateChipProps extends Pick<DatePickerProps, 'day' | 'minDay' | 'maxDay' | 'onChange'> {
  label: string;
  /** Replaces the default chip as the visible content. */
  children?: DatePickerProps['children'];
}

/** Shows a date and opens the platform's date picker. */
export function DateChip({ label, children, ...pickerProps }: DateChipProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices().pickers;
  const { colorScheme } = usePalette();
  const { settings, today } = useCatalog();
  const value = useFormatter().formatRelativeDay(pickerProps.day, today);
  return (
    <DatePicker
      {...pickerProps}
      accessibilityLabel={t('common.labelledValue', { label, value })}
      colorScheme={colorScheme}
      weekStart={settings.weekStart}
    >
      {children ?? <ChipContent icon="calendar" label={value} />}
    </DatePicker>
  );
}

export function DateRow(chipProps: DateChipProps) {
  return <ListRow title={chipProps.label} trailing={<DateChip {...chipProps} />} />;
}

interface TimeChipProps extends Pick<TimePickerProps, 'minuteOfDay' | 'onChange'> {
  label: string;
  /** Replaces the default chip as the visible content. */
  children?: TimePickerProps['children'];
}

/** Shows a time of day and opens the platform's time picker. */
export function TimeChip({ label, children, ...pickerProps }: TimeChipProps) {
  const { t } = useTranslation();
  const { TimePicker } = useServices().pickers;
  const { colorScheme } = usePalette();
  const value = useFormatter().formatTime(pickerProps.minuteOfDay);
  return (
    <TimePicker
      {...pickerProps}
      accessibilityLabel={t('common.labelledValue', { label, value })}
      colorScheme={colorScheme}
    >
      {children ?? <ChipContent icon="clock" label={value} />}
    </TimePicker>
  );
}
