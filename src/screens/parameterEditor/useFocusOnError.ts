import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

/** A ref for the input that `error` belongs to. Focusing the input scrolls the error into view. */
export function useFocusOnError(error: string | null) {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (error) {
      inputRef.current?.focus();
    }
  }, [error]);
  return inputRef;
}
