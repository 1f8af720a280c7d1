import { createMinusCard, createPlusCard } from '../builders/mathCards';
import type { SectionDefinition } from '../definitions';

export const plusAndMinus: SectionDefinition = {
  id: 'plus_and_minus',
  title: { en: 'Plus and minus', ru: 'Плюс и ми́нус' },
  iconId: 'plus_and_minus',
  cards: [
    createPlusCard({ a: 1, b: 1, distractors: [1, 3], material: 'objects', objectId: 'apple' }),
    createPlusCard({ a: 2, b: 1, distractors: [1, 2], material: 'objects', objectId: 'duck' }),
    createMinusCard({ a: 3, b: 1, distractors: [3, 4], material: 'objects', objectId: 'balloon' }),
    createPlusCard({ a: 2, b: 2, distractors: [5, 6], material: 'objects', objectId: 'car' }),
    createPlusCard({ a: 3, b: 2, distractors: [4, 6], material: 'objects', objectId: 'chick' }),
    createMinusCard({ a: 4, b: 2, distractors: [1, 3], material: 'objects', objectId: 'orange' }),
    createMinusCard({ a: 5, b: 1, distractors: [2, 3], material: 'objects', objectId: 'pear' }),
    createPlusCard({ a: 4, b: 2, distractors: [4, 5], material: 'objects', objectId: 'fish' }),
    createMinusCard({ a: 5, b: 2, distractors: [4, 7], material: 'objects', objectId: 'car' }),
    createPlusCard({ a: 3, b: 3, distractors: [7, 8], material: 'objects', objectId: 'ladybug' }),
    createMinusCard({ a: 6, b: 2, distractors: [3, 8], material: 'objects', objectId: 'apple' }),
    createPlusCard({ a: 4, b: 3, distractors: [5, 6], material: 'objects', objectId: 'flower' }),
    createMinusCard({ a: 7, b: 4, distractors: [4, 5], material: 'objects', objectId: 'ball' }),
    createPlusCard({ a: 5, b: 3, distractors: [7, 9], material: 'objects', objectId: 'star' }),
    createMinusCard({ a: 8, b: 3, distractors: [3, 4], material: 'objects', objectId: 'chick' }),
    createPlusCard({ a: 4, b: 5, distractors: [8, 10], material: 'objects', objectId: 'mushroom' }),
    createMinusCard({ a: 9, b: 2, distractors: [8, 9], material: 'objects', objectId: 'duck' }),
    createPlusCard({ a: 6, b: 4, distractors: [8, 9], material: 'objects', objectId: 'ball' }),
    createMinusCard({ a: 10, b: 4, distractors: [4, 5], material: 'objects', objectId: 'apple' }),
    createMinusCard({ a: 10, b: 7, distractors: [2, 4], material: 'objects', objectId: 'ladybug' }),
  ],
};
