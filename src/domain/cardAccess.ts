import type { PlayPosition } from '../config/playPosition';
import { getSection } from '../content/lookup';
import type { Section } from '../content/types';
import { hasFullAccess } from './entitlement';
import { isBreakDue } from './playTime';
import { getCompletedCardIds } from './progress';
import type { Entitlement, StoredRecords } from './records';

/** The screen that a play position leads to. */
export type PlayDestination = 'CardPlay' | 'Locked' | 'Break' | 'SectionList';

export function getAccessibleCardCount(section: Section, entitlement: Entitlement): number {
  const cardCount = section.cardIds.length;
  return hasFullAccess(entitlement) ? cardCount : Math.min(cardCount, section.freeCount);
}

export function hasLockedCards(section: Section, entitlement: Entitlement): boolean {
  return getAccessibleCardCount(section, entitlement) < section.cardIds.length;
}

/** Returns the index of the first incomplete accessible card, or 0 if there is none. */
export function getOpeningCardIndex(section: Section, records: StoredRecords): number {
  const completedCardIds = getCompletedCardIds(records.progress);
  const incompleteIndex = section.cardIds
    .slice(0, getAccessibleCardCount(section, records.entitlement))
    .findIndex(cardId => !completedCardIds.has(cardId));
  return Math.max(0, incompleteIndex);
}

/** The one access rule for swipes, arrows, the auto-advance and the opening of a section. */
export function getPlayDestination(
  position: PlayPosition,
  records: StoredRecords,
  localDate: string,
): PlayDestination {
  const section = getSection(position.sectionId);
  if (isBreakDue(records, localDate)) {
    return 'Break';
  }
  if (position.cardIndex >= section.cardIds.length) {
    return 'SectionList';
  }
  if (position.cardIndex >= getAccessibleCardCount(section, records.entitlement)) {
    return 'Locked';
  }
  return 'CardPlay';
}
