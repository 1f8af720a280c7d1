import { ENGLISH_LEXICON } from '../text/englishText';
import { FESTIVAL_VOICES, runTool } from '../tools';
import { formatSynthesisCall, quoteString, runFestival, type Utterance } from './festival';

/** Widens the pitch range of the voice, which is flat at the default weight of 1. */
const PITCH_VARIANCE_WEIGHT = 3;
/** Keeps the 16-bit output of hts_engine from clipping. */
const GAIN_DB = -9;
/** Breaks only at punctuation. Festival's default model also pauses inside "forty plus forty". */
const PHRASE_BREAK_TREE =
  '((lisp_token_end_punc in ("." "!" "?" "," ":" ";")) ((BB)) ((n.name is 0) ((BB)) ((NB))))';
const PRINT_MODEL_PATH = '(format t "%s" (cadr (assoc_string "-m" hts_engine_params)))';

/** Festival writes the phonetic labels of `utterances`, and hts_engine renders them. */
export async function synthesizeEnglish(
  utterances: Utterance[],
  scriptPath: string,
): Promise<void> {
  const modelPath = await runFestival(
    [
      `(voice_${FESTIVAL_VOICES.en})`,
      "(Parameter.set 'Synth_Method 'None)",
      "(Parameter.set 'Phrase_Method 'cart_tree)",
      `(set! phrase_cart_tree '${PHRASE_BREAK_TREE})`,
      ...ENGLISH_LEXICON.map(
        ({ word, syllables }) => `(lex.add.entry '(${quoteString(word)} nil (${syllables})))`,
      ),
      ...utterances.flatMap(({ festivalText, wavPath }) => [
        formatSynthesisCall(festivalText),
        `(hts_dump_feats utt hts_feats_list ${quoteString(`${wavPath}.lab`)})`,
      ]),
      PRINT_MODEL_PATH,
    ],
    scriptPath,
  );
  for (const { speechRate, wavPath } of utterances) {
    await runTool('hts_engine', [
      ...['-m', modelPath],
      ...['-r', String(speechRate), '-jf', String(PITCH_VARIANCE_WEIGHT), '-g', String(GAIN_DB)],
      ...['-ow', wavPath, `${wavPath}.lab`],
    ]);
  }
}
