import { difference } from 'es-toolkit/array';
import { randomInt } from 'es-toolkit/math';
import pTimeout from 'p-timeout';
import { durationsMs } from '../config/durations';
import type { Card } from '../content/types';
import { findRecording, removeRecording } from '../domain/recordings';
import type { VoiceRecording } from '../domain/records';
import type { AppServices } from '../services/appServices';
import { ignoreRejection } from '../services/ignoreRejection';
import type { PlaybackQueue } from '../voice/playbackQueue';
import { updateSettings } from './recordActions';
import type { RecordStore } from './recordStore';
import type { StorageWriter } from './storageWriter';

/** `savedAndEnabled`: the take is the first recording, and it switched the voice source. */
export type TakeResult = 'saved' | 'savedAndEnabled' | 'tooShort' | 'failed';

export interface TakeControls {
  /** Resolves when the parent ends the take. */
  release: Promise<void>;
  onLevel: (level: number, elapsedMs: number) => void;
}

export interface RecordingFlow {
  /** Records the word of `card`. Any result but a saved one keeps the earlier recording. */
  recordTake(card: Card, controls: TakeControls): Promise<TakeResult>;
  /** Rejects, and keeps the recording, when its file cannot be deleted. */
  deleteRecording(recording: VoiceRecording): Promise<void>;
  /** Removes the records that have no file, as after a transfer to a new phone. */
  pruneMissingRecordings(): Promise<void>;
}

interface RecordingDependencies {
  services: Pick<AppServices, 'audioRecorder' | 'recordingFiles'>;
  recordStore: RecordStore;
  writer: StorageWriter;
  playback: PlaybackQueue;
}

export function createRecordingFlow({
  services,
  recordStore,
  writer,
  playback,
}: RecordingDependencies): RecordingFlow {
  const { audioRecorder, recordingFiles } = services;
  let previousTake: Promise<unknown> = Promise.resolve();

  /** A failure leaves only an unreferenced file, which nothing plays. */
  async function discardFile(fileName: string): Promise<void> {
    await ignoreRejection(recordingFiles.deleteFile(fileName));
  }

  /** Records until the release or the time limit, and resolves the duration. */
  async function captureAudio(fileName: string, controls: TakeControls): Promise<number> {
    // On iOS, playback that starts during a recording silences it.
    await playback.stopPlayback();
    let startMs: number | null = null;
    const getElapsedMs = (): number =>
      startMs === null
        ? 0
        : Math.min(durationsMs.maxRecording, Math.round(performance.now() - startMs));
    await audioRecorder.startRecording(fileName, level => controls.onLevel(level, getElapsedMs()));
    startMs = performance.now();
    await pTimeout(controls.release, { milliseconds: durationsMs.maxRecording, message: false });
    return getElapsedMs();
  }

  /** Releases the microphone, and resolves whether `fileName` is complete. */
  async function finishFile(fileName: string): Promise<boolean> {
    try {
      await audioRecorder.stopRecording();
      return (await recordingFiles.listFileNames()).includes(fileName);
    } catch {
      return false;
    }
  }

  function saveRecording(recording: VoiceRecording): TakeResult {
    const { recordings, settings } = recordStore.getState();
    const replacedRecording = findRecording(recordings, recording.wordId);
    recordStore.setState({
      recordings: [...removeRecording(recordings, recording.wordId), recording],
    });
    if (replacedRecording) {
      writer.waitUntilSaved().then(() => discardFile(replacedRecording.fileName));
    }
    if (recordings.length > 0 || settings.useParentVoice) {
      return 'saved';
    }
    updateSettings(recordStore, { useParentVoice: true });
    return 'savedAndEnabled';
  }

  async function runTake(card: Card, controls: TakeControls): Promise<TakeResult> {
    // A new name for every take, because iOS refuses to overwrite a file.
    const fileName = `${card.wordId}_${Date.now()}_${randomInt(1_000_000)}.m4a`;
    const durationMs = await captureAudio(fileName, controls).catch(() => null);
    const isFileComplete = await finishFile(fileName);
    const isTooShort = durationMs !== null && durationMs < durationsMs.minRecording;
    if (durationMs === null || isTooShort || !isFileComplete) {
      await discardFile(fileName);
      return isTooShort ? 'tooShort' : 'failed';
    }
    const createdAt = new Date().toISOString();
    return saveRecording({ cardId: card.id, wordId: card.wordId, fileName, durationMs, createdAt });
  }

  return {
    recordTake(card, controls) {
      // The recorder does not order its calls, so a take waits for the previous one.
      const take = previousTake.then(() => runTake(card, controls));
      previousTake = take;
      return take;
    },
    async pruneMissingRecordings() {
      const listedRecordings = recordStore.getState().recordings;
      const fileNames = await recordingFiles.listFileNames().catch(() => null);
      if (fileNames === null) {
        // The files of an unreadable directory may still exist.
        return;
      }
      const missingRecordings = listedRecordings.filter(
        ({ fileName }) => !fileNames.includes(fileName),
      );
      if (missingRecordings.length > 0) {
        recordStore.setState(({ recordings }) => ({
          recordings: difference(recordings, missingRecordings),
        }));
      }
    },
    async deleteRecording({ wordId, fileName }) {
      await playback.stopPlayback();
      await recordingFiles.deleteFile(fileName);
      recordStore.setState(({ recordings }) => ({
        recordings: removeRecording(recordings, wordId),
      }));
    },
  };
}
