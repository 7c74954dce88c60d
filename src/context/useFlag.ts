import { useCallback, useEffect, useState } from 'react';
import { useServices } from './services';

/**
 * UI state that survives a restart, stored as JSON under `key`. The value is `undefined` while it
 * loads and `null` when it was never set. Each key belongs to one component.
 */
export function useFlag<Value>(key: string): [Value | null | undefined, (value: Value) => void] {
  const { flags } = useServices();
  const [value, setValue] = useState<Value | null>();

  useEffect(() => {
    flags
      .getItem(key)
      .then(json => JSON.parse(json ?? 'null') as Value | null)
      .catch(error => {
        console.warn(`Cannot read flag ${key}`, error);
        return null;
      })
      .then(storedValue => setValue(currentValue => currentValue ?? storedValue));
  }, [flags, key]);

  const saveValue = useCallback(
    (newValue: Value) => {
      setValue(newValue);
      flags
        .setItem(key, JSON.stringify(newValue))
        .catch(error => console.warn(`Cannot write flag ${key}`, error));
    },
    [flags, key],
  );

  return [value, saveValue];
}
