import { BillingError, type Billing, type Order } from '../src/services/billing';

/** `unavailable` rejects every call. `no-price` and `slow-price` affect only `getPrice`. */
export const BILLING_BEHAVIORS = [
  'succeed',
  'cancel',
  'fail',
  'stall',
  'defer',
  'unavailable',
  'no-price',
  'slow-price',
] as const;

export type BillingBehavior = (typeof BILLING_BEHAVIORS)[number];

const BUY_FAILURES = { cancel: 'cancelled', fail: 'failed', defer: 'deferred' } as const;

/** A store account in memory. */
export interface FakeBilling extends Billing {
  behavior: BillingBehavior;
  paidOrder: Order | null;
  isAcknowledged: boolean;
  canAcknowledge: boolean;
  /** Completes a payment outside `buy`, as an approval or a slow payment method does. */
  completePayment(options: { emitsEvent: boolean }): Order;
}

interface FakeBillingOptions {
  behavior?: BillingBehavior;
  latencyMs?: number;
}

export function createFakeBilling({
  behavior = 'succeed',
  latencyMs = 0,
}: FakeBillingOptions = {}): FakeBilling {
  const listeners = new Set<(order: Order) => void>();

  /** Never settles when the behavior is `stallingBehavior`, and rejects when it is `failingBehavior`. */
  async function connectToStore(
    stallingBehavior?: BillingBehavior,
    failingBehavior?: BillingBehavior,
  ): Promise<void> {
    if (latencyMs > 0) {
      await new Promise(resolve => setTimeout(resolve, latencyMs));
    }
    if (billing.behavior === stallingBehavior) {
      await new Promise(() => undefined);
    }
    if (billing.behavior === 'unavailable' || billing.behavior === failingBehavior) {
      const reason = billing.behavior === 'unavailable' ? 'storeUnavailable' : 'failed';
      throw new BillingError(reason, `behavior is "${billing.behavior}"`);
    }
  }

  const billing: FakeBilling = {
    behavior,
    paidOrder: null,
    isAcknowledged: false,
    canAcknowledge: true,

    completePayment({ emitsEvent }) {
      const order = { orderId: 'test-order-1' };
      billing.paidOrder = order;
      if (emitsEvent) {
        listeners.forEach(listener => listener(order));
      }
      return order;
    },
    async getPrice() {
      await connectToStore('slow-price', 'no-price');
      return '$4.99';
    },
    async buy() {
      await connectToStore('stall');
      if (billing.paidOrder) {
        return billing.paidOrder;
      }
      if (
        billing.behavior === 'cancel' ||
        billing.behavior === 'fail' ||
        billing.behavior === 'defer'
      ) {
        throw new BillingError(BUY_FAILURES[billing.behavior], `behavior is "${billing.behavior}"`);
      }
      return billing.completePayment({ emitsEvent: true });
    },
    async restore() {
      await connectToStore('stall', 'fail');
      return billing.paidOrder;
    },
    async redeemStoreCode() {
      await connectToStore('stall', 'fail');
      if (billing.behavior === 'succeed') {
        billing.completePayment({ emitsEvent: true });
      }
    },
    async findOwnedOrder() {
      await connectToStore();
      return billing.paidOrder;
    },
    async acknowledgeOrders() {
      await connectToStore();
      if (!billing.canAcknowledge) {
        throw new BillingError('failed', 'canAcknowledge is false');
      }
      billing.isAcknowledged = billing.paidOrder !== null;
    },
    subscribeToOrders(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return billing;
}
