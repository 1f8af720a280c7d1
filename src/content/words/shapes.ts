import type { Localized } from '../../config/languages';

export const shapeNames = {
  shape_circle: { en: 'Circle', ru: 'Круг' },
  shape_crescent: { en: 'Crescent', ru: 'Полуме́сяц' },
  shape_cross: { en: 'Cross', ru: 'Кре́стик' },
  shape_diamond: { en: 'Diamond', ru: 'Ромб' },
  shape_heart: { en: 'Heart', ru: 'Серде́чко' },
  shape_hexagon: { en: 'Hexagon', ru: 'Шестиуго́льник' },
  shape_oval: { en: 'Oval', ru: 'Ова́л' },
  shape_rectangle: { en: 'Rectangle', ru: 'Прямоуго́льник' },
  shape_semicircle: { en: 'Semicircle', ru: 'Полукру́г' },
  shape_square: { en: 'Square', ru: 'Квадра́т' },
  shape_star: { en: 'Star', ru: 'Звезда́' },
  shape_triangle: { en: 'Triangle', ru: 'Треуго́льник' },
} satisfies Record<string, Localized>;
