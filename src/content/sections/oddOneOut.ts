import { createOddOneOutCard } from '../builders/chooseCards';
import type { SectionDefinition } from '../definitions';

export const oddOneOut: SectionDefinition = {
  id: 'odd_one_out',
  title: { en: 'Odd one out', ru: 'Найди́ ли́шнее' },
  iconId: 'magnifying_glass',
  cards: [
    createOddOneOutCard({
      wordId: 'car',
      distractorIds: ['apple', 'banana', 'pear'],
      explanation: { en: 'All the others are fruits.', ru: 'На остальны́х карти́нках фру́кты.' },
    }),
    createOddOneOutCard({
      wordId: 'ball',
      distractorIds: ['cat', 'dog', 'cow'],
      explanation: { en: 'All the others are animals.', ru: 'На остальны́х карти́нках живо́тные.' },
    }),
    createOddOneOutCard({
      wordId: 'banana',
      distractorIds: ['car', 'bus', 'truck'],
      explanation: { en: 'All the others are vehicles.', ru: 'На остальны́х карти́нках тра́нспорт.' },
    }),
    createOddOneOutCard({
      wordId: 'carrot',
      distractorIds: ['t_shirt', 'dress', 'jeans'],
      explanation: { en: 'All the others are clothes.', ru: 'На остальны́х карти́нках оде́жда.' },
    }),
    createOddOneOutCard({
      wordId: 'strawberry',
      distractorIds: ['hammer', 'saw', 'screwdriver'],
      explanation: { en: 'All the others are tools.', ru: 'На остальны́х карти́нках инструме́нты.' },
    }),
    createOddOneOutCard({
      wordId: 'umbrella',
      distractorIds: ['drum', 'guitar', 'trumpet'],
      explanation: {
        en: 'All the others are musical instruments.',
        ru: 'На остальны́х карти́нках музыка́льные инструме́нты.',
      },
    }),
    createOddOneOutCard({
      wordId: 'hammer',
      distractorIds: ['cup', 'spoon', 'teapot'],
      explanation: {
        en: 'All the others are for a tea party.',
        ru: 'Всё остально́е ну́жно для чаепи́тия.',
      },
    }),
    createOddOneOutCard({
      wordId: 'ice_cream',
      distractorIds: ['carrot', 'broccoli', 'cucumber'],
      explanation: { en: 'All the others are vegetables.', ru: 'На остальны́х карти́нках о́вощи.' },
    }),
    createOddOneOutCard({
      wordId: 'rabbit',
      distractorIds: ['parrot', 'owl', 'duck'],
      explanation: { en: 'All the others are birds.', ru: 'На остальны́х карти́нках пти́цы.' },
    }),
    createOddOneOutCard({
      wordId: 'horse',
      distractorIds: ['dolphin', 'octopus', 'crab'],
      explanation: { en: 'All the others live in the sea.', ru: 'Все остальны́е живу́т в мо́ре.' },
    }),
    createOddOneOutCard({
      wordId: 'bicycle',
      distractorIds: ['airplane', 'helicopter', 'rocket'],
      explanation: { en: 'All the others can fly.', ru: 'Весь остально́й тра́нспорт лета́ет.' },
    }),
    createOddOneOutCard({
      wordId: 'turtle',
      distractorIds: ['bee', 'butterfly', 'ladybug'],
      explanation: { en: 'All the others are insects.', ru: 'На остальны́х карти́нках насеко́мые.' },
    }),
  ],
};
