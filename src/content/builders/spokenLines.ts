import type { Localized } from '../../config/languages';
import { getClipAudio } from '../assetIds';
import type { Card, SpokenLine } from '../types';

export function createSpokenLine(clipId: string, text: Localized): SpokenLine {
  return { text, audio: getClipAudio(clipId) };
}

/** Derives the clip id from `prompt.en`, so that cards with the same prompt share one clip. */
export function createPromptFields(prompt: Localized): Pick<Card, 'prompt' | 'promptAudio'> {
  const englishWords = prompt.en.toLowerCase().match(/[a-z]+/g) ?? [];
  return { prompt, promptAudio: getClipAudio(`prompt_${englishWords.join('_')}`) };
}
