import { parameterTable, widgetConfigTable } from '../../db/tables';
import type { WidgetConfig } from '../../types';
import type { ActionContext, Undo } from '../actionContext';
import { createId } from '../createId';
import { requireRecord } from '../requireRecord';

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
  return store.write(async db => {
    requireRecord(await parameterTable.find(db, parameterId));
    await widgetConfigTable.upsert(db, config);
  });
}

/** The undo restores the id too, so placed widgets show the setup again. */
export async function deleteWidgetConfig(context: ActionContext, configId: string): Promise<Undo> {
  const deletedConfig = await context.store.write(async db => {
    const config = requireRecord(await widgetConfigTable.find(db, configId));
    await widgetConfigTable.delete(db, configId);
    return config;
  });
  return () => saveWidgetConfig(context, deletedConfig);
}
