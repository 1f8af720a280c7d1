import { createFindCard } from '../builders/chooseCards';
import type { SectionDefinition } from '../definitions';

export const wildAnimals: SectionDefinition = {
  id: 'wild_animals',
  title: { en: 'Wild animals', ru: 'Ди́кие живо́тные' },
  iconId: 'lion',
  cards: [
    createFindCard({ wordId: 'elephant', distractorIds: ['monkey', 'zebra'] }),
    createFindCard({ wordId: 'giraffe', distractorIds: ['lion', 'hedgehog'] }),
    createFindCard({ wordId: 'monkey', distractorIds: ['crocodile', 'elephant'] }),
    createFindCard({ wordId: 'lion', distractorIds: ['hippo', 'deer'] }),
    createFindCard({ wordId: 'hedgehog', distractorIds: ['tiger', 'giraffe'] }),
    createFindCard({ wordId: 'crocodile', distractorIds: ['kangaroo', 'lion'] }),
    createFindCard({ wordId: 'zebra', distractorIds: ['elephant', 'deer', 'monkey'] }),
    createFindCard({ wordId: 'tiger', distractorIds: ['rhino', 'giraffe', 'crocodile'] }),
    createFindCard({ wordId: 'deer', distractorIds: ['hedgehog', 'zebra', 'hippo'] }),
    createFindCard({ wordId: 'hippo', distractorIds: ['tiger', 'crocodile', 'kangaroo'] }),
    createFindCard({ wordId: 'kangaroo', distractorIds: ['monkey', 'deer', 'rhino'] }),
    createFindCard({ wordId: 'rhino', distractorIds: ['elephant', 'zebra', 'lion'] }),
  ],
};
