import { widgetConfigTable } from '../../db/tables';
import type { WidgetConfig } from '../../types';
import type { ActionContext, Undo } from '../actionContext';
import { createId } from '../createId';
import { deleteRecord } from '../deleteRecord';

export interface WidgetDraft extends Pick<WidgetConfig, 'parameterId' | 'display'> {
  /** Absent for a new setup. */
  id?: string;
}

export function saveWidgetConfig(
  { store, services }: ActionContext,
  { id, parameterId, display }: WidgetDraft,
): Promise<void> {
  const updatedAt = services.clock.getNowMs();
  const config = { id: id ?? createId(updatedAt), parameterId, display, updatedAt };
  return store.write(db => widgetConfigTable.upsert(db, config));
}

export function deleteWidgetConfig(context: ActionContext, configId: string): Promise<Undo> {
  return deleteRecord(context, widgetConfigTable, configId);
}
