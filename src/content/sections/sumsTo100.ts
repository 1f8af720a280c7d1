import { createMinusCard, createPlusCard } from '../builders/mathCards';
import type { SectionDefinition } from '../definitions';

export const sumsTo100: SectionDefinition = {
  id: 'sums_to_100',
  title: { en: 'Sums to 100', ru: 'Приме́ры до 100' },
  spokenTitle: { en: 'Sums to one hundred', ru: 'Приме́ры до ста' },
  iconId: 'sums_to_100',
  cards: [
    createPlusCard({ a: 20, b: 10, distractors: [10, 40], material: 'blocks' }),
    createPlusCard({ a: 30, b: 20, distractors: [10, 40], material: 'blocks' }),
    createMinusCard({ a: 40, b: 10, distractors: [40, 50], material: 'blocks' }),
    createPlusCard({ a: 21, b: 3, distractors: [23, 25], material: 'blocks' }),
    createMinusCard({ a: 25, b: 2, distractors: [24, 27], material: 'blocks' }),
    createPlusCard({ a: 34, b: 5, distractors: [29, 38], material: 'blocks' }),
    createMinusCard({ a: 70, b: 30, distractors: [30, 50], material: 'blocks' }),
    createPlusCard({ a: 34, b: 20, distractors: [36, 44], material: 'blocks' }),
    createMinusCard({ a: 38, b: 4, distractors: [35, 42], material: 'blocks' }),
    createMinusCard({ a: 45, b: 10, distractors: [44, 55], material: 'blocks' }),
    createPlusCard({ a: 40, b: 40, distractors: [44, 70, 90], material: 'blocks' }),
    createPlusCard({ a: 52, b: 6, distractors: [46, 56, 57], material: 'blocks' }),
    createMinusCard({ a: 67, b: 5, distractors: [63, 64, 72], material: 'blocks' }),
    createPlusCard({ a: 47, b: 30, distractors: [50, 67, 87], material: 'blocks' }),
    createMinusCard({ a: 56, b: 20, distractors: [46, 54, 76], material: 'blocks' }),
    createPlusCard({ a: 60, b: 8, distractors: [67, 69, 86], material: 'blocks' }),
    createMinusCard({ a: 89, b: 7, distractors: [28, 72, 81], material: 'blocks' }),
    createPlusCard({ a: 50, b: 50, distractors: [50, 55, 90], material: 'blocks' }),
    createMinusCard({ a: 93, b: 40, distractors: [35, 43, 63], material: 'blocks' }),
    createMinusCard({ a: 100, b: 30, distractors: [30, 60, 80], material: 'blocks' }),
  ],
};
