import { isOfferCodeSigned, isOfferCodeWellFormed } from './offerCode';
import type { OfferCodeLogEntry, StoredRecords } from './records';

const RETAINED_REJECTION_COUNT = 20;

/** `notNeeded`: the code is valid and unused, but access is already full. */
export type RedemptionResult = OfferCodeLogEntry['result'] | 'empty' | 'malformed' | 'notNeeded';

/** Checks the normalized `code`: its format, its signature, the log, then the entitlement. */
export function checkOfferCode(
  code: string,
  key: string | null,
  records: StoredRecords,
): RedemptionResult {
  if (code === '') {
    return 'empty';
  }
  if (!isOfferCodeWellFormed(code)) {
    return 'malformed';
  }
  if (key === null || !isOfferCodeSigned(code, key)) {
    return 'invalid';
  }
  if (records.offerCodeLog.some(entry => entry.code === code && entry.result === 'ok')) {
    return 'used';
  }
  return records.entitlement.state === 'full' ? 'notNeeded' : 'ok';
}

/** Appends `newEntry`. Keeps every accepted code, and only the latest rejections. */
export function appendLogEntry(
  log: OfferCodeLogEntry[],
  newEntry: OfferCodeLogEntry,
): OfferCodeLogEntry[] {
  const entries = [...log, newEntry];
  const firstRetainedIndex = entries.length - RETAINED_REJECTION_COUNT;
  return entries.filter((entry, index) => entry.result === 'ok' || index >= firstRetainedIndex);
}
