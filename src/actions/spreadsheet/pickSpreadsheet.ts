import {
  createBinaryFileError,
  MAX_SPREADSHEET_MEGABYTES,
} from '../../domain/spreadsheet/fileError';
import { parseTable, type Table } from '../../domain/spreadsheet/table';
import { FileError } from '../../domain/transfer/fileError';
import type { PickedFile } from '../../services/files';
import type { ActionContext } from '../actionContext';
import { createPhaseMonitor, type TransferMonitor } from '../transfer/monitor';
import { pickAndReadFile, streamFileText } from '../transfer/pickFile';
import { createCheckpoint } from './checkpoint';

export interface SpreadsheetFile {
  name: string;
  table: Table;
}

const READING_SHARE = 0.3;

/** Resolves to `null` when the user cancels the picker. */
export function pickSpreadsheet(
  context: ActionContext,
  monitor: TransferMonitor,
): Promise<SpreadsheetFile | null> {
  async function readFile(file: PickedFile): Promise<SpreadsheetFile> {
    const chunks: string[] = [];
    const readMonitor = createPhaseMonitor(monitor, 0, READING_SHARE);
    await streamFileText(file, readMonitor, chunk => chunks.push(chunk)).catch(error => {
      const isUndecodable = error instanceof FileError && error.problem.code !== 'unreadable';
      throw isUndecodable ? createBinaryFileError(file.name) : error;
    });
    const checkpoint = createCheckpoint(
      createPhaseMonitor(monitor, READING_SHARE, 1),
      context.services.clock,
    );
    return { name: file.name, table: await parseTable(chunks.splice(0).join(''), checkpoint) };
  }
  return pickAndReadFile(context, readFile, MAX_SPREADSHEET_MEGABYTES);
}
