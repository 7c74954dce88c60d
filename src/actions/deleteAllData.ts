import { recreateSchema } from '../db/schema';
import { getSettings, updateSettings } from '../db/settings';
import type { ActionContext } from './actionContext';

/**
 * Clears what lives outside the tables and resolves to whether it succeeded. After a failure or an
 * interruption `erasePending` stays set, and the next start calls this again.
 */
export async function finishErase({ store, services }: ActionContext): Promise<boolean> {
  try {
    await Promise.all([
      services.flags.clear(),
      services.files.deleteTemporaryFiles(),
      services.reminders?.cancelAll(),
      services.widgets?.clear(),
      // VACUUM returns the zeroed pages to the file system; it cannot run in a transaction.
      store.read(db => db.execute('VACUUM')),
    ]);
    await store.writeSilently(db => updateSettings(db, { erasePending: false }));
    return true;
  } catch (error) {
    console.warn('Cannot finish the erase', error);
    return false;
  }
}

/** Erases everything except the purchase state, and resolves to the result of `finishErase`. */
export async function deleteAllData(context: ActionContext): Promise<boolean> {
  await context.store.write(async db => {
    const { proActive, proCheckedAt } = await getSettings(db);
    await recreateSchema(db);
    await updateSettings(db, { proActive, proCheckedAt, erasePending: true });
  });
  return finishErase(context);
}
