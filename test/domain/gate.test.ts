import { range } from 'es-toolkit/math';
import { createGateQuestion } from '../../src/domain/gate';

test('the operands range from 11 to 19', () => {
  const operands = range(2000)
    .map(() => createGateQuestion())
    .flatMap(({ a, b }) => [a, b]);

  expect(new Set(operands)).toEqual(new Set(range(11, 20)));
});
