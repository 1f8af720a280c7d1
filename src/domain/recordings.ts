import type { VoiceRecording } from './records';

export function findRecording(
  recordings: VoiceRecording[],
  wordId: string,
): VoiceRecording | undefined {
  return recordings.find(recording => recording.wordId === wordId);
}

export function removeRecording(recordings: VoiceRecording[], wordId: string): VoiceRecording[] {
  return recordings.filter(recording => recording.wordId !== wordId);
}
