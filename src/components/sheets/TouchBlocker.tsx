import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 250;

/** Absorbs all touches for a moment after it mounts. */
export function TouchBlocker() {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
