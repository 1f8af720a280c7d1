import { getLocales } from 'react-native-localize';
import { getDeviceLanguage } from '../../../src/services/native/deviceLanguage';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

test.each([
  { languageCodes: ['ru', 'en'], expected: 'ru' },
  { languageCodes: ['en', 'ru'], expected: 'en' },
  { languageCodes: ['de', 'ru'], expected: 'en' },
  { languageCodes: [], expected: 'en' },
])('selects $expected for the device languages $languageCodes', ({ languageCodes, expected }) => {
  getLocales.mockReturnValue(languageCodes.map(languageCode => ({ languageCode })));

  expect(getDeviceLanguage()).toBe(expected);
});
