import type { Page } from '@playwright/test';
import { uniqBy } from 'es-toolkit/array';
import { cards } from '../../src/content/catalog';
import type { Card } from '../../src/content/types';
import {
  findById,
  openCard,
  openSection,
  skipCards,
  tapById,
  tapOption,
} from '../preview/pageActions';
import type { ScreenState } from './screenState';

/** Cards with the same key have the same layout. */
function getLayoutKey(card: Card): string {
  const task = card.mode === 'choose' ? card.task : card.mode;
  const picture =
    card.mode === 'math' ? [card.material, card.mathFacts.op, card.hasOptionDots] : [];
  return [task, card.options.length, ...picture].join();
}

function answerCard(
  sectionId: string,
  ...answers: ('correct' | 'wrong')[]
): (page: Page) => Promise<void> {
  return async page => {
    await openSection(page, sectionId);
    for (const answer of answers) {
      await tapOption(page, answer);
    }
  };
}

export const childStates: ScreenState[] = [
  { name: 'home-fresh' },
  { name: 'home-in-progress', query: 'fixture=in-progress' },
  { name: 'home-full-version', query: 'fixture=complete' },
  { name: 'sections-untouched', open: page => tapById(page, 'band-age_0') },
  {
    name: 'sections-partial',
    query: 'fixture=in-progress',
    open: page => tapById(page, 'band-age_3'),
  },
  {
    name: 'sections-complete',
    query: 'fixture=complete',
    open: page => tapById(page, 'band-math_10'),
  },
  ...uniqBy(cards, getLayoutKey).map(card => ({
    name: `card-${card.id}`,
    query: 'fixture=full',
    open: (page: Page) => openCard(page, card),
  })),
  {
    name: 'play-sound',
    settleMs: 1100,
    open: page => tapById(page, 'band-age_0', 'section-farm_animals', 'listen-picture'),
  },
  { name: 'play-wrong', settleMs: 40, open: answerCard('fruit', 'wrong') },
  { name: 'play-hint', open: answerCard('wild_animals', 'wrong', 'wrong') },
  { name: 'play-correct', settleMs: 500, open: answerCard('object_sounds', 'correct') },
  { name: 'play-correct-sum', settleMs: 500, open: answerCard('across_ten', 'correct') },
  { name: 'play-correct-letter', open: answerCard('first_letter', 'correct') },
  { name: 'play-correct-shadow', settleMs: 500, open: answerCard('shadows', 'correct') },
  {
    name: 'play-count-along',
    open: page =>
      tapById(page, 'band-age_5', 'section-count_to_10', 'object-0', 'object-1', 'object-2'),
  },
  {
    name: 'play-idle',
    async open(page) {
      await openSection(page, 'vehicles');
      await findById(page, 'pointing-hand').waitFor();
    },
  },
  {
    name: 'section-complete',
    query: 'fixture=last-card',
    settleMs: 1100,
    async open(page) {
      await answerCard('fruit', 'correct')(page);
      await findById(page, 'section-celebration').waitFor();
    },
  },
  {
    name: 'sticker-reward',
    query: 'fixture=nine-cards',
    async open(page) {
      await answerCard('first_words', 'correct')(page);
      await findById(page, 'sticker-reward').waitFor();
    },
  },
  { name: 'album-empty', open: page => tapById(page, 'open-album') },
  {
    name: 'album-partial',
    query: 'fixture=in-progress',
    open: page => tapById(page, 'open-album'),
  },
  { name: 'album-complete', query: 'fixture=complete', open: page => tapById(page, 'open-album') },
  {
    name: 'locked',
    async open(page) {
      await openSection(page, 'jobs');
      await skipCards(page, 10);
    },
  },
  { name: 'break', query: 'fixture=limit-reached', open: page => openSection(page, 'fruit') },
];
