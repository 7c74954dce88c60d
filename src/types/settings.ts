import type { Weekday } from './time';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** The settings that a backup carries. */
export interface Preferences {
  theme: ThemePreference;
  weekStart: Weekday;
  dayStartHour: number;
}

export interface PurchaseState {
  proActive: boolean;
  proCheckedAt: number | null;
}

export interface Settings extends Preferences, PurchaseState {
  /** When a preference last changed; `null` while all have their defaults. */
  updatedAt: number | null;
  lastBackupAt: number | null;
  /** When the first entry that no backup holds was added or edited. */
  unexportedSince: number | null;
  /** The database is erased, but files, flags or notifications may remain. */
  erasePending: boolean;
}

/** What a free user tried to open; the Upgrade sheet explains it. */
export const PRO_FEATURES = [
  'parameterLimit',
  'goals',
  'widgets',
  'bar',
  'timeOfDay',
  'overview',
] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];
