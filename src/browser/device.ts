import type { Clock, DeviceLocale, FlagStore } from '../services/device';

const FLAG_PREFIX = 'daynotch.flag.';

export const browserClock: Clock = {
  getNowMs: () => Date.now(),
  // Subtraction avoids the negative zero that negating a UTC offset would give.
  getOffsetMinutes: instantMs => 0 - Math.round(new Date(instantMs).getTimezoneOffset()),
};

export function getBrowserLocale(): DeviceLocale {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return { languageTag: locale, uses24HourClock: !hour12 };
}

export const browserFlags: FlagStore = {
  getItem: async key => localStorage.getItem(FLAG_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(FLAG_PREFIX + key, value),
  async clear() {
    Object.keys(localStorage)
      .filter(key => key.startsWith(FLAG_PREFIX))
      .forEach(key => localStorage.removeItem(key));
  },
};
