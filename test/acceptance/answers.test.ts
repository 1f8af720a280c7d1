import { fireEvent, screen, within } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createFixture } from '../../dev/fixtures';
import { advanceTime, launchApp, suspendApp } from '../helpers/appHarness';
import { getSavedCompletedIds } from '../helpers/storedProgress';
import {
  getCurrentCard,
  getWrongOptionIds,
  openSection,
  pressById,
  pressCorrectOption,
  pressWrongOption,
} from '../helpers/userActions';

async function openQuestion(sectionId = 'fruit') {
  const device = await launchApp();
  await openSection(sectionId);
  await advanceTime(1500);
  device.audioPlayer.startedClipIds = [];
  return { ...device, card: getCurrentCard() };
}

function getOptionTransform(optionId) {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId(`motion-${optionId}`)).transform);
}

function getOptionOrder() {
  return screen.getAllByTestId(/^option-/).map(option => option.props.testID);
}

describe('a wrong tap', () => {
  test('says "Try again!" each time', async () => {
    const { audioPlayer } = await openQuestion();

    await pressWrongOption();
    await pressWrongOption();

    expect(audioPlayer.startedClipIds).toEqual(['en/phrase_try_again', 'en/phrase_try_again']);
  });

  test('wiggles the option each time', async () => {
    await openQuestion();
    const angles = [];

    for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
      await pressWrongOption();
      await advanceTime(80);
      angles.push(getOptionTransform(getWrongOptionIds()[0]).rotate);
      await advanceTime(600);
      angles.push(getOptionTransform(getWrongOptionIds()[0]).rotate);
    }

    expect(angles.map(angle => angle !== '0deg')).toEqual([true, false, true, false]);
  });

  test('gives a light haptic', async () => {
    const { haptics } = await openQuestion();

    await pressWrongOption();

    expect(haptics.triggerLightImpact).toHaveBeenCalledTimes(1);
  });

  test('moves no option', async () => {
    await openQuestion();
    const initialOrder = getOptionOrder();

    await pressWrongOption();

    expect(getOptionOrder()).toEqual(initialOrder);
  });

  test('shows no hint the first time', async () => {
    await openQuestion();

    await pressWrongOption();

    expect(screen.queryByTestId('hint-ring')).toBeNull();
  });

  test('repeats the sound of a sound quiz', async () => {
    const { audioPlayer, card } = await openQuestion('animal_sounds');

    await pressWrongOption();
    await advanceTime(2000);

    expect(audioPlayer.startedClipIds).toEqual(['en/phrase_try_again', card.soundAsset]);
  });
});

describe('after two wrong taps', () => {
  async function openHintedQuestion() {
    const question = await openQuestion();
    await pressWrongOption();
    await pressWrongOption();
    return question;
  }

  test('the correct option pulses', async () => {
    const { card } = await openHintedQuestion();

    await advanceTime(600);

    expect(getOptionTransform(card.correctOptionId).scale).toBeGreaterThan(1.03);
  });

  test('the correct option has a ring', async () => {
    const { card } = await openHintedQuestion();

    expect(
      within(screen.getByTestId(`option-${card.correctOptionId}`)).getByTestId('hint-ring'),
    ).toBeOnTheScreen();
  });

  test('the correct option completes the card and advances', async () => {
    const { storage, card } = await openHintedQuestion();

    await pressCorrectOption();
    await advanceTime(3000);

    expect(storage.readRecord('progress').cardProgress).toMatchObject([
      { cardId: card.id, completed: true, wrongTaps: 2 },
    ]);
    expect(getCurrentCard().order).toBe(1);
  });

  test('the next visit starts without the hint', async () => {
    await openHintedQuestion();

    await pressById('next-card');
    await pressById('previous-card');

    expect(screen.queryByTestId('hint-ring')).toBeNull();
  });
});

describe('a correct tap', () => {
  test('speaks the name, then praise', async () => {
    const { audioPlayer, card } = await openQuestion();

    await pressCorrectOption();
    await advanceTime(1200);

    expect(audioPlayer.startedClipIds).toEqual([
      card.nameAudio.en,
      expect.stringContaining('en/phrase_praise'),
    ]);
  });

  test('calls the player before the handler returns, while storage is slow', async () => {
    const { audioPlayer, storage, card } = await openQuestion();
    storage.latencyMs = 60_000;

    fireEvent.press(screen.getByTestId(`option-${card.correctOptionId}`));
    const synchronousClipIds = [...audioPlayer.startedClipIds];
    await advanceTime(0);

    expect(synchronousClipIds).toEqual([card.nameAudio.en]);
  });

  test('advances after 1.5 s when speech has ended by then', async () => {
    const { audioPlayer } = await openQuestion();
    audioPlayer.canPlay = false;

    await pressCorrectOption();
    await advanceTime(1499);
    const indexBefore = getCurrentCard().order;
    await advanceTime(1);

    expect([indexBefore, getCurrentCard().order]).toEqual([0, 1]);
  });

  test('lets the explanation of an odd one out finish before the next prompt', async () => {
    const { audioPlayer, card } = await openQuestion('odd_one_out');

    await pressCorrectOption();
    await advanceTime(7000);

    expect(audioPlayer.startedClipIds).toEqual([
      card.nameAudio.en,
      card.explanation.audio.en,
      expect.stringContaining('praise'),
      getCurrentCard().promptAudio.en,
    ]);
  });

  test('makes further taps do nothing', async () => {
    const { audioPlayer, card } = await openQuestion();

    await pressCorrectOption();
    await pressWrongOption();
    await pressCorrectOption();

    expect(audioPlayer.startedClipIds).toEqual([card.nameAudio.en]);
  });

  test('replaces the question mark of an equation', async () => {
    await openQuestion('plus_and_minus');

    await pressCorrectOption();

    expect(screen.getByLabelText('1 + 1 = 2')).toBeOnTheScreen();
  });

  test('still advances after the app was in the background', async () => {
    await openQuestion();

    await pressCorrectOption();
    await suspendApp(60_000);
    await advanceTime(1500);

    expect(getCurrentCard().order).toBe(1);
  });
});

test.each([
  [399, 1],
  [400, 2],
])(
  'a correct tap %i ms after an auto-advance leaves %i cards complete',
  async (delayMs, expectedCount) => {
    const device = await openQuestion();
    device.audioPlayer.canPlay = false;
    await pressCorrectOption();
    await advanceTime(1500);

    await advanceTime(delayMs);
    await pressCorrectOption();

    expect(getSavedCompletedIds(device)).toHaveLength(expectedCount);
  },
);

test('simultaneous touches count as one attempt', async () => {
  const { storage } = await openQuestion();
  const options = getWrongOptionIds().map(optionId => screen.getByTestId(`option-${optionId}`));

  options.forEach(option => fireEvent(option, 'pressIn'));
  options.forEach(option => fireEvent.press(option));
  await advanceTime(0);

  expect(storage.readRecord('progress').cardProgress).toMatchObject([{ wrongTaps: 1 }]);
});

test('the index of the correct option varies between cards', async () => {
  await launchApp(createFixture('full'));
  await openSection('across_ten');
  const correctIndexes = new Set();

  while (getCurrentCard()) {
    correctIndexes.add(getOptionOrder().indexOf(`option-${getCurrentCard().correctOptionId}`));
    await pressById('next-card');
  }

  expect(correctIndexes.size).toBeGreaterThan(1);
});

test('a first-letter card does not display the spelling of its word', async () => {
  await openQuestion('first_letter');

  expect(screen.getByTestId('prompt-text')).toHaveTextContent('What letter does it start with?');
});
