import { replaceNotificationIds } from '../../db/reminders';
import { groupTable, parameterTable, reminderTable } from '../../db/tables';
import { type PlannedReminder, planReminders } from '../../domain/reminderPlan';
import { i18n } from '../../i18n';
import type { ReminderContent, ReminderScheduler } from '../../services/reminders';
import type { SqlExecutor } from '../../services/sql';
import type { ActionContext } from '../actionContext';

export async function loadReminderPlan(db: SqlExecutor): Promise<PlannedReminder[]> {
  const reminders = await reminderTable.list(db);
  if (reminders.length === 0) {
    return [];
  }
  const [parameters, groups] = await Promise.all([parameterTable.list(db), groupTable.list(db)]);
  return planReminders(reminders, parameters, groups);
}

function createContent({ reminder, subject }: PlannedReminder): ReminderContent {
  return {
    title: subject.name,
    body: i18n.t(`reminders.notification.${subject.isYesNo ? 'yesNoBody' : 'body'}`),
    target: { parameterId: reminder.parameterId, groupId: reminder.groupId },
    hasAnswerButtons: subject.isYesNo,
  };
}

/** Keeps the triggers of `scheduler` equal to what the database calls for. */
export function createReminderSync(
  { store, services: { clock } }: ActionContext,
  scheduler: ReminderScheduler,
) {
  let scheduledPlanKey: string | null = null;

  function invalidateSchedule(): void {
    scheduledPlanKey = null;
  }

  async function rebuildSchedule(plan: readonly PlannedReminder[]): Promise<void> {
    await scheduler.cancelExcept(plan.flatMap(({ triggers }) => triggers.map(({ id }) => id)));
    const idsByReminderId = new Map<string, string[]>();
    for (const planned of plan) {
      const { reminder, triggers } = planned;
      try {
        const content = createContent(planned);
        idsByReminderId.set(reminder.id, await scheduler.schedule({ content, triggers }));
      } catch (error) {
        // The other reminders are still scheduled, and the next revision retries this one.
        console.warn(`Cannot schedule reminder ${reminder.id}`, error);
        invalidateSchedule();
      }
    }
    await store.writeSilently(db => replaceNotificationIds(db, idsByReminderId));
  }

  /** Runs on every revision, so it rebuilds only when the plan, permission or UTC offset changed. */
  async function syncSchedule(): Promise<void> {
    const activePlan = (await store.read(loadReminderPlan)).filter(
      ({ status }) => status === 'active',
    );
    const canNotify = activePlan.length > 0 && (await scheduler.permissionState()) === 'granted';
    const plan = canNotify ? activePlan : [];
    const planKey = JSON.stringify([
      clock.getOffsetMinutes(clock.getNowMs()),
      plan.map(planned => [planned.reminder.updatedAt, createContent(planned), planned.triggers]),
    ]);
    if (planKey === scheduledPlanKey) {
      return;
    }
    // Set before the rebuild, so that an invalidation during it is not overwritten.
    scheduledPlanKey = planKey;
    try {
      await rebuildSchedule(plan);
    } catch (error) {
      invalidateSchedule();
      throw error;
    }
  }

  return { syncSchedule, invalidateSchedule };
}
