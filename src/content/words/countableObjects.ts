import type { Localized } from '../../config/languages';
import type { PictureWordId } from './pictureNames';

/** The form that follows "how many" and "more": the English plural, the Russian genitive plural. */
export const countablePlurals = {
  apple: { en: 'apples', ru: 'я́блок' },
  ball: { en: 'balls', ru: 'мяче́й' },
  balloon: { en: 'balloons', ru: 'ша́риков' },
  butterfly: { en: 'butterflies', ru: 'ба́бочек' },
  car: { en: 'cars', ru: 'маши́н' },
  carrot: { en: 'carrots', ru: 'морко́вок' },
  chick: { en: 'chicks', ru: 'цыпля́т' },
  duck: { en: 'ducks', ru: 'у́ток' },
  fish: { en: 'fish', ru: 'ры́бок' },
  flower: { en: 'flowers', ru: 'цвето́чков' },
  ladybug: { en: 'ladybugs', ru: 'бо́жьих коро́вок' },
  mushroom: { en: 'mushrooms', ru: 'грибо́в' },
  orange: { en: 'oranges', ru: 'апельси́нов' },
  pear: { en: 'pears', ru: 'груш' },
  star: { en: 'stars', ru: 'звёздочек' },
  strawberry: { en: 'strawberries', ru: 'я́год' },
} satisfies Partial<Record<PictureWordId, Localized>>;

export type CountableObjectId = keyof typeof countablePlurals;
