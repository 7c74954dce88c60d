import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../context/formatter';
import { formatDuration } from '../../../domain/duration';
import { getAdjustedValue } from '../../../domain/valueText';
import { joinCaption } from '../../../i18n/valueFormat';
import type { Parameter } from '../../../types';

/** Names the units, so that 47:30 is not mistaken for minutes and seconds. */
function formatDurationWithUnits(totalSeconds: number, t: TFunction): string {
  const [hours, minutes, seconds] = formatDuration(totalSeconds).split(':');
  return seconds
    ? t('entry.durationWithSeconds', { hours, minutes, seconds })
    : t('entry.duration', { hours, minutes });
}

/** "Saved as 72.5" where Save would adjust `text`, and otherwise what the field accepts. */
export function useNumberHint(parameter: Parameter, text: string): string {
  const { t } = useTranslation();
  const { formatQuantity, marks } = useFormatter();
  const adjustedValue = getAdjustedValue(parameter, text, marks);
  if (adjustedValue !== null) {
    const value = parameter.duration
      ? formatDurationWithUnits(adjustedValue, t)
      : formatQuantity(adjustedValue, false);
    return t('entry.savedAs', { value });
  }
  const [min, max] = [parameter.min, parameter.max].map(quantity =>
    quantity === null ? null : formatQuantity(quantity, parameter.duration),
  );
  return joinCaption(
    parameter.duration && t('entry.durationHint'),
    max && (min ? t('entry.rangeHint', { min, max }) : t('entry.maxHint', { max })),
  );
}
