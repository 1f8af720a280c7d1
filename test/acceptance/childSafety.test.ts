import { fireEvent, screen } from '@testing-library/react-native';
import { createFixture } from '../../dev/fixtures';
import { advanceTime, launchApp, pressAndroidBack } from '../helpers/appHarness';
import { getVisibleScreen, isParentScreen } from '../helpers/visibleScreen';
import {
  openSection,
  openSettings,
  passGate,
  pressById,
  pressElement,
  swipeToPage,
} from '../helpers/userActions';

const openScreen = {
  Home: () => launchApp(),
  async SectionList() {
    await launchApp();
    await pressById('band-age_1');
  },
  async CardPlay() {
    await launchApp();
    await openSection('count_to_5');
  },
  async Locked() {
    await openScreen.CardPlay();
    await swipeToPage(10);
  },
  async Break() {
    await launchApp(createFixture('limit-near'));
    await openSection('first_words');
    await advanceTime(10_000);
  },
  async Album() {
    await launchApp(createFixture('in-progress'));
    await pressById('open-album');
  },
};

test.each(Object.keys(openScreen))(
  'no control on %s shows a price or a setting',
  async screenName => {
    await openScreen[screenName]();
    const controlCount = screen.getAllByRole('button').length;

    for (let controlIndex = 0; controlIndex < controlCount; controlIndex += 1) {
      screen.unmount();
      await openScreen[screenName]();
      await pressElement(screen.getAllByRole('button')[controlIndex]);

      expect(isParentScreen(getVisibleScreen())).toBe(false);
      expect(screen.queryByText(/\$|buy|purchase/i)).toBeNull();
    }
  },
);

describe("Android's back button", () => {
  test.each([
    ['SectionList', 'Home'],
    ['CardPlay', 'SectionList'],
    ['Locked', 'SectionList'],
    ['Break', 'SectionList'],
    ['Album', 'Home'],
  ])('leads from %s to %s', async (screenName, expectedScreen) => {
    await openScreen[screenName]();

    await pressAndroidBack();

    expect(getVisibleScreen()).toBe(expectedScreen);
  });

  describe.each([
    ['Home', 'open-settings'],
    ['CardPlay', 'open-settings'],
    ['Break', 'open-settings'],
    ['Locked', 'open-purchase'],
  ])('returns to %s', (screenName, gateTestId) => {
    test('from the gate', async () => {
      await openScreen[screenName]();
      await pressById(gateTestId);

      await pressAndroidBack();

      expect(getVisibleScreen()).toBe(screenName);
    });

    test("from the gate's target", async () => {
      await openScreen[screenName]();
      await pressById(gateTestId);
      await passGate();

      await pressAndroidBack();

      expect(getVisibleScreen()).toBe(screenName);
    });
  });

  test.each(['open-recorder', 'open-report', 'open-full-version', 'open-privacy'])(
    'returns to Settings after %s',
    async testId => {
      await launchApp();
      await openSettings();
      await pressById(testId);

      await pressAndroidBack();

      expect(getVisibleScreen()).toBe('Settings');
    },
  );
});

test('two controls that are released together open one screen', async () => {
  await launchApp();
  const controls = [screen.getByTestId('band-age_0'), screen.getByTestId('open-album')];

  controls.forEach(control => fireEvent.press(control));
  await advanceTime(0);

  expect(getVisibleScreen()).toBe('SectionList');
});
