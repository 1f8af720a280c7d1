import { createFindCard } from '../builders/chooseCards';
import type { SectionDefinition } from '../definitions';

export const feelings: SectionDefinition = {
  id: 'feelings',
  title: { en: 'Feelings', ru: 'Эмо́ции' },
  iconId: 'feeling_happy',
  cards: [
    createFindCard({
      wordId: 'feeling_happy',
      distractorIds: ['feeling_sad', 'feeling_angry'],
      prompt: { en: 'Who is happy?', ru: 'Кто ра́дуется?' },
    }),
    createFindCard({
      wordId: 'feeling_sad',
      distractorIds: ['feeling_happy', 'feeling_silly'],
      prompt: { en: 'Who is sad?', ru: 'Кто грусти́т?' },
    }),
    createFindCard({
      wordId: 'feeling_angry',
      distractorIds: ['feeling_happy', 'feeling_surprised'],
      prompt: { en: 'Who is angry?', ru: 'Кто зли́тся?' },
    }),
    createFindCard({
      wordId: 'feeling_surprised',
      distractorIds: ['feeling_angry', 'feeling_calm'],
      prompt: { en: 'Who is surprised?', ru: 'Кто удивля́ется?' },
    }),
    createFindCard({
      wordId: 'feeling_scared',
      distractorIds: ['feeling_happy', 'feeling_loving'],
      prompt: { en: 'Who is scared?', ru: 'Кому́ стра́шно?' },
    }),
    createFindCard({
      wordId: 'feeling_tired',
      distractorIds: ['feeling_silly', 'feeling_angry'],
      prompt: { en: 'Who is tired?', ru: 'Кто уста́л?' },
    }),
    createFindCard({
      wordId: 'feeling_silly',
      distractorIds: ['feeling_sad', 'feeling_angry', 'feeling_scared'],
      prompt: { en: 'Who is being silly?', ru: 'Кто дура́чится?' },
    }),
    createFindCard({
      wordId: 'feeling_loving',
      distractorIds: ['feeling_sad', 'feeling_surprised', 'feeling_angry'],
      prompt: { en: 'Who is full of love?', ru: 'Кто по́лон любви́?' },
    }),
    createFindCard({
      wordId: 'feeling_calm',
      distractorIds: ['feeling_angry', 'feeling_scared', 'feeling_surprised'],
      prompt: { en: 'Who is calm?', ru: 'Кто споко́ен?' },
    }),
    createFindCard({
      wordId: 'feeling_thoughtful',
      distractorIds: ['feeling_happy', 'feeling_scared', 'feeling_silly'],
      prompt: { en: 'Who is thinking?', ru: 'Кто заду́мался?' },
    }),
    createFindCard({
      wordId: 'feeling_shy',
      distractorIds: ['feeling_angry', 'feeling_happy', 'feeling_silly'],
      prompt: { en: 'Who is shy?', ru: 'Кто смуща́ется?' },
    }),
    createFindCard({
      wordId: 'feeling_bored',
      distractorIds: ['feeling_happy', 'feeling_surprised', 'feeling_loving'],
      prompt: { en: 'Who is bored?', ru: 'Кому́ ску́чно?' },
    }),
  ],
};
