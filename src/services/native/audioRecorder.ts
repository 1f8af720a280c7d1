import { clamp } from 'es-toolkit/math';
import { createSound } from 'react-native-nitro-sound';
import type { AudioRecorder } from '../audio';
import { ensureRecordingsDirectory, getRecordingPath } from './recordingFiles';

/** Both platforms meter from -160 to 0 dBFS. Input at or below this value is level 0. */
const SILENCE_DB = -60;
/** Selects AAC in MPEG-4. iOS release builds corrupt the optional fields of an `AudioSet`. */
const DEFAULT_AUDIO_SET = undefined;
const IS_METERING_ENABLED = true;

function convertDecibelsToLevel(decibels: number): number {
  return clamp(1 - decibels / SILENCE_DB, 0, 1);
}

export function createAudioRecorder(): AudioRecorder {
  const sound = createSound();

  return {
    async startRecording(fileName, onLevel) {
      await ensureRecordingsDirectory();
      await sound.startRecorder(getRecordingPath(fileName), DEFAULT_AUDIO_SET, IS_METERING_ENABLED);
      sound.addRecordBackListener(({ currentMetering = SILENCE_DB }) => {
        onLevel(convertDecibelsToLevel(currentMetering));
      });
    },

    async stopRecording() {
      // Removed first: after a failed stop, Android's meter keeps reporting 0 dBFS.
      sound.removeRecordBackListener();
      await sound.stopRecorder();
    },
  };
}
