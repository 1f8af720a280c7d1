import { createCounterCountCard, createNextCard } from '../builders/mathCards';
import type { SectionDefinition } from '../definitions';

export const numbersTo20: SectionDefinition = {
  id: 'numbers_to_20',
  title: { en: 'Numbers to 20', ru: 'Чи́сла до 20' },
  spokenTitle: { en: 'Numbers to twenty', ru: 'Чи́сла до двадцати́' },
  iconId: 'numbers_to_20',
  cards: [
    createCounterCountCard({ quantity: 11, distractors: [12, 13] }),
    createCounterCountCard({ quantity: 13, distractors: [3, 12] }),
    createCounterCountCard({ quantity: 12, distractors: [11, 13] }),
    createNextCard({ lastTerm: 6, step: 2, distractors: [7, 10] }),
    createCounterCountCard({ quantity: 15, distractors: [14, 16] }),
    createNextCard({ lastTerm: 8, step: 2, distractors: [11, 12] }),
    createCounterCountCard({ quantity: 14, distractors: [15, 16] }),
    createNextCard({ lastTerm: 12, step: 1, distractors: [14, 15] }),
    createNextCard({ lastTerm: 10, step: 2, distractors: [10, 11] }),
    createCounterCountCard({ quantity: 16, distractors: [6, 15] }),
    createNextCard({ lastTerm: 12, step: 2, distractors: [13, 16] }),
    createCounterCountCard({ quantity: 18, distractors: [17, 19] }),
    createNextCard({ lastTerm: 15, step: 1, distractors: [17, 18] }),
    createCounterCountCard({ quantity: 17, distractors: [18, 19] }),
    createNextCard({ lastTerm: 14, step: 2, distractors: [17, 18] }),
    createCounterCountCard({ quantity: 20, distractors: [10, 19] }),
    createNextCard({ lastTerm: 18, step: 1, distractors: [18, 20] }),
    createNextCard({ lastTerm: 16, step: 2, distractors: [17, 20] }),
    createCounterCountCard({ quantity: 19, distractors: [9, 18] }),
    createNextCard({ lastTerm: 18, step: 2, distractors: [18, 19] }),
  ],
};
