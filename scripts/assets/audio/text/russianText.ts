import { STRESS_MARK } from '../../../../src/content/text';

const VOWELS = /[аеёиоуыэюя]/g;
const MARKED_VOWELS = new RegExp(`([аеиоуыэюя])${STRESS_MARK}`, 'g');
const WORDS = new RegExp(`[а-яё](?:[а-яё-]|${STRESS_MARK})*`, 'g');
const NAMED_LETTERS = new RegExp(`(?<=[Бб]у${STRESS_MARK}кв[а-я]+ )[А-ЯЁ](?![А-Яа-яЁё])`, 'g');

/** A vowel letter is its own name. */
const CONSONANT_NAMES: Partial<Record<string, string>> = {
  Б: 'бэ',
  В: 'вэ',
  Г: 'гэ',
  Д: 'дэ',
  Ж: 'жэ',
  З: 'зэ',
  К: 'ка',
  Л: 'эль',
  М: 'эм',
  Н: 'эн',
  П: 'пэ',
  Р: 'эр',
  С: 'эс',
  Т: 'тэ',
  Ф: 'эф',
  Х: 'ха',
  Ц: 'цэ',
  Ч: 'че',
  Ш: 'ша',
  Щ: 'ща',
};

/** One-syllable prepositions, conjunctions and particles, which carry no stress of their own. */
const CLITICS = new Set([
  'а',
  'без',
  'бы',
  'во',
  'для',
  'до',
  'же',
  'за',
  'и',
  'из',
  'ко',
  'ли',
  'на',
  'над',
  'не',
  'о',
  'об',
  'от',
  'по',
  'под',
  'при',
  'со',
  'у',
]);

/** Phonetic spellings for what Festival mispronounces, applied after the stress is marked. */
const RESPELLINGS: { pattern: RegExp; replacement: string }[] = [
  // Festival has rules for что, кого, сегодня and много, but they do not match across a `+`.
  { pattern: /^чт(?=\+о)/, replacement: 'шт' },
  { pattern: /(?<=.[ое]|^е)г\+о$/, replacement: 'в+о' },
  { pattern: /^сег\+одня/, replacement: 'сев+одня' },
  { pattern: /мн\+ого$/, replacement: 'мн+ога' },
  // Festival's dictionary stresses both vowels of идёт.
  { pattern: /^идёт$/, replacement: 'идь+от' },
  // Vowel reduction before the stress: лягушка, часы.
  { pattern: /(я|(?<=[чщ])а)(?=.*[+ё])/g, replacement: 'е' },
  // Consonant clusters: скучно, овца, пятьдесят, купаться, божьих.
  { pattern: /^ск\+учн/, replacement: 'ск+ушн' },
  { pattern: /вц/, replacement: 'фц' },
  { pattern: /тьдес/, replacement: 'дес' },
  { pattern: /ться$/, replacement: 'ца' },
  { pattern: /ь(?=\+?и)/, replacement: 'ьй' },
];

function getLetterName(letter: string): string {
  const name = CONSONANT_NAMES[letter] ?? letter.toLowerCase();
  if (name.match(VOWELS) === null) {
    throw new Error(`No name is defined for letter "${letter}"`);
  }
  return name.replace(VOWELS, `$&${STRESS_MARK}`);
}

/** Puts `+` before the stressed vowel of `word`. Festival stresses ё without it. */
function markStress(word: string): string {
  if (word.includes(STRESS_MARK) || word.includes('ё')) {
    return word.replace(MARKED_VOWELS, '+$1').replaceAll(STRESS_MARK, '');
  }
  const syllableCount = word.match(VOWELS)?.length ?? 0;
  if (syllableCount > 1) {
    throw new Error(`Russian word "${word}" has ${syllableCount} syllables and no stress mark`);
  }
  return CLITICS.has(word) ? word : word.replace(VOWELS, '+$&');
}

function respellWord(word: string): string {
  return RESPELLINGS.reduce(
    (spelling, { pattern, replacement }) => spelling.replace(pattern, replacement),
    word,
  );
}

/** Converts a line of the narration script to the input of Festival's Russian voice. */
export function convertRussianText(text: string): string {
  const festivalText = text
    .replace(/[«»]/g, '')
    .replace(/\s+[—–]\s+/g, ' ')
    .replaceAll('…', '.')
    .replace(NAMED_LETTERS, getLetterName)
    .toLowerCase()
    .replace(WORDS, word => respellWord(markStress(word)).replaceAll('-', ''));
  const unsupportedCharacter = festivalText.match(/[^а-яё+ .,:;!?]/u)?.[0];
  if (unsupportedCharacter !== undefined) {
    throw new Error(`Unsupported character "${unsupportedCharacter}" in Russian text "${text}"`);
  }
  return festivalText;
}
