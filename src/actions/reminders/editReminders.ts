import { reminderTable } from '../../db/tables';
import { ValidationError } from '../../domain/validation';
import { type Reminder, WEEKDAYS } from '../../types';
import type { ActionContext, Undo } from '../actionContext';
import { createId } from '../createId';
import { deleteRecord } from '../deleteRecord';

/** A draft without an `id` is a new reminder. */
export type ReminderDraft = Omit<Reminder, 'id' | 'notificationIds' | 'updatedAt'> & {
  id?: string;
};

export async function saveReminder(
  { store, services }: ActionContext,
  draft: ReminderDraft,
): Promise<void> {
  const weekdays = WEEKDAYS.filter(weekday => draft.weekdays.includes(weekday));
  if (weekdays.length === 0) {
    throw new ValidationError({ code: 'weekdayRequired' }, 'weekdays');
  }
  const updatedAt = services.clock.getNowMs();
  const id = draft.id ?? createId(updatedAt);
  await store.write(db =>
    reminderTable.upsert(db, { ...draft, id, weekdays, notificationIds: [], updatedAt }),
  );
}

export function deleteReminder(context: ActionContext, reminderId: string): Promise<Undo> {
  return deleteRecord(context, reminderTable, reminderId);
}

/** Shows the system's prompt unless it was answered before. The new revision applies the answer. */
export async function requestReminderPermission({ store, services }: ActionContext): Promise<void> {
  const scheduler = services.reminders;
  if (scheduler && (await scheduler.permissionState()) === 'undetermined') {
    await scheduler.requestPermission();
    store.invalidate();
  }
}
