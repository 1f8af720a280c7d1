import { range } from 'es-toolkit/math';
import { bands } from '../content/catalog';
import { findCard, getBandSections } from '../content/lookup';
import type { Band, Card } from '../content/types';
import { getDayStart, getLocalDate } from './localDate';
import { getPlayDay, roundPlayedMinutes } from './playTime';
import { countCompletedCards } from './progress';
import type { PlayDay, Progress } from './records';

const REPORT_DAY_COUNT = 7;
const PRACTICE_CARD_COUNT = 6;

export interface DayMinutes {
  date: string;
  /** 0 is Sunday. */
  weekdayIndex: number;
  minutes: number;
}

export interface BandCompletion {
  band: Band;
  completedCount: number;
  cardCount: number;
}

export interface PracticeCard {
  card: Card;
  wrongTaps: number;
}

/** Returns the last seven days, ending with today. */
export function getWeekMinutes(playDays: PlayDay[], now: Date): DayMinutes[] {
  return range(1 - REPORT_DAY_COUNT, 1).map(dayOffset => {
    const dayStart = getDayStart(now, dayOffset);
    const { date, secondsPlayed } = getPlayDay(playDays, getLocalDate(dayStart));
    return { date, weekdayIndex: dayStart.getDay(), minutes: roundPlayedMinutes(secondsPlayed) };
  });
}

export function getBandCompletions(progress: Progress): BandCompletion[] {
  return bands.map(band => {
    const cardIds = getBandSections(band.id).flatMap(section => section.cardIds);
    return {
      band,
      completedCount: countCompletedCards(progress, cardIds),
      cardCount: cardIds.length,
    };
  });
}

/** Returns the cards with the most wrong taps, in descending order. */
export function getPracticeCards(progress: Progress): PracticeCard[] {
  return progress.cardProgress
    .flatMap(({ cardId, wrongTaps }) => {
      const card = findCard(cardId);
      return card && wrongTaps > 0 ? [{ card, wrongTaps }] : [];
    })
    .sort((first, second) => second.wrongTaps - first.wrongTaps)
    .slice(0, PRACTICE_CARD_COUNT);
}
