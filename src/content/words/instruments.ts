import type { Localized } from '../../config/languages';

export const instrumentNames = {
  accordion: { en: 'Accordion', ru: 'Аккордео́н' },
  drum: { en: 'Drum', ru: 'Бараба́н' },
  flute: { en: 'Flute', ru: 'Фле́йта' },
  guitar: { en: 'Guitar', ru: 'Гита́ра' },
  maracas: { en: 'Maracas', ru: 'Мара́касы' },
  piano: { en: 'Piano', ru: 'Пиани́но' },
  saxophone: { en: 'Saxophone', ru: 'Саксофо́н' },
  trumpet: { en: 'Trumpet', ru: 'Труба́' },
  violin: { en: 'Violin', ru: 'Скри́пка' },
} satisfies Record<string, Localized>;
