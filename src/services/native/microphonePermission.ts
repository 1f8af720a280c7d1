import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request } from 'react-native-permissions';
import type { PermissionStatus } from 'react-native-permissions';
import type { MicrophonePermission, MicrophoneStatus } from '../audio';

const MICROPHONE_STATUSES: Record<PermissionStatus, MicrophoneStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'unavailable',
};

export function createMicrophonePermission(): MicrophonePermission {
  const permission =
    Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

  return {
    async checkStatus() {
      return MICROPHONE_STATUSES[await check(permission)];
    },

    async requestAccess() {
      const status = MICROPHONE_STATUSES[await request(permission)];
      // Android leaves the permission requestable after the first refusal.
      return status === 'requestable' ? 'denied' : status;
    },

    openSystemSettings: () => openSettings('application'),
  };
}
