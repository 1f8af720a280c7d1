import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { parentStyles } from './parentStyles';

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
