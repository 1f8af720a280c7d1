import { screen } from '@testing-library/react-native';
import { createFixture } from '../../dev/fixtures';
import { createPlayDays } from '../../dev/recordBuilders';
import { advanceTime, launchApp, restartApp } from '../helpers/appHarness';
import { getSavedCompletedIds } from '../helpers/storedProgress';
import {
  getCurrentCard,
  openSection,
  openSettings,
  pressButton,
  pressById,
  pressCorrectOption,
} from '../helpers/userActions';

async function answerTenthCard() {
  const device = await launchApp(createFixture('nine-cards'));
  await openSection('fruit');
  await pressCorrectOption();
  return device;
}

describe('the tenth completed card', () => {
  test('shows the sticker reward after the praise', async () => {
    await answerTenthCard();

    await advanceTime(2000);

    expect(screen.getByText('A new sticker!')).toBeOnTheScreen();
  });

  test('gives a light haptic with the reward', async () => {
    const { haptics } = await answerTenthCard();

    await advanceTime(2000);

    expect(haptics.triggerLightImpact).toHaveBeenCalledTimes(1);
  });

  test('continues with the next card when the reward closes', async () => {
    await answerTenthCard();

    await advanceTime(5500);

    expect(getCurrentCard().order).toBe(1);
  });

  test('shows the reward when the child skips the praise', async () => {
    await answerTenthCard();

    await pressById('next-card');

    expect(screen.getByText('A new sticker!')).toBeOnTheScreen();
  });

  test('shows the reward at the next card change when the child leaves during the praise', async () => {
    await answerTenthCard();
    await pressById('go-back');
    await pressById('section-colors');

    await pressById('next-card');

    expect(screen.getByText('A new sticker!')).toBeOnTheScreen();
  });

  test('puts one sticker into the album, also when the app is killed before the reward', async () => {
    const device = await answerTenthCard();

    await restartApp(device);
    await pressById('open-album');

    expect(screen.getAllByTestId(/^earned-/)).toHaveLength(1);
  });
});

test('a listen card stays current after its reward', async () => {
  const { audioPlayer } = await launchApp(createFixture('nine-cards'));
  await openSection('farm_animals');

  await pressById('listen-picture');
  await advanceTime(8000);

  expect(audioPlayer.startedClipIds).toContain('en/phrase_new_sticker');
  expect(getCurrentCard().id).toBe('farm_animals_cow');
});

test('replaying one of nine completed cards does not count as the tenth', async () => {
  const device = await launchApp(createFixture('nine-cards'));
  await openSection('first_words');
  await pressById('previous-card');

  await pressCorrectOption();
  await advanceTime(2500);

  expect(getSavedCompletedIds(device)).toHaveLength(9);
  expect(device.storage.readRecord('progress').earnedStickers).toEqual([]);
  expect(screen.queryByText('A new sticker!')).toBeNull();
});

test('coinciding events come in the order praise, sticker, Break, Locked', async () => {
  const { audioPlayer } = await launchApp({
    ...createFixture('nine-cards'),
    settings: { dailyLimitMin: 10 },
    playDays: createPlayDays([599]),
  });
  await openSection('first_words');

  await pressCorrectOption();
  await advanceTime(7000);
  await openSettings();
  await pressById('add-bonus');
  await pressById('go-back');

  expect(audioPlayer.startedClipIds.filter(clipId => clipId.includes('phrase'))).toEqual([
    expect.stringContaining('praise'),
    'en/phrase_new_sticker',
    'en/phrase_break_time',
    'en/phrase_locked',
  ]);
});

describe('the album', () => {
  test('shows silhouettes for the stickers that are not earned', async () => {
    await launchApp(createFixture('in-progress'));

    await pressById('open-album');

    expect(screen.getAllByLabelText('Sticker not earned yet')).toHaveLength(5);
  });

  test('plays the sound of a tapped sticker', async () => {
    const { audioPlayer } = await launchApp(createFixture('in-progress'));
    await pressById('open-album');

    await pressButton('Frog');

    expect(audioPlayer.playingClipId).toBe('sounds/frog');
  });

  test('shows a banner when it is complete', async () => {
    await launchApp(createFixture('complete'));

    await pressById('open-album');

    expect(screen.getByText('Album complete!')).toBeOnTheScreen();
  });
});
