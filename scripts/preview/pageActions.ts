import type { Locator, Page } from '@playwright/test';
import { getCard, getSection } from '../../src/content/lookup';
import type { Card } from '../../src/content/types';

/** How long a finger stays down during a quick tap. */
const TAP_CONTACT_MS = 80;

/** Excludes covered screens and the pager's neighbors, which are hidden from screen readers. */
export const EXPOSED = ':not([aria-hidden="true"] *)';

export function getSelector(testId: string): string {
  return `[data-testid="${testId}"]${EXPOSED}`;
}

export function findById(page: Page, testId: string): Locator {
  return page.locator(getSelector(testId));
}

export async function tapById(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) {
    const element = findById(page, testId);
    await element.waitFor();
    // Playwright otherwise waits for a breathing or pulsing target to stop moving.
    await element.click({ force: true, delay: TAP_CONTACT_MS });
  }
}

export async function openSection(page: Page, sectionId: string): Promise<void> {
  await tapById(page, `band-${getSection(sectionId).bandId}`, `section-${sectionId}`);
}

/** Waits until `cardId` is current and has slid to the center of the window. */
export async function waitForCard(page: Page, cardId: string): Promise<void> {
  await page.waitForFunction(
    selector => {
      const box = document.querySelector(selector)?.getBoundingClientRect();
      return box && Math.abs(box.left + box.right - window.innerWidth) < 2;
    },
    getSelector(`card-${cardId}`),
  );
}

export async function getCurrentCard(page: Page): Promise<Card> {
  const testId = await page.locator(`[data-testid^="card-"]${EXPOSED}`).getAttribute('data-testid');
  return getCard(String(testId).replace('card-', ''));
}

/** Opens the section of `card` from Home, and moves forward to that card. */
export async function openCard(page: Page, card: Card): Promise<void> {
  await openSection(page, card.sectionId);
  await skipCards(page, card.order - (await getCurrentCard(page)).order);
  await waitForCard(page, card.id);
}

export async function skipCards(page: Page, cardCount: number): Promise<void> {
  for (let skipCount = 0; skipCount < cardCount; skipCount += 1) {
    const card = await getCurrentCard(page);
    await tapById(page, 'next-card');
    await findById(page, `card-${card.id}`).waitFor({ state: 'detached' });
  }
}

export async function tapOption(page: Page, answer: 'correct' | 'wrong'): Promise<void> {
  const { options, correctOptionId } = await getCurrentCard(page);
  const optionId =
    answer === 'correct' ? correctOptionId : options.find(id => id !== correctOptionId);
  await tapById(page, `option-${optionId}`);
}

export async function passGate(page: Page): Promise<void> {
  const [a, b] = (await findById(page, 'gate-question').innerText()).split(/\D+/);
  const digits = [...String(Number(a) * Number(b))];
  await tapById(page, ...digits.map(digit => `gate-key-${digit}`), 'gate-submit');
}

/** Passes the gate into Settings, then taps `testIds`. */
export async function openSettings(page: Page, ...testIds: string[]): Promise<void> {
  await tapById(page, 'open-settings');
  await passGate(page);
  await tapById(page, ...testIds);
}

/** Presses the record button for `durationMs`, without releasing it. */
export async function holdRecordButton(page: Page, durationMs: number): Promise<void> {
  await findById(page, 'record').hover();
  await page.mouse.down();
  await page.waitForTimeout(durationMs);
}

export async function recordTake(page: Page, durationMs: number): Promise<void> {
  await holdRecordButton(page, durationMs);
  await page.mouse.up();
  await findById(page, 'notice').waitFor();
}
