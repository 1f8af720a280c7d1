/** Replaces react-native-nitro-sound. Like it, an instance has one slot per listener type. */
import path from 'node:path/posix';
import { filePaths, optionsByDirectory } from './fileSystem';

export const createSound = jest.fn(() => {
  let endListener = null;
  let recordListener = null;
  let isMeteringEnabled = false;

  return {
    // A URI without a scheme is read as a file path.
    startPlayer: jest.fn(async uri => {
      if (!uri.includes('://') && !filePaths.has(uri)) {
        throw new Error(`Audio file does not exist at path: ${uri}`);
      }
      return uri;
    }),
    stopPlayer: jest.fn(async () => 'Player stopped'),
    addPlayBackListener: jest.fn(),
    addPlaybackEndListener(listener) {
      endListener = listener;
    },
    emitEnd: () => endListener?.({ duration: 800, currentPosition: 800 }),

    startRecorder: jest.fn(async (filePath, _audioSet, meteringEnabled) => {
      if (!optionsByDirectory.has(path.dirname(filePath))) {
        throw new Error("Recording setup failed: Directory doesn't exist");
      }
      isMeteringEnabled = meteringEnabled;
      filePaths.add(filePath);
      return `file://${filePath}`;
    }),
    stopRecorder: jest.fn(async () => 'recorder already stopped'),
    addRecordBackListener(listener) {
      recordListener = listener;
    },
    removeRecordBackListener() {
      recordListener = null;
    },
    emitMetering: decibels =>
      recordListener?.({ currentPosition: 60, currentMetering: isMeteringEnabled ? decibels : 0 }),
  };
});

export function getLatestSound() {
  return createSound.mock.results.at(-1).value;
}
