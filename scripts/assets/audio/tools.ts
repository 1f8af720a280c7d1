import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Localized } from '../../../src/config/languages';

const DEBIAN_PACKAGES_BY_TOOL = {
  festival: 'festival',
  ffmpeg: 'ffmpeg',
  hts_engine: 'htsengine',
  praat: 'praat',
};
const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

export const FESTIVAL_VOICES: Localized = { en: 'cmu_us_slt_arctic_hts', ru: 'msu_ru_nsh_clunits' };

const DEBIAN_PACKAGES_BY_VOICE = {
  [FESTIVAL_VOICES.en]: 'festvox-us-slt-hts, festlex-cmu, festlex-poslex',
  [FESTIVAL_VOICES.ru]: 'festvox-ru',
};

type Tool = keyof typeof DEBIAN_PACKAGES_BY_TOOL;

interface ToolOutput {
  stdout: Buffer;
  stderr: Buffer;
}

const execFileAsync = promisify(execFile);

/** Runs `tool`. If it is missing or exits with an error, the thrown message names it. */
export async function runTool(tool: Tool, args: string[]): Promise<ToolOutput> {
  try {
    return await execFileAsync(tool, args, { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES });
  } catch (error) {
    const { code, stderr, message } = error as NodeJS.ErrnoException & Partial<ToolOutput>;
    throw new Error(
      code === 'ENOENT'
        ? `Required tool "${tool}" is not on PATH (Debian: ${DEBIAN_PACKAGES_BY_TOOL[tool]})`
        : `${tool} failed: ${stderr?.toString().trim() || message}`,
      { cause: error },
    );
  }
}

/** Returns the version output of every tool. Throws if a tool is missing. */
export async function readToolVersions(): Promise<Buffer[]> {
  const outputs = [
    await runTool('festival', ['--version']),
    await runTool('ffmpeg', ['-version']),
    await runTool('hts_engine', []),
    await runTool('praat', ['--version']),
  ];
  return outputs.map(({ stdout, stderr }) => Buffer.concat([stdout, stderr]));
}

/** Throws if Festival cannot load a voice of `FESTIVAL_VOICES`. */
export async function checkFestivalVoices(): Promise<void> {
  for (const [voice, debianPackages] of Object.entries(DEBIAN_PACKAGES_BY_VOICE)) {
    await runTool('festival', ['--batch', `(voice_${voice})`]).catch((cause: unknown) => {
      throw new Error(`Festival cannot load voice "${voice}" (Debian: ${debianPackages})`, {
        cause,
      });
    });
  }
}
