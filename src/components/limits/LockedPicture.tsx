import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tints } from '../../config/theme';
import { interfaceImages } from '../../content/interfaceImages';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';
import { PopIn } from '../common/PopIn';
import { RaisedSurface } from '../common/RaisedSurface';
import { TukiImage } from '../common/TukiImage';

export const LOCKED_PICTURE_ASPECT_RATIO = 1.18;

/** Positions are fractions of the picture's width. */
const FANNED_CARDS = [
  { assetId: interfaceImages.turtle, color: tints.green, left: 0.05, top: 0.08, rotate: '-13deg' },
  { assetId: interfaceImages.dolphin, color: tints.blue, left: 0.59, top: 0.08, rotate: '13deg' },
  { assetId: interfaceImages.giraffe, color: tints.yellow, left: 0.32, top: 0, rotate: '0deg' },
];

interface LockedPictureProps {
  width: number;
}

/** Tuki and a padlock in front of a fan of cards. */
export function LockedPicture({ width }: LockedPictureProps): ReactElement {
  return (
    <View style={{ width, height: width / LOCKED_PICTURE_ASPECT_RATIO }}>
      {FANNED_CARDS.map(({ assetId, color, left, top, rotate }) => (
        <View
          key={assetId}
          style={[
            layoutStyles.decoration,
            { left: left * width, top: top * width, transform: [{ rotate }] },
          ]}
        >
          <RaisedSurface
            width={0.36 * width}
            height={0.48 * width}
            radius={0.07 * width}
            fill={color}
          >
            <Picture assetId={assetId} size={0.27 * width} />
          </RaisedSurface>
        </View>
      ))}
      <View style={[layoutStyles.decoration, { left: 0.08 * width, top: 0.37 * width }]}>
        <TukiImage pose="pointing" size={0.48 * width} />
      </View>
      <PopIn style={[layoutStyles.decoration, { left: 0.56 * width, top: 0.46 * width }]}>
        <Picture assetId={interfaceImages.padlock} size={0.35 * width} />
      </PopIn>
    </View>
  );
}
