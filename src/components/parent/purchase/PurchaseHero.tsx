import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { bandThemes, homeScene } from '../../../config/bandThemes';
import { PARENT_COLUMN_WIDTH, radii, spacing } from '../../../config/theme';
import { interfaceImages, tukiImages } from '../../../content/interfaceImages';
import { useViewport } from '../../../hooks/useViewport';
import { Picture } from '../../common/Picture';
import { SceneBackground } from '../../common/SceneBackground';

const HERO_SCENE = { ...homeScene, groundAsset: bandThemes.math_10.scene.groundAsset };

export function PurchaseHero(): ReactElement {
  const height = clamp(useViewport().height * 0.2, 110, 220);
  return (
    <View style={[styles.hero, { height }]}>
      <SceneBackground
        scene={HERO_SCENE}
        minGroundWidth={PARENT_COLUMN_WIDTH}
        minGroundHeight={height * 0.7}
      />
      <Picture assetId={interfaceImages.elephant} size={height * 0.5} />
      <Picture assetId={tukiImages.cheering} size={height * 0.88} />
      <Picture assetId={interfaceImages.giraffe} size={height * 0.58} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    paddingBottom: spacing.small,
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
});
