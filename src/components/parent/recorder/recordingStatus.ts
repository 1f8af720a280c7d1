import type { TFunction } from 'i18next';
import type { VoiceRecording } from '../../../domain/records';

export function formatRecordingStatus(t: TFunction, recording: VoiceRecording | undefined): string {
  return recording
    ? t('recorder.recorded', { seconds: recording.durationMs / 1000 })
    : t('recorder.notRecorded');
}
