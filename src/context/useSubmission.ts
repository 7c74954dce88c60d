import { useCallback, useRef, useState } from 'react';
import { ValidationError } from '../domain/validation';
import { useFormatter } from './formatter';
import { useActionContext } from './services';
import type { ActionTask } from './useRunAction';

export interface Submission {
  /** Runs `task` unless one is running. Resolves to whether it ran and succeeded. */
  submit(task: ActionTask): Promise<boolean>;
  isPending: boolean;
  /** The message for `field`, or with no argument the message that belongs to no field. */
  getError(field?: string): string | null;
  clearError(): void;
}

/**
 * For a form that closes on success. It accepts no submit after a successful one, so a double tap
 * during the closing animation stores nothing twice.
 */
export function useSubmission(): Submission {
  const context = useActionContext();
  const { formatError } = useFormatter();
  const isLocked = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<{ field: string | null; message: string } | null>(null);

  async function submit(task: ActionTask): Promise<boolean> {
    if (isLocked.current) {
      return false;
    }
    isLocked.current = true;
    setIsPending(true);
    try {
      await task(context);
      return true;
    } catch (error) {
      isLocked.current = false;
      setIsPending(false);
      setFailure({
        field: error instanceof ValidationError ? error.field : null,
        message: formatError(error),
      });
      return false;
    }
  }

  return {
    submit,
    isPending,
    getError: field => (failure && failure.field === (field ?? null) ? failure.message : null),
    clearError: useCallback(() => setFailure(null), []),
  };
}
