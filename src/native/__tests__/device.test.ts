import { createFormatter } from '../../i18n/formatter';
import { getNativeLocale, nativeClock } from '../device';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getNumberFormatSettings: () => ({ groupingSeparator: '.', decimalSeparator: ',' }),
  uses24HourClock: () => true,
}));
jest.mock('../specs/NativeDaynotchSystem', () => ({ getUtcOffsetSeconds: () => 20_700 }));

test('the clock takes its offset from the native module', () => {
  expect(nativeClock.getOffsetMinutes(0)).toBe(5 * 60 + 45);
});

test('the separators of the region override those of the language', () => {
  expect(createFormatter(getNativeLocale()).formatNumber(1234567.5)).toBe('1.234.567,5');
});

test('the 24-hour setting overrides the language', () => {
  expect(createFormatter(getNativeLocale()).formatTime(19 * 60)).toBe('19:00');
});

test('digits are Latin where Intl ignores numberingSystem, as on iOS', () => {
  const { NumberFormat } = Intl;
  jest.spyOn(Intl, 'NumberFormat').mockImplementationOnce(locale => new NumberFormat(locale));
  const { formatNumber } = createFormatter({ ...getNativeLocale(), languageTag: 'bn-BD' });
  expect(formatNumber(1234567.5)).toBe('12.34.567,5');
});

test('years are Gregorian in a region with another default calendar', () => {
  const { formatDay } = createFormatter({ ...getNativeLocale(), languageTag: 'th-TH' });
  expect(formatDay(0, 'year')).toContain('1970');
});
