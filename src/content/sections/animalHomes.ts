import { createHabitatCard } from '../builders/chooseCards';
import type { SectionDefinition } from '../definitions';

export const animalHomes: SectionDefinition = {
  id: 'animal_homes',
  title: { en: 'Animal homes', ru: 'Кто где живёт?' },
  iconId: 'penguin',
  cards: [
    createHabitatCard({
      wordId: 'cow',
      habitatId: 'habitat_farm',
      distractorIds: ['habitat_sea', 'habitat_ice'],
    }),
    createHabitatCard({
      wordId: 'dolphin',
      habitatId: 'habitat_sea',
      distractorIds: ['habitat_forest', 'habitat_desert'],
    }),
    createHabitatCard({
      wordId: 'hedgehog',
      habitatId: 'habitat_forest',
      distractorIds: ['habitat_sea', 'habitat_ice'],
    }),
    createHabitatCard({
      wordId: 'frog',
      habitatId: 'habitat_pond',
      distractorIds: ['habitat_ice', 'habitat_desert'],
    }),
    createHabitatCard({
      wordId: 'pig',
      habitatId: 'habitat_farm',
      distractorIds: ['habitat_desert', 'habitat_sea'],
    }),
    createHabitatCard({
      wordId: 'penguin',
      habitatId: 'habitat_ice',
      distractorIds: ['habitat_jungle', 'habitat_farm'],
    }),
    createHabitatCard({
      wordId: 'monkey',
      habitatId: 'habitat_jungle',
      distractorIds: ['habitat_ice', 'habitat_sea'],
    }),
    createHabitatCard({
      wordId: 'camel',
      habitatId: 'habitat_desert',
      distractorIds: ['habitat_sea', 'habitat_jungle'],
    }),
    createHabitatCard({
      wordId: 'deer',
      habitatId: 'habitat_forest',
      distractorIds: ['habitat_sea', 'habitat_desert'],
    }),
    createHabitatCard({
      wordId: 'giraffe',
      habitatId: 'habitat_savanna',
      distractorIds: ['habitat_ice', 'habitat_sea'],
    }),
    createHabitatCard({
      wordId: 'octopus',
      habitatId: 'habitat_sea',
      distractorIds: ['habitat_farm', 'habitat_savanna'],
    }),
    createHabitatCard({
      wordId: 'zebra',
      habitatId: 'habitat_savanna',
      distractorIds: ['habitat_pond', 'habitat_ice'],
    }),
  ],
};
