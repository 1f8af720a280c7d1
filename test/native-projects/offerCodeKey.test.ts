/** @jest-environment node */
import { transformSync } from '@babel/core';
import { getProjectPath } from './projectFiles';

function transformKeyUsage({ fileName = 'index.js', envName, offerCodeKey }) {
  jest.replaceProperty(process, 'env', { ...process.env, OFFER_CODE_KEY: offerCodeKey });
  const options = { cwd: getProjectPath(), filename: getProjectPath(fileName), envName };
  return transformSync('setKey(process.env.OFFER_CODE_KEY);', options).code;
}

test('inlines the key into the phone entry', () => {
  const code = transformKeyUsage({ envName: 'production', offerCodeKey: 'example-key' });

  expect(code).toBe('setKey("example-key");');
});

test('inlines the key into no other file', () => {
  const code = transformKeyUsage({
    fileName: 'src/index.js',
    envName: 'production',
    offerCodeKey: 'example-key',
  });

  expect(code).toBe('setKey(process.env.OFFER_CODE_KEY);');
});

test('inlines null into a debug build without a key', () => {
  const code = transformKeyUsage({ envName: 'development', offerCodeKey: undefined });

  expect(code).toBe('setKey(null);');
});

test.each([undefined, ''])('fails a release build whose key is %p', offerCodeKey => {
  expect(() => transformKeyUsage({ envName: 'production', offerCodeKey })).toThrow(
    'A release bundle requires the OFFER_CODE_KEY environment variable',
  );
});
