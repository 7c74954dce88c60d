import { countEntriesInRange, readParameterEntryPages } from '../../db/entryPages';
import { parameterTable } from '../../db/tables';
import { ALL_DAYS } from '../../domain/periods';
import { CSV_HEAD, formatCsvRows } from '../../domain/transfer/csvExport';
import type { OutputFile } from '../../services/files';
import type { SqlExecutor } from '../../services/sql';
import type { DayRange } from '../../types';
import type { ActionContext } from '../actionContext';
import { reportProgress, type TransferMonitor } from './monitor';
import { type ExportFile, writeExportFile } from './writeExportFile';

const CSV_FILE = { baseName: 'entries', extension: 'csv', mimeType: 'text/csv' };

/** An omitted field selects everything. */
interface CsvSelection {
  parameterIds?: readonly string[];
  range?: DayRange;
  /** When false, the `note` column is empty. */
  includesNotes?: boolean;
}

async function writeCsv(
  db: SqlExecutor,
  file: OutputFile,
  { parameterIds, range = ALL_DAYS, includesNotes = true }: CsvSelection,
  monitor: TransferMonitor,
): Promise<void> {
  reportProgress(monitor, 0);
  const parameters = await parameterTable.list(db);
  const selectedIds = parameterIds ?? parameters.map(({ id }) => id);
  const entryCount = await countEntriesInRange(db, selectedIds, range);
  await file.append(CSV_HEAD);
  let writtenCount = 0;
  for (const parameter of parameters.filter(({ id }) => selectedIds.includes(id))) {
    await readParameterEntryPages(db, parameter.id, range, async entries => {
      await file.append(formatCsvRows(parameter, entries, includesNotes));
      writtenCount += entries.length;
      reportProgress(monitor, writtenCount / entryCount);
    });
  }
}

/** Writes the selected entries from one state of the database, by parameter and then by time. */
export function exportCsv(
  context: ActionContext,
  monitor: TransferMonitor = {},
  selection: CsvSelection = {},
): Promise<ExportFile> {
  return writeExportFile(context, CSV_FILE, file =>
    context.store.read(db => writeCsv(db, file, selection, monitor)),
  );
}
