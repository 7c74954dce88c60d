import { createContext, type ReactNode, useContext, useState } from 'react';
import type { Undo } from '../actions/actionContext';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  undo?: Undo;
}

const CurrentToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<((toast: Toast | null) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, showToast] = useState<Toast | null>(null);
  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

/** A new toast replaces the current one; `null` hides it. */
export function useShowToast() {
  return useRequiredContext(ShowToastContext);
}

export function useCurrentToast(): Toast | null {
  return useContext(CurrentToastContext);
}
