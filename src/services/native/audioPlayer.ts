import { Image } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import { APPLICATION_ID } from '../../config/identifiers';
import type { AudioPlayer, AudioSource } from '../audio';
import { getRecordingPath } from './recordingFiles';

function getSourceUri(source: AudioSource): string {
  if (source.kind === 'recording') {
    return getRecordingPath(source.fileName);
  }
  const { uri } = Image.resolveAssetSource(source.asset);
  // An Android release build resolves a bare resource name, which the player would read as a path.
  return uri.includes('://') ? uri : `android.resource://${APPLICATION_ID}/raw/${uri}`;
}

export function createAudioPlayer(): AudioPlayer {
  const sound = createSound();
  // Filters out an end event that was already in transit when its clip was stopped or replaced.
  let isPlaying = false;

  return {
    async startPlayback(source) {
      isPlaying = false;
      await sound.startPlayer(getSourceUri(source));
      isPlaying = true;
    },

    async stopPlayback() {
      isPlaying = false;
      await sound.stopPlayer();
    },

    // Do not add a progress listener: with one, iOS emits the end event up to 100 ms early.
    setEndListener(listener) {
      sound.addPlaybackEndListener(() => {
        if (isPlaying) {
          isPlaying = false;
          listener();
        }
      });
    },
  };
}
