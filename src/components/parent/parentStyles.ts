import { StyleSheet } from 'react-native';
import { colors, PARENT_COLUMN_WIDTH, spacing } from '../../config/theme';

export const parentStyles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.parentBackground },
  column: {
    width: '100%',
    maxWidth: PARENT_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
  header: { paddingVertical: spacing.small },
  content: {
    flexGrow: 1,
    gap: spacing.medium,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.screen,
  },
  centeredContent: { justifyContent: 'center' },
});
