import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../../config/theme';
import { useAppRuntime } from '../../../state/appRuntimeContext';
import { resetProgress } from '../../../state/recordActions';
import { Confirmation } from '../Confirmation';
import { Notice } from '../Notice';
import { Panel } from '../Panel';
import { ParentModal } from '../ParentModal';
import { LinkRow } from './LinkRow';

export function ResetPanel(): ReactElement {
  const { t } = useTranslation();
  const { recordStore, pendingReward } = useAppRuntime();
  const [step, setStep] = useState<'idle' | 'confirming' | 'done'>('idle');

  function handleConfirm(): void {
    resetProgress(recordStore);
    pendingReward.setState({ sticker: null });
    setStep('done');
  }

  if (step === 'done') {
    return <Notice tone="success" message={t('settings.resetDone')} />;
  }
  return (
    <>
      <Panel>
        <LinkRow
          icon="reset"
          tint="red"
          title={t('settings.reset')}
          titleColor={colors.error}
          testID="reset-progress"
          onPress={() => setStep('confirming')}
        />
      </Panel>
      {step === 'confirming' && (
        <ParentModal variant="dialog" onDismiss={() => setStep('idle')}>
          <Confirmation
            icon="reset"
            title={t('settings.resetTitle')}
            message={t('settings.resetMessage')}
            confirmLabel={t('settings.resetConfirm')}
            onConfirm={handleConfirm}
            onCancel={() => setStep('idle')}
          />
        </ParentModal>
      )}
    </>
  );
}
