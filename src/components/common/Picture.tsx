import { memo, type ReactElement } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';
import { getImageAsset } from '../../content/assets';

interface PictureProps {
  assetId: string;
  size: number;
  style?: StyleProp<ImageStyle>;
}

function PictureView({ assetId, size, style }: PictureProps): ReactElement {
  return (
    <Image
      source={getImageAsset(assetId)}
      style={[{ width: size, height: size }, style]}
      resizeMode="contain"
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      aria-hidden
    />
  );
}

/** A bundled image in a square. It is decorative: the control around it carries the label. */
export const Picture = memo(PictureView);
