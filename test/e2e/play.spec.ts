import { expect } from '@playwright/test';
import {
  findById,
  openSection,
  skipCards,
  tapById,
  tapOption,
} from '../../scripts/preview/pageActions';
import { getFinishedClipIds, test } from './fixtures';

test('a tapped cow says its name, then moos', async ({ page }) => {
  await page.goto('/');
  await openSection(page, 'farm_animals');

  await tapById(page, 'listen-picture');

  await expect
    .poll(async () => (await getFinishedClipIds(page)).slice(-2))
    .toEqual(['en/word_cow', 'sounds/cow']);
});

test('an answered question is still complete after a reload', async ({ page }) => {
  await page.goto('/');
  await openSection(page, 'first_words');
  await tapOption(page, 'wrong');
  await tapOption(page, 'wrong');
  await tapOption(page, 'correct');
  await page.getByLabel('Card 2 of 14').waitFor();

  await page.reload();
  await tapById(page, 'band-age_1');

  await expect(findById(page, 'section-first_words')).toContainText('1/14');
});

test('card 11 of a fresh install is locked', async ({ page }) => {
  await page.goto('/');
  await openSection(page, 'plus_and_minus');

  await skipCards(page, 10);

  await expect(page.getByText('These cards are locked')).toBeVisible();
});

test('the tenth card puts a sticker into the album', async ({ page }) => {
  await page.goto('/?fixture=nine-cards');
  await openSection(page, 'fruit');
  await tapOption(page, 'correct');
  await page.getByText('A new sticker!').waitFor();

  await tapById(page, 'go-back', 'go-home', 'open-album');

  await expect(findById(page, 'earned-sticker_dog')).toBeVisible();
});

test('the daily limit opens Break', async ({ page }) => {
  await page.goto('/?fixture=limit-near');

  await openSection(page, 'tens_and_ones');

  await expect(page.getByText('Time for a break!')).toBeVisible();
});
