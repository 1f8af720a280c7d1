import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../config/theme';
import { Icon } from '../../common/Icon';
import { PopIn } from '../../common/PopIn';
import { MutedText, ThemedText } from '../../common/ThemedText';
import { ActionButton } from '../buttons';
import { Panel, PanelSection } from '../Panel';

interface ThankYouPanelProps {
  onContinue: () => void;
}

export function ThankYouPanel({ onContinue }: ThankYouPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel>
      <PanelSection>
        <PopIn style={styles.icon}>
          <Icon name="checkCircle" size={56} color={colors.success} />
        </PopIn>
        <ThemedText role="heading" size="title" weight="black" align="center">
          {t('purchase.thanksTitle')}
        </ThemedText>
        <MutedText size="body" align="center">
          {t('purchase.thanksMessage')}
        </MutedText>
        <ActionButton label={t('common.continue')} testID="continue" onPress={onContinue} />
      </PanelSection>
    </Panel>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'center', marginTop: spacing.tiny, marginBottom: -spacing.small },
});
