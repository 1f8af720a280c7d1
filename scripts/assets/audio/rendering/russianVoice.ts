import { readFile, writeFile } from 'node:fs/promises';
import { FESTIVAL_VOICES, runTool } from '../tools';
import { formatSynthesisCall, quoteString, runFestival, type Utterance } from './festival';
import {
  getDurationPoints,
  getPitchPoints,
  parseSegments,
  splitPhrases,
  type Segment,
} from './russianProsody';

const BASE_PITCH_HZ = 125;
const MIN_PITCH_HZ = 65;
const MAX_PITCH_HZ = 260;
const PITCH_TIME_STEP_SECONDS = 0.01;
/** Festival's segment times differ from its wave by up to about this much. */
const SEGMENT_TOLERANCE_SECONDS = 0.03;

/** Returns the Praat expression that is true while the time `x` is within `phrase`. */
function formatPhraseCondition(phrase: Segment[]): string {
  const startSeconds = Math.min(...phrase.map(segment => segment.startSeconds));
  const endSeconds = Math.max(...phrase.map(segment => segment.endSeconds));
  return `(x > ${startSeconds - SEGMENT_TOLERANCE_SECONDS} and x < ${endSeconds + SEGMENT_TOLERANCE_SECONDS})`;
}

/** Replaces the pitch and timing of Festival's wave, whose pitch jumps where two units join. */
async function applyProsody({ speechRate, wavPath }: Utterance): Promise<void> {
  const segments = parseSegments(await readFile(`${wavPath}.segs`, 'utf8'));
  const phrases = splitPhrases(segments);
  const pitchPoints = phrases.flatMap(getPitchPoints);
  const durationPoints = phrases.flatMap(phrase => getDurationPoints(phrase, speechRate));
  const script = [
    // Overlap-add draws random numbers when it stretches voiceless sounds.
    'random_initializeWithSeedUnsafelyButPredictably (1)',
    `Read from file: "${wavPath}"`,
    // Mutes the voice's pauses, which are recordings too and contain breaths and clicks.
    `Formula: "if ${phrases.map(formatPhraseCondition).join(' or ')} then self else 0 fi"`,
    'duration = Get total duration',
    `manipulation = To Manipulation: ${PITCH_TIME_STEP_SECONDS}, ${MIN_PITCH_HZ}, ${MAX_PITCH_HZ}`,
    'Create PitchTier: "pitch", 0, duration',
    ...pitchPoints.map(
      ({ timeSeconds, semitones }) =>
        `Add point: ${timeSeconds}, ${BASE_PITCH_HZ} * 2 ^ (${semitones} / 12)`,
    ),
    'plusObject: manipulation',
    'Replace pitch tier',
    'Create DurationTier: "duration", 0, duration',
    ...durationPoints.map(({ timeSeconds, factor }) => `Add point: ${timeSeconds}, ${factor}`),
    'plusObject: manipulation',
    'Replace duration tier',
    'selectObject: manipulation',
    'Get resynthesis (overlap-add)',
    'Scale peak: 0.9',
    `Save as WAV file: "${wavPath}"`,
  ];
  const scriptPath = `${wavPath}.praat`;
  await writeFile(scriptPath, script.join('\n'));
  await runTool('praat', ['--no-pref-files', '--run', scriptPath]);
}

/** Festival writes the wave and segment times of `utterances`, and Praat resynthesizes them. */
export async function synthesizeRussian(
  utterances: Utterance[],
  scriptPath: string,
): Promise<void> {
  await runFestival(
    [
      `(voice_${FESTIVAL_VOICES.ru})`,
      ...utterances.flatMap(({ festivalText, wavPath }) => [
        formatSynthesisCall(festivalText),
        `(utt.save.wave utt ${quoteString(wavPath)} 'riff)`,
        `(utt.save.segs utt ${quoteString(`${wavPath}.segs`)})`,
      ]),
    ],
    scriptPath,
  );
  for (const utterance of utterances) {
    await applyProsody(utterance);
  }
}
