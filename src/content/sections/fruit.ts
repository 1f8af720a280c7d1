import { createFindCard } from '../builders/chooseCards';
import type { SectionDefinition } from '../definitions';

export const fruit: SectionDefinition = {
  id: 'fruit',
  title: { en: 'Fruit', ru: 'Фру́кты и я́годы' },
  iconId: 'strawberry',
  cards: [
    createFindCard({ wordId: 'apple', distractorIds: ['banana', 'grapes'] }),
    createFindCard({ wordId: 'pear', distractorIds: ['strawberry', 'orange'] }),
    createFindCard({ wordId: 'strawberry', distractorIds: ['lemon', 'pineapple'] }),
    createFindCard({ wordId: 'orange', distractorIds: ['cherries', 'pear'] }),
    createFindCard({ wordId: 'watermelon', distractorIds: ['apple', 'banana'] }),
    createFindCard({
      wordId: 'grapes',
      distractorIds: ['peach', 'lemon'],
      prompt: { en: 'Where are the grapes?', ru: 'Где виногра́д?' },
    }),
    createFindCard({ wordId: 'banana', distractorIds: ['strawberry', 'grapes', 'pear'] }),
    createFindCard({ wordId: 'lemon', distractorIds: ['apple', 'kiwi', 'watermelon'] }),
    createFindCard({
      wordId: 'cherries',
      distractorIds: ['orange', 'pear', 'pineapple'],
      prompt: { en: 'Where are the cherries?', ru: 'Где ви́шни?' },
    }),
    createFindCard({ wordId: 'pineapple', distractorIds: ['banana', 'peach', 'watermelon'] }),
    createFindCard({ wordId: 'peach', distractorIds: ['kiwi', 'grapes', 'lemon'] }),
    createFindCard({ wordId: 'kiwi', distractorIds: ['pear', 'cherries', 'orange'] }),
  ],
};
