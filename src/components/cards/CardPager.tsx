import { shuffle } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { bandThemes } from '../../config/bandThemes';
import { getSectionCards } from '../../content/lookup';
import type { Section } from '../../content/types';
import { getAccessibleCardCount } from '../../domain/cardAccess';
import { INITIAL_CARD_SESSION, type CardSession } from '../../domain/cardSession';
import type { CardTaps } from '../../hooks/useCardTaps';
import { useRecords } from '../../hooks/useRecords';
import type { Size } from '../common/gridLayout';
import { WindowedPager } from '../common/WindowedPager';
import { CardView } from './CardView';

interface CardPagerProps {
  section: Section;
  cardIndex: number;
  cardSize: Size;
  session: CardSession;
  taps: CardTaps;
  onSwipe: (cardIndex: number) => void;
}

/** One page per accessible card. A partly locked section ends in an empty page, which opens Locked. */
export function CardPager({
  section,
  cardIndex,
  cardSize,
  session,
  taps,
  onSwipe,
}: CardPagerProps): ReactElement {
  const accessibleCount = useRecords(({ entitlement }) =>
    getAccessibleCardCount(section, entitlement),
  );
  const [pages] = useState(() =>
    getSectionCards(section.id).map(card => ({ card, optionIds: shuffle(card.options) })),
  );

  function renderPage(pageIndex: number): ReactElement | null {
    const page = pages[pageIndex];
    if (page === undefined || pageIndex >= accessibleCount) {
      return null;
    }
    const isCurrent = pageIndex === cardIndex;
    return (
      <CardView
        {...page}
        {...cardSize}
        theme={bandThemes[section.bandId]}
        session={isCurrent ? session : INITIAL_CARD_SESSION}
        taps={isCurrent ? taps : null}
      />
    );
  }

  return (
    <WindowedPager
      pageCount={Math.min(accessibleCount + 1, pages.length)}
      pageIndex={cardIndex}
      onSwipe={onSwipe}
      renderPage={renderPage}
    />
  );
}
