import type { Period } from './time';

export const CARD_KINDS = ['latest', 'aggregate', 'miniChart'] as const;
export type CardKind = (typeof CARD_KINDS)[number];

export interface DashboardCard {
  id: string;
  parameterId: string;
  kind: CardKind;
  period: Period;
  position: number;
  updatedAt: number;
}
