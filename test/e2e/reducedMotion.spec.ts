import { expect, test } from '@playwright/test';
import { findById, openSection, tapOption } from '../../scripts/preview/pageActions';

// Playwright's own `test`, because Reanimated logs a development warning under reduced motion.
test('under reduced motion the hint is a ring that does not move', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await openSection(page, 'fruit');
  await tapOption(page, 'wrong');
  await tapOption(page, 'wrong');
  const initialBox = await findById(page, 'hint-ring').boundingBox();

  await page.waitForTimeout(400);

  expect(await findById(page, 'hint-ring').boundingBox()).toEqual(initialBox);
});
