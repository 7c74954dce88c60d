import { deviation, range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { analyzeOutcome } from '../analysis';

const DAYS = range(180);
const PARAMETER_COUNT = 10;
const HISTORY_COUNT = 30;

function createGenerators() {
  const getUniform = randomLcg(0.7);
  const getNormal = randomNormal.source(getUniform)();
  return {
    'white noise': () => DAYS.map(() => getNormal()),
    'random walk': () => {
      let level = 0;
      return DAYS.map(() => (level += getNormal()));
    },
    'shared trend': () => DAYS.map(day => day / 20 + getNormal()),
    'shared season': () => DAYS.map(day => 3 * Math.sin(day / 15) + getNormal()),
    'shared weekly rhythm': () => DAYS.map(day => (day % 7 < 2 ? 3 : 0) + getNormal()),
    'rare event': () => DAYS.map(() => Number(getUniform() < 0.06)),
    'frequent event': () => DAYS.map(() => Number(getUniform() < 0.4)),
  };
}

function createVariable(values, id) {
  const isBinary = values.every(value => value === 0 || value === 1);
  return { parameter: { id }, option: null, isBinary, days: DAYS, values };
}

/** Each factor has its index as its parameter id. */
function listFindings(outcomeValues, factorSeries) {
  const outcome = createVariable(outcomeValues, 'outcome');
  return analyzeOutcome(outcome, factorSeries.map(createVariable)).findings;
}

function measureRate(runTrial) {
  return range(HISTORY_COUNT).filter(runTrial).length / HISTORY_COUNT;
}

test.each([
  'white noise',
  'random walk',
  'shared trend',
  'shared season',
  'shared weekly rhythm',
  'rare event',
])('at most 1 in 10 histories of unrelated parameters has a finding: %s', kind => {
  const createSeries = createGenerators()[kind];
  const rate = measureRate(
    () => listFindings(createSeries(), range(PARAMETER_COUNT).map(createSeries)).length > 0,
  );
  expect(rate).toBeLessThanOrEqual(0.1);
});

test.each([
  ['frequent event', 'white noise'],
  ['frequent event', 'random walk'],
  ['white noise', 'white noise'],
  ['white noise', 'random walk'],
])('a next-day effect of 1 SD is found in at least 9 of 10: %s on %s', (factorKind, kind) => {
  const generators = createGenerators();
  const rate = measureRate(() => {
    const factorValues = generators[factorKind]();
    const baseline = generators[kind]();
    const effect = deviation(baseline);
    const outcomeValues = baseline.map(
      (value, day) => value + effect * (factorValues[day - 1] ?? 0),
    );
    const factorSeries = [factorValues, ...range(PARAMETER_COUNT).map(generators[kind])];
    return listFindings(outcomeValues, factorSeries).some(
      ({ factor, lagDays }) => factor.parameter.id === 0 && lagDays === 1,
    );
  });
  expect(rate).toBeGreaterThanOrEqual(0.9);
});

test('a same-day link to an autocorrelated factor is not repeated for the day before', () => {
  const generators = createGenerators();
  const rate = measureRate(() => {
    const factorValues = generators['random walk']();
    const outcomeValues = generators['white noise']().map(
      (noise, day) => noise + factorValues[day],
    );
    return listFindings(outcomeValues, [factorValues]).some(({ lagDays }) => lagDays === 1);
  });
  expect(rate).toBeLessThanOrEqual(0.1);
});

test('a link that a trend hides is reported with adjusted figures', () => {
  const generators = createGenerators();
  const events = generators['frequent event']();
  const values = generators['white noise']().map((noise, day) => day / 5 + events[day] + noise / 4);
  const [{ isAdjusted, evidence }] = listFindings(values, [events]);
  expect(isAdjusted).toBe(true);
  expect(evidence.withEvent.mean - evidence.withoutEvent.mean).toBeCloseTo(1, 0);
});

test.each([
  ['a constant', () => 70],
  ['a straight line', day => day / 10],
  ['a fixed weekly plan', day => Number(day % 7 < 2)],
])('two copies of %s give no finding', (_, getValue) => {
  expect(listFindings(DAYS.map(getValue), [DAYS.map(getValue)])).toEqual([]);
});
