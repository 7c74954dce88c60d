import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { countAvailableSlots } from '../domain/entitlement';
import type { ProFeature } from '../types';
import { useCatalog } from './catalog';
import { useRequiredContext } from './useRequiredContext';

type Continuation = () => void;

// Route params must be serializable, so the callback is kept beside the navigator.
const ContinuationContext = createContext<RefObject<Continuation | null> | null>(null);

export function ProGateProvider({ children }: { children: ReactNode }) {
  const continuation = useRef<Continuation | null>(null);
  return <ContinuationContext value={continuation}>{children}</ContinuationContext>;
}

/** What the Upgrade sheet runs after a purchase. A later mount of the sheet never inherits it. */
export function useUpgradeContinuation(): Continuation | null {
  const pendingContinuation = useRequiredContext(ContinuationContext);
  const [continuation] = useState(() => pendingContinuation.current);
  useEffect(
    () => () => {
      pendingContinuation.current = null;
    },
    [pendingContinuation],
  );
  return continuation;
}

/** Each function runs `action` at once if allowed, and otherwise after an upgrade. */
export function useProGate() {
  const navigation = useNavigation();
  const { isPro, parameters } = useCatalog();
  const continuation = useRequiredContext(ContinuationContext);

  function requirePro(feature: ProFeature, action: Continuation): void {
    if (isPro) {
      action();
      return;
    }
    continuation.current = action;
    navigation.navigate('Upgrade', { feature });
  }

  function requireParameterSlots(slotCount: number, action: Continuation): void {
    if (countAvailableSlots(parameters, isPro) >= slotCount) {
      action();
      return;
    }
    requirePro('parameterLimit', action);
  }

  return { requirePro, requireParameterSlots };
}
