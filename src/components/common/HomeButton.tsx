import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../config/routes';
import { RoundButton } from './RoundButton';

export function HomeButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  return (
    <RoundButton
      label={t('common.home')}
      icon="home"
      testID="go-home"
      onPress={() => navigation.popToTop()}
    />
  );
}
