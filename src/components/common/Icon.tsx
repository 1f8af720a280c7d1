import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../config/theme';
import { iconPaths } from '../../content/generated/iconPaths';

export type IconName = keyof typeof iconPaths;

interface IconProps {
  name: IconName;
  size: number;
  color?: string;
}

function IconView({ name, size, color = colors.text }: IconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 256 256" aria-hidden>
      <Path d={iconPaths[name]} fill={color} />
    </Svg>
  );
}

export const Icon = memo(IconView);
