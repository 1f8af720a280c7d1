import { createProgress, PURCHASED_ENTITLEMENT } from '../../dev/recordBuilders';
import { loadAppRuntime } from '../../src/state/appRuntime';
import { updateSettings } from '../../src/state/recordActions';
import { createFakeDevice } from '../fakes/device.fake';
import formatVersion1 from './formatVersion1.json';

async function loadRecords(device) {
  const { recordStore, writer } = await loadAppRuntime(device);
  await writer.waitUntilSaved();
  return recordStore.getState();
}

test('records of format version 1 load whole', async () => {
  const device = createFakeDevice();
  device.recordingFiles.fileNames.add(formatVersion1.recordings[0].fileName);
  for (const [key, data] of Object.entries(formatVersion1)) {
    device.storage.entries.set(key, JSON.stringify({ version: 1, data }));
  }

  expect(await loadRecords(device)).toEqual(formatVersion1);
});

test('two settings that change in one tick both persist', async () => {
  const device = createFakeDevice();
  const { recordStore, writer } = await loadAppRuntime(device);

  updateSettings(recordStore, { language: 'ru' });
  updateSettings(recordStore, { dailyLimitMin: 25 });
  await writer.waitUntilSaved();

  expect(device.storage.readRecord('settings')).toMatchObject({
    language: 'ru',
    dailyLimitMin: 25,
  });
});

test('an unknown language falls back, and the other settings are kept', async () => {
  const { settings } = await loadRecords(
    createFakeDevice({ settings: { language: 'de', dailyLimitMin: 15 } }),
  );

  expect(settings).toMatchObject({ language: 'en', dailyLimitMin: 15 });
});

test('the valid entries beside an invalid one are kept', async () => {
  const progress = createProgress(['farm_animals_cow']);
  const device = createFakeDevice({
    progress: { ...progress, cardProgress: [null, ...progress.cardProgress] },
  });

  expect((await loadRecords(device)).progress).toEqual(progress);
});

test('full access survives an invalid field of the entitlement', async () => {
  const device = createFakeDevice({ entitlement: { ...PURCHASED_ENTITLEMENT, unlockedAt: 5 } });

  expect((await loadRecords(device)).entitlement.state).toBe('full');
});

test.each(['{"version":1,"da', 'null', '', '{"version":9,"data":[]}'])(
  'the invalid value %j is backed up before it is replaced',
  async text => {
    const device = createFakeDevice();
    device.storage.entries.set('playDays', text);

    await loadRecords(device);

    expect(device.storage.writtenKeys).toEqual([
      expect.stringMatching(/^playDays\.backup\./),
      'playDays',
    ]);
    expect(device.storage.entries.get(device.storage.writtenKeys[0])).toBe(text);
  },
);

test('a stored pending entitlement loads as free', async () => {
  const device = createFakeDevice({
    entitlement: { state: 'pending', source: null, orderId: null, unlockedAt: null },
  });

  expect((await loadRecords(device)).entitlement.state).toBe('free');
});
