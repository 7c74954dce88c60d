import { createEntryMerger } from '../../db/entryWrites';
import { runWithImportCache } from '../../db/pageCache';
import type { MergeCounts } from '../../domain/transfer/importResult';
import type { SqlExecutor } from '../../services/sql';
import type { EntryRecord } from '../../types';
import { reportProgress, type TransferMonitor } from './monitor';

const MIN_BATCH_SIZE = 5000;
// SQLite copies every index page that a statement changes, so the statement count must be bounded.
const MAX_BATCH_COUNT = 75;

/** An array, or a list that builds each slice on demand. Slices are requested once, in order. */
export interface EntrySource {
  length: number;
  slice(startIndex: number, endIndex: number): readonly EntryRecord[];
}

async function mergeInBatches(
  db: SqlExecutor,
  entries: EntrySource,
  monitor: TransferMonitor,
): Promise<MergeCounts> {
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(entries.length / MAX_BATCH_COUNT));
  const merger = await createEntryMerger(db);
  try {
    for (let startIndex = 0; startIndex < entries.length; startIndex += batchSize) {
      reportProgress(monitor, startIndex / entries.length);
      await merger.enqueueBatch(entries.slice(startIndex, startIndex + batchSize));
    }
  } finally {
    await merger.flush();
  }
  const { added, updated } = await merger.countChanges();
  reportProgress(monitor, 1);
  return { added, updated, skipped: entries.length - added - updated };
}

/**
 * Adds `entries` in order; one whose id exists wins only with a newer `updatedAt`. Call it last in
 * a `store.write` task, so that a cancellation or a failure rolls the whole import back.
 */
export function importEntries(
  db: SqlExecutor,
  entries: EntrySource,
  monitor: TransferMonitor,
): Promise<MergeCounts> {
  return runWithImportCache(db, entries.length, () => mergeInBatches(db, entries, monitor));
}
