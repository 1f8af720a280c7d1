import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SpokenLine, Sticker } from '../content/types';
import type { AppServices } from '../services/appServices';
import { createPlaybackQueue, type PlaybackQueue } from '../voice/playbackQueue';
import { createPraisePicker } from '../voice/praisePicker';
import { createParentSession, type ParentSession } from './parentSession';
import { createPurchaseFlow, type PurchaseFlow } from './purchaseFlow';
import { createRecordingFlow, type RecordingFlow } from './recordingFlow';
import { loadRecordStore, type RecordStore } from './recordStore';
import { createStorageWriter, type StorageWriter } from './storageWriter';

/** All mutable state of one running app. */
export interface AppRuntime {
  services: AppServices;
  recordStore: RecordStore;
  writer: StorageWriter;
  playback: PlaybackQueue;
  parentSession: ParentSession;
  purchaseFlow: PurchaseFlow;
  recordingFlow: RecordingFlow;
  /** A sticker that is saved but whose reward has not been shown. It outlives Card play. */
  pendingReward: StoreApi<{ sticker: Sticker | null }>;
  pickPraise: () => SpokenLine;
}

/** Rejects when the stored records cannot be read. */
export async function loadAppRuntime(services: AppServices): Promise<AppRuntime> {
  const writer = createStorageWriter(services.storage);
  const recordStore = await loadRecordStore(services.storage, writer, services.deviceLanguage);
  const playback = createPlaybackQueue(services.audioPlayer);
  const parentSession = createParentSession();
  const recordingFlow = createRecordingFlow({ services, recordStore, writer, playback });
  await recordingFlow.pruneMissingRecordings();
  return {
    services,
    recordStore,
    writer,
    playback,
    parentSession,
    purchaseFlow: createPurchaseFlow({ services, recordStore, writer, parentSession }),
    recordingFlow,
    pendingReward: createStore(() => ({ sticker: null })),
    pickPraise: createPraisePicker(),
  };
}
