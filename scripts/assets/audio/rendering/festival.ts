import { writeFile } from 'node:fs/promises';
import { runTool } from '../tools';

export interface Utterance {
  /** The line, converted for the voice. */
  festivalText: string;
  /** A factor of the voice's natural speed. */
  speechRate: number;
  /** The synthesizer writes the speech here, and its temporary files beside it. */
  wavPath: string;
}

/** Returns `value` as a Scheme string literal. */
export function quoteString(value: string): string {
  return JSON.stringify(value);
}

/** Returns the Scheme expression that synthesizes `festivalText` into the variable `utt`. */
export function formatSynthesisCall(festivalText: string): string {
  return `(set! utt (utt.synth (Utterance Text ${quoteString(festivalText)})))`;
}

/** Writes `expressions` to `scriptPath`, evaluates them in one process and returns its output. */
export async function runFestival(expressions: string[], scriptPath: string): Promise<string> {
  await writeFile(scriptPath, expressions.join('\n'));
  const { stdout } = await runTool('festival', ['--batch', scriptPath]);
  return stdout.toString();
}
