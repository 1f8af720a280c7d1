import type { Language } from '../config/languages';
import { FREE_ENTITLEMENT } from '../domain/entitlement';
import { OPEN_GATE } from '../domain/gate';
import type { Progress, StoredRecords } from '../domain/records';

export const EMPTY_PROGRESS: Progress = { cardProgress: [], earnedStickers: [] };

/** Returns the records of a fresh install. */
export function createDefaultRecords(language: Language): StoredRecords {
  return {
    settings: { language, dailyLimitMin: null, useParentVoice: false, ...OPEN_GATE },
    progress: EMPTY_PROGRESS,
    playDays: [],
    recordings: [],
    entitlement: FREE_ENTITLEMENT,
    offerCodeLog: [],
  };
}
