import { createRecordingFiles } from '../../../src/services/native/recordingFiles';
import { filePaths, resetFileSystem } from './mocks/fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./mocks/fileSystem'));

beforeEach(() => resetFileSystem());

test('lists no files before the recordings directory exists', async () => {
  expect(await createRecordingFiles().listFileNames()).toEqual([]);
});

test('lists only the files of the recordings directory', async () => {
  filePaths.add('/container/Documents/recordings/take.m4a');
  filePaths.add('/container/Documents/other.db');

  expect(await createRecordingFiles().listFileNames()).toEqual(['take.m4a']);
});

test('deletes only the named file', async () => {
  filePaths.add('/container/Documents/recordings/first.m4a');
  filePaths.add('/container/Documents/recordings/second.m4a');

  await createRecordingFiles().deleteFile('first.m4a');

  expect([...filePaths]).toEqual(['/container/Documents/recordings/second.m4a']);
});

test('resolves the deletion of a missing file', async () => {
  await expect(createRecordingFiles().deleteFile('missing.m4a')).resolves.toBeUndefined();
});
