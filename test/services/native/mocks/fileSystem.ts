/** Replaces @dr.pogodin/react-native-fs. Like it, `readdir` and `unlink` reject a missing path. */
import path from 'node:path/posix';

export let DocumentDirectoryPath = '/container/Documents';
export const filePaths = new Set();
export const optionsByDirectory = new Map();

export function resetFileSystem(documentDirectory = '/container/Documents') {
  DocumentDirectoryPath = documentDirectory;
  filePaths.clear();
  optionsByDirectory.clear();
}

export const mkdir = async (directory, options) => {
  optionsByDirectory.set(directory, options);
};

export const exists = async filePath => filePaths.has(filePath);

export const readdir = async directory => {
  if (!optionsByDirectory.has(directory)) {
    throw new Error(`ENOENT: ${directory}`);
  }
  return [...filePaths]
    .filter(filePath => path.dirname(filePath) === directory)
    .map(filePath => path.basename(filePath));
};

export const unlink = async filePath => {
  if (!filePaths.delete(filePath)) {
    throw new Error(`ENOENT: ${filePath}`);
  }
};
