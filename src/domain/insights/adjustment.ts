import { rollup } from 'd3-array';
import { mean, sumsqrd } from 'jstat';
import type { DayNumber } from '../../types';
import { getWeekday } from '../time';
import { getSlope } from './association';

// Odd, so that it has a centre, and whole weeks, so that a weekly rhythm stays out of the trend.
export const TREND_WINDOW_SIZE = 21;
// A series that keeps less of its variance follows the weekday, like a fixed training plan.
const MIN_RESIDUAL_SHARE = 0.05;
const ROUNDING_TOLERANCE = 1e-12;

/** Subtracts from each value a line fitted to the TREND_WINDOW_SIZE nearest observations. */
function removeTrend(days: readonly DayNumber[], values: readonly number[]): number[] {
  const lastStartIndex = Math.max(0, values.length - TREND_WINDOW_SIZE);
  return values.map((value, index) => {
    const startIndex = Math.min(Math.max(0, index - (TREND_WINDOW_SIZE - 1) / 2), lastStartIndex);
    const windowDays = days.slice(startIndex, startIndex + TREND_WINDOW_SIZE);
    const windowValues = values.slice(startIndex, startIndex + TREND_WINDOW_SIZE);
    const dayOffset = (days[index] ?? 0) - mean(windowDays);
    return value - mean(windowValues) - getSlope(windowDays, windowValues) * dayOffset;
  });
}

function removeWeekdayMeans(days: readonly DayNumber[], values: readonly number[]): number[] {
  const points = values.map((value, index) => ({ value, weekday: getWeekday(days[index] ?? 0) }));
  const meansByWeekday = rollup(
    points,
    weekdayPoints => mean(weekdayPoints.map(({ value }) => value)),
    ({ weekday }) => weekday,
  );
  return points.map(({ value, weekday }) => value - (meansByWeekday.get(weekday) ?? 0));
}

/** The day-to-day part of a series; all zeros where trend and weekday explain it. */
export function removeTrendAndWeekdays(
  days: readonly DayNumber[],
  values: readonly number[],
): number[] {
  const detrendedValues = removeTrend(days, values);
  const residuals = removeWeekdayMeans(days, detrendedValues);
  const minSumOfSquares = MIN_RESIDUAL_SHARE * sumsqrd(detrendedValues) + ROUNDING_TOLERANCE;
  return sumsqrd(residuals) > minSumOfSquares ? residuals : residuals.map(() => 0);
}

/** `values` without their trend and weekday means, around their overall mean. */
export function listAdjustedValues(
  days: readonly DayNumber[],
  values: readonly number[],
): number[] {
  const overallMean = mean(values);
  return removeTrendAndWeekdays(days, values).map(residual => overallMean + residual);
}
