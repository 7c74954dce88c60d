import { findEntry } from '../db/entries';
import { deleteEntryRows, restoreSequence, upsertEntries } from '../db/entryWrites';
import { parameterTable } from '../db/tables';
import { validateEntryValue, type ValueInput } from '../domain/entryValue';
import { TEXT_LIMITS } from '../domain/text';
import { createTimestamp } from '../domain/time';
import { validateOptionalText, ValidationError } from '../domain/validation';
import type { Entry, EntryRecord, Parameter, Timestamp } from '../types';
import type { ActionContext, Undo } from './actionContext';
import { createId } from './createId';
import { assertTypeUnchanged, requireRecord } from './requireRecord';

export interface NewEntry {
  parameterId: string;
  value: ValueInput;
  note?: string;
}

/** An omitted field keeps its stored value, even if the parameter's current rules would reject it. */
export interface EntryChanges {
  value?: ValueInput;
  timestamp?: Timestamp & { dateOnly?: boolean };
  note?: string;
}

function validateNote(note: string): string | null {
  return validateOptionalText(note, TEXT_LIMITS.entryText, 'note');
}

function validateTimestamp({ instantMs, offsetMinutes }: Timestamp, nowMs: number): Timestamp {
  if (instantMs > nowMs) {
    throw new ValidationError({ code: 'futureTime' }, 'timestamp');
  }
  return { instantMs, offsetMinutes };
}

/** Adds all of `newEntries` or none, with one `timestamp` that defaults to now. */
export async function addEntries(
  { store, services: { clock } }: ActionContext,
  newEntries: readonly NewEntry[],
  timestamp: Timestamp = createTimestamp(clock.getNowMs(), clock),
): Promise<{ entries: EntryRecord[]; undo: Undo }> {
  const nowMs = clock.getNowMs();
  const entries: EntryRecord[] = [];
  await store.write(async db => {
    for (const { parameterId, value, note = '' } of newEntries) {
      const parameter = requireRecord(await parameterTable.find(db, parameterId));
      entries.push({
        id: createId(nowMs),
        parameterId,
        ...validateEntryValue(parameter, value),
        ...validateTimestamp(timestamp, nowMs),
        dateOnly: false,
        note: validateNote(note),
        createdAt: nowMs,
        updatedAt: nowMs,
      });
    }
    await upsertEntries(db, entries);
  });
  const entryIds = entries.map(entry => entry.id);
  return { entries, undo: () => store.write(db => deleteEntryRows(db, entryIds)) };
}

function restoreEntry(
  { store, services }: ActionContext,
  entry: Entry,
  parameter: Parameter,
): Promise<void> {
  return store.write(async db => {
    await assertTypeUnchanged(db, parameter);
    await upsertEntries(db, [{ ...entry, updatedAt: services.clock.getNowMs() }]);
    await restoreSequence(db, entry);
  });
}

export function editEntry(
  context: ActionContext,
  entryId: string,
  { value, timestamp, note }: EntryChanges,
): Promise<{ entry: EntryRecord; undo: Undo }> {
  const nowMs = context.services.clock.getNowMs();
  return context.store.write(async db => {
    const storedEntry = requireRecord(await findEntry(db, entryId));
    const parameter = requireRecord(await parameterTable.find(db, storedEntry.parameterId));
    const entry: EntryRecord = {
      ...storedEntry,
      ...(value !== undefined && validateEntryValue(parameter, value)),
      ...(timestamp && {
        ...validateTimestamp(timestamp, nowMs),
        dateOnly: timestamp.dateOnly ?? false,
      }),
      ...(note !== undefined && { note: validateNote(note) }),
      updatedAt: nowMs,
    };
    await upsertEntries(db, [entry]);
    return { entry, undo: () => restoreEntry(context, storedEntry, parameter) };
  });
}

export function deleteEntry(context: ActionContext, entryId: string): Promise<Undo> {
  return context.store.write(async db => {
    const storedEntry = requireRecord(await findEntry(db, entryId));
    const parameter = requireRecord(await parameterTable.find(db, storedEntry.parameterId));
    await deleteEntryRows(db, [entryId]);
    return () => restoreEntry(context, storedEntry, parameter);
  });
}
