import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../components/parent/Notice';
import { Panel } from '../components/parent/Panel';
import { ParentColumn } from '../components/parent/ParentColumn';
import { ParentScreen } from '../components/parent/ParentScreen';
import { DailyLimitPanel } from '../components/parent/settings/DailyLimitPanel';
import { LinkRow } from '../components/parent/settings/LinkRow';
import { NarrationPanel } from '../components/parent/settings/NarrationPanel';
import { ResetPanel } from '../components/parent/settings/ResetPanel';
import type { ScreenProps } from '../config/routes';
import { hasFullAccess } from '../domain/entitlement';
import { useRecords } from '../hooks/useRecords';
import { useAppRuntime } from '../state/appRuntimeContext';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const hasSaveFailure = useStore(useAppRuntime().writer.status, status => status.hasSaveFailure);
  const recordingCount = useRecords(records => records.recordings.length);
  const isUnlocked = useRecords(records => hasFullAccess(records.entitlement));
  return (
    <ParentScreen title={t('settings.title')}>
      <ParentColumn>
        {hasSaveFailure && <Notice tone="error" message={t('settings.saveFailure')} />}
        <DailyLimitPanel />
        <NarrationPanel />
        <Panel>
          <LinkRow
            icon="microphone"
            tint="pink"
            title={t('recorder.title')}
            caption={
              recordingCount > 0
                ? t('settings.recordingCount', { count: recordingCount })
                : t('settings.noRecordings')
            }
            testID="open-recorder"
            onPress={() => navigation.navigate('VoiceRecorder')}
          />
          <LinkRow
            icon="chart"
            tint="yellow"
            title={t('report.title')}
            caption={t('settings.reportCaption')}
            testID="open-report"
            onPress={() => navigation.navigate('ProgressReport')}
          />
          <LinkRow
            icon={isUnlocked ? 'unlock' : 'lock'}
            tint="violet"
            title={t('purchase.title')}
            caption={t(isUnlocked ? 'settings.unlockedCaption' : 'settings.purchaseCaption')}
            testID="open-full-version"
            onPress={() => navigation.navigate('Purchase')}
          />
          <LinkRow
            icon="shield"
            tint="teal"
            title={t('privacy.title')}
            testID="open-privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        </Panel>
        <ResetPanel />
      </ParentColumn>
    </ParentScreen>
  );
}
