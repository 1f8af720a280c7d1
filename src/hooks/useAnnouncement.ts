import { useCallback, useRef } from 'react';
import type { Localized } from '../config/languages';
import { useAppRuntime } from '../state/appRuntimeContext';
import { getNarrationClip, getSoundClip } from '../voice/clips';
import { useActiveEffect } from './useActiveEffect';
import { useScreenAudio } from './useScreenAudio';

/** Speaks `audio` once, followed by `soundAsset`, as soon as the screen is active. */
export function useAnnouncement(audio: Localized, soundAsset?: string): void {
  const { recordStore } = useAppRuntime();
  const { playSequence } = useScreenAudio();
  const hasSpoken = useRef(false);

  const speakOnce = useCallback(() => {
    if (!hasSpoken.current) {
      hasSpoken.current = true;
      const narrationClip = getNarrationClip(audio, recordStore.getState().settings.language);
      playSequence(soundAsset ? [narrationClip, getSoundClip(soundAsset)] : [narrationClip]);
    }
  }, [audio, soundAsset, recordStore, playSequence]);
  useActiveEffect(speakOnce);
}
