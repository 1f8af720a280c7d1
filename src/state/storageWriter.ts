import { createStore, type StoreApi } from 'zustand/vanilla';
import { durationsMs } from '../config/durations';
import type { KeyValueStorage } from '../services/appServices';

export interface StorageWriter {
  status: StoreApi<{ hasSaveFailure: boolean }>;
  /** Queues `text` for `key`, replacing any unwritten text of that key. */
  enqueueWrite(key: string, text: string): void;
  /** Resolves when every queued write has succeeded. */
  waitUntilSaved(): Promise<void>;
}

/** Writes one key at a time, in order. A failed write is retried before any later one starts. */
export function createStorageWriter(storage: KeyValueStorage): StorageWriter {
  const status = createStore(() => ({ hasSaveFailure: false }));
  let queue: { key: string; text: string }[] = [];
  let pendingWrites = Promise.resolve();

  async function drainQueue(): Promise<void> {
    while (queue[0]) {
      const write = queue[0];
      try {
        await storage.setItem(write.key, write.text);
        queue = queue.filter(queuedWrite => queuedWrite !== write);
        status.setState({ hasSaveFailure: false });
      } catch {
        status.setState({ hasSaveFailure: true });
        await new Promise<void>(resolve => setTimeout(resolve, durationsMs.storageRetryDelay));
      }
    }
  }

  return {
    status,
    enqueueWrite(key, text) {
      const isDraining = queue.length > 0;
      queue = [...queue.filter(write => write.key !== key), { key, text }];
      if (!isDraining) {
        pendingWrites = drainQueue();
      }
    },
    waitUntilSaved: () => pendingWrites,
  };
}
