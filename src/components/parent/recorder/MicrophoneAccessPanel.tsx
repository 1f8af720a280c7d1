import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MicrophoneStatus } from '../../../services/audio';
import { MutedText } from '../../common/ThemedText';
import { ActionButton } from '../buttons';
import { Panel, PanelSection } from '../Panel';
import { PanelHeading } from '../PanelHeading';

interface MicrophoneAccessPanelProps {
  status: Exclude<MicrophoneStatus, 'granted'>;
  onResolve: () => void;
}

/** Explains why recording is off, and offers the next step. */
export function MicrophoneAccessPanel({
  status,
  onResolve,
}: MicrophoneAccessPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel>
      <PanelSection>
        <PanelHeading
          icon={status === 'requestable' ? 'microphone' : 'microphoneOff'}
          tint="pink"
          title={t(`recorder.access.${status}.title`)}
        />
        <MutedText>{t(`recorder.access.${status}.message`)}</MutedText>
        <ActionButton
          label={t(`recorder.access.${status}.action`)}
          testID={`microphone-${status}`}
          onPress={onResolve}
        />
      </PanelSection>
    </Panel>
  );
}
