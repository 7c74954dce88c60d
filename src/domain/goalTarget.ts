import type { Fraction } from 'fraction.js';
import type { Goal, Parameter } from '../types';
import { isCountAggregation } from './aggregation';
import { convertToFraction, MAX_DECIMALS } from './decimal';
import { type NumberRules, parseNumberField, RATINGS, validateNumber } from './entryValue';
import type { NumberMarks } from './numberInput';
import type { ValueType } from './parameterTypes';

/** What a goal's target measures. It follows from the parameter's type and aggregation. */
type TargetKind = 'amount' | 'duration' | 'count' | 'share' | 'yesOrNo';

export function getTargetKind(parameter: ValueType & Pick<Parameter, 'aggregation'>): TargetKind {
  const { type, aggregation, duration } = parameter;
  if (isCountAggregation(parameter, aggregation)) {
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

function getTargetRules(parameter: Parameter): NumberRules {
  const kind = getTargetKind(parameter);
  if (kind === 'share') {
    return { min: 0, max: 100, decimals: 0, duration: false };
  }
  const isOnRatingScale =
    parameter.type === 'rating' && kind === 'amount' && parameter.aggregation !== 'sum';
  return {
    min: kind === 'count' || parameter.type === 'rating' ? 0 : null,
    max: isOnRatingScale ? Math.max(...RATINGS) : null,
    decimals: getTargetDecimals(parameter),
    duration: kind === 'duration',
  };
}

/** A share is typed as a percentage. A yes-or-no target is not typed: `comparison` implies it. */
export function parseGoalTarget(
  text: string,
  parameter: Parameter,
  comparison: Goal['comparison'],
  marks: NumberMarks,
): number {
  const kind = getTargetKind(parameter);
  if (kind === 'yesOrNo') {
    return comparison === 'atLeast' ? 1 : 0;
  }
  const rules = getTargetRules(parameter);
  const typedTarget = validateNumber(parseNumberField(text, rules.duration, marks), rules);
  return kind === 'share' ? typedTarget / 100 : typedTarget;
}

/** The number that `parseGoalTarget` reads back as `target`. */
export function getTypedTarget(target: number, parameter: Parameter): number {
  return getTargetKind(parameter) === 'share'
    ? convertToFraction(target).mul(100).valueOf()
    : target;
}
