/** A paid order of the full version. */
export interface Order {
  /** Null when Google Play reports none, as for a promo code. */
  orderId: string | null;
}

/**
 * - `deferred`: the payment awaits approval (Ask to Buy) or a slow payment method.
 * - `offline`: the store cannot be reached.
 * - `storeUnavailable`: the device or country has no billing, or the store does not offer the product.
 */
export type BillingErrorReason =
  'cancelled' | 'deferred' | 'offline' | 'storeUnavailable' | 'failed';

export class BillingError extends Error {
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason, detail: string) {
    super(`Billing call ended with reason "${reason}": ${detail}`);
    this.name = 'BillingError';
    this.reason = reason;
  }
}

/** The app store's billing. Every method rejects with a `BillingError`. */
export interface Billing {
  /** Resolves the store's localized price, which is never empty. */
  getPrice(): Promise<string>;
  /** Resolves once the full version is paid or found to be already owned. It may never settle. */
  buy(): Promise<Order>;
  /** Syncs with the store account, which can prompt for a password, and looks up a paid order. */
  restore(): Promise<Order | null>;
  /** Opens the store's redemption sheet. A resulting order reaches `subscribeToOrders`. */
  redeemStoreCode(): Promise<void>;
  /** Looks up a paid order without any prompt. */
  findOwnedOrder(): Promise<Order | null>;
  /** Acknowledges every paid, unacknowledged order. Call it after the entitlement is saved. */
  acknowledgeOrders(): Promise<void>;
  /** Reports every paid order, also one confirmed after `buy` was abandoned. Returns the unsubscribe function. */
  subscribeToOrders(listener: (order: Order) => void): () => void;
}
