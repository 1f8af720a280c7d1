import nativeNetInfo from '@react-native-community/netinfo/src/internal/nativeModule';
import { createNetwork } from '../../../src/services/native/network';

// Only the native module is replaced, so the library's reachability polling is the real one.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/src'),
);
jest.mock('@react-native-community/netinfo/src/internal/nativeModule', () => ({
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));
jest.useFakeTimers();

const FIVE_MINUTES_MS = 300_000;
const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });

test.each([
  { type: 'none', isConnected: false, expected: true },
  { type: 'unknown', isConnected: false, expected: false },
  { type: 'wifi', isConnected: true, expected: false },
])('resolves isOffline as $expected for type $type', async ({ type, isConnected, expected }) => {
  nativeNetInfo.getCurrentState.mockResolvedValue({ type, isConnected });

  expect(await createNetwork().isOffline()).toBe(expected);
});

test('detects a connection that was restored without a change event', async () => {
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
  const network = createNetwork();
  await network.isOffline();

  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

  expect(await network.isOffline()).toBe(false);
});

test('sends no request in the five minutes after a check on iOS', async () => {
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

  await createNetwork().isOffline();
  await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);

  expect(fetchSpy).not.toHaveBeenCalled();
});
