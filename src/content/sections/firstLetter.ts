import { createFirstLetterCard } from '../builders/chooseCards';
import type { SectionDefinition } from '../definitions';

export const firstLetter: SectionDefinition = {
  id: 'first_letter',
  title: { en: 'First letter', ru: 'Пе́рвая бу́ква' },
  iconId: 'letters',
  cards: [
    createFirstLetterCard({
      wordId: 'ball',
      letter: { en: 'B', ru: 'М' },
      distractorLetters: [
        { en: 'O', ru: 'У' },
        { en: 'N', ru: 'С' },
      ],
    }),
    createFirstLetterCard({
      wordId: 'sun',
      letter: { en: 'S', ru: 'С' },
      distractorLetters: [
        { en: 'M', ru: 'М' },
        { en: 'L', ru: 'Б' },
      ],
    }),
    createFirstLetterCard({
      wordId: 'house',
      letter: { en: 'H', ru: 'Д' },
      distractorLetters: [
        { en: 'T', ru: 'Ш' },
        { en: 'F', ru: 'У' },
      ],
    }),
    createFirstLetterCard({
      wordId: 'cat',
      letter: { en: 'C', ru: 'К' },
      distractorLetters: [
        { en: 'Z', ru: 'Р' },
        { en: 'U', ru: 'У' },
      ],
    }),
    createFirstLetterCard({
      wordId: 'fish',
      letter: { en: 'F', ru: 'Р' },
      distractorLetters: [
        { en: 'L', ru: 'Н' },
        { en: 'O', ru: 'У' },
      ],
    }),
    createFirstLetterCard({
      wordId: 'nose',
      letter: { en: 'N', ru: 'Н' },
      distractorLetters: [
        { en: 'K', ru: 'Ж' },
        { en: 'T', ru: 'У' },
      ],
    }),
    createFirstLetterCard({
      wordId: 'lemon',
      letter: { en: 'L', ru: 'Л' },
      distractorLetters: [
        { en: 'K', ru: 'Б' },
        { en: 'P', ru: 'Ш' },
      ],
    }),
    createFirstLetterCard({
      wordId: 'tiger',
      letter: { en: 'T', ru: 'Т' },
      distractorLetters: [
        { en: 'O', ru: 'М' },
        { en: 'S', ru: 'А' },
      ],
    }),
    createFirstLetterCard({
      wordId: 'penguin',
      letter: { en: 'P', ru: 'П' },
      distractorLetters: [
        { en: 'L', ru: 'Р' },
        { en: 'U', ru: 'Ж' },
      ],
    }),
    createFirstLetterCard({
      wordId: 'guitar',
      letter: { en: 'G', ru: 'Г' },
      distractorLetters: [
        { en: 'S', ru: 'Л' },
        { en: 'N', ru: 'Р' },
      ],
    }),
    createFirstLetterCard({
      wordId: 'watermelon',
      letter: { en: 'W', ru: 'А' },
      distractorLetters: [
        { en: 'T', ru: 'Н' },
        { en: 'K', ru: 'Ш' },
      ],
    }),
    createFirstLetterCard({
      wordId: 'umbrella',
      letter: { en: 'U', ru: 'З' },
      distractorLetters: [
        { en: 'F', ru: 'К' },
        { en: 'T', ru: 'Б' },
      ],
    }),
  ],
};
