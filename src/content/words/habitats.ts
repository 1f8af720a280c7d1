import type { Localized } from '../../config/languages';
import type { PictureWordId } from './pictureNames';

/** The prepositional phrase that follows "lives", by habitat word id. */
export const habitatLocations = {
  habitat_desert: { en: 'in the desert', ru: 'в пусты́не' },
  habitat_farm: { en: 'on the farm', ru: 'на фе́рме' },
  habitat_forest: { en: 'in the forest', ru: 'в лесу́' },
  habitat_ice: { en: 'on the ice', ru: 'среди́ льдов' },
  habitat_jungle: { en: 'in the jungle', ru: 'в джу́нглях' },
  habitat_pond: { en: 'in the pond', ru: 'в пруду́' },
  habitat_savanna: { en: 'on the savanna', ru: 'в сава́нне' },
  habitat_sea: { en: 'in the sea', ru: 'в мо́ре' },
} satisfies Partial<Record<PictureWordId, Localized>>;

export type HabitatId = keyof typeof habitatLocations;
