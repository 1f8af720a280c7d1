import { useEffect, useEffectEvent } from 'react';
import { durationsMs } from '../config/durations';
import { isReadyToAdvance, type CardSession } from '../domain/cardSession';
import type { SectionPlay } from './useSectionPlay';
import { useTimeout } from './useTimeout';

/** Moves to the next card once the delay after a correct answer and the praise have both ended. */
export function useAutoAdvance(
  { visit, moveToCard }: SectionPlay,
  session: CardSession,
  isActive: boolean,
): void {
  const { card, dispatchEvent } = visit;
  useTimeout(isActive && session.phase === 'answered', durationsMs.autoAdvance, () =>
    dispatchEvent({ type: 'advanceDelayElapsed' }),
  );
  const mustAdvance = isActive && isReadyToAdvance(session);
  const advanceCard = useEffectEvent(() => moveToCard(card.order + 1, 'autoAdvance'));
  useEffect(() => {
    if (mustAdvance) {
      advanceCard();
    }
  }, [mustAdvance]);
}
