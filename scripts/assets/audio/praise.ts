import { praiseLines } from '../../../src/content/phrases';
import type { Clip } from './rendering/renderBatch';

const PRAISE_DURATION_LIMIT_MS = 900;

export function isPraiseClip(assetId: string): boolean {
  return praiseLines.some(({ audio }) => Object.values(audio).includes(assetId));
}

/** Throws if a praise clip in `clips` is long enough to delay the next card. */
export function checkPraiseDurations(clips: Clip[]): void {
  const longClips = clips.filter(
    ({ assetId, durationMs }) => isPraiseClip(assetId) && durationMs >= PRAISE_DURATION_LIMIT_MS,
  );
  if (longClips.length > 0) {
    const details = longClips.map(({ assetId, durationMs }) => `${assetId} lasts ${durationMs} ms`);
    throw new Error(`Praise must last under ${PRAISE_DURATION_LIMIT_MS} ms: ${details.join(', ')}`);
  }
}
