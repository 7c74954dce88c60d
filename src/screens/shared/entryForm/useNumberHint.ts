import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../context/formatter';
import { getAdjustedValue } from '../../../domain/valueText';
import { joinCaption } from '../../../i18n/valueFormat';
import type { Parameter } from '../../../types';

/** "Saved as 72.5" where Save would adjust `text`, and otherwise what the field accepts. */
export function useNumberHint(parameter: Parameter, text: string): string {
  const { t } = useTranslation();
  const { formatQuantity, marks } = useFormatter();
  const [value, min, max] = [
    getAdjustedValue(parameter, text, marks),
    parameter.min,
    parameter.max,
  ].map(quantity => (quantity === null ? null : formatQuantity(quantity, parameter.duration)));
  if (value) {
    return t('entry.savedAs', { value });
  }
  return joinCaption(
    parameter.duration && t('entry.durationHint'),
    max && (min ? t('entry.rangeHint', { min, max }) : t('entry.maxHint', { max })),
  );
}
