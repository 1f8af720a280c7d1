import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { bandThemes } from '../../config/bandThemes';
import { durationsMs } from '../../config/durations';
import { colors, EDGE_HEIGHT, radii } from '../../config/theme';
import { getBandSections } from '../../content/lookup';
import type { Band } from '../../content/types';
import { hasLockedCards } from '../../domain/cardAccess';
import { getLastPlayedBandId } from '../../domain/progress';
import { useContentText } from '../../hooks/useContentText';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { useRecords } from '../../hooks/useRecords';
import { Picture } from '../common/Picture';
import { RaisedSurface } from '../common/RaisedSurface';
import { SpringPressable } from '../common/SpringPressable';
import { GlyphText } from '../common/ThemedText';
import { LockBadge } from './LockBadge';

const MAX_PREVIEW_COUNT = 4;
const PULSE_SCALE = 0.035;

interface BandTileProps {
  band: Band;
  width: number;
  height: number;
  onOpen: (band: Band) => void;
}

function BandTileView({ band, width, height, onOpen }: BandTileProps): ReactElement {
  const { t } = useTranslation();
  const title = useContentText()(band.title);
  const { tileColors, edgeColor } = bandThemes[band.id];
  const sections = getBandSections(band.id);
  const isLocked = useRecords(({ entitlement }) =>
    sections.some(section => hasLockedCards(section, entitlement)),
  );
  const isLastPlayed = useRecords(({ progress }) => getLastPlayedBandId(progress) === band.id);
  const pulse = useLoopProgress({
    durationMs: durationsMs.tilePulse,
    motion: 'swing',
    isRunning: isLastPlayed,
  });
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + PULSE_SCALE * pulse.get() }],
  }));

  const name = band.kind === 'age' ? t('browse.ageBandLabel', { title, label: band.label }) : title;
  const previewSections = sections.slice(-MAX_PREVIEW_COUNT);
  const rowHeight = Math.min(width * 0.27, height * 0.2);
  const padding = rowHeight * 0.24;
  const previewSize = Math.min(rowHeight * 0.82, (width - 4 * padding) / previewSections.length);
  const pictureSize = Math.min(width * 0.78, height - EDGE_HEIGHT - 2 * (rowHeight + padding));

  return (
    <Animated.View style={pulseStyle}>
      <SpringPressable
        label={isLocked ? `${name}. ${t('browse.lockBadge')}` : name}
        testID={`band-${band.id}`}
        onPress={() => onOpen(band)}
      >
        <RaisedSurface
          width={width}
          height={height}
          radius={rowHeight * 0.85}
          fill={tileColors}
          edgeColor={edgeColor}
          contentStyle={[styles.face, { padding }]}
        >
          <GlyphText size={rowHeight * 0.74} style={[styles.label, { marginLeft: padding }]}>
            {band.label}
          </GlyphText>
          <Picture assetId={band.iconAsset} size={pictureSize} />
          <View style={[styles.previews, { height: rowHeight }]}>
            {previewSections.map(section => (
              <Picture key={section.id} assetId={section.iconAsset} size={previewSize} />
            ))}
          </View>
          {isLocked && <LockBadge size={rowHeight * 0.88} />}
        </RaisedSurface>
      </SpringPressable>
    </Animated.View>
  );
}

/** A band on Home. The band that was played last pulses. */
export const BandTile = memo(BandTileView);

const styles = StyleSheet.create({
  face: { justifyContent: 'space-between' },
  label: { alignSelf: 'flex-start' },
  previews: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radii.pill,
    backgroundColor: colors.translucentWhite,
  },
});
