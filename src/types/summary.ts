import type { Entry } from './entry';
import type { DayNumber, DayRange } from './time';

/** Totals of one or more entries. A period without entries has `null` in place of a summary. */
export interface Summary {
  count: number;
  /** In ten-thousandths. */
  scaledSum: bigint;
  min: number | null;
  max: number | null;
  latest: Pick<Entry, 'instantMs' | 'sequence' | 'numValue' | 'textValue'>;
}

export interface DaySummary extends Summary {
  day: DayNumber;
}

export interface Bucket extends DayRange {
  summary: Summary | null;
}
