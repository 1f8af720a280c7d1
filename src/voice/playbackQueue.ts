import pTimeout, { TimeoutError } from 'p-timeout';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { durationsMs } from '../config/durations';
import type { AudioPlayer } from '../services/audio';
import { ignoreRejection } from '../services/ignoreRejection';
import type { Clip } from './clips';

/** Called when a sequence reaches its end, and not when it is replaced or cancelled. */
export type SequenceEndListener = (result: { hasFailedClip: boolean }) => void;

export interface PlaybackQueue {
  status: StoreApi<{ clipKind: Clip['kind'] | null }>;
  /** Replaces the current sequence. Returns a function that stops `clips` if they still play. */
  playSequence(clips: Clip[], onEnd?: SequenceEndListener): () => void;
  /** Resolves when the player has no pending call. */
  stopPlayback(): Promise<void>;
}

interface Sequence {
  remainingClips: Clip[];
  hasFailedClip: boolean;
  onEnd?: SequenceEndListener;
}

interface Step {
  clip: Clip;
  sequence: Sequence;
}

/**
 * Plays one clip at a time. The native player does not order its calls, so the queue makes one call
 * at a time, always for the latest requested step, and skips the steps requested in between.
 */
export function createPlaybackQueue(player: AudioPlayer): PlaybackQueue {
  const status: PlaybackQueue['status'] = createStore(() => ({ clipKind: null }));
  let requestedStep: Step | null = null;
  let submittedStep: Step | null = null;
  let isCallPending = false;
  let pendingCalls = Promise.resolve();
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  function requestStep(step: Step | null): void {
    clearTimeout(watchdog);
    requestedStep = step;
    if (!isCallPending) {
      pendingCalls = submitRequestedSteps();
    }
    status.setState({ clipKind: step?.clip.kind ?? null });
  }

  function playNextClip(sequence: Sequence): void {
    const clip = sequence.remainingClips.shift();
    requestStep(clip ? { clip, sequence } : null);
    if (!clip) {
      sequence.onEnd?.({ hasFailedClip: sequence.hasFailedClip });
    }
  }

  function skipFailedClip({ clip, sequence }: Step): void {
    sequence.hasFailedClip = true;
    if (clip.fallback) {
      sequence.remainingClips.unshift(clip.fallback);
    }
    playNextClip(sequence);
  }

  /** Starts `step`, or stops the player when it is null. Resolves whether the call succeeded. */
  async function callPlayer(step: Step | null): Promise<boolean> {
    const call = step ? player.startPlayback(step.clip.source) : player.stopPlayback();
    try {
      await pTimeout(call, { milliseconds: durationsMs.playerCallTimeout });
      return true;
    } catch (error) {
      if (error instanceof TimeoutError) {
        // An abandoned call can still take effect, and the requested step must then replace it.
        ignoreRejection(call).then(() => {
          submittedStep = step;
          requestStep(requestedStep);
        });
      }
      return false;
    }
  }

  async function submitRequestedSteps(): Promise<void> {
    isCallPending = true;
    while (submittedStep !== requestedStep) {
      const step = requestedStep;
      submittedStep = step;
      const hasSucceeded = await callPlayer(step);
      const isStepCurrent = step === requestedStep && step === submittedStep;
      if (step === null || !isStepCurrent) {
        continue;
      }
      if (hasSucceeded) {
        const timeoutMs = step.clip.durationMs + durationsMs.playbackWatchdogMargin;
        watchdog = setTimeout(() => playNextClip(step.sequence), timeoutMs);
      } else {
        skipFailedClip(step);
      }
    }
    isCallPending = false;
  }

  player.setEndListener(() => {
    // An end event during a pending call belongs to the previous clip.
    if (requestedStep && !isCallPending) {
      playNextClip(requestedStep.sequence);
    }
  });

  return {
    status,
    playSequence(clips, onEnd) {
      const sequence: Sequence = { remainingClips: [...clips], hasFailedClip: false, onEnd };
      playNextClip(sequence);
      return () => {
        if (requestedStep?.sequence === sequence) {
          requestStep(null);
        }
      };
    },
    stopPlayback() {
      requestStep(null);
      return pendingCalls;
    },
  };
}
