import { shuffle } from 'es-toolkit/array';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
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

  // The previous card keeps its state, and so does not re-render, until the current one is shown.
  const currentState = useMemo(() => ({ cardIndex, session }), [cardIndex, session]);
  const previousState = useDeferredValue(currentState);

  function renderPage(pageIndex: number): ReactElement | null {
    const page = pages[pageIndex];
    if (page === undefined || pageIndex >= accessibleCount) {
      return null;
    }
    const state = [currentState, previousState].find(
      candidate => candidate.cardIndex === pageIndex,
    );
    return (
      <CardView
        {...page}
        {...cardSize}
        theme={bandThemes[section.bandId]}
        session={state?.session ?? INITIAL_CARD_SESSION}
        taps={state ? taps : null}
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
