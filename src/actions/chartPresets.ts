import { sort } from 'd3-array';
import { chartPresetTable, parameterTable } from '../db/tables';
import {
  type ChartConfig,
  listChartParameters,
  resolveLegendPosition,
} from '../domain/chartConfig';
import { TEXT_LIMITS } from '../domain/text';
import { validateOptionalText } from '../domain/validation';
import type { SqlExecutor } from '../services/sql';
import type { ChartPreset } from '../types';
import type { ActionContext, Undo } from './actionContext';
import { createId } from './createId';
import { requireRecord } from './requireRecord';

type PresetDraft = ChartConfig & Pick<ChartPreset, 'id' | 'name'>;

/** Leaves out deleted parameters, because no foreign key covers a preset's `parameterIds`. */
async function upsertPreset(db: SqlExecutor, draft: PresetDraft, updatedAt: number): Promise<void> {
  const parameters = listChartParameters(draft, await parameterTable.list(db));
  requireRecord(parameters[0]);
  await chartPresetTable.upsert(db, {
    ...draft,
    parameterIds: parameters.map(({ id }) => id),
    colors: parameters.map(({ color }) => color),
    legendPosition: resolveLegendPosition(draft),
    updatedAt,
  });
}

function restorePreset({ store, services }: ActionContext, preset: ChartPreset): Promise<void> {
  return store.write(db => upsertPreset(db, preset, services.clock.getNowMs()));
}

/** Overwrites the preset `presetId`, or adds one when it is `null`. */
export function saveChartPreset(
  context: ActionContext,
  config: ChartConfig,
  nameText: string,
  presetId: string | null,
): Promise<{ id: string; undo: Undo }> {
  const nowMs = context.services.clock.getNowMs();
  const id = presetId ?? createId(nowMs);
  const deletePreset = () => context.store.write(db => chartPresetTable.delete(db, id));
  return context.store.write(async db => {
    const name = validateOptionalText(nameText, TEXT_LIMITS.parameterName, 'name');
    const storedPreset = await chartPresetTable.find(db, id);
    await upsertPreset(db, { ...config, id, name }, nowMs);
    return { id, undo: storedPreset ? () => restorePreset(context, storedPreset) : deletePreset };
  });
}

export function deleteChartPreset(context: ActionContext, presetId: string): Promise<Undo> {
  return context.store.write(async db => {
    const storedPreset = requireRecord(await chartPresetTable.find(db, presetId));
    await chartPresetTable.delete(db, presetId);
    return () => restorePreset(context, storedPreset);
  });
}

/** Newest first. Ids are time-ordered, so a restored preset returns to its index. */
export async function loadChartPresets(db: SqlExecutor): Promise<ChartPreset[]> {
  return sort(await chartPresetTable.list(db), preset => preset.id).reverse();
}
