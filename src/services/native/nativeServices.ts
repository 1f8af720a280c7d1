import type { AppServices } from '../appServices';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { createBilling } from './billing';
import { getDeviceLanguage } from './deviceLanguage';
import { createHaptics } from './haptics';
import { createMicrophonePermission } from './microphonePermission';
import { createNetwork } from './network';
import { createRecordingFiles } from './recordingFiles';
import { createSplash } from './splash';
import { createStorage } from './storage';

export function createNativeServices(offerCodeKey: string | null): AppServices {
  return {
    storage: createStorage(),
    audioPlayer: createAudioPlayer(),
    audioRecorder: createAudioRecorder(),
    recordingFiles: createRecordingFiles(),
    microphonePermission: createMicrophonePermission(),
    billing: createBilling(),
    network: createNetwork(),
    haptics: createHaptics(),
    splash: createSplash(),
    deviceLanguage: getDeviceLanguage(),
    offerCodeKey,
  };
}
