import { loadCatalog } from '../../../actions/catalog';
import { loadCardPreview } from '../../../actions/dashboard';
import { i18n } from '../../../i18n';
import { createFormatter } from '../../../i18n/formatter';
import { joinValue } from '../../../i18n/valueFormat';
import { createTestContext } from '../../../test-utils/testContext';
import { formatCardChange, formatCardFigure } from '../cardText';

/** The value, caption and change of a card. Unless `options` says otherwise, it is Thursday 2027-01-21. */
async function readCardLines(kind, period, fields, options = {}) {
  const { store, services } = await createTestContext({
    ...options,
    parameters: [{ name: 'Sample', ...fields }],
  });
  const catalog = await store.read(db => loadCatalog(db, services.clock));
  const card = await store.read(db =>
    loadCardPreview(db, catalog, { parameter: catalog.parameters[0], kind, period }),
  );
  const context = {
    t: i18n.t,
    formatter: createFormatter(services.getLocale()),
    today: catalog.today,
  };
  const { value, caption } = formatCardFigure(card, context);
  return [joinValue(value), caption, formatCardChange(card, context)];
}

const buildEntries = valuesByDate =>
  Object.entries(valuesByDate).map(([date, value]) => [`${date}T08:00`, value]);

const TOTAL = {
  aggregation: 'sum',
  entries: buildEntries({
    '2026-12-21': 100,
    '2026-12-22': 1000,
    '2027-01-14': 1,
    '2027-01-15': 20,
    '2027-01-20': 4,
    '2027-01-21': 3,
  }),
};

describe.each(['aggregate', 'miniChart'])('a card of kind %s', kind => {
  test.each([
    ['day', ['3', 'Today · total', '↓ 1 vs yesterday']],
    ['week', ['7', 'This week · total', '↑ 6 vs last week']],
    ['month', ['28', 'This month · total', '↓ 72 vs last month']],
  ])('compares its %s with the same stretch before', async (period, expectedLines) => {
    expect(await readCardLines(kind, period, TOTAL)).toEqual(expectedLines);
  });
});

test.each([
  ['number', 72.9, 72.5, ['72.5', 'Latest · 08:00', '↓ 0.4 vs last week']],
  ['rating', 4, 4, ['4 of 5', 'Latest · 08:00', 'Same as last week']],
  ['boolean', 1, 0, ['No', 'Latest · 08:00', 'vs Yes last week']],
  ['choice', 'Bike', 'Run', ['Run', 'Latest · 08:00', 'vs Bike last week']],
  ['text', 'Tired', 'Rested', ['Rested', 'Latest · 08:00', '1 entry this week']],
])('a latest card describes a %s value', async (type, previousValue, value, expectedLines) => {
  const entries = buildEntries({ '2027-01-14': previousValue, '2027-01-21': value });
  expect(await readCardLines('latest', 'week', { type, entries })).toEqual(expectedLines);
});

test('an empty period shows a dash and the day of the last entry', async () => {
  const fields = { aggregation: 'sum', entries: buildEntries({ '2027-01-20': 5 }) };
  expect(await readCardLines('aggregate', 'day', fields)).toEqual([
    '—',
    'Today · total',
    'Last logged yesterday',
  ]);
});

test('a latest card shows a value that is older than its period', async () => {
  const fields = { entries: buildEntries({ '2027-01-09': 5, '2027-01-03': 7 }) };
  expect(await readCardLines('latest', 'week', fields)).toEqual([
    '5',
    'Latest · 9 Jan',
    'Nothing this week',
  ]);
});

test.each([
  [1, '1'],
  [0, '5'],
])('with weekStart %d the total on a Monday is %s', async (weekStart, expectedValue) => {
  const fields = {
    aggregation: 'sum',
    entries: buildEntries({ '2026-06-07': 4, '2026-06-08': 1 }),
  };
  const [value] = await readCardLines('aggregate', 'week', fields, {
    now: '2026-06-08T12:00+02:00',
    settings: { weekStart },
  });
  expect(value).toBe(expectedValue);
});

test('an entry before the day start counts towards the day before', async () => {
  const fields = {
    aggregation: 'sum',
    entries: [
      ['2027-01-10T23:00', 2],
      ['2027-01-11T01:30', 3],
    ],
  };
  const [value] = await readCardLines('aggregate', 'day', fields, {
    now: '2027-01-11T02:00+01:00',
    settings: { dayStartHour: 4 },
  });
  expect(value).toBe('5');
});
