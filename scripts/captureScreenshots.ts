import type { Page } from '@playwright/test';
import path from 'node:path';
import { parseArgs } from 'node:util';
import pMap from 'p-map';
import { sections } from '../src/content/catalog';
import { projectDirectory } from './paths';
import { openSection, skipCards, waitForCard } from './preview/pageActions';
import { runWithProductionPreview } from './preview/productionPreview';
import { runCommand } from './runCommand';
import { childStates } from './screenshots/childStates';
import { writeContactSheets } from './screenshots/contactSheets';
import { parentStates } from './screenshots/parentStates';

const CONCURRENT_PAGE_COUNT = 4;
const SETTLE_MS = 800;
const outputDirectory = path.join(projectDirectory, 'screenshots');

/** Drives one page, and calls `saveScreenshot` for each picture. */
interface Capture {
  name: string;
  query?: string;
  run: (
    page: Page,
    saveScreenshot: (name: string, settleMs?: number) => Promise<void>,
  ) => Promise<void>;
}

const stateCaptures = [...childStates, ...parentStates].map(
  ({ name, query, open, settleMs }): Capture => ({
    name,
    query,
    async run(page, saveScreenshot) {
      await open?.(page);
      await saveScreenshot(name, settleMs);
    },
  }),
);

const cardCaptures = sections.map((section): Capture => ({
  name: section.id,
  query: 'fixture=full',
  async run(page, saveScreenshot) {
    await openSection(page, section.id);
    for (const cardId of section.cardIds) {
      await waitForCard(page, cardId);
      await saveScreenshot(cardId, SETTLE_MS / 2);
      await skipCards(page, 1);
    }
  },
}));

function parseSize(size: string): { width: number; height: number } {
  const match = /^(\d+)[x×](\d+)$/.exec(size);
  if (match === null) {
    throw new Error(`--size must be <width>x<height>, received "${size}"`);
  }
  return { width: Number(match[1]), height: Number(match[2]) };
}

runCommand(async () => {
  const { values: options } = parseArgs({
    options: {
      size: {
        type: 'string',
        multiple: true,
        default: ['320x568', '360x640', '390x844', '820x1180', '1280x720'],
      },
      language: { type: 'string', multiple: true, default: ['en', 'ru'] },
      match: { type: 'string', default: '' },
      cards: { type: 'boolean', default: false },
    },
  });
  const captures = (options.cards ? cardCaptures : stateCaptures).filter(({ name }) =>
    new RegExp(options.match).test(name),
  );
  const variants = options.size
    .map(parseSize)
    .flatMap(viewport => options.language.map(language => ({ viewport, language })));

  await runWithProductionPreview('screenshots-preview', async (browser, baseURL) => {
    for (const { viewport, language } of variants) {
      const directory = path.join(
        outputDirectory,
        `${options.cards ? 'cards' : 'states'}-${viewport.width}x${viewport.height}-${language}`,
      );

      async function runCapture({ query = '', run }: Capture): Promise<string[]> {
        const page = await browser.newPage({ baseURL, viewport, permissions: ['microphone'] });
        const imagePaths: string[] = [];
        await page.goto(`/?language=${language}&${query}`);
        await page.getByRole('button').first().waitFor();
        await run(page, async (name, settleMs = SETTLE_MS) => {
          const imagePath = path.join(directory, `${name}.png`);
          await page.waitForTimeout(settleMs);
          await page.waitForFunction(() => [...document.images].every(image => image.complete));
          await page.screenshot({ path: imagePath });
          imagePaths.push(imagePath);
        });
        await page.close();
        return imagePaths;
      }

      const imagePaths = (
        await pMap(captures, runCapture, { concurrency: CONCURRENT_PAGE_COUNT })
      ).flat();
      await writeContactSheets(imagePaths, viewport, directory);
      console.log(
        `${imagePaths.length} screenshots in ${path.relative(projectDirectory, directory)}`,
      );
    }
  });
});
