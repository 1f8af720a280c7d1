import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { createOfferCode, formatOfferCode, SERIAL_BYTE_COUNT } from '../src/domain/offerCode';
import { runCommand } from './runCommand';

const MAX_COUNT = 10_000;

runCommand(async () => {
  const { count = '' } = parseArgs({ options: { count: { type: 'string' } } }).values;
  if (!/^[1-9]\d*$/.test(count) || Number(count) > MAX_COUNT) {
    throw new Error(`--count must be an integer from 1 to ${MAX_COUNT}, received "${count}"`);
  }
  const key = process.env.OFFER_CODE_KEY;
  if (!key) {
    throw new Error(
      'OFFER_CODE_KEY is not set. Set it to the key that the release was built with.',
    );
  }

  const codes = new Set<string>();
  while (codes.size < Number(count)) {
    codes.add(createOfferCode(randomBytes(SERIAL_BYTE_COUNT), key));
  }
  console.log([...codes].map(formatOfferCode).join('\n'));
});
