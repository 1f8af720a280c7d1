import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { LANGUAGES } from '../../../src/config/languages';

/** Hidden files (.DS_Store, ._word_cow.wav) and the metadata that Windows and archivers add. */
const IGNORED_NAME = /^(\..*|__MACOSX|thumbs\.db|desktop\.ini)$/i;

async function listNames(directory: string): Promise<string[]> {
  const names = await readdir(directory);
  return names.filter(name => !IGNORED_NAME.test(name)).sort();
}

/**
 * Returns the path of each `<language>/<clipId>.wav` in `narrationDirectory` by its asset id.
 * Throws one error that lists every entry which is not such a file for an id in `clipIds`.
 */
export async function findStudioFiles(
  narrationDirectory: string,
  clipIds: string[],
): Promise<Map<string, string>> {
  const pathsByAssetId = new Map<string, string>();
  const errorMessages: string[] = [];

  for (const directoryName of await listNames(narrationDirectory)) {
    if (!LANGUAGES.some(language => language === directoryName)) {
      errorMessages.push(`${directoryName}: not a language directory (${LANGUAGES.join(', ')})`);
      continue;
    }
    for (const fileName of await listNames(path.join(narrationDirectory, directoryName))) {
      const { name: clipId, ext: extension } = path.parse(fileName);
      const relativePath = `${directoryName}/${fileName}`;
      const assetId = `${directoryName}/${clipId}`;
      if (extension.toLowerCase() !== '.wav') {
        errorMessages.push(`${relativePath}: not a .wav file`);
      } else if (!clipIds.includes(clipId)) {
        errorMessages.push(`${relativePath}: unknown clipId "${clipId}"`);
      } else if (pathsByAssetId.has(assetId)) {
        errorMessages.push(`${relativePath}: duplicate file for clipId "${clipId}"`);
      } else {
        pathsByAssetId.set(assetId, path.join(narrationDirectory, relativePath));
      }
    }
  }

  if (errorMessages.length > 0) {
    throw new Error(
      [`Invalid studio files in ${narrationDirectory}:`, ...errorMessages].join('\n  '),
    );
  }
  return pathsByAssetId;
}
