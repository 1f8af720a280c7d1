import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { durationsMs } from '../../../config/durations';
import { colors, spacing } from '../../../config/theme';
import { getWord } from '../../../content/lookup';
import type { Card } from '../../../content/types';
import { useContentText } from '../../../hooks/useContentText';
import { useVoiceRecorder } from '../../../hooks/useVoiceRecorder';
import { layoutStyles } from '../../common/layoutStyles';
import { MutedText, ThemedText } from '../../common/ThemedText';
import { ActionButton, IconButton } from '../buttons';
import { CardThumbnail } from '../CardThumbnail';
import { Confirmation } from '../Confirmation';
import { Notice } from '../Notice';
import { LevelMeter } from './LevelMeter';
import { RecordButton } from './RecordButton';
import { formatRecordingStatus } from './recordingStatus';

const SIDE_BUTTON_SIZE = 54;

interface TakeEditorProps {
  card: Card;
  canRecord: boolean;
  /** Null on the last card of the list. */
  onNext: (() => void) | null;
  onClose: () => void;
}

/** The content of the recording sheet for one card. */
export function TakeEditor({ card, canRecord, onNext, onClose }: TakeEditorProps): ReactElement {
  const { t } = useTranslation();
  const name = useContentText()(getWord(card.wordId).name);
  const recorder = useVoiceRecorder(card);
  const { recording, isRecording, isPlaying, levelSamples, notice } = recorder;
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const canUseRecording = recording !== undefined && !isRecording;

  function getInstruction(): string {
    if (!canRecord) {
      return t('recorder.needsMicrophone');
    }
    if (isRecording) {
      return t('recorder.releaseInstruction');
    }
    return t(recording ? 'recorder.rerecordInstruction' : 'recorder.holdInstruction');
  }

  function getStatusText(): string {
    if (isRecording) {
      const seconds = (levelSamples.at(-1)?.elapsedMs ?? 0) / 1000;
      return t('recorder.elapsed', { seconds, maxSeconds: durationsMs.maxRecording / 1000 });
    }
    return formatRecordingStatus(t, recording);
  }

  function handleDelete(): void {
    recorder.deleteRecording();
    setIsConfirmingDelete(false);
  }

  if (isConfirmingDelete) {
    return (
      <Confirmation
        icon="trash"
        title={t('recorder.deleteTitle')}
        message={t('recorder.deleteMessage', { name })}
        confirmLabel={t('recorder.deleteConfirm')}
        onConfirm={handleDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    );
  }
  return (
    <>
      <View style={layoutStyles.row}>
        <CardThumbnail card={card} size={60} />
        <View style={layoutStyles.fill}>
          <ThemedText role="heading" size="subtitle" weight="black" maxFontScale={1}>
            {t('recorder.sayName', { name })}
          </ThemedText>
          <MutedText>{getInstruction()}</MutedText>
        </View>
        <IconButton label={t('common.close')} icon="close" testID="close-sheet" onPress={onClose} />
      </View>
      <View style={styles.feedback}>
        {notice ? (
          <Notice
            tone={notice === 'saved' || notice === 'savedAndEnabled' ? 'success' : 'error'}
            message={t(`recorder.notices.${notice}`)}
          />
        ) : (
          <LevelMeter
            samples={levelSamples}
            color={isRecording ? colors.recording : colors.primary}
          />
        )}
      </View>
      <View>
        <View style={styles.controls}>
          <IconButton
            label={t('recorder.delete')}
            icon="trash"
            size={SIDE_BUTTON_SIZE}
            testID="delete-recording"
            isDisabled={!canUseRecording}
            onPress={() => setIsConfirmingDelete(true)}
          />
          <RecordButton
            isRecording={isRecording}
            isDisabled={!canRecord}
            onStart={recorder.startTake}
            onEnd={recorder.endTake}
          />
          <IconButton
            label={t(isPlaying ? 'recorder.stop' : 'recorder.play')}
            icon={isPlaying ? 'stop' : 'play'}
            size={SIDE_BUTTON_SIZE}
            testID="play-recording"
            isDisabled={!canUseRecording}
            onPress={recorder.togglePlayback}
          />
        </View>
        <MutedText align="center">{getStatusText()}</MutedText>
      </View>
      <ActionButton
        label={t(onNext ? 'recorder.next' : 'recorder.done')}
        tone="neutral"
        isDisabled={isRecording}
        onPress={onNext ?? onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  feedback: { minHeight: 56, justifyContent: 'center' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
  },
});
