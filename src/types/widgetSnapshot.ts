import type { WidgetDisplay } from './widgetConfig';

// The file that the native widgets read: WidgetSnapshot.kt and WidgetSnapshot.swift mirror these
// types. All text is formatted and translated, and all instants are epoch milliseconds.

export interface WidgetReading {
  value: string;
  /** Empty for a value without a unit. */
  unit: string;
  /** The size of `value` in points, chosen to fit the small widget. */
  fontSize: number;
  caption: string;
}

/** The filled part of a chart column, as fractions of its height from the bottom. */
export interface WidgetFill {
  start: number;
  end: number;
}

export interface WidgetColumn {
  label: string;
  /** `null` for a day without entries. */
  fill: WidgetFill | null;
}

export interface WidgetSetup {
  /** The id of the `WidgetConfig`. */
  id: string;
  /** The parameter's name. */
  parameter: string;
  display: WidgetDisplay;
  /** Names the setup in the system's chooser. */
  title: string;
  url: string;
  lightColor: string;
  darkColor: string;
  current: WidgetReading;
  /** Replaces `current` from `todayEndsAt`. */
  stale: WidgetReading;
  columns: WidgetColumn[];
}

export interface WidgetSnapshot {
  writtenAt: number;
  todayEndsAt: number;
  /** From this instant all widgets show `lockedMessage`. It is 0 for a free user. */
  proExpiresAt: number;
  /** `writtenAt` as text, shown from `todayEndsAt`. */
  staleNote: string;
  lockedMessage: string;
  /** For a widget whose setup is not in `setups`. */
  missingMessage: string;
  setups: WidgetSetup[];
}
