import { useEffect, useRef, useState } from 'react';
import type { Card } from '../content/types';
import { findRecording } from '../domain/recordings';
import type { VoiceRecording } from '../domain/records';
import { useAppRuntime } from '../state/appRuntimeContext';
import type { TakeResult } from '../state/recordingFlow';
import { getRecordingClip } from '../voice/clips';
import { useIsPlaying } from './useIsPlaying';
import { useIsScreenActive } from './useIsScreenActive';
import { useRecords } from './useRecords';
import { useScreenAudio } from './useScreenAudio';

export type RecorderNotice = TakeResult | 'unplayable' | 'deleteFailed';

export interface LevelSample {
  /** From the start of the take. */
  elapsedMs: number;
  /** From 0 to 1. */
  level: number;
}

export interface VoiceRecorder {
  recording: VoiceRecording | undefined;
  isRecording: boolean;
  isPlaying: boolean;
  levelSamples: LevelSample[];
  notice: RecorderNotice | null;
  startTake: () => void;
  endTake: () => void;
  togglePlayback: () => void;
  deleteRecording: () => void;
}

/** Records, plays and deletes the parent's recording of the word of `card`. */
export function useVoiceRecorder(card: Card): VoiceRecorder {
  const { recordingFlow } = useAppRuntime();
  const { playSequence, stopSequence } = useScreenAudio();
  const recording = useRecords(records => findRecording(records.recordings, card.wordId));
  const isPlaying = useIsPlaying('speech');
  const isActive = useIsScreenActive();
  const [isRecording, setIsRecording] = useState(false);
  const [levelSamples, setLevelSamples] = useState<LevelSample[]>([]);
  const [notice, setNotice] = useState<RecorderNotice | null>(null);
  const releaseTake = useRef<(() => void) | null>(null);

  // Closing the sheet or leaving the app ends the take, which releases the microphone.
  useEffect(() => () => releaseTake.current?.(), [isActive]);

  async function startTake(): Promise<void> {
    if (releaseTake.current) {
      return;
    }
    setIsRecording(true);
    setLevelSamples([]);
    setNotice(null);
    const result = await recordingFlow.recordTake(card, {
      release: new Promise(resolve => {
        releaseTake.current = resolve;
      }),
      onLevel: (level, elapsedMs) => setLevelSamples(samples => [...samples, { level, elapsedMs }]),
    });
    releaseTake.current = null;
    setIsRecording(false);
    setNotice(result);
  }

  return {
    recording,
    isRecording,
    isPlaying,
    levelSamples,
    notice,
    startTake,
    endTake: () => releaseTake.current?.(),
    togglePlayback() {
      if (isPlaying) {
        stopSequence();
      } else if (recording) {
        setNotice(null);
        playSequence([getRecordingClip(recording)], ({ hasFailedClip }) =>
          setNotice(hasFailedClip ? 'unplayable' : null),
        );
      }
    },
    deleteRecording() {
      if (recording) {
        setLevelSamples([]);
        setNotice(null);
        recordingFlow.deleteRecording(recording).catch(() => setNotice('deleteFailed'));
      }
    },
  };
}
