import { decodeAudio, encodeMp3, measureLoudness } from './ffmpeg';
import {
  applyFades,
  applyGain,
  findActiveRange,
  getDurationMs,
  getPeakDb,
  repeatSamples,
  sliceRange,
  type Fades,
  type TimeRange,
} from './samples';

const SPEECH_LOUDNESS_LUFS = -19;
const SOUND_LOUDNESS_LUFS = -20;
/** MP3 encoding raises peaks. These ceilings keep the decoded peak under -1.5 dBFS. */
const SPEECH_PEAK_CEILING_DB = -2;
const SOUND_PEAK_CEILING_DB = -3;
/** A recording with a lower peak holds no usable speech. */
const MIN_SPEECH_PEAK_DB = -50;
const SILENCE_THRESHOLD_DB = -45;
/** Normalized speech reaches this level within `MAX_SPEECH_ONSET_MS` of its first audible sample. */
const SPEECH_ONSET_DB = -24;
const MAX_SPEECH_ONSET_MS = 500;
const LEADING_MARGIN_MS = 20;
const TRAILING_MARGIN_MS = 30;
const SPEECH_FADES: Fades = { fadeInMs: 5, fadeOutMs: 20 };
const SOUND_FADES: Fades = { fadeInMs: 5, fadeOutMs: 20 };
const SOUND_END_FADES: Fades = { fadeInMs: 5, fadeOutMs: 120 };

export interface EncodedClip {
  mp3: Buffer;
  durationMs: number;
}

/** The range of a recording to keep, and how often to play it. */
export interface SoundEdit extends TimeRange {
  playCount: number;
  gapMs: number;
}

function trimSilence(samples: Float32Array, thresholdDb: number): Float32Array {
  const { startMs, endMs } = findActiveRange(samples, thresholdDb);
  return sliceRange(samples, {
    startMs: startMs - LEADING_MARGIN_MS,
    endMs: endMs + TRAILING_MARGIN_MS,
  });
}

/** Applies `gainDb`, or the smaller gain that puts the peak at `peakCeilingDb`. */
function applyLimitedGain(
  samples: Float32Array,
  gainDb: number,
  peakCeilingDb: number,
): Float32Array {
  return applyGain(samples, Math.min(gainDb, peakCeilingDb - getPeakDb(samples)));
}

async function encodeClip(samples: Float32Array, tempPrefix: string): Promise<EncodedClip> {
  return {
    mp3: await encodeMp3(samples, tempPrefix),
    durationMs: Math.round(getDurationMs(samples.length)),
  };
}

/** Trims, normalizes and encodes the speech in `wavPath`. */
export async function masterSpeech(wavPath: string, tempPrefix: string): Promise<EncodedClip> {
  const decoded = await decodeAudio(wavPath, 'wav');
  const peakDb = getPeakDb(decoded);
  if (peakDb < MIN_SPEECH_PEAK_DB) {
    throw new Error(
      `The mono mix peaks below ${MIN_SPEECH_PEAK_DB} dBFS: the file is silent or its channels cancel`,
    );
  }

  // The input level is arbitrary, so the trim before the measurement is relative to the peak.
  const speech = trimSilence(decoded, peakDb + SILENCE_THRESHOLD_DB);
  const gainDb = SPEECH_LOUDNESS_LUFS - (await measureLoudness(speech, tempPrefix));
  const normalized = applyLimitedGain(speech, gainDb, SPEECH_PEAK_CEILING_DB);
  const trimmed = trimSilence(normalized, SILENCE_THRESHOLD_DB);

  const onsetMs = Math.round(findActiveRange(trimmed, SPEECH_ONSET_DB).startMs);
  if (onsetMs > MAX_SPEECH_ONSET_MS) {
    throw new Error(
      `${onsetMs} ms of noise above ${SILENCE_THRESHOLD_DB} dBFS precede the speech: trim or denoise the file`,
    );
  }
  return encodeClip(applyFades(trimmed, SPEECH_FADES), tempPrefix);
}

/** Cuts, repeats, normalizes and encodes the recording in `flacPath`. */
export async function masterSound(
  flacPath: string,
  edit: SoundEdit,
  tempPrefix: string,
): Promise<EncodedClip> {
  const excerpt = applyFades(sliceRange(await decodeAudio(flacPath, 'flac'), edit), SOUND_FADES);
  const sound = applyFades(repeatSamples(excerpt, edit.playCount, edit.gapMs), SOUND_END_FADES);
  const gainDb = SOUND_LOUDNESS_LUFS - (await measureLoudness(sound, tempPrefix));
  return encodeClip(applyLimitedGain(sound, gainDb, SOUND_PEAK_CEILING_DB), tempPrefix);
}
