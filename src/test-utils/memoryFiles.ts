import { TextDecoder } from 'node:util';

// Small and odd, so that chunk boundaries fall inside tokens and multi-byte characters.
const CHUNK_BYTE_LENGTH = 1021;

function createPickedFile(name, content, overrides = {}) {
  const bytes = Buffer.from(content);
  return {
    name,
    byteLength: bytes.length,
    fitsInString: true,
    async readTextChunks(onChunk) {
      const decoder = new TextDecoder('utf-8', { fatal: true });
      for (let start = 0; start < bytes.length; start += CHUNK_BYTE_LENGTH) {
        const end = Math.min(start + CHUNK_BYTE_LENGTH, bytes.length);
        onChunk(decoder.decode(bytes.subarray(start, end), { stream: true }), end);
      }
      decoder.decode();
    },
    release: async () => {},
    ...overrides,
  };
}

/** A `FileService` that records delivered files and picks whatever `setPickedFile` provided. */
export function createMemoryFiles() {
  const temporaryFiles = new Map();
  const deliveredFiles = [];
  let pickedFile = null;
  return {
    temporaryFiles,
    deliveredFiles,
    deliveryMethods: ['share', 'save'],
    async createFile(fileName, mimeType) {
      temporaryFiles.set(fileName, '');
      return {
        append: async text => temporaryFiles.set(fileName, temporaryFiles.get(fileName) + text),
        getByteLength: async () => Buffer.byteLength(temporaryFiles.get(fileName)),
        discard: async () => temporaryFiles.delete(fileName),
        async deliver(method) {
          deliveredFiles.push({ fileName, mimeType, method, text: temporaryFiles.get(fileName) });
          return 'delivered';
        },
      };
    },
    setPickedFile(name, content, overrides) {
      pickedFile = createPickedFile(name, content, overrides);
    },
    pickFile: async () => pickedFile,
    deleteTemporaryFiles: async () => temporaryFiles.clear(),
  };
}
