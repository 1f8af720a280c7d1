import type { Localized } from '../../config/languages';

export const colorNames = {
  color_black: { en: 'Black', ru: 'Чёрный' },
  color_blue: { en: 'Blue', ru: 'Си́ний' },
  color_brown: { en: 'Brown', ru: 'Кори́чневый' },
  color_gray: { en: 'Gray', ru: 'Се́рый' },
  color_green: { en: 'Green', ru: 'Зелёный' },
  color_light_blue: { en: 'Light blue', ru: 'Голубо́й' },
  color_orange: { en: 'Orange', ru: 'Ора́нжевый' },
  color_pink: { en: 'Pink', ru: 'Ро́зовый' },
  color_purple: { en: 'Purple', ru: 'Фиоле́товый' },
  color_red: { en: 'Red', ru: 'Кра́сный' },
  color_white: { en: 'White', ru: 'Бе́лый' },
  color_yellow: { en: 'Yellow', ru: 'Жёлтый' },
} satisfies Record<string, Localized>;
