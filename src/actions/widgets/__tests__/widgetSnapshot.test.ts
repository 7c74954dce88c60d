import { createTestContext } from '../../../test-utils/testContext';
import { deleteAllData } from '../../deleteAllData';
import { publishWidgetSnapshot } from '../publishSnapshot';
import { deleteWidgetConfig, saveWidgetConfig } from '../widgetConfigs';

const WATER = {
  name: 'Water',
  unit: 'ml',
  widgets: ['todayTotal'],
  entries: [
    ['2027-01-20T23:30', 2000],
    ['2027-01-21T02:00', 250],
    ['2027-01-21T09:15', 750],
  ],
};

async function publishSnapshot(context) {
  await publishWidgetSnapshot(context);
  return context.devTools.widgets.getState().snapshot;
}

function createContext(parameter = {}, options = {}) {
  return createTestContext({ isPro: true, parameters: [{ ...WATER, ...parameter }], ...options });
}

const createSnapshot = async (parameter, options) =>
  publishSnapshot(await createContext(parameter, options));
const createSetup = async (parameter, options) =>
  (await createSnapshot(parameter, options)).setups[0];
const createTodayEntries = values => values.map(value => ['2027-01-21T09:00', value]);
const listLastFills = (setup, count) => setup.columns.slice(-count).map(column => column.fill);

describe('today’s total', () => {
  test('adds only the entries of today', async () => {
    const { current } = await createSetup();
    expect(current).toMatchObject({ value: '1,000', unit: 'ml', caption: 'Thursday · total' });
  });

  test('follows the day start', async () => {
    const { current } = await createSetup({}, { settings: { dayStartHour: 4 } });
    expect(current.value).toBe('750');
  });

  test('is withheld once the day has ended', async () => {
    expect((await createSetup()).stale).toMatchObject({ value: '—', caption: 'Today · total' });
  });

  test.each([
    ['number', [0.1, 0.2], '0.3', 'ml'],
    ['number', [0], '0', 'ml'],
    ['number', [], '—', ''],
    ['boolean', [1, 0, 1], '2', 'times'],
    ['text', ['a', 'b'], '2', 'entries'],
  ])('of the %s values %j is %s', async (type, values, value, unit) => {
    const { current } = await createSetup({ type, entries: createTodayEntries(values) });
    expect(current).toMatchObject({ value, unit });
  });
});

describe('the latest value', () => {
  test('shows its time on the day of the entry', async () => {
    const { current } = await createSetup({ widgets: ['latest'] });
    expect(current).toMatchObject({ value: '750', caption: 'Latest · 09:15' });
  });

  test('shows its date once the day has ended', async () => {
    const { stale } = await createSetup({ widgets: ['latest'] });
    expect(stale).toMatchObject({ value: '750', caption: 'Latest · 21 Jan' });
  });

  test('ignores an entry on a future day', async () => {
    const entries = [
      ['2025-03-02T08:00', 1],
      ['2027-01-23T08:00', 2],
    ];
    const { current } = await createSetup({ widgets: ['latest'], entries });
    expect(current).toMatchObject({ value: '1', caption: 'Latest · 2 Mar 2025' });
  });

  test('is an entry dated tomorrow from before a flight to the west', async () => {
    const entries = [['2027-01-22T00:30+13:00', 2]];
    expect((await createSetup({ widgets: ['latest'], entries })).current.value).toBe('2');
  });

  test('gets a smaller font when it is long', async () => {
    const entries = createTodayEntries([-123456789]);
    expect((await createSetup({ widgets: ['latest'], entries })).current.fontSize).toBe(15);
  });
});

describe('the chart', () => {
  test('draws totals from zero and leaves an empty day unfilled', async () => {
    expect(listLastFills(await createSetup(), 3)).toEqual([
      null,
      { start: 0, end: 1 },
      { start: 0, end: 0.5 },
    ]);
  });

  test('draws a negative total below zero', async () => {
    const entries = [
      ['2027-01-20T09:00', -1],
      ['2027-01-21T09:00', 3],
    ];
    expect(listLastFills(await createSetup({ entries }), 2)).toEqual([
      { start: 0, end: 0.25 },
      { start: 0.25, end: 1 },
    ]);
  });

  test('centres a single latest value', async () => {
    const setup = await createSetup({ widgets: ['latest'], entries: createTodayEntries([72]) });
    expect(listLastFills(setup, 1)).toEqual([{ start: 0.5, end: 0.5 }]);
  });
});

describe('the snapshot', () => {
  test('ends today at the day start after a clock change', async () => {
    const options = { now: '2027-03-27T12:00:00+01:00', settings: { dayStartHour: 4 } };
    const { todayEndsAt } = await createSnapshot({}, options);
    expect(todayEndsAt).toBe(Date.parse('2027-03-28T04:00:00+02:00'));
  });

  test('expires seven days after the last Pro check', async () => {
    expect((await createSnapshot()).proExpiresAt).toBe(Date.parse('2027-01-28T14:30:00+01:00'));
  });

  test('links to the Entry sheet with an escaped id', async () => {
    expect((await createSetup({ id: 'a/b' })).url).toBe('daynotch://parameters/a%2Fb/entry');
  });

  test('holds no values for a free user', async () => {
    expect(await createSnapshot({}, { isPro: false })).toMatchObject({
      proExpiresAt: 0,
      setups: [],
    });
  });

  test('omits an archived parameter', async () => {
    expect((await createSnapshot({ archived: true })).setups).toEqual([]);
  });

  test('is deleted with all data', async () => {
    const context = await createContext();
    await publishSnapshot(context);
    await deleteAllData(context);
    expect(context.devTools.widgets.getState().snapshot).toBeNull();
  });
});

describe('a setup', () => {
  test('returns under its id when its removal is undone', async () => {
    const context = await createContext();
    const undo = await deleteWidgetConfig(context, 'water-todayTotal');
    expect((await publishSnapshot(context)).setups).toEqual([]);
    await undo();
    expect((await publishSnapshot(context)).setups).toMatchObject([{ id: 'water-todayTotal' }]);
  });

  test('cannot be saved for a deleted parameter', async () => {
    const draft = { parameterId: 'deleted', display: 'latest' };
    await expect(saveWidgetConfig(await createContext(), draft)).rejects.toThrow('recordMissing');
  });
});
