import { useNavigation } from '@react-navigation/native';
import type { ComponentPropsWithRef, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { colors, fontSizes, PARENT_COLUMN_WIDTH, spacing, targetSizes } from '../../config/theme';
import { useViewport } from '../../hooks/useViewport';
import { FittedText } from '../common/FittedText';
import { InsetView } from '../common/InsetView';
import { layoutStyles } from '../common/layoutStyles';
import { IconButton } from './buttons';

const EXITS = {
  back: { icon: 'caretLeft', labelKey: 'common.back' },
  close: { icon: 'close', labelKey: 'common.close' },
} as const;

interface ParentScreenProps {
  title: string;
  exit?: keyof typeof EXITS;
  children: ReactNode;
}

/** A header with an exit button, above content that stays clear of the insets and the keyboard. */
export function ParentScreen({ title, exit = 'back', children }: ParentScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columnWidth = Math.min(PARENT_COLUMN_WIDTH, useViewport().width);
  const titleWidth = columnWidth - 2 * spacing.screen - targetSizes.parent - spacing.medium;
  return (
    <KeyboardAvoidingView behavior="padding" style={parentStyles.screen}>
      <InsetView>
        <View style={[parentStyles.column, layoutStyles.row, parentStyles.header]}>
          <IconButton
            label={t(EXITS[exit].labelKey)}
            icon={EXITS[exit].icon}
            testID="go-back"
            onPress={() => navigation.goBack()}
          />
          <FittedText
            role="heading"
            weight="black"
            size={fontSizes.title - 2}
            width={titleWidth}
            height={targetSizes.parent}
          >
            {title}
          </FittedText>
        </View>
        {children}
      </InsetView>
    </KeyboardAvoidingView>
  );
}

/** The scrolling centered column of a parent screen. */
export function ParentColumn({
  contentContainerStyle,
  ...scrollProps
}: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[parentStyles.column, parentStyles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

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
