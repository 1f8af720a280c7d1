import { fireEvent, screen } from '@testing-library/react-native';
import { getSection } from '../../src/content/lookup';
import { advanceTime, launchApp, setAppState } from '../helpers/appHarness';
import {
  getCurrentCard,
  openSection,
  pressById,
  pressCorrectOption,
  swipeToPage,
} from '../helpers/userActions';

function countPrompts(audioPlayer) {
  const promptClipId = getCurrentCard().promptAudio.en;
  return audioPlayer.startedClipIds.filter(clipId => clipId === promptClipId).length;
}

test('a sound quiz opens with the section title, the prompt and the sound', async () => {
  const { audioPlayer } = await launchApp();

  await openSection('animal_sounds');
  await advanceTime(5000);

  const { promptAudio, soundAsset } = getCurrentCard();
  expect(audioPlayer.startedClipIds.slice(1)).toEqual([
    getSection('animal_sounds').titleAudio.en,
    promptAudio.en,
    soundAsset,
  ]);
});

test('the replay button repeats the prompt', async () => {
  const { audioPlayer } = await launchApp();
  await openSection('fruit');
  await advanceTime(4000);

  await pressById('replay-prompt');

  expect(countPrompts(audioPlayer)).toBe(2);
});

test.each([
  [9900, 1],
  [10_000, 2],
  [35_000, 2],
])('after %i ms without a touch the prompt has played %i times', async (idleMs, expectedCount) => {
  const { audioPlayer } = await launchApp();
  await openSection('fruit');

  await advanceTime(idleMs);

  expect(countPrompts(audioPlayer)).toBe(expectedCount);
});

test('a touch anywhere delays the idle repeat', async () => {
  const { audioPlayer } = await launchApp();
  await openSection('fruit');
  await advanceTime(8000);

  fireEvent(screen.getByTestId('prompt-text'), 'touchStart');
  await advanceTime(8000);

  expect(countPrompts(audioPlayer)).toBe(1);
});

test('two consecutive cards that share a prompt both speak', async () => {
  const { audioPlayer } = await launchApp();
  await openSection('odd_one_out');
  await advanceTime(4000);

  await pressById('next-card');

  expect(countPrompts(audioPlayer)).toBe(2);
});

test('a page that the pager reports twice speaks once', async () => {
  const { audioPlayer } = await launchApp();
  await openSection('fruit');

  await swipeToPage(1);
  await swipeToPage(1);

  expect(countPrompts(audioPlayer)).toBe(1);
});

test('backgrounding stops playback', async () => {
  const { audioPlayer } = await launchApp();
  await openSection('fruit');

  await setAppState('background');

  expect(audioPlayer.playingClipId).toBeNull();
});

test.each([0, 2])(
  'a card advances exactly once when each clip emits %i end events',
  async endEventCount => {
    const { audioPlayer } = await launchApp();
    audioPlayer.endEventCount = endEventCount;
    await openSection('fruit');

    await pressCorrectOption();
    await advanceTime(9000);

    expect(getCurrentCard().order).toBe(1);
  },
);

describe('when player calls are slow and the child swipes ten times and leaves', () => {
  async function swipeAndLeave() {
    const { audioPlayer } = await launchApp();
    audioPlayer.latencyMs = 400;
    await openSection('fruit');
    for (const pageIndex of [1, 2, 3, 4, 5, 6, 7, 8, 9, 8]) {
      await swipeToPage(pageIndex);
      await advanceTime(130);
    }
    await pressById('go-back');
    await advanceTime(900);
    return audioPlayer;
  }

  test('no calls overlap', async () => {
    expect((await swipeAndLeave()).hasOverlappingCalls).toBe(false);
  });

  test('nothing plays afterwards', async () => {
    expect((await swipeAndLeave()).playingClipId).toBeNull();
  });
});
