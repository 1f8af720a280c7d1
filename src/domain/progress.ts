import type { BandId } from '../config/bandThemes';
import { findCard, getSection } from '../content/lookup';
import type { CardProgress, Progress } from './records';
import { awardStickers } from './stickers';

function getCardProgress(progress: Progress, cardId: string): CardProgress {
  const storedEntry = progress.cardProgress.find(entry => entry.cardId === cardId);
  return storedEntry ?? { cardId, completed: false, wrongTaps: 0, completedAt: null };
}

function setCardProgress(progress: Progress, newEntry: CardProgress): Progress {
  const otherEntries = progress.cardProgress.filter(entry => entry.cardId !== newEntry.cardId);
  return { ...progress, cardProgress: [...otherEntries, newEntry] };
}

/** Returns the ids of the completed cards that the catalog has. Its size is `completedTotal`. */
export function getCompletedCardIds(progress: Progress): Set<string> {
  return new Set(
    progress.cardProgress
      .filter(entry => entry.completed && findCard(entry.cardId) !== undefined)
      .map(entry => entry.cardId),
  );
}

export function countCompletedCards(progress: Progress, cardIds: string[]): number {
  const completedCardIds = getCompletedCardIds(progress);
  return cardIds.filter(cardId => completedCardIds.has(cardId)).length;
}

/** Marks `cardId` complete and awards any sticker that is due. A complete card changes nothing. */
export function markCardComplete(progress: Progress, cardId: string, now: Date): Progress {
  const entry = getCardProgress(progress, cardId);
  if (entry.completed) {
    return progress;
  }
  const newProgress = setCardProgress(progress, {
    ...entry,
    completed: true,
    completedAt: now.toISOString(),
  });
  const completedTotal = getCompletedCardIds(newProgress).size;
  return {
    ...newProgress,
    earnedStickers: awardStickers(progress.earnedStickers, completedTotal, now),
  };
}

export function addWrongTap(progress: Progress, cardId: string): Progress {
  const entry = getCardProgress(progress, cardId);
  return setCardProgress(progress, { ...entry, wrongTaps: entry.wrongTaps + 1 });
}

/** Returns the band of the most recently written entry, or null before any play. */
export function getLastPlayedBandId(progress: Progress): BandId | null {
  const lastEntry = progress.cardProgress.at(-1);
  const card = lastEntry && findCard(lastEntry.cardId);
  return card ? getSection(card.sectionId).bandId : null;
}
