import { listDaySummaries } from '../db/daySummaries';
import { goalTable } from '../db/tables';
import {
  canHaveGoal,
  countGoalStreak,
  evaluateGoal,
  getGoalStatus,
  getRecentGoalRange,
  type GoalProgress,
  type GoalStatus,
} from '../domain/goals';
import type { SqlExecutor } from '../services/sql';
import type { Goal, Parameter } from '../types';
import type { Catalog } from './catalog';

export const RECENT_PERIOD_COUNT = 7;
const STREAK_WINDOW_GROWTH = 8;

type GoalScope = Pick<Catalog, 'isPro' | 'today' | 'settings' | 'parameters'>;

interface VisibleGoal {
  goal: Goal;
  parameter: Parameter;
  status: GoalStatus;
}

export interface RunningGoal extends VisibleGoal {
  /** The current period. */
  progress: GoalProgress;
}

export interface GoalHistory extends VisibleGoal {
  /** Oldest first. Empty for an upcoming or a paused goal. */
  recentPeriods: GoalProgress[];
  streak: number;
}

/** A free user's goals and those of archived parameters are hidden and kept. */
async function listVisibleGoals(
  db: SqlExecutor,
  { isPro, parameters, today }: GoalScope,
  parameterId: string | undefined,
): Promise<VisibleGoal[]> {
  const goals = isPro ? await goalTable.list(db) : [];
  return parameters
    .filter(canHaveGoal)
    .filter(parameter => parameterId === undefined || parameter.id === parameterId)
    .flatMap(parameter =>
      goals
        .filter(goal => goal.parameterId === parameter.id)
        .map(goal => ({ goal, parameter, status: getGoalStatus(goal, today) })),
    );
}

async function loadRecentPeriods(
  db: SqlExecutor,
  { today, settings }: GoalScope,
  { goal, parameter }: VisibleGoal,
  periodCount: number,
): Promise<GoalProgress[]> {
  const calendar = { today, weekStart: settings.weekStart };
  const range = getRecentGoalRange(goal, periodCount, calendar);
  const days = await listDaySummaries(db, parameter.id, range);
  return evaluateGoal(goal, parameter, days, range, calendar);
}

/** The current period of each running goal of one parameter, or of all without `parameterId`. */
export async function loadRunningGoals(
  db: SqlExecutor,
  scope: GoalScope,
  parameterId?: string,
): Promise<RunningGoal[]> {
  const visibleGoals = await listVisibleGoals(db, scope, parameterId);
  const results = await Promise.all(
    visibleGoals
      .filter(({ status }) => status === 'running')
      .map(async visibleGoal => {
        const periods = await loadRecentPeriods(db, scope, visibleGoal, 1);
        return periods.map(progress => ({ ...visibleGoal, progress }));
      }),
  );
  return results.flat();
}

/** Reads further back only while the streak reaches the oldest loaded period. */
async function loadGoalHistory(
  db: SqlExecutor,
  scope: GoalScope,
  visibleGoal: VisibleGoal,
  periodCount: number,
): Promise<GoalHistory> {
  const periods = await loadRecentPeriods(db, scope, visibleGoal, periodCount);
  const streak = countGoalStreak(periods, scope.today);
  if (periods.length === periodCount && streak >= periodCount - 1) {
    return loadGoalHistory(db, scope, visibleGoal, periodCount * STREAK_WINDOW_GROWTH);
  }
  return { ...visibleGoal, recentPeriods: periods.slice(-RECENT_PERIOD_COUNT), streak };
}

/** Every visible goal of one parameter, or of all without `parameterId`. */
export async function loadGoalHistories(
  db: SqlExecutor,
  scope: GoalScope,
  parameterId?: string,
): Promise<GoalHistory[]> {
  const visibleGoals = await listVisibleGoals(db, scope, parameterId);
  return Promise.all(
    visibleGoals.map(visibleGoal =>
      visibleGoal.status === 'running' || visibleGoal.status === 'ended'
        ? loadGoalHistory(db, scope, visibleGoal, RECENT_PERIOD_COUNT)
        : { ...visibleGoal, recentPeriods: [], streak: 0 },
    ),
  );
}
