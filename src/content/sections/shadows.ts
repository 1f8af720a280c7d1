import { createShadowCard } from '../builders/chooseCards';
import type { SectionDefinition } from '../definitions';

export const shadows: SectionDefinition = {
  id: 'shadows',
  title: { en: 'Shadows', ru: 'Те́ни' },
  iconId: 'rabbit_shadow',
  cards: [
    createShadowCard({ wordId: 'rabbit', distractorIds: ['car', 'umbrella'] }),
    createShadowCard({ wordId: 'elephant', distractorIds: ['guitar', 'butterfly'] }),
    createShadowCard({ wordId: 'car', distractorIds: ['giraffe', 'teapot'] }),
    createShadowCard({ wordId: 'butterfly', distractorIds: ['ship', 'horse'] }),
    createShadowCard({ wordId: 'umbrella', distractorIds: ['duck', 'bicycle'] }),
    createShadowCard({ wordId: 'giraffe', distractorIds: ['turtle', 'pig'] }),
    createShadowCard({ wordId: 'airplane', distractorIds: ['bus', 'bicycle'] }),
    createShadowCard({ wordId: 'teapot', distractorIds: ['spoon', 'chair'] }),
    createShadowCard({ wordId: 'turtle', distractorIds: ['rooster', 'kangaroo'] }),
    createShadowCard({ wordId: 'guitar', distractorIds: ['trumpet', 'drum'] }),
    createShadowCard({ wordId: 'rooster', distractorIds: ['cat', 'penguin'] }),
    createShadowCard({ wordId: 'camel', distractorIds: ['elephant', 'giraffe'] }),
  ],
};
