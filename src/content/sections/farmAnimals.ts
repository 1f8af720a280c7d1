import { createListenCard } from '../builders/soundCards';
import type { SectionDefinition } from '../definitions';

export const farmAnimals: SectionDefinition = {
  id: 'farm_animals',
  title: { en: 'Farm animals', ru: 'На фе́рме' },
  iconId: 'pig',
  cards: [
    createListenCard({ wordId: 'cow' }),
    createListenCard({ wordId: 'cat' }),
    createListenCard({ wordId: 'dog' }),
    createListenCard({ wordId: 'horse' }),
    createListenCard({ wordId: 'sheep' }),
    createListenCard({ wordId: 'rooster' }),
    createListenCard({ wordId: 'duck' }),
    createListenCard({ wordId: 'pig' }),
    createListenCard({ wordId: 'hen' }),
    createListenCard({ wordId: 'goose' }),
    createListenCard({ wordId: 'chick' }),
    createListenCard({ wordId: 'bull' }),
    createListenCard({ wordId: 'mouse' }),
    createListenCard({ wordId: 'crow' }),
  ],
};
