import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, restartApp, suspendApp } from '../helpers/appHarness';
import { openPurchase, openSettings, pressById, submitGateAnswer } from '../helpers/userActions';

const MINUTE_MS = 60_000;

async function failGate(failureCount) {
  const device = await launchApp();
  await pressById('open-settings');
  for (let failureIndex = 0; failureIndex < failureCount; failureIndex += 1) {
    await submitGateAnswer(7);
  }
  return device;
}

test('a correct answer opens Settings', async () => {
  await launchApp();

  await openSettings();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a wrong answer generates a new question', async () => {
  await failGate(0);
  const firstQuestion = screen.getByTestId('gate-question').props.children;

  await submitGateAnswer(7);

  expect(screen.getByTestId('gate-question')).not.toHaveTextContent(firstQuestion);
});

test('an empty answer cannot be submitted', async () => {
  await failGate(0);

  expect(screen.getByTestId('gate-submit')).toBeDisabled();
});

test('three wrong answers lock the gate for 60 s', async () => {
  await failGate(3);

  expect(screen.getByTestId('gate-lockout')).toHaveTextContent('60 s');
});

test('the lockout survives a restart', async () => {
  const device = await failGate(3);
  await advanceTime(20_000);

  await restartApp(device);
  await pressById('open-settings');

  expect(screen.getByTestId('gate-lockout')).toHaveTextContent('40 s');
});

test('the failure count survives a restart', async () => {
  const device = await failGate(2);

  await restartApp(device);
  await pressById('open-settings');
  await submitGateAnswer(7);

  expect(screen.getByTestId('gate-lockout')).toBeOnTheScreen();
});

test.each([0, -600])(
  'the lockout ends after 60 s when the clock moves by %i minutes',
  async minuteCount => {
    await failGate(3);

    jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
    await advanceTime(60_500);

    expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
  },
);

test('the gate closes after 30 s', async () => {
  await failGate(0);

  await advanceTime(30_000);

  expect(screen.getByTestId('band-age_0')).toBeOnTheScreen();
});

test('a timeout counts no failure', async () => {
  const { storage } = await failGate(1);

  await advanceTime(30_000);

  expect(storage.readRecord('settings').gateFailureCount).toBe(1);
});

test('Settings requires the gate again after a child screen', async () => {
  await launchApp();
  await openSettings();

  await pressById('go-back');
  await pressById('open-settings');

  expect(screen.getByTestId('gate-question')).toBeOnTheScreen();
});

test.each([
  [4, 'buy'],
  [5, 'band-age_0'],
  [-60, 'band-age_0'],
])('resuming on Purchase %i minutes later shows %s', async (minuteCount, expectedTestId) => {
  await launchApp();
  await openPurchase();

  await suspendApp(minuteCount * MINUTE_MS);

  expect(screen.getByTestId(expectedTestId)).toBeOnTheScreen();
});

test('a store sheet that stays open for ten minutes does not close Purchase', async () => {
  const { billing } = await launchApp();
  billing.behavior = 'stall';
  await openPurchase();
  await pressById('buy');

  await suspendApp(10 * MINUTE_MS);

  expect(screen.getByTestId('buy')).toBeOnTheScreen();
});

test.each([
  ['is still open', 0, 30],
  ['has timed out', 30_000, 5],
])(
  'when a store call %s after %i ms, %i minutes in the background close Purchase',
  async (_name, stallMs, minuteCount) => {
    const { billing } = await launchApp();
    billing.behavior = 'stall';
    await openPurchase();
    await pressById('buy');
    await advanceTime(stallMs);

    await suspendApp(minuteCount * MINUTE_MS);

    expect(screen.getByTestId('band-age_0')).toBeOnTheScreen();
  },
);
