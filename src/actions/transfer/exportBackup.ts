import { listBackupRecords } from '../../db/backupRecords';
import { countEntries } from '../../db/entries';
import { readAllEntryPages } from '../../db/entryPages';
import { getSettings, updateSettings } from '../../db/settings';
import { BACKUP_TAIL, formatBackupEntries, formatBackupHead } from '../../domain/backup/format';
import { BYTES_PER_MEGABYTE, FileError, MAX_FILE_MEGABYTES } from '../../domain/transfer/fileError';
import type { OutputFile } from '../../services/files';
import type { SqlExecutor } from '../../services/sql';
import type { ActionContext } from '../actionContext';
import { reportProgress, type TransferMonitor } from './monitor';
import { type ExportFile, writeExportFile } from './writeExportFile';

const BACKUP_FILE = { baseName: 'backup', extension: 'json', mimeType: 'application/json' };

async function writeBackup(
  db: SqlExecutor,
  file: OutputFile,
  exportedAt: number,
  monitor: TransferMonitor,
): Promise<void> {
  reportProgress(monitor, 0);
  const [records, settings, entryCount] = await Promise.all([
    listBackupRecords(db),
    getSettings(db),
    countEntries(db),
  ]);
  await file.append(formatBackupHead(records, settings, exportedAt));
  let writtenCount = 0;
  await readAllEntryPages(db, async entries => {
    await file.append(formatBackupEntries(entries, writtenCount === 0));
    writtenCount += entries.length;
    reportProgress(monitor, writtenCount / entryCount);
  });
  await file.append(BACKUP_TAIL);
  if ((await file.getByteLength()) > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new FileError({ code: 'backupTooLarge', maxMegabytes: MAX_FILE_MEGABYTES });
  }
}

/** Writes one state of the whole database. Only a delivered file counts as the last backup. */
export async function exportBackup(
  context: ActionContext,
  monitor: TransferMonitor = {},
): Promise<ExportFile> {
  const { store, services } = context;
  const exportedAt = services.clock.getNowMs();
  const exportFile = await writeExportFile(context, BACKUP_FILE, file =>
    store.read(db => writeBackup(db, file, exportedAt, monitor)),
  );
  return {
    ...exportFile,
    async deliver(method) {
      const outcome = await exportFile.deliver(method);
      if (outcome === 'delivered') {
        // The user has the file, so a full disk here must not be reported as a failed export.
        await store
          .write(db => updateSettings(db, { lastBackupAt: exportedAt, unexportedSince: null }))
          .catch(error => console.warn('Cannot store lastBackupAt', error));
      }
      return outcome;
    },
  };
}
