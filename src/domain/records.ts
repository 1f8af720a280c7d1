import type { Language } from '../config/languages';

/* Every timestamp is an ISO 8601 string. */

export interface CardProgress {
  cardId: string;
  completed: boolean;
  /** The total over all visits. */
  wrongTaps: number;
  completedAt: string | null;
}

export interface EarnedSticker {
  stickerId: string;
  earnedAt: string;
}

export interface Progress {
  /** May name cards that the catalog no longer has. */
  cardProgress: CardProgress[];
  earnedStickers: EarnedSticker[];
}

export interface Settings {
  language: Language;
  dailyLimitMin: number | null;
  useParentVoice: boolean;
  gateFailureCount: number;
  gateLockedUntil: string | null;
}

export interface PlayDay {
  /** The local date, as YYYY-MM-DD. */
  date: string;
  secondsPlayed: number;
  bonusSeconds: number;
}

export interface VoiceRecording {
  /** The card that the recording was made on. */
  cardId: string;
  /** The recording plays on every card with this word. */
  wordId: string;
  /** Relative to the recordings directory, whose path changes between app updates. */
  fileName: string;
  durationMs: number;
  createdAt: string;
}

export interface Entitlement {
  state: 'free' | 'pending' | 'full';
  source: 'purchase' | 'offerCode' | null;
  orderId: string | null;
  unlockedAt: string | null;
}

export interface OfferCodeLogEntry {
  code: string;
  redeemedAt: string;
  result: 'ok' | 'invalid' | 'used';
}

/** Everything that the app stores. Each property is one storage key. */
export interface StoredRecords {
  settings: Settings;
  progress: Progress;
  /** Ordered from the least to the most recently written. */
  playDays: PlayDay[];
  recordings: VoiceRecording[];
  entitlement: Entitlement;
  offerCodeLog: OfferCodeLogEntry[];
}
