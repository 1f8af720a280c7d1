import { screen } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/device.fake';
import { launchApp, startApp } from '../helpers/appHarness';
import {
  getCurrentCard,
  openSection,
  openSettings,
  pressById,
  pressCorrectOption,
} from '../helpers/userActions';

async function switchToRussianOnSecondCard(sectionId) {
  const { audioPlayer } = await launchApp();
  await openSection(sectionId);
  await pressById('next-card');
  const card = getCurrentCard();
  await openSettings();
  await pressById('language-ru');
  await pressById('go-back');
  return { audioPlayer, card };
}

test('the open card speaks its prompt in Russian after the switch', async () => {
  const { audioPlayer, card } = await switchToRussianOnSecondCard('fruit');

  expect(audioPlayer.playingClipId).toBe(card.promptAudio.ru);
});

test('the open card speaks its name in Russian after the switch', async () => {
  const { audioPlayer, card } = await switchToRussianOnSecondCard('fruit');

  await pressCorrectOption();

  expect(audioPlayer.playingClipId).toBe(`ru/word_${card.wordId}`);
});

test('the Russian prompt is displayed without stress marks', async () => {
  await switchToRussianOnSecondCard('farm_animals');

  expect(screen.getByText('Нажми на картинку!')).toBeOnTheScreen();
});

test('an open first-letter card switches to Cyrillic options', async () => {
  await switchToRussianOnSecondCard('first_letter');

  expect(screen.getAllByRole('button', { name: /^[А-Я]$/ })).toHaveLength(3);
});

test('a Russian device starts in Russian', async () => {
  await startApp({ ...createFakeDevice(), deviceLanguage: 'ru' });

  expect(screen.getByLabelText('Карточки Туки')).toBeOnTheScreen();
});
