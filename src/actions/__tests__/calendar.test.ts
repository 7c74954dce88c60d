import { parameterTable } from '../../db/tables';
import { parseIsoDate } from '../../domain/time';
import { createTestContext } from '../../test-utils/testContext';
import { loadCalendarMonth, loadDayEntries } from '../calendar';

const PAGE_SIZE = 3;

async function loadMonth(options, date, isVisible = () => true) {
  const { store } = await createTestContext(options);
  const parameters = (await store.read(parameterTable.list)).filter(isVisible);
  return store.read(async db => ({
    ...(await loadCalendarMonth(db, parameters, parseIsoDate(date), 1)),
    ...(await loadDayEntries(db, parameters, parseIsoDate(date), PAGE_SIZE)),
  }));
}

function getNamesByDate(month) {
  return Object.fromEntries(
    month.days
      .map(({ parameters }, dayIndex) => [dayIndex + 1, parameters.map(({ name }) => name)])
      .filter(([, names]) => names.length > 0),
  );
}

const PARAMETERS = [
  {
    name: 'Water',
    entries: [
      ['2026-05-31T23:59', 1],
      ['2026-06-01T00:00', 2],
      ['2026-06-01T12:00', 3],
      ['2026-07-01T00:00', 4],
    ],
  },
  {
    name: 'Pill',
    type: 'boolean',
    entries: [
      ['2026-06-01T08:00', 1],
      ['2026-06-30T23:59', 0],
    ],
  },
];

test('each day of the month names a logged parameter once, also for a No', async () => {
  const month = await loadMonth({ parameters: PARAMETERS }, '2026-06-15');
  expect(getNamesByDate(month)).toEqual({ 1: ['Water', 'Pill'], 30: ['Pill'] });
});

test('the selected day lists its entries in time order', async () => {
  const { entries } = await loadMonth({ parameters: PARAMETERS }, '2026-06-01');
  expect(entries.map(entry => entry.numValue)).toEqual([2, 1, 3]);
});

test('a day with more entries than a page returns the earliest', async () => {
  const entries = [4, 3, 2, 1].map(hour => [`2026-06-01T0${hour}:00`, hour]);
  const page = await loadMonth({ parameters: [{ name: 'Water', entries }] }, '2026-06-01');
  expect(page.entries.map(entry => entry.numValue)).toEqual([1, 2, 3]);
  expect(page.hasMore).toBe(true);
});

test('a filter applies to the days and to the entries', async () => {
  const month = await loadMonth(
    { parameters: PARAMETERS },
    '2026-06-01',
    ({ id }) => id === 'water',
  );
  expect(getNamesByDate(month)).toEqual({ 1: ['Water'] });
  expect(month.entries.map(entry => entry.numValue)).toEqual([2, 3]);
});

test('with a day start of 04:00, an entry at 01:30 counts towards the day before', async () => {
  const entries = [
    ['2026-06-10T23:00', 2],
    ['2026-06-11T01:30', 3],
  ];
  const month = await loadMonth(
    {
      settings: { dayStartHour: 4 },
      parameters: [{ name: 'Drinks', aggregation: 'sum', entries }],
    },
    '2026-06-10',
  );
  expect(getNamesByDate(month)).toEqual({ 10: ['Drinks'] });
  expect(month.series.buckets[9].summary.scaledSum).toBe(50_000n);
});

test.each(['Europe/Berlin', 'America/New_York'])(
  'an entry at 00:30+02:00 on 20 October stays on that date in %s',
  async timeZone => {
    const parameters = [{ name: 'Weight', entries: [['2026-10-20T00:30+02:00', 70]] }];
    const month = await loadMonth({ timeZone, parameters }, '2026-10-20');
    expect(getNamesByDate(month)).toEqual({ 20: ['Weight'] });
  },
);
