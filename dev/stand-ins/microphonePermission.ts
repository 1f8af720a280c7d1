import type { MicrophonePermission, MicrophoneStatus } from '../../src/services/audio';
import type { PreviewOptions } from '../previewOptions';

const BROWSER_STATUSES = { granted: 'granted', prompt: 'requestable', denied: 'denied' } as const;
const FORCED_STATUSES = {
  denied: 'denied',
  unavailable: 'unavailable',
  unanswered: 'requestable',
  busy: 'granted',
} as const;

async function checkBrowserStatus(): Promise<MicrophoneStatus> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return BROWSER_STATUSES[state];
}

async function requestBrowserAccess(): Promise<MicrophoneStatus> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError'
      ? 'denied'
      : 'unavailable';
  }
}

export function createMicrophonePermission(
  option: PreviewOptions['microphone'],
): MicrophonePermission {
  const forcedStatus = option && FORCED_STATUSES[option];
  return {
    checkStatus: async () => forcedStatus ?? checkBrowserStatus(),
    requestAccess: async () => forcedStatus ?? requestBrowserAccess(),
    openSystemSettings: async () =>
      console.info('A phone opens its settings here. In a browser, use the site permissions.'),
  };
}
