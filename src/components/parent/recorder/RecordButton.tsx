import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { colors, tints } from '../../../config/theme';
import { Circle } from '../../common/Circle';
import { Icon } from '../../common/Icon';

/** A finger that drifts this far from the button keeps recording. */
const PRESS_RETENTION = 200;

interface RecordButtonProps {
  isRecording: boolean;
  isDisabled: boolean;
  onStart: () => void;
  onEnd: () => void;
}

/** Records while held. A screen reader cannot hold, so its activation starts and stops the take. */
export function RecordButton({
  isRecording,
  isDisabled,
  onStart,
  onEnd,
}: RecordButtonProps): ReactElement {
  const { t } = useTranslation();

  function toggleTake(): void {
    if (isRecording) {
      onEnd();
    } else if (!isDisabled) {
      onStart();
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={t(isRecording ? 'recorder.stopRecording' : 'recorder.record')}
      accessibilityHint={t('recorder.recordHint')}
      // TalkBack sends the activate action, and VoiceOver the accessibility tap.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggleTake}
      onAccessibilityTap={toggleTake}
      disabled={isDisabled}
      pressRetentionOffset={PRESS_RETENTION}
      testID="record"
      onPressIn={onStart}
      onPressOut={onEnd}
    >
      <Circle size={112} color={isRecording ? tints.red : colors.white}>
        <Circle
          size={isRecording ? 88 : 96}
          color={isDisabled ? colors.whiteEdge : colors.recording}
        >
          <Icon name={isDisabled ? 'microphoneOff' : 'microphone'} size={42} color={colors.white} />
        </Circle>
      </Circle>
    </Pressable>
  );
}
