import type { Localized } from '../../config/languages';

/** Count along speaks every number from 1 to this value. */
const MAX_COUNT_ALONG_VALUE = 20;

export const countAlongValues: number[] = Array.from(
  { length: MAX_COUNT_ALONG_VALUE },
  (_, index) => index + 1,
);

const simpleNumerals: Partial<Record<number, Localized>> = {
  1: { en: 'one', ru: 'оди́н' },
  2: { en: 'two', ru: 'два' },
  3: { en: 'three', ru: 'три' },
  4: { en: 'four', ru: 'четы́ре' },
  5: { en: 'five', ru: 'пять' },
  6: { en: 'six', ru: 'шесть' },
  7: { en: 'seven', ru: 'семь' },
  8: { en: 'eight', ru: 'во́семь' },
  9: { en: 'nine', ru: 'де́вять' },
  10: { en: 'ten', ru: 'де́сять' },
  11: { en: 'eleven', ru: 'оди́ннадцать' },
  12: { en: 'twelve', ru: 'двена́дцать' },
  13: { en: 'thirteen', ru: 'трина́дцать' },
  14: { en: 'fourteen', ru: 'четы́рнадцать' },
  15: { en: 'fifteen', ru: 'пятна́дцать' },
  16: { en: 'sixteen', ru: 'шестна́дцать' },
  17: { en: 'seventeen', ru: 'семна́дцать' },
  18: { en: 'eighteen', ru: 'восемна́дцать' },
  19: { en: 'nineteen', ru: 'девятна́дцать' },
  20: { en: 'twenty', ru: 'два́дцать' },
  30: { en: 'thirty', ru: 'три́дцать' },
  40: { en: 'forty', ru: 'со́рок' },
  50: { en: 'fifty', ru: 'пятьдеся́т' },
  60: { en: 'sixty', ru: 'шестьдеся́т' },
  70: { en: 'seventy', ru: 'се́мьдесят' },
  80: { en: 'eighty', ru: 'во́семьдесят' },
  90: { en: 'ninety', ru: 'девяно́сто' },
  100: { en: 'one hundred', ru: 'сто' },
};

/** Returns `value`, an integer from 1 to 100, in lowercase words. */
export function spellNumber(value: number): Localized {
  const simpleNumeral = simpleNumerals[value];
  if (simpleNumeral !== undefined) {
    return simpleNumeral;
  }
  const tens = simpleNumerals[value - (value % 10)];
  const ones = simpleNumerals[value % 10];
  if (value > 100 || tens === undefined || ones === undefined) {
    throw new Error(`value must be an integer from 1 to 100, received ${value}`);
  }
  return { en: `${tens.en}-${ones.en}`, ru: `${tens.ru} ${ones.ru}` };
}
