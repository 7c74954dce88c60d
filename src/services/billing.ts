export interface BillingProduct {
  id: string;
  title: string;
  /** Formatted by the store, with its currency. */
  price: string;
}

export interface BillingStatus {
  active: boolean;
  /** Epoch milliseconds. */
  checkedAt: number;
}

/** Every method rejects when the store is unreachable or refuses the request. */
export interface BillingService {
  getProducts(): Promise<BillingProduct[]>;
  /** Rejects with `PurchaseCancelledError` when the user cancels. */
  purchase(productId: string): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
  getStatus(): Promise<BillingStatus>;
}

export class PurchaseCancelledError extends Error {
  constructor() {
    super('The user cancelled the purchase');
    this.name = 'PurchaseCancelledError';
  }
}
