import type { RecordTable } from '../db/recordTable';
import { applyOrder } from '../domain/ordering';
import type { ActionContext } from './actionContext';

/** Renumbers `sortField` in `table` so that the records in `orderedIds` have that order. */
export function saveOrder<Entity extends { id: string; updatedAt: number }>(
  { store, services }: ActionContext,
  table: RecordTable<Entity>,
  sortField: keyof Entity,
  orderedIds: readonly string[],
): Promise<void> {
  const updatedAt = services.clock.getNowMs();
  return store.write(async db => {
    for (const [index, record] of applyOrder(await table.list(db), orderedIds).entries()) {
      if (record[sortField] !== index) {
        await table.upsert(db, { ...record, [sortField]: index, updatedAt });
      }
    }
  });
}
