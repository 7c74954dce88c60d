import { createFocusTrap } from 'focus-trap';
import type { DialogFocus } from '../services/device';

export const browserDialogFocus: DialogFocus = {
  trapFocus(viewId, onEscape) {
    const dialog = document.getElementById(viewId);
    if (!dialog) {
      throw new Error(`No element has the viewId ${viewId}`);
    }
    dialog.tabIndex = -1;
    const trap = createFocusTrap(dialog, {
      allowOutsideClick: true,
      preventScroll: true,
      initialFocus: () => (dialog.contains(document.activeElement) ? false : dialog),
      fallbackFocus: dialog,
      // The sheet's owner decides whether Escape closes it, so the trap stays active.
      escapeDeactivates: () => {
        onEscape();
        return false;
      },
    }).activate();
    return () => trap.deactivate();
  },
};
