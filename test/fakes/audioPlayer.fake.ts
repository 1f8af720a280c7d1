import { audioAssets } from '../../src/content/generated/audioAssets';
import { waitForLatency } from './latency';

const RECORDING_DURATION_MS = 800;

const clipsByAsset = new Map(
  Object.entries(audioAssets).map(([clipId, { asset, durationMs }]) => [
    asset,
    { clipId, durationMs },
  ]),
);

/** Plays each clip for its real duration on Jest's clock. A recording's id is `recording/<fileName>`. */
export function createFakeAudioPlayer(recordingFileNames = new Set<string>()) {
  let endListener = () => {};
  let endTimeout;
  let pendingCallCount = 0;

  async function runCall() {
    pendingCallCount += 1;
    player.hasOverlappingCalls ||= pendingCallCount > 1;
    await waitForLatency(player.latencyMs);
    pendingCallCount -= 1;
    stopClip();
  }

  function stopClip() {
    clearTimeout(endTimeout);
    player.playingClipId = null;
  }

  const player = {
    /** Every clip that `startPlayback` was called with. */
    startedClipIds: [] as string[],
    playingClipId: null as string | null,
    hasOverlappingCalls: false,
    latencyMs: 0,
    canPlay: true,
    endEventCount: 1,

    reset() {
      stopClip();
      pendingCallCount = 0;
    },
    async startPlayback(source) {
      const { clipId, durationMs } =
        source.kind === 'bundled'
          ? clipsByAsset.get(source.asset)
          : { clipId: `recording/${source.fileName}`, durationMs: RECORDING_DURATION_MS };
      player.startedClipIds.push(clipId);
      await runCall();
      if (
        !player.canPlay ||
        (source.kind === 'recording' && !recordingFileNames.has(source.fileName))
      ) {
        throw new Error(`Cannot play clip "${clipId}"`);
      }
      player.playingClipId = clipId;
      endTimeout = setTimeout(() => {
        player.playingClipId = null;
        for (let eventIndex = 0; eventIndex < player.endEventCount; eventIndex += 1) {
          endListener();
        }
      }, durationMs);
    },
    stopPlayback: runCall,
    setEndListener(listener) {
      endListener = listener;
    },
  };
  return player;
}
