import { dashboardCardTable } from '../db/tables';
import type { CardDraft } from '../domain/dashboardCards';
import { getNextSortKey } from '../domain/ordering';
import type { SqlExecutor } from '../services/sql';
import type { ActionContext, Undo } from './actionContext';
import { createId } from './createId';
import { deleteRecord } from './deleteRecord';
import { requireRecord } from './requireRecord';
import { saveOrder } from './saveOrder';

/** Stores `draft` inside the caller's transaction. A new card goes last. */
export async function upsertCard(
  db: SqlExecutor,
  { id, parameterId, kind, period }: CardDraft,
  nowMs: number,
): Promise<void> {
  const cards = await dashboardCardTable.list(db);
  const identity =
    id === undefined
      ? { id: createId(nowMs), position: getNextSortKey(cards.map(card => card.position)) }
      : requireRecord(cards.find(card => card.id === id));
  await dashboardCardTable.upsert(db, { ...identity, parameterId, kind, period, updatedAt: nowMs });
}

export function saveCard({ store, services }: ActionContext, draft: CardDraft): Promise<void> {
  return store.write(db => upsertCard(db, draft, services.clock.getNowMs()));
}

export function deleteCard(context: ActionContext, cardId: string): Promise<Undo> {
  return deleteRecord(context, dashboardCardTable, cardId);
}

export function reorderCards(context: ActionContext, orderedIds: readonly string[]): Promise<void> {
  return saveOrder(context, dashboardCardTable, 'position', orderedIds);
}
