import type { Parameter } from '../types';
import { convertToFraction, roundHalfAwayFromZero } from './decimal';
import { RATINGS } from './entryValue';

const MAX_SCALE_LENGTH = 11;
const MAX_USUAL_AMOUNT_COUNT = 3;
const MIN_USUAL_AMOUNT_SHARE = 0.05;

export type QuickValue = number | string;

/** The values that one tap can log. `amounts` add to a total; the other kinds list every valid value. */
export interface QuickValues {
  kind: 'yesNo' | 'scale' | 'options' | 'amounts';
  values: readonly QuickValue[];
}

export interface AmountUsage {
  amount: number;
  useCount: number;
}

/** An amount from the history may break a range or decimals setting that was changed since. */
function isValidAmount({ min, max, decimals }: Parameter, amount: number): boolean {
  const exactAmount = convertToFraction(amount);
  const isWithinRange = amount >= (min ?? amount) && amount <= (max ?? amount);
  return isWithinRange && roundHalfAwayFromZero(exactAmount, decimals).equals(exactAmount);
}

/**
 * `usages` must be ordered most used first. The result is in ascending order, so that buttons do
 * not swap as their counts change. Totals that never repeat, such as steps, have no usual amounts.
 */
export function selectUsualAmounts(parameter: Parameter, usages: readonly AmountUsage[]): number[] {
  const entryCount = usages.reduce((count, usage) => count + usage.useCount, 0);
  const minUseCount =
    entryCount <= MAX_USUAL_AMOUNT_COUNT ? 1 : Math.max(2, entryCount * MIN_USUAL_AMOUNT_SHARE);
  return usages
    .filter(({ useCount }) => useCount >= minUseCount)
    .map(({ amount }) => amount)
    .filter(amount => amount !== 0 && isValidAmount(parameter, amount))
    .slice(0, MAX_USUAL_AMOUNT_COUNT)
    .sort((a, b) => a - b);
}

function listScaleValues({ min, max, decimals, duration }: Parameter): number[] {
  if (min === null || max === null || decimals > 0 || duration) {
    return [];
  }
  const length = Math.floor(max) - Math.ceil(min) + 1;
  return length > MAX_SCALE_LENGTH
    ? []
    : Array.from({ length }, (_, index) => Math.ceil(min) + index);
}

/** Returns `null` when a value of `parameter` has to be typed. */
export function getQuickValues(
  parameter: Parameter,
  usualAmounts: readonly number[] = [],
): QuickValues | null {
  switch (parameter.type) {
    case 'boolean':
      return { kind: 'yesNo', values: [1, 0] };
    case 'rating':
      return { kind: 'scale', values: RATINGS };
    case 'choice':
      return { kind: 'options', values: parameter.options ?? [] };
    case 'text':
      return null;
    case 'number': {
      const scaleValues = listScaleValues(parameter);
      if (scaleValues.length > 0) {
        return { kind: 'scale', values: scaleValues };
      }
      return usualAmounts.length > 0 ? { kind: 'amounts', values: usualAmounts } : null;
    }
  }
}
