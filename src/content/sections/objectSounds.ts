import { createObjectSoundCard } from '../builders/soundCards';
import type { SectionDefinition } from '../definitions';

export const objectSounds: SectionDefinition = {
  id: 'object_sounds',
  title: { en: 'Everyday sounds', ru: 'Зву́ки предме́тов' },
  iconId: 'trumpet',
  cards: [
    createObjectSoundCard({ wordId: 'car', distractorIds: ['drum'] }),
    createObjectSoundCard({ wordId: 'telephone', distractorIds: ['guitar'] }),
    createObjectSoundCard({ wordId: 'drum', distractorIds: ['airplane'] }),
    createObjectSoundCard({ wordId: 'steam_train', distractorIds: ['clock'] }),
    createObjectSoundCard({ wordId: 'clock', distractorIds: ['trumpet'] }),
    createObjectSoundCard({ wordId: 'piano', distractorIds: ['helicopter'] }),
    createObjectSoundCard({ wordId: 'fire_engine', distractorIds: ['piano', 'camera'] }),
    createObjectSoundCard({ wordId: 'tap', distractorIds: ['violin', 'car'] }),
    createObjectSoundCard({ wordId: 'guitar', distractorIds: ['clock', 'bus'] }),
    createObjectSoundCard({ wordId: 'airplane', distractorIds: ['drum', 'telephone'] }),
    createObjectSoundCard({ wordId: 'camera', distractorIds: ['flute', 'ship'] }),
    createObjectSoundCard({ wordId: 'trumpet', distractorIds: ['drum', 'piano'] }),
    createObjectSoundCard({ wordId: 'motorcycle', distractorIds: ['steam_train', 'guitar'] }),
    createObjectSoundCard({ wordId: 'mobile_phone', distractorIds: ['tap', 'hammer'] }),
    createObjectSoundCard({ wordId: 'violin', distractorIds: ['trumpet', 'drum'] }),
    createObjectSoundCard({ wordId: 'helicopter', distractorIds: ['ambulance', 'bicycle'] }),
    createObjectSoundCard({ wordId: 'keyboard', distractorIds: ['tap', 'trumpet'] }),
    createObjectSoundCard({ wordId: 'flute', distractorIds: ['guitar', 'drum'] }),
  ],
};
