import { Platform } from 'react-native';
import { resetListenerState } from 'react-native-iap';
import { FULL_VERSION_PRODUCT_ID } from '../../../src/config/identifiers';
import { createBilling } from '../../../src/services/native/billing';
import {
  answerNextRequest,
  createApplePurchase,
  createNativeError,
  createPlayPurchase,
  createProduct,
  nativeStore,
  resetNativeStore,
  stallNextRequest,
} from './mocks/nativeStore';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => require('./mocks/nativeStore').nativeStore },
}));

// The library logs every rejection.
jest.spyOn(console, 'error').mockImplementation(() => {});

const paidOrder = { orderId: 'order-1' };
const pendingPurchase = createPlayPurchase({ purchaseState: 'pending' });

function setUpBilling(platform = 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  resetListenerState();
  resetNativeStore();
  const billing = createBilling();
  const onOrder = jest.fn();
  const unsubscribe = billing.subscribeToOrders(onOrder);
  return { billing, onOrder, unsubscribe };
}

describe('connection', () => {
  test('connects before every operation', async () => {
    const { billing } = setUpBilling();

    await billing.findOwnedOrder();
    await billing.findOwnedOrder();

    expect(nativeStore.initConnection).toHaveBeenCalledTimes(2);
  });

  test('reports the store as unavailable when iOS resolves false', async () => {
    const { billing } = setUpBilling('ios');
    nativeStore.initConnection.mockResolvedValue(false);

    await expect(billing.buy()).rejects.toMatchObject({ reason: 'storeUnavailable' });
  });

  test('reports the store as unavailable when Android rejects', async () => {
    const { billing } = setUpBilling();
    nativeStore.initConnection.mockRejectedValue(createNativeError('init-connection'));

    await expect(billing.getPrice()).rejects.toMatchObject({ reason: 'storeUnavailable' });
  });
});

describe('getPrice', () => {
  test("resolves the store's localized price", async () => {
    const { billing } = setUpBilling();
    nativeStore.fetchProducts.mockResolvedValue([createProduct('4,99 €')]);

    expect(await billing.getPrice()).toBe('4,99 €');
  });

  test.each([
    ['omits the product', []],
    ['returns an empty price', [createProduct('')]],
  ])('rejects when the store %s', async (_description, products) => {
    const { billing } = setUpBilling();
    nativeStore.fetchProducts.mockResolvedValue(products);

    await expect(billing.getPrice()).rejects.toMatchObject({ reason: 'storeUnavailable' });
  });

  test('reports a failed product query as offline', async () => {
    const { billing } = setUpBilling();
    nativeStore.fetchProducts.mockRejectedValue(createNativeError('query-product'));

    await expect(billing.getPrice()).rejects.toMatchObject({ reason: 'offline' });
  });
});

