import { createBlockCountCard, createNextCard } from '../builders/mathCards';
import type { SectionDefinition } from '../definitions';

export const tensAndOnes: SectionDefinition = {
  id: 'tens_and_ones',
  title: { en: 'Tens and ones', ru: 'Деся́тки и едини́цы' },
  iconId: 'tens_and_ones',
  cards: [
    createBlockCountCard({ quantity: 20, distractors: [10, 30] }),
    createBlockCountCard({ quantity: 23, distractors: [32, 33] }),
    createNextCard({ lastTerm: 30, step: 10, distractors: [31, 50] }),
    createBlockCountCard({ quantity: 31, distractors: [13, 21] }),
    createBlockCountCard({ quantity: 35, distractors: [45, 53] }),
    createNextCard({ lastTerm: 40, step: 10, distractors: [51, 60] }),
    createBlockCountCard({ quantity: 42, distractors: [24, 32] }),
    createBlockCountCard({ quantity: 46, distractors: [36, 64] }),
    createNextCard({ lastTerm: 50, step: 10, distractors: [50, 51] }),
    createBlockCountCard({ quantity: 50, distractors: [40, 60] }),
    createBlockCountCard({ quantity: 54, distractors: [44, 45] }),
    createNextCard({ lastTerm: 60, step: 10, distractors: [61, 80] }),
    createBlockCountCard({ quantity: 67, distractors: [68, 76] }),
    createNextCard({ lastTerm: 70, step: 10, distractors: [81, 90] }),
    createBlockCountCard({ quantity: 72, distractors: [27, 62] }),
    createBlockCountCard({ quantity: 78, distractors: [79, 87] }),
    createNextCard({ lastTerm: 80, step: 10, distractors: [91, 100] }),
    createBlockCountCard({ quantity: 85, distractors: [58, 86] }),
    createBlockCountCard({ quantity: 96, distractors: [69, 86] }),
    createNextCard({ lastTerm: 90, step: 10, distractors: [90, 91] }),
  ],
};
