import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../config/theme';
import { Icon } from '../../common/Icon';
import { layoutStyles } from '../../common/layoutStyles';
import { ThemedText } from '../../common/ThemedText';
import { ParentPressable } from '../ParentPressable';

interface DisclosureProps {
  title: string;
  testID?: string;
  children: ReactNode;
}

/** A panel row that shows and hides its content. */
export function Disclosure({ title, testID, children }: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ParentPressable
        label={title}
        aria-expanded={isExpanded}
        testID={testID}
        style={[layoutStyles.row, styles.row]}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ThemedText style={layoutStyles.fill}>{title}</ThemedText>
        <Icon name={isExpanded ? 'minus' : 'plus'} size={16} color={colors.mutedText} />
      </ParentPressable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.medium },
  content: { gap: spacing.medium, paddingBottom: spacing.medium },
});
