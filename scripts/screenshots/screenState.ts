import type { Page } from '@playwright/test';

/** One state of one screen, and the way to reach it from Home. */
export interface ScreenState {
  name: string;
  /** The preview's URL parameters. */
  query?: string;
  open?: (page: Page) => Promise<void>;
  /** How long animations run before the screenshot. */
  settleMs?: number;
}
