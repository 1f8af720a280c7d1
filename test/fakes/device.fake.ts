import { createFakeBilling } from '../../dev/billing.fake';
import { TEST_OFFER_CODE_KEY } from '../../dev/offerCodes';
import { createStorageEntries, type Fixture } from '../../dev/recordBuilders';
import { createFakeAudioPlayer } from './audioPlayer.fake';
import {
  createFakeAudioRecorder,
  createFakeMicrophonePermission,
  createFakeRecordingFiles,
} from './recording.fake';
import { createFakeStorage } from './storage.fake';

/** Returns `AppServices` whose state outlives a restart of the app, with `fixture` in storage. */
export function createFakeDevice(fixture: Fixture = {}) {
  const recordingFiles = createFakeRecordingFiles();
  return {
    storage: createFakeStorage(createStorageEntries(fixture, 'en')),
    audioPlayer: createFakeAudioPlayer(recordingFiles.fileNames),
    audioRecorder: createFakeAudioRecorder(recordingFiles.fileNames),
    recordingFiles,
    microphonePermission: createFakeMicrophonePermission(),
    billing: createFakeBilling(),
    network: { isOffline: jest.fn(async () => false) },
    haptics: { triggerLightImpact: jest.fn() },
    splash: { hideSplash: jest.fn(async () => {}) },
    deviceLanguage: 'en',
    offerCodeKey: TEST_OFFER_CODE_KEY,
  };
}
