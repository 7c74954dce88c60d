import { rollup, sort, sum } from 'd3-array';
import type { DayNumber, Parameter } from '../types';
import { PRESET_COLORS } from './colors';

const MAX_CATEGORY_COUNT = PRESET_COLORS.length;

/** How many entries have one choice, yes/no or rating value. */
export interface ValueCount {
  value: string | number;
  count: number;
}

export interface DailyValueCount extends ValueCount {
  day: DayNumber;
}

/** A ring slice or stack segment. It has several values when it collects the rarest ones. */
export interface Category {
  values: ValueCount['value'][];
  count: number;
}

function listDefinedValues(parameter: Parameter): ValueCount['value'][] {
  switch (parameter.type) {
    case 'boolean':
      return [1, 0];
    case 'rating':
      return [5, 4, 3, 2, 1];
    default:
      return parameter.options ?? [];
  }
}

/**
 * The parameter's values in their own order, then removed options. Unused values are included
 * where there is room, so that a value keeps its index, and thus its colour, in every range.
 */
export function listCategories(parameter: Parameter, counts: readonly ValueCount[]): Category[] {
  const totals = rollup(
    counts,
    rows => sum(rows, row => row.count),
    row => row.value,
  );
  const categories = [...new Set([...listDefinedValues(parameter), ...totals.keys()])].map(
    value => ({ values: [value], count: totals.get(value) ?? 0 }),
  );
  if (categories.length <= MAX_CATEGORY_COUNT) {
    return categories;
  }
  const usedCategories = categories.filter(({ count }) => count > 0);
  if (usedCategories.length <= MAX_CATEGORY_COUNT) {
    return usedCategories;
  }
  const byFrequency = sort(usedCategories, ({ count }) => -count);
  const rarest = byFrequency.slice(MAX_CATEGORY_COUNT - 1);
  return [
    ...byFrequency.slice(0, MAX_CATEGORY_COUNT - 1),
    { values: rarest.flatMap(({ values }) => values), count: sum(rarest, ({ count }) => count) },
  ];
}
