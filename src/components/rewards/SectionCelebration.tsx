import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { durationsMs } from '../../config/durations';
import { interfaceImages } from '../../content/interfaceImages';
import { phrases } from '../../content/phrases';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useViewport } from '../../hooks/useViewport';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';
import { PopIn } from '../common/PopIn';
import { CelebrationOverlay, getRewardFrame } from './CelebrationOverlay';

/** Positions and sizes are fractions of the trophy's size. */
const STARS = [
  { left: -0.12, top: -0.14, size: 0.24, delayMs: 300 },
  { left: 0.35, top: -0.32, size: 0.3, delayMs: 480 },
  { left: 0.88, top: -0.14, size: 0.24, delayMs: 660 },
];

interface SectionCelebrationProps {
  onClose: () => void;
}

/** Celebrates a section whose cards are all complete. */
export function SectionCelebration({ onClose }: SectionCelebrationProps): ReactElement {
  const { t } = useTranslation();
  const trophySize = getRewardFrame(useViewport()).size * 0.82;
  useAnnouncement(phrases.sectionComplete.audio);
  return (
    <CelebrationOverlay
      title={t('browse.sectionComplete')}
      durationMs={durationsMs.sectionCelebration}
      onClose={onClose}
      testID="section-celebration"
    >
      <PopIn>
        <Picture assetId={interfaceImages.trophy} size={trophySize} />
        {STARS.map(({ left, top, size, delayMs }) => (
          <PopIn
            key={delayMs}
            delayMs={delayMs}
            style={[layoutStyles.decoration, { left: left * trophySize, top: top * trophySize }]}
          >
            <Picture assetId={interfaceImages.star} size={size * trophySize} />
          </PopIn>
        ))}
      </PopIn>
    </CelebrationOverlay>
  );
}
