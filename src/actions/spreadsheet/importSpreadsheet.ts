import { sum } from 'd3-array';
import { countEntries } from '../../db/entries';
import { deleteEntryRows } from '../../db/entryWrites';
import { parameterTable } from '../../db/tables';
import type { ImportPlan, PlannedEntry } from '../../domain/spreadsheet/types';
import type { ImportResult } from '../../domain/transfer/importResult';
import type { SqlExecutor } from '../../services/sql';
import type { EntryRecord, Parameter } from '../../types';
import type { ActionContext } from '../actionContext';
import { createIdSequence } from '../createId';
import { insertParameter } from '../parameters';
import { requireRecord } from '../requireRecord';
import { importEntries } from '../transfer/importEntries';
import { reportProgress, type TransferMonitor } from '../transfer/monitor';
import { createCheckpoint } from './checkpoint';
import { comparePlanWithStore, type SpreadsheetPreview } from './previewSpreadsheet';

export interface CompletedImport {
  result: ImportResult;
  /** Removes all of the import or, when it is cancelled, none. */
  undo(monitor?: TransferMonitor): Promise<void>;
}

interface PendingEntry {
  parameterId: string;
  entry: PlannedEntry;
}

/** Creates the parameters of the columns that have entries. */
async function prepareParameters(
  db: SqlExecutor,
  { columns, archivedNames }: SpreadsheetPreview,
  nowMs: number,
) {
  const createdParameters: Parameter[] = [];
  const pendingEntries: PendingEntry[] = [];
  for (const { target, parameter: draft, newEntries } of columns) {
    if (!draft || newEntries.length === 0) {
      continue;
    }
    let parameter: Parameter;
    if (target.role === 'existing') {
      parameter = requireRecord(await parameterTable.find(db, target.parameterId));
    } else {
      parameter = await insertParameter(db, draft, nowMs, archivedNames.includes(draft.name));
      createdParameters.push(parameter);
    }
    newEntries.forEach(entry => pendingEntries.push({ parameterId: parameter.id, entry }));
  }
  return { createdParameters, pendingEntries };
}

function createEntryRecord(
  { parameterId, entry }: PendingEntry,
  id: string,
  nowMs: number,
): EntryRecord {
  return {
    id,
    parameterId,
    instantMs: entry.time.instantMs,
    offsetMinutes: entry.time.offsetMinutes,
    dateOnly: entry.time.dateOnly,
    numValue: entry.numValue,
    textValue: entry.textValue,
    note: entry.note,
    createdAt: nowMs,
    updatedAt: nowMs,
  };
}

/** A created parameter stays if something else has been logged in it since. */
async function revertImport(
  db: SqlExecutor,
  entryIdBatches: string[][],
  createdParameters: Parameter[],
  monitor: TransferMonitor,
): Promise<void> {
  for (const [index, entryIds] of entryIdBatches.entries()) {
    reportProgress(monitor, index / entryIdBatches.length);
    await deleteEntryRows(db, entryIds);
  }
  reportProgress(monitor, 1);
  for (const { id } of createdParameters) {
    if ((await countEntries(db, id)) === 0) {
      await parameterTable.delete(db, id);
    }
  }
}

/** Writes the entries of `plan` that are not stored yet, with their new parameters: all or none. */
export function importSpreadsheet(
  { store, services: { clock } }: ActionContext,
  plan: ImportPlan,
  monitor: TransferMonitor,
): Promise<CompletedImport> {
  const nowMs = clock.getNowMs();
  const checkpoint = createCheckpoint(monitor, clock);
  return store.write(async db => {
    // Entries may have been written since the preview.
    const preview = await comparePlanWithStore(db, plan, nowMs, () => checkpoint(0));
    const { createdParameters, pendingEntries } = await prepareParameters(db, preview, nowMs);
    const createNextId = createIdSequence(nowMs);
    const entryIdBatches: string[][] = [];

    function createBatch(startIndex: number, endIndex: number): EntryRecord[] {
      const records = pendingEntries
        .slice(startIndex, endIndex)
        .map(entry => createEntryRecord(entry, createNextId(), nowMs));
      entryIdBatches.push(records.map(record => record.id));
      return records;
    }

    const source = { length: pendingEntries.length, slice: createBatch };
    const { added } = await importEntries(db, source, monitor);
    const skipped = sum(preview.columns, column => column.entries.length) - added;
    return {
      result: {
        entries: { added, updated: 0, skipped },
        parameters: { added: createdParameters.length, updated: 0, skipped: 0 },
        archivedNames: preview.archivedNames,
        renames: [],
      },
      undo: (undoMonitor = {}) =>
        store.write(undoDb => revertImport(undoDb, entryIdBatches, createdParameters, undoMonitor)),
    };
  });
}
