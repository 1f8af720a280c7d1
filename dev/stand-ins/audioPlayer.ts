import type { AudioPlayer } from '../../src/services/audio';
import { readRecordingFile } from './recordingFiles';

export function createAudioPlayer(): AudioPlayer {
  const element = new Audio();
  return {
    async startPlayback(source) {
      URL.revokeObjectURL(element.src);
      // Vite imports an asset as its URL.
      element.src =
        source.kind === 'bundled'
          ? String(source.asset)
          : URL.createObjectURL(await readRecordingFile(source.fileName));
      await element.play();
    },
    async stopPlayback() {
      element.pause();
    },
    setEndListener(listener) {
      element.onended = listener;
    },
  };
}
