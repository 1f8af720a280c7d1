import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tints } from '../../config/theme';
import { Icon, type IconName } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { MutedText, ThemedText } from '../common/ThemedText';

export interface PanelHeadingProps {
  icon: IconName;
  tint: keyof typeof tints;
  title: string;
  titleColor?: string;
  caption?: string;
  /** Shown at the right. */
  children?: ReactNode;
}

export function PanelHeading({
  icon,
  tint,
  title,
  titleColor,
  caption,
  children,
}: PanelHeadingProps): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <View style={[layoutStyles.centered, styles.chip, { backgroundColor: tints[tint] }]}>
        <Icon name={icon} size={21} />
      </View>
      <View style={layoutStyles.fill}>
        <ThemedText color={titleColor}>{title}</ThemedText>
        {caption !== undefined && <MutedText>{caption}</MutedText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { width: 36, height: 36, borderRadius: 11 },
});
