import { waitForLatency } from './latency';

const METER_INTERVAL_MS = 100;

export function createFakeRecordingFiles() {
  const files = {
    fileNames: new Set<string>(),
    canDelete: true,
    listFileNames: async () => [...files.fileNames],
    async deleteFile(fileName: string) {
      if (!files.canDelete) {
        throw new Error(`Cannot delete file "${fileName}"`);
      }
      files.fileNames.delete(fileName);
    },
  };
  return files;
}

/** Like the native recorder, it refuses to overwrite, and a stop does not cancel a pending start. */
export function createFakeAudioRecorder(fileNames: Set<string>) {
  let meterInterval;
  const recorder = {
    isMicrophoneOn: false,
    startLatencyMs: 0,
    canStart: true,
    canStop: true,

    reset() {
      clearInterval(meterInterval);
      recorder.isMicrophoneOn = false;
    },
    async startRecording(fileName, onLevel) {
      await waitForLatency(recorder.startLatencyMs);
      if (!recorder.canStart || fileNames.has(fileName)) {
        throw new Error(`Cannot record into file "${fileName}"`);
      }
      fileNames.add(fileName);
      recorder.isMicrophoneOn = true;
      meterInterval = setInterval(() => onLevel(0.6), METER_INTERVAL_MS);
    },
    async stopRecording() {
      recorder.reset();
      if (!recorder.canStop) {
        throw new Error('Cannot stop: canStop is false');
      }
    },
  };
  return recorder;
}

/** Like Android, it reports a refusal only from `requestAccess`. */
export function createFakeMicrophonePermission() {
  const permission = {
    status: 'granted',
    dialogAnswer: 'granted',
    dialogDurationMs: 0,
    checkStatus: async () => (permission.status === 'denied' ? 'requestable' : permission.status),
    requestAccess: jest.fn(async () => {
      if (permission.status === 'requestable') {
        await waitForLatency(permission.dialogDurationMs);
        permission.status = permission.dialogAnswer;
      }
      return permission.status;
    }),
    openSystemSettings: jest.fn(async () => {}),
  };
  return permission;
}
