import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Scene } from '../../config/bandThemes';
import { getImageAsset } from '../../content/assets';
import { useNativeViews } from '../../services/nativeViewsContext';

const GROUND_ASPECT_RATIO = 14 / 3;

interface SceneBackgroundProps {
  scene: Scene;
  /** The ground keeps its proportions, and is at least this wide and this high. */
  minGroundWidth: number;
  minGroundHeight: number;
}

function SceneBackgroundView({
  scene,
  minGroundWidth,
  minGroundHeight,
}: SceneBackgroundProps): ReactElement {
  const { Gradient } = useNativeViews();
  const groundWidth = Math.max(minGroundWidth, minGroundHeight * GROUND_ASPECT_RATIO);
  return (
    <View style={[StyleSheet.absoluteFill, styles.scene]} aria-hidden>
      <Gradient colors={scene.skyColors} style={StyleSheet.absoluteFill} />
      <Image
        source={getImageAsset(scene.groundAsset)}
        fadeDuration={0}
        style={{ width: groundWidth, height: groundWidth / GROUND_ASPECT_RATIO }}
      />
    </View>
  );
}

/** Fills its parent with a sky, and a ground strip centered at the bottom. */
export const SceneBackground = memo(SceneBackgroundView);

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
