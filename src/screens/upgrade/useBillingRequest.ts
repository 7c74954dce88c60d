import { useRef, useState } from 'react';
import { type BillingOutcome, purchasePro, restorePurchases } from '../../actions/billing';
import { useActionContext } from '../../context/services';

type RequestKind = 'purchase' | 'restore';

/** A cancelled purchase changes nothing, so it is not reported. */
export type ReportedOutcome = Exclude<BillingOutcome, 'cancelled'>;

/** Runs one purchase or restore at a time. */
export function useBillingRequest(onOutcome: (outcome: ReportedOutcome) => void) {
  const context = useActionContext();
  const isRunning = useRef(false);
  const [pendingKind, setPendingKind] = useState<RequestKind | null>(null);

  async function runRequest(kind: RequestKind, send: () => Promise<BillingOutcome>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setPendingKind(kind);
    const outcome = await send();
    isRunning.current = false;
    setPendingKind(null);
    if (outcome === 'active') {
      context.services.haptics?.trigger('success');
    }
    if (outcome !== 'cancelled') {
      onOutcome(outcome);
    }
  }

  return {
    pendingKind,
    startPurchase: (productId: string) =>
      runRequest('purchase', () => purchasePro(context, productId)),
    startRestore: () => runRequest('restore', () => restorePurchases(context)),
  };
}
