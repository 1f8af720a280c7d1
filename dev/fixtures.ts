import { uniqBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { cards } from '../src/content/catalog';
import { getSectionCards } from '../src/content/lookup';
import type { Card } from '../src/content/types';
import type { VoiceRecording } from '../src/domain/records';
import {
  createPlayDays,
  createProgress,
  getFirstCardIds,
  PURCHASED_ENTITLEMENT,
  type Fixture,
} from './recordBuilders';

/** These recordings hold no audio, so they fall back to the narrator. */
function createRecordings(recordedCards: Card[]): VoiceRecording[] {
  return uniqBy(recordedCards, card => card.wordId).map(({ id, wordId }) => ({
    cardId: id,
    wordId,
    fileName: `${wordId}.m4a`,
    durationMs: 1200,
    createdAt: new Date().toISOString(),
  }));
}

const fixtures = {
  full: () => ({ entitlement: PURCHASED_ENTITLEMENT }),
  'nine-cards': () => ({ progress: createProgress(getFirstCardIds('first_words', 9)) }),
  'last-card': () => ({
    entitlement: PURCHASED_ENTITLEMENT,
    progress: createProgress(getFirstCardIds('fruit', 11)),
  }),
  'in-progress': () => ({
    settings: { dailyLimitMin: 20, useParentVoice: true },
    playDays: createPlayDays([720, 1080, 0, 1200, 540, 900, 480]),
    recordings: createRecordings(getSectionCards('farm_animals').slice(1, 3)),
    progress: createProgress(
      [
        ...getFirstCardIds('farm_animals', 10),
        ...getFirstCardIds('vehicles', 10),
        ...getFirstCardIds('first_words', 10),
        ...getFirstCardIds('animal_sounds', 10),
        ...getFirstCardIds('across_ten', 7),
        ...getFirstCardIds('colors', 10),
        ...getFirstCardIds('shapes', 7),
        ...getFirstCardIds('shadows', 3),
        ...getFirstCardIds('fruit', 5),
      ],
      {
        across_ten_8_plus_5: 5,
        shapes_shape_triangle: 3,
        colors_color_green: 2,
        first_words_cat: 1,
      },
    ),
  }),
  'limit-near': () => ({ settings: { dailyLimitMin: 10 }, playDays: createPlayDays([590]) }),
  'limit-reached': () => ({ settings: { dailyLimitMin: 10 }, playDays: createPlayDays([600]) }),
  'gate-locked': () => ({
    settings: { gateLockedUntil: new Date(Date.now() + 45_000).toISOString() },
  }),
  complete: () => ({
    entitlement: PURCHASED_ENTITLEMENT,
    progress: createProgress(cards.map(card => card.id)),
    playDays: createPlayDays(range(400).map(dayIndex => 300 + (dayIndex % 7) * 150)),
    recordings: createRecordings(cards),
  }),
} satisfies Record<string, () => Fixture>;

export type FixtureName = keyof typeof fixtures;

export const FIXTURE_NAMES = Object.keys(fixtures) as FixtureName[];

export function createFixture(fixtureName: FixtureName): Fixture {
  return fixtures[fixtureName]();
}
