import type { Localized } from '../../config/languages';

export const jobNames = {
  artist: { en: 'Artist', ru: 'Худо́жник' },
  astronaut: { en: 'Astronaut', ru: 'Космона́вт' },
  builder: { en: 'Builder', ru: 'Строи́тель' },
  cook: { en: 'Cook', ru: 'По́вар' },
  doctor: { en: 'Doctor', ru: 'Врач' },
  farmer: { en: 'Farmer', ru: 'Фе́рмер' },
  firefighter: { en: 'Firefighter', ru: 'Пожа́рный' },
  mechanic: { en: 'Mechanic', ru: 'Меха́ник' },
  pilot: { en: 'Pilot', ru: 'Лётчик' },
  police_officer: { en: 'Police officer', ru: 'Полице́йский' },
  singer: { en: 'Singer', ru: 'Певе́ц' },
  teacher: { en: 'Teacher', ru: 'Учи́тель' },
} satisfies Record<string, Localized>;
