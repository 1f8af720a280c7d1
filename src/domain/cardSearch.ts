import { cards } from '../content/catalog';
import { getWord } from '../content/lookup';
import { STRESS_MARK } from '../content/text';
import type { Card } from '../content/types';

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(STRESS_MARK, '')
    .replaceAll('ё', 'е')
    .replace(/[\s\-\u200B\u2010-\u2015]+/g, ' ')
    .trim();
}

/** A card's name in each language, and on a math card its answer in digits. */
function getSearchTerms(card: Card): string[] {
  const names = Object.values(getWord(card.wordId).name).map(normalizeSearchText);
  return card.mode === 'math' ? [...names, card.correctOptionId] : names;
}

/** Indexes the catalog, and returns a function that finds the cards whose name contains `query`. */
export function createCardSearch(): (query: string) => Card[] {
  const entries = cards.map(card => ({ card, terms: getSearchTerms(card) }));
  return query => {
    const normalizedQuery = normalizeSearchText(query);
    return entries
      .filter(entry => entry.terms.some(term => term.includes(normalizedQuery)))
      .map(entry => entry.card);
  };
}
