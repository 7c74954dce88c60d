import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/services';
import { MS_PER_MINUTE } from '../../domain/time';

/** The start of the current minute. */
export function useCurrentMinuteMs(): number {
  const { clock } = useServices();
  const getMinuteMs = useCallback(
    () => Math.floor(clock.getNowMs() / MS_PER_MINUTE) * MS_PER_MINUTE,
    [clock],
  );
  const [minuteMs, setMinuteMs] = useState(getMinuteMs);
  useEffect(() => {
    const interval = setInterval(() => setMinuteMs(getMinuteMs()), 1000);
    return () => clearInterval(interval);
  }, [getMinuteMs]);
  return minuteMs;
}
