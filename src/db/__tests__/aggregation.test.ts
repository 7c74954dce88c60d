import { savePreferences } from '../../actions/preferences';
import { getAggregate, groupIntoBuckets, mergeSummaries } from '../../domain/aggregation';
import { ALL_DAYS, getPeriodRange } from '../../domain/periods';
import { formatIsoDate, parseIsoDate } from '../../domain/time';
import { createFormatter } from '../../i18n/formatter';
import backup from '../../test-utils/fixtures/traveller.backup.json';
import expectedRows from '../../test-utils/fixtures/traveller.expected.json';
import { createTestContext } from '../../test-utils/testContext';
import { listDaySummaries } from '../daySummaries';

const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true });
const STATISTICS = {
  count: 'count',
  sum: 'sum',
  average: 'avg',
  min: 'min',
  max: 'max',
  latest: 'last',
};

async function summarizePeriod({ store }, parameterId, period, date) {
  const weekStart = period === 'weekFromSunday' ? 0 : 1;
  const range = getPeriodRange(parseIsoDate(date), period.replace(/From.*/, ''), weekStart);
  return mergeSummaries(await store.read(db => listDaySummaries(db, parameterId, range)));
}

async function getSum(context, period, date) {
  return getAggregate(await summarizePeriod(context, 'water', period, date), 'sum')?.valueOf();
}

const createWaterContext = (entries, options = {}) =>
  createTestContext({ parameters: [{ name: 'Water', entries }], ...options });

test.each(['Europe/Berlin', 'America/New_York', 'Pacific/Kiritimati'])(
  'every statistic of the traveller case matches on a device in %s',
  async timeZone => {
    const parameters = backup.parameters.map(({ id, name, type, decimals }) => ({
      id,
      name,
      type,
      decimals,
      entries: backup.entries
        .filter(entry => entry.parameterId === id)
        .map(entry => [entry.timestamp, entry.numValue ?? entry.textValue]),
    }));
    const context = await createTestContext({ parameters, timeZone });
    const actualRows = [];
    for (const { parameter: name, period, start, ...expectedStatistics } of expectedRows) {
      const parameter = parameters.find(candidate => candidate.name === name);
      const summary = await summarizePeriod(context, parameter.id, period, start);
      const statistics = Object.keys(expectedStatistics).map(statistic => {
        const { text } = formatter.formatSummary(
          { ...parameter, type: 'number' },
          summary,
          STATISTICS[statistic],
        );
        return [statistic, Number(text.replaceAll(',', '').replace('−', '-'))];
      });
      actualRows.push({ parameter: name, period, start, ...Object.fromEntries(statistics) });
    }
    expect(actualRows).toEqual(expectedRows);
  },
);

test('a week spans the new year while its months stay apart', async () => {
  const context = await createWaterContext([
    ['2026-12-28T10:00', 2],
    ['2026-12-31T10:00', 3],
    ['2027-01-01T10:00', 4],
  ]);
  expect(await getSum(context, 'week', '2026-12-28')).toBe(9);
  expect(await getSum(context, 'month', '2026-12-01')).toBe(5);
  expect(await getSum(context, 'month', '2027-01-01')).toBe(4);
});

test('0.1 and 0.2 total exactly 0.3', async () => {
  const context = await createWaterContext([
    ['2027-01-10T10:00', 0.1],
    ['2027-01-10T11:00', 0.2],
  ]);
  expect(await getSum(context, 'day', '2027-01-10')).toBe(0.3);
});

test('a total beyond double precision keeps every digit', async () => {
  const context = await createWaterContext(
    Array(10_001).fill(['2027-01-10T10:00Z', 999_999_998.9999]),
  );
  const total = getAggregate(await summarizePeriod(context, 'water', 'day', '2027-01-10'), 'sum');
  expect(formatter.formatNumber(total)).toBe('10,000,999,989,997.9999');
});

test('changing the day start regroups stored entries', async () => {
  const context = await createWaterContext([
    ['2027-01-10T23:00', 2],
    ['2027-01-11T01:30', 3],
  ]);
  await savePreferences(context, { dayStartHour: 4 });
  expect(await getSum(context, 'day', '2027-01-10')).toBe(5);
  await savePreferences(context, { dayStartHour: 1 });
  expect(await getSum(context, 'day', '2027-01-10')).toBe(2);
});

test('a day without entries is an empty bucket, and a zero is a value', async () => {
  const { store } = await createWaterContext([
    ['2027-01-10T10:00', 0],
    ['2027-01-12T10:00', 9],
  ]);
  const days = await store.read(db => listDaySummaries(db, 'water', ALL_DAYS));
  const range = { startDay: parseIsoDate('2027-01-10'), endDay: parseIsoDate('2027-01-12') };
  const buckets = groupIntoBuckets(days, range, 'day', 1);
  expect(
    buckets.map(bucket => [
      formatIsoDate(bucket.startDay),
      getAggregate(bucket.summary, 'sum')?.valueOf(),
    ]),
  ).toEqual([
    ['2027-01-10', 0],
    ['2027-01-11', undefined],
    ['2027-01-12', 9],
  ]);
});

describe('an average duration', () => {
  const parameter = { type: 'number', duration: true, decimals: 0, aggregation: 'avg' };
  const WHOLE_MINUTE_DURATIONS = [27_000, 27_900, 28_860];

  async function summarizeDurations(durations) {
    const entries = durations.map((seconds, index) => [`2027-01-0${index + 1}T08:00`, seconds]);
    const context = await createTestContext({ parameters: [{ name: 'Sleep', entries }] });
    return summarizePeriod(context, 'sleep', 'month', '2027-01-01');
  }

  test('is rounded to the minute when the entries are whole minutes', async () => {
    const summary = await summarizeDurations(WHOLE_MINUTE_DURATIONS);
    expect(formatter.formatSummary(parameter, summary).text).toBe('7:45');
  });

  test('keeps its seconds in the statistics', async () => {
    const summary = await summarizeDurations(WHOLE_MINUTE_DURATIONS);
    expect(formatter.formatExactSummary(parameter, summary).text).toBe('7:45:20');
  });

  test('keeps its seconds when an entry has seconds', async () => {
    const summary = await summarizeDurations([2700, 2850, 3060]);
    expect(formatter.formatSummary(parameter, summary).text).toBe('0:47:50');
  });

  test('changes by the difference between the rounded averages', async () => {
    const current = await summarizeDurations(WHOLE_MINUTE_DURATIONS);
    const previous = await summarizeDurations([25_200, 25_260]);
    expect(formatter.formatChange(parameter, current, previous)).toBe('↑ 0:44');
  });
});
