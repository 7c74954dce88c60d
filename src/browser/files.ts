import type { FileService, PickedFile } from '../services/files';

/** The download reads its object URL asynchronously after the click. */
const REVOKE_DELAY_MS = 10_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}

/** Encoding into one reused buffer takes half the time of `new Blob([text])`, and less memory. */
function createBlobEncoder(): (text: string) => Blob {
  let buffer = new Uint8Array();
  return text => {
    if (buffer.length < text.length * MAX_BYTES_PER_CODE_UNIT) {
      buffer = new Uint8Array(text.length * MAX_BYTES_PER_CODE_UNIT);
    }
    const { written } = new TextEncoder().encodeInto(text, buffer);
    return new Blob([buffer.subarray(0, written)]);
  };
}

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteLength: file.size,
    fitsInString: true,
    async readTextChunks(onChunk) {
      const decoder = new TextDecoder('utf-8', { fatal: true });
      // One chunk: joining several would hold the text in memory twice.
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
    const encodeToBlob = createBlobEncoder();
    return {
      async append(text) {
        parts.push(encodeToBlob(text));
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
