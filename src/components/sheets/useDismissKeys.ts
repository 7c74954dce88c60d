import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/services';
import { useBackButton } from '../useBackButton';

/** Connects Android's back button and the browser's Escape key and focus trap to a sheet. */
export function useDismissKeys(viewId: string, isActive: boolean, onClose: () => void): void {
  const { dialogFocus } = useServices();
  const closeSheet = useEffectEvent(onClose);

  useEffect(
    () => (isActive ? dialogFocus?.trapFocus(viewId, () => closeSheet()) : undefined),
    [dialogFocus, isActive, viewId],
  );

  useBackButton(isActive, onClose);
}
