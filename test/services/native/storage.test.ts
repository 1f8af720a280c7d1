import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorage } from '../../../src/services/native/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('reads the named database that installed versions have written', async () => {
  await createAsyncStorage('tuki-cards').setItem('settings', '{}');

  expect(await createStorage().getItem('settings')).toBe('{}');
});
