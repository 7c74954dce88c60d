/** `share` opens the share sheet; `save` is "Save to device" or the browser's download. */
export type DeliveryMethod = 'share' | 'save';

export interface OutputFile {
  /** Appends `text` as UTF-8. */
  append(text: string): Promise<void>;
  getByteLength(): Promise<number>;
  deliver(method: DeliveryMethod): Promise<'delivered' | 'cancelled'>;
  /** Deletes a file that will not be delivered. */
  discard(): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteLength: number;
  /** False when the content is too large for one `JSON.parse` call on this platform. */
  fitsInString: boolean;
  /**
   * Decodes the file as UTF-8 without its BOM, and passes each chunk with the number of bytes read
   * so far. Rejects with whatever `onChunk` throws, and with a `TypeError` for invalid bytes; for an
   * incomplete last character that happens after the last chunk.
   */
  readTextChunks(onChunk: (text: string, readByteCount: number) => void): Promise<void>;
  /** Deletes the app's own copy, if the platform made one. */
  release(): Promise<void>;
}

export interface FileService {
  /** The preferred method comes first. */
  deliveryMethods: readonly [DeliveryMethod, ...DeliveryMethod[]];
  /** `fileName` must be ASCII. An earlier file of that name is replaced. */
  createFile(fileName: string, mimeType: string): Promise<OutputFile>;
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every exported and picked file in the app's own directories. */
  deleteTemporaryFiles(): Promise<void>;
}
