import { useTranslation } from 'react-i18next';
import type { ParameterDayLog } from '../../actions/dayLog';
import { useCatalog } from '../../context/catalog';
import { useFormatter } from '../../context/formatter';
import { isSummedNumber } from '../../domain/aggregation';
import { joinCaption, joinValue } from '../../i18n/valueFormat';
import type { Entry, Parameter } from '../../types';

/** How often and when `parameter` was logged on the day, or else its latest earlier value. */
export function useRowCaption(parameter: Parameter, log: ParameterDayLog): string {
  const { t } = useTranslation();
  const { today } = useCatalog();
  const formatter = useFormatter();
  const { formatEntryTime, formatEntryValue } = formatter;
  const { summary, lastDayEntries, latestEntry } = log;
  const lastEntry = lastDayEntries.at(-1);
  const isFreeText = parameter.type === 'text';

  // Free text comes last, because the end of the caption may be truncated.
  function formatValueAndTime(entry: Entry, timeText: string | null): string {
    const valueText = joinValue(formatEntryValue(parameter, entry));
    return isFreeText ? joinCaption(timeText, valueText) : joinCaption(valueText, timeText);
  }

  function formatListItem(entry: Entry): string {
    const value = formatEntryValue(parameter, entry).text;
    const time = formatEntryTime(entry);
    return time ? t('log.row.valueAtTime', { value, time }) : value;
  }

  if (!summary || !lastEntry) {
    return latestEntry
      ? formatValueAndTime(latestEntry, formatter.formatDaysAgo(latestEntry.day, today))
      : t('log.row.notLogged');
  }
  const lastTime = formatEntryTime(lastEntry);
  if (summary.count === 1) {
    return formatValueAndTime(lastEntry, lastTime);
  }
  const countText = formatter.formatEntryCount(summary.count);
  const canListEntries = summary.count === lastDayEntries.length && !isFreeText;
  if (canListEntries && !isSummedNumber(parameter)) {
    return joinCaption(countText, lastDayEntries.map(formatListItem).join(', '));
  }
  return joinCaption(
    isSummedNumber(parameter) && joinValue(formatter.formatSummary(parameter, summary)),
    countText,
    lastTime && t('log.row.lastTime', { time: lastTime }),
  );
}
