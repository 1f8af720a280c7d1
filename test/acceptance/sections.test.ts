import { screen } from '@testing-library/react-native';
import { createFixture } from '../../dev/fixtures';
import { createProgress, getFirstCardIds } from '../../dev/recordBuilders';
import { advanceTime, launchApp } from '../helpers/appHarness';
import { getSavedCompletedIds } from '../helpers/storedProgress';
import {
  getCurrentCard,
  openSection,
  pressById,
  pressCorrectOption,
  pressRepeatedly,
} from '../helpers/userActions';

async function completeLastCard() {
  await launchApp(createFixture('last-card'));
  await openSection('fruit');
  await pressCorrectOption();
  await advanceTime(2500);
}

test('a section opens at its first incomplete card', async () => {
  await launchApp({ progress: createProgress(getFirstCardIds('fruit', 4)) });

  await openSection('fruit');

  expect(getCurrentCard().order).toBe(4);
});

test('skipping cards completes nothing', async () => {
  const device = await launchApp();
  await openSection('fruit');

  await pressRepeatedly('next-card', 3);

  expect(getSavedCompletedIds(device)).toEqual([]);
});

test('only the current card and its neighbors are mounted', async () => {
  await launchApp();
  await openSection('fruit');

  await pressRepeatedly('next-card', 5);

  expect(screen.getAllByTestId(/^card-/, { includeHiddenElements: true })).toHaveLength(3);
});

test('the first card disables the previous arrow', async () => {
  await launchApp();

  await openSection('fruit');

  expect(screen.getByTestId('previous-card')).toBeDisabled();
});

test('completing a section shows a celebration', async () => {
  await completeLastCard();

  expect(screen.getByText('All done!')).toBeOnTheScreen();
});

test('the celebration ends on the Section list', async () => {
  await completeLastCard();

  await advanceTime(3500);

  expect(screen.getByText('12/12')).toBeOnTheScreen();
});

test('skipping the last card returns to the Section list without a celebration', async () => {
  await launchApp(createFixture('last-card'));
  await openSection('fruit');

  await pressById('next-card');

  expect(screen.getByText('11/12')).toBeOnTheScreen();
});
