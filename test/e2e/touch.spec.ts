import { expect } from '@playwright/test';
import { findById, getCurrentCard, openSection } from '../../scripts/preview/pageActions';
import { test } from './fixtures';

test.use({ hasTouch: true });

/** Opens a question, and returns a touch point on each option together with a touch screen. */
async function openQuestion(page) {
  await page.goto('/');
  await openSection(page, 'fruit');
  const card = await getCurrentCard(page);
  const session = await page.context().newCDPSession(page);
  const points = [];
  for (const [id, optionId] of card.options.entries()) {
    const { x, y, width, height } = await findById(page, `option-${optionId}`).boundingBox();
    points.push({ id, x: x + width / 2, y: y + height / 2 });
  }
  const correctIndex = card.options.indexOf(card.correctOptionId);
  return {
    correctPoint: points[correctIndex],
    wrongPoints: points.filter(point => point.id !== correctIndex),
    sendTouch: (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints }),
  };
}

function getSavedCardProgress(page) {
  return page.evaluate(
    () => JSON.parse(localStorage.getItem('tuki-cards.progress'))?.data.cardProgress,
  );
}

test('two fingers on two wrong options count as one attempt', async ({ page }) => {
  const { wrongPoints, sendTouch } = await openQuestion(page);

  await sendTouch('touchStart', wrongPoints);
  await sendTouch('touchEnd', []);

  await expect.poll(() => getSavedCardProgress(page)).toMatchObject([{ wrongTaps: 1 }]);
});

for (const [area, palmY] of [
  ['the ground', 820],
  ['the pager', 700],
]) {
  test(`a tap counts while a palm rests on ${area}`, async ({ page }) => {
    const { correctPoint, sendTouch } = await openQuestion(page);
    const palmPoint = { id: 9, x: 40, y: palmY, radiusX: 30, radiusY: 30 };
    await sendTouch('touchStart', [palmPoint]);

    await sendTouch('touchStart', [palmPoint, correctPoint]);
    await sendTouch('touchEnd', [correctPoint]);

    await expect.poll(() => getSavedCardProgress(page)).toMatchObject([{ completed: true }]);
  });
}

test('a 5 s hold counts as a tap', async ({ page }) => {
  const { correctPoint, sendTouch } = await openQuestion(page);

  await sendTouch('touchStart', [correctPoint]);
  await page.waitForTimeout(5000);
  await sendTouch('touchEnd', []);

  await expect.poll(() => getSavedCardProgress(page)).toMatchObject([{ completed: true }]);
});

test('a swipe that starts on an option changes the card without answering it', async ({ page }) => {
  const { correctPoint, sendTouch } = await openQuestion(page);

  await sendTouch('touchStart', [correctPoint]);
  for (const distance of [10, 20, 30, 50, 70, 90, 95]) {
    await sendTouch('touchMove', [{ ...correctPoint, x: correctPoint.x - distance }]);
  }
  await sendTouch('touchEnd', []);

  await expect(page.getByLabel('Card 2 of 12')).toBeVisible();
  expect(await getSavedCardProgress(page)).toBeUndefined();
});
