import type { Localized } from '../../config/languages';

export const bodyPartNames = {
  arm: { en: 'Arm', ru: 'Рука́' },
  ear: { en: 'Ear', ru: 'У́хо' },
  eyes: { en: 'Eyes', ru: 'Глаза́' },
  finger: { en: 'Finger', ru: 'Па́лец' },
  foot: { en: 'Foot', ru: 'Стопа́' },
  hair: { en: 'Hair', ru: 'Во́лосы' },
  hand: { en: 'Hand', ru: 'Ладо́шка' },
  leg: { en: 'Leg', ru: 'Нога́' },
  mouth: { en: 'Mouth', ru: 'Рот' },
  nose: { en: 'Nose', ru: 'Нос' },
  tongue: { en: 'Tongue', ru: 'Язы́к' },
  tummy: { en: 'Tummy', ru: 'Живо́т' },
} satisfies Record<string, Localized>;
