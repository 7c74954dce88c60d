import { useCallback } from 'react';
import type { ActionContext } from '../actions/actionContext';
import { useFormatter } from './formatter';
import { useActionContext } from './services';
import { useShowToast } from './toast';

export type ActionTask = (context: ActionContext) => Promise<unknown>;

/** For one-tap actions: every call runs, and a failure appears as an error toast. */
export function useRunAction(): (task: ActionTask) => Promise<void> {
  const context = useActionContext();
  const showToast = useShowToast();
  const { formatError } = useFormatter();
  return useCallback(
    async task => {
      try {
        await task(context);
      } catch (error) {
        showToast({ message: formatError(error), isError: true });
      }
    },
    [context, formatError, showToast],
  );
}
