import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {cancellationIsFree, passEndDate} from './club-rules';
import {
  DAY,
  HOUR,
  MINUTE,
  clubDate,
  clubMoment,
  clubTime,
  daysBetween,
  shiftDate,
  weekdayOf,
} from './club-time';

test.each(['UTC', 'Asia/Dhaka', 'America/Los_Angeles'])(
  'club time is +05:00 on a device in %s',
  zone => {
    vi.stubEnv('TZ', zone);
    const moment = Date.parse('2028-02-28T19:00:00Z');
    expect([clubDate(moment - 1), clubTime(moment - 1)]).toEqual([
      '2028-02-28',
      '23:59',
    ]);
    expect([
      clubDate(moment),
      clubTime(moment),
      weekdayOf('2028-02-29'),
    ]).toEqual(['2028-02-29', '00:00', 2]);
    expect(clubMoment('2028-02-28', '24:00')).toBe(moment);
    vi.unstubAllEnvs();
  },
);

test('a moment survives the trip through its date and time, and dates shift by whole days', () => {
  const minutes = fc.integer({min: 0, max: (100 * 365 * DAY) / MINUTE});
  fc.assert(
    fc.property(
      minutes,
      fc.integer({min: -4000, max: 4000}),
      (minute, days) => {
        const date = clubDate(minute * MINUTE);
        expect(clubMoment(date, clubTime(minute * MINUTE))).toBe(
          minute * MINUTE,
        );
        expect(daysBetween(date, shiftDate(date, days))).toBe(days);
        expect(weekdayOf(shiftDate(date, 1))).toBe((weekdayOf(date) % 7) + 1);
      },
    ),
    {seed: 5, numRuns: 1000},
  );
});

test.each([
  ['2031-06-02', 1, '2031-06-02'],
  ['2028-02-01', 30, '2028-03-01'],
  ['2031-12-31', 2, '2032-01-01'],
])('a pass paid for on %s for %i days ends on %s', (paidOn, days, end) => {
  expect(passEndDate(paidOn, days)).toBe(end);
});

test('a cancellation is free up to exactly twelve hours ahead', () => {
  expect([
    cancellationIsFree(12 * HOUR, 0),
    cancellationIsFree(12 * HOUR, 1),
  ]).toEqual([true, false]);
});
