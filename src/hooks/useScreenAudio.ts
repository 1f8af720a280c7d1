import { useCallback, useRef } from 'react';
import { useAppRuntime } from '../state/appRuntimeContext';
import type { Clip } from '../voice/clips';
import type { SequenceEndListener } from '../voice/playbackQueue';
import { useActiveEffect } from './useActiveEffect';

export interface ScreenAudio {
  playSequence: (clips: Clip[], onEnd?: SequenceEndListener) => void;
  stopSequence: () => void;
}

/** Plays sequences that stop when the screen becomes inactive or the component unmounts. */
export function useScreenAudio(): ScreenAudio {
  const { playback } = useAppRuntime();
  const cancelSequence = useRef<(() => void) | null>(null);

  const playSequence = useCallback<ScreenAudio['playSequence']>(
    (clips, onEnd) => {
      cancelSequence.current = playback.playSequence(clips, onEnd);
    },
    [playback],
  );
  const stopSequence = useCallback(() => cancelSequence.current?.(), []);

  const stopOnCleanUp = useCallback(() => stopSequence, [stopSequence]);
  useActiveEffect(stopOnCleanUp);

  return { playSequence, stopSequence };
}
