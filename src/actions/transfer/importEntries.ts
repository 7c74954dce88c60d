import { createEntryMerger } from '../../db/entryWrites';
import type { MergeCounts } from '../../domain/transfer/importResult';
import type { SqlExecutor } from '../../services/sql';
import type { EntryRecord } from '../../types';
import { reportProgress, type TransferMonitor } from './monitor';

const BATCH_SIZE = 5000;

/** An array, or a list that builds each slice on demand. Slices are requested once, in order. */
export interface EntrySource {
  length: number;
  slice(startIndex: number, endIndex: number): readonly EntryRecord[];
}

/**
 * Adds `entries` in order; one whose id exists wins only with a newer `updatedAt`. Call it last in
 * a `store.write` task, so that a cancellation or a failure rolls the whole import back.
 */
export async function importEntries(
  db: SqlExecutor,
  entries: EntrySource,
  monitor: TransferMonitor,
): Promise<MergeCounts> {
  const merger = await createEntryMerger(db);
  try {
    for (let startIndex = 0; startIndex < entries.length; startIndex += BATCH_SIZE) {
      reportProgress(monitor, startIndex / entries.length);
      await merger.enqueueBatch(entries.slice(startIndex, startIndex + BATCH_SIZE));
    }
  } finally {
    await merger.flush();
  }
  const { added, updated } = await merger.countChanges();
  reportProgress(monitor, 1);
  return { added, updated, skipped: entries.length - added - updated };
}
