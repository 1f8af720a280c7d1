import { difference } from 'es-toolkit/array';
import { randomInt } from 'es-toolkit/math';
import pTimeout from 'p-timeout';
import { durationsMs } from '../config/durations';
import type { Card } from '../content/types';
import { findRecording, removeRecording } from '../domain/recordings';
import type { VoiceRecording } from '../domain/records';
import type { AppServices } from '../services/appServices';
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
  records: RecordStore;
  writer: StorageWriter;
  playback: PlaybackQueue;
}

export function createRecordingFlow({
  services,
  records,
  writer,
  playback,
}: RecordingDependencies): RecordingFlow {
  const { audioRecorder, recordingFiles } = services;
  let previousTake: Promise<unknown> = Promise.resolve();

  /** A failure leaves only an unreferenced file, which nothing plays. */
  async function discardFile(fileName: string): Promise<void> {
    await Promise.allSettled([recordingFiles.deleteFile(fileName)]);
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
    const { recordings, settings } = records.getState();
    const replacedRecording = findRecording(recordings, recording.wordId);
    records.setState({ recordings: [...removeRecording(recordings, recording.wordId), recording] });
    if (replacedRecording) {
      writer.waitUntilSaved().then(() => discardFile(replacedRecording.fileName));
    }
    if (recordings.length > 0 || settings.useParentVoice) {
      return 'saved';
    }
    updateSettings(records, { useParentVoice: true });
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
      const listedRecordings = records.getState().recordings;
      // An unreadable directory says nothing about its files, so a rejection removes no record.
      const fileNames = await recordingFiles.listFileNames().catch(() => null);
      const missingRecordings = listedRecordings.filter(
        ({ fileName }) => fileNames?.includes(fileName) === false,
      );
      if (missingRecordings.length > 0) {
        records.setState(({ recordings }) => ({
          recordings: difference(recordings, missingRecordings),
        }));
      }
    },
    async deleteRecording({ wordId, fileName }) {
      await playback.stopPlayback();
      await recordingFiles.deleteFile(fileName);
      records.setState(({ recordings }) => ({ recordings: removeRecording(recordings, wordId) }));
    },
  };
}
