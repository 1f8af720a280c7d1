import { addOptionDots, createObjectCountCard } from '../builders/mathCards';
import type { SectionDefinition } from '../definitions';

export const countTo5: SectionDefinition = {
  id: 'count_to_5',
  title: { en: 'Count to 5', ru: 'Счита́ем до 5' },
  spokenTitle: { en: 'Count to five', ru: 'Счита́ем до пяти́' },
  iconId: 'abacus',
  cards: [
    createObjectCountCard({ objectId: 'ball', quantity: 1, distractors: [2, 3] }),
    createObjectCountCard({ objectId: 'apple', quantity: 2, distractors: [1, 3] }),
    createObjectCountCard({ objectId: 'duck', quantity: 3, distractors: [1, 2] }),
    createObjectCountCard({ objectId: 'balloon', quantity: 2, distractors: [3, 4] }),
    createObjectCountCard({ objectId: 'car', quantity: 3, distractors: [2, 4] }),
    createObjectCountCard({ objectId: 'mushroom', quantity: 2, distractors: [3, 4] }),
    createObjectCountCard({ objectId: 'fish', quantity: 4, distractors: [2, 3] }),
    createObjectCountCard({ objectId: 'flower', quantity: 3, distractors: [4, 5] }),
    createObjectCountCard({ objectId: 'chick', quantity: 4, distractors: [3, 5] }),
    createObjectCountCard({ objectId: 'star', quantity: 5, distractors: [3, 4] }),
    createObjectCountCard({ objectId: 'butterfly', quantity: 4, distractors: [3, 5] }),
    createObjectCountCard({ objectId: 'ladybug', quantity: 5, distractors: [3, 4] }),
  ].map(addOptionDots),
};
