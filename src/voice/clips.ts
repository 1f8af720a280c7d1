import type { Language, Localized } from '../config/languages';
import { getAudioAsset } from '../content/assets';
import type { VoiceRecording } from '../domain/records';
import type { AudioSource } from '../services/audio';

export interface Clip {
  source: AudioSource;
  durationMs: number;
  kind: 'speech' | 'sound';
  /** Plays instead when this clip cannot start. */
  fallback?: Clip;
}

function getBundledClip(assetId: string, kind: Clip['kind']): Clip {
  const { asset, durationMs } = getAudioAsset(assetId);
  return { source: { kind: 'bundled', asset }, durationMs, kind };
}

export function getNarrationClip(audio: Localized, language: Language): Clip {
  return getBundledClip(audio[language], 'speech');
}

export function getSoundClip(soundAsset: string): Clip {
  return getBundledClip(soundAsset, 'sound');
}

export function getRecordingClip({ fileName, durationMs }: VoiceRecording): Clip {
  return { source: { kind: 'recording', fileName }, durationMs, kind: 'speech' };
}
