// Hermes has no Intl.PluralRules. `require` loads the translator after the deletion.
delete Intl.PluralRules;
const { createTranslator } = require('../../src/i18n/createTranslator');

test.each([
  [1, 'Осталась 1 минута'],
  [2, 'Осталось 2 минуты'],
  [5, 'Осталось 5 минут'],
  [11, 'Осталось 11 минут'],
  [21, 'Осталась 21 минута'],
])('the Russian plural for %i is right without native plural rules', (count, expectedText) => {
  expect(createTranslator('ru').t('settings.minutesLeft', { count })).toBe(expectedText);
});

test('a Russian duration has a decimal comma', () => {
  expect(createTranslator('ru').t('recorder.recorded', { seconds: 1.24 })).toBe('Записано · 1,2 с');
});
