import { useEffect } from 'react';
import { hasProEntitlement } from '../domain/entitlement';
import { createTimestamp, getDay } from '../domain/time';
import { useAllSettings, useCatalog } from './catalog';
import { useActionContext } from './services';
import { useOnForeground } from './useOnForeground';

// Polling also notices system sleep and clock or zone changes, which one long timeout would miss.
const POLL_INTERVAL_MS = 1000;

/** Reruns all queries when the day ends, when Pro expires and on return to the foreground. */
export function useClockInvalidation(): void {
  const { store, services } = useActionContext();
  const { today, isPro } = useCatalog();
  const settings = useAllSettings();

  useOnForeground(store.invalidate);

  useEffect(() => {
    const interval = setInterval(() => {
      const now = createTimestamp(services.clock.getNowMs(), services.clock);
      if (
        getDay(now, settings.dayStartHour) !== today ||
        hasProEntitlement(settings, now.instantMs) !== isPro
      ) {
        store.invalidate();
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isPro, services.clock, settings, store, today]);
}
