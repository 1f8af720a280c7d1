import { DocumentDirectoryPath, exists, mkdir, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { RECORDINGS_DIRECTORY_NAME } from '../../config/identifiers';
import type { RecordingFiles } from '../audio';

function getRecordingsDirectory(): string {
  return `${DocumentDirectoryPath}/${RECORDINGS_DIRECTORY_NAME}`;
}

/** Never persist the result: iOS moves the app's container on an update. */
export function getRecordingPath(fileName: string): string {
  return `${getRecordingsDirectory()}/${fileName}`;
}

/** Creates the directory unless it exists, and excludes it from iOS backups. */
export function ensureRecordingsDirectory(): Promise<void> {
  return mkdir(getRecordingsDirectory(), { NSURLIsExcludedFromBackupKey: true });
}

export function createRecordingFiles(): RecordingFiles {
  return {
    async listFileNames() {
      await ensureRecordingsDirectory();
      return readdir(getRecordingsDirectory());
    },

    async deleteFile(fileName) {
      const filePath = getRecordingPath(fileName);
      if (await exists(filePath)) {
        await unlink(filePath);
      }
    },
  };
}
