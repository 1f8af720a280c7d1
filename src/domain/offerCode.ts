import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

/* A code is 80 bits in Crockford base32: a 24-bit serial number and 56 bits of its HMAC-SHA256. */
export const SERIAL_BYTE_COUNT = 3;
const SIGNATURE_BYTE_COUNT = 7;
const CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{16}$/;

/** Spaces, dashes, and the invisible characters, quotes and periods that pasted text brings. */
const SEPARATOR_PATTERN = /[\s\-_.,"'«»\u00AD\u200B-\u201F\u202A-\u202E\u2043\u2060-\u2069\u2212]/g;

/** The Latin letters that Crockford base32 omits, then Cyrillic letters. */
const LOOKALIKE_CHARACTERS: Partial<Record<string, string>> = {
  O: '0',
  I: '1',
  L: '1',
  А: 'A',
  В: 'B',
  Е: 'E',
  З: '3',
  І: '1',
  К: 'K',
  М: 'M',
  Н: 'H',
  О: '0',
  Р: 'P',
  С: 'C',
  Т: 'T',
  У: 'Y',
  Х: 'X',
};

/** Returns `input` in upper case, without separators and with lookalike letters replaced. */
export function normalizeOfferCode(input: string): string {
  const characters = input.normalize('NFKC').toUpperCase().replace(SEPARATOR_PATTERN, '');
  return Array.from(characters, character => LOOKALIKE_CHARACTERS[character] ?? character).join('');
}

/** Returns the normalized code for `serialBytes`, signed with `key`. */
export function createOfferCode(serialBytes: Uint8Array, key: string): string {
  const signature = hmac(sha256, utf8ToBytes(key), serialBytes).slice(0, SIGNATURE_BYTE_COUNT);
  return base32crockford.encode(concatBytes(serialBytes, signature));
}

/** Returns the normalized `code` in groups of four. */
export function formatOfferCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export function isOfferCodeWellFormed(code: string): boolean {
  return CODE_PATTERN.test(code);
}

/** Checks the signature of a well-formed `code`. */
export function isOfferCodeSigned(code: string, key: string): boolean {
  const serialBytes = base32crockford.decode(code).slice(0, SERIAL_BYTE_COUNT);
  return createOfferCode(serialBytes, key) === code;
}
