import { range } from 'es-toolkit/math';
import { createPraisePicker } from '../../src/voice/praisePicker';

test('no praise line is picked twice in a row', () => {
  const pickPraise = createPraisePicker();

  const lines = range(500).map(() => pickPraise());

  expect(lines.filter((line, index) => line === lines[index - 1])).toEqual([]);
});
