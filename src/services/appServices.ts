import type { Language } from '../config/languages';
import type { AudioPlayer, AudioRecorder, MicrophonePermission, RecordingFiles } from './audio';
import type { Billing } from './billing';

/** Calls are not ordered, so the caller must serialize writes. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Network {
  /** Resolves true only when the device is known to have no connection. Sends no request. */
  isOffline(): Promise<boolean>;
}

export interface Haptics {
  triggerLightImpact(): void;
}

export interface Splash {
  hideSplash(): Promise<void>;
}

/** Everything native-only that `<App>` calls. */
export interface AppServices {
  storage: KeyValueStorage;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  recordingFiles: RecordingFiles;
  microphonePermission: MicrophonePermission;
  billing: Billing;
  network: Network;
  haptics: Haptics;
  splash: Splash;
  /** `ru` on a Russian device, otherwise `en`. */
  deviceLanguage: Language;
  /** The HMAC key of offer codes. Null rejects every code. */
  offerCodeKey: string | null;
}
