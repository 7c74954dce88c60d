import { createTestClock } from '../../test-utils/testClock';
import { getDefaultEntryTime, getEntryDay, moveEntryToDay, moveEntryToMinute } from '../entryTime';
import { parseClockTime, parseIsoDate } from '../time';

function createContext(now, dayStartHour = 0) {
  return { nowMs: Date.parse(now), dayStartHour, zone: createTestClock(now, 'Europe/Berlin') };
}

const parseTime = text => ({
  instantMs: Date.parse(text),
  offsetMinutes: Number(text.slice(-6, -3)) * 60,
});
const APRIL = createContext('2026-04-14T18:40+02:00');

test('a new entry on an earlier day has the current time and the offset of that day', () => {
  expect(getDefaultEntryTime(parseIsoDate('2026-03-20'), APRIL)).toEqual(
    parseTime('2026-03-20T18:40+01:00'),
  );
});

test('before the day start, a new entry for yesterday still counts towards yesterday', () => {
  const yesterday = parseIsoDate('2027-01-09');
  const time = getDefaultEntryTime(yesterday, createContext('2027-01-11T01:30+01:00', 4));
  expect(getEntryDay(time, 4)).toBe(yesterday);
});

test('moving an evening entry to today stops at now', () => {
  const time = moveEntryToDay(
    parseTime('2026-04-13T22:00+02:00'),
    parseIsoDate('2026-04-14'),
    APRIL,
  );
  expect(time.instantMs).toBe(APRIL.nowMs);
});

test('an entry from another time zone is corrected on its own wall clock', () => {
  const time = moveEntryToMinute(
    parseTime('2026-04-01T08:00+09:00'),
    parseClockTime('08:30'),
    APRIL,
  );
  expect(time).toEqual(parseTime('2026-04-01T08:30+09:00'));
});

test('confirming the same minute keeps the seconds', () => {
  const time = parseTime('2026-04-01T08:00:42+02:00');
  expect(moveEntryToMinute(time, parseClockTime('08:00'), APRIL)).toEqual(time);
});

describe('a date-only entry under a day start of 04:00', () => {
  const time = { ...parseTime('2026-04-01T00:00+02:00'), dateOnly: true };
  const context = { ...APRIL, dayStartHour: 4 };

  test('stays date-only on another day', () => {
    expect(moveEntryToDay(time, parseIsoDate('2026-04-02'), context)).toEqual({
      ...parseTime('2026-04-02T00:00+02:00'),
      dateOnly: true,
    });
  });

  test('keeps its day when it gets a time', () => {
    expect(moveEntryToMinute(time, parseClockTime('09:00'), context)).toEqual(
      parseTime('2026-04-01T09:00+02:00'),
    );
  });
});
