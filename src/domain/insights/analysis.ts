import { rollups, sort } from 'd3-array';
import type { Parameter } from '../../types';
import { listAdjustedValues, TREND_WINDOW_SIZE } from './adjustment';
import { type Association, getResiduals, testAssociation } from './association';
import { compareGroups, correlateValues, type Evidence } from './evidence';
import {
  countMissingDays,
  createObservations,
  type DayPair,
  type Observations,
  pairDays,
} from './pairing';
import type { Variable } from './variables';

// Per outcome. People look at several outcomes, so it is stricter than the usual 5%.
const FAMILYWISE_ERROR_RATE = 0.01;
const LAGS_IN_DAYS = [0, 1];
// Seven weekday means and the slope.
const FITTED_COEFFICIENT_COUNT = 8;

interface Comparison {
  factor: Variable;
  observations: Observations;
  lagDays: number;
  dayPairs: DayPair[];
  missingDayCount: number;
}

type TestedComparison = Comparison & Association;

export interface Finding {
  factor: Pick<Variable, 'parameter' | 'option' | 'isBinary'>;
  /** 0 for the same day, and 1 when the factor is from the day before. */
  lagDays: number;
  evidence: Evidence;
  /** The evidence uses adjusted values, because trend or weekday hide the link in the raw ones. */
  isAdjusted: boolean;
}

export interface Analysis {
  /** Strongest evidence first. */
  findings: Finding[];
  comparedParameters: Parameter[];
  /** Parameters with too few days for any comparison, closest first. */
  shortfalls: { parameter: Parameter; missingDayCount: number }[];
}

function listComparisons(outcome: Variable, factors: readonly Variable[]): Comparison[] {
  const outcomeObservations = createObservations(outcome);
  return factors.flatMap(factor => {
    const observations = createObservations(factor);
    return LAGS_IN_DAYS.map(lagDays => {
      const dayPairs = pairDays(observations, outcomeObservations, lagDays);
      const missingDayCount = countMissingDays(dayPairs, factor, outcome);
      return { factor, observations, lagDays, dayPairs, missingDayCount };
    });
  });
}

function testScores(factorScores: number[], outcomeScores: number[]): Association {
  const count = factorScores.length;
  const degreesOfFreedom = count - count / TREND_WINDOW_SIZE - FITTED_COEFFICIENT_COUNT;
  return testAssociation(factorScores, outcomeScores, degreesOfFreedom);
}

function listScores({ dayPairs }: Comparison, side: 'factor' | 'outcome'): number[] {
  return dayPairs.map(pair => pair[side].score);
}

/** Holm's step-down procedure. The result is in ascending order of p-value. */
function selectSignificant(comparisons: TestedComparison[]): TestedComparison[] {
  const sortedComparisons = sort(comparisons, ({ pValue }) => pValue);
  const firstFailureIndex = sortedComparisons.findIndex(
    ({ pValue }, index) => !(pValue <= FAMILYWISE_ERROR_RATE / (comparisons.length - index)),
  );
  return firstFailureIndex === -1
    ? sortedComparisons
    : sortedComparisons.slice(0, firstFailureIndex);
}

/** A factor that resembles itself from day to day shows a link at one lag at the other lag too. */
function isExplainedByOtherLag(comparison: TestedComparison, other: TestedComparison): boolean {
  if (other.factor !== comparison.factor) {
    return false;
  }
  const otherScores = comparison.dayPairs.map(
    ({ day }) => other.observations.get(day - other.lagDays)?.score ?? 0,
  );
  const { pValue, direction } = testScores(
    getResiduals(otherScores, listScores(comparison, 'factor')),
    getResiduals(otherScores, listScores(comparison, 'outcome')),
  );
  return pValue > FAMILYWISE_ERROR_RATE || direction !== comparison.direction;
}

function createEvidence(
  { factor, dayPairs }: Comparison,
  outcome: Variable,
  isAdjusted: boolean,
): Evidence {
  function listValues({ days, values, isBinary }: Variable, side: 'factor' | 'outcome'): number[] {
    const series = isAdjusted && !isBinary ? listAdjustedValues(days, values) : values;
    return dayPairs.map(pair => series[pair[side].index] ?? 0);
  }

  const factorValues = listValues(factor, 'factor');
  const outcomeValues = listValues(outcome, 'outcome');
  if (factor.isBinary) {
    return compareGroups(factorValues, outcomeValues, outcome.isBinary);
  }
  return outcome.isBinary
    ? compareGroups(outcomeValues, factorValues, false)
    : correlateValues(factorValues, outcomeValues);
}

/** Prefers raw figures, and gives no finding unless the interval agrees with the test. */
function createFinding(comparison: TestedComparison, outcome: Variable): Finding | null {
  const { factor, lagDays, direction } = comparison;
  for (const isAdjusted of [false, true]) {
    const evidence = createEvidence(comparison, outcome, isAdjusted);
    if (direction > 0 ? evidence.lowerBound > 0 : evidence.upperBound < 0) {
      return { factor, lagDays, evidence, isAdjusted };
    }
  }
  return null;
}

/** Finds the `factors` that go with `outcome`. docs/insights.md describes the method. */
export function analyzeOutcome(outcome: Variable, factors: readonly Variable[]): Analysis {
  const comparisons = listComparisons(outcome, factors);
  const significantComparisons = selectSignificant(
    comparisons
      .filter(({ missingDayCount }) => missingDayCount === 0)
      .map(comparison => ({
        ...comparison,
        ...testScores(listScores(comparison, 'factor'), listScores(comparison, 'outcome')),
      })),
  );
  const findings = significantComparisons
    .filter((comparison, index) => {
      const strongerComparisons = significantComparisons.slice(0, index);
      return !strongerComparisons.some(other => isExplainedByOtherLag(comparison, other));
    })
    .flatMap(comparison => createFinding(comparison, outcome) ?? []);
  const coverage = rollups(
    comparisons,
    parameterComparisons => Math.min(...parameterComparisons.map(item => item.missingDayCount)),
    ({ factor }) => factor.parameter,
  ).map(([parameter, missingDayCount]) => ({ parameter, missingDayCount }));
  return {
    findings,
    comparedParameters: coverage
      .filter(({ missingDayCount }) => missingDayCount === 0)
      .map(({ parameter }) => parameter),
    shortfalls: sort(
      coverage.filter(({ missingDayCount }) => missingDayCount > 0),
      ({ missingDayCount }) => missingDayCount,
    ),
  };
}
