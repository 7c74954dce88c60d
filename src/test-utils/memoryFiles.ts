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
        discard: async () => temporaryFiles.delete(fileName),
        async deliver(method) {
          deliveredFiles.push({ fileName, mimeType, method, text: temporaryFiles.get(fileName) });
          return 'delivered';
        },
      };
    },
    setPickedFile(name, content) {
      const bytes = Buffer.from(content);
      pickedFile = {
        name,
        byteLength: bytes.length,
        readText: async () => bytes.toString(),
        release: async () => {},
      };
    },
    pickFile: async () => pickedFile,
    deleteTemporaryFiles: async () => temporaryFiles.clear(),
  };
}
