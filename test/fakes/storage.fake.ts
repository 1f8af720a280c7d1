import { waitForLatency } from './latency';

export function createFakeStorage(entries = new Map<string, string>()) {
  const storage = {
    entries,
    writtenKeys: [] as string[],
    unreadableKeys: new Set<string>(),
    isWritable: true,
    latencyMs: 0,

    async getItem(key: string) {
      await waitForLatency(storage.latencyMs);
      if (storage.unreadableKeys.has(key)) {
        throw new Error(`Key "${key}" is unreadable`);
      }
      return entries.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      storage.writtenKeys.push(key);
      await waitForLatency(storage.latencyMs);
      if (!storage.isWritable) {
        throw new Error(`Key "${key}" is unwritable`);
      }
      entries.set(key, value);
    },
    /** Returns the stored data of `key`, or undefined. */
    readRecord(key: string) {
      return JSON.parse(entries.get(key) ?? '{}').data;
    },
  };
  return storage;
}
