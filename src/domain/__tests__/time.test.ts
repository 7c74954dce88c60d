import { createTestClock } from '../../test-utils/testClock';
import { getComparisonRange, getPeriodRange } from '../periods';
import {
  formatIsoDate,
  parseIsoDate,
  resolveTimeOnDay,
  resolveWallClock,
  tryParseIsoDate,
} from '../time';

const berlin = createTestClock('2026-04-14T12:00:00Z', 'Europe/Berlin');

test.each([
  ['a winter time keeps the winter offset', '2026-03-20T18:40', '2026-03-20T18:40+01:00', 60],
  ['a skipped time moves forward', '2026-03-29T02:30', '2026-03-29T03:30+02:00', 120],
  ['a time after the change has the new offset', '2026-03-29T04:00', '2026-03-29T04:00+02:00', 120],
  ['a repeated time takes the first occurrence', '2026-10-25T02:30', '2026-10-25T02:30+02:00', 120],
])('%s', (_title, wallClock, expectedInstant, offsetMinutes) => {
  expect(resolveWallClock(Date.parse(`${wallClock}Z`), berlin)).toEqual({
    instantMs: Date.parse(expectedInstant),
    offsetMinutes,
  });
});

test('a time before the day start falls on the next calendar date', () => {
  expect(resolveTimeOnDay(parseIsoDate('2026-06-10'), 90, 4, berlin).instantMs).toBe(
    Date.parse('2026-06-11T01:30+02:00'),
  );
});

test.each(['2024-02-30', '2024-2-3', 'today', ''])('"%s" is not an ISO date', text => {
  expect(tryParseIsoDate(text)).toBeNull();
});

test.each([
  ['month', '2027-01-21', '2027-01-21', '2026-12-01', '2026-12-21'],
  ['month', '2027-03-30', '2027-03-30', '2027-02-01', '2027-02-28'],
  ['month', '2027-02-10', '2027-03-30', '2027-01-01', '2027-01-31'],
  ['week', '2027-01-21', '2027-01-21', '2027-01-11', '2027-01-14'],
  ['day', '2027-01-21', '2027-01-21', '2027-01-20', '2027-01-20'],
])('the %s of %s, seen on %s, is compared with %s to %s', (period, date, today, ...expected) => {
  const { startDay, endDay } = getComparisonRange(
    getPeriodRange(parseIsoDate(date), period, 1),
    period,
    parseIsoDate(today),
  );
  expect([startDay, endDay].map(formatIsoDate)).toEqual(expected);
});
