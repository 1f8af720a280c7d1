import { createColorCard } from '../builders/chooseCards';
import type { SectionDefinition } from '../definitions';

export const colors: SectionDefinition = {
  id: 'colors',
  title: { en: 'Colors', ru: 'Цвета́' },
  iconId: 'palette',
  cards: [
    createColorCard({ wordId: 'color_red', distractorIds: ['color_blue', 'color_yellow'] }),
    createColorCard({ wordId: 'color_yellow', distractorIds: ['color_green', 'color_purple'] }),
    createColorCard({ wordId: 'color_blue', distractorIds: ['color_red', 'color_white'] }),
    createColorCard({ wordId: 'color_green', distractorIds: ['color_yellow', 'color_pink'] }),
    createColorCard({ wordId: 'color_white', distractorIds: ['color_red', 'color_black'] }),
    createColorCard({ wordId: 'color_black', distractorIds: ['color_yellow', 'color_green'] }),
    createColorCard({
      wordId: 'color_orange',
      distractorIds: ['color_blue', 'color_white', 'color_purple'],
    }),
    createColorCard({
      wordId: 'color_pink',
      distractorIds: ['color_green', 'color_yellow', 'color_black'],
    }),
    createColorCard({
      wordId: 'color_purple',
      distractorIds: ['color_orange', 'color_green', 'color_white'],
    }),
    createColorCard({
      wordId: 'color_brown',
      distractorIds: ['color_blue', 'color_yellow', 'color_pink'],
    }),
    createColorCard({
      wordId: 'color_gray',
      distractorIds: ['color_red', 'color_yellow', 'color_purple'],
    }),
    createColorCard({
      wordId: 'color_light_blue',
      distractorIds: ['color_orange', 'color_green', 'color_black'],
    }),
  ],
};
