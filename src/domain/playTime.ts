import { durationsMs } from '../config/durations';
import { getDayStart, getLocalDate } from './localDate';
import type { PlayDay, StoredRecords } from './records';

export const DAILY_LIMIT_MINUTES = { min: 10, max: 60, step: 5, initial: 20 } as const;
export const BONUS_MINUTES = 10;
const RETAINED_DAY_COUNT = 400;

export function getPlayDay(playDays: PlayDay[], date: string): PlayDay {
  return (
    playDays.find(playDay => playDay.date === date) ?? { date, secondsPlayed: 0, bonusSeconds: 0 }
  );
}

function setPlayDay(playDays: PlayDay[], newPlayDay: PlayDay): PlayDay[] {
  const otherDays = playDays.filter(playDay => playDay.date !== newPlayDay.date);
  return [...otherDays, newPlayDay].slice(-RETAINED_DAY_COUNT);
}

export function addPlayedSeconds(playDays: PlayDay[], date: string, seconds: number): PlayDay[] {
  const playDay = getPlayDay(playDays, date);
  return setPlayDay(playDays, { ...playDay, secondsPlayed: playDay.secondsPlayed + seconds });
}

/** Adds `BONUS_MINUTES` to the time left on `date`, also when the time played exceeds the limit. */
export function addBonusTime(playDays: PlayDay[], date: string, dailyLimitMin: number): PlayDay[] {
  const playDay = getPlayDay(playDays, date);
  const secondsOverLimit = playDay.secondsPlayed - dailyLimitMin * 60;
  const bonusSeconds = Math.max(playDay.bonusSeconds, secondsOverLimit) + BONUS_MINUTES * 60;
  return setPlayDay(playDays, { ...playDay, bonusSeconds });
}

/** Returns the seconds left on `date`: Infinity when the limit is off. */
export function getRemainingSeconds({ playDays, settings }: StoredRecords, date: string): number {
  if (settings.dailyLimitMin === null) {
    return Infinity;
  }
  const { secondsPlayed, bonusSeconds } = getPlayDay(playDays, date);
  return Math.max(0, settings.dailyLimitMin * 60 + bonusSeconds - secondsPlayed);
}

/** Rounds `secondsPlayed` to minutes. Any play counts as at least one minute. */
export function roundPlayedMinutes(secondsPlayed: number): number {
  return secondsPlayed === 0 ? 0 : Math.max(1, Math.round(secondsPlayed / 60));
}

export function isBreakDue(records: StoredRecords, date: string): boolean {
  return getRemainingSeconds(records, date) === 0;
}

/** Returns the delay until play time is next saved: the save interval, the limit or midnight. */
export function getSaveDelayMs(records: StoredRecords, now: Date): number {
  const remainingMs = getRemainingSeconds(records, getLocalDate(now)) * 1000;
  return Math.min(
    durationsMs.playTimeSaveInterval,
    remainingMs > 0 ? remainingMs : Infinity,
    getDayStart(now, 1).getTime() - now.getTime(),
  );
}
