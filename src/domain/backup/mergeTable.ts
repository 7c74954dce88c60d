import type { Group } from '../../types';
import { getNameKey } from '../text';
import type { MergeCounts } from '../transfer/importResult';

// Every function here returns an unchanged record as the same object.

interface VersionedRecord {
  id: string;
  updatedAt: number;
}

/** Maps the id of a record to the id of the record that takes its role after the merge. */
export type Aliases = ReadonlyMap<string, string>;

export function indexById<Entity extends VersionedRecord>(
  records: readonly Entity[],
): Map<string, Entity> {
  return new Map(records.map(record => [record.id, record]));
}

/** The incoming records that are new, or newer than the local record with their id. */
export function selectNewerRecords<Entity extends VersionedRecord>(
  local: readonly Entity[],
  incoming: readonly Entity[],
): Entity[] {
  const localById = indexById(local);
  return incoming.filter(
    ({ id, updatedAt }) => updatedAt > (localById.get(id)?.updatedAt ?? -Infinity),
  );
}

export function mergeById<Entity extends VersionedRecord>(
  local: readonly Entity[],
  incoming: readonly Entity[],
): Entity[] {
  return [...indexById([...local, ...selectNewerRecords(local, incoming)]).values()];
}

/** Merges groups or tags by id, and then keeps one record per name, preferably an unchanged one. */
export function mergeByIdAndName(
  local: readonly Group[],
  incoming: readonly Group[],
): { records: Group[]; aliases: Aliases } {
  const localRecords = new Set(local);
  const merged = mergeById(local, incoming);
  const records = merged.filter(record => localRecords.has(record));
  const idsByName = new Map(records.map(({ name, id }) => [getNameKey(name), id]));
  const aliases = new Map<string, string>();
  for (const record of merged.filter(other => !localRecords.has(other))) {
    const existingId = idsByName.get(getNameKey(record.name));
    if (existingId === undefined) {
      idsByName.set(getNameKey(record.name), record.id);
      records.push(record);
    } else {
      aliases.set(record.id, existingId);
    }
  }
  return { records, aliases };
}

export function applyAliases<Field extends string, Entity extends Record<Field, string | null>>(
  records: readonly Entity[],
  field: Field,
  aliases: Aliases,
): Entity[] {
  return records.map(record => {
    const alias = aliases.get(record[field] ?? '');
    return alias === undefined ? record : { ...record, [field]: alias };
  });
}

export function countMergeOutcomes(
  local: readonly VersionedRecord[],
  merged: readonly VersionedRecord[],
  incomingCount: number,
): MergeCounts {
  const localById = indexById(local);
  const changed = selectNewerRecords(local, merged);
  const updated = changed.filter(({ id }) => localById.has(id)).length;
  return { added: changed.length - updated, updated, skipped: incomingCount - changed.length };
}
