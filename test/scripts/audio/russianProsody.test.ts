import {
  getDurationPoints,
  getPitchPoints,
  parseSegments,
  splitPhrases,
} from '../../../scripts/assets/audio/rendering/russianProsody';

/** Returns one 100 ms segment per phone. */
function createSegments(...phones) {
  return phones.map((phone, index) => ({
    phone,
    startSeconds: index / 10,
    endSeconds: (index + 1) / 10,
  }));
}

test('starts each parsed segment at the end of the previous one', () => {
  expect(parseSegments('#\n0.1000 100 pau\n0.2000 100 aa\n')).toEqual(createSegments('pau', 'aa'));
});

test('splits phrases at pauses', () => {
  const phrases = splitPhrases(createSegments('pau', 'd', 'aa', 'pau', 'oo', 'n', 'pau'));

  expect(phrases.map(phrase => phrase.map(({ phone }) => phone))).toEqual([
    ['d', 'aa'],
    ['oo', 'n'],
  ]);
});

test('gives a phrase with one stressed vowel one pitch peak', () => {
  const points = getPitchPoints(createSegments('s', 'l', 'oo', 'n'));

  expect(points.map(({ semitones }) => semitones)).toEqual([1, 5.5, -4]);
});

test('gives a longer phrase a lower peak on its first stressed vowel', () => {
  const points = getPitchPoints(createSegments('g', 'dd', 'ee', 's', 'l', 'oo', 'n'));

  expect(points.map(({ semitones }) => semitones)).toEqual([1, 4, 1, 5.5, -4]);
});

test('stretches a last stressed vowel of 100 ms to 150 ms', () => {
  const points = getDurationPoints(createSegments('d', 'aa'), 1);

  expect(points.map(({ factor }) => factor)).toEqual([
    1,
    expect.closeTo(1.5),
    expect.closeTo(1.5),
    1,
  ]);
});
