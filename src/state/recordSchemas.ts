import * as v from 'valibot';
import { LANGUAGES } from '../config/languages';
import { DAILY_LIMIT_MINUTES } from '../domain/playTime';

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const timestamp = v.pipe(v.string(), v.isoTimestamp());

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  dailyLimitMin: v.nullable(
    v.pipe(
      v.number(),
      v.minValue(DAILY_LIMIT_MINUTES.min),
      v.maxValue(DAILY_LIMIT_MINUTES.max),
      v.multipleOf(DAILY_LIMIT_MINUTES.step),
    ),
  ),
  useParentVoice: v.boolean(),
  gateFailureCount: count,
  gateLockedUntil: v.nullable(timestamp),
});

export const cardProgressSchema = v.object({
  cardId: v.string(),
  completed: v.boolean(),
  wrongTaps: count,
  completedAt: v.nullable(timestamp),
});

export const earnedStickerSchema = v.object({ stickerId: v.string(), earnedAt: timestamp });

export const progressSchema = v.object({
  cardProgress: v.array(cardProgressSchema),
  earnedStickers: v.array(earnedStickerSchema),
});

export const playDaySchema = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  secondsPlayed: count,
  bonusSeconds: count,
});

export const recordingSchema = v.object({
  cardId: v.string(),
  wordId: v.string(),
  fileName: v.pipe(v.string(), v.regex(/^\w+\.\w+$/)),
  durationMs: count,
  createdAt: timestamp,
});

export const entitlementSchema = v.object({
  state: v.picklist(['free', 'pending', 'full']),
  source: v.nullable(v.picklist(['purchase', 'offerCode'])),
  orderId: v.nullable(v.string()),
  unlockedAt: v.nullable(timestamp),
});

export const offerCodeLogEntrySchema = v.object({
  code: v.string(),
  redeemedAt: timestamp,
  result: v.picklist(['ok', 'invalid', 'used']),
});
