import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { fontSizes, PARENT_COLUMN_WIDTH, spacing, targetSizes } from '../../config/theme';
import { useViewport } from '../../hooks/useViewport';
import { FittedText } from '../common/FittedText';
import { InsetView } from '../common/InsetView';
import { layoutStyles } from '../common/layoutStyles';
import { IconButton } from './buttons';
import { parentStyles } from './parentStyles';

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
