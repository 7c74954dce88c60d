import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { listWeekdays } from '../../domain/periods';
import type { Weekday } from '../../types';

/** "Every day", "Mon – Fri" or "Mon, Wed, Fri" in the order of the user's week. */
export function useWeekdaysText(weekdays: readonly Weekday[]): string {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const { weekStart } = useCatalog().settings;
  const week = listWeekdays(weekStart);
  const isSelected = (weekday: Weekday) => weekdays.includes(weekday);
  const names = week.filter(isSelected).map(weekday => formatWeekday(weekday, 'short'));
  if (names.length === week.length) {
    return t('reminders.everyDay');
  }
  const isConsecutive = week.findLastIndex(isSelected) - week.findIndex(isSelected) < names.length;
  return isConsecutive && names.length > 2 ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}
