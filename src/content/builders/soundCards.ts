import type { Localized } from '../../config/languages';
import { getSoundAssetId } from '../assetIds';
import type { CardDefinition } from '../definitions';
import { phrases } from '../phrases';
import type { PictureWordId } from '../words/pictureNames';
import { createOptionFields, createSubjectFields, type PictureChoice } from './cardFields';
import { createPromptFields } from './spokenLines';

export function createListenCard({ wordId }: { wordId: PictureWordId }): CardDefinition {
  return {
    ...createSubjectFields(wordId),
    mode: 'listen',
    soundAsset: getSoundAssetId(wordId),
    prompt: phrases.tapPicture.text,
    promptAudio: phrases.tapPicture.audio,
    options: [],
    correctOptionId: null,
  };
}

function createSoundQuizCard(
  { wordId, distractorIds }: PictureChoice,
  prompt: Localized,
): CardDefinition {
  return {
    ...createSubjectFields(wordId),
    ...createPromptFields(prompt),
    ...createOptionFields(wordId, distractorIds),
    mode: 'soundQuiz',
    soundAsset: getSoundAssetId(wordId),
  };
}

export function createAnimalSoundCard(choice: PictureChoice): CardDefinition {
  return createSoundQuizCard(choice, { en: 'Who makes this sound?', ru: 'Кто так говори́т?' });
}

export function createObjectSoundCard(choice: PictureChoice): CardDefinition {
  return createSoundQuizCard(choice, { en: 'What makes this sound?', ru: 'Что так звучи́т?' });
}
