import { spawnSync } from 'node:child_process';
import { isOfferCodeSigned, normalizeOfferCode } from '../../src/domain/offerCode';

function runScript(scriptArguments, key) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/issueOfferCodes.ts', ...scriptArguments],
    {
      env: { ...process.env, OFFER_CODE_KEY: key },
      encoding: 'utf8',
    },
  );
}

test('--count 100 prints 100 distinct codes that verify', () => {
  const lines = runScript(['--count', '100'], 'test-key').stdout.trim().split('\n');

  expect(
    new Set(lines.filter(line => isOfferCodeSigned(normalizeOfferCode(line), 'test-key'))).size,
  ).toBe(100);
});

test.each([
  [['--count', '5'], '', 'OFFER_CODE_KEY is not set'],
  [[], 'test-key', '--count must be an integer'],
  [['--count', '1.5'], 'test-key', 'received "1.5"'],
  [['--cuont', '5'], 'test-key', "Unknown option '--cuont'"],
])('arguments %j with key "%s" fail with: %s', (scriptArguments, key, expectedMessage) => {
  expect(runScript(scriptArguments, key)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
