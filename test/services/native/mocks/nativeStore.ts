/** Replaces react-native-iap's native `RnIap` object, so that the library's JavaScript still runs. */
import { FULL_VERSION_PRODUCT_ID } from '../../../../src/config/identifiers';

export const nativeStore = {};

export function resetNativeStore() {
  Object.assign(nativeStore, {
    purchases: [],
    addPurchaseUpdatedListener(listener) {
      nativeStore.emitPurchase = listener;
    },
    addPurchaseErrorListener(listener) {
      nativeStore.emitError = code => listener({ code, message: 'Store error', responseCode: -1 });
    },
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => []),
    requestPurchase: jest.fn(async () => []),
    getAvailablePurchases: jest.fn(async options =>
      options.android?.type === 'subs' ? [] : nativeStore.purchases,
    ),
    finishTransaction: jest.fn(async () => true),
    syncIOS: jest.fn(async () => true),
    presentCodeRedemptionSheetIOS: jest.fn(async () => null),
    openRedeemOfferCodeAndroid: jest.fn(async () => true),
  });
}

/** The next request calls `emitOutcome`, then resolves an empty array as it does for any outcome. */
export function answerNextRequest(emitOutcome) {
  nativeStore.requestPurchase.mockImplementationOnce(async () => {
    emitOutcome();
    return [];
  });
}

/** The next request never settles. Resolves once that request has been made. */
export function stallNextRequest() {
  return new Promise(resolve => {
    nativeStore.requestPurchase.mockImplementationOnce(() => {
      resolve();
      return new Promise(() => {});
    });
  });
}

/** A native rejection carries its code as JSON in the message. */
export function createNativeError(code) {
  return new Error(JSON.stringify({ code, message: 'Store error' }));
}

export function createProduct(displayPrice) {
  return {
    id: FULL_VERSION_PRODUCT_ID,
    title: 'Full version',
    description: 'All cards',
    type: 'in-app',
    platform: 'android',
    currency: 'EUR',
    displayPrice,
  };
}

const commonPurchaseFields = {
  productId: FULL_VERSION_PRODUCT_ID,
  purchaseState: 'purchased',
  purchaseToken: 'purchase-token',
  transactionId: 'order-1',
  transactionDate: 1_800_000_000_000,
  quantity: 1,
  isAutoRenewing: false,
};

export function createApplePurchase(overrides) {
  return { ...commonPurchaseFields, id: 'order-1', store: 'apple', ...overrides };
}

export function createPlayPurchase(overrides) {
  return {
    ...commonPurchaseFields,
    id: 'order-1',
    store: 'google',
    isAcknowledgedAndroid: false,
    ...overrides,
  };
}
