import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Easing, Platform } from 'react-native';
import { MOTION_DURATION_MS } from '../theme';

const STANDARD_MOTION = {
  duration: MOTION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: Platform.OS !== 'web',
};
const REDUCED_MOTION = { ...STANDARD_MOTION, duration: 0 };

const MotionContext = createContext(STANDARD_MOTION);

export function MotionProvider({ children }: { children: ReactNode }) {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return (
    <MotionContext value={isReduced ? REDUCED_MOTION : STANDARD_MOTION}>{children}</MotionContext>
  );
}

/** Options for `Animated.timing` that respect the system's reduced-motion setting. */
export function useMotion() {
  return useContext(MotionContext);
}
