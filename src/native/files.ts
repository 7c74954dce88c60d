import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  read,
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import { validate as isUuid } from 'uuid';
import { MS_PER_HOUR } from '../domain/time';
import type { FileService, OutputFile, PickedFile } from '../services/files';

// Hermes has no TextDecoder, and the streaming JSON parser uses the global one.
globalThis.TextDecoder ??= TextDecoder;

// react-native-share can create a content URI only for a file under the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
// On Android the receiving app reads a shared file after the share call has resolved.
const EXPORT_RETENTION_MS = MS_PER_HOUR;
const CHUNK_BYTE_LENGTH = 256 * 1024;
const MAX_STRING_BYTE_LENGTH = 32 * 1024 * 1024;

async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function deleteItems(items: { path: string }[]): Promise<void> {
  await Promise.all(items.map(item => unlink(item.path)));
}

/** Resolves to `null` when the user closes the system's dialog. */
async function catchCancellation<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function shareFile(url: string, type: string): Promise<boolean> {
  return (await Share.open({ url, type, failOnCancel: false })).success;
}

async function saveFile(uri: string, fileName: string, mimeType: string): Promise<boolean> {
  // Without `copy`, iOS moves the source file.
  const results = await catchCancellation(
    saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true }),
  );
  if (results?.[0].error) {
    throw new Error(`Cannot save ${fileName}: ${results[0].error}`);
  }
  return results !== null;
}

async function createFile(fileName: string, mimeType: string): Promise<OutputFile> {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  const uri = encodeURI(`file://${path}`);
  const expiryMs = Date.now() - EXPORT_RETENTION_MS;
  await mkdir(EXPORT_DIRECTORY);
  const earlierExports = await readDir(EXPORT_DIRECTORY);
  await deleteItems(
    earlierExports.filter(item => item.name === fileName || Number(item.mtime) < expiryMs),
  );
  await writeFile(path, '');
  return {
    append: text => appendFile(path, text),
    getByteLength: async () => (await stat(path)).size,
    async deliver(method) {
      const isDelivered = await (method === 'share'
        ? shareFile(uri, mimeType)
        : saveFile(uri, fileName, mimeType));
      return isDelivered ? 'delivered' : 'cancelled';
    },
    discard: () => deleteIfPresent(path),
  };
}

/** Returns the path of the copy, which is alone in a new directory that has a UUID as its name. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked file: ${copy.copyError}`);
  }
  return decodeURIComponent(copy.localUri);
}

async function createPickedFile({ uri, name, size }: DocumentPickerResponse): Promise<PickedFile> {
  // The copy is made on first use, so that a file over the size limit is refused without one.
  let copyPath: string | undefined;
  const getCopyPath = async () => (copyPath ??= await copyToCache(uri));
  // An Android document provider may report no size.
  const byteLength = size || (await stat(await getCopyPath())).size;
  return {
    name: name ?? '',
    byteLength,
    fitsInString: byteLength <= MAX_STRING_BYTE_LENGTH,
    async readTextChunks(onChunk) {
      const path = await getCopyPath();
      const { size: copySize } = await stat(path);
      const decoder = new TextDecoder('utf-8', { fatal: true });
      // Android fails on a read at the end of the file, so the size bounds the loop.
      for (let start = 0; start < copySize; start += CHUNK_BYTE_LENGTH) {
        const end = Math.min(start + CHUNK_BYTE_LENGTH, copySize);
        const bytes = fromBase64(await read(path, end - start, start, 'base64'));
        onChunk(decoder.decode(bytes, { stream: true }), end);
      }
      decoder.decode();
    },
    async release() {
      if (copyPath) {
        await deleteIfPresent(copyPath.slice(0, copyPath.lastIndexOf('/')));
      } else {
        await deleteInboxDirectories();
      }
    },
  };
}

/** iOS puts its own copy of a picked file in `<bundle id>-Inbox`; `keepLocalCopy` moves it out. */
async function deleteInboxDirectories(): Promise<void> {
  const items = await readDir(TemporaryDirectoryPath);
  await deleteItems(items.filter(item => item.name.endsWith('-Inbox')));
}

export const nativeFiles: FileService = {
  deliveryMethods: ['share', 'save'],
  createFile,
  async pickFile() {
    // No type filter, because Android providers label JSON and CSV files inconsistently.
    const results = await catchCancellation(pick({ mode: 'import' }));
    return results && createPickedFile(results[0]);
  },
  async deleteTemporaryFiles() {
    await deleteIfPresent(EXPORT_DIRECTORY);
    await deleteInboxDirectories();
    await deleteItems((await readDir(CachesDirectoryPath)).filter(item => isUuid(item.name)));
  },
};
