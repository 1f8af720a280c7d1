import { createListenCard } from '../builders/soundCards';
import type { SectionDefinition } from '../definitions';

export const soundsAround: SectionDefinition = {
  id: 'sounds_around',
  title: { en: 'Sounds around us', ru: 'Зву́ки вокру́г' },
  iconId: 'rain',
  cards: [
    createListenCard({ wordId: 'songbird' }),
    createListenCard({ wordId: 'telephone' }),
    createListenCard({ wordId: 'rain' }),
    createListenCard({ wordId: 'frog' }),
    createListenCard({ wordId: 'clock' }),
    createListenCard({ wordId: 'lion' }),
    createListenCard({ wordId: 'wind' }),
    createListenCard({ wordId: 'owl' }),
    createListenCard({ wordId: 'door' }),
    createListenCard({ wordId: 'wolf' }),
    createListenCard({ wordId: 'hammer' }),
    createListenCard({ wordId: 'thunder' }),
  ],
};