describe('buy', () => {
  test.each([
    ['ios', { apple: { sku: FULL_VERSION_PRODUCT_ID } }],
    ['android', { google: { skus: [FULL_VERSION_PRODUCT_ID] } }],
  ])('requests the full version on %s', async (platform, expectedRequest) => {
    const { billing } = setUpBilling(platform);
    const requestMade = stallNextRequest();

    billing.buy();
    await requestMade;

    expect(nativeStore.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      ...expectedRequest,
    });
  });

  test.each([
    ['ios', createApplePurchase()],
    ['android', createPlayPurchase()],
  ])('resolves the paid order on %s', async (platform, purchase) => {
    const { billing } = setUpBilling(platform);
    answerNextRequest(() => nativeStore.emitPurchase(purchase));

    expect(await billing.buy()).toEqual(paidOrder);
  });

  test('leaves the acknowledgement to the caller', async () => {
    const { billing } = setUpBilling();
    answerNextRequest(() => nativeStore.emitPurchase(createPlayPurchase()));

    await billing.buy();

    expect(nativeStore.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'deferred'],
    ['network-error', 'offline'],
    ['service-error', 'offline'],
    ['service-timeout', 'offline'],
    ['service-disconnected', 'offline'],
    ['billing-unavailable', 'storeUnavailable'],
    ['iap-not-available', 'storeUnavailable'],
    ['init-connection', 'storeUnavailable'],
    ['not-prepared', 'storeUnavailable'],
    ['sku-not-found', 'storeUnavailable'],
    ['item-unavailable', 'storeUnavailable'],
    ['developer-error', 'failed'],
    ['unknown', 'failed'],
  ])('rejects the error event %s as %s', async (code, reason) => {
    const { billing } = setUpBilling();
    answerNextRequest(() => nativeStore.emitError(code));

    await expect(billing.buy()).rejects.toMatchObject({ name: 'BillingError', reason });
  });

  test('rejects when the request itself rejects', async () => {
    const { billing } = setUpBilling();
    nativeStore.requestPurchase.mockRejectedValue(new Error('Native failure'));

    await expect(billing.buy()).rejects.toMatchObject({ reason: 'failed' });
  });

  test('rejects a slow payment as deferred', async () => {
    const { billing, onOrder } = setUpBilling();
    answerNextRequest(() => nativeStore.emitPurchase(pendingPurchase));

    await expect(billing.buy()).rejects.toMatchObject({ reason: 'deferred' });
    expect(onOrder).not.toHaveBeenCalled();
  });

  test('ignores an error event from before the request', async () => {
    const { billing } = setUpBilling();
    nativeStore.emitError('network-error');
    answerNextRequest(() => nativeStore.emitPurchase(createPlayPurchase()));

    expect(await billing.buy()).toEqual(paidOrder);
  });
});

describe('buy for an owned product', () => {
  test('resolves the listed order when iOS emits no event', async () => {
    const { billing } = setUpBilling('ios');
    nativeStore.purchases = [createApplePurchase()];

    expect(await billing.buy()).toEqual(paidOrder);
  });

  test('resolves the listed order when Play answers already-owned', async () => {
    const { billing } = setUpBilling();
    nativeStore.purchases = [createPlayPurchase()];
    answerNextRequest(() => nativeStore.emitError('already-owned'));

    expect(await billing.buy()).toEqual(paidOrder);
  });

  test('resolves without an order id when Play lists no purchase', async () => {
    const { billing } = setUpBilling();
    answerNextRequest(() => nativeStore.emitError('already-owned'));

    expect(await billing.buy()).toEqual({ orderId: null });
  });

  test('rejects as deferred when the listed payment is pending', async () => {
    const { billing, onOrder } = setUpBilling();
    nativeStore.purchases = [pendingPurchase];
    answerNextRequest(() => nativeStore.emitError('already-owned'));

    await expect(billing.buy()).rejects.toMatchObject({ reason: 'deferred' });
    expect(onOrder).not.toHaveBeenCalled();
  });
});

describe('buy after a call that never settled', () => {
  async function setUpStalledBilling() {
    const context = setUpBilling();
    const requestMade = stallNextRequest();
    context.billing.buy();
    await requestMade;
    return context;
  }

  test('resolves the order of the new request', async () => {
    const { billing } = await setUpStalledBilling();
    answerNextRequest(() => nativeStore.emitPurchase(createPlayPurchase()));

    expect(await billing.buy()).toEqual(paidOrder);
  });

  test('reports the first payment after Play has refused a second request', async () => {
    const { billing, onOrder } = await setUpStalledBilling();
    answerNextRequest(() => nativeStore.emitError('developer-error'));
    await expect(billing.buy()).rejects.toMatchObject({ reason: 'failed' });

    nativeStore.emitPurchase(createPlayPurchase());

    expect(onOrder).toHaveBeenCalledWith(paidOrder);
  });
});

describe('subscribeToOrders', () => {
  test('reports an Ask to Buy approval that follows the deferral', async () => {
    const { billing, onOrder } = setUpBilling('ios');
    answerNextRequest(() => nativeStore.emitError('deferred-payment'));
    await expect(billing.buy()).rejects.toMatchObject({ reason: 'deferred' });

    nativeStore.emitPurchase(createApplePurchase());

    expect(onOrder).toHaveBeenCalledWith(paidOrder);
  });

  test('ignores a purchase of another product', () => {
    const { onOrder } = setUpBilling();

    nativeStore.emitPurchase(createPlayPurchase({ productId: 'other_product' }));

    expect(onOrder).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', () => {
    const { onOrder, unsubscribe } = setUpBilling();

    unsubscribe();
    nativeStore.emitPurchase(createPlayPurchase());

    expect(onOrder).not.toHaveBeenCalled();
  });
});

