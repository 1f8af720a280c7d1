import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, suspendApp } from '../helpers/appHarness';
import {
  openRecorder,
  openSection,
  pressButton,
  pressById,
  pressRepeatedly,
} from '../helpers/userActions';

const REFUSAL = { status: 'requestable', dialogAnswer: 'denied' };

async function launchIntoRecorder(permissionState) {
  const device = await launchApp();
  Object.assign(device.microphonePermission, permissionState);
  await openRecorder();
  return device;
}

describe('a denied permission', () => {
  test('is explained', async () => {
    await launchIntoRecorder({ status: 'denied' });

    expect(screen.getByText(/needs it only to record card names/)).toBeOnTheScreen();
  });

  test('offers a button that opens system settings', async () => {
    const { microphonePermission } = await launchIntoRecorder(REFUSAL);

    await pressButton('Open system settings');

    expect(microphonePermission.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('does not affect play', async () => {
    const { audioPlayer } = await launchIntoRecorder(REFUSAL);
    await pressRepeatedly('go-back', 2);

    await openSection('farm_animals');
    await pressById('listen-picture');

    expect(audioPlayer.playingClipId).toBe('en/word_cow');
  });

  test('is still explained after a resume', async () => {
    await launchIntoRecorder(REFUSAL);

    await suspendApp(1000);

    expect(screen.getByTestId('microphone-denied')).toBeOnTheScreen();
  });

  test('is detected as granted on the return from system settings', async () => {
    const { microphonePermission } = await launchIntoRecorder(REFUSAL);
    microphonePermission.status = 'granted';

    await suspendApp(1000);

    expect(screen.queryByTestId(/^microphone-/)).toBeNull();
  });
});

test('a permission dialog that backgrounds the app is shown once, over an open recorder', async () => {
  const { microphonePermission } = await launchIntoRecorder({
    status: 'requestable',
    dialogDurationMs: 500,
  });

  await suspendApp(10 * 60_000);
  await advanceTime(500);

  expect(screen.getByTestId('search-cards')).toBeOnTheScreen();
  expect(microphonePermission.requestAccess).toHaveBeenCalledTimes(1);
});

test('recording is disabled without a microphone', async () => {
  await launchIntoRecorder({ status: 'unavailable' });

  await pressById('recording-farm_animals_cat');

  expect(screen.getByTestId('record')).toBeDisabled();
});
