import pTimeout, { TimeoutError } from 'p-timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { durationsMs } from '../config/durations';
import { hasFullAccess } from '../domain/entitlement';
import type { AppServices } from '../services/appServices';
import { BillingError, type BillingErrorReason, type Order } from '../services/billing';
import { ignoreRejection } from '../services/ignoreRejection';
import type { ParentSession } from './parentSession';
import { updateEntitlement } from './recordActions';
import type { RecordStore } from './recordStore';
import type { StorageWriter } from './storageWriter';

/** Why a store call ended without a result. */
export type PurchaseNotice =
  BillingErrorReason | 'timedOut' | 'nothingToRestore' | 'restoreFailed' | 'storeSheetFailed';

export interface PurchaseStatus {
  activity: 'idle' | 'buying' | 'restoring';
  notice: PurchaseNotice | null;
}

export type PriceResult =
  { price: string } | { failure: 'offline' | 'storeUnavailable' | 'priceUnavailable' };

/** Lives as long as the app, because an order can be confirmed on any screen. No method rejects. */
export interface PurchaseFlow {
  status: StoreApi<PurchaseStatus>;
  loadPrice(): Promise<PriceResult>;
  buyFullVersion(): Promise<void>;
  restorePurchase(): Promise<void>;
  openStoreRedemption(): Promise<void>;
  /** Unlocks the app for the paid `order`, saves that, then acknowledges the order. */
  confirmOrder(order: Order): Promise<void>;
  /** Silently confirms an order that the store account owns. */
  checkOwnership(): Promise<void>;
  clearNotice(): void;
}

interface PurchaseDependencies {
  services: Pick<AppServices, 'billing' | 'network'>;
  recordStore: RecordStore;
  writer: StorageWriter;
  parentSession: ParentSession;
}

function getErrorReason(error: unknown): BillingErrorReason | 'timedOut' {
  if (error instanceof TimeoutError) {
    return 'timedOut';
  }
  return error instanceof BillingError ? error.reason : 'failed';
}

/** Returns the reason of `error` when the store cannot be used at all, otherwise null. */
function getAccessFailure(error: unknown): 'offline' | 'storeUnavailable' | null {
  const reason = getErrorReason(error);
  return reason === 'offline' || reason === 'storeUnavailable' ? reason : null;
}

export function createPurchaseFlow({
  services,
  recordStore,
  writer,
  parentSession,
}: PurchaseDependencies): PurchaseFlow {
  const { billing, network } = services;
  const status = createStore<PurchaseStatus>(() => ({ activity: 'idle', notice: null }));

  async function callStore<Result>(startCall: () => Promise<Result>): Promise<Result> {
    if (await network.isOffline()) {
      throw new BillingError('offline', 'the device has no network connection');
    }
    return pTimeout(startCall(), { milliseconds: durationsMs.billingTimeout });
  }

  function openStoreSheet<Result>(startCall: () => Promise<Result>): Promise<Result> {
    return parentSession.extendTimeoutDuring(() => callStore(startCall));
  }

  function endActivity(notice: PurchaseNotice | null): void {
    status.setState({ activity: 'idle', notice });
  }

  async function confirmOrder({ orderId }: Order): Promise<void> {
    updateEntitlement(recordStore, { type: 'purchaseConfirmed', orderId });
    endActivity(null);
    await writer.waitUntilSaved();
    // After a rejection, the ownership check of the next launch or resume acknowledges again.
    await ignoreRejection(billing.acknowledgeOrders());
  }

  async function checkOwnership(): Promise<void> {
    // An unreachable store is normal here: the check repeats at the next launch or resume.
    const order = await billing.findOwnedOrder().catch(() => null);
    if (order) {
      await confirmOrder(order);
    }
  }

  function startPurchase(): Promise<Order> {
    updateEntitlement(recordStore, { type: 'purchaseStarted' });
    const purchase = billing.buy();
    purchase.catch(error => {
      // The store's own answer, however late, replaces the timeout notice.
      if (status.getState().notice === 'timedOut') {
        endActivity(getErrorReason(error));
      }
    });
    return purchase;
  }

  return {
    status,
    confirmOrder,
    checkOwnership,
    clearNotice: () => status.setState({ notice: null }),

    async loadPrice() {
      try {
        return { price: await callStore(() => billing.getPrice()) };
      } catch (error) {
        return { failure: getAccessFailure(error) ?? 'priceUnavailable' };
      }
    },

    async buyFullVersion() {
      if (status.getState().activity !== 'idle') {
        return;
      }
      status.setState({ activity: 'buying', notice: null });
      try {
        await confirmOrder(await openStoreSheet(startPurchase));
      } catch (error) {
        if (error instanceof TimeoutError) {
          // Android suspends timers under the store sheet, so this timeout can race a payment.
          await pTimeout(checkOwnership(), {
            milliseconds: durationsMs.ownershipCheckTimeout,
            message: false,
          });
        }
        updateEntitlement(recordStore, { type: 'purchaseAbandoned' });
        endActivity(
          hasFullAccess(recordStore.getState().entitlement) ? null : getErrorReason(error),
        );
      }
    },

    async restorePurchase() {
      if (status.getState().activity !== 'idle') {
        return;
      }
      status.setState({ activity: 'restoring', notice: null });
      try {
        const order = await openStoreSheet(() => billing.restore());
        if (order) {
          await confirmOrder(order);
        } else {
          endActivity('nothingToRestore');
        }
      } catch (error) {
        endActivity(getAccessFailure(error) ?? 'restoreFailed');
      }
    },

    async openStoreRedemption() {
      try {
        await billing.redeemStoreCode();
        await checkOwnership();
      } catch (error) {
        status.setState({ notice: getAccessFailure(error) ?? 'storeSheetFailed' });
      }
    },
  };
}
