export interface LexiconEntry {
  word: string;
  /** Festival's syllable list: the phones of each syllable, then 1 if it is stressed. */
  syllables: string;
}

/** Festival reads a lone "A" as the article, so the letter has a lexicon entry of its own. */
const LETTER_A_WORD = 'lettera';

/** The words that Festival's dictionary or letter-to-sound rules mispronounce. */
export const ENGLISH_LEXICON: LexiconEntry[] = [
  { word: LETTER_A_WORD, syllables: '((ey) 1)' },
  { word: 'an', syllables: '((ax n) 0)' },
  { word: 'firefighter', syllables: '((f ay) 1) ((er) 0) ((f ay) 1) ((t er) 0)' },
  { word: 'into', syllables: '((ih n) 1) ((t uw) 0)' },
  { word: 'live', syllables: '((l ih v) 1)' },
  { word: 'lives', syllables: '((l ih v z) 1)' },
  { word: 'rhino', syllables: '((r ay) 1) ((n ow) 0)' },
  { word: 'semicircle', syllables: '((s eh) 1) ((m iy) 0) ((s er) 1) ((k ax l) 0)' },
  { word: 'shadow', syllables: '((sh ae) 1) ((d ow) 0)' },
  { word: 'shadows', syllables: '((sh ae) 1) ((d ow z) 0)' },
  { word: 'tomorrow', syllables: '((t ax) 0) ((m aa) 1) ((r ow) 0)' },
  { word: 'tuki', syllables: '((t uw) 1) ((k iy) 0)' },
  { word: 'vehicles', syllables: '((v iy) 1) ((ih) 0) ((k ax l z) 0)' },
  { word: 'wind', syllables: '((w ih n d) 1)' },
];

/** Converts a line of the narration script to the input of Festival's English voice. */
export function convertEnglishText(text: string): string {
  const festivalText = text
    .replaceAll('’', "'")
    .replaceAll('…', '.')
    // Festival takes "Sun." for an abbreviation and does not pause after it.
    .replaceAll('. ', '! ')
    .replace(/["“”]/g, '')
    .replace(/\s*[—–]\s*/g, ', ')
    .replace(/(?<=\b[Ll]etter )A\b/g, LETTER_A_WORD);
  const unsupportedCharacter = festivalText.match(/[^a-z' .,:;!?-]/iu)?.[0];
  if (unsupportedCharacter !== undefined) {
    throw new Error(`Unsupported character "${unsupportedCharacter}" in English text "${text}"`);
  }
  return festivalText;
}
