import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useServices } from '../../context/services';

/** Connects Android's back button and the browser's Escape key and focus trap to a sheet. */
export function useDismissKeys(viewId: string, isActive: boolean, onClose: () => void): void {
  const { dialogFocus } = useServices();
  const closeSheet = useEffectEvent(onClose);

  useEffect(
    () => (isActive ? dialogFocus?.trapFocus(viewId, () => closeSheet()) : undefined),
    [dialogFocus, isActive, viewId],
  );

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
