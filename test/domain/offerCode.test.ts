import fc from 'fast-check';
import { TEST_OFFER_CODE_KEY, TEST_OFFER_CODES } from '../../dev/offerCodes';
import { createOfferCode, formatOfferCode, normalizeOfferCode } from '../../src/domain/offerCode';
import { appendLogEntry, checkOfferCode } from '../../src/domain/offerCodeRedemption';
import { createDefaultRecords } from '../../src/state/defaultRecords';

const KEY = 'test-key';
const RUN_OPTIONS = { seed: 20270108, numRuns: 500 };
const ALPHABET = [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'];
const TYPED_FORMS = {
  0: 'OО０',
  1: 'IL',
  3: 'З',
  A: 'АＡ',
  B: 'В',
  C: 'С',
  E: 'Е',
  H: 'Н',
  K: 'К',
  M: 'М',
  P: 'Р',
  T: 'Т',
  X: 'Х',
  Y: 'У',
};
const SEPARATORS = [
  '',
  '',
  ' ',
  '-',
  '–',
  '—',
  '‑',
  '−',
  '\u00A0',
  '\u200B',
  '\uFEFF',
  '\r\n',
  '\t',
];

const issuedCode = fc
  .uint8Array({ minLength: 3, maxLength: 3 })
  .map(serialBytes => createOfferCode(serialBytes, KEY));
const keystroke = fc.record({
  formIndex: fc.nat(),
  isLowerCase: fc.boolean(),
  separator: fc.constantFrom(...SEPARATORS),
});

function checkInput(input, key = KEY) {
  return checkOfferCode(normalizeOfferCode(input), key, createDefaultRecords('en'));
}

function typeCharacter(character, { formIndex, isLowerCase, separator }) {
  const forms = character + (TYPED_FORMS[character] ?? '');
  const form = forms[formIndex % forms.length];
  return (isLowerCase ? form.toLowerCase() : form) + separator;
}

test('every issued code verifies however it is typed', () => {
  fc.assert(
    fc.property(
      issuedCode,
      fc.array(keystroke, { minLength: 16, maxLength: 16 }),
      (code, keystrokes) => {
        const input = [...code]
          .map((character, index) => typeCharacter(character, keystrokes[index]))
          .join('');

        expect(checkInput(input)).toBe('ok');
      },
    ),
    RUN_OPTIONS,
  );
});

test('a code with one changed character is rejected', () => {
  fc.assert(
    fc.property(issuedCode, fc.nat(15), fc.constantFrom(...ALPHABET), (code, index, character) => {
      fc.pre(code[index] !== character);

      expect(checkInput(code.slice(0, index) + character + code.slice(index + 1))).toBe('invalid');
    }),
    RUN_OPTIONS,
  );
});

test('a code of another key is rejected', () => {
  expect(checkInput(createOfferCode(Uint8Array.of(1, 2, 3), 'other-key'))).toBe('invalid');
});

test('a serial number and a key always give the same code', () => {
  expect(formatOfferCode(createOfferCode(Uint8Array.of(61, 238, 42), TEST_OFFER_CODE_KEY))).toBe(
    TEST_OFFER_CODES[0],
  );
});

describe('a log of one accepted code and 100 rejections', () => {
  const acceptedEntry = { code: 'A', result: 'ok' };
  const log = Array(100)
    .fill({ code: 'B', result: 'invalid' })
    .reduce(appendLogEntry, [acceptedEntry]);

  test('keeps the accepted code', () => {
    expect(log).toContain(acceptedEntry);
  });

  test('keeps 20 rejections', () => {
    expect(log.filter(entry => entry.result === 'invalid')).toHaveLength(20);
  });
});
