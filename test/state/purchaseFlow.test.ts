import fc from 'fast-check';
import { BILLING_BEHAVIORS } from '../../dev/billing.fake';
import { loadAppRuntime } from '../../src/state/appRuntime';
import { createFakeDevice } from '../fakes/device.fake';

const RUN_OPTIONS = { seed: 20270108, numRuns: 300 };

const BILLING_EVENTS = {
  buy: ({ purchaseFlow }) => purchaseFlow.buyFullVersion(),
  restore: ({ purchaseFlow }) => purchaseFlow.restorePurchase(),
  redeemInStore: ({ purchaseFlow }) => purchaseFlow.openStoreRedemption(),
  resume: ({ purchaseFlow }) => purchaseFlow.checkOwnership(),
  payWithEvent: ({ services }) => services.billing.completePayment({ emitsEvent: true }),
  paySilently: ({ services }) => services.billing.completePayment({ emitsEvent: false }),
  disconnect: ({ services }) => services.network.isOffline.mockResolvedValue(true),
  reconnect: ({ services }) => services.network.isOffline.mockResolvedValue(false),
  failAcknowledgement: ({ services }) => Object.assign(services.billing, { canAcknowledge: false }),
  ...Object.fromEntries(
    BILLING_BEHAVIORS.map(behavior => [
      `behavior:${behavior}`,
      ({ services }) => Object.assign(services.billing, { behavior }),
    ]),
  ),
};

const eventSequence = fc.array(
  fc.record({
    name: fc.constantFrom('buy', 'buy', ...Object.keys(BILLING_EVENTS)),
    delayMs: fc.constantFrom(0, 1000, 31_000),
  }),
  { maxLength: 20, size: 'max' },
);

/** Runs `events`, and returns the runtime with every entitlement state that it passed through. */
async function runEvents(events) {
  jest.clearAllTimers();
  const runtime = await loadAppRuntime(createFakeDevice());
  const states = [];
  runtime.recordStore.subscribe(({ entitlement }) => states.push(entitlement.state));
  runtime.services.billing.subscribeToOrders(runtime.purchaseFlow.confirmOrder);
  for (const { name, delayMs } of events) {
    BILLING_EVENTS[name](runtime);
    if (delayMs > 0) {
      await jest.advanceTimersByTimeAsync(delayMs);
    }
  }
  await jest.advanceTimersByTimeAsync(60_000);
  return { ...runtime, states };
}

beforeEach(() => jest.useFakeTimers());

test('no sequence of billing events takes full access away', async () => {
  await fc.assert(
    fc.asyncProperty(eventSequence, async events => {
      const { states } = await runEvents(events);

      expect(states.join()).not.toMatch(/full,(free|pending)/);
    }),
    RUN_OPTIONS,
  );
});

test('after any sequence of billing events, a resume leaves access full exactly when an order is paid', async () => {
  await fc.assert(
    fc.asyncProperty(eventSequence, async events => {
      const { services, purchaseFlow, recordStore } = await runEvents(events);
      services.billing.behavior = 'succeed';

      await purchaseFlow.checkOwnership();

      expect(recordStore.getState().entitlement.state).toBe(
        services.billing.paidOrder ? 'full' : 'free',
      );
    }),
    RUN_OPTIONS,
  );
});
