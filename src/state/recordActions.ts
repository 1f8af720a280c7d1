import { getSticker } from '../content/lookup';
import type { Sticker } from '../content/types';
import { reduceEntitlement, type EntitlementEvent } from '../domain/entitlement';
import { normalizeOfferCode } from '../domain/offerCode';
import {
  appendLogEntry,
  checkOfferCode,
  type RedemptionResult,
} from '../domain/offerCodeRedemption';
import { addBonusTime, addPlayedSeconds } from '../domain/playTime';
import { addWrongTap, markCardComplete } from '../domain/progress';
import type { Settings } from '../domain/records';
import { EMPTY_PROGRESS } from './defaultRecords';
import type { RecordStore } from './recordStore';

export function updateSettings(store: RecordStore, changes: Partial<Settings>): void {
  store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
}

/** Completes `cardId`, and returns the sticker that this earned, if any. */
export function completeCard(store: RecordStore, cardId: string): Sticker | null {
  const previousProgress = store.getState().progress;
  const progress = markCardComplete(previousProgress, cardId, new Date());
  store.setState({ progress });
  const newSticker = progress.earnedStickers[previousProgress.earnedStickers.length];
  return newSticker ? getSticker(newSticker.stickerId) : null;
}

export function saveWrongTap(store: RecordStore, cardId: string): void {
  store.setState(({ progress }) => ({ progress: addWrongTap(progress, cardId) }));
}

export function resetProgress(store: RecordStore): void {
  store.setState({ progress: EMPTY_PROGRESS });
}

export function savePlayTime(store: RecordStore, date: string, seconds: number): void {
  store.setState(({ playDays }) => ({ playDays: addPlayedSeconds(playDays, date, seconds) }));
}

export function grantBonusTime(store: RecordStore, date: string, dailyLimitMin: number): void {
  store.setState(({ playDays }) => ({ playDays: addBonusTime(playDays, date, dailyLimitMin) }));
}

export function updateEntitlement(store: RecordStore, event: EntitlementEvent): void {
  store.setState(({ entitlement }) => ({
    entitlement: reduceEntitlement(entitlement, event, new Date()),
  }));
}

export function redeemOfferCode(
  store: RecordStore,
  input: string,
  key: string | null,
): RedemptionResult {
  const code = normalizeOfferCode(input);
  const result = checkOfferCode(code, key, store.getState());
  // The entitlement is written before the log, so a code is never used up without its unlock.
  if (result === 'ok') {
    updateEntitlement(store, { type: 'offerCodeAccepted' });
  }
  if (result === 'ok' || result === 'used' || result === 'invalid') {
    const entry = { code, result, redeemedAt: new Date().toISOString() };
    store.setState(({ offerCodeLog }) => ({ offerCodeLog: appendLogEntry(offerCodeLog, entry) }));
  }
  return result;
}
