import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GateLockout } from '../components/parent/gate/GateLockout';
import { GateQuestionView } from '../components/parent/gate/GateQuestionView';
import { ParentColumn } from '../components/parent/ParentColumn';
import { ParentScreen } from '../components/parent/ParentScreen';
import { parentStyles } from '../components/parent/parentStyles';
import type { ScreenProps } from '../config/routes';
import { useRecords } from '../hooks/useRecords';

export function GateScreen({ navigation, route }: ScreenProps<'Gate'>): ReactElement {
  const { t } = useTranslation();
  const gateLockedUntil = useRecords(records => records.settings.gateLockedUntil);
  return (
    <ParentScreen title={t('gate.title')} exit="close">
      <ParentColumn contentContainerStyle={parentStyles.centeredContent}>
        {gateLockedUntil === null ? (
          <GateQuestionView
            onPass={() => navigation.replace(route.params.target)}
            onTimeout={navigation.goBack}
          />
        ) : (
          <GateLockout gateLockedUntil={gateLockedUntil} />
        )}
      </ParentColumn>
    </ParentScreen>
  );
}
