import { v5 as createUuidV5 } from 'uuid';
import type { Goal, Parameter, Settings } from '../../types';
import { getTargetKind } from '../goalTarget';
import { hasSameValueType } from '../parameterTypes';
import type { ImportResult, MergeCounts } from '../transfer/importResult';
import { resolveIncomingParameters } from '../transfer/incomingParameters';
import { type BackupRecords, TABLE_NAMES } from './format';
import {
  type Aliases,
  applyAliases,
  countMergeOutcomes,
  indexById,
  mergeById,
  mergeByIdAndName,
  selectNewerRecords,
} from './mergeTable';
import { type Backup, hasEntriesOfParameter } from './parseBackup';

const ALIAS_NAMESPACE = '6f0c1d4e-52b7-4a83-9d1e-7c35a8b90f26';

interface LocalState {
  records: BackupRecords;
  isPro: boolean;
  /** The ids of the parameters that have entries. */
  loggedParameterIds: ReadonlySet<string>;
}

interface MergedBackup {
  /** The whole new content of the tables. */
  records: BackupRecords;
  parameterAliases: Aliases;
  result: Omit<ImportResult, 'entries'>;
}

function hasGoals({ goals }: BackupRecords, parameterId: string): boolean {
  return goals.some(goal => goal.parameterId === parameterId);
}

/**
 * Two versions of a parameter can differ in type. Where the older one has entries or goals, merging
 * by id would put those under the wrong type, so the file's version becomes a separate parameter.
 * Its id is derived from the original, so that a second import finds it.
 */
function findParameterAliases(local: LocalState, backup: Backup): Aliases {
  const localById = indexById(local.records.parameters);
  const incomingById = indexById(backup.records.parameters);

  function hasTypeConflict(incoming: Parameter): boolean {
    const stored = localById.get(incoming.id);
    if (!stored || hasSameValueType(stored, incoming)) {
      return false;
    }
    return incoming.updatedAt > stored.updatedAt
      ? local.loggedParameterIds.has(stored.id) || hasGoals(local.records, stored.id)
      : hasEntriesOfParameter(backup, stored.id) || hasGoals(backup.records, stored.id);
  }

  function deriveId(incoming: Parameter, baseId: string): string {
    const id = createUuidV5(baseId, ALIAS_NAMESPACE);
    const isAvailable =
      !incomingById.has(id) && hasSameValueType(localById.get(id) ?? incoming, incoming);
    return isAvailable ? id : deriveId(incoming, id);
  }

  const aliases = new Map<string, string>();
  for (const parameter of backup.records.parameters.filter(hasTypeConflict)) {
    const id = deriveId(parameter, parameter.id);
    incomingById.set(id, parameter);
    aliases.set(parameter.id, id);
  }
  return aliases;
}

function applyParameterAliases(records: BackupRecords, aliases: Aliases): BackupRecords {
  return {
    ...records,
    parameters: applyAliases(records.parameters, 'id', aliases),
    parameterTags: applyAliases(records.parameterTags, 'parameterId', aliases),
    goals: applyAliases(records.goals, 'parameterId', aliases),
    reminders: applyAliases(records.reminders, 'parameterId', aliases),
    dashboardCards: applyAliases(records.dashboardCards, 'parameterId', aliases),
    widgetConfigs: applyAliases(records.widgetConfigs, 'parameterId', aliases),
    chartPresets: records.chartPresets.map(preset => ({
      ...preset,
      parameterIds: preset.parameterIds.map(id => aliases.get(id) ?? id),
    })),
  };
}

/** The goals of `source`, paused where the winning parameter gives their target another meaning. */
function pauseReinterpretedGoals(source: BackupRecords, mergedParameters: Parameter[]): Goal[] {
  const indexTargetKinds = (parameters: Parameter[]) =>
    new Map(parameters.map(parameter => [parameter.id, getTargetKind(parameter)]));
  const sourceKinds = indexTargetKinds(source.parameters);
  const mergedKinds = indexTargetKinds(mergedParameters);
  return source.goals.map(goal =>
    sourceKinds.get(goal.parameterId) === mergedKinds.get(goal.parameterId)
      ? goal
      : { ...goal, active: false },
  );
}

function addCounts(a: MergeCounts, b: MergeCounts): MergeCounts {
  return {
    added: a.added + b.added,
    updated: a.updated + b.updated,
    skipped: a.skipped + b.skipped,
  };
}

/** Merges everything except the entries and the settings. */
export function mergeBackup(localState: LocalState, backup: Backup): MergedBackup {
  const local = localState.records;
  const parameterAliases = findParameterAliases(localState, backup);
  const incoming = applyParameterAliases(backup.records, parameterAliases);
  const groups = mergeByIdAndName(local.groups, incoming.groups);
  const tags = mergeByIdAndName(local.tags, incoming.tags);
  const { parameters, archivedNames, renames } = resolveIncomingParameters(
    local.parameters,
    selectNewerRecords(local.parameters, incoming.parameters),
    localState.isPro,
  );

  const mergedParameters = mergeById(local.parameters, parameters);

  const records: BackupRecords = {
    groups: groups.records,
    tags: tags.records,
    parameters: applyAliases(mergedParameters, 'groupId', groups.aliases),
    parameterTags: applyAliases(
      [...local.parameterTags, ...incoming.parameterTags],
      'tagId',
      tags.aliases,
    ),
    goals: mergeById(
      pauseReinterpretedGoals(local, mergedParameters),
      pauseReinterpretedGoals(incoming, mergedParameters),
    ),
    reminders: applyAliases(
      mergeById(local.reminders, incoming.reminders),
      'groupId',
      groups.aliases,
    ),
    dashboardCards: mergeById(local.dashboardCards, incoming.dashboardCards),
    chartPresets: mergeById(local.chartPresets, incoming.chartPresets),
    widgetConfigs: mergeById(local.widgetConfigs, incoming.widgetConfigs),
  };
  const countTable = (name: (typeof TABLE_NAMES)[number]) =>
    countMergeOutcomes(local[name], records[name], incoming[name].length);
  const otherTableNames = TABLE_NAMES.filter(name => name !== 'parameters');
  return {
    records,
    parameterAliases,
    result: {
      parameters: countTable('parameters'),
      otherRecords: otherTableNames.map(countTable).reduce(addCounts),
      archivedNames,
      renames,
    },
  };
}

/** Settings that were never changed on this device yield to the file's. */
export function shouldImportSettings(local: Settings, { settings }: Backup): boolean {
  return local.updatedAt === null || (settings.updatedAt ?? 0) > local.updatedAt;
}
