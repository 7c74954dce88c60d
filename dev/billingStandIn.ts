import {
  type BillingProduct,
  type BillingService,
  type BillingStatus,
  PurchaseCancelledError,
} from '../src/services/billing';
import type { Clock } from '../src/services/device';
import { createObservableState } from './observableState';

const STORAGE_KEY = 'daynotch.dev.billing';

const PRODUCTS: BillingProduct[] = [
  { id: 'pro.yearly', title: 'Yearly', price: '$19.99' },
  { id: 'pro.monthly', title: 'Monthly', price: '$2.99' },
];

interface BillingStandInState {
  /** The store's side of the entitlement; `false` after a lapse. */
  isSubscribed: boolean;
  purchaseResult: 'success' | 'cancel' | 'failure';
  delayMs: number;
  hasOutage: boolean;
}

const INITIAL_STATE: BillingStandInState = {
  isSubscribed: false,
  purchaseResult: 'success',
  delayMs: 0,
  hasOutage: false,
};

/** Must be separate from the app's flags, because a store's records outlive Delete all data. */
export interface StandInStorage {
  getItem(key: string): Promise<string | null> | string | null;
  setItem(key: string, value: string): Promise<void> | void;
}

/** A `BillingService` with two fixed products. Without `storage` its state is kept in memory. */
export function createBillingStandIn(clock: Clock, storage?: StandInStorage) {
  const { getState, setState, subscribe } = createObservableState(INITIAL_STATE);

  const initialLoad = Promise.resolve(storage?.getItem(STORAGE_KEY)).then(json =>
    setState(JSON.parse(json ?? '{}')),
  );

  async function updateState(changes: Partial<BillingStandInState>): Promise<void> {
    await initialLoad;
    setState(changes);
    await storage?.setItem(STORAGE_KEY, JSON.stringify(getState()));
  }

  /** Handles a request at once and delays its response, which can therefore arrive out of date. */
  async function handleRequest<Result>(createResponse: () => Promise<Result>): Promise<Result> {
    await initialLoad;
    const { hasOutage, delayMs } = getState();
    try {
      if (hasOutage) {
        throw new Error('The billing stand-in is unreachable: hasOutage is true');
      }
      return await createResponse();
    } finally {
      if (delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, delayMs));
      }
    }
  }

  async function readStatus(): Promise<BillingStatus> {
    return { active: getState().isSubscribed, checkedAt: clock.getNowMs() };
  }

  async function completePurchase(): Promise<BillingStatus> {
    if (getState().purchaseResult === 'cancel') {
      throw new PurchaseCancelledError();
    }
    if (getState().purchaseResult === 'failure') {
      throw new Error('The billing stand-in refused the purchase: purchaseResult is "failure"');
    }
    await updateState({ isSubscribed: true });
    return readStatus();
  }

  const service: BillingService = {
    getProducts: () => handleRequest(async () => PRODUCTS),
    purchase: () => handleRequest(completePurchase),
    restore: () => handleRequest(readStatus),
    getStatus: () => handleRequest(readStatus),
  };

  return {
    service,
    updateState,
    getState,
    subscribe,
  };
}
