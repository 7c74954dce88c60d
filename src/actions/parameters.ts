import { countEntries, getLoggedRange } from '../db/entries';
import { renameEntryOptions } from '../db/optionRenames';
import { replaceParameterTags } from '../db/parameterTags';
import { getSettings } from '../db/settings';
import { chartPresetTable, goalTable, groupTable, parameterTable } from '../db/tables';
import { getDefaultCard } from '../domain/dashboardCards';
import { countAvailableSlots, hasProEntitlement } from '../domain/entitlement';
import { getTargetKind } from '../domain/goalTarget';
import { getNextSortKey } from '../domain/ordering';
import {
  type OptionRename,
  type ParameterDraft,
  validateParameterDraft,
} from '../domain/parameterDraft';
import { hasSameValueType } from '../domain/parameterTypes';
import { getNameKey, sanitizeText } from '../domain/text';
import { ValidationError } from '../domain/validation';
import type { SqlExecutor } from '../services/sql';
import type { Goal, Parameter } from '../types';
import type { ActionContext, Undo } from './actionContext';
import { type CategoryDraft, upsertCategory } from './categories';
import { createId } from './createId';
import { upsertCard } from './dashboardCards';
import { requireRecord } from './requireRecord';
import { saveOrder } from './saveOrder';

export interface ParameterInput extends ParameterDraft {
  tagIds?: readonly string[];
  optionRenames?: readonly OptionRename[];
}

export interface ParameterUsage {
  entryCount: number;
  goalCount: number;
}

async function assertSlotAvailable(db: SqlExecutor, nowMs: number): Promise<void> {
  const [parameters, settings] = await Promise.all([parameterTable.list(db), getSettings(db)]);
  if (countAvailableSlots(parameters, hasProEntitlement(settings, nowMs)) === 0) {
    throw new ValidationError({ code: 'parameterLimit' });
  }
}

/**
 * Validates `draft` and stores it with its default card, inside the caller's transaction.
 * An `archived` parameter does not count towards the free limit.
 */
export async function insertParameter(
  db: SqlExecutor,
  draft: ParameterDraft,
  nowMs: number,
  archived = false,
): Promise<Parameter> {
  if (!archived) {
    await assertSlotAvailable(db, nowMs);
  }
  const parameters = await parameterTable.list(db);
  const otherNames = parameters.map(other => other.name);
  const parameter: Parameter = {
    ...validateParameterDraft(draft, otherNames),
    id: createId(nowMs),
    archived,
    sortOrder: getNextSortKey(parameters.map(other => other.sortOrder)),
    createdAt: nowMs,
    updatedAt: nowMs,
  };
  await parameterTable.upsert(db, parameter);
  await upsertCard(db, { ...getDefaultCard(parameter), parameterId: parameter.id }, nowMs);
  return parameter;
}

export function createParameter(
  { store, services }: ActionContext,
  input: ParameterInput,
): Promise<Parameter> {
  return store.write(async db => {
    const parameter = await insertParameter(db, input, services.clock.getNowMs());
    await replaceParameterTags(db, parameter.id, input.tagIds ?? []);
    return parameter;
  });
}

/** Creates all of `drafts` or none, in the group named by `groupDraft`, which may already exist. */
export function createParameterGroup(
  { store, services }: ActionContext,
  groupDraft: CategoryDraft,
  drafts: readonly ParameterDraft[],
): Promise<void> {
  const nowMs = services.clock.getNowMs();
  return store.write(async db => {
    const groups = await groupTable.list(db);
    const group =
      groups.find(({ name }) => getNameKey(name) === getNameKey(groupDraft.name)) ??
      (await upsertCategory(db, 'group', groupDraft, nowMs));
    for (const draft of drafts) {
      await insertParameter(db, { ...draft, groupId: group.id }, nowMs);
    }
  });
}

async function listParameterGoals(db: SqlExecutor, parameterId: string): Promise<Goal[]> {
  return (await goalTable.list(db)).filter(goal => goal.parameterId === parameterId);
}

