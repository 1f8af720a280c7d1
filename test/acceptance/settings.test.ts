import { screen } from '@testing-library/react-native';
import { createFixture } from '../../dev/fixtures';
import { createPlayDays, PURCHASED_ENTITLEMENT } from '../../dev/recordBuilders';
import { launchApp } from '../helpers/appHarness';
import { getSavedCompletedIds } from '../helpers/storedProgress';
import { openSettings, pressButton, pressById } from '../helpers/userActions';

async function launchIntoSettings(fixture = {}) {
  const device = await launchApp(fixture);
  await openSettings();
  return device;
}

describe('the daily limit', () => {
  test('is off by default', async () => {
    await launchIntoSettings();

    expect(screen.getByRole('switch', { name: 'Daily limit' })).not.toBeChecked();
  });

  test('shows the time left today', async () => {
    await launchIntoSettings(createFixture('in-progress'));

    expect(screen.getByText('12 minutes left today')).toBeOnTheScreen();
  });

  test.each([
    [10, 'Shorten the daily limit'],
    [60, 'Lengthen the daily limit'],
  ])('of %i minutes disables "%s"', async (dailyLimitMin, name) => {
    await launchIntoSettings({ settings: { dailyLimitMin } });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('leaves ten minutes after "+10 min today", also when it was exceeded', async () => {
    await launchIntoSettings({ settings: { dailyLimitMin: 10 }, playDays: createPlayDays([3000]) });

    await pressButton('+10 min today');

    expect(screen.getByText('10 minutes left today')).toBeOnTheScreen();
  });
});

describe('Reset progress', () => {
  async function openConfirmation() {
    const device = await launchIntoSettings({
      ...createFixture('in-progress'),
      entitlement: PURCHASED_ENTITLEMENT,
    });
    await pressButton('Reset progress');
    device.storage.writtenKeys = [];
    return device;
  }

  test('clears card progress and stickers', async () => {
    const { storage } = await openConfirmation();

    await pressButton('Reset');

    expect(storage.readRecord('progress')).toEqual({ cardProgress: [], earnedStickers: [] });
  });

  test('changes no other record', async () => {
    const { storage } = await openConfirmation();

    await pressButton('Reset');

    expect(storage.writtenKeys).toEqual(['progress']);
  });

  test('changes nothing when it is cancelled', async () => {
    const device = await openConfirmation();

    await pressButton('Cancel');

    expect(getSavedCompletedIds(device)).toHaveLength(72);
  });
});

describe('the progress report', () => {
  async function openFilledReport() {
    await launchIntoSettings(createFixture('in-progress'));
    await pressById('open-report');
  }

  test('says what to do before any play', async () => {
    await launchIntoSettings();

    await pressById('open-report');

    expect(screen.getByText('Nothing to report yet')).toBeOnTheScreen();
  });

  test('shows the minutes of the last seven days', async () => {
    await openFilledReport();

    expect(screen.getAllByLabelText(/^\w{3}: /).map(day => day.props['aria-label'])).toEqual([
      'Sat: 12 minutes',
      'Sun: 18 minutes',
      'Mon: 0 minutes',
      'Tue: 20 minutes',
      'Wed: 9 minutes',
      'Thu: 15 minutes',
      'Fri: 8 minutes',
    ]);
  });

  test('shows the completion of a band', async () => {
    await openFilledReport();

    expect(screen.getByTestId('completion-age_3')).toHaveTextContent(/25 of 72/);
  });

  test('lists the card with the most wrong taps first', async () => {
    await openFilledReport();

    expect(screen.getAllByTestId(/^practice-/)[0]).toHaveTextContent(/8 \+ 5.*5 misses/);
  });
});

describe('Privacy and credits', () => {
  async function openPrivacy() {
    await launchIntoSettings();
    await pressById('open-privacy');
  }

  test('shows the privacy policy', async () => {
    await openPrivacy();

    expect(screen.getByText('We collect nothing')).toBeOnTheScreen();
  });

  test.each([
    ['Pictures', 'Noto Emoji'],
    ['Sounds', /Jarred Gib/],
    ['License texts', /SIL OPEN FONT LICENSE/],
  ])('expands %s', async (rowName, expectedText) => {
    await openPrivacy();

    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
