import type { FileService, PickedFile } from '../services/files';

/** The download reads its object URL asynchronously after the click. */
const REVOKE_DELAY_MS = 10_000;

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteLength: file.size,
    fitsInString: true,
    readText: () => file.text(),
    async readTextChunks(onChunk) {
      const decoder = new TextDecoder('utf-8', { fatal: true });
      onChunk(decoder.decode(await file.arrayBuffer(), { stream: true }), file.size);
      decoder.decode();
    },
    release: async () => {},
  };
}

/** The browser keeps no copies of exported or picked files, so there is nothing to delete. */
export const browserFiles: FileService = {
  deliveryMethods: ['save'],
  async createFile(fileName, mimeType) {
    const parts: Blob[] = [];
    return {
      async append(text) {
        parts.push(new Blob([text]));
      },
      getByteLength: async () => new Blob(parts).size,
      async deliver() {
        downloadBlob(new Blob(parts, { type: mimeType }), fileName);
        return 'delivered';
      },
      async discard() {
        parts.length = 0;
      },
    };
  },
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? createPickedFile(file) : null);
      });
      input.click();
    }),
  deleteTemporaryFiles: async () => {},
};
