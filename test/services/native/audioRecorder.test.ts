import { createAudioRecorder } from '../../../src/services/native/audioRecorder';
import { optionsByDirectory, resetFileSystem } from './mocks/fileSystem';
import { getLatestSound } from './mocks/nitroSound';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystem'));
jest.mock('react-native-nitro-sound', () => require('./mocks/nitroSound'));

async function startRecording() {
  const recorder = createAudioRecorder();
  const onLevel = jest.fn();
  await recorder.startRecording('take.m4a', onLevel);
  return { recorder, onLevel, sound: getLatestSound() };
}

beforeEach(() => resetFileSystem());

test('records to a plain path with the default audio settings', async () => {
  const { sound } = await startRecording();

  expect(sound.startRecorder).toHaveBeenCalledWith(
    '/container/Documents/recordings/take.m4a',
    undefined,
    true,
  );
});

test('records into a directory that iOS backups exclude', async () => {
  await startRecording();

  expect(optionsByDirectory.get('/container/Documents/recordings')).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
});

test.each([
  { decibels: undefined, expectedLevel: 0 },
  { decibels: -160, expectedLevel: 0 },
  { decibels: -30, expectedLevel: 0.5 },
  { decibels: 0, expectedLevel: 1 },
  { decibels: 3, expectedLevel: 1 },
])('reports $decibels dBFS as level $expectedLevel', async ({ decibels, expectedLevel }) => {
  const { sound, onLevel } = await startRecording();

  sound.emitMetering(decibels);

  expect(onLevel).toHaveBeenCalledWith(expectedLevel);
});

test('reports no level after a stop that rejects', async () => {
  const { recorder, sound, onLevel } = await startRecording();
  sound.stopRecorder.mockRejectedValue(new Error('stop failed'));

  await expect(recorder.stopRecording()).rejects.toThrow('stop failed');
  sound.emitMetering(0);

  expect(onLevel).not.toHaveBeenCalled();
});

test('reports the level of a second recording to its own listener', async () => {
  const { recorder, sound } = await startRecording();
  const onSecondLevel = jest.fn();
  await recorder.stopRecording();

  await recorder.startRecording('second.m4a', onSecondLevel);
  sound.emitMetering(0);

  expect(onSecondLevel).toHaveBeenCalledWith(1);
});
