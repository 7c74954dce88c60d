import type { Store } from '../db/store';

/**
 * Runs `task` now and after each revision, never concurrently with itself. Revisions that arrive
 * during a run cause one more run. A failure is logged and never reaches the write that caused it.
 */
export function subscribeSerially(store: Store, task: () => Promise<void>): () => void {
  let isRunning = false;
  let isRunRequested = false;

  async function requestRun(): Promise<void> {
    isRunRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    // The other listeners of this revision queue the screens' reads first.
    await Promise.resolve().then(store.waitForQueuedTasks);
    while (isRunRequested) {
      isRunRequested = false;
      await task().catch(error => console.warn('A store subscriber failed', error));
    }
    isRunning = false;
  }

  const unsubscribe = store.subscribe(requestRun);
  requestRun();
  return () => {
    isRunRequested = false;
    unsubscribe();
  };
}
