import { useState } from 'react';
import type { PlayPosition } from '../config/playPosition';
import type { Sticker } from '../content/types';
import { getPlayDestination } from '../domain/cardAccess';
import { getLocalDate } from '../domain/localDate';
import { useAppRuntime } from '../state/appRuntimeContext';
import { createCardVisit, type CardChangeTrigger, type CardVisit } from '../state/cardVisit';
import { completeCard } from '../state/recordActions';
import { usePlayNavigation } from './usePlayNavigation';

interface Reward {
  sticker: Sticker;
  /** Where play continues after the reward. */
  nextCardIndex: number;
}

export interface SectionPlay {
  visit: CardVisit;
  rewardSticker: Sticker | null;
  /** Saves the current card as complete. A sticker that this earns becomes the pending reward. */
  completeCurrentCard: () => void;
  /** Shows a newly earned sticker, then opens what `cardIndex` leads to. */
  moveToCard: (cardIndex: number, trigger: CardChangeTrigger) => void;
  /** Shows a newly earned sticker, and stays on the current card. */
  showPendingReward: () => void;
  closeReward: () => void;
}

/** Moves through a section, in the order: sticker, Break, then the next card or Locked. */
export function useSectionPlay(initialPosition: PlayPosition): SectionPlay {
  const { recordStore, pendingReward } = useAppRuntime();
  const openDestination = usePlayNavigation();
  const [visit, setVisit] = useState(() => createCardVisit(initialPosition, 'manual'));
  const [reward, setReward] = useState<Reward | null>(null);

  function openCard(cardIndex: number, trigger: CardChangeTrigger): void {
    const position = { sectionId: initialPosition.sectionId, cardIndex };
    const destination = getPlayDestination(
      position,
      recordStore.getState(),
      getLocalDate(new Date()),
    );
    if (destination !== 'CardPlay') {
      openDestination(destination, position);
    } else if (cardIndex !== visit.card.order) {
      setVisit(createCardVisit(position, trigger));
    }
  }

  function moveToCard(cardIndex: number, trigger: CardChangeTrigger): void {
    const { sticker } = pendingReward.getState();
    if (sticker) {
      setReward({ sticker, nextCardIndex: cardIndex });
    } else {
      openCard(cardIndex, trigger);
    }
  }

  return {
    visit,
    rewardSticker: reward?.sticker ?? null,
    moveToCard,
    showPendingReward: () => moveToCard(visit.card.order, 'manual'),
    completeCurrentCard() {
      const sticker = completeCard(recordStore, visit.card.id);
      if (sticker) {
        pendingReward.setState({ sticker });
      }
    },
    closeReward() {
      if (reward) {
        pendingReward.setState({ sticker: null });
        setReward(null);
        openCard(reward.nextCardIndex, 'autoAdvance');
      }
    },
  };
}
