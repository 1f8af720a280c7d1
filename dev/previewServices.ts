import type { AppServices } from '../src/services/appServices';
import { createFakeBilling } from './billing.fake';
import { createFixture } from './fixtures';
import { TEST_OFFER_CODE_KEY } from './offerCodes';
import type { PreviewOptions } from './previewOptions';
import { createStorageEntries } from './recordBuilders';
import { createAudioPlayer } from './stand-ins/audioPlayer';
import { createAudioRecorder } from './stand-ins/audioRecorder';
import { createMicrophonePermission } from './stand-ins/microphonePermission';
import { createRecordingFiles } from './stand-ins/recordingFiles';
import { createStorage } from './stand-ins/storage';

const STORE_LATENCY_MS = 500;

export function createPreviewServices(options: PreviewOptions): AppServices {
  const deviceLanguage = options.language ?? (navigator.language.startsWith('ru') ? 'ru' : 'en');
  const fixture = options.fixture && createFixture(options.fixture);
  return {
    storage: createStorage(
      fixture && createStorageEntries(fixture, deviceLanguage),
      options.storage,
    ),
    audioPlayer: createAudioPlayer(),
    audioRecorder: createAudioRecorder(options.microphone === 'busy'),
    recordingFiles: createRecordingFiles(
      fixture?.recordings?.map(({ fileName }) => fileName) ?? [],
    ),
    microphonePermission: createMicrophonePermission(options.microphone),
    billing: createFakeBilling({ behavior: options.billing, latencyMs: STORE_LATENCY_MS }),
    network: { isOffline: async () => options.network === 'offline' || !navigator.onLine },
    haptics: { triggerLightImpact: () => undefined },
    splash: { hideSplash: async () => undefined },
    deviceLanguage,
    offerCodeKey: TEST_OFFER_CODE_KEY,
  };
}
