import type { Localized } from '../../config/languages';

export const natureNames = {
  flower: { en: 'Flower', ru: 'Цвето́к' },
  habitat_desert: { en: 'Desert', ru: 'Пусты́ня' },
  habitat_farm: { en: 'Farm', ru: 'Фе́рма' },
  habitat_forest: { en: 'Forest', ru: 'Лес' },
  habitat_ice: { en: 'Ice', ru: 'Льды' },
  habitat_jungle: { en: 'Jungle', ru: 'Джу́нгли' },
  habitat_pond: { en: 'Pond', ru: 'Пруд' },
  habitat_savanna: { en: 'Savanna', ru: 'Сава́нна' },
  habitat_sea: { en: 'Sea', ru: 'Мо́ре' },
  mushroom: { en: 'Mushroom', ru: 'Гриб' },
  rain: { en: 'Rain', ru: 'Дождь' },
  star: { en: 'Star', ru: 'Звезда́' },
  sun: { en: 'Sun', ru: 'Со́лнце' },
  thunder: { en: 'Thunder', ru: 'Гром' },
  wind: { en: 'Wind', ru: 'Ве́тер' },
} satisfies Record<string, Localized>;
