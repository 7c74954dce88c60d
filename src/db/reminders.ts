import type { SqlExecutor } from '../services/sql';

/** Empties the `notificationIds` of all other reminders, and leaves `updatedAt` unchanged. */
export async function replaceNotificationIds(
  db: SqlExecutor,
  idsByReminderId: ReadonlyMap<string, string[]>,
): Promise<void> {
  await db.execute(
    `UPDATE reminders SET notificationIds =
       coalesce((SELECT value FROM json_each(?) WHERE key = reminders.id), '[]')`,
    [JSON.stringify(Object.fromEntries(idsByReminderId))],
  );
}
