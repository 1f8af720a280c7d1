import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { tukiImages } from '../../content/interfaceImages';
import { Picture } from '../common/Picture';
import { MutedText, ThemedText } from '../common/ThemedText';

interface EmptyStateProps {
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** A puzzled Tuki with an explanation. */
export function EmptyState({ title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Picture assetId={tukiImages.puzzled} size={150} style={styles.picture} />
      <ThemedText role="heading" size="subtitle" weight="black" align="center">
        {title}
      </ThemedText>
      <MutedText size="body" align="center" style={styles.message}>
        {message}
      </MutedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    gap: spacing.small,
    paddingVertical: spacing.large,
    paddingHorizontal: spacing.small,
  },
  picture: { alignSelf: 'center' },
  message: { marginBottom: spacing.medium },
});
