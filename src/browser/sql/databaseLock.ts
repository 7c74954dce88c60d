import { DatabaseOpenError } from '../../services/sql';

const LOCK_NAME = 'daynotch-database';
/** After a reload, the previous page's worker can hold the lock for a moment. */
const RELOAD_TIMEOUT_MS = 1500;
/** The holder releases between two statements, and one statement can take seconds. */
const TAKEOVER_TIMEOUT_MS = 30_000;

const takeoverChannel = new BroadcastChannel(LOCK_NAME);

/** Resolves to the function that releases the lock. Only a worker's own lock outlives its file handles. */
export function acquireDatabaseLock(takeOver: boolean): Promise<() => void> {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(takeOver ? TAKEOVER_TIMEOUT_MS : RELOAD_TIMEOUT_MS);
    navigator.locks
      .request(LOCK_NAME, { signal }, () => new Promise<void>(releaseLock => resolve(releaseLock)))
      .catch(error => reject(signal.aborted ? new DatabaseOpenError('inUse') : error));
    if (takeOver) {
      takeoverChannel.postMessage('release');
    }
  });
}

export function addTakeoverListener(listener: () => void): void {
  takeoverChannel.addEventListener('message', listener);
}
