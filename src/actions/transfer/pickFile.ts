import { BYTES_PER_MEGABYTE, FileError, MAX_FILE_MEGABYTES } from '../../domain/transfer/fileError';
import type { PickedFile } from '../../services/files';
import type { ActionContext } from '../actionContext';
import { reportProgress, TransferCancelledError, type TransferMonitor } from './monitor';

/**
 * Opens the picker, checks the size, passes the file to `readFile` and then deletes the app's copy.
 * Resolves to `null` when the user cancels the picker.
 */
export async function pickAndReadFile<Content>(
  { services }: ActionContext,
  readFile: (file: PickedFile) => Promise<Content>,
  maxMegabytes = MAX_FILE_MEGABYTES,
): Promise<Content | null> {
  const file = await services.files.pickFile().catch(cause => {
    throw new FileError({ code: 'unreadable' }, { cause });
  });
  if (!file) {
    return null;
  }
  try {
    if (file.byteLength > maxMegabytes * BYTES_PER_MEGABYTE) {
      throw new FileError({ code: 'tooLarge', maxMegabytes });
    }
    return await readFile(file);
  } finally {
    await file.release().catch(error => console.warn('Cannot delete the picked copy', error));
  }
}

/** Passes the file's text to `onChunk` in order, with progress. A read failure is a `FileError`. */
export async function streamFileText(
  file: PickedFile,
  monitor: TransferMonitor,
  onChunk: (text: string) => void,
): Promise<void> {
  reportProgress(monitor, 0);
  let readRatio = 0;
  try {
    await file.readTextChunks((text, readByteCount) => {
      onChunk(text);
      readRatio = readByteCount / Math.max(file.byteLength, readByteCount, 1);
      reportProgress(monitor, readRatio);
    });
  } catch (cause) {
    if (cause instanceof FileError || cause instanceof TransferCancelledError) {
      throw cause;
    }
    if ((cause as Error).name !== 'TypeError') {
      throw new FileError({ code: 'unreadable' }, { cause });
    }
    throw new FileError({ code: readRatio === 1 ? 'truncated' : 'notUtf8' }, { cause });
  }
}
