/** How the caller observes and cancels an import or an export. */
export interface TransferMonitor {
  signal?: AbortSignal;
  /** `ratio` runs from 0 to 1. */
  onProgress?(ratio: number): void;
}

export class TransferCancelledError extends Error {
  constructor() {
    super('The user cancelled the transfer');
    this.name = 'TransferCancelledError';
  }
}

/** Also the cancellation point: it throws after an abort, which rolls back an open transaction. */
export function reportProgress(monitor: TransferMonitor, ratio: number): void {
  if (monitor.signal?.aborted) {
    throw new TransferCancelledError();
  }
  monitor.onProgress?.(ratio);
}

/** A monitor for the phase that covers `startRatio` to `endRatio` of the whole transfer. */
export function createPhaseMonitor(
  monitor: TransferMonitor,
  startRatio: number,
  endRatio: number,
): TransferMonitor {
  return {
    signal: monitor.signal,
    onProgress: ratio => monitor.onProgress?.(startRatio * (1 - ratio) + endRatio * ratio),
  };
}
