import { screen } from '@testing-library/react-native';
import { TEST_OFFER_CODES } from '../../dev/offerCodes';
import { PURCHASED_ENTITLEMENT } from '../../dev/recordBuilders';
import { createFakeDevice } from '../fakes/device.fake';
import { startApp } from '../helpers/appHarness';
import { openPurchase, pressButton, typeText } from '../helpers/userActions';

const [VALID_CODE] = TEST_OFFER_CODES;

async function redeemCode(input, device = createFakeDevice()) {
  await startApp(device);
  await openPurchase();
  await typeText('offer-code', input);
  await pressButton('Redeem');
  return device;
}

test('a valid code unlocks full access', async () => {
  const { storage } = await redeemCode(VALID_CODE);

  expect(storage.readRecord('entitlement')).toMatchObject({ state: 'full', source: 'offerCode' });
});

test('the same code is refused the second time', async () => {
  await redeemCode(VALID_CODE);

  await typeText('offer-code', VALID_CODE.toLowerCase());
  await pressButton('Redeem');

  expect(screen.getByText('This code was already used')).toBeOnTheScreen();
});

test('an unused code is not consumed when access is already full', async () => {
  const { storage } = await redeemCode(
    VALID_CODE,
    createFakeDevice({ entitlement: PURCHASED_ENTITLEMENT }),
  );

  expect(screen.getByText(/stays unused/)).toBeOnTheScreen();
  expect(storage.readRecord('offerCodeLog')).toBeUndefined();
});

test('a build without a key rejects a valid code', async () => {
  await redeemCode(VALID_CODE, { ...createFakeDevice(), offerCodeKey: null });

  expect(screen.getByText(/isn’t valid/)).toBeOnTheScreen();
});

describe.each([
  ['empty', '  ', /Enter your code first/],
  ['mistyped', '7KQ2-M9XD-4TWB-H3ZC', /isn’t valid/],
  ['incomplete', VALID_CODE.slice(0, 9), /A code has 16/],
  ['very long', VALID_CODE.repeat(5000), /A code has 16/],
])('%s input', (_name, input, expectedMessage) => {
  test('gets a message that names the cause', async () => {
    await redeemCode(input);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('does not unlock', async () => {
    const { storage } = await redeemCode(input);

    expect(storage.readRecord('entitlement')).toBeUndefined();
  });
});
