import { useRef, useState } from 'react';
import type { PlayPosition } from '../config/routes';
import type { Sticker } from '../content/types';
import { getPlayDestination } from '../domain/cardAccess';
import { getLocalDate } from '../domain/localDate';
import { useAppRuntime } from '../state/appRuntime';
import { createCardVisit, type Arrival, type CardVisit } from '../state/cardVisit';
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
  /** Saves the current card as complete. A sticker that this earns is shown by the next `moveToCard`. */
  completeCurrentCard: () => void;
  /** Shows a newly earned sticker, then opens what `cardIndex` leads to. It may be the current card. */
  moveToCard: (cardIndex: number, arrival: Arrival) => void;
  closeReward: () => void;
}

/** Moves through a section, in the order: sticker, Break, then the next card or Locked. */
export function useSectionPlay(initialPosition: PlayPosition): SectionPlay {
  const { records } = useAppRuntime();
  const openDestination = usePlayNavigation();
  const [visit, setVisit] = useState(() => createCardVisit(initialPosition, 'manual'));
  const [reward, setReward] = useState<Reward | null>(null);
  const unshownSticker = useRef<Sticker | null>(null);

  function openCard(cardIndex: number, arrival: Arrival): void {
    const position = { sectionId: initialPosition.sectionId, cardIndex };
    const destination = getPlayDestination(position, records.getState(), getLocalDate(new Date()));
    if (destination !== 'CardPlay') {
      openDestination(destination, position);
    } else if (cardIndex !== visit.card.order) {
      setVisit(createCardVisit(position, arrival));
    }
  }

  return {
    visit,
    rewardSticker: reward?.sticker ?? null,
    completeCurrentCard() {
      unshownSticker.current = completeCard(records, visit.card.id);
    },
    moveToCard(cardIndex, arrival) {
      const sticker = unshownSticker.current;
      if (sticker) {
        setReward({ sticker, nextCardIndex: cardIndex });
      } else {
        openCard(cardIndex, arrival);
      }
    },
    closeReward() {
      if (reward) {
        unshownSticker.current = null;
        setReward(null);
        openCard(reward.nextCardIndex, 'autoAdvance');
      }
    },
  };
}
