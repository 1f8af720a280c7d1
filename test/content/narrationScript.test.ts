import { getClipId, getNumberWordId, getWordAudio } from '../../src/content/assetIds';
import { bands, cards, sections } from '../../src/content/catalog';
import { getWord } from '../../src/content/lookup';
import { phrases, praiseLines } from '../../src/content/phrases';
import { narrationLines } from '../../src/voice/narrationScript';

const clipIds = narrationLines.map(line => line.clipId);
const textsByClipId = new Map(narrationLines.map(line => [line.clipId, line.text]));

const countAlongWordIds = Array.from({ length: 20 }, (_, index) => getNumberWordId(index + 1));
const referencedLines = [
  ...Object.values(phrases),
  ...praiseLines,
  ...countAlongWordIds.map(wordId => ({ text: getWord(wordId).name, audio: getWordAudio(wordId) })),
  ...cards.map(card => ({ text: card.prompt, audio: card.promptAudio })),
  ...cards.map(card => ({ text: getWord(card.wordId).name, audio: card.nameAudio })),
  ...cards.filter(card => 'explanation' in card).map(card => card.explanation),
];

test('uses ASCII snake_case clip ids with a known prefix', () => {
  const clipIdPattern = /^(word|prompt|title|explanation|phrase)(_[a-z0-9]+)+$/;

  expect(clipIds.filter(clipId => !clipIdPattern.test(clipId))).toEqual([]);
});

test('lists exactly the clips that the app can speak', () => {
  const referencedAudio = [
    ...referencedLines.map(line => line.audio),
    ...[...bands, ...sections].map(item => item.titleAudio),
  ];

  expect(new Set(clipIds)).toEqual(new Set(referencedAudio.map(getClipId)));
});

test('never gives one clip two texts', () => {
  const offendingLines = referencedLines.filter(({ text, audio }) => {
    const scriptText = textsByClipId.get(getClipId(audio));
    return scriptText.en !== text.en || scriptText.ru !== text.ru;
  });

  expect(offendingLines).toEqual([]);
});

test('spells out the number in a title', () => {
  expect(textsByClipId.get('title_math_20')).toEqual({
    en: 'Math to twenty',
    ru: 'Счёт до двадцати́',
  });
});
