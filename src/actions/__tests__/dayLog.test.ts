import { parameterTable } from '../../db/tables';
import { getAggregate } from '../../domain/aggregation';
import { parseIsoDate } from '../../domain/time';
import { createTestContext } from '../../test-utils/testContext';
import { loadDayLog } from '../dayLog';

async function loadWaterLog(date, entries, options = {}) {
  const { store } = await createTestContext({
    parameters: [{ name: 'Water', aggregation: 'sum', entries }],
    ...options,
  });
  const dayLog = await store.read(async db =>
    loadDayLog(db, await parameterTable.list(db), parseIsoDate(date)),
  );
  return dayLog.water;
}

const createEntries = amounts =>
  amounts.map((amount, index) => [`2027-01-21T${10 + index}:00`, amount]);

test('the summary covers the whole day, and the entries are its last three', async () => {
  const log = await loadWaterLog('2027-01-21', createEntries([1, 2, 3, 4, 5]));
  expect(log.summary).toMatchObject({ count: 5, min: 1, max: 5, latest: { numValue: 5 } });
  expect(log.lastDayEntries.map(entry => entry.numValue)).toEqual([3, 4, 5]);
});

test('entries added for earlier days leave today unlogged, and the later one is the latest', async () => {
  const log = await loadWaterLog('2027-01-10', [
    ['2027-01-09T12:00', 5],
    ['2027-01-03T12:00', 7],
  ]);
  expect(log).toMatchObject({ summary: null, latestEntry: { numValue: 5 } });
});

test('with a day start of 04:00, an entry at 01:30 counts towards the day before', async () => {
  const entries = [
    ['2027-01-10T23:00', 2],
    ['2027-01-11T01:30', 3],
  ];
  const log = await loadWaterLog('2027-01-10', entries, { settings: { dayStartHour: 4 } });
  expect(getAggregate(log.summary, 'sum').valueOf()).toBe(5);
});

test('the usual amounts are the three most used, in ascending order', async () => {
  const amounts = [100, 100, 500, 500, 500, 250, 250, 250, 330, 330, 75];
  const log = await loadWaterLog('2027-01-21', createEntries(amounts));
  expect(log.usualAmounts).toEqual([250, 330, 500]);
});

test('no statement scans the entries table', async () => {
  const { store } = await createTestContext({
    parameters: [{ name: 'Water', aggregation: 'sum' }],
  });
  const planSteps = [];
  await store.read(async db => {
    const explainingDb = {
      async execute(sql, params) {
        planSteps.push(...(await db.execute(`EXPLAIN QUERY PLAN ${sql}`, params)));
        return [];
      },
    };
    await loadDayLog(explainingDb, await parameterTable.list(db), 0);
  });
  expect(planSteps.length).toBeGreaterThan(0);
  expect(planSteps.filter(step => /^SCAN (e|entries)\b/.test(step.detail))).toEqual([]);
});
