import { screen } from '@testing-library/react-native';
import { createFixture } from '../../dev/fixtures';
import { createPlayDays } from '../../dev/recordBuilders';
import { createFakeDevice } from '../fakes/device.fake';
import { fakeViews } from '../fakes/views.fake';
import {
  advanceTime,
  launchApp,
  restartApp,
  setAppState,
  startApp,
  suspendApp,
} from '../helpers/appHarness';
import { getSavedSeconds } from '../helpers/storedProgress';
import {
  getCurrentCard,
  openSection,
  openSettings,
  pressButton,
  pressById,
} from '../helpers/userActions';

const BREAK_TITLE = 'Time for a break!';
const HOUR_MS = 3_600_000;

async function startPlay(fixture = {}) {
  const device = await launchApp(fixture);
  await openSection('fruit');
  return device;
}

describe('Break', () => {
  test('appears when 15 s of play follow 9 min 50 s of a 10 min limit', async () => {
    await startPlay(createFixture('limit-near'));

    await advanceTime(15_000);

    expect(screen.getByText(BREAK_TITLE)).toBeOnTheScreen();
  });

  test('does not appear before the limit', async () => {
    await startPlay(createFixture('limit-near'));

    await advanceTime(9900);

    expect(screen.queryByText(BREAK_TITLE)).toBeNull();
  });

  test('stops every prompt and timer of Card play', async () => {
    const { audioPlayer } = await startPlay(createFixture('limit-near'));
    await advanceTime(9500);
    await pressById('next-card');
    audioPlayer.startedClipIds = [];

    await advanceTime(20_000);

    expect(audioPlayer.startedClipIds).toEqual(['en/phrase_break_time']);
  });

  test('blocks a section that is opened after the limit', async () => {
    await startPlay(createFixture('limit-reached'));

    expect(screen.getByText(BREAK_TITLE)).toBeOnTheScreen();
  });

  test('closes on resume the next day', async () => {
    await startPlay(createFixture('limit-reached'));

    await suspendApp(24 * HOUR_MS);

    expect(getCurrentCard()).not.toBeNull();
  });

  test('closes at midnight without a restart', async () => {
    jest.setSystemTime(new Date(2027, 0, 15, 23, 59, 57));
    await startPlay(createFixture('limit-reached'));

    await advanceTime(4000);

    expect(getCurrentCard()).not.toBeNull();
  });

  test.each(['+10 min today', 'Lengthen the daily limit'])(
    'closes at the same card after "%s"',
    async buttonName => {
      await startPlay(createFixture('limit-near'));
      await pressById('next-card');
      await advanceTime(10_000);

      await openSettings();
      await pressButton(buttonName);
      await pressById('go-back');

      expect(getCurrentCard().order).toBe(1);
    },
  );

  test('appears at once when the limit is lowered below the time played', async () => {
    await startPlay({ settings: { dailyLimitMin: 15 }, playDays: createPlayDays([700]) });

    await openSettings();
    await pressButton('Shorten the daily limit');
    await pressById('go-back');

    expect(screen.getByText(BREAK_TITLE)).toBeOnTheScreen();
  });

  test('returns when the clock moves back to a day that is used up', async () => {
    await startPlay(createFixture('limit-reached'));
    await suspendApp(24 * HOUR_MS);

    await suspendApp(-24 * HOUR_MS);

    expect(screen.getByText(BREAK_TITLE)).toBeOnTheScreen();
  });
});

describe('play time', () => {
  test('is counted with the limit off, and saved on leaving Card play', async () => {
    const device = await startPlay();

    await advanceTime(6000);
    await pressById('go-back');
    await advanceTime(6000);

    expect(getSavedSeconds(device)).toBe(6);
  });

  test('is not counted in the background', async () => {
    const device = await startPlay();

    await advanceTime(2000);
    await setAppState('background');
    await advanceTime(10_000);

    expect(getSavedSeconds(device)).toBe(2);
  });

  test('loses at most 5 s when the app is killed', async () => {
    const device = await startPlay();

    await advanceTime(11_900);
    await restartApp(device);

    expect(getSavedSeconds(device)).toBeGreaterThanOrEqual(7);
  });

  test.each([-3, 3])('ignores a clock that moves by %i hours', async hourCount => {
    const device = await startPlay();

    jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
    await advanceTime(8000);

    expect(getSavedSeconds(device)).toBe(8);
  });

  test('starts from zero when midnight passes during play', async () => {
    jest.setSystemTime(new Date(2027, 0, 15, 23, 59, 55));
    const device = await startPlay(createFixture('limit-near'));

    await advanceTime(13_000);

    expect([getSavedSeconds(device, '2027-01-15'), getSavedSeconds(device, '2027-01-16')]).toEqual([
      595, 8,
    ]);
  });

  test('is saved without a render of Card play', async () => {
    const Pager = jest.fn(fakeViews.Pager);
    const device = await startApp(createFakeDevice({ settings: { dailyLimitMin: 10 } }), {
      ...fakeViews,
      Pager,
    });
    await openSection('fruit');
    await advanceTime(16_000);
    Pager.mockClear();

    await advanceTime(12_000);

    expect(getSavedSeconds(device)).toBe(28);
    expect(Pager).not.toHaveBeenCalled();
  });
});
