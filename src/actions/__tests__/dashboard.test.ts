import { replaceEqualDeep } from '@tanstack/query-core';
import { createTestContext } from '../../test-utils/testContext';
import { loadCatalog } from '../catalog';
import { loadDashboard } from '../dashboard';
import { deleteCard } from '../dashboardCards';
import { addEntries } from '../entries';

function readDashboard({ store, services }, maxCardCount = Infinity) {
  return store.read(async db =>
    loadDashboard(db, await loadCatalog(db, services.clock), maxCardCount),
  );
}

const listCardNames = ({ cards }) => cards.map(card => card.parameter.name);

function buildChartSeed(name, fields) {
  return {
    name,
    entries: [['2027-01-21T08:00', 5]],
    cards: [{ kind: 'miniChart', period: 'month' }],
    ...fields,
  };
}

test('a new entry changes the identity of its own card only', async () => {
  const goals = [{ comparison: 'atLeast', target: 8, period: 'month' }];
  const context = await createTestContext({
    isPro: true,
    parameters: [buildChartSeed('Water'), buildChartSeed('Weight', { goals })],
  });
  const before = await readDashboard(context);
  await addEntries(context, [{ parameterId: 'water', value: 250 }]);
  const after = replaceEqualDeep(before, await readDashboard(context));
  expect(after.cards.map((card, index) => card === before.cards[index])).toEqual([false, true]);
});

test('an archived parameter has no card and is not left to log', async () => {
  const context = await createTestContext({
    parameters: [{ name: 'Weight', archived: true }, { name: 'Water' }],
  });
  const dashboard = await readDashboard(context);
  expect(listCardNames(dashboard)).toEqual(['Water']);
  expect(dashboard.unloggedParameters).toMatchObject([{ name: 'Water' }]);
});

test('an entry of 0 counts as logged', async () => {
  const context = await createTestContext({
    parameters: [{ name: 'Pain', entries: [['2027-01-21T08:00', 0]] }],
  });
  expect((await readDashboard(context)).unloggedParameters).toEqual([]);
});

test('the latest entry can be dated tomorrow after a flight to the west', async () => {
  const context = await createTestContext({
    parameters: [{ name: 'Weight', entries: [['2027-01-22T00:30+13:00', 70]] }],
  });
  expect((await readDashboard(context)).cards[0].latestEntry).toMatchObject({ numValue: 70 });
});

test('loads no more than maxCardCount cards', async () => {
  const context = await createTestContext({ parameters: [{ name: 'Weight' }, { name: 'Water' }] });
  expect(await readDashboard(context, 1)).toMatchObject({
    cards: [{ id: 'weight-card-0' }],
    hasMoreCards: true,
  });
});

test.each([
  { aggregation: 'sum', isPro: false, expectedMark: 'line' },
  { aggregation: 'sum', isPro: true, expectedMark: 'bar' },
  { aggregation: 'avg', isPro: true, expectedMark: 'line' },
])(
  'the mini chart for $aggregation with isPro $isPro is a $expectedMark',
  async ({ aggregation, isPro, expectedMark }) => {
    const context = await createTestContext({
      isPro,
      parameters: [buildChartSeed('Steps', { aggregation })],
    });
    expect((await readDashboard(context)).cards[0].chart.mark).toBe(expectedMark);
  },
);

test('the mini chart card of a text parameter shows its aggregate', async () => {
  const context = await createTestContext({
    parameters: [buildChartSeed('Journal', { type: 'text', entries: [] })],
  });
  expect((await readDashboard(context)).cards).toMatchObject([{ kind: 'aggregate', chart: null }]);
});

test('undoing the deletion of a card restores its position', async () => {
  const context = await createTestContext({
    parameters: [{ name: 'A' }, { name: 'B' }, { name: 'C' }],
  });
  const undo = await deleteCard(context, 'b-card-0');
  expect(listCardNames(await readDashboard(context))).toEqual(['A', 'C']);
  await undo();
  expect(listCardNames(await readDashboard(context))).toEqual(['A', 'B', 'C']);
});
