import { getSettings } from '../db/settings';
import { goalTable, parameterTable } from '../db/tables';
import { hasProEntitlement } from '../domain/entitlement';
import { validateGoal } from '../domain/goals';
import { ValidationError } from '../domain/validation';
import type { Goal, Parameter } from '../types';
import type { ActionContext, Undo } from './actionContext';
import { createId } from './createId';
import { assertTypeUnchanged, requireRecord } from './requireRecord';

type GoalDraft = Omit<Goal, 'id' | 'updatedAt'>;

/** Creates a goal, or replaces the one with `goalId`. */
export function saveGoal(
  { store, services }: ActionContext,
  draft: GoalDraft,
  goalId?: string,
): Promise<void> {
  const nowMs = services.clock.getNowMs();
  return store.write(async db => {
    if (!hasProEntitlement(await getSettings(db), nowMs)) {
      throw new ValidationError({ code: 'proRequired' });
    }
    const goal = { ...draft, id: goalId ?? createId(nowMs), updatedAt: nowMs };
    validateGoal(goal, requireRecord(await parameterTable.find(db, goal.parameterId)));
    await goalTable.upsert(db, goal);
  });
}

export function deleteGoal({ store }: ActionContext, goalId: string): Promise<Undo> {
  function restoreGoal(goal: Goal, parameter: Parameter): Promise<void> {
    return store.write(async db => {
      await assertTypeUnchanged(db, parameter);
      await goalTable.upsert(db, goal);
    });
  }

  return store.write(async db => {
    const goal = requireRecord(await goalTable.find(db, goalId));
    const parameter = requireRecord(await parameterTable.find(db, goal.parameterId));
    await goalTable.delete(db, goalId);
    return () => restoreGoal(goal, parameter);
  });
}
