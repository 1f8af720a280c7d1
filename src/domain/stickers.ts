import { stickers } from '../content/catalog';
import type { EarnedSticker } from './records';

const CARDS_PER_STICKER = 10;

/** Returns `earnedStickers` followed by those that `completedTotal` cards newly earn. */
export function awardStickers(
  earnedStickers: EarnedSticker[],
  completedTotal: number,
  now: Date,
): EarnedSticker[] {
  const dueCount = Math.floor(completedTotal / CARDS_PER_STICKER) - earnedStickers.length;
  const newStickers = stickers
    .filter(sticker => !isStickerEarned(earnedStickers, sticker.id))
    .slice(0, Math.max(0, dueCount))
    .map(sticker => ({ stickerId: sticker.id, earnedAt: now.toISOString() }));
  return [...earnedStickers, ...newStickers];
}

export function isStickerEarned(earnedStickers: EarnedSticker[], stickerId: string): boolean {
  return earnedStickers.some(earnedSticker => earnedSticker.stickerId === stickerId);
}
