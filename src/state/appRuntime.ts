import { createContext } from 'react';
import type { SpokenLine } from '../content/types';
import type { AppServices } from '../services/appServices';
import { useRequiredContext } from '../services/useRequiredContext';
import { createPlaybackQueue, type PlaybackQueue } from '../voice/playbackQueue';
import { createPraisePicker } from '../voice/praisePicker';
import { createParentPass, type ParentPass } from './parentPass';
import { createPurchaseFlow, type PurchaseFlow } from './purchaseFlow';
import { createRecordingFlow, type RecordingFlow } from './recordingFlow';
import { loadRecordStore, type RecordStore } from './recordStore';
import { createStorageWriter, type StorageWriter } from './storageWriter';

/** All mutable state of one running app. */
export interface AppRuntime {
  services: AppServices;
  records: RecordStore;
  writer: StorageWriter;
  playback: PlaybackQueue;
  parentPass: ParentPass;
  purchaseFlow: PurchaseFlow;
  recordingFlow: RecordingFlow;
  pickPraise: () => SpokenLine;
}

/** Rejects when the stored records cannot be read. */
export async function loadAppRuntime(services: AppServices): Promise<AppRuntime> {
  const writer = createStorageWriter(services.storage);
  const records = await loadRecordStore(services.storage, writer, services.deviceLanguage);
  const playback = createPlaybackQueue(services.audioPlayer);
  const parentPass = createParentPass();
  const recordingFlow = createRecordingFlow({ services, records, writer, playback });
  await recordingFlow.pruneMissingRecordings();
  return {
    services,
    records,
    writer,
    playback,
    parentPass,
    purchaseFlow: createPurchaseFlow({ services, records, writer, parentPass }),
    recordingFlow,
    pickPraise: createPraisePicker(),
  };
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  return useRequiredContext(AppRuntimeContext, 'AppRuntimeContext');
}
