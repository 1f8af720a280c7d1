import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../config/theme';
import type { Size } from '../common/gridLayout';
import { layoutStyles } from '../common/layoutStyles';

const DOT_SIZE = 6;

interface DottedArcProps extends Size {
  left: number;
  top: number;
}

/** An arc from the bottom left to the top right corner of the given rectangle. */
export function DottedArc({ left, top, width, height }: DottedArcProps): ReactElement {
  return (
    <View style={[layoutStyles.decoration, { left: left - DOT_SIZE, top: top - DOT_SIZE }]}>
      <Svg width={width + 2 * DOT_SIZE} height={height + 2 * DOT_SIZE}>
        <Path
          d={`M${DOT_SIZE} ${height + DOT_SIZE}q0 ${-height} ${width} ${-height}`}
          fill="none"
          stroke={colors.starlight}
          strokeWidth={DOT_SIZE}
          strokeLinecap="round"
          strokeDasharray={[1, 3 * DOT_SIZE]}
        />
      </Svg>
    </View>
  );
}
