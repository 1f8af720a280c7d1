import { createFindCard } from '../builders/chooseCards';
import type { SectionDefinition } from '../definitions';

export const shapes: SectionDefinition = {
  id: 'shapes',
  title: { en: 'Shapes', ru: 'Фигу́ры' },
  iconId: 'gold_star',
  cards: [
    createFindCard({ wordId: 'shape_circle', distractorIds: ['shape_square', 'shape_star'] }),
    createFindCard({ wordId: 'shape_square', distractorIds: ['shape_circle', 'shape_heart'] }),
    createFindCard({ wordId: 'shape_triangle', distractorIds: ['shape_circle', 'shape_cross'] }),
    createFindCard({ wordId: 'shape_star', distractorIds: ['shape_square', 'shape_oval'] }),
    createFindCard({ wordId: 'shape_heart', distractorIds: ['shape_triangle', 'shape_rectangle'] }),
    createFindCard({ wordId: 'shape_oval', distractorIds: ['shape_triangle', 'shape_square'] }),
    createFindCard({
      wordId: 'shape_rectangle',
      distractorIds: ['shape_circle', 'shape_triangle', 'shape_star'],
    }),
    createFindCard({
      wordId: 'shape_diamond',
      distractorIds: ['shape_oval', 'shape_heart', 'shape_cross'],
    }),
    createFindCard({
      wordId: 'shape_cross',
      distractorIds: ['shape_square', 'shape_crescent', 'shape_triangle'],
    }),
    createFindCard({
      wordId: 'shape_crescent',
      distractorIds: ['shape_star', 'shape_diamond', 'shape_rectangle'],
    }),
    createFindCard({
      wordId: 'shape_semicircle',
      distractorIds: ['shape_triangle', 'shape_square', 'shape_heart'],
    }),
    createFindCard({
      wordId: 'shape_hexagon',
      distractorIds: ['shape_triangle', 'shape_rectangle', 'shape_star'],
    }),
  ],
};
