import type { Page } from '@playwright/test';
import { TEST_OFFER_CODES } from '../../dev/offerCodes';
import { durationsMs } from '../../src/config/durations';
import {
  findById,
  holdRecordButton,
  openSettings,
  recordTake,
  tapById,
} from '../preview/pageActions';
import type { ScreenState } from './screenState';

type OpenState = (page: Page) => Promise<void>;

async function revealNotice(page: Page): Promise<void> {
  await findById(page, 'notice').scrollIntoViewIfNeeded({
    timeout: 2 * durationsMs.billingTimeout,
  });
}

function tapInSettings(...testIds: string[]): OpenState {
  return page => openSettings(page, ...testIds);
}

const openRecordingSheet = tapInSettings('open-recorder', 'recording-farm_animals_cow');

function recordThenTap(durationMs: number, ...testIds: string[]): OpenState {
  return async page => {
    await openRecordingSheet(page);
    await recordTake(page, durationMs);
    await tapById(page, ...testIds);
  };
}

/** Taps `testId` on Purchase, once the price has loaded. */
function tapInPurchase(testId: string, expectsNotice: boolean = false): OpenState {
  return async page => {
    await openSettings(page, 'open-full-version');
    await findById(page, 'buy').click({ trial: true });
    await tapById(page, testId);
    if (expectsNotice) {
      await revealNotice(page);
    }
  };
}

function redeemCode(code: string, attemptCount: number): OpenState {
  return async page => {
    await openSettings(page, 'open-full-version');
    await findById(page, 'offer-code').fill(code);
    await tapById(page, ...Array<string>(attemptCount).fill('redeem'));
    await findById(page, 'redeem').scrollIntoViewIfNeeded();
  };
}

export const parentStates: ScreenState[] = [
  { name: 'launch-unreadable', query: 'storage=unreadable' },
  { name: 'launch-crash', query: 'pager=crash', open: page => tapById(page, 'open-album') },
  {
    name: 'gate-question',
    open: page => tapById(page, 'open-settings', 'gate-key-1', 'gate-key-8'),
  },
  { name: 'gate-wrong', open: page => tapById(page, 'open-settings', 'gate-key-1', 'gate-submit') },
  {
    name: 'gate-lockout',
    query: 'fixture=gate-locked',
    open: page => tapById(page, 'open-settings'),
  },
  { name: 'settings-limit-off', open: tapInSettings() },
  { name: 'settings-limit-on', query: 'fixture=in-progress', open: tapInSettings() },
  { name: 'settings-limit-used', query: 'fixture=limit-reached', open: tapInSettings() },
  { name: 'settings-reset-confirmation', open: tapInSettings('reset-progress') },
  { name: 'settings-reset-result', open: tapInSettings('reset-progress', 'confirm') },
  {
    name: 'settings-save-failure',
    query: 'storage=unwritable',
    open: tapInSettings('toggle-limit'),
  },
  { name: 'report-empty', open: tapInSettings('open-report') },
  { name: 'report-filled', query: 'fixture=in-progress', open: tapInSettings('open-report') },
  {
    name: 'report-completion',
    query: 'fixture=in-progress',
    open: tapInSettings('open-report', 'completion-math_100'),
  },
  { name: 'privacy', open: tapInSettings('open-privacy') },
  {
    name: 'privacy-credits',
    open: tapInSettings('open-privacy', 'credits-icons', 'credits-font', 'credits-sounds'),
  },
  { name: 'recorder-list', query: 'fixture=in-progress', open: tapInSettings('open-recorder') },
  {
    name: 'recorder-no-result',
    async open(page) {
      await openSettings(page, 'open-recorder');
      await findById(page, 'search-cards').fill('???');
    },
  },
  {
    name: 'recorder-permission',
    query: 'microphone=unanswered',
    open: tapInSettings('open-recorder'),
  },
  { name: 'recorder-denied', query: 'microphone=denied', open: tapInSettings('open-recorder') },
  {
    name: 'recorder-no-microphone',
    query: 'microphone=unavailable',
    open: tapInSettings('open-recorder'),
  },
  { name: 'recorder-ready', open: openRecordingSheet },
  {
    name: 'recorder-recording',
    async open(page) {
      await openRecordingSheet(page);
      await holdRecordButton(page, 1500);
    },
  },
  { name: 'recorder-too-short', open: recordThenTap(70) },
  { name: 'recorder-failed', query: 'microphone=busy', open: recordThenTap(200) },
  { name: 'recorder-recorded', open: recordThenTap(1500) },
  { name: 'recorder-playing', settleMs: 200, open: recordThenTap(3000, 'play-recording') },
  { name: 'recorder-delete-confirmation', open: recordThenTap(1500, 'delete-recording') },
  {
    name: 'purchase-price-loading',
    query: 'billing=slow-price',
    open: tapInSettings('open-full-version'),
  },
  { name: 'purchase-price-shown', open: tapInSettings('open-full-version') },
  {
    name: 'purchase-price-unavailable',
    query: 'billing=no-price',
    open: tapInSettings('open-full-version'),
  },
  { name: 'purchase-buying', query: 'billing=stall', open: tapInPurchase('buy') },
  { name: 'purchase-waiting', query: 'billing=defer', open: tapInPurchase('buy', true) },
  { name: 'purchase-cancelled', query: 'billing=cancel', open: tapInPurchase('buy', true) },
  { name: 'purchase-failed', query: 'billing=fail', open: tapInPurchase('buy', true) },
  { name: 'purchase-timed-out', query: 'billing=stall', open: tapInPurchase('buy', true) },
  { name: 'purchase-offline', query: 'network=offline', open: tapInPurchase('buy', true) },
  {
    name: 'purchase-store-unavailable',
    query: 'billing=unavailable',
    open: tapInPurchase('buy', true),
  },
  { name: 'purchase-restoring', query: 'billing=stall', open: tapInPurchase('restore') },
  { name: 'purchase-nothing-to-restore', open: tapInPurchase('restore', true) },
  { name: 'purchase-code-invalid', open: redeemCode('7KQ2-M9XD-4TWB-H3ZC', 1) },
  { name: 'purchase-code-used', open: redeemCode(TEST_OFFER_CODES[0], 2) },
  { name: 'purchase-thank-you', settleMs: 1300, open: tapInPurchase('buy') },
];
