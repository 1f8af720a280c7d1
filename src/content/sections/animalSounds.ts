import { createAnimalSoundCard } from '../builders/soundCards';
import type { SectionDefinition } from '../definitions';

export const animalSounds: SectionDefinition = {
  id: 'animal_sounds',
  title: { en: 'Animal sounds', ru: 'Голоса́ живо́тных' },
  iconId: 'rooster',
  cards: [
    createAnimalSoundCard({ wordId: 'dog', distractorIds: ['duck'] }),
    createAnimalSoundCard({ wordId: 'cat', distractorIds: ['horse'] }),
    createAnimalSoundCard({ wordId: 'cow', distractorIds: ['rooster'] }),
    createAnimalSoundCard({ wordId: 'rooster', distractorIds: ['dog'] }),
    createAnimalSoundCard({ wordId: 'sheep', distractorIds: ['frog'] }),
    createAnimalSoundCard({ wordId: 'duck', distractorIds: ['cow'] }),
    createAnimalSoundCard({ wordId: 'horse', distractorIds: ['cat', 'hen'] }),
    createAnimalSoundCard({ wordId: 'frog', distractorIds: ['sheep', 'lion'] }),
    createAnimalSoundCard({ wordId: 'pig', distractorIds: ['owl', 'cat'] }),
    createAnimalSoundCard({ wordId: 'owl', distractorIds: ['horse', 'pig'] }),
    createAnimalSoundCard({ wordId: 'lion', distractorIds: ['songbird', 'duck'] }),
    createAnimalSoundCard({ wordId: 'hen', distractorIds: ['wolf', 'cow'] }),
    createAnimalSoundCard({ wordId: 'wolf', distractorIds: ['frog', 'goose'] }),
    createAnimalSoundCard({ wordId: 'crow', distractorIds: ['dog', 'sheep'] }),
  ],
};
