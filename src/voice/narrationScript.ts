import type { Localized } from '../config/languages';
import { getClipId, getNumberWordId, getTitleAudio, getWordAudio } from '../content/assetIds';
import { bandDefinitions } from '../content/bandDefinitions';
import { cards } from '../content/catalog';
import type { TitledDefinition } from '../content/definitions';
import { getWord } from '../content/lookup';
import { phrases, praiseLines } from '../content/phrases';
import type { Card, SpokenLine } from '../content/types';
import { countAlongValues } from '../content/words/numbers';

export interface NarrationLine {
  clipId: string;
  text: Localized;
}

function getTitleLine({ id, title, spokenTitle }: TitledDefinition): SpokenLine {
  return { text: spokenTitle ?? title, audio: getTitleAudio(id) };
}

function getWordLine(wordId: string): SpokenLine {
  return { text: getWord(wordId).name, audio: getWordAudio(wordId) };
}

function getCardLines(card: Card): SpokenLine[] {
  const lines = [{ text: card.prompt, audio: card.promptAudio }, getWordLine(card.wordId)];
  return 'explanation' in card ? [...lines, card.explanation] : lines;
}

const spokenLines: SpokenLine[] = [
  ...Object.values(phrases),
  ...praiseLines,
  ...bandDefinitions.flatMap(band => [band, ...band.sections]).map(getTitleLine),
  ...countAlongValues.map(getNumberWordId).map(getWordLine),
  ...cards.flatMap(getCardLines),
];

const textsByClipId = new Map(spokenLines.map(line => [getClipId(line.audio), line.text]));

/** Every line that the app can speak, each clip once. Only scripts and tests import it. */
export const narrationLines: NarrationLine[] = Array.from(textsByClipId, ([clipId, text]) => ({
  clipId,
  text,
}));
