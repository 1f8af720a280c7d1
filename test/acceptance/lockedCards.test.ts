import { screen, within } from '@testing-library/react-native';
import { createProgress, getFirstCardIds, PURCHASED_ENTITLEMENT } from '../../dev/recordBuilders';
import { getSection } from '../../src/content/lookup';
import { advanceTime, launchApp, pressAndroidBack } from '../helpers/appHarness';
import {
  getCurrentCard,
  openSection,
  pressButton,
  pressById,
  pressCorrectOption,
  pressRepeatedly,
  swipeToPage,
  waitUntil,
} from '../helpers/userActions';

const LOCKED_TITLE = 'These cards are locked';

test('a fresh install plays cards 1 to 10, then shows Locked', async () => {
  await launchApp();
  await openSection('fruit');

  for (const cardId of getFirstCardIds('fruit', 10)) {
    await waitUntil(() => getCurrentCard()?.id === cardId);
    await advanceTime(400);
    await pressCorrectOption();
  }
  await advanceTime(7000);

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('the arrow on card 10 opens Locked', async () => {
  await launchApp();
  await openSection('farm_animals');

  await pressRepeatedly('next-card', 10);

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('a swipe to card 11 opens Locked', async () => {
  await launchApp();
  await openSection('farm_animals');

  await swipeToPage(10);

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

test('a locked card is not mounted beside card 10', async () => {
  await launchApp();
  await openSection('fruit');

  await swipeToPage(9);

  const lockedCardId = getSection('fruit').cardIds[10];
  expect(screen.queryByTestId(`card-${lockedCardId}`, { includeHiddenElements: true })).toBeNull();
});

test('no prompt or timer of Card play continues on Locked', async () => {
  const { audioPlayer } = await launchApp();
  await openSection('fruit');
  await swipeToPage(9);
  await pressCorrectOption();
  audioPlayer.startedClipIds = [];

  await pressById('next-card');
  await advanceTime(15_000);

  expect(audioPlayer.startedClipIds).toEqual(['en/phrase_locked']);
});

test.each([
  ['the Back button', () => pressButton('Back')],
  ["Android's back button", pressAndroidBack],
])('%s on Locked returns to the Section list', async (_name, goBack) => {
  await launchApp();
  await openSection('fruit');
  await swipeToPage(10);

  await goBack();

  expect(screen.getByTestId('section-fruit')).toBeOnTheScreen();
});

test('a section whose free cards are complete opens at card 1', async () => {
  await launchApp({ progress: createProgress(getFirstCardIds('fruit', 10)) });

  await openSection('fruit');

  expect(getCurrentCard().order).toBe(0);
});

test('every band has a lock badge in the free version', async () => {
  await launchApp();

  expect(screen.getAllByTestId('lock-badge')).toHaveLength(9);
});

test('no band has a lock badge in the full version', async () => {
  await launchApp({ entitlement: PURCHASED_ENTITLEMENT });

  const badges = screen
    .getAllByTestId(/^band-/)
    .flatMap(tile => within(tile).queryAllByTestId('lock-badge'));
  expect(badges).toEqual([]);
});
