import { expect } from '@playwright/test';
import { EXPOSED } from '../../scripts/preview/pageActions';
import { childStates } from '../../scripts/screenshots/childStates';
import { parentStates } from '../../scripts/screenshots/parentStates';
import { test } from './fixtures';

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
  test(`${state.name} keeps its controls and its exit inside a notch and a navigation bar`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
    await openState(page, state);

    const controls = await measureControls(page);

    expect(
      controls.filter(({ top, bottom }) => top < INSETS.top || bottom > 640 - INSETS.bottom),
    ).toEqual([]);
    expect(controls.map(control => control.label).join()).toMatch(
      state.name.startsWith('home') ? /Settings/ : /Back|Close|Home/,
    );
  });

  test(`${state.name} shows only whole Russian words on the smallest phone`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openState(page, state, 'ru');

    const words = (await measureWords(page)).filter(
      ({ word }) => !/^(English|App|Store|Google|Play)$/.test(word),
    );

    expect(words.length).toBeGreaterThan(0);
    expect(words.filter(({ word, isBroken }) => isBroken || /[a-z]/i.test(word))).toEqual([]);
  });

  test(`${state.name} has only labeled controls of at least 44 dp`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openState(page, state);

    expect((await measureControls(page)).filter(({ label, side }) => !label || side < 44)).toEqual(
      [],
    );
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
