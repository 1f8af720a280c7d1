import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlayPosition } from '../config/playPosition';
import { getSectionCards } from '../content/lookup';
import type { Card } from '../content/types';
import {
  INITIAL_CARD_SESSION,
  reduceCardSession,
  type CardEvent,
  type CardSession,
} from '../domain/cardSession';
import { createTouchArbiter, type TouchArbiter } from '../domain/touchArbiter';

/** How a card became current. */
export type CardChangeTrigger = 'manual' | 'autoAdvance';

/** Lasts while one card is current. */
export interface CardVisit {
  card: Card;
  trigger: CardChangeTrigger;
  /** Monotonic time. */
  openedAtMs: number;
  /** A store, so that a second tap in the same frame sees the result of the first. */
  sessionStore: StoreApi<CardSession>;
  touchArbiter: TouchArbiter;
  dispatchEvent: (event: CardEvent) => void;
}

export function createCardVisit(
  { sectionId, cardIndex }: PlayPosition,
  trigger: CardChangeTrigger,
): CardVisit {
  const card = getSectionCards(sectionId)[cardIndex];
  if (card === undefined) {
    throw new Error(`Section "${sectionId}" has no cardIndex ${cardIndex}`);
  }
  const sessionStore = createStore(() => INITIAL_CARD_SESSION);
  return {
    card,
    trigger,
    openedAtMs: performance.now(),
    sessionStore,
    touchArbiter: createTouchArbiter(),
    dispatchEvent: event => sessionStore.setState(session => reduceCardSession(session, event)),
  };
}
