import fc from 'fast-check';
import {expect, test} from 'vitest';
import {MINUTE, WEEKDAYS, clubMoment} from './club-time';
import {
  doorAdmits,
  earlyEntryUntil,
  isOpenThroughout,
  nextAdmission,
  workingDate,
  type WeekHours,
} from './hours';

// A plain model to compare with: the week as a ring of quarter-hours.
const QUARTER = 15 * MINUTE;
const IN_DAY = 96;
const IN_WEEK = 7 * IN_DAY;
const MONDAY = clubMoment('2031-06-02');

const timeOf = (quarter: number) =>
  [Math.floor(quarter / 4), (quarter % 4) * 15]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

const opening = fc
  .tuple(fc.nat(IN_DAY - 1), fc.nat(IN_DAY))
  .filter(([open, close]) => open !== close);
const week = fc.array(fc.option(opening, {freq: 3}), {
  minLength: 7,
  maxLength: 7,
});

function modelOf(days: Array<[number, number] | null>) {
  const open = new Set<number>();
  const hours = Object.fromEntries(
    WEEKDAYS.map(day => [day, 'closed']),
  ) as WeekHours;
  days.forEach((day, index) => {
    if (day) {
      hours[index + 1] = {open: timeOf(day[0]), close: timeOf(day[1])};
      for (
        let quarter = day[0];
        quarter < day[1] + (day[1] < day[0] ? IN_DAY : 0);
        quarter++
      ) {
        open.add((index * IN_DAY + quarter) % IN_WEEK);
      }
    }
  });
  const isOpen = (quarter: number) => open.has(quarter % IN_WEEK);
  return {
    times: {hours, closedDates: []},
    isOpen,
    admits: (quarter: number) =>
      [0, 1, 2].some(ahead => isOpen(quarter + ahead)),
  };
}

const from = (start: number, count: number) =>
  Array.from({length: count}, (_, index) => start + index);

test('the door and the sessions agree with the model, for any week', () => {
  fc.assert(
    fc.property(
      week,
      fc.nat(IN_WEEK - 1),
      fc.integer({min: 1, max: 48}),
      (days, quarter, length) => {
        const {times, isOpen, admits} = modelOf(days);
        const now = MONDAY + quarter * QUARTER;
        const next = from(quarter, IN_WEEK).find(admits);
        expect(doorAdmits(times, now)).toBe(admits(quarter));
        expect(doorAdmits(times, now + QUARTER - 1)).toBe(admits(quarter));
        expect(nextAdmission(times, now)).toBe(
          next === undefined ? null : MONDAY + next * QUARTER,
        );
        expect(isOpenThroughout(times, now, now + length * QUARTER)).toBe(
          from(quarter, length).every(isOpen),
        );
      },
    ),
    {seed: 30, numRuns: 3000},
  );
});

test('a gym open round the clock holds a session across midnight', () => {
  const {times} = modelOf(Array(7).fill([0, IN_DAY]));
  expect(
    isOpenThroughout(times, MONDAY - 2 * QUARTER, MONDAY + 2 * QUARTER),
  ).toBe(true);
});

const SATURDAY_NIGHTS = {
  hours: Object.fromEntries(
    WEEKDAYS.map(day => [
      day,
      day === 6 ? {open: '18:00', close: '02:00'} : 'closed',
    ]),
  ) as WeekHours,
  closedDates: [],
};

test("the small hours belong to the evening's date until the gym closes", () => {
  const onSunday = time =>
    workingDate(SATURDAY_NIGHTS, clubMoment('2031-06-08', time));
  expect([onSunday('01:59'), onSunday('02:00')]).toEqual([
    '2031-06-07',
    '2031-06-08',
  ]);
});

test('early entry is the half hour before opening', () => {
  const onSaturday = time =>
    earlyEntryUntil(SATURDAY_NIGHTS, clubMoment('2031-06-07', time));
  const opensAt = clubMoment('2031-06-07', '18:00');
  expect(['17:29', '17:30', '17:59', '18:00'].map(onSaturday)).toEqual([
    null,
    opensAt,
    opensAt,
    null,
  ]);
});

test('a closed date removes the hours that start on it, small hours included', () => {
  const times = {
    ...SATURDAY_NIGHTS,
    closedDates: ['2031-06-07', '2031-06-14', '2031-06-22'],
  };
  expect(nextAdmission(times, clubMoment('2031-06-08', '01:00'))).toBe(
    clubMoment('2031-06-21', '17:30'),
  );
  expect(doorAdmits(times, clubMoment('2031-06-22', '01:00'))).toBe(true);
});
