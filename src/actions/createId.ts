import { v7 as createUuidV7 } from 'uuid';

/** A time-ordered UUID, so that new rows append to the id index. Hermes has no `crypto`. */
export function createId(nowMs: number): string {
  const random = new Uint8Array(16).map(() => Math.random() * 256);
  return createUuidV7({ msecs: nowMs, random });
}
