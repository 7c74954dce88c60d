import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { listWeekdays } from '../../domain/periods';
import { type Weekday, WEEKDAYS } from '../../types';

/** "Every day", or "Mon, Wed, Fri" in the order of the user's week. */
export function useWeekdaysText(weekdays: readonly Weekday[]): string {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const { weekStart } = useCatalog().settings;
  const names = listWeekdays(weekStart)
    .filter(weekday => weekdays.includes(weekday))
    .map(weekday => formatWeekday(weekday, 'short'));
  return names.length === WEEKDAYS.length ? t('reminders.everyDay') : names.join(', ');
}
