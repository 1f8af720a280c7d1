import { clamp } from 'es-toolkit/math';
import { useCallback, type ReactElement } from 'react';
import { BandGrid } from '../components/browse/BandGrid';
import { HomeHeader } from '../components/browse/HomeHeader';
import { ChildScreen } from '../components/common/ChildScreen';
import { getTileArea } from '../components/browse/tileArea';
import { homeScene } from '../config/bandThemes';
import type { ScreenProps } from '../config/routes';
import type { Band } from '../content/types';
import { useViewport } from '../hooks/useViewport';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const viewport = useViewport();
  const headerHeight = clamp(viewport.height * 0.145, 80 * viewport.scale, 160);
  const openBand = useCallback(
    (band: Band) => navigation.navigate('SectionList', { bandId: band.id }),
    [navigation],
  );
  return (
    <ChildScreen scene={homeScene}>
      <HomeHeader height={headerHeight} />
      <BandGrid area={getTileArea(viewport, headerHeight)} onOpen={openBand} />
    </ChildScreen>
  );
}
