import { expect } from '@playwright/test';
import { EXPOSED } from '../../scripts/preview/pageActions';
import { childStates } from '../../scripts/screenshots/childStates';
import { parentStates } from '../../scripts/screenshots/parentStates';
import { test } from './fixtures';

const SMALL_PHONE = { width: 320, height: 640 };
const PROPER_NAMES = ['English', 'App', 'Store', 'Google', 'Play'];
const INSETS = { top: 47, bottom: 48 };
const SETTLE_MS = 1000;

const allStates = [...childStates, ...parentStates];
/** One state of every screen. */
const screenStates = allStates.filter(({ name }) =>
  [
    'home-in-progress',
    'sections-partial',
    'play-count-along',
    'album-complete',
    'locked',
    'break',
    'gate-wrong',
    'settings-limit-on',
    'report-filled',
    'recorder-denied',
    'purchase-failed',
    'privacy',
  ].includes(name),
);

async function openState(page, { query = '', open }, language = 'en') {
  await page.goto(`/?language=${language}&${query}`);
  await page.getByTestId('band-age_0').waitFor();
  await open?.(page);
  await page.waitForTimeout(SETTLE_MS);
}

/** Returns each matching control's size, and the vertical extent that its scroll view leaves visible. */
function measureControls(
  page,
  selector = ':is([role=button], [role=radio], [role=switch], input)',
) {
  return page.locator(selector + EXPOSED).evaluateAll(elements =>
    elements.map(element => {
      const { top, bottom, width, height } = element.getBoundingClientRect();
      let scrollView = element.parentElement;
      while (scrollView.parentElement && getComputedStyle(scrollView).overflowY !== 'auto') {
        scrollView = scrollView.parentElement;
      }
      const clip = scrollView.getBoundingClientRect();
      return {
        label: element.ariaLabel,
        side: Math.round(Math.min(width, height)),
        top: Math.max(top, clip.top),
        bottom: Math.min(bottom, clip.bottom),
      };
    }),
  );
}

/** Returns every displayed word, and whether it is broken across lines. */
function measureWords(page) {
  return page.locator(`#root *${EXPOSED}`).evaluateAll(elements =>
    elements
      .flatMap(element => [...element.childNodes].filter(node => node.nodeType === Node.TEXT_NODE))
      .flatMap(node =>
        [...node.data.matchAll(/\p{L}+/gu)].map(match => {
          const range = new Range();
          range.setStart(node, match.index);
          range.setEnd(node, match.index + match[0].length);
          return {
            word: match[0],
            isBroken: new Set([...range.getClientRects()].map(rect => rect.top)).size > 1,
          };
        }),
      ),
  );
}

for (const state of screenStates) {
  test.describe(`${state.name} in Russian, on a small phone with a notch and a navigation bar`, () => {
    test.describe.configure({ mode: 'default' });
    let controls;
    let words;

    test.beforeAll(async ({ browser }) => {
      const page = await browser.newPage({ viewport: SMALL_PHONE });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
      await openState(page, state, 'ru');
      controls = await measureControls(page);
      words = await measureWords(page);
      await page.close();
      expect(Math.min(controls.length, words.length)).toBeGreaterThan(0);
    });

    test('keeps every control inside the insets', () => {
      const maxBottom = SMALL_PHONE.height - INSETS.bottom;

      expect(controls.filter(({ top, bottom }) => top < INSETS.top || bottom > maxBottom)).toEqual(
        [],
      );
    });

    test('has an exit', () => {
      const exitPattern = state.name.startsWith('home') ? /Настройки/ : /Назад|Закрыть|На главную/;

      expect(controls.map(control => control.label).join()).toMatch(exitPattern);
    });

    test('labels every control', () => {
      expect(controls.filter(control => !control.label)).toEqual([]);
    });

    test('has no control under 44 dp', () => {
      expect(controls.filter(control => control.side < 44)).toEqual([]);
    });

    test('breaks no word across lines', () => {
      expect(words.filter(({ isBroken }) => isBroken)).toEqual([]);
    });

    test('shows no English text but proper names', () => {
      expect(
        words.filter(({ word }) => /[a-z]/i.test(word) && !PROPER_NAMES.includes(word)),
      ).toEqual([]);
    });
  });
}

for (const [cardId, testIdPrefix, minSide] of [
  ['colors_color_orange', 'option-', 126],
  ['shadows_rabbit', 'option-', 96],
  ['sums_to_100_40_plus_40', 'option-', 88],
  ['numbers_to_20_count_11', 'object-', 44],
]) {
  test(`the targets of ${cardId} are at least ${minSide} dp at 360×640`, async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await openState(
      page,
      allStates.find(({ name }) => name === `card-${cardId}`),
    );

    const targets = await measureControls(page, `[data-testid^="${testIdPrefix}"]`);

    expect(targets.length).toBeGreaterThan(0);
    expect(targets.filter(({ side }) => side < minSide)).toEqual([]);
  });
}
