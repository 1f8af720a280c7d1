import type { Localized } from '../../config/languages';
import { getShadowAssetId } from '../assetIds';
import type { CardDefinition } from '../definitions';
import { type HabitatId, habitatLocations } from '../words/habitats';
import { pictureNames, type PictureWordId } from '../words/pictureNames';
import {
  createOptionFields,
  createSubjectFields,
  type PictureChoice,
  type SubjectFields,
} from './cardFields';
import { createPromptFields, createSpokenLine } from './spokenLines';

interface FindCardInput extends PictureChoice {
  /** Replaces "Where is the …?", for a plural or an adjective. */
  prompt?: Localized;
}

interface RiddleCardInput extends PictureChoice {
  prompt: Localized;
}

interface HabitatCardInput {
  wordId: PictureWordId;
  habitatId: HabitatId;
  distractorIds: HabitatId[];
}

interface OddOneOutCardInput extends PictureChoice {
  explanation: Localized;
}

interface FirstLetterCardInput {
  wordId: PictureWordId;
  letter: Localized;
  distractorLetters: Localized[];
}

interface ChooseFields extends SubjectFields {
  mode: 'choose';
  soundAsset: null;
}

function createChooseFields(wordId: PictureWordId): ChooseFields {
  return { ...createSubjectFields(wordId), mode: 'choose', soundAsset: null };
}

function getLowercaseName(wordId: PictureWordId): Localized {
  const name = pictureNames[wordId];
  return { en: name.en.toLowerCase(), ru: name.ru.toLowerCase() };
}

function getLetterOptionId(letter: Localized): string {
  return `letter_${letter.en.toLowerCase()}`;
}

export function createFindCard({ wordId, distractorIds, prompt }: FindCardInput): CardDefinition {
  const name = getLowercaseName(wordId);
  return {
    ...createChooseFields(wordId),
    ...createPromptFields(prompt ?? { en: `Where is the ${name.en}?`, ru: `Где ${name.ru}?` }),
    ...createOptionFields(wordId, distractorIds),
    task: 'find',
  };
}

export function createColorCard(choice: PictureChoice): CardDefinition {
  const name = getLowercaseName(choice.wordId);
  return createFindCard({
    ...choice,
    prompt: { en: `Which one is ${name.en}?`, ru: `Где ${name.ru} цвет?` },
  });
}

export function createRiddleCard({
  wordId,
  distractorIds,
  prompt,
}: RiddleCardInput): CardDefinition {
  return {
    ...createChooseFields(wordId),
    ...createPromptFields(prompt),
    ...createOptionFields(wordId, distractorIds),
    task: 'riddle',
  };
}

export function createShadowCard({ wordId, distractorIds }: PictureChoice): CardDefinition {
  return {
    ...createChooseFields(wordId),
    ...createPromptFields({ en: 'Whose shadow is this?', ru: 'Чья э́то тень?' }),
    ...createOptionFields(wordId, distractorIds),
    task: 'shadow',
    shadowAsset: getShadowAssetId(wordId),
  };
}

export function createHabitatCard({
  wordId,
  habitatId,
  distractorIds,
}: HabitatCardInput): CardDefinition {
  const name = getLowercaseName(wordId);
  const location = habitatLocations[habitatId];
  return {
    ...createChooseFields(wordId),
    ...createPromptFields({ en: `Where does the ${name.en} live?`, ru: `Где живёт ${name.ru}?` }),
    ...createOptionFields(habitatId, distractorIds),
    task: 'habitat',
    explanation: createSpokenLine(`explanation_habitat_${wordId}`, {
      en: `The ${name.en} lives ${location.en}.`,
      ru: `${pictureNames[wordId].ru} живёт ${location.ru}.`,
    }),
  };
}

export function createOddOneOutCard({
  wordId,
  distractorIds,
  explanation,
}: OddOneOutCardInput): CardDefinition {
  return {
    ...createChooseFields(wordId),
    ...createPromptFields({ en: 'Which one does not belong?', ru: 'Кака́я карти́нка ли́шняя?' }),
    ...createOptionFields(wordId, distractorIds),
    task: 'oddOneOut',
    explanation: createSpokenLine(`explanation_odd_one_out_${wordId}`, explanation),
  };
}

export function createFirstLetterCard({
  wordId,
  letter,
  distractorLetters,
}: FirstLetterCardInput): CardDefinition {
  const question = {
    en: 'What letter does it start with?',
    ru: 'Кака́я пе́рвая бу́ква в э́том сло́ве?',
  };
  const name = pictureNames[wordId];
  return {
    ...createChooseFields(wordId),
    ...createPromptFields({
      en: `${name.en}. ${question.en}`,
      ru: `${name.ru}. ${question.ru}`,
    }),
    ...createOptionFields(getLetterOptionId(letter), distractorLetters.map(getLetterOptionId)),
    task: 'firstLetter',
    displayedPrompt: question,
    lettersByOptionId: Object.fromEntries(
      [letter, ...distractorLetters].map(option => [getLetterOptionId(option), option]),
    ),
    explanation: createSpokenLine(`explanation_first_letter_${wordId}`, {
      en: `${name.en} starts with the letter ${letter.en}.`,
      ru: `Сло́во ${name.ru.toLowerCase()} начина́ется на бу́кву ${letter.ru}.`,
    }),
  };
}
