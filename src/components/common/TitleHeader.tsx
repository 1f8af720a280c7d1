import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { fontSizes, spacing, targetSizes } from '../../config/theme';
import { useViewport } from '../../hooks/useViewport';
import { ChildHeader } from './ChildHeader';
import { FittedText } from './FittedText';
import { HomeButton } from './HomeButton';

interface TitleHeaderProps {
  title: string;
  badgeWidth: number;
  /** The badge at the right. */
  children: ReactNode;
}

/** A child screen's header with the Home button, a title and a badge. */
export function TitleHeader({ title, badgeWidth, children }: TitleHeaderProps): ReactElement {
  const { width, scale } = useViewport();
  const fixedWidth = (targetSizes.child + 2 * spacing.screen + 2 * spacing.medium) * scale;
  return (
    <ChildHeader>
      <HomeButton />
      <FittedText
        role="heading"
        weight="black"
        size={fontSizes.title * scale}
        width={width - fixedWidth - badgeWidth}
        height={58 * scale}
      >
        {title}
      </FittedText>
      <View style={{ width: badgeWidth }}>{children}</View>
    </ChildHeader>
  );
}
