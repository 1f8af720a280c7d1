import { createObjectCountCard } from '../builders/mathCards';
import type { SectionDefinition } from '../definitions';

export const countTo10: SectionDefinition = {
  id: 'count_to_10',
  title: { en: 'Count to 10', ru: 'Счита́ем до 10' },
  spokenTitle: { en: 'Count to ten', ru: 'Счита́ем до десяти́' },
  iconId: 'ladybug',
  cards: [
    createObjectCountCard({ objectId: 'pear', quantity: 4, distractors: [5, 6] }),
    createObjectCountCard({ objectId: 'car', quantity: 5, distractors: [4, 6] }),
    createObjectCountCard({ objectId: 'ladybug', quantity: 6, distractors: [4, 5] }),
    createObjectCountCard({ objectId: 'apple', quantity: 7, distractors: [6, 8] }),
    createObjectCountCard({ objectId: 'balloon', quantity: 6, distractors: [7, 8] }),
    createObjectCountCard({ objectId: 'chick', quantity: 8, distractors: [6, 7] }),
    createObjectCountCard({ objectId: 'fish', quantity: 7, distractors: [8, 9] }),
    createObjectCountCard({ objectId: 'flower', quantity: 9, distractors: [8, 10] }),
    createObjectCountCard({ objectId: 'mushroom', quantity: 8, distractors: [9, 10] }),
    createObjectCountCard({ objectId: 'star', quantity: 10, distractors: [8, 9] }),
    createObjectCountCard({ objectId: 'butterfly', quantity: 9, distractors: [8, 10] }),
    createObjectCountCard({ objectId: 'strawberry', quantity: 10, distractors: [8, 9] }),
  ],
};
