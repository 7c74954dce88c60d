import { rollups, sort } from 'd3-array';
import { corrcoeff, mean, normal, rank, studentt, variance, welchDof } from 'jstat';
import { getVarianceInflation } from './association';

const UPPER_QUANTILE = 0.975;
const BIN_COUNT = 4;

/** A 95% confidence interval. */
interface ConfidenceInterval {
  lowerBound: number;
  upperBound: number;
}

export interface DayGroup {
  mean: number;
  values: number[];
}

/** The interval is that of the mean with the event minus the mean without it. */
export interface GroupEvidence extends ConfidenceInterval {
  kind: 'groups';
  withEvent: DayGroup;
  withoutEvent: DayGroup;
}

export interface CorrelationEvidence extends ConfidenceInterval {
  kind: 'correlation';
  /** Pearson's r. */
  correlation: number;
  factorValues: number[];
  outcomeValues: number[];
}

export type Evidence = GroupEvidence | CorrelationEvidence;

function clampMagnitude(value: number, maxMagnitude: number): number {
  return Math.min(Math.max(value, -maxMagnitude), maxMagnitude);
}

/** Splits `values` by the 1 or 0 in `events`. With `isShare`, `values` are 1 or 0 too. */
export function compareGroups(events: number[], values: number[], isShare: boolean): GroupEvidence {
  const withEvent = values.filter((_, index) => events[index] === 1);
  const withoutEvent = values.filter((_, index) => events[index] === 0);
  // Agresti and Caffo's added yes and no keep the interval of a share of 0% or 100% from collapsing.
  const pseudoValues = isShare ? [0, 1] : [];
  const first = [...withEvent, ...pseudoValues];
  const second = [...withoutEvent, ...pseudoValues];
  const squaredError =
    variance(first, true) / first.length + variance(second, true) / second.length;
  const standardError = Math.sqrt(squaredError * getVarianceInflation(events, values));
  // Welch's degrees of freedom are NaN for two constant groups.
  const margin = studentt.inv(UPPER_QUANTILE, welchDof(first, second) || 1) * standardError;
  const difference = mean(first) - mean(second);
  const maxMagnitude = isShare ? 1 : Infinity;
  return {
    kind: 'groups',
    withEvent: { mean: mean(withEvent), values: withEvent },
    withoutEvent: { mean: mean(withoutEvent), values: withoutEvent },
    lowerBound: clampMagnitude(difference - margin, maxMagnitude),
    upperBound: clampMagnitude(difference + margin, maxMagnitude),
  };
}

/** Pearson's r with Fisher's interval on the effective number of observations. */
export function correlateValues(
  factorValues: number[],
  outcomeValues: number[],
): CorrelationEvidence {
  const correlation = clampMagnitude(corrcoeff(factorValues, outcomeValues), 1);
  const effectiveCount = factorValues.length / getVarianceInflation(factorValues, outcomeValues);
  const margin = normal.inv(UPPER_QUANTILE, 0, 1) / Math.sqrt(Math.max(effectiveCount - 3, 1));
  return {
    kind: 'correlation',
    correlation,
    factorValues,
    outcomeValues,
    lowerBound: Math.tanh(Math.atanh(correlation) - margin),
    upperBound: Math.tanh(Math.atanh(correlation) + margin),
  };
}

/** The means of factor and outcome in each quarter of the factor's values, in ascending order. */
export function listBinnedMeans({ factorValues, outcomeValues }: CorrelationEvidence) {
  const points = rank(factorValues).map((factorRank, index) => ({
    binIndex: Math.ceil((factorRank * BIN_COUNT) / factorValues.length),
    factor: factorValues[index] ?? 0,
    outcome: outcomeValues[index] ?? 0,
  }));
  const bins = rollups(
    points,
    binPoints => ({
      factorMean: mean(binPoints.map(({ factor }) => factor)),
      outcomeMean: mean(binPoints.map(({ outcome }) => outcome)),
    }),
    ({ binIndex }) => binIndex,
  );
  return sort(bins, ([binIndex]) => binIndex).map(([, means]) => means);
}
