import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  getAndroidResourceFolderName,
  getAndroidResourceIdentifier,
} from '@react-native/assets-registry/path-support';
import { assetsDirectory, projectDirectory } from '../paths';

/** Returns the absolute paths of the files below `directory`. */
export function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

/** Uses forward slashes on every host. */
export function getProjectRelativePath(absolutePath: string): string {
  return path.relative(projectDirectory, absolutePath).replaceAll(path.sep, '/');
}

/** Returns the project-relative paths of every clip and picture. */
export function listMediaPaths(): string[] {
  return ['audio', 'images']
    .flatMap(directoryName => listFilePaths(path.join(assetsDirectory, directoryName)))
    .filter(filePath => /\.(mp3|webp)$/.test(filePath))
    .map(getProjectRelativePath);
}

/** Maps `assets/audio/en/word_cat.mp3` to `raw/assets_audio_en_word_cat.mp3`. */
export function getAndroidResourcePath(mediaPath: string): string {
  const { dir, name, ext } = path.posix.parse(mediaPath);
  const asset = { httpServerLocation: `/assets/${dir}`, name, type: ext.slice(1) };
  return `${getAndroidResourceFolderName(asset, 1)}/${getAndroidResourceIdentifier(asset)}${ext}`;
}

export function getIosResourcePath(mediaPath: string): string {
  return `assets/${mediaPath}`;
}
