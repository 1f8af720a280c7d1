import { screen } from '@testing-library/react-native';
import { launchApp } from '../helpers/appHarness';
import { openSection, pressById } from '../helpers/userActions';

async function countObjects(sectionId, objectIndexes) {
  const device = await launchApp();
  await openSection(sectionId);
  device.audioPlayer.startedClipIds = [];
  for (const objectIndex of objectIndexes) {
    await pressById(`object-${objectIndex}`);
  }
  return device;
}

test.each(['count_to_10', 'numbers_to_20'])(
  'each tapped object in %s speaks the next number',
  async sectionId => {
    const { audioPlayer } = await countObjects(sectionId, [2, 0]);

    expect(audioPlayer.startedClipIds).toEqual(['en/word_number_1', 'en/word_number_2']);
  },
);

test('a tapped object shows its number', async () => {
  await countObjects('count_to_10', [2, 0]);

  expect(screen.getByTestId('object-0')).toHaveTextContent('2');
});

test('an object that is tapped again repeats its number', async () => {
  const { audioPlayer } = await countObjects('count_to_10', [2, 0, 2]);

  expect(audioPlayer.startedClipIds.at(-1)).toBe('en/word_number_1');
});

test('counting is never a wrong tap', async () => {
  const { storage } = await countObjects('count_to_10', [0, 1, 2]);

  expect(storage.readRecord('progress')).toBeUndefined();
});
