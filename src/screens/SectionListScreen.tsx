import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionTile } from '../components/browse/SectionTile';
import { getTileArea } from '../components/browse/tileArea';
import { getHeaderHeight } from '../components/common/ChildHeader';
import { ChildScreen } from '../components/common/ChildScreen';
import { Grid } from '../components/common/Grid';
import { fitGrid } from '../components/common/gridLayout';
import { layoutStyles } from '../components/common/layoutStyles';
import { RaisedSurface } from '../components/common/RaisedSurface';
import { GlyphText } from '../components/common/ThemedText';
import { TitleHeader } from '../components/common/TitleHeader';
import { SectionCelebration } from '../components/rewards/SectionCelebration';
import { bandThemes } from '../config/bandThemes';
import type { ScreenProps } from '../config/routes';
import { fontSizes, radii, spacing } from '../config/theme';
import { getBand, getBandSections } from '../content/lookup';
import type { Section } from '../content/types';
import { getOpeningCardIndex, getPlayDestination } from '../domain/cardAccess';
import { getLocalDate } from '../domain/localDate';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useContentText } from '../hooks/useContentText';
import { useViewport } from '../hooks/useViewport';
import { useAppRuntime } from '../state/appRuntimeContext';

const BADGE_WIDTH = 60;
const MAX_TILE_SIDE = 300;

export function SectionListScreen({ navigation, route }: ScreenProps<'SectionList'>): ReactElement {
  const { bandId, isCelebrating = false } = route.params;
  const { recordStore } = useAppRuntime();
  const getText = useContentText();
  const viewport = useViewport();
  const { scale } = viewport;
  const band = getBand(bandId);
  const sections = getBandSections(bandId);
  const { scene, tileColors, edgeColor } = bandThemes[bandId];
  useAnnouncement(band.titleAudio);

  function openSection(section: Section): void {
    const position = {
      sectionId: section.id,
      cardIndex: getOpeningCardIndex(section, recordStore.getState()),
    };
    const destination = getPlayDestination(
      position,
      recordStore.getState(),
      getLocalDate(new Date()),
    );
    if (destination !== 'SectionList') {
      navigation.navigate(destination, position);
    }
  }

  const area = getTileArea(viewport, getHeaderHeight(viewport) + spacing.small);
  const { columnCount, cell, gap } = fitGrid({
    cellCount: sections.length,
    area,
    gap: spacing.screen * scale,
    maxAspectRatio: 1.35,
    maxCellSide: MAX_TILE_SIDE * scale,
  });
  const celebration = isCelebrating ? (
    <SectionCelebration onClose={() => navigation.setParams({ isCelebrating: false })} />
  ) : null;

  return (
    <ChildScreen scene={scene} isDark={isCelebrating} overlay={celebration}>
      <TitleHeader title={getText(band.title)} badgeWidth={BADGE_WIDTH * scale}>
        <RaisedSurface
          width={BADGE_WIDTH * scale}
          height={48 * scale}
          radius={radii.panel * scale}
          fill={tileColors}
          edgeColor={edgeColor}
        >
          <GlyphText size={fontSizes.subtitle * scale}>{band.label}</GlyphText>
        </RaisedSurface>
      </TitleHeader>
      <View style={[layoutStyles.centered, { height: area.height + spacing.screen }]}>
        <Grid columnCount={columnCount} gap={gap}>
          {sections.map(section => (
            <SectionTile
              key={section.id}
              section={section}
              {...cell}
              onPress={() => openSection(section)}
            />
          ))}
        </Grid>
      </View>
    </ChildScreen>
  );
}
