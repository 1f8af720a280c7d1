import type { AudioRecorder } from '../../src/services/audio';
import { writeRecordingFile } from './recordingFiles';

const METER_INTERVAL_MS = 60;

/** Reports the peak level of `stream` until the returned function is called. */
function startMeter(stream: MediaStream, onLevel: (level: number) => void): () => Promise<void> {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const interval = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onLevel(Math.min(1, Math.sqrt(Math.max(...samples.map(Math.abs)))));
  }, METER_INTERVAL_MS);
  return () => {
    clearInterval(interval);
    return context.close();
  };
}

export function createAudioRecorder(isMicrophoneBusy: boolean): AudioRecorder {
  let finishTake: (() => Promise<void>) | null = null;
  return {
    async startRecording(fileName, onLevel) {
      if (isMicrophoneBusy) {
        throw new Error(`Cannot record "${fileName}": microphone=busy`);
      }
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const stopMeter = startMeter(stream, onLevel);
      const recorder = new MediaRecorder(stream);
      const blob = new Promise<Blob>(resolve => {
        recorder.ondataavailable = event => resolve(event.data);
      });
      recorder.start();
      finishTake = async () => {
        finishTake = null;
        recorder.stop();
        stream.getTracks().forEach(track => track.stop());
        await stopMeter();
        await writeRecordingFile(fileName, await blob);
      };
    },
    async stopRecording() {
      await finishTake?.();
    },
  };
}