export async function loadParameterUsage(
  db: SqlExecutor,
  parameterId: string,
): Promise<ParameterUsage> {
  const [entryCount, goals] = await Promise.all([
    countEntries(db, parameterId),
    listParameterGoals(db, parameterId),
  ]);
  return { entryCount, goalCount: goals.length };
}

/** Throws once entries exist. Deletes the goals, whose targets are in the old type's unit. */
async function prepareTypeChange(db: SqlExecutor, parameterId: string): Promise<void> {
  if (await getLoggedRange(db, [parameterId])) {
    throw new ValidationError({ code: 'typeLocked' });
  }
  for (const goal of await listParameterGoals(db, parameterId)) {
    await goalTable.delete(db, goal.id);
  }
}

async function pauseGoals(db: SqlExecutor, parameterId: string, updatedAt: number): Promise<void> {
  for (const goal of await listParameterGoals(db, parameterId)) {
    await goalTable.upsert(db, { ...goal, active: false, updatedAt });
  }
}

/** An omitted `tagIds` keeps the stored tags. */
export function updateParameter(
  { store, services }: ActionContext,
  parameterId: string,
  { tagIds, optionRenames = [], ...draft }: ParameterInput,
): Promise<void> {
  const updatedAt = services.clock.getNowMs();
  // A blank `newName` removes the option, which leaves its entries as they are.
  const renames = optionRenames
    .map(({ oldName, newName }) => ({ oldName, newName: sanitizeText(newName) }))
    .filter(({ oldName, newName }) => newName !== '' && newName !== oldName);
  return store.write(async db => {
    const parameters = await parameterTable.list(db);
    const stored = requireRecord(parameters.find(({ id }) => id === parameterId));
    const otherNames = parameters.filter(other => other !== stored).map(other => other.name);
    const parameter = { ...stored, ...validateParameterDraft(draft, otherNames), updatedAt };
    if (!hasSameValueType(parameter, stored)) {
      await prepareTypeChange(db, parameterId);
    } else if (getTargetKind(parameter) !== getTargetKind(stored)) {
      // A target of 3 times would be read as a share of 300%.
      await pauseGoals(db, parameterId, updatedAt);
    }
    await parameterTable.upsert(db, parameter);
    await renameEntryOptions(db, parameterId, renames, updatedAt);
    if (tagIds) {
      await replaceParameterTags(db, parameterId, tagIds);
    }
  });
}

export async function setParameterArchived(
  context: ActionContext,
  parameterId: string,
  archived: boolean,
): Promise<Undo> {
  const nowMs = context.services.clock.getNowMs();
  await context.store.write(async db => {
    const stored = requireRecord(await parameterTable.find(db, parameterId));
    if (stored.archived && !archived) {
      await assertSlotAvailable(db, nowMs);
    }
    await parameterTable.upsert(db, { ...stored, archived, updatedAt: nowMs });
  });
  return async () => {
    await setParameterArchived(context, parameterId, !archived);
  };
}

/** Presets hold parameter ids as JSON, which no foreign key covers. */
async function removeFromChartPresets(
  db: SqlExecutor,
  parameterId: string,
  updatedAt: number,
): Promise<void> {
  const presets = await chartPresetTable.list(db);
  for (const preset of presets.filter(({ parameterIds }) => parameterIds.includes(parameterId))) {
    const isKept = (_: string, index: number) => preset.parameterIds[index] !== parameterId;
    const parameterIds = preset.parameterIds.filter(isKept);
    if (parameterIds.length === 0) {
      await chartPresetTable.delete(db, preset.id);
    } else {
      const colors = preset.colors.filter(isKept);
      await chartPresetTable.upsert(db, { ...preset, parameterIds, colors, updatedAt });
    }
  }
}

/** The foreign keys delete the parameter's entries, goals, reminders, cards, tag links and widgets. */
export function deleteParameter(
  { store, services }: ActionContext,
  parameterId: string,
): Promise<void> {
  return store.write(async db => {
    await removeFromChartPresets(db, parameterId, services.clock.getNowMs());
    await parameterTable.delete(db, parameterId);
  });
}

export function reorderParameters(
  context: ActionContext,
  orderedIds: readonly string[],
): Promise<void> {
  return saveOrder(context, parameterTable, 'sortOrder', orderedIds);
}
