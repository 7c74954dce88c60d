import type { TFunction } from 'i18next';
import { getAggregate, isTotalAggregation } from '../domain/aggregation';
import type { GoalProgress } from '../domain/goals';
import { getDistanceToTarget, getTargetKind } from '../domain/goalTarget';
import type { Goal, Parameter } from '../types';
import type { NumberFormatter } from './numberFormat';
import { createValueFormatter, EMPTY_VALUE, joinCaption, joinValue } from './valueFormat';

interface GoalInPeriod {
  goal: Goal;
  parameter: Parameter;
  progress: GoalProgress;
}

export function createGoalFormatter(numbers: NumberFormatter, t: TFunction) {
  const { formatAggregate } = createValueFormatter(numbers, t);

  /** "At least 2,000 ml a day" or "Weekly average at most 72 kg". */
  function formatGoalRule(
    goal: Pick<Goal, 'comparison' | 'target' | 'period'>,
    parameter: Parameter,
  ): string {
    const { aggregation } = parameter;
    const target = joinValue(formatAggregate(parameter, goal.target));
    const period = t(`goals.periodNouns.${goal.period}`);
    if (getTargetKind(parameter) === 'yesOrNo') {
      return t('goals.rule.yesOrNo', { target, period });
    }
    if (isTotalAggregation(aggregation)) {
      return t(`goals.rule.total.${goal.comparison}`, { target, period });
    }
    const method = parameter.type === 'boolean' ? 'share' : aggregation;
    return t(`goals.rule.level.${goal.comparison}`, {
      target,
      period: t(`goals.periodAdjectives.${goal.period}`),
      method: t(`goals.methods.${method}`),
    });
  }

  /** "75%" for an at-least goal, "Met" or "Over" for an at-most goal, and "—" without entries. */
  function formatGoalResult({ percent, outcome }: GoalProgress): string {
    if (outcome === 'empty') {
      return EMPTY_VALUE.text;
    }
    if (percent !== null) {
      return numbers.formatPercent(percent / 100);
    }
    return t(outcome === 'met' ? 'goals.outcomes.met' : 'goals.over');
  }

  /** The line of a dashboard card: "Today · 75% of 2,000" or "This week · within 14". */
  function formatGoalLine({ goal, parameter, progress }: GoalInPeriod): string {
    const target = formatAggregate(parameter, goal.target).text;
    const period = t(`format.currentPeriod.${goal.period}`);
    if (progress.outcome === 'empty') {
      return joinCaption(period, t(`goals.line.${goal.comparison}`, { target }));
    }
    if (getTargetKind(parameter) === 'yesOrNo') {
      return joinCaption(period, t(`goals.line.${progress.outcome === 'met' ? 'met' : 'unmet'}`));
    }
    if (progress.percent !== null) {
      const percent = formatGoalResult(progress);
      return joinCaption(period, t('goals.line.percent', { percent, target }));
    }
    const position = progress.outcome === 'met' ? 'within' : 'over';
    return joinCaption(period, t(`goals.line.${position}`, { target }));
  }

  /** What is left or over: "500 ml to go" or "Goal met · 2 left". */
  function formatGoalDistance({ goal, parameter, progress }: GoalInPeriod): string {
    const value = getAggregate(progress.summary, parameter.aggregation);
    if (value === null) {
      return t('goals.distance.empty');
    }
    const isMet = progress.outcome === 'met';
    const distance = getDistanceToTarget(goal, parameter, value);
    if (distance.equals(0) || getTargetKind(parameter) === 'yesOrNo') {
      return t(isMet ? 'goals.distance.met' : 'goals.distance.unmet');
    }
    const formatted = formatAggregate(parameter, distance);
    // "of 5" describes a rating, not a difference between ratings.
    const amount = parameter.type === 'rating' ? formatted.text : joinValue(formatted);
    return t(`goals.distance.${goal.comparison}.${isMet ? 'met' : 'unmet'}`, { amount });
  }

  return { formatGoalRule, formatGoalResult, formatGoalLine, formatGoalDistance };
}
