import { sumBy } from 'es-toolkit/math';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { assetsDirectory } from '../paths';
import type { ReleaseBundle } from './buildReleaseBundle';
import {
  getAndroidResourcePath,
  getIosResourcePath,
  getProjectRelativePath,
  listFilePaths,
  listMediaPaths,
} from './mediaFiles';

export interface BundleReport {
  /** Project-relative, like `missingMediaPaths`. */
  modulePaths: string[];
  missingMediaPaths: string[];
  bytecodeBytes: number;
  assetBytes: number;
  fontBytes: number;
}

function getDirectoryBytes(directory: string): number {
  return sumBy(listFilePaths(directory), filePath => statSync(filePath).size);
}

export function inspectBundle(bundle: ReleaseBundle): BundleReport {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(bundle.sourceMapPath, 'utf8'));
  const getResourcePath =
    bundle.platform === 'android' ? getAndroidResourcePath : getIosResourcePath;

  return {
    modulePaths: sourceMap.sources.map(getProjectRelativePath),
    missingMediaPaths: listMediaPaths().filter(
      mediaPath => !existsSync(path.join(bundle.resourceDirectory, getResourcePath(mediaPath))),
    ),
    bytecodeBytes: statSync(bundle.bytecodePath).size,
    assetBytes: getDirectoryBytes(bundle.resourceDirectory),
    fontBytes: getDirectoryBytes(path.join(assetsDirectory, 'fonts')),
  };
}

export function getTotalBytes(report: BundleReport): number {
  return report.bytecodeBytes + report.assetBytes + report.fontBytes;
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}
