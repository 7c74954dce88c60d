import { covariance, deviation, studentt, sumsqrd, variance } from 'jstat';

type Vector = readonly number[];

const MAX_AUTOCORRELATION_LAG = 21;

export interface Association {
  /** Two-sided. */
  pValue: number;
  /** 1 when the series rise together, -1 when they move apart, and 0 when one is constant. */
  direction: number;
}

/** The least-squares slope of `y` on `x`; 0 when `x` is constant. */
export function getSlope(x: Vector, y: Vector): number {
  const xVariance = variance(x, true);
  return xVariance > 0 ? covariance(x, y) / xVariance : 0;
}

/** What remains of `y` after its least-squares line on `x`. */
export function getResiduals(x: Vector, y: Vector): number[] {
  const slope = getSlope(x, y);
  const xDeviations = deviation(x);
  return deviation(y).map((yDeviation, index) => yDeviation - slope * (xDeviations[index] ?? 0));
}

function sumLaggedProducts(values: Vector, lag: number): number {
  let total = 0;
  for (let index = lag; index < values.length; index++) {
    total += (values[index] ?? 0) * (values[index - lag] ?? 0);
  }
  return total;
}

/** Bartlett's formula: how many observations of `x` and `y` are worth one independent pair. */
export function getVarianceInflation(x: Vector, y: Vector): number {
  const xDeviations = deviation(x);
  const yDeviations = deviation(y);
  const multiplyAutocovariances = (lag: number) =>
    sumLaggedProducts(xDeviations, lag) * sumLaggedProducts(yDeviations, lag);
  let total = 0;
  for (let lag = 1; lag <= Math.min(MAX_AUTOCORRELATION_LAG, x.length / 4); lag++) {
    total += multiplyAutocovariances(lag);
  }
  return total > 0 ? 1 + (2 * total) / multiplyAutocovariances(0) : 1;
}

/**
 * A t-test of the slope of `y` on `x`. The variance is the larger of the classical estimate and
 * White's, so that a few coinciding rare events do not pass, times Bartlett's inflation.
 */
function testSlope(x: Vector, y: Vector, degreesOfFreedom: number): Association {
  const slope = getSlope(x, y);
  if (slope === 0) {
    return { pValue: 1, direction: 0 };
  }
  const xDeviations = deviation(x);
  const residuals = getResiduals(x, y);
  const scores = residuals.map((residual, index) => residual * (xDeviations[index] ?? 0));
  const xSumOfSquares = sumsqrd(xDeviations);
  const classicalVariance = sumsqrd(residuals) / degreesOfFreedom / xSumOfSquares;
  const robustVariance = (sumsqrd(scores) * x.length) / degreesOfFreedom / xSumOfSquares ** 2;
  const inflation = getVarianceInflation(x, y);
  const standardError = Math.sqrt(Math.max(classicalVariance, robustVariance) * inflation);
  const pValue =
    standardError > 0
      ? 2 * studentt.cdf(-Math.abs(slope) / standardError, degreesOfFreedom / inflation)
      : 0;
  return { pValue, direction: Math.sign(slope) };
}

/** Tests the slope after a Cochrane–Orcutt step, which removes what each day inherits from the last. */
export function testAssociation(x: Vector, y: Vector, degreesOfFreedom: number): Association {
  const residuals = getResiduals(x, y);
  const sumOfSquares = sumsqrd(residuals);
  const autocorrelation = sumOfSquares > 0 ? sumLaggedProducts(residuals, 1) / sumOfSquares : 0;
  const whitenSeries = (values: Vector) =>
    values.map((value, index) => value - Math.max(0, autocorrelation) * (values[index - 1] ?? 0));
  return testSlope(whitenSeries(x), whitenSeries(y), degreesOfFreedom);
}
