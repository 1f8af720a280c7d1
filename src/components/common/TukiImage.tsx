import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { tukiImages, type TukiPose } from '../../content/interfaceImages';
import { useIsPlaying } from '../../hooks/useIsPlaying';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { Picture } from './Picture';

const BOB_DURATION_MS = 190;

interface TukiImageProps {
  pose: TukiPose;
  size: number;
}

function TukiImageView({ pose, size }: TukiImageProps): ReactElement {
  const isSpeaking = useIsPlaying('speech');
  const bob = useLoopProgress({
    durationMs: BOB_DURATION_MS,
    motion: 'swing',
    isRunning: isSpeaking,
  });
  const bobStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -0.05 * size * bob.get() }, { rotate: `${-3 * bob.get()}deg` }],
  }));
  return (
    <Animated.View style={bobStyle}>
      <Picture assetId={tukiImages[pose]} size={size} />
    </Animated.View>
  );
}

/** Tuki as the narrator, who bobs while speech plays. */
export const TukiImage = memo(TukiImageView);
