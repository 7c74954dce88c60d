import { useEffect, useRef, useState } from 'react';
import type { ActionContext } from '../../../actions/actionContext';
import { TransferCancelledError, type TransferMonitor } from '../../../actions/transfer/monitor';
import { useFormatter } from '../../../context/formatter';
import { useActionContext } from '../../../context/services';
import { useShowToast } from '../../../context/toast';

/** Each update renders the screen, which takes its time from the transfer. */
const PROGRESS_INTERVAL_MS = 150;

export type TransferTask<Result> = (
  context: ActionContext,
  monitor: TransferMonitor,
) => Promise<Result>;

export interface Transfer {
  /**
   * Runs `task` unless one is running. Resolves to `null` after a cancellation, and after a failure,
   * which appears as an error toast.
   */
  run<Result>(task: TransferTask<Result>): Promise<Result | null>;
  /** From 0 to 1; `null` until the running task first reports progress. */
  progress: number | null;
  cancel(): void;
}

/** Runs an import or an export. Pass the result to `TransferProgressSheet`. */
export function useTransfer(): Transfer {
  const context = useActionContext();
  const showToast = useShowToast();
  const { formatError } = useFormatter();
  const controller = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);

  useEffect(() => () => controller.current?.abort(), []);

  async function run<Result>(task: TransferTask<Result>): Promise<Result | null> {
    if (controller.current) {
      return null;
    }
    controller.current = new AbortController();
    showToast(null);
    let lastUpdateMs = -Infinity;

    function onProgress(ratio: number): void {
      if (performance.now() - lastUpdateMs >= PROGRESS_INTERVAL_MS) {
        lastUpdateMs = performance.now();
        setProgress(Math.floor(ratio * 100) / 100);
      }
    }

    try {
      return await task(context, { signal: controller.current.signal, onProgress });
    } catch (error) {
      if (!(error instanceof TransferCancelledError)) {
        showToast({ message: formatError(error), isError: true });
      }
      return null;
    } finally {
      controller.current = null;
      setProgress(null);
    }
  }

  return { run, progress, cancel: () => controller.current?.abort() };
}
