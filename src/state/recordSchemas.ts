import * as v from 'valibot';
import { LANGUAGES } from '../config/languages';
import { DAILY_LIMIT_MINUTES } from '../domain/playTime';

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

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
  gateFailureCount: countSchema,
  gateLockedUntil: v.nullable(timestampSchema),
});

export const cardProgressSchema = v.object({
  cardId: v.string(),
  completed: v.boolean(),
  wrongTaps: countSchema,
  completedAt: v.nullable(timestampSchema),
});

export const earnedStickerSchema = v.object({ stickerId: v.string(), earnedAt: timestampSchema });

export const progressSchema = v.object({
  cardProgress: v.array(cardProgressSchema),
  earnedStickers: v.array(earnedStickerSchema),
});

export const playDaySchema = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  secondsPlayed: countSchema,
  bonusSeconds: countSchema,
});

export const recordingSchema = v.object({
  cardId: v.string(),
  wordId: v.string(),
  fileName: v.pipe(v.string(), v.regex(/^\w+\.\w+$/)),
  durationMs: countSchema,
  createdAt: timestampSchema,
});

export const entitlementSchema = v.object({
  state: v.picklist(['free', 'pending', 'full']),
  source: v.nullable(v.picklist(['purchase', 'offerCode'])),
  orderId: v.nullable(v.string()),
  unlockedAt: v.nullable(timestampSchema),
});

export const offerCodeLogEntrySchema = v.object({
  code: v.string(),
  redeemedAt: timestampSchema,
  result: v.picklist(['ok', 'invalid', 'used']),
});
