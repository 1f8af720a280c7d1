import { memo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { colors, EDGE_HEIGHT, radii, targetSizes } from '../../config/theme';
import { useViewport } from '../../hooks/useViewport';
import { Icon, type IconName } from './Icon';
import { RaisedSurface } from './RaisedSurface';
import { SpringPressable } from './SpringPressable';

const TONES = {
  white: { fill: colors.white, edgeColor: colors.whiteEdge, iconColor: colors.text },
  primary: { fill: colors.primary, edgeColor: colors.primaryEdge, iconColor: colors.white },
};

interface RoundButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  tone?: keyof typeof TONES;
  isDisabled?: boolean;
  testID?: string;
}

function RoundButtonView({
  icon,
  tone = 'white',
  ...pressableProps
}: RoundButtonProps): ReactElement {
  const size = targetSizes.child * useViewport().scale;
  const { fill, edgeColor, iconColor } = TONES[tone];
  return (
    <SpringPressable {...pressableProps}>
      <RaisedSurface
        width={size}
        height={size + EDGE_HEIGHT / 2}
        radius={radii.pill}
        fill={fill}
        edgeColor={edgeColor}
      >
        <Icon name={icon} size={size * 0.48} color={iconColor} />
      </RaisedSurface>
    </SpringPressable>
  );
}

const MemoizedRoundButton = memo(RoundButtonView);

/** A child's navigation button. A change of `onPress` does not re-render it. */
export function RoundButton({ onPress, ...props }: RoundButtonProps): ReactElement {
  return <MemoizedRoundButton {...props} onPress={useLatestCallback(onPress)} />;
}
