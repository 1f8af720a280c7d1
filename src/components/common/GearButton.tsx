import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../config/routes';
import { colors, targetSizes } from '../../config/theme';
import { Circle } from './Circle';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface GearButtonProps {
  isOnDarkScene?: boolean;
}

function GearButtonView({ isOnDarkScene = false }: GearButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  return (
    <SpringPressable
      label={t('common.openSettings')}
      testID="open-settings"
      onPress={() => navigation.navigate('Gate', { target: 'Settings' })}
    >
      <Circle
        size={targetSizes.parent}
        color={isOnDarkScene ? colors.faintWhite : colors.translucentWhite}
      >
        <Icon name="gear" size={26} color={isOnDarkScene ? colors.white : colors.mutedText} />
      </Circle>
    </SpringPressable>
  );
}

/** Opens the parental gate, which leads to Settings. */
export const GearButton = memo(GearButtonView);
