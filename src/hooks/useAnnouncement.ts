import { useEffect, useRef } from 'react';
import type { Localized } from '../config/languages';
import { useAppRuntime } from '../state/appRuntime';
import { getNarrationClip, getSoundClip } from '../voice/clips';
import { useIsScreenActive } from './useIsScreenActive';
import { useScreenAudio } from './useScreenAudio';

/** Speaks `audio` once, followed by `soundAsset`, as soon as the screen is active. */
export function useAnnouncement(audio: Localized, soundAsset?: string): void {
  const { records } = useAppRuntime();
  const { playSequence } = useScreenAudio();
  const isActive = useIsScreenActive();
  const hasSpoken = useRef(false);

  useEffect(() => {
    if (isActive && !hasSpoken.current) {
      hasSpoken.current = true;
      const narrationClip = getNarrationClip(audio, records.getState().settings.language);
      playSequence(soundAsset ? [narrationClip, getSoundClip(soundAsset)] : [narrationClip]);
    }
  }, [isActive, audio, soundAsset, records, playSequence]);
}
