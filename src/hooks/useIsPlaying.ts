import { useStore } from 'zustand';
import { useAppRuntime } from '../state/appRuntimeContext';
import type { Clip } from '../voice/clips';

export function useIsPlaying(clipKind: Clip['kind']): boolean {
  return useStore(useAppRuntime().playback.status, status => status.clipKind === clipKind);
}
