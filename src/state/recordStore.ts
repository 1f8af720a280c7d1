import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Language } from '../config/languages';
import { FREE_ENTITLEMENT } from '../domain/entitlement';
import type { StoredRecords } from '../domain/records';
import type { KeyValueStorage } from '../services/appServices';
import { createDefaultRecords } from './defaultRecords';
import { parseRecord, RECORD_KEYS, serializeRecord, type RecordKey } from './recordFormat';
import type { StorageWriter } from './storageWriter';

export type RecordStore = StoreApi<StoredRecords>;

/**
 * Reads every key into a store that saves each change through `writer`. Rejects, and writes
 * nothing, when any read fails.
 */
export async function loadRecordStore(
  storage: KeyValueStorage,
  writer: StorageWriter,
  deviceLanguage: Language,
): Promise<RecordStore> {
  const entries = await Promise.all(
    RECORD_KEYS.map(async key => ({ key, text: await storage.getItem(key) })),
  );
  const records = createDefaultRecords(deviceLanguage);

  function loadRecord<Key extends RecordKey>(key: Key, text: string): void {
    const { value, isValid } = parseRecord(key, text, records[key]);
    records[key] = value;
    if (!isValid) {
      writer.enqueueWrite(`${key}.backup.${Date.now()}`, text);
      writer.enqueueWrite(key, serializeRecord(value));
    }
  }

  for (const { key, text } of entries) {
    if (text !== null) {
      loadRecord(key, text);
    }
  }
  if (records.entitlement.state === 'pending') {
    records.entitlement = FREE_ENTITLEMENT;
  }

  const store = createStore(() => records);
  store.subscribe((newRecords, previousRecords) => {
    for (const key of RECORD_KEYS) {
      if (newRecords[key] !== previousRecords[key]) {
        writer.enqueueWrite(key, serializeRecord(newRecords[key]));
      }
    }
  });
  return store;
}
