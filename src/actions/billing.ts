import { getSettings, updateSettings } from '../db/settings';
import { BILLING_TIMEOUT_MS, hasProEntitlement, isStaleResponse } from '../domain/entitlement';
import {
  type BillingProduct,
  type BillingService,
  type BillingStatus,
  PurchaseCancelledError,
} from '../services/billing';
import type { PurchaseState } from '../types';
import type { ActionContext } from './actionContext';

export type BillingFailure = 'unavailable' | 'timeout' | 'failed' | 'cancelled';

/** `deferred`: the store accepted a purchase and has not activated it, as with parental approval. */
export type BillingOutcome = 'active' | 'deferred' | 'notFound' | BillingFailure;

/** Never rejects. `request` keeps running after the timeout, so a late response is still stored. */
async function runBillingRequest<Result>(
  billing: BillingService | undefined,
  request: (billing: BillingService) => Promise<Result>,
): Promise<Result | BillingFailure> {
  if (!billing) {
    return 'unavailable';
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<'timeout'>(resolve => {
    timer = setTimeout(() => resolve('timeout'), BILLING_TIMEOUT_MS);
  });
  try {
    return await Promise.race([request(billing), timeout]);
  } catch (error) {
    return error instanceof PurchaseCancelledError ? 'cancelled' : 'failed';
  } finally {
    clearTimeout(timer);
  }
}

function convertToPurchaseState({ active, checkedAt }: BillingStatus): PurchaseState {
  return { proActive: active, proCheckedAt: Math.round(checkedAt) };
}

/** Stores the response to `requestStatus` unless it is stale. */
async function syncStatus(
  { store, services: { clock } }: ActionContext,
  requestStatus: () => Promise<BillingStatus>,
): Promise<BillingOutcome> {
  const atRequest = await store.read(getSettings);
  const response = convertToPurchaseState(await requestStatus());
  return store.write(async db => {
    const current = await getSettings(db);
    const isStale = isStaleResponse(response, { atRequest, current }, clock.getNowMs());
    if (!isStale) {
      await updateSettings(db, response);
    }
    return hasProEntitlement(isStale ? current : response, clock.getNowMs())
      ? 'active'
      : 'notFound';
  });
}

export function loadProducts({
  services,
}: ActionContext): Promise<BillingProduct[] | BillingFailure> {
  return runBillingRequest(services.billing, billing => billing.getProducts());
}

export function purchasePro(
  { store, services }: ActionContext,
  productId: string,
): Promise<BillingOutcome> {
  return runBillingRequest(services.billing, async billing => {
    const status = await billing.purchase(productId);
    if (!status.active) {
      return 'deferred';
    }
    await store.write(db => updateSettings(db, convertToPurchaseState(status)));
    return 'active';
  });
}

export function restorePurchases(context: ActionContext): Promise<BillingOutcome> {
  return runBillingRequest(context.services.billing, billing =>
    syncStatus(context, () => billing.restore()),
  );
}

export function refreshProStatus(context: ActionContext): Promise<BillingOutcome> {
  return runBillingRequest(context.services.billing, billing =>
    syncStatus(context, () => billing.getStatus()),
  );
}
