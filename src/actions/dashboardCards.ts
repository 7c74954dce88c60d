import { dashboardCardTable, parameterTable } from '../db/tables';
import type { CardDraft } from '../domain/dashboardCards';
import { getNextSortKey } from '../domain/ordering';
import type { SqlExecutor } from '../services/sql';
import type { DashboardCard } from '../types';
import type { ActionContext, Undo } from './actionContext';
import { createId } from './createId';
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

function restoreCard({ store }: ActionContext, card: DashboardCard): Promise<void> {
  return store.write(async db => {
    requireRecord(await parameterTable.find(db, card.parameterId));
    await dashboardCardTable.upsert(db, card);
  });
}

export function deleteCard(context: ActionContext, cardId: string): Promise<Undo> {
  return context.store.write(async db => {
    const card = requireRecord(await dashboardCardTable.find(db, cardId));
    await dashboardCardTable.delete(db, cardId);
    return () => restoreCard(context, card);
  });
}

export function reorderCards(context: ActionContext, orderedIds: readonly string[]): Promise<void> {
  return saveOrder(context, dashboardCardTable, 'position', orderedIds);
}
