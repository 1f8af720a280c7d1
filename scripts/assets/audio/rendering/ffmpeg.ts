import { readFile, writeFile } from 'node:fs/promises';
import { runTool } from '../tools';
import { getDurationMs, repeatSamples, SAMPLE_RATE_HZ } from './samples';

const HIGH_PASS_HZ = 70;
const BIT_RATE = '48k';
/** EBU R 128 measures 400 ms blocks, so a short clip is measured as a loop of this duration. */
const MIN_MEASURED_DURATION_MS = 4000;

const COMMON_ARGS = ['-nostdin', '-nostats', '-hide_banner'];
const RAW_FORMAT_ARGS = ['-f', 'f32le', '-ac', '1', '-ar', String(SAMPLE_RATE_HZ)];

/** Decodes `filePath` to high-passed mono samples. Throws if it is not a valid `format` file. */
export async function decodeAudio(filePath: string, format: 'wav' | 'flac'): Promise<Float32Array> {
  const { stdout } = await runTool('ffmpeg', [
    ...COMMON_ARGS,
    ...['-loglevel', 'error', '-xerror'],
    ...['-f', format, '-i', filePath],
    ...['-af', `aformat=sample_fmts=flt,highpass=f=${HIGH_PASS_HZ}`],
    ...[...RAW_FORMAT_ARGS, 'pipe:1'],
  ]);
  return new Float32Array(new Uint8Array(stdout).buffer);
}

/** Returns the integrated loudness in LUFS. `tempPrefix` is the path prefix of temporary files. */
export async function measureLoudness(samples: Float32Array, tempPrefix: string): Promise<number> {
  const rawPath = `${tempPrefix}.loop.raw`;
  const playCount = Math.ceil(MIN_MEASURED_DURATION_MS / getDurationMs(samples.length));
  await writeFile(rawPath, repeatSamples(samples, playCount, 0));
  const { stderr } = await runTool('ffmpeg', [
    ...COMMON_ARGS,
    ...[...RAW_FORMAT_ARGS, '-i', rawPath],
    ...['-af', 'ebur128=framelog=verbose', '-f', 'null', '-'],
  ]);
  const loudness = stderr.toString().match(/I:\s+(-?[\d.]+) LUFS/)?.[1];
  if (loudness === undefined) {
    throw new Error(`ffmpeg printed no integrated loudness: ${stderr}`);
  }
  return Number(loudness);
}

/** Returns the bytes of an MP3 file. `tempPrefix` is the path prefix of temporary files. */
export async function encodeMp3(samples: Float32Array, tempPrefix: string): Promise<Buffer> {
  const rawPath = `${tempPrefix}.raw`;
  // ffmpeg writes the header that records the encoder delay only to a seekable output.
  const mp3Path = `${tempPrefix}.mp3`;
  await writeFile(rawPath, samples);
  await runTool('ffmpeg', [
    ...COMMON_ARGS,
    ...[...RAW_FORMAT_ARGS, '-i', rawPath],
    ...['-codec:a', 'libmp3lame', '-b:a', BIT_RATE, '-id3v2_version', '0'],
    ...['-fflags', '+bitexact', '-flags:a', '+bitexact', mp3Path],
  ]);
  return readFile(mp3Path);
}
