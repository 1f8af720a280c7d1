import { test as baseTest, expect } from '@playwright/test';

/** Runs in the page. Lists each clip that an audio element plays to its end. */
function recordFinishedClips() {
  window.finishedClipIds = [];
  const NativeAudio = window.Audio;
  window.Audio = function createAudio() {
    const element = new NativeAudio();
    element.addEventListener('ended', () => {
      window.finishedClipIds.push(element.src.match(/audio\/(.+)\.mp3/)?.[1] ?? 'recording');
    });
    return element;
  };
}

/** Fails a test whose page logs an error or a warning, or sends a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations = [];
    page.on('pageerror', error => violations.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        violations.push(message.text());
      }
    });
    page.on('request', request => {
      if (!request.url().startsWith('data:') && new URL(request.url()).origin !== baseURL) {
        violations.push(`Request to ${request.url()}`);
      }
    });
    await page.addInitScript(recordFinishedClips);

    await runTest(page);

    expect(violations).toEqual([]);
  },
});

export function getFinishedClipIds(page) {
  return page.evaluate(() => window.finishedClipIds);
}
