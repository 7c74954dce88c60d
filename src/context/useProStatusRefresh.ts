import { useCallback, useEffect } from 'react';
import { refreshProStatus } from '../actions/billing';
import { useCatalog } from './catalog';
import { useActionContext } from './services';
import { useOnForeground } from './useOnForeground';

/** Checks the entitlement on start and on return to the foreground. No screen waits for it. */
export function useProStatusRefresh(): void {
  const context = useActionContext();
  const { today } = useCatalog();
  const refreshStatus = useCallback(() => {
    refreshProStatus(context);
  }, [context]);

  useOnForeground(refreshStatus);
  // `today` adds a daily check, so that the grace period cannot run out in an app that stays open.
  useEffect(refreshStatus, [refreshStatus, today]);
}
