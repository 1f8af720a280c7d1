import { createFindCard } from '../builders/chooseCards';
import type { SectionDefinition } from '../definitions';

export const bodyParts: SectionDefinition = {
  id: 'body_parts',
  title: { en: 'Body parts', ru: 'Ча́сти те́ла' },
  iconId: 'ear',
  cards: [
    createFindCard({ wordId: 'nose', distractorIds: ['hand'] }),
    createFindCard({
      wordId: 'eyes',
      distractorIds: ['foot'],
      prompt: { en: 'Where are the eyes?', ru: 'Где глаза́?' },
    }),
    createFindCard({ wordId: 'mouth', distractorIds: ['leg'] }),
    createFindCard({ wordId: 'ear', distractorIds: ['hand'] }),
    createFindCard({ wordId: 'hand', distractorIds: ['eyes'] }),
    createFindCard({ wordId: 'leg', distractorIds: ['mouth'] }),
    createFindCard({ wordId: 'tummy', distractorIds: ['ear'] }),
    createFindCard({ wordId: 'hair', distractorIds: ['foot'] }),
    createFindCard({ wordId: 'tongue', distractorIds: ['nose'] }),
    createFindCard({ wordId: 'finger', distractorIds: ['ear'] }),
    createFindCard({ wordId: 'arm', distractorIds: ['leg'] }),
    createFindCard({ wordId: 'foot', distractorIds: ['hand'] }),
  ],
};
