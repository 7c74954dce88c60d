import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { loadCatalog } from '../../../actions/catalog';
import { loadInsightData } from '../../../actions/insightData';
import { analyzeOutcome } from '../../../domain/insights/analysis';
import { listVariables, listZeroFilledIds } from '../../../domain/insights/variables';
import { createFormatter } from '../../../i18n/formatter';
import { createTestContext } from '../../../test-utils/testContext';
import { describeGroups } from '../findingText';

const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true });
const DAY_COUNT = 63;
// 22 irregular day indexes, the first of which is 0.
const EVENT_DAYS = [
  0, 1, 5, 9, 10, 11, 16, 20, 22, 27, 28, 33, 37, 38, 42, 46, 47, 50, 55, 56, 59, 61,
];
const hasEvent = dayIndex => EVENT_DAYS.includes(dayIndex);

/** Day index 62 is yesterday. `getValue` returns `null` for a day without an entry. */
function createEntries(getValue, dayIndexes = range(DAY_COUNT)) {
  return dayIndexes.flatMap(dayIndex => {
    const date = new Date(Date.UTC(2027, 0, 21 - DAY_COUNT + dayIndex, 9));
    const value = getValue(dayIndex);
    return value === null ? [] : [[date.toISOString().slice(0, 16), value]];
  });
}

const MOOD = {
  name: 'Mood',
  type: 'rating',
  entries: createEntries(day => (hasEvent(day) ? 4 : 2) + (day % 2)),
};
const WORKOUT = { name: 'Workout', type: 'boolean', entries: createEntries(() => 1, EVENT_DAYS) };

/** The first of `parameters` is the outcome. */
async function runAnalysis(parameters, overrides = {}) {
  const { store, services } = await createTestContext({ parameters });
  const { histories } = await store.read(async db => {
    const catalog = await loadCatalog(db, services.clock);
    return loadInsightData(db, catalog.parameters, catalog.today);
  });
  const [outcome, ...factors] = listVariables(histories, listZeroFilledIds(histories, overrides));
  const analysis = analyzeOutcome(outcome, factors);
  const texts = analysis.findings.map(finding =>
    describeGroups(finding, finding.evidence, outcome.parameter, formatter),
  );
  return { ...analysis, factors, sentences: texts.map(({ sentence }) => sentence) };
}

test('a yes/no factor compares the means of the days with and without it', async () => {
  expect((await runAnalysis([MOOD, WORKOUT])).sentences).toEqual([
    'Mood averaged 4.5 on the 22 days with Workout and 2.5 on the 41 without.',
  ]);
});

test('a yes/no outcome and factor compare shares', async () => {
  const entries = createEntries(day => Number(hasEvent(day - 1) && day > 2));
  const { sentences } = await runAnalysis([
    { name: 'Soreness', type: 'boolean', entries },
    WORKOUT,
  ]);
  expect(sentences).toEqual([
    'Soreness was “yes” on 91% of the 22 days that followed Workout and 0% of the 40 other days.',
  ]);
});

test('a yes/no outcome groups the values of a numeric factor', async () => {
  const entries = createEntries(day => (hasEvent(day) ? 8 : 7) * 3600);
  const { sentences } = await runAnalysis([WORKOUT, { name: 'Sleep', duration: true, entries }]);
  expect(sentences).toEqual([
    'Sleep averaged 8:00 on the 22 days with Workout and 7:00 on the 41 without.',
  ]);
});

test('two complementary options give one finding', async () => {
  const entries = createEntries(day => (hasEvent(day) ? 'Sun' : 'Rain'));
  const weather = { name: 'Weather', type: 'choice', options: ['Rain', 'Sun'], entries };
  expect((await runAnalysis([MOOD, weather])).sentences).toEqual([
    'Mood averaged 4.5 on the 22 days with Sun and 2.5 on the 41 with other Weather entries.',
  ]);
});

test('unlogged days stay unknown when the user says so', async () => {
  expect(await runAnalysis([MOOD, WORKOUT], { workout: false })).toMatchObject({
    findings: [],
    shortfalls: [{ missingDayCount: 5 }],
  });
});

test('unlogged days stay unknown by default once a "no" was logged', async () => {
  const entries = [...WORKOUT.entries, ...createEntries(() => 0, [2])];
  const { factors } = await runAnalysis([MOOD, { ...WORKOUT, entries }]);
  expect(factors[0].days).toHaveLength(23);
});

describe('a scale from 0', () => {
  const scale = { name: 'Migraine', min: 0, max: 10 };

  test('that is logged only during attacks is 0 on the other days', async () => {
    const entries = createEntries(day => 6 + (day % 2), EVENT_DAYS);
    expect((await runAnalysis([{ ...scale, entries }, WORKOUT])).sentences).toEqual([
      'Migraine averaged 6.5 on the 22 days with Workout and 0 on the 40 without.',
    ]);
  });

  test('that is logged on most days is unknown on the others', async () => {
    const entries = createEntries(day => (hasEvent(day) ? null : 5));
    const { factors } = await runAnalysis([MOOD, { ...scale, entries }]);
    expect(factors[0].days).toHaveLength(entries.length);
  });
});

test('days before the first entry never count as "no"', async () => {
  const { factors } = await runAnalysis([
    MOOD,
    { ...WORKOUT, entries: createEntries(() => 1, [60]) },
  ]);
  expect(factors[0].values).toEqual([1, 0, 0]);
});

test('a gap of more than 14 days without any entry never counts as "no"', async () => {
  const { factors } = await runAnalysis([
    { ...MOOD, entries: createEntries(() => 3, [2, 18]) },
    { ...WORKOUT, entries: createEntries(() => 1, [0]) },
  ]);
  expect(factors[0].values).toEqual([1, 0, 0, 0]);
});

test('the missing days are counted from finished days on which both are known', async () => {
  const getRandom = randomLcg(0.3);
  const entries = createEntries(
    () => Math.round(getRandom() * 9000),
    range(DAY_COUNT - 9, DAY_COUNT + 1),
  );
  const { shortfalls } = await runAnalysis([MOOD, { name: 'Steps', entries }]);
  expect(shortfalls).toMatchObject([{ parameter: { name: 'Steps' }, missingDayCount: 12 }]);
});

test('parameters without entries need 21 days', async () => {
  const { shortfalls } = await runAnalysis([{ name: 'Weight' }, { name: 'Steps' }]);
  expect(shortfalls).toMatchObject([{ missingDayCount: 21 }]);
});
