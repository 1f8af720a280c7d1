import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/preview/chromium';

const PORT = 5199;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    permissions: ['microphone'],
    launchOptions: getLaunchOptions(),
  },
  // The development server, because React and the libraries log their warnings only there.
  webServer: { command: `npm run dev -- --port ${PORT} --strictPort`, port: PORT },
});
