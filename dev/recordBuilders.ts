import type { Language } from '../src/config/languages';
import { getSection } from '../src/content/lookup';
import { getDayStart, getLocalDate } from '../src/domain/localDate';
import type {
  Entitlement,
  PlayDay,
  Progress,
  Settings,
  StoredRecords,
} from '../src/domain/records';
import { awardStickers } from '../src/domain/stickers';
import { createDefaultRecords } from '../src/state/defaultRecords';
import { serializeRecord } from '../src/state/recordFormat';

/** Stored records that differ from those of a fresh install. */
export interface Fixture extends Partial<Omit<StoredRecords, 'settings'>> {
  settings?: Partial<Settings>;
}

export const PURCHASED_ENTITLEMENT: Entitlement = {
  state: 'full',
  source: 'purchase',
  orderId: 'test-order-0',
  unlockedAt: '2027-01-01T12:00:00.000Z',
};

/** Returns the ids of the first `cardCount` cards of `sectionId`. */
export function getFirstCardIds(sectionId: string, cardCount: number): string[] {
  return getSection(sectionId).cardIds.slice(0, cardCount);
}

/** Returns the progress of a child who completed `cardIds`, with the stickers that they earn. */
export function createProgress(
  cardIds: string[],
  wrongTapsByCardId: Record<string, number> = {},
): Progress {
  const now = new Date();
  return {
    cardProgress: cardIds.map(cardId => ({
      cardId,
      completed: true,
      wrongTaps: wrongTapsByCardId[cardId] ?? 0,
      completedAt: now.toISOString(),
    })),
    earnedStickers: awardStickers([], cardIds.length, now),
  };
}

/** Returns consecutive play days that end today. */
export function createPlayDays(secondsByDay: number[]): PlayDay[] {
  return secondsByDay.map((secondsPlayed, dayIndex) => ({
    date: getLocalDate(getDayStart(new Date(), dayIndex + 1 - secondsByDay.length)),
    secondsPlayed,
    bonusSeconds: 0,
  }));
}

/** Returns the storage contents that hold `fixture`. */
export function createStorageEntries(
  fixture: Fixture,
  deviceLanguage: Language,
): Map<string, string> {
  const { settings: changedSettings, ...otherRecords } = fixture;
  const settings = { ...createDefaultRecords(deviceLanguage).settings, ...changedSettings };
  const records = changedSettings ? { ...otherRecords, settings } : otherRecords;
  return new Map(Object.entries(records).map(([key, value]) => [key, serializeRecord(value)]));
}
