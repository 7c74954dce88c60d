import { createFormatter } from '../../i18n/formatter';
import { createTestContext } from '../../test-utils/testContext';
import { loadCatalog } from '../catalog';
import { loadGoalHistories, loadRunningGoals } from '../goalProgress';

const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true });

async function readGoals(loadGoals, goal, parameter, options = {}) {
  const { store, services } = await createTestContext({
    isPro: true,
    parameters: [
      {
        name: 'Water',
        unit: 'ml',
        aggregation: 'sum',
        goals: [{ comparison: 'atLeast', period: 'day', ...goal }],
        ...parameter,
      },
    ],
    ...options,
  });
  return store.read(async db => loadGoals(db, await loadCatalog(db, services.clock)));
}

const readRunningGoal = async (...args) => (await readGoals(loadRunningGoals, ...args))[0];
const readHistory = async (...args) => (await readGoals(loadGoalHistories, ...args))[0];
const createTodayEntries = values => values.map(value => ['2027-01-21T09:00', value]);

/** One entry per day, ending today; `null` is a day without an entry. */
function createDailyEntries(values) {
  return values.flatMap((value, index) => {
    const date = new Date(Date.UTC(2027, 0, 22 - values.length + index, 9));
    return value === null ? [] : [[date.toISOString().slice(0, 16), value]];
  });
}

test.each([
  ['atLeast', 2000, [1000, 500], 'Today · 75% of 2,000', '500 ml to go'],
  ['atLeast', 1000, [996], 'Today · 99% of 1,000', '4 ml to go'],
  ['atLeast', 1000, [1000], 'Today · 100% of 1,000', 'Goal met'],
  ['atLeast', 1000, [1250], 'Today · 125% of 1,000', 'Goal met · 250 ml extra'],
  ['atLeast', 1000, [], 'Today · goal 1,000', 'Nothing logged yet'],
  ['atMost', 0.3, [0.1, 0.2], 'Today · within 0.3', 'Goal met'],
  ['atMost', 5, [3], 'Today · within 5', 'Goal met · 2 ml left'],
  ['atMost', 0, [0], 'Today · within 0', 'Goal met'],
  ['atMost', 0, [0, 1], 'Today · over 0', 'Not met · 1 ml over'],
  ['atMost', 5, [], 'Today · limit 5', 'Nothing logged yet'],
])('%s %d with %j reads "%s" and "%s"', async (comparison, target, values, line, distance) => {
  const goal = await readRunningGoal(
    { comparison, target },
    { entries: createTodayEntries(values) },
  );
  expect(formatter.formatGoalLine(goal)).toBe(line);
  expect(formatter.formatGoalDistance(goal)).toBe(distance);
});

test.each([
  [250, 1],
  [-50, 0],
])('a total of %d against 100 gives the bar ratio %d', async (value, ratio) => {
  const goal = await readRunningGoal({ target: 100 }, { entries: createTodayEntries([value]) });
  expect(goal.progress.ratio).toBe(ratio);
});

test('an average just below the target never shows 0 to go', async () => {
  const entries = createTodayEntries([8, 8, 7.99]);
  const goal = await readRunningGoal({ target: 8 }, { aggregation: 'avg', entries });
  expect(formatter.formatGoalDistance(goal)).toBe('0.01 ml to go');
});

test.each([
  [1, 10],
  [0, 50],
])(
  'with weekStart %d, 4 on Sunday and 1 on Monday are %d percent of 10',
  async (weekStart, percent) => {
    const entries = [
      ['2026-06-07T12:00', 4],
      ['2026-06-08T08:00', 1],
    ];
    const options = { now: '2026-06-08T12:00:00+02:00', settings: { weekStart } };
    const goal = await readRunningGoal({ target: 10, period: 'week' }, { entries }, options);
    expect(goal.progress.percent).toBe(percent);
  },
);

test('an entry before the day start counts towards the day before', async () => {
  const entries = [
    ['2026-06-10T23:00', 2],
    ['2026-06-11T01:30', 3],
  ];
  const options = { now: '2026-06-11T02:00:00+02:00', settings: { dayStartHour: 4 } };
  expect((await readRunningGoal({ target: 10 }, { entries }, options)).progress.percent).toBe(50);
});

test('entries before the start date do not count', async () => {
  const goal = { target: 10, period: 'week', startDate: '2027-01-21' };
  const { progress } = await readRunningGoal(goal, { entries: createDailyEntries([7, 2]) });
  expect(progress.percent).toBe(20);
});

test('entries after the end date do not count', async () => {
  const goal = { target: 10, period: 'week', endDate: '2027-01-20' };
  const { recentPeriods } = await readHistory(goal, { entries: createDailyEntries([7, 5]) });
  expect(recentPeriods.at(-1)).toMatchObject({ outcome: 'missed', percent: 70 });
});

test.each([
  [{ startDate: '2027-01-22' }, 'upcoming'],
  [{ startDate: '2027-01-21', endDate: '2027-01-21' }, 'running'],
  [{ endDate: '2027-01-20' }, 'ended'],
  [{ active: false }, 'paused'],
])('a goal with %j is %s', async (fields, status) => {
  expect((await readHistory({ target: 1, ...fields }, {})).status).toBe(status);
});

test.each([
  ['a free user', {}, { isPro: false }],
  ['an archived parameter', { archived: true }, {}],
])('%s has no visible goals', async (_, parameter, options) => {
  expect(await readGoals(loadGoalHistories, { target: 1 }, parameter, options)).toEqual([]);
});

test('an empty period is neither met nor missed', async () => {
  const goal = { target: 5, startDate: '2027-01-18' };
  const history = await readHistory(goal, { entries: createDailyEntries([5, null, 4, 4]) });
  const outcomes = history.recentPeriods.map(({ outcome }) => outcome);
  expect(outcomes).toEqual(['met', 'empty', 'missed', 'pending']);
});

test.each([
  ['includes a met current period', 'atLeast', [4, 5, 5, 5], 3],
  ['survives an unfinished current period', 'atLeast', [5, 5, 1], 2],
  ['survives an empty current period', 'atLeast', [5, 5, null], 2],
  ['ends at an empty past period', 'atLeast', [5, null, 5, 5], 2],
  ['ends once a limit is exceeded', 'atMost', [5, 5, 6], 0],
  ['reaches beyond the recent periods', 'atLeast', [4, ...Array(500).fill(5), 1], 500],
])('the streak %s', async (_, comparison, values, streak) => {
  const entries = createDailyEntries(values);
  expect((await readHistory({ comparison, target: 5 }, { entries })).streak).toBe(streak);
});
