import type { Localized } from '../../config/languages';
import { getNumberWordId, getPictureAssetId, getWordAudio } from '../assetIds';
import type { CardDefinition } from '../definitions';
import type { MathCard, MathFacts } from '../types';
import { type CountableObjectId, countablePlurals } from '../words/countableObjects';
import { spellNumber } from '../words/numbers';
import { createOptionFields } from './cardFields';
import { createPromptFields } from './spokenLines';

type MaterialInput =
  { material: 'objects'; objectId: CountableObjectId } | { material: 'counters' | 'blocks' };

type MathCardInput = MaterialInput & {
  idSuffix: string;
  mathFacts: MathFacts;
  prompt: Localized;
  distractors: number[];
};

type ArithmeticCardInput = MaterialInput & { a: number; b: number; distractors: number[] };

interface CountCardInput {
  quantity: number;
  distractors: number[];
}

interface ObjectCountCardInput extends CountCardInput {
  objectId: CountableObjectId;
}

interface CompareCardInput {
  objectId: CountableObjectId;
  a: number;
  b: number;
}

interface NextCardInput {
  lastTerm: number;
  step: keyof typeof nextPromptsByStep;
  distractors: number[];
}

const nextPromptsByStep = {
  1: { en: 'What number comes next?', ru: 'Како́е число́ идёт да́льше?' },
  2: { en: 'Count by twos. What comes next?', ru: 'Счита́й дво́йками. Како́е число́ да́льше?' },
  10: { en: 'Count by tens. What comes next?', ru: 'Счита́й деся́тками. Како́е число́ да́льше?' },
} satisfies Record<number, Localized>;

function createMathCard(input: MathCardInput): CardDefinition<MathCard> {
  const { idSuffix, mathFacts, material, prompt, distractors } = input;
  const wordId = getNumberWordId(mathFacts.answer);
  return {
    ...createPromptFields(prompt),
    ...createOptionFields(String(mathFacts.answer), distractors.map(String)),
    idSuffix,
    mode: 'math',
    wordId,
    imageAsset: input.material === 'objects' ? getPictureAssetId(input.objectId) : undefined,
    nameAudio: getWordAudio(wordId),
    soundAsset: null,
    mathFacts,
    material,
    hasOptionDots: false,
  };
}

function createCountFacts(quantity: number): MathFacts {
  return { a: quantity, b: 0, op: 'count', answer: quantity };
}

/** Returns a copy of `card` whose numerals show their quantity as dots. */
export function addOptionDots(card: CardDefinition<MathCard>): CardDefinition<MathCard> {
  return { ...card, hasOptionDots: true };
}

export function createObjectCountCard({
  objectId,
  quantity,
  distractors,
}: ObjectCountCardInput): CardDefinition<MathCard> {
  const plural = countablePlurals[objectId];
  return createMathCard({
    idSuffix: `${objectId}_${quantity}`,
    mathFacts: createCountFacts(quantity),
    prompt: { en: `How many ${plural.en} are there?`, ru: `Ско́лько здесь ${plural.ru}?` },
    distractors,
    material: 'objects',
    objectId,
  });
}

export function createCounterCountCard({ quantity, distractors }: CountCardInput): CardDefinition {
  return createMathCard({
    idSuffix: `count_${quantity}`,
    mathFacts: createCountFacts(quantity),
    prompt: { en: 'How many counters are there?', ru: 'Ско́лько здесь фи́шек?' },
    distractors,
    material: 'counters',
  });
}

export function createBlockCountCard({ quantity, distractors }: CountCardInput): CardDefinition {
  return createMathCard({
    idSuffix: `count_${quantity}`,
    mathFacts: createCountFacts(quantity),
    prompt: { en: 'What number is this?', ru: 'Како́е э́то число́?' },
    distractors,
    material: 'blocks',
  });
}

export function createCompareCard({ objectId, a, b }: CompareCardInput): CardDefinition {
  const plural = countablePlurals[objectId];
  return createMathCard({
    idSuffix: `${a}_versus_${b}`,
    mathFacts: { a, b, op: 'compare', answer: Math.max(a, b) },
    prompt: { en: `Which group has more ${plural.en}?`, ru: `Где бо́льше ${plural.ru}?` },
    distractors: [Math.min(a, b)],
    material: 'objects',
    objectId,
  });
}

export function createNextCard({ lastTerm, step, distractors }: NextCardInput): CardDefinition {
  return createMathCard({
    idSuffix: `after_${lastTerm}_by_${step}`,
    mathFacts: { a: lastTerm, b: step, op: 'next', answer: lastTerm + step },
    prompt: nextPromptsByStep[step],
    distractors,
    material: step === 10 ? 'blocks' : 'counters',
  });
}

export function createPlusCard({ a, b, ...input }: ArithmeticCardInput): CardDefinition {
  return createMathCard({
    ...input,
    idSuffix: `${a}_plus_${b}`,
    mathFacts: { a, b, op: '+', answer: a + b },
    prompt: {
      en: `What is ${spellNumber(a).en} plus ${spellNumber(b).en}?`,
      ru: `Ско́лько бу́дет ${spellNumber(a).ru} плюс ${spellNumber(b).ru}?`,
    },
  });
}

export function createMinusCard({ a, b, ...input }: ArithmeticCardInput): CardDefinition {
  return createMathCard({
    ...input,
    idSuffix: `${a}_minus_${b}`,
    mathFacts: { a, b, op: '−', answer: a - b },
    prompt: {
      en: `What is ${spellNumber(a).en} minus ${spellNumber(b).en}?`,
      ru: `Ско́лько бу́дет ${spellNumber(a).ru} ми́нус ${spellNumber(b).ru}?`,
    },
  });
}
