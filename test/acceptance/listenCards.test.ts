import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, restartApp } from '../helpers/appHarness';
import { getSavedCompletedIds } from '../helpers/storedProgress';
import { getCurrentCard, openSection, pressById } from '../helpers/userActions';

async function openCowCard() {
  const device = await launchApp();
  await openSection('farm_animals');
  device.audioPlayer.startedClipIds = [];
  return device;
}

async function playCowCard() {
  const device = await openCowCard();
  await pressById('listen-picture');
  await advanceTime(5000);
  return device;
}

test('a tap plays the name, then the sound', async () => {
  const { audioPlayer } = await playCowCard();

  expect(audioPlayer.startedClipIds).toEqual(['en/word_cow', 'sounds/cow']);
});

test('a second tap does not restart the sequence', async () => {
  const { audioPlayer } = await openCowCard();

  await pressById('listen-picture');
  await pressById('listen-picture');

  expect(audioPlayer.startedClipIds).toEqual(['en/word_cow']);
});

test('the card does not advance by itself', async () => {
  await playCowCard();

  expect(getCurrentCard().id).toBe('farm_animals_cow');
});

test('the progress is there after a restart', async () => {
  const device = await playCowCard();

  await restartApp(device);
  await pressById('band-age_0');

  expect(screen.getByText('1/14')).toBeOnTheScreen();
});

test('leaving before the sequence ends completes nothing', async () => {
  const device = await openCowCard();

  await pressById('listen-picture');
  await pressById('next-card');
  await advanceTime(5000);

  expect(getSavedCompletedIds(device)).toEqual([]);
});

test('the card completes when playback fails', async () => {
  const device = await openCowCard();
  device.audioPlayer.canPlay = false;

  await pressById('listen-picture');

  expect(getSavedCompletedIds(device)).toEqual(['farm_animals_cow']);
});

test('"Tap the picture" is not spoken on the second card', async () => {
  const { audioPlayer } = await openCowCard();

  await pressById('next-card');
  await advanceTime(5000);

  expect(audioPlayer.startedClipIds).toEqual([]);
});
