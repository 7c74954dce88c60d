import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, type RefObject, useRef } from 'react';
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

/** What the Upgrade sheet runs after a purchase. */
export function useUpgradeContinuation() {
  return useRequiredContext(ContinuationContext);
}

/** Each function runs `action` at once if allowed, and otherwise after an upgrade. */
export function useProGate() {
  const navigation = useNavigation();
  const { isPro, parameters } = useCatalog();
  const continuation = useUpgradeContinuation();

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
