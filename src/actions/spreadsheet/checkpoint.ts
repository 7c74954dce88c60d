import type { ProgressCheckpoint } from '../../domain/spreadsheet/checkpoint';
import type { Clock } from '../../services/device';
import { reportProgress, type TransferMonitor } from '../transfer/monitor';

const MAX_BLOCKING_MS = 40;

/** Reports to `monitor`, and yields to the event loop after each MAX_BLOCKING_MS of work. */
export function createCheckpoint(monitor: TransferMonitor, clock: Clock): ProgressCheckpoint {
  let resumedAtMs = clock.getNowMs();
  return async ratio => {
    if (clock.getNowMs() - resumedAtMs >= MAX_BLOCKING_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      resumedAtMs = clock.getNowMs();
    }
    reportProgress(monitor, ratio);
  };
}
