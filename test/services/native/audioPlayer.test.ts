import { Image } from 'react-native';
import { createAudioPlayer } from '../../../src/services/native/audioPlayer';
import { filePaths, resetFileSystem } from './mocks/fileSystem';
import { getLatestSound } from './mocks/nitroSound';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystem'));
jest.mock('react-native-nitro-sound', () => require('./mocks/nitroSound'));

const clip = { kind: 'bundled', asset: 1 };
const recording = { kind: 'recording', fileName: 'take.m4a' };

function setUpPlayer(assetUri = 'assets_audio_en_word_cat') {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: assetUri });
  const player = createAudioPlayer();
  const onEnd = jest.fn();
  player.setEndListener(onEnd);
  return { player, onEnd, sound: getLatestSound() };
}

beforeEach(() => resetFileSystem());

test('plays a bare resource name as an Android raw resource', async () => {
  const { player, sound } = setUpPlayer('assets_audio_en_word_cat');

  await player.startPlayback(clip);

  expect(sound.startPlayer).toHaveBeenCalledWith(
    'android.resource://com.tukicards.app/raw/assets_audio_en_word_cat',
  );
});

test.each([
  ['a Metro URL', 'http://localhost:8081/assets/assets/audio/en/word_cat.mp3?platform=android'],
  ['an iOS file URL', 'file:///bundle/TukiCards.app/assets/assets/audio/en/word_cat.mp3'],
])('plays %s unchanged', async (_description, assetUri) => {
  const { player, sound } = setUpPlayer(assetUri);

  await player.startPlayback(clip);

  expect(sound.startPlayer).toHaveBeenCalledWith(assetUri);
});

test('plays a recording after the documents directory has moved', async () => {
  resetFileSystem('/moved/Documents');
  filePaths.add('/moved/Documents/recordings/take.m4a');
  const { player, sound } = setUpPlayer();

  await player.startPlayback(recording);

  expect(sound.startPlayer).toHaveBeenCalledWith('/moved/Documents/recordings/take.m4a');
});

test('rejects a recording whose file is missing', async () => {
  const { player } = setUpPlayer();

  await expect(player.startPlayback(recording)).rejects.toThrow('does not exist');
});

test('stops the native player', async () => {
  const { player, sound } = setUpPlayer();

  await player.stopPlayback();

  expect(sound.stopPlayer).toHaveBeenCalledTimes(1);
});

test('reports the end of a clip once when the event fires twice', async () => {
  const { player, sound, onEnd } = setUpPlayer();
  await player.startPlayback(clip);

  sound.emitEnd();
  sound.emitEnd();

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('ignores the late end event of a replaced clip', async () => {
  const { player, sound, onEnd } = setUpPlayer();
  await player.startPlayback(clip);

  const pendingStart = player.startPlayback(clip);
  sound.emitEnd();
  await pendingStart;

  expect(onEnd).not.toHaveBeenCalled();
});

test('ignores the late end event of a stopped clip', async () => {
  const { player, sound, onEnd } = setUpPlayer();
  await player.startPlayback(clip);

  await player.stopPlayback();
  sound.emitEnd();

  expect(onEnd).not.toHaveBeenCalled();
});

test('adds no progress listener, which would cut clips short on iOS', async () => {
  const { player, sound } = setUpPlayer();

  await player.startPlayback(clip);

  expect(sound.addPlayBackListener).not.toHaveBeenCalled();
});
