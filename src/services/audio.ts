/** A bundled asset (its Metro asset id) or a file in the recordings directory. */
export type AudioSource =
  { kind: 'bundled'; asset: number } | { kind: 'recording'; fileName: string };

/** Plays one clip at a time. Calls are not ordered, so the caller must serialize them. */
export interface AudioPlayer {
  /** Replaces the current clip. Resolves when playback begins; rejects if it cannot. */
  startPlayback(source: AudioSource): Promise<void>;
  stopPlayback(): Promise<void>;
  /**
   * Sets the one listener for a clip's natural end. The event carries no clip id, and none follows
   * a stop, a replacement or a decode error.
   */
  setEndListener(listener: () => void): void;
}

export interface AudioRecorder {
  /**
   * Records into `fileName` in the recordings directory and reports the input level, from 0 to 1,
   * to `onLevel`. A stop does not cancel a pending start, so await this before `stopRecording`.
   */
  startRecording(fileName: string, onLevel: (level: number) => void): Promise<void>;
  /** Releases the microphone. After a rejection a partial file may remain. */
  stopRecording(): Promise<void>;
}

/** The app's private recordings directory, which backups exclude. */
export interface RecordingFiles {
  listFileNames(): Promise<string[]>;
  /** Also resolves when `fileName` does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

/** `requestable`: the system dialog can be shown. `denied`: only system settings can grant access. */
export type MicrophoneStatus = 'granted' | 'requestable' | 'denied' | 'unavailable';

export interface MicrophonePermission {
  /** Shows no dialog. Android reports a refused permission as `requestable`. */
  checkStatus(): Promise<MicrophoneStatus>;
  /** Shows the system dialog. A refusal resolves `denied`. */
  requestAccess(): Promise<MicrophoneStatus>;
  openSystemSettings(): Promise<void>;
}
