import { v7 as createUuidV7 } from 'uuid';

/** Hermes has no `crypto`. */
function createRandomBytes(): Uint8Array {
  return new Uint8Array(16).map(() => Math.random() * 256);
}

/** A time-ordered UUID, so that new rows append to the id index. */
export function createId(nowMs: number): string {
  return createUuidV7({ msecs: nowMs, random: createRandomBytes() });
}

/** For many rows in one millisecond, whose `createId` values would be in random order. */
export function createIdSequence(nowMs: number): () => string {
  const random = createRandomBytes();
  let sequenceNumber = 0;
  return () => createUuidV7({ msecs: nowMs, seq: sequenceNumber++, random });
}
