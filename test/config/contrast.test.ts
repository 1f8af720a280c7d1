import { hex as getContrastRatio } from 'wcag-contrast';
import { bandThemes, breakScene, homeScene } from '../../src/config/bandThemes';
import { colors } from '../../src/config/theme';

test.each([
  ['mutedText', 'parentBackground'],
  ['mutedText', 'primaryTint'],
  ['primaryText', 'primaryTint'],
  ['successText', 'successTint'],
  ['error', 'errorTint'],
  ['white', 'primary'],
  ['white', 'error'],
  ['text', 'secondary'],
])('%s on %s has a contrast of at least 4.5', (textName, backgroundName) => {
  expect(getContrastRatio(colors[textName], colors[backgroundName])).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries(bandThemes))(
  'text on a tile of %s has a contrast of at least 4.5',
  (_bandId, { tileColors }) => {
    expect(getContrastRatio(colors.text, tileColors[1])).toBeGreaterThanOrEqual(4.5);
  },
);

test('the Break message has a contrast of at least 4.5', () => {
  expect(getContrastRatio(colors.nightText, breakScene.skyColors[1])).toBeGreaterThanOrEqual(4.5);
});

test.each([
  ['firstOperand', colors.card],
  ['secondOperand', colors.card],
  ['logoAccent', homeScene.skyColors[0]],
])('large text in %s has a contrast of at least 3', (textName, backgroundColor) => {
  expect(getContrastRatio(colors[textName], backgroundColor)).toBeGreaterThanOrEqual(3);
});
