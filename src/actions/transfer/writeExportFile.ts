import { createTimestamp, formatIsoDate, getDay } from '../../domain/time';
import type { OutputFile } from '../../services/files';
import type { ActionContext } from '../actionContext';

interface FileKind {
  /** ASCII. `backup` and `json` give `daynotch-backup-2027-01-21.json`. */
  baseName: string;
  extension: string;
  mimeType: string;
}

/** A complete file that has not left the app yet. */
export interface ExportFile extends Pick<OutputFile, 'deliver' | 'discard'> {
  fileName: string;
  byteLength: number;
}

/** Creates a dated file and lets `writeContent` fill it. After a failure the file is deleted. */
export async function writeExportFile(
  { services: { clock, files } }: ActionContext,
  { baseName, extension, mimeType }: FileKind,
  writeContent: (file: OutputFile) => Promise<void>,
): Promise<ExportFile> {
  const date = formatIsoDate(getDay(createTimestamp(clock.getNowMs(), clock), 0));
  const fileName = `daynotch-${baseName}-${date}.${extension}`;
  const file = await files.createFile(fileName, mimeType);
  try {
    await writeContent(file);
    const byteLength = await file.getByteLength();
    return { fileName, byteLength, deliver: file.deliver, discard: file.discard };
  } catch (error) {
    await file.discard().catch(cause => console.warn(`Cannot delete ${fileName}`, cause));
    throw error;
  }
}
