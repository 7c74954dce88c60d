import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales, getNumberFormatSettings, uses24HourClock } from 'react-native-localize';
import type { Clock, DeviceLocale, FlagStore, Haptics } from '../services/device';
import type { ThemePreference } from '../types';
import DaynotchSystem from './specs/NativeDaynotchSystem';

const HAPTIC_TYPES = { success: 'notificationSuccess', selection: 'selection' } as const;

export const nativeClock: Clock = {
  getNowMs: () => Date.now(),
  // Hermes caches the time zone until the process ends, so Date gives wrong offsets after travel.
  getOffsetMinutes: instantMs => Math.round(DaynotchSystem.getUtcOffsetSeconds(instantMs) / 60),
};

export function getNativeLocale(): DeviceLocale {
  const { groupingSeparator, decimalSeparator } = getNumberFormatSettings();
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en',
    uses24HourClock: uses24HourClock(),
    numberMarks: { groupMark: groupingSeparator, decimalMark: decimalSeparator },
  };
}

export function applySystemTheme(theme: ThemePreference): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}

export const nativeFlags: FlagStore = createAsyncStorage('flags');

export const nativeHaptics: Haptics = { trigger: feedback => trigger(HAPTIC_TYPES[feedback]) };
