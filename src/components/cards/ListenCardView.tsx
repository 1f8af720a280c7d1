import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { EDGE_HEIGHT, fontSizes, radii, spacing } from '../../config/theme';
import { getWord } from '../../content/lookup';
import type { ListenCard } from '../../content/types';
import { useContentText } from '../../hooks/useContentText';
import { useIsPlaying } from '../../hooks/useIsPlaying';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { useViewport } from '../../hooks/useViewport';
import { Circle } from '../common/Circle';
import { FittedText } from '../common/FittedText';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';
import { RaisedSurface } from '../common/RaisedSurface';
import { SpringPressable } from '../common/SpringPressable';
import type { CardViewProps } from './cardViewProps';
import { PointingHand } from './PointingHand';
import { SoundRings } from './SoundRings';

const BOUNCE_DURATION_MS = 260;

export function ListenCardView({
  card,
  width,
  height,
  theme,
  session,
  taps,
}: CardViewProps<ListenCard>): ReactElement {
  const name = useContentText()(getWord(card.wordId).name);
  const { isWide, scale, displayScale } = useViewport();
  const isSoundPlaying = useIsPlaying('sound') && session.phase === 'listening';
  const bounce = useLoopProgress({
    durationMs: BOUNCE_DURATION_MS,
    motion: 'swing',
    isRunning: isSoundPlaying,
  });
  const bounceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -10 * bounce.get() }, { scale: 1 + 0.05 * bounce.get() }],
  }));

  const padding = spacing.screen * scale;
  const nameHeight = Math.min(88 * displayScale, height * (isWide ? 0.4 : 0.21));
  const innerHeight = height - EDGE_HEIGHT - 2 * padding;
  const circleSize = isWide
    ? Math.min(innerHeight, width * 0.55)
    : Math.min(width - 2 * padding, innerHeight - nameHeight);
  const nameWidth = width - 2 * padding - (isWide ? circleSize + padding : 0);

  return (
    <SpringPressable label={name} testID="listen-picture" onPress={() => taps?.tapPicture()}>
      <RaisedSurface
        width={width}
        height={height}
        radius={radii.card * scale}
        contentStyle={[styles.face, isWide && layoutStyles.horizontal]}
      >
        <Circle size={circleSize} color={theme.tintColor}>
          {isSoundPlaying && <SoundRings color={theme.tileColors[1]} />}
          <Animated.View style={bounceStyle}>
            <Picture assetId={card.imageAsset} size={circleSize * 0.82} />
          </Animated.View>
          {session.idleRepeat === 'showing' && <PointingHand size={circleSize * 0.3} />}
        </Circle>
        <FittedText
          weight="black"
          align="center"
          size={fontSizes.display * displayScale}
          width={nameWidth}
          height={isWide ? 2 * nameHeight : nameHeight}
        >
          {name}
        </FittedText>
      </RaisedSurface>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  face: { justifyContent: 'space-evenly' },
});
