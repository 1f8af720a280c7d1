import { chunk } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getHeaderHeight } from '../components/common/ChildHeader';
import { ChildScreen } from '../components/common/ChildScreen';
import { getPageSize, PagerLayout } from '../components/common/PagerLayout';
import { WindowedPager } from '../components/common/WindowedPager';
import { TitleHeader } from '../components/common/TitleHeader';
import { AlbumPage } from '../components/rewards/AlbumPage';
import { PageDots } from '../components/rewards/PageDots';
import { STICKER_COUNT_WIDTH, StickerCount } from '../components/rewards/StickerCount';
import { albumScene } from '../config/bandThemes';
import { colors } from '../config/theme';
import { stickers } from '../content/catalog';
import { interfaceImages, tukiImages } from '../content/interfaceImages';
import { phrases } from '../content/phrases';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useRecords } from '../hooks/useRecords';
import { useScreenAudio } from '../hooks/useScreenAudio';
import { useViewport } from '../hooks/useViewport';
import { getSoundClip } from '../voice/clips';

const STICKERS_PER_PAGE = 12;
const PAGES = chunk(stickers, STICKERS_PER_PAGE);
const LAST_PAGE_INDEX = PAGES.length - 1;
const ANNOUNCEMENTS = {
  empty: phrases.albumEmpty,
  partial: phrases.albumTitle,
  complete: phrases.albumComplete,
};

function getAlbumState(earnedCount: number): keyof typeof ANNOUNCEMENTS {
  if (earnedCount === 0) {
    return 'empty';
  }
  return earnedCount < stickers.length ? 'partial' : 'complete';
}

export function AlbumScreen(): ReactElement {
  const { t } = useTranslation();
  const viewport = useViewport();
  const { playSequence } = useScreenAudio();
  const earnedCount = useRecords(records => records.progress.earnedStickers.length);
  const newestPageIndex = clamp(Math.ceil(earnedCount / STICKERS_PER_PAGE) - 1, 0, LAST_PAGE_INDEX);
  const [pageIndex, setPageIndex] = useState(newestPageIndex);
  const albumState = getAlbumState(earnedCount);
  useAnnouncement(ANNOUNCEMENTS[albumState].audio);

  const pageSize = getPageSize(viewport, getHeaderHeight(viewport));
  const banners = {
    empty: { text: t('album.empty'), assetId: tukiImages.pointing, color: colors.white },
    partial: null,
    complete: {
      text: t('album.complete'),
      assetId: interfaceImages.trophy,
      color: colors.secondary,
    },
  };

  return (
    <ChildScreen scene={albumScene}>
      <TitleHeader title={t('album.title')} badgeWidth={STICKER_COUNT_WIDTH * viewport.scale}>
        <StickerCount earnedCount={earnedCount} />
      </TitleHeader>
      <PagerLayout
        pageName="page"
        previousLabel={t('album.previousPage')}
        nextLabel={t('album.nextPage')}
        onPrevious={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : null}
        onNext={pageIndex < LAST_PAGE_INDEX ? () => setPageIndex(pageIndex + 1) : null}
        indicator={<PageDots pageCount={PAGES.length} pageIndex={pageIndex} />}
      >
        <WindowedPager
          pageCount={PAGES.length}
          pageIndex={pageIndex}
          onSwipe={setPageIndex}
          renderPage={index => (
            <AlbumPage
              {...pageSize}
              stickers={PAGES[index] ?? []}
              banner={banners[albumState]}
              onPlay={sticker => playSequence([getSoundClip(sticker.soundAsset)])}
            />
          )}
        />
      </PagerLayout>
    </ChildScreen>
  );
}
