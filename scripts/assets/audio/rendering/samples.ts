/** All functions here take and return mono samples at this rate, where 1 is full scale. */
export const SAMPLE_RATE_HZ = 24_000;

export interface Fades {
  fadeInMs: number;
  fadeOutMs: number;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

function getSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

export function getDurationMs(sampleCount: number): number {
  return (sampleCount * 1000) / SAMPLE_RATE_HZ;
}

function getAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/** Returns the sample peak in dBFS, which is -Infinity for silence. */
export function getPeakDb(samples: Float32Array): number {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

export function applyGain(samples: Float32Array, gainDb: number): Float32Array {
  const factor = getAmplitude(gainDb);
  return samples.map(sample => sample * factor);
}

export function applyFades(samples: Float32Array, { fadeInMs, fadeOutMs }: Fades): Float32Array {
  const fadeInLength = getSampleCount(fadeInMs);
  const fadeOutLength = getSampleCount(fadeOutMs);
  const lastIndex = samples.length - 1;
  return samples.map(
    (sample, index) =>
      sample * Math.min(1, index / fadeInLength, (lastIndex - index) / fadeOutLength),
  );
}

/** Returns the range from the first to the last sample that reaches `thresholdDb`. */
export function findActiveRange(samples: Float32Array, thresholdDb: number): TimeRange {
  const threshold = getAmplitude(thresholdDb);
  const isActive = (sample: number): boolean => Math.abs(sample) >= threshold;
  const firstIndex = samples.findIndex(isActive);
  if (firstIndex === -1) {
    throw new Error(`No sample reaches thresholdDb ${thresholdDb}`);
  }
  return {
    startMs: getDurationMs(firstIndex),
    endMs: getDurationMs(samples.findLastIndex(isActive) + 1),
  };
}

/** Returns the samples from `startMs` to `endMs`, clamped to the length of `samples`. */
export function sliceRange(samples: Float32Array, { startMs, endMs }: TimeRange): Float32Array {
  return samples.slice(getSampleCount(Math.max(0, startMs)), getSampleCount(endMs));
}

/** Returns `playCount` copies of `samples`, with `gapMs` of silence between them. */
export function repeatSamples(
  samples: Float32Array,
  playCount: number,
  gapMs: number,
): Float32Array {
  const periodLength = samples.length + getSampleCount(gapMs);
  const output = new Float32Array(periodLength * (playCount - 1) + samples.length);
  for (let index = 0; index < playCount; index++) {
    output.set(samples, index * periodLength);
  }
  return output;
}
