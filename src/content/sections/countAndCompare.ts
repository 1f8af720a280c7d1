import { createCompareCard, createNextCard, createObjectCountCard } from '../builders/mathCards';
import type { SectionDefinition } from '../definitions';

export const countAndCompare: SectionDefinition = {
  id: 'count_and_compare',
  title: { en: 'Count and compare', ru: 'Счита́й и сра́внивай' },
  iconId: 'count_and_compare',
  cards: [
    createObjectCountCard({ objectId: 'orange', quantity: 3, distractors: [4, 5] }),
    createCompareCard({ objectId: 'apple', a: 1, b: 3 }),
    createNextCard({ lastTerm: 3, step: 1, distractors: [5, 6] }),
    createObjectCountCard({ objectId: 'carrot', quantity: 5, distractors: [4, 6] }),
    createCompareCard({ objectId: 'fish', a: 5, b: 2 }),
    createNextCard({ lastTerm: 4, step: 1, distractors: [3, 4] }),
    createObjectCountCard({ objectId: 'duck', quantity: 6, distractors: [4, 5] }),
    createCompareCard({ objectId: 'star', a: 3, b: 6 }),
    createNextCard({ lastTerm: 5, step: 1, distractors: [7, 8] }),
    createObjectCountCard({ objectId: 'ball', quantity: 7, distractors: [8, 9] }),
    createCompareCard({ objectId: 'car', a: 4, b: 3 }),
    createNextCard({ lastTerm: 6, step: 1, distractors: [6, 8] }),
    createObjectCountCard({ objectId: 'pear', quantity: 8, distractors: [7, 9] }),
    createCompareCard({ objectId: 'ladybug', a: 5, b: 7 }),
    createNextCard({ lastTerm: 8, step: 1, distractors: [8, 10] }),
    createObjectCountCard({ objectId: 'balloon', quantity: 9, distractors: [8, 10] }),
    createCompareCard({ objectId: 'flower', a: 8, b: 6 }),
    createNextCard({ lastTerm: 9, step: 1, distractors: [8, 9] }),
    createObjectCountCard({ objectId: 'chick', quantity: 10, distractors: [8, 9] }),
    createCompareCard({ objectId: 'strawberry', a: 8, b: 9 }),
  ],
};
