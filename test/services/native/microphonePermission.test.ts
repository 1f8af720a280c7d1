import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { createMicrophonePermission } from '../../../src/services/native/microphonePermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
])('on %s requests %s', async (platform, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createMicrophonePermission().requestAccess();

  expect(request).toHaveBeenCalledWith(expectedPermission);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('reports the check result %s as %s', async (nativeStatus, expectedStatus) => {
  check.mockResolvedValueOnce(nativeStatus);

  expect(await createMicrophonePermission().checkStatus()).toBe(expectedStatus);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('reports the request result %s as %s', async (nativeStatus, expectedStatus) => {
  request.mockResolvedValueOnce(nativeStatus);

  expect(await createMicrophonePermission().requestAccess()).toBe(expectedStatus);
});

test('shows no dialog for a status check', async () => {
  await createMicrophonePermission().checkStatus();

  expect(request).not.toHaveBeenCalled();
});

test("opens the app's page of the system settings", async () => {
  await createMicrophonePermission().openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
