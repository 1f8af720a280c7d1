import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, PARENT_COLUMN_WIDTH, radii, spacing } from '../../config/theme';

interface ParentModalProps {
  /** A sheet is aligned to the bottom edge; a dialog is centered. */
  variant: 'sheet' | 'dialog';
  /** Called for the scrim, Android's back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

export function ParentModal({ variant, onDismiss, children }: ParentModalProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isSheet = variant === 'sheet';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View
        style={[
          styles.scrim,
          isSheet ? styles.atBottom : styles.atCenter,
          { paddingTop: top + spacing.screen },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.surface,
            isSheet ? [styles.sheet, { paddingBottom: bottom }] : styles.dialog,
          ]}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  atBottom: { justifyContent: 'flex-end' },
  atCenter: { justifyContent: 'center', padding: spacing.screen },
  surface: { width: '100%', flexShrink: 1, backgroundColor: colors.white },
  sheet: {
    maxWidth: PARENT_COLUMN_WIDTH,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  dialog: { maxWidth: 400, borderRadius: radii.tile },
  content: { gap: spacing.medium, padding: 20 },
});
