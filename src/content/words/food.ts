import type { Localized } from '../../config/languages';

export const foodNames = {
  apple: { en: 'Apple', ru: 'Я́блоко' },
  banana: { en: 'Banana', ru: 'Бана́н' },
  broccoli: { en: 'Broccoli', ru: 'Бро́кколи' },
  carrot: { en: 'Carrot', ru: 'Морко́вка' },
  cherries: { en: 'Cherries', ru: 'Ви́шни' },
  cucumber: { en: 'Cucumber', ru: 'Огуре́ц' },
  grapes: { en: 'Grapes', ru: 'Виногра́д' },
  ice_cream: { en: 'Ice cream', ru: 'Моро́женое' },
  kiwi: { en: 'Kiwi', ru: 'Ки́ви' },
  lemon: { en: 'Lemon', ru: 'Лимо́н' },
  orange: { en: 'Orange', ru: 'Апельси́н' },
  peach: { en: 'Peach', ru: 'Пе́рсик' },
  pear: { en: 'Pear', ru: 'Гру́ша' },
  pineapple: { en: 'Pineapple', ru: 'Анана́с' },
  strawberry: { en: 'Strawberry', ru: 'Клубни́ка' },
  watermelon: { en: 'Watermelon', ru: 'Арбу́з' },
} satisfies Record<string, Localized>;
