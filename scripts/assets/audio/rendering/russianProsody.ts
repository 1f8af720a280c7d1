const PAUSE_PHONE = 'pau';
const STRESSED_VOWEL_PHONES = ['aa', 'ee', 'ii', 'oo', 'uu', 'yy'];
const VOWEL_PHONES = [...STRESSED_VOWEL_PHONES, 'a', 'ae', 'ay', 'e', 'i', 'o', 'u', 'ur', 'y'];

const MIN_LAST_STRESSED_VOWEL_SECONDS = 0.15;
/** How long before the last stressed vowel the pitch starts to rise. */
const PITCH_RISE_LEAD_SECONDS = 0.06;
/** Praat interpolates between points, so a step is two points this far apart. */
const STEP_SECONDS = 0.001;

export interface Segment {
  phone: string;
  startSeconds: number;
  endSeconds: number;
}

export interface PitchPoint {
  timeSeconds: number;
  /** Relative to the base pitch of the voice. */
  semitones: number;
}

export interface DurationPoint {
  timeSeconds: number;
  factor: number;
}

/** Parses the output of Festival's `utt.save.segs`: one "end time, 100, phone" row per segment. */
export function parseSegments(fileContent: string): Segment[] {
  const segments: Segment[] = [];
  for (const [, endTime, phone = ''] of fileContent.matchAll(/^([\d.]+) \d+ (\w+)$/gm)) {
    const startSeconds = segments.at(-1)?.endSeconds ?? 0;
    segments.push({ phone, startSeconds, endSeconds: Number(endTime) });
  }
  return segments;
}

/** Returns the runs of segments between pauses. */
export function splitPhrases(segments: Segment[]): Segment[][] {
  const phrases: Segment[][] = [[]];
  for (const segment of segments) {
    if (segment.phone === PAUSE_PHONE) {
      phrases.push([]);
    } else {
      phrases.at(-1)?.push(segment);
    }
  }
  return phrases.filter(phrase => phrase.length > 0);
}

interface PhraseAnchors {
  firstSegment: Segment;
  firstStressedVowel: Segment;
  lastStressedVowel: Segment;
  lastVowel: Segment;
}

function findAnchors(phrase: Segment[]): PhraseAnchors {
  const stressedVowels = phrase.filter(({ phone }) => STRESSED_VOWEL_PHONES.includes(phone));
  const firstSegment = phrase[0];
  const firstStressedVowel = stressedVowels[0];
  const lastStressedVowel = stressedVowels.at(-1);
  const lastVowel = phrase.findLast(({ phone }) => VOWEL_PHONES.includes(phone));
  if (!firstSegment || !firstStressedVowel || !lastStressedVowel || !lastVowel) {
    throw new Error(`No stressed vowel in phrase "${phrase.map(({ phone }) => phone).join(' ')}"`);
  }
  return { firstSegment, firstStressedVowel, lastStressedVowel, lastVowel };
}

/** Returns a contour that peaks in the last stressed vowel of `phrase` and then falls. */
export function getPitchPoints(phrase: Segment[]): PitchPoint[] {
  const { firstSegment, firstStressedVowel, lastStressedVowel, lastVowel } = findAnchors(phrase);
  const { startSeconds, endSeconds } = lastStressedVowel;
  const riseStartSeconds = startSeconds - PITCH_RISE_LEAD_SECONDS;
  const firstAccent: PitchPoint[] = [
    { timeSeconds: firstStressedVowel.endSeconds, semitones: 4 },
    { timeSeconds: riseStartSeconds, semitones: 1 },
  ];
  return [
    { timeSeconds: firstSegment.startSeconds, semitones: 1 },
    ...(firstStressedVowel.endSeconds < riseStartSeconds ? firstAccent : []),
    { timeSeconds: startSeconds + (endSeconds - startSeconds) / 3, semitones: 5.5 },
    { timeSeconds: lastVowel.endSeconds, semitones: -4 },
  ];
}

/** Returns the factors that set `phrase` to `speechRate` and lengthen its last stressed vowel. */
export function getDurationPoints(phrase: Segment[], speechRate: number): DurationPoint[] {
  const { startSeconds, endSeconds } = findAnchors(phrase).lastStressedVowel;
  const factor = 1 / speechRate;
  const vowelFactor = Math.max(
    factor,
    MIN_LAST_STRESSED_VOWEL_SECONDS / (endSeconds - startSeconds),
  );
  return [
    { timeSeconds: startSeconds - STEP_SECONDS, factor },
    { timeSeconds: startSeconds, factor: vowelFactor },
    { timeSeconds: endSeconds, factor: vowelFactor },
    { timeSeconds: endSeconds + STEP_SECONDS, factor },
  ];
}
