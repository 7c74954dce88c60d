import { listBackupRecords, writeRecordChanges } from '../../db/backupRecords';
import { getLatestEntries } from '../../db/entries';
import { getSettings, updateSettings } from '../../db/settings';
import { mergeBackup, shouldImportSettings } from '../../domain/backup/mergeBackup';
import { type Backup, createEntryParser, parseBackup } from '../../domain/backup/parseBackup';
import { hasProEntitlement } from '../../domain/entitlement';
import type { ImportResult } from '../../domain/transfer/importResult';
import type { SqlExecutor } from '../../services/sql';
import type { ActionContext } from '../actionContext';
import { type EntrySource, importEntries } from './importEntries';
import { createPhaseMonitor, type TransferMonitor } from './monitor';
import { pickAndReadFile } from './pickFile';
import { readJsonFile } from './readJsonFile';

/** The share of the progress bar for reading the file. */
const READ_RATIO = 0.25;

async function applyBackup(
  db: SqlExecutor,
  backup: Backup,
  nowMs: number,
  monitor: TransferMonitor,
): Promise<ImportResult> {
  const [localRecords, settings, latestEntries] = await Promise.all([
    listBackupRecords(db),
    getSettings(db),
    getLatestEntries(db),
  ]);
  const localState = {
    records: localRecords,
    isPro: hasProEntitlement(settings, nowMs),
    loggedParameterIds: new Set(Object.keys(latestEntries)),
  };
  const { records, parameterAliases, result } = mergeBackup(localState, backup);
  await writeRecordChanges(db, localRecords, records);
  if (shouldImportSettings(settings, backup)) {
    await updateSettings(db, backup.settings);
  }

  const parseEntry = createEntryParser(backup, parameterAliases);
  const entrySource: EntrySource = {
    length: backup.rawEntries.length,
    slice: (startIndex, endIndex) =>
      backup.rawEntries
        .slice(startIndex, endIndex)
        .map((input, offset) => parseEntry(input, startIndex + offset)),
  };
  const entries = await importEntries(db, entrySource, monitor);
  // Entries that came from a backup are no reason for a new one.
  await updateSettings(db, { unexportedSince: settings.unexportedSince });
  return { ...result, entries };
}

/** Picks a backup and merges all of it or nothing. Resolves to `null` when the picker is cancelled. */
export async function importBackup(
  context: ActionContext,
  monitor: TransferMonitor = {},
): Promise<ImportResult | null> {
  const backup = await pickAndReadFile(context, async file =>
    parseBackup(await readJsonFile(file, createPhaseMonitor(monitor, 0, READ_RATIO))),
  );
  if (!backup) {
    return null;
  }
  const nowMs = context.services.clock.getNowMs();
  return context.store.write(db =>
    applyBackup(db, backup, nowMs, createPhaseMonitor(monitor, READ_RATIO, 1)),
  );
}
