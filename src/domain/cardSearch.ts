import { memoize } from 'es-toolkit/function';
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

/** Returns a function that finds the cards whose name, or math answer in digits, contains `query`. */
export function createCardSearch(): (query: string) => Card[] {
  const getNames = memoize((wordId: string) =>
    Object.values(getWord(wordId).name).map(normalizeSearchText),
  );

  function isMatch(card: Card, query: string): boolean {
    const hasMatchingAnswer = card.mode === 'math' && card.correctOptionId.includes(query);
    return hasMatchingAnswer || getNames(card.wordId).some(name => name.includes(query));
  }

  return query => {
    const normalizedQuery = normalizeSearchText(query);
    return normalizedQuery === '' ? cards : cards.filter(card => isMatch(card, normalizedQuery));
  };
}