describe('findOwnedOrder', () => {
  test('finds the order without an App Store sync', async () => {
    const { billing } = setUpBilling('ios');
    nativeStore.purchases = [createApplePurchase()];

    expect(await billing.findOwnedOrder()).toEqual(paidOrder);
    expect(nativeStore.syncIOS).not.toHaveBeenCalled();
  });

  test('does not use the purchase token as a missing order id', async () => {
    const { billing } = setUpBilling();
    nativeStore.purchases = [createPlayPurchase({ id: 'purchase-token', transactionId: null })];

    expect(await billing.findOwnedOrder()).toEqual({ orderId: null });
  });

  test('reads the reason from the message of a native rejection', async () => {
    const { billing } = setUpBilling();
    nativeStore.getAvailablePurchases.mockRejectedValue(createNativeError('network-error'));

    await expect(billing.findOwnedOrder()).rejects.toMatchObject({ reason: 'offline' });
  });
});

describe('restore', () => {
  test('resolves an order that the App Store sync adds', async () => {
    const { billing } = setUpBilling('ios');
    nativeStore.syncIOS.mockImplementation(async () => {
      nativeStore.purchases = [createApplePurchase()];
      return true;
    });

    expect(await billing.restore()).toEqual(paidOrder);
  });

  test('resolves null when the only payment is pending', async () => {
    const { billing } = setUpBilling();
    nativeStore.purchases = [pendingPurchase];

    expect(await billing.restore()).toBeNull();
  });

  test('rejects a cancelled App Store sync as cancelled', async () => {
    const { billing } = setUpBilling('ios');
    nativeStore.syncIOS.mockRejectedValue(createNativeError('user-cancelled'));

    await expect(billing.restore()).rejects.toMatchObject({ reason: 'cancelled' });
  });
});

describe('acknowledgeOrders', () => {
  test('acknowledges a Play purchase without consuming it', async () => {
    const { billing } = setUpBilling();
    nativeStore.purchases = [createPlayPurchase()];

    await billing.acknowledgeOrders();

    expect(nativeStore.finishTransaction).toHaveBeenCalledWith({
      android: { purchaseToken: 'purchase-token', isConsumable: false },
    });
  });

  test('finishes a StoreKit transaction', async () => {
    const { billing } = setUpBilling('ios');
    nativeStore.purchases = [createApplePurchase()];

    await billing.acknowledgeOrders();

    expect(nativeStore.finishTransaction).toHaveBeenCalledWith({
      ios: { transactionId: 'order-1' },
    });
  });

  test.each([
    ['a pending payment', pendingPurchase],
    ['an acknowledged purchase', createPlayPurchase({ isAcknowledgedAndroid: true })],
  ])('skips %s', async (_description, purchase) => {
    const { billing } = setUpBilling();
    nativeStore.purchases = [purchase];

    await billing.acknowledgeOrders();

    expect(nativeStore.finishTransaction).not.toHaveBeenCalled();
  });
});

describe('redeemStoreCode', () => {
  test("opens Play's redemption page", async () => {
    const { billing } = setUpBilling();

    await billing.redeemStoreCode();

    expect(nativeStore.openRedeemOfferCodeAndroid).toHaveBeenCalledTimes(1);
  });

  test('reports the purchase that the iOS sheet returns', async () => {
    const { billing, onOrder } = setUpBilling('ios');
    nativeStore.presentCodeRedemptionSheetIOS.mockResolvedValue(createApplePurchase());

    await billing.redeemStoreCode();

    expect(onOrder).toHaveBeenCalledWith(paidOrder);
  });

  test('reports a purchase that is listed after the iOS sheet returns null', async () => {
    const { billing, onOrder } = setUpBilling('ios');
    nativeStore.purchases = [createApplePurchase()];

    await billing.redeemStoreCode();

    expect(onOrder).toHaveBeenCalledWith(paidOrder);
  });
});
