import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  openRedeemOfferCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';
import type { Purchase } from 'react-native-iap';
import { FULL_VERSION_PRODUCT_ID as PRODUCT_ID } from '../../config/identifiers';
import { BillingError } from '../billing';
import type { Billing, Order } from '../billing';
import { convertToBillingError } from './billingErrors';

interface BuyCall {
  resolve: (order: Order) => void;
  reject: (error: unknown) => void;
}

function isPaid(purchase: Purchase): boolean {
  return purchase.productId === PRODUCT_ID && purchase.purchaseState === 'purchased';
}

function isPending(purchase: Purchase): boolean {
  return purchase.productId === PRODUCT_ID && purchase.purchaseState === 'pending';
}

/** StoreKit has no such flag, and finishing one of its transactions again has no effect. */
function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

/** `purchase.id` is no substitute for a missing order id: it then holds Play's purchase token. */
function convertToOrder(purchase: Purchase): Order {
  return { orderId: purchase.transactionId ?? null };
}

/** Connects before every `operation`, because Play Billing disconnects without an event. */
async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    if (!(await initConnection())) {
      throw new BillingError('storeUnavailable', 'initConnection resolved false');
    }
    return await operation();
  } catch (error) {
    throw convertToBillingError(error);
  }
}

async function fetchPrice(): Promise<string> {
  const products = await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' });
  const price = products?.find(product => product.id === PRODUCT_ID)?.displayPrice;
  // Play returns an unknown product as a placeholder with an empty price.
  if (!price) {
    throw new BillingError('storeUnavailable', `no price for productId "${PRODUCT_ID}"`);
  }
  return price;
}

async function findPaidOrder(): Promise<Order | null> {
  const purchase = (await getAvailablePurchases()).find(isPaid);
  return purchase ? convertToOrder(purchase) : null;
}

async function restorePaidOrder(): Promise<Order | null> {
  await restorePurchases();
  return findPaidOrder();
}

async function acknowledgePaidPurchases(): Promise<void> {
  for (const purchase of await getAvailablePurchases()) {
    if (isPaid(purchase) && !isAcknowledged(purchase)) {
      await finishTransaction({ purchase, isConsumable: false });
    }
  }
}

/** Call it once: its store listeners stay registered for the life of the app. */
export function createBilling(): Billing {
  const orderListeners = new Set<(order: Order) => void>();
  // Store events name no request, so they settle the latest `buy`. A settled call ignores them.
  let latestBuyCall: BuyCall | null = null;

  function reportOrder(order: Order): void {
    latestBuyCall?.resolve(order);
    orderListeners.forEach(listener => listener(order));
  }

  function handlePurchase(purchase: Purchase): void {
    if (isPaid(purchase)) {
      reportOrder(convertToOrder(purchase));
    } else if (isPending(purchase)) {
      latestBuyCall?.reject(new BillingError('deferred', 'purchaseState is "pending"'));
    }
  }

  /** Handles the purchases that emit no event, such as a transaction that iOS has emitted before. */
  async function reconcilePurchases(): Promise<Purchase[]> {
    const purchases = await getAvailablePurchases();
    purchases.forEach(handlePurchase);
    return purchases;
  }

  /** Play also answers "already owned" for a pending payment, so a listed purchase decides. */
  async function handleAlreadyOwned(): Promise<void> {
    const purchases = await reconcilePurchases();
    if (!purchases.some(purchase => purchase.productId === PRODUCT_ID)) {
      reportOrder({ orderId: null });
    }
  }

  function buyFullVersion(): Promise<Order> {
    return new Promise((resolve, reject) => {
      latestBuyCall = { resolve, reject };
      // Resolves an empty array whatever the outcome, which reaches the listeners instead.
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
      })
        .then(reconcilePurchases)
        .catch(reject);
    });
  }

  async function openRedemptionSheet(): Promise<void> {
    // iOS 27 returns the redeemed purchase and emits no event for it.
    const purchase = await openRedeemOfferCode();
    if (purchase) {
      handlePurchase(purchase);
    } else {
      await reconcilePurchases();
    }
  }

  purchaseUpdatedListener(handlePurchase);
  purchaseErrorListener(error => {
    if (error.code === ErrorCode.AlreadyOwned) {
      handleAlreadyOwned().catch(queryError => latestBuyCall?.reject(queryError));
    } else {
      latestBuyCall?.reject(error);
    }
  });

  return {
    getPrice: () => callStore(fetchPrice),
    buy: () => callStore(buyFullVersion),
    restore: () => callStore(restorePaidOrder),
    redeemStoreCode: () => callStore(openRedemptionSheet),
    findOwnedOrder: () => callStore(findPaidOrder),
    acknowledgeOrders: () => callStore(acknowledgePaidPurchases),
    subscribeToOrders(listener) {
      orderListeners.add(listener);
      return () => {
        orderListeners.delete(listener);
      };
    },
  };
}
