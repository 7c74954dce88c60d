import type { NumberMarks } from '../domain/numberInput';
import type { TimeZone } from '../types';

export interface Clock extends TimeZone {
  /** Epoch milliseconds. */
  getNowMs(): number;
}

export interface DeviceLocale {
  /** A BCP 47 tag such as `en-GB`. */
  languageTag: string;
  uses24HourClock: boolean;
  /** The separators of the region setting, which may differ from those of `languageTag`. */
  numberMarks?: NumberMarks;
}

/** UI state that is not part of the data model and is not exported. */
export interface FlagStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Haptics {
  trigger(feedback: 'success' | 'selection'): void;
}

export interface DialogFocus {
  /** Confines keyboard focus to the view with `viewId` until the returned function is called. */
  trapFocus(viewId: string, onEscape: () => void): () => void;
}
