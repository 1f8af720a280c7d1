import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, targetSizes } from '../../config/theme';
import { useViewport, type Viewport } from '../../hooks/useViewport';

interface ChildHeaderProps {
  children: ReactNode;
}

export function getHeaderHeight({ scale }: Viewport): number {
  return (targetSizes.child + spacing.medium * scale) * scale;
}

/** The top row of a child screen. */
export function ChildHeader({ children }: ChildHeaderProps): ReactElement {
  const viewport = useViewport();
  const size = {
    height: getHeaderHeight(viewport),
    paddingHorizontal: spacing.screen * viewport.scale,
  };
  return <View style={[styles.header, size]}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
