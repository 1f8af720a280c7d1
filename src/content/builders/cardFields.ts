import { getPictureAssetId, getWordAudio } from '../assetIds';
import type { Card, QuestionCard } from '../types';
import type { PictureWordId } from '../words/pictureNames';

/** The correct picture and the wrong pictures of a card. */
export interface PictureChoice {
  wordId: PictureWordId;
  distractorIds: PictureWordId[];
}

export interface SubjectFields extends Pick<Card, 'wordId' | 'imageAsset' | 'nameAudio'> {
  idSuffix: string;
  mathFacts: null;
}

/** Returns the fields that follow from the pictured subject `wordId`. */
export function createSubjectFields(wordId: PictureWordId): SubjectFields {
  return {
    idSuffix: wordId,
    wordId,
    imageAsset: getPictureAssetId(wordId),
    nameAudio: getWordAudio(wordId),
    mathFacts: null,
  };
}

/** Lists `correctOptionId` first. Card play shuffles the options. */
export function createOptionFields(
  correctOptionId: string,
  distractorIds: string[],
): Pick<QuestionCard, 'options' | 'correctOptionId'> {
  return { options: [correctOptionId, ...distractorIds], correctOptionId };
}
