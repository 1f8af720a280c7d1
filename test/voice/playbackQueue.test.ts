import { getRecordingClip, getSoundClip } from '../../src/voice/clips';
import { createPlaybackQueue } from '../../src/voice/playbackQueue';
import { createFakeAudioPlayer } from '../fakes/audioPlayer.fake';

const [cow, cat, dog] = ['sounds/cow', 'sounds/cat', 'sounds/dog'].map(getSoundClip);

function createQueue(playerState = {}) {
  const player = Object.assign(createFakeAudioPlayer(), playerState);
  return { player, queue: createPlaybackQueue(player) };
}

beforeEach(() => jest.useFakeTimers());

test('a sequence that is replaced during a pending call is never started', async () => {
  const { player, queue } = createQueue({ latencyMs: 200 });

  [cow, cat, dog].forEach(clip => queue.playSequence([clip]));
  await jest.runAllTimersAsync();

  expect(player.startedClipIds).toEqual(['sounds/cow', 'sounds/dog']);
});

test('a replaced sequence does not report its end', async () => {
  const { queue } = createQueue();
  const onEnd = jest.fn();

  queue.playSequence([cow], onEnd);
  queue.playSequence([cat]);
  await jest.runAllTimersAsync();

  expect(onEnd).not.toHaveBeenCalled();
});

test('cancelling a replaced sequence does not stop its successor', async () => {
  const { player, queue } = createQueue();
  const cancelSequence = queue.playSequence([cow]);
  queue.playSequence([cat]);

  cancelSequence();
  await jest.advanceTimersByTimeAsync(100);

  expect(player.playingClipId).toBe('sounds/cat');
});

test('the fallback plays in place of a clip that cannot start', async () => {
  const { player, queue } = createQueue();
  const missingRecording = getRecordingClip({ fileName: 'missing.m4a', durationMs: 500 });

  queue.playSequence([{ ...missingRecording, fallback: cat }, dog]);
  await jest.runAllTimersAsync();

  expect(player.startedClipIds).toEqual(['recording/missing.m4a', 'sounds/cat', 'sounds/dog']);
});

test('a player call that never settles does not block the sequence', async () => {
  const { player, queue } = createQueue();
  jest.spyOn(player, 'startPlayback').mockReturnValueOnce(new Promise(() => {}));

  queue.playSequence([cow, cat]);
  await jest.advanceTimersByTimeAsync(3100);

  expect(player.playingClipId).toBe('sounds/cat');
});

test('a clip that starts after its call timed out is stopped', async () => {
  const { player, queue } = createQueue({ latencyMs: 5000 });
  queue.playSequence([cow]);
  player.latencyMs = 0;

  await jest.advanceTimersByTimeAsync(5100);

  expect(player.playingClipId).toBeNull();
});
