import { sample } from 'es-toolkit/array';
import { praiseLines } from '../content/phrases';
import type { SpokenLine } from '../content/types';

/** Returns a function that picks a random praise line, never the same twice in a row. */
export function createPraisePicker(): () => SpokenLine {
  let previousLine: SpokenLine | null = null;
  return () => {
    previousLine = sample(praiseLines.filter(line => line !== previousLine));
    return previousLine;
  };
}
