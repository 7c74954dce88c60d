import { useCallback } from 'react';
import { useCatalog } from '../../context/catalog';
import { useServices } from '../../context/services';
import type { TimeContext } from '../../domain/entryTime';

/** Returns a function, so that each call reads the current time. */
export function useTimeContext(): () => TimeContext {
  const { clock } = useServices();
  const { dayStartHour } = useCatalog().settings;
  return useCallback(
    () => ({ nowMs: clock.getNowMs(), dayStartHour, zone: clock }),
    [clock, dayStartHour],
  );
}
