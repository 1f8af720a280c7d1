import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Scene } from '../../config/bandThemes';
import { InsetView } from './InsetView';
import { SceneBackground } from './SceneBackground';

const GROUND_HEIGHT_RATIO = 0.28;

interface ChildScreenProps {
  scene: Scene;
  isDark?: boolean;
  /** Covers the whole window, and hides the content from screen readers. */
  overlay?: ReactElement | null;
  onTouchStart?: () => void;
  children: ReactNode;
}

function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

/** A scene with content inside the safe-area insets. */
export function ChildScreen({
  scene,
  isDark = false,
  overlay = null,
  onTouchStart,
  children,
}: ChildScreenProps): ReactElement {
  const frame = useSafeAreaFrame();
  const isCovered = overlay !== null;
  return (
    <View style={styles.screen} onTouchStart={onTouchStart}>
      {isDark && <LightStatusBar />}
      <SceneBackground
        scene={scene}
        minGroundWidth={frame.width}
        minGroundHeight={frame.height * GROUND_HEIGHT_RATIO}
      />
      <InsetView aria-hidden={isCovered} style={isCovered && styles.covered} collapsable={false}>
        {children}
      </InsetView>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  covered: { pointerEvents: 'none' },
});
