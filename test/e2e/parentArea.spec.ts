import { expect } from '@playwright/test';
import {
  findById,
  openSection,
  openSettings,
  recordTake,
  tapById,
} from '../../scripts/preview/pageActions';
import { getFinishedClipIds, test } from './fixtures';

test('Settings switches an open card to Russian', async ({ page }) => {
  await page.goto('/');
  await openSection(page, 'farm_animals');

  await openSettings(page, 'language-ru', 'go-back', 'listen-picture');

  await expect.poll(() => getFinishedClipIds(page)).toContain('ru/word_cow');
});

test('a recorded name plays on its card after a reload', async ({ page }) => {
  await page.goto('/');
  await openSettings(page, 'open-recorder', 'recording-farm_animals_cow');
  await recordTake(page, 2500);

  await page.reload();
  await openSection(page, 'farm_animals');
  await tapById(page, 'listen-picture');

  await expect.poll(() => getFinishedClipIds(page)).toContain('recording');
});

test('a purchase is still there after a reload', async ({ page }) => {
  await page.goto('/');
  await openSettings(page, 'open-full-version');
  await page.getByRole('button', { name: 'Buy for $4.99' }).click();
  await page.getByText('Thank you!').waitFor();

  await page.reload();
  await findById(page, 'band-age_0').waitFor();

  await expect(findById(page, 'lock-badge')).toHaveCount(0);
});
