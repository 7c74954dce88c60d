import type { Fraction } from 'fraction.js';
import type { Bucket, DayNumber, DayRange, DaySummary, Goal, Parameter, Weekday } from '../types';
import { getAggregate, groupIntoBuckets } from './aggregation';
import { convertToFraction, roundHalfAwayFromZero } from './decimal';
import { TYPE_CAPABILITIES } from './parameterTypes';
import { addPeriods, containsDay, getPeriodRange } from './periods';
import { parseIsoDate } from './time';
import { ValidationError } from './validation';

export const GOAL_STATUSES = ['running', 'upcoming', 'paused', 'ended'] as const;
export type GoalStatus = (typeof GOAL_STATUSES)[number];

/** `pending` is an at-least goal that is below its target while the period is still running. */
export type GoalOutcome = 'met' | 'missed' | 'pending' | 'empty';

/** The result of one period, clipped to the goal's dates. */
export interface GoalProgress extends Bucket {
  outcome: GoalOutcome;
  /** A whole number that may exceed 100; `null` for an empty period or an at-most goal. */
  percent: number | null;
  /** The filled part of a bar, from 0 to 1. */
  ratio: number;
}

interface GoalCalendar {
  today: DayNumber;
  weekStart: Weekday;
}

export function canHaveGoal(parameter: Parameter): boolean {
  return TYPE_CAPABILITIES[parameter.type].isNumeric && !parameter.archived;
}

export function validateGoal(goal: Goal, parameter: Parameter): void {
  if (!canHaveGoal(parameter)) {
    throw new ValidationError({ code: 'goalUnsupported' });
  }
  if (goal.comparison === 'atLeast' && goal.target <= 0) {
    throw new ValidationError({ code: 'targetNotPositive' }, 'value');
  }
  if (goal.endDate !== null && goal.endDate < goal.startDate) {
    throw new ValidationError({ code: 'endBeforeStart' }, 'endDate');
  }
}

export function getGoalStatus(goal: Goal, today: DayNumber): GoalStatus {
  if (goal.endDate !== null && parseIsoDate(goal.endDate) < today) {
    return 'ended';
  }
  if (!goal.active) {
    return 'paused';
  }
  return parseIsoDate(goal.startDate) > today ? 'upcoming' : 'running';
}

/** The days of the goal's last `periodCount` periods up to the current one, within its dates. */
export function getRecentGoalRange(
  goal: Goal,
  periodCount: number,
  { today, weekStart }: GoalCalendar,
): DayRange {
  const goalEndDay = goal.endDate === null ? Infinity : parseIsoDate(goal.endDate);
  const lastPeriod = getPeriodRange(Math.min(today, goalEndDay), goal.period, weekStart);
  const firstDay = addPeriods(lastPeriod.startDay, goal.period, 1 - periodCount);
  return {
    startDay: Math.max(firstDay, parseIsoDate(goal.startDate)),
    endDay: Math.min(lastPeriod.endDay, goalEndDay),
  };
}

/** Rounds to a whole percentage, except that a value below `target` never reaches 100. */
function getPercentOfTarget(value: Fraction, target: Fraction): number {
  const percent = roundHalfAwayFromZero(value.div(target).mul(100), 0).valueOf();
  return value.lt(target) ? Math.min(percent, 99) : percent;
}

function evaluatePeriod(
  goal: Goal,
  value: Fraction | null,
  isCurrent: boolean,
): Omit<GoalProgress, keyof Bucket> {
  if (value === null) {
    return { outcome: 'empty', percent: null, ratio: 0 };
  }
  const target = convertToFraction(goal.target);
  const percent = target.gt(0) ? getPercentOfTarget(value, target) : null;
  const ratio = percent === null ? 1 : Math.min(Math.max(percent / 100, 0), 1);
  if (goal.comparison === 'atMost') {
    return { outcome: value.lte(target) ? 'met' : 'missed', percent: null, ratio };
  }
  const unmetOutcome = isCurrent ? 'pending' : 'missed';
  return { outcome: value.gte(target) ? 'met' : unmetOutcome, percent, ratio };
}

/** One result per period of `range`, oldest first. `days` must be in ascending order. */
export function evaluateGoal(
  goal: Goal,
  parameter: Parameter,
  days: readonly DaySummary[],
  range: DayRange,
  { today, weekStart }: GoalCalendar,
): GoalProgress[] {
  return groupIntoBuckets(days, range, goal.period, weekStart).map(bucket => ({
    ...bucket,
    ...evaluatePeriod(
      goal,
      getAggregate(bucket.summary, parameter.aggregation),
      containsDay(bucket, today),
    ),
  }));
}

/** Consecutive met periods at the end of `periods`. An undecided current period is skipped. */
export function countGoalStreak(periods: readonly GoalProgress[], today: DayNumber): number {
  const decidedPeriods = periods.filter(
    period => !containsDay(period, today) || ['met', 'missed'].includes(period.outcome),
  );
  const lastUnmetIndex = decidedPeriods.findLastIndex(period => period.outcome !== 'met');
  return decidedPeriods.length - 1 - lastUnmetIndex;
}
