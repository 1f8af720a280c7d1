import type { BandId } from '../config/bandThemes';
import type { Localized } from '../config/languages';

/*
 * An image asset id is a path under assets/images without the extension: `pictures/cow`.
 * An audio asset id is a path under assets/audio without the extension: `en/word_cow`, `sounds/cow`.
 * Russian text carries stress marks (U+0301); display it through `getDisplayText`.
 */

/** One narrated word or sentence. */
export interface SpokenLine {
  text: Localized;
  audio: Localized;
}

export interface Word {
  id: string;
  /** Capitalized and without punctuation: "Cow", "Thirteen". */
  name: Localized;
}

export interface Band {
  id: BandId;
  /** The text on the tile: "0+", "10". */
  label: string;
  title: Localized;
  titleAudio: Localized;
  iconAsset: string;
  minAge: number;
  kind: 'age' | 'math';
  order: number;
}

export interface Section {
  id: string;
  bandId: BandId;
  title: Localized;
  titleAudio: Localized;
  iconAsset: string;
  cardIds: string[];
  freeCount: number;
}

interface CardBase {
  id: string;
  sectionId: string;
  /** Zero-based index in the section. */
  order: number;
  /** The card's subject, or the answer of a math card (`number_13`). */
  wordId: string;
  imageAsset: string;
  /** The narration of the word `wordId`. */
  nameAudio: Localized;
  soundAsset: string | null;
  prompt: Localized;
  promptAudio: Localized;
  options: string[];
}

export interface ListenCard extends CardBase {
  mode: 'listen';
  soundAsset: string;
  correctOptionId: null;
  mathFacts: null;
}

/** The options are word ids. */
export interface SoundQuizCard extends CardBase {
  mode: 'soundQuiz';
  soundAsset: string;
  correctOptionId: string;
  mathFacts: null;
}

interface ChooseCardBase extends CardBase {
  mode: 'choose';
  correctOptionId: string;
  mathFacts: null;
}

/**
 * The options are word ids.
 * - `find`: the prompt names the word ("Where is the banana?").
 * - `riddle`: the prompt describes the word ("Who puts out fires?").
 */
export interface PictureChoiceCard extends ChooseCardBase {
  task: 'find' | 'riddle';
}

/** Shows the silhouette `shadowAsset`. The options are word ids. */
export interface ShadowCard extends ChooseCardBase {
  task: 'shadow';
  shadowAsset: string;
}

/**
 * The options are word ids, and `explanation` is spoken after the correct answer.
 * - `habitat`: shows the animal `imageAsset`; the options are habitats.
 * - `oddOneOut`: shows only the options.
 */
export interface ExplainedCard extends ChooseCardBase {
  task: 'habitat' | 'oddOneOut';
  explanation: SpokenLine;
}

/** Shows `imageAsset`. Each option id stands for one letter per language. */
export interface FirstLetterCard extends ChooseCardBase {
  task: 'firstLetter';
  /** `prompt` without the word, whose spelling would give the answer away. */
  displayedPrompt: Localized;
  lettersByOptionId: Record<string, Localized>;
  explanation: SpokenLine;
}

export type ChooseCard = PictureChoiceCard | ShadowCard | ExplainedCard | FirstLetterCard;

/**
 * - `+`, `−`: `a` and `b` are the operands.
 * - `count`: `a` is the quantity and `b` is 0.
 * - `compare`: `a` and `b` are the group sizes and `answer` is the larger.
 * - `next`: `a` is the last term shown and `b` is the step.
 */
export interface MathFacts {
  a: number;
  b: number;
  op: '+' | '−' | 'count' | 'compare' | 'next';
  answer: number;
}

/**
 * How quantities are drawn: as copies of `imageAsset`, as counters in 2×5 grids, or as rods of ten
 * and unit cubes.
 */
export type MathMaterial = 'objects' | 'counters' | 'blocks';

/** The options are decimal numerals; on a `compare` card they are the two group sizes. */
export interface MathCard extends CardBase {
  mode: 'math';
  correctOptionId: string;
  mathFacts: MathFacts;
  material: MathMaterial;
  /** Whether each numeral option shows its quantity as dots. */
  hasOptionDots: boolean;
}

export type QuestionCard = ChooseCard | SoundQuizCard | MathCard;

export type Card = ListenCard | QuestionCard;

export interface Sticker {
  id: string;
  wordId: string;
  imageAsset: string;
  /** Shown in the album until the sticker is earned. */
  silhouetteAsset: string;
  soundAsset: string;
  order: number;
}
