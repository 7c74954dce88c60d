import { useEffect, useState } from 'react';
import { Keyboard, type KeyboardEvent, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * How far the system keyboard extends above the bottom safe-area inset. Unlike
 * `KeyboardAvoidingView`, it includes a keyboard that was open before the component mounted.
 */
export function useKeyboardInset(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );

  useEffect(() => {
    function animateHeight(event: KeyboardEvent, newHeight: number): void {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(newHeight);
    }
    // Android sends only the last two events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event =>
        animateHeight(event, event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardWillHide', event => animateHeight(event, 0)),
      Keyboard.addListener('keyboardDidShow', event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // The height includes the safe-area inset on iOS and excludes it on Android.
  return Platform.OS === 'ios' ? Math.max(0, height - insets.bottom) : height;
}
