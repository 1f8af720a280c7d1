import { act, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, restartApp, suspendApp } from '../helpers/appHarness';
import {
  getCurrentCard,
  openPurchase,
  openSection,
  passGate,
  pressButton,
  pressById,
  swipeToPage,
} from '../helpers/userActions';

const THANKS = 'Thank you!';

async function launchIntoPurchase(billingState = {}) {
  const device = await launchApp();
  Object.assign(device.billing, billingState);
  await openPurchase();
  return device;
}

async function pressBuy(billingState = {}) {
  const device = await launchIntoPurchase(billingState);
  await pressButton('Buy for $4.99');
  return device;
}

function getSavedState({ storage }) {
  return storage.readRecord('entitlement')?.state ?? 'free';
}

describe('a paid order', () => {
  test('shows the thank-you', async () => {
    await pressBuy();

    expect(screen.getByText(THANKS)).toBeOnTheScreen();
  });

  test('keeps the app unlocked after a restart without a store', async () => {
    const device = await pressBuy();
    device.billing.behavior = 'unavailable';

    await restartApp(device);

    expect(screen.getByTestId('band-age_0')).toHaveAccessibleName('Tap and listen, ages 0+');
  });

  test('returns to card 11 when the purchase began on Locked', async () => {
    await launchApp();
    await openSection('fruit');
    await swipeToPage(10);
    await pressButton('Ask a grown-up');
    await passGate();

    await pressById('buy');
    await pressButton('Continue');

    expect(getCurrentCard().order).toBe(10);
  });

  test('is acknowledged only after the entitlement is saved', async () => {
    const { storage, billing } = await launchIntoPurchase();
    storage.isWritable = false;
    await pressById('buy');
    await advanceTime(5000);
    const wasAcknowledgedEarly = billing.isAcknowledged;

    storage.isWritable = true;
    await advanceTime(5000);

    expect([wasAcknowledgedEarly, billing.isAcknowledged]).toEqual([false, true]);
  });

  test('unlocks when the acknowledgement rejects', async () => {
    const device = await pressBuy({ canAcknowledge: false });

    expect(getSavedState(device)).toBe('full');
  });

  test('is acknowledged again at the next launch', async () => {
    const device = await pressBuy({ canAcknowledge: false });
    device.billing.canAcknowledge = true;

    await restartApp(device);

    expect(device.billing.isAcknowledged).toBe(true);
  });
});

describe.each([
  ['cancel', /was cancelled/],
  ['fail', /didn’t go through/],
  ['defer', /Waiting for approval/],
])('when the store’s behavior is %s', (behavior, expectedMessage) => {
  test('its message is shown', async () => {
    await pressBuy({ behavior });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('the entitlement returns to free', async () => {
    expect(getSavedState(await pressBuy({ behavior }))).toBe('free');
  });

  test('Buy stays usable', async () => {
    await pressBuy({ behavior });

    expect(screen.getByTestId('buy')).toBeEnabled();
  });
});

test('"Try again" repeats a failed purchase', async () => {
  const { billing } = await pressBuy({ behavior: 'fail' });
  billing.behavior = 'succeed';

  await pressButton('Try again');

  expect(screen.getByText(THANKS)).toBeOnTheScreen();
});

test('an approval while the app is closed unlocks at the next launch', async () => {
  const device = await pressBuy({ behavior: 'defer' });
  device.billing.completePayment({ emitsEvent: false });

  await restartApp(device);

  expect(getSavedState(device)).toBe('full');
});

describe('a stalled purchase', () => {
  test('is pending, with Buy busy', async () => {
    const device = await pressBuy({ behavior: 'stall' });

    expect(getSavedState(device)).toBe('pending');
    expect(screen.getByRole('button', { name: /Waiting/, busy: true })).toBeDisabled();
  });

  test('times out to free after 30 s', async () => {
    const device = await pressBuy({ behavior: 'stall' });

    await advanceTime(30_000);

    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
    expect(getSavedState(device)).toBe('free');
  });

  test('unlocks when its order is reported after 90 s', async () => {
    const { billing } = await pressBuy({ behavior: 'stall' });
    await advanceTime(90_000);

    await act(async () => billing.completePayment({ emitsEvent: true }));

    expect(screen.getByText(THANKS)).toBeOnTheScreen();
  });

  test('that is silently paid after 90 s replaces its timeout message at the next resume', async () => {
    const { billing } = await pressBuy({ behavior: 'stall' });
    await advanceTime(90_000);
    billing.completePayment({ emitsEvent: false });

    await suspendApp(1000);

    expect(screen.getByText(THANKS)).toBeOnTheScreen();
    expect(screen.queryByText(/taking too long/)).toBeNull();
  });

  test('that was paid without an event unlocks instead of timing out', async () => {
    const { billing } = await pressBuy({ behavior: 'stall' });
    billing.completePayment({ emitsEvent: false });

    await advanceTime(30_000);

    expect(screen.getByText(THANKS)).toBeOnTheScreen();
  });
});

describe('without a network', () => {
  test.each(['buy', 'restore'])('%s shows the offline message', async testId => {
    const { network } = await launchIntoPurchase();
    network.isOffline.mockResolvedValue(true);

    await pressById(testId);

    expect(screen.getByText('Connect to the internet to buy')).toBeOnTheScreen();
  });

  test('cards play', async () => {
    const { network, audioPlayer } = await launchApp();
    network.isOffline.mockResolvedValue(true);

    await openSection('farm_animals');
    await pressById('listen-picture');

    expect(audioPlayer.playingClipId).toBe('en/word_cow');
  });
});

test('no price is shown when the store returns none', async () => {
  await launchIntoPurchase({ behavior: 'no-price' });

  expect(screen.getByTestId('buy')).toHaveTextContent('Buy');
});

test('an unavailable store has its own message', async () => {
  await launchIntoPurchase({ behavior: 'unavailable' });

  expect(screen.getByText(/isn’t available on this device or in your country/)).toBeOnTheScreen();
});

test('Restore unlocks an earlier order', async () => {
  await launchIntoPurchase({ paidOrder: { orderId: null } });

  await pressButton('Restore purchase');

  expect(screen.getByText(THANKS)).toBeOnTheScreen();
});

test('Restore says when there is no earlier order', async () => {
  await launchIntoPurchase();

  await pressButton('Restore purchase');

  expect(screen.getByText(/No earlier purchase/)).toBeOnTheScreen();
});

test('a code that is redeemed in the store’s sheet unlocks', async () => {
  await launchIntoPurchase();

  await pressButton('Redeem a store code');

  expect(screen.getByText(THANKS)).toBeOnTheScreen();
});

test.each([
  ['Restore purchase', /could not be restored/],
  ['Redeem a store code', /didn’t open/],
])('a failure of "%s" has its own message', async (buttonName, expectedMessage) => {
  await launchIntoPurchase({ behavior: 'fail' });

  await pressButton(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
