import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../appServices';

/** Renaming the SQLite database orphans every user's stored records. */
const DATABASE_NAME = 'tuki-cards';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
