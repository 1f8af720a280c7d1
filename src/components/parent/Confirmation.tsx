import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, tints } from '../../config/theme';
import { Circle } from '../common/Circle';
import { Icon, type IconName } from '../common/Icon';
import { MutedText, ThemedText } from '../common/ThemedText';
import { ActionButton } from './buttons';

interface ConfirmationProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The content of a modal that asks before a destructive action. */
export function Confirmation({
  icon,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Circle size={56} color={tints.red} style={styles.icon}>
        <Icon name={icon} size={28} color={colors.error} />
      </Circle>
      <ThemedText role="heading" size="subtitle" weight="black" align="center">
        {title}
      </ThemedText>
      <MutedText size="body" align="center">
        {message}
      </MutedText>
      <ActionButton label={confirmLabel} tone="destructive" testID="confirm" onPress={onConfirm} />
      <ActionButton label={t('common.cancel')} tone="neutral" testID="cancel" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'center' },
});
