import { createListenCard } from '../builders/soundCards';
import type { SectionDefinition } from '../definitions';

export const vehicles: SectionDefinition = {
  id: 'vehicles',
  title: { en: 'Vehicles', ru: 'Тра́нспорт' },
  iconId: 'steam_train',
  cards: [
    createListenCard({ wordId: 'car' }),
    createListenCard({ wordId: 'steam_train' }),
    createListenCard({ wordId: 'airplane' }),
    createListenCard({ wordId: 'bus' }),
    createListenCard({ wordId: 'ship' }),
    createListenCard({ wordId: 'fire_engine' }),
    createListenCard({ wordId: 'motorcycle' }),
    createListenCard({ wordId: 'helicopter' }),
    createListenCard({ wordId: 'truck' }),
    createListenCard({ wordId: 'police_car' }),
    createListenCard({ wordId: 'train' }),
    createListenCard({ wordId: 'ambulance' }),
  ],
};
