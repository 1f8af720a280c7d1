import { useCallback, useRef } from 'react';
import type { Localized } from '../config/languages';
import { useAppRuntime } from '../state/appRuntime';
import { getNarrationClip, getSoundClip } from '../voice/clips';
import { useActiveEffect } from './useActiveEffect';
import { useScreenAudio } from './useScreenAudio';

/** Speaks `audio` once, followed by `soundAsset`, as soon as the screen is active. */
export function useAnnouncement(audio: Localized, soundAsset?: string): void {
  const { records } = useAppRuntime();
  const { playSequence } = useScreenAudio();
  const hasSpoken = useRef(false);

  const speakOnce = useCallback(() => {
    if (!hasSpoken.current) {
      hasSpoken.current = true;
      const narrationClip = getNarrationClip(audio, records.getState().settings.language);
      playSequence(soundAsset ? [narrationClip, getSoundClip(soundAsset)] : [narrationClip]);
    }
  }, [audio, soundAsset, records, playSequence]);
  useActiveEffect(speakOnce);
}
