import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { BandTheme } from '../../config/bandThemes';
import { colors, EDGE_HEIGHT, radii, shadows } from '../../config/theme';
import type { Size } from '../common/gridLayout';
import { RaisedSurface } from '../common/RaisedSurface';
import { SpringPressable } from '../common/SpringPressable';
import { CorrectMark } from './CorrectMark';
import { useOptionMotion } from './useOptionMotion';

const RING_WIDTH = 5;

export type OptionState = 'neutral' | 'hinted' | 'correct' | 'dimmed';

interface OptionTileProps extends Size {
  optionId: string;
  optionIndex: number;
  label: string;
  state: OptionState;
  wrongTapCount: number;
  isCardCurrent: boolean;
  /** Colors a numeral or a letter tile. A picture tile has none. */
  theme?: BandTheme;
  onPressIn: () => void;
  onPress: () => void;
  children: ReactNode;
}

export function OptionTile({
  optionId,
  optionIndex,
  label,
  state,
  wrongTapCount,
  isCardCurrent,
  theme,
  width,
  height,
  onPressIn,
  onPress,
  children,
}: OptionTileProps): ReactElement {
  const { t } = useTranslation();
  const motionStyle = useOptionMotion({
    optionIndex,
    isCardCurrent,
    wrongTapCount,
    isHinted: state === 'hinted',
  });
  const radius = Math.min(radii.card * 1.25, 12 + Math.min(width, height) * 0.12);
  const labelsByState = {
    neutral: label,
    dimmed: label,
    hinted: `${label}. ${t('play.hint')}`,
    correct: `${label}. ${t('play.correct')}`,
  };

  return (
    <Animated.View
      testID={`motion-${optionId}`}
      // Android otherwise fades each layer of the tile separately.
      needsOffscreenAlphaCompositing={state === 'dimmed'}
      style={[state === 'dimmed' && styles.dimmed, motionStyle]}
    >
      <SpringPressable
        label={labelsByState[state]}
        testID={`option-${optionId}`}
        onPressIn={onPressIn}
        onPress={onPress}
      >
        <RaisedSurface
          width={width}
          height={height}
          radius={radius}
          fill={state === 'correct' ? undefined : theme?.tileColors}
          edgeColor={state === 'correct' ? colors.successEdge : theme?.edgeColor}
        >
          {children}
          {state === 'hinted' && (
            <View testID="hint-ring" style={[styles.hintRing, { borderRadius: radius + 2 }]} />
          )}
          {state === 'correct' && (
            <View style={[StyleSheet.absoluteFill, styles.correctRing, { borderRadius: radius }]} />
          )}
          {state === 'correct' && <CorrectMark size={radius * 1.25} />}
        </RaisedSurface>
      </SpringPressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.45 },
  hintRing: {
    position: 'absolute',
    top: -2,
    left: -2,
    right: -2,
    bottom: -EDGE_HEIGHT - 1,
    borderWidth: RING_WIDTH + 2,
    borderColor: colors.hint,
    boxShadow: shadows.hintGlow,
  },
  correctRing: { borderWidth: RING_WIDTH, borderColor: colors.success },
});
