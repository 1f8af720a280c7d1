import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { buildDirectory, projectDirectory } from '../paths';

export interface ReleaseBundle {
  platform: 'android' | 'ios';
  bytecodePath: string;
  sourceMapPath: string;
  resourceDirectory: string;
}

const HERMESC_PATHS_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const relativePath = HERMESC_PATHS_BY_HOST[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}"`);
  }
  return path.join(projectDirectory, 'node_modules/hermes-compiler/hermesc', relativePath);
}

function runExecutable(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Runs Metro and hermesc as a Gradle or Xcode release build does, into build/bundle/`platform`. */
export function buildReleaseBundle(platform: ReleaseBundle['platform']): ReleaseBundle {
  const outputDirectory = path.join(buildDirectory, 'bundle', platform);
  const scriptPath = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = path.join(outputDirectory, 'main.jsbundle.map');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  const resourceDirectory = path.join(outputDirectory, 'resources');

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(resourceDirectory, { recursive: true });
  runExecutable(process.execPath, [
    path.join(projectDirectory, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // Metro's cache key does not cover the inlined OFFER_CODE_KEY.
    '--reset-cache',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${resourceDirectory}`,
  ]);
  runExecutable(getHermescPath(), ['-emit-binary', '-O', '-w', '-out', bytecodePath, scriptPath]);

  return { platform, bytecodePath, sourceMapPath, resourceDirectory };
}
