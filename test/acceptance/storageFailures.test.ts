import { screen } from '@testing-library/react-native';
import {
  createPlayDays,
  createProgress,
  getFirstCardIds,
  PURCHASED_ENTITLEMENT,
} from '../../dev/recordBuilders';
import { createFakeDevice } from '../fakes/device.fake';
import { fakeViews } from '../fakes/views.fake';
import { advanceTime, launchApp, startApp } from '../helpers/appHarness';
import { getSavedCompletedIds, getSavedSeconds } from '../helpers/storedProgress';
import {
  getCurrentCard,
  openSection,
  openSettings,
  pressButton,
  pressById,
  pressCorrectOption,
} from '../helpers/userActions';

function launchWithStorageState(storageState) {
  const device = createFakeDevice({
    entitlement: PURCHASED_ENTITLEMENT,
    playDays: createPlayDays([300]),
  });
  Object.assign(device.storage, storageState);
  return startApp(device);
}

describe('a slow cold start', () => {
  test('keeps the splash until the records are read', async () => {
    const { splash } = await launchWithStorageState({ latencyMs: 2000 });
    const earlyCallCount = splash.hideSplash.mock.calls.length;

    await advanceTime(2000);

    expect([earlyCallCount, splash.hideSplash.mock.calls.length]).toEqual([0, 1]);
  });

  test('writes nothing', async () => {
    const { storage } = await launchWithStorageState({ latencyMs: 2000 });

    await advanceTime(3000);

    expect(storage.writtenKeys).toEqual([]);
  });

  test('keeps the stored purchase', async () => {
    await launchWithStorageState({ latencyMs: 2000 });

    await advanceTime(2000);

    expect(screen.getByTestId('band-age_0')).toHaveAccessibleName('Tap and listen, ages 0+');
  });

  test('continues from the stored play time', async () => {
    const device = await launchWithStorageState({ latencyMs: 2000 });
    await advanceTime(2000);

    await openSection('fruit');
    await advanceTime(7000);

    expect(getSavedSeconds(device)).toBe(304);
  });
});

describe('when the entitlement cannot be read', () => {
  test('the stored purchase is not overwritten', async () => {
    const { storage } = await launchWithStorageState({ unreadableKeys: new Set(['entitlement']) });

    await advanceTime(5000);

    expect(storage.writtenKeys).toEqual([]);
  });

  test('"Try again" opens the unlocked app', async () => {
    const { storage } = await launchWithStorageState({ unreadableKeys: new Set(['entitlement']) });
    storage.unreadableKeys.clear();

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Tap and listen, ages 0+' })).toBeOnTheScreen();
  });
});

test('the app starts with its other records when one key holds malformed JSON', async () => {
  const device = createFakeDevice({ entitlement: PURCHASED_ENTITLEMENT });
  device.storage.entries.set('progress', '{"version":1,"da');

  await startApp(device);

  expect(screen.getByRole('button', { name: 'Tap and listen, ages 0+' })).toBeOnTheScreen();
});

test('progress that names a removed card gives correct counts', async () => {
  await launchApp({ progress: createProgress([...getFirstCardIds('fruit', 3), 'fruit_removed']) });

  await openSettings();
  await pressById('open-report');

  expect(screen.getByText('3 of 360')).toBeOnTheScreen();
});

describe('when every write rejects for a minute', () => {
  async function playWithoutStorage() {
    const device = await launchWithStorageState({ isWritable: false });
    await openSection('fruit');
    await pressCorrectOption();
    await advanceTime(60_000);
    return device;
  }

  test('play continues', async () => {
    await playWithoutStorage();

    expect(getCurrentCard().order).toBe(1);
  });

  test('Settings shows a notice', async () => {
    await playWithoutStorage();

    await openSettings();

    expect(screen.getByText(/can’t be saved right now/)).toBeOnTheScreen();
  });

  test('the progress is saved afterwards', async () => {
    const device = await playWithoutStorage();

    device.storage.isWritable = true;
    await advanceTime(3000);

    expect(getSavedCompletedIds(device)).toEqual(getFirstCardIds('fruit', 1));
  });
});

test('a restart from the crash fallback keeps progress that was not yet saved', async () => {
  const Pager = jest.fn(fakeViews.Pager);
  const { storage } = await startApp(createFakeDevice(), { ...fakeViews, Pager });
  storage.isWritable = false;
  await openSection('fruit');
  await pressCorrectOption();
  Pager.mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await pressById('next-card');
  console.error.mockClear();

  await pressButton('Restart');
  await pressById('band-age_3');

  expect(screen.getByText('1/12')).toBeOnTheScreen();
});
