import { chromium, type Browser } from '@playwright/test';
import path from 'node:path';
import { buildDirectory, projectDirectory } from '../paths';
import { getLaunchOptions } from './chromium';

/** Builds the production preview into build/`buildName`, serves it, and runs `runTask` against it. */
export async function runWithProductionPreview(
  buildName: string,
  runTask: (browser: Browser, baseURL: string | undefined) => Promise<void>,
): Promise<void> {
  const { build, preview } = await import('vite');
  const config = {
    configFile: path.join(projectDirectory, 'dev/vite.config.mts'),
    build: { outDir: path.join(buildDirectory, buildName) },
    preview: { port: 0 },
    logLevel: 'warn',
  } as const;
  await build(config);
  const browser = await chromium.launch(getLaunchOptions());
  const server = await preview(config);
  try {
    await runTask(browser, server.resolvedUrls?.local[0]);
  } finally {
    await browser.close();
    await server.close();
  }
}
