import type { Localized } from '../../config/languages';

export const feelingNames = {
  feeling_angry: { en: 'Angry', ru: 'Злость' },
  feeling_bored: { en: 'Bored', ru: 'Ску́ка' },
  feeling_calm: { en: 'Calm', ru: 'Споко́йствие' },
  feeling_happy: { en: 'Happy', ru: 'Ра́дость' },
  feeling_loving: { en: 'Loving', ru: 'Любо́вь' },
  feeling_sad: { en: 'Sad', ru: 'Грусть' },
  feeling_scared: { en: 'Scared', ru: 'Страх' },
  feeling_shy: { en: 'Shy', ru: 'Смуще́ние' },
  feeling_silly: { en: 'Silly', ru: 'Озорство́' },
  feeling_surprised: { en: 'Surprised', ru: 'Удивле́ние' },
  feeling_thoughtful: { en: 'Thoughtful', ru: 'Заду́мчивость' },
  feeling_tired: { en: 'Tired', ru: 'Уста́лость' },
} satisfies Record<string, Localized>;
