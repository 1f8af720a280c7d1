import { fireEvent, screen } from '@testing-library/react-native';
import { getCard } from '../../src/content/lookup';
import { advanceTime, launchApp, restartApp, setAppState } from '../helpers/appHarness';
import {
  recordTake,
  openRecorder,
  openSection,
  pressButton,
  pressById,
  swipeToPage,
  typeText,
} from '../helpers/userActions';

async function openCatSheet() {
  await openRecorder();
  await pressById('recording-farm_animals_cat');
}

async function recordCat(holdMs = 1200) {
  const device = await launchApp();
  await openCatSheet();
  await recordTake(holdMs);
  const [fileName] = device.recordingFiles.fileNames;
  return { device, fileName };
}

/** Restarts the app, taps the cat's listen card, and returns the clip that plays. */
async function playCatName(device) {
  await restartApp(device);
  await openSection('farm_animals');
  await pressById('next-card');
  await pressById('listen-picture');
  return device.audioPlayer.playingClipId;
}

describe('a recording', () => {
  test('replaces the name audio', async () => {
    const { device, fileName } = await recordCat();

    expect(await playCatName(device)).toBe(`recording/${fileName}`);
  });

  test('falls back to the narrator once it is deleted', async () => {
    const { device } = await recordCat();

    await pressButton('Delete the recording');
    await pressButton('Delete');

    expect(await playCatName(device)).toBe('en/word_cat');
  });

  test('leaves no file once it is deleted', async () => {
    const { device } = await recordCat();

    await pressButton('Delete the recording');
    await pressButton('Delete');

    expect(device.recordingFiles.fileNames.size).toBe(0);
  });

  test('is not used when the voice source is the narrator', async () => {
    const { device } = await recordCat();

    await pressById('close-sheet');
    await pressById('go-back');
    await pressById('voice-narrator');

    expect(await playCatName(device)).toBe('en/word_cat');
  });

  test('plays before the prompt of a "where is" card with the same word', async () => {
    const { device, fileName } = await recordCat();
    const card = getCard('first_words_cat');
    await restartApp(device);
    await openSection('first_words');

    await swipeToPage(card.order);
    await advanceTime(1000);

    expect(device.audioPlayer.startedClipIds.slice(-2)).toEqual([
      `recording/${fileName}`,
      card.promptAudio.en,
    ]);
  });

  test('marks every card with the same word as recorded', async () => {
    await recordCat();
    await pressById('close-sheet');

    await typeText('search-cards', 'кошка');

    expect(screen.getByTestId('recording-first_words_cat')).toHaveTextContent(/Recorded · 1\.2 s/);
  });

  test('can be played back in the recorder', async () => {
    const { device, fileName } = await recordCat();

    await pressButton('Play the recording');

    expect(device.audioPlayer.playingClipId).toBe(`recording/${fileName}`);
  });

  test('that cannot be played back says so', async () => {
    const { device } = await recordCat();
    device.audioPlayer.canPlay = false;

    await pressButton('Play the recording');

    expect(screen.getByText(/can’t be played/)).toBeOnTheScreen();
  });

  test('whose file cannot be deleted says so', async () => {
    const { device } = await recordCat();
    device.recordingFiles.canDelete = false;

    await pressButton('Delete the recording');
    await pressButton('Delete');

    expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  });

  test('is removed at launch when its file is gone', async () => {
    const { device } = await recordCat();
    device.recordingFiles.fileNames.clear();

    await restartApp(device);

    expect(device.storage.readRecord('recordings')).toEqual([]);
  });

  test('is kept at launch when the directory cannot be listed', async () => {
    const { device, fileName } = await recordCat();
    jest.spyOn(device.recordingFiles, 'listFileNames').mockRejectedValue(new Error('EIO'));

    expect(await playCatName(device)).toBe(`recording/${fileName}`);
  });
});

describe('a take', () => {
  test('says that the first recording switched the voice source', async () => {
    await recordCat();

    expect(screen.getByText(/Cards now use your recordings/)).toBeOnTheScreen();
  });

  test('ends after 5 s', async () => {
    await recordCat(8000);

    expect(screen.getAllByText('Recorded · 5.0 s')).not.toHaveLength(0);
  });

  test('deletes the file of the earlier take', async () => {
    const { device, fileName: firstFileName } = await recordCat();

    await recordTake(2000);

    expect([...device.recordingFiles.fileNames]).toEqual([
      expect.not.stringContaining(firstFileName),
    ]);
  });

  test('plays in place of the earlier take', async () => {
    const { device } = await recordCat();

    await recordTake(2000);

    const secondFileName = [...device.recordingFiles.fileNames].at(-1);
    expect(await playCatName(device)).toBe(`recording/${secondFileName}`);
  });

  test.each([
    ['the sheet closes', () => pressById('close-sheet')],
    ['the app goes to the background', () => setAppState('background')],
  ])('releases the microphone when %s', async (_name, interruptTake) => {
    const { audioRecorder } = await launchApp();
    await openCatSheet();
    fireEvent(screen.getByTestId('record'), 'pressIn');
    await advanceTime(1000);

    await interruptTake();

    expect(audioRecorder.isMicrophoneOn).toBe(false);
  });

  test.each(['accessibilityAction', 'accessibilityTap'])(
    "starts and stops with a screen reader's %s",
    async eventName => {
      const { storage } = await launchApp();
      await openCatSheet();

      fireEvent(screen.getByRole('button', { name: 'Hold to record' }), eventName);
      await advanceTime(1000);
      fireEvent(screen.getByRole('button', { name: 'Stop recording' }), eventName);
      await advanceTime(0);

      expect(storage.readRecord('recordings')).toHaveLength(1);
    },
  );
});

describe.each([
  ['is under 300 ms', {}, 200, /Too short/],
  ['is released before the start resolves', { startLatencyMs: 900 }, 500, /Too short/],
  ['cannot start', { canStart: false }, 1000, /Recording failed/],
  ['cannot stop', { canStop: false }, 1000, /Recording failed/],
])('a second take that %s', (_name, recorderFault, holdMs, expectedMessage) => {
  async function recordFaultyTake() {
    const { device, fileName } = await recordCat();
    Object.assign(device.audioRecorder, recorderFault);
    await recordTake(holdMs);
    await advanceTime(1000);
    return { device, fileName };
  }

  test('names the cause', async () => {
    await recordFaultyTake();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('leaves the device as it was before the take', async () => {
    const { device, fileName } = await recordFaultyTake();

    expect(device.audioRecorder.isMicrophoneOn).toBe(false);
    expect([...device.recordingFiles.fileNames]).toEqual([fileName]);
    expect(device.storage.readRecord('recordings')).toMatchObject([{ fileName }]);
  });

  test('does not affect the next hold', async () => {
    const { device } = await recordFaultyTake();
    Object.assign(device.audioRecorder, { startLatencyMs: 0, canStart: true, canStop: true });

    await recordTake(2000);

    expect(device.storage.readRecord('recordings')).toMatchObject([{ durationMs: 2000 }]);
  });
});

test('"Next card" opens the following card', async () => {
  await recordCat();

  await pressButton('Next card');

  expect(screen.getByText('Say “Dog”')).toBeOnTheScreen();
});

test('a search without a result says so', async () => {
  await launchApp();
  await openRecorder();

  await typeText('search-cards', '.*');

  expect(screen.getByText('No cards found')).toBeOnTheScreen();
});
