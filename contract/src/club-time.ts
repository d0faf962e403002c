// Club time is a fixed +05:00. No zone name is used: phones with old zone data
// still put Almaty at +06:00. Moments are epoch milliseconds, dates are
// `YYYY-MM-DD`, times are `HH:MM`.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const CLUB_OFFSET = 5 * HOUR;

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const wallClock = (moment: number): string =>
  new Date(moment + CLUB_OFFSET).toISOString();

export const clubDate = (moment: number): string =>
  wallClock(moment).slice(0, 10);

export const clubTime = (moment: number): string =>
  wallClock(moment).slice(11, 16);

export const clubTimeWithSeconds = (moment: number): string =>
  wallClock(moment).slice(11, 19);

/** `17.05.1995`, as people write it. */
export const dateInDigits = (date: string): string =>
  date.split('-').reverse().join('.');

export const minutesOfDay = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** The moment at which the club's clocks show this date and time. */
export const clubMoment = (date: string, time: string = '00:00'): number =>
  Date.parse(`${date}T00:00:00Z`) + minutesOfDay(time) * MINUTE - CLUB_OFFSET;

export const shiftDate = (date: string, days: number): string =>
  clubDate(clubMoment(date) + days * DAY);

export const daysBetween = (from: string, to: string): number =>
  (clubMoment(to) - clubMoment(from)) / DAY;

export const weekdayOf = (date: string): Weekday =>
  (new Date(`${date}T00:00:00Z`).getUTCDay() || 7) as Weekday;

/** `count` dates in a row, starting with `first`. */
export const datesFrom = (first: string, count: number): string[] =>
  Array.from({length: count}, (_, index) => shiftDate(first, index));

export interface TimeSpan {
  startsAt: number;
  durationMin: number;
}

export const endOf = ({startsAt, durationMin}: TimeSpan): number =>
  startsAt + durationMin * MINUTE;

export const overlap = (one: TimeSpan, other: TimeSpan): boolean =>
  one.startsAt < endOf(other) && other.startsAt < endOf(one);
