import { range } from 'es-toolkit/math';
import { getDayStart, getLocalDate } from '../../src/domain/localDate';
import { addPlayedSeconds, getSaveDelayMs } from '../../src/domain/playTime';
import { getWeekMinutes } from '../../src/domain/progressReport';
import { createDefaultRecords } from '../../src/state/defaultRecords';

const HOUR_MS = 3_600_000;

test('the local date of a late evening is not the UTC date', () => {
  expect(getLocalDate(new Date('2027-01-16T03:00:00Z'))).toBe('2027-01-15');
});

test('the 400 most recently written days are kept, whatever their dates', () => {
  const playDays = range(400).map(dayOffset => ({
    date: getLocalDate(getDayStart(new Date(2026, 0, 1), dayOffset)),
    secondsPlayed: 60,
    bonusSeconds: 0,
  }));

  const dates = addPlayedSeconds(playDays, '2020-05-05', 4).map(playDay => playDay.date);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([400, '2026-01-02', '2020-05-05']);
});

describe.each([
  [23, new Date(2027, 2, 14), '2027-03-14'],
  [25, new Date(2027, 10, 7), '2027-11-07'],
])('a daylight-saving day of %i hours', (hourCount, dayStart, date) => {
  const lastSecond = new Date(dayStart.getTime() + hourCount * HOUR_MS - 1000);

  test('keeps its date to its last second', () => {
    expect(getLocalDate(lastSecond)).toBe(date);
  });

  test('has its play time saved at its own midnight', () => {
    expect(getSaveDelayMs(createDefaultRecords('en'), lastSecond)).toBe(1000);
  });

  test('appears once in the next day’s report', () => {
    const days = getWeekMinutes(
      [{ date, secondsPlayed: 600, bonusSeconds: 0 }],
      new Date(lastSecond.getTime() + 2000),
    );

    expect(days.map(day => day.minutes)).toEqual([0, 0, 0, 0, 0, 10, 0]);
  });
});
