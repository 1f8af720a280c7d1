import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, EDGE_HEIGHT, fontSizes, radii, spacing } from '../../config/theme';
import type { Sticker } from '../../content/types';
import { useViewport } from '../../hooks/useViewport';
import { FittedText } from '../common/FittedText';
import { Grid } from '../common/Grid';
import { fitGrid, type Size } from '../common/gridLayout';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';
import { RaisedSurface } from '../common/RaisedSurface';
import { AlbumSticker } from './AlbumSticker';

const COVER_MARGIN = 10;
const SPINE_WIDTH = 20;
const BINDER_RING_COUNT = 5;
const BANNER_HEIGHT = 48;

export interface AlbumBanner {
  text: string;
  assetId: string;
  color: string;
}

interface AlbumPageProps extends Size {
  stickers: Sticker[];
  banner: AlbumBanner | null;
  onPlay: (sticker: Sticker) => void;
}

export function AlbumPage({
  stickers,
  banner,
  width,
  height,
  onPlay,
}: AlbumPageProps): ReactElement {
  const { scale } = useViewport();
  const bannerHeight = BANNER_HEIGHT * scale;
  const area = {
    width: width - SPINE_WIDTH - COVER_MARGIN - 2 * spacing.screen,
    height:
      height -
      EDGE_HEIGHT -
      2 * COVER_MARGIN -
      spacing.screen -
      (banner ? bannerHeight + spacing.small : 0),
  };
  const { columnCount, cell, gap } = fitGrid({
    cellCount: stickers.length,
    area,
    gap: 0,
    maxAspectRatio: 1.3,
  });

  return (
    <RaisedSurface
      width={width}
      height={height}
      radius={radii.card}
      fill={colors.primary}
      edgeColor={colors.primaryEdge}
    >
      <View style={styles.paper}>
        {banner && (
          <View style={[styles.banner, { width: area.width, backgroundColor: banner.color }]}>
            <Picture assetId={banner.assetId} size={bannerHeight * 0.8} />
            <FittedText
              weight="black"
              align="center"
              size={fontSizes.body * scale}
              width={area.width - 1.6 * bannerHeight}
              height={bannerHeight}
            >
              {banner.text}
            </FittedText>
          </View>
        )}
        <Grid columnCount={columnCount} gap={gap}>
          {stickers.map(sticker => (
            <View key={sticker.id} style={[layoutStyles.centered, cell]}>
              <AlbumSticker
                sticker={sticker}
                size={Math.min(cell.width, cell.height)}
                onPlay={onPlay}
              />
            </View>
          ))}
        </Grid>
      </View>
      <View style={[layoutStyles.decoration, styles.binder]}>
        {range(BINDER_RING_COUNT).map(ringIndex => (
          <View key={ringIndex} style={styles.binderRing} />
        ))}
      </View>
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    margin: COVER_MARGIN,
    marginLeft: SPINE_WIDTH,
    borderRadius: radii.card - COVER_MARGIN,
    backgroundColor: colors.albumPage,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.panel,
  },
  binder: { top: 0, bottom: 0, left: -6, justifyContent: 'space-evenly' },
  binderRing: {
    width: 38,
    height: 15,
    borderRadius: radii.pill,
    borderBottomWidth: 3,
    borderColor: colors.secondaryEdge,
    backgroundColor: colors.hint,
  },
});
