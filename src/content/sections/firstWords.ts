import { createFindCard } from '../builders/chooseCards';
import type { SectionDefinition } from '../definitions';

export const firstWords: SectionDefinition = {
  id: 'first_words',
  title: { en: 'My first words', ru: 'Мои́ пе́рвые слова́' },
  iconId: 'ball',
  cards: [
    createFindCard({ wordId: 'ball', distractorIds: ['spoon'] }),
    createFindCard({ wordId: 'cat', distractorIds: ['apple'] }),
    createFindCard({ wordId: 'teddy_bear', distractorIds: ['banana'] }),
    createFindCard({ wordId: 'car', distractorIds: ['flower'] }),
    createFindCard({ wordId: 'apple', distractorIds: ['dog'] }),
    createFindCard({ wordId: 'house', distractorIds: ['cat'] }),
    createFindCard({ wordId: 'sun', distractorIds: ['book'] }),
    createFindCard({ wordId: 'book', distractorIds: ['car'] }),
    createFindCard({ wordId: 'flower', distractorIds: ['ball'] }),
    createFindCard({ wordId: 'dog', distractorIds: ['duck'] }),
    createFindCard({ wordId: 'cup', distractorIds: ['teddy_bear'] }),
    createFindCard({ wordId: 'banana', distractorIds: ['apple'] }),
    createFindCard({ wordId: 'spoon', distractorIds: ['cup'] }),
    createFindCard({ wordId: 'bed', distractorIds: ['chair'] }),
  ],
};
