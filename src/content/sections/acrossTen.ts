import { createMinusCard, createPlusCard } from '../builders/mathCards';
import type { SectionDefinition } from '../definitions';

export const acrossTen: SectionDefinition = {
  id: 'across_ten',
  title: { en: 'Across ten', ru: 'Че́рез деся́ток' },
  iconId: 'across_ten',
  cards: [
    createPlusCard({ a: 9, b: 2, distractors: [10, 12], material: 'counters' }),
    createPlusCard({ a: 9, b: 4, distractors: [14, 15], material: 'counters' }),
    createPlusCard({ a: 8, b: 3, distractors: [5, 10], material: 'counters' }),
    createMinusCard({ a: 11, b: 2, distractors: [8, 10], material: 'counters' }),
    createPlusCard({ a: 7, b: 5, distractors: [2, 11], material: 'counters' }),
    createMinusCard({ a: 12, b: 3, distractors: [10, 15], material: 'counters' }),
    createPlusCard({ a: 8, b: 5, distractors: [3, 12], material: 'counters' }),
    createMinusCard({ a: 11, b: 4, distractors: [6, 8], material: 'counters' }),
    createPlusCard({ a: 9, b: 6, distractors: [16, 17], material: 'counters' }),
    createMinusCard({ a: 13, b: 5, distractors: [5, 7], material: 'counters' }),
    createPlusCard({ a: 6, b: 6, distractors: [11, 13], material: 'counters' }),
    createMinusCard({ a: 14, b: 6, distractors: [7, 9], material: 'counters' }),
    createPlusCard({ a: 7, b: 7, distractors: [4, 13], material: 'counters' }),
    createMinusCard({ a: 12, b: 6, distractors: [7, 8], material: 'counters' }),
    createPlusCard({ a: 8, b: 7, distractors: [14, 16], material: 'counters' }),
    createMinusCard({ a: 13, b: 8, distractors: [6, 8], material: 'counters' }),
    createPlusCard({ a: 7, b: 9, distractors: [17, 18], material: 'counters' }),
    createMinusCard({ a: 15, b: 7, distractors: [6, 7], material: 'counters' }),
    createPlusCard({ a: 9, b: 8, distractors: [7, 18], material: 'counters' }),
    createMinusCard({ a: 16, b: 9, distractors: [8, 9], material: 'counters' }),
  ],
};
