import type { Fraction } from 'fraction.js';
import type { Goal, Parameter } from '../types';
import { convertToFraction, MAX_DECIMALS } from './decimal';

/** What a goal's target measures. It follows from the parameter's type and aggregation. */
export type TargetKind = 'amount' | 'duration' | 'count' | 'share' | 'yesOrNo';

export function getTargetKind({ type, aggregation, duration }: Parameter): TargetKind {
  if (aggregation === 'count' || (type === 'boolean' && aggregation === 'sum')) {
    return 'count';
  }
  if (type === 'boolean') {
    return aggregation === 'avg' ? 'share' : 'yesOrNo';
  }
  return duration ? 'duration' : 'amount';
}

/** The number of decimal places in which the aggregate of `parameter` is shown. */
function getTargetDecimals(parameter: Parameter): number {
  if (['duration', 'count'].includes(getTargetKind(parameter))) {
    return 0;
  }
  return parameter.aggregation === 'avg' ? Math.max(2, parameter.decimals) : MAX_DECIMALS;
}

/** The distance from `value` to the target, rounded up so that it is never shown as 0. */
export function getDistanceToTarget(goal: Goal, parameter: Parameter, value: Fraction): Fraction {
  return value.sub(convertToFraction(goal.target)).abs().ceil(getTargetDecimals(parameter));
}
