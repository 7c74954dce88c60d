import type { RecordTable } from '../db/recordTable';
import type { ActionContext, Undo } from './actionContext';
import { requireRecord } from './requireRecord';

/** The undo restores the record unchanged, so that a newer version in a backup still replaces it. */
export function deleteRecord<Entity>(
  { store }: ActionContext,
  table: RecordTable<Entity>,
  recordId: string,
): Promise<Undo> {
  return store.write(async db => {
    const record = requireRecord(await table.find(db, recordId));
    await table.delete(db, recordId);
    return () => store.write(undoDb => table.upsert(undoDb, record));
  });
}
