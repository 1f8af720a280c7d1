import type { KeyValueStorage } from '../../src/services/appServices';
import type { PreviewOptions } from '../previewOptions';

const KEY_PREFIX = 'tuki-cards.';

/** Uses `localStorage`. A fixture lives in `fixtureEntries` instead, and leaves it untouched. */
export function createStorage(
  fixtureEntries: Map<string, string> | undefined,
  failure: PreviewOptions['storage'],
): KeyValueStorage {
  return {
    async getItem(key) {
      if (failure === 'unreadable') {
        throw new Error(`Cannot read key "${key}": storage=unreadable`);
      }
      return fixtureEntries
        ? (fixtureEntries.get(key) ?? null)
        : localStorage.getItem(KEY_PREFIX + key);
    },
    async setItem(key, value) {
      if (failure === 'unwritable') {
        throw new Error(`Cannot write key "${key}": storage=unwritable`);
      }
      if (fixtureEntries) {
        fixtureEntries.set(key, value);
      } else {
        localStorage.setItem(KEY_PREFIX + key, value);
      }
    },
  };
}
