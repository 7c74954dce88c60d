import type { IsoDate, Period } from './time';

export const GOAL_COMPARISONS = ['atLeast', 'atMost'] as const;

export interface Goal {
  id: string;
  parameterId: string;
  comparison: (typeof GOAL_COMPARISONS)[number];
  target: number;
  period: Period;
  startDate: IsoDate;
  endDate: IsoDate | null;
  active: boolean;
  updatedAt: number;
}
