import type { DeviceLocale } from '../services/device';
import { i18n } from '.';
import { createDateFormatter } from './dateFormat';
import { createErrorFormatter } from './errorFormat';
import { createGoalFormatter } from './goalFormat';
import { createNumberFormatter } from './numberFormat';
import { createValueFormatter } from './valueFormat';

export function createFormatter(locale: DeviceLocale) {
  const numbers = createNumberFormatter(locale.languageTag, locale.numberMarks);
  return {
    ...numbers,
    ...createDateFormatter(locale, i18n.t),
    ...createValueFormatter(numbers, i18n.t),
    ...createGoalFormatter(numbers, i18n.t),
    ...createErrorFormatter(numbers, i18n.t),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
