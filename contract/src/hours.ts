import {
  MINUTE,
  clubDate,
  clubMoment,
  shiftDate,
  weekdayOf,
  type Weekday,
} from './club-time';

export type DayHours = {open: string; close: string} | 'closed';
export type WeekHours = Record<`${Weekday}`, DayHours>;

export interface OpeningTimes {
  hours: WeekHours;
  /** A closed date removes the hours that start on it. */
  closedDates: string[];
}

/** Check-in starts this long before a gym opens. */
export const EARLY_ENTRY = 30 * MINUTE;

interface Opening {
  from: number;
  until: number;
}

export const hoursOn = (
  {hours, closedDates}: OpeningTimes,
  date: string,
): DayHours =>
  closedDates.includes(date) ? 'closed' : hours[`${weekdayOf(date)}`];

/**
 * The openings that begin from the day before `moment` (one may run past
 * midnight) to `daysAhead` days after it, in order.
 */
function* openingsAround(
  times: OpeningTimes,
  moment: number,
  daysAhead: number,
): Generator<Opening> {
  const today = clubDate(moment);
  for (let offset = -1; offset <= daysAhead; offset++) {
    const date = shiftDate(today, offset);
    const day = hoursOn(times, date);
    if (day !== 'closed') {
      const closingDate = day.close < day.open ? shiftDate(date, 1) : date;
      yield {
        from: clubMoment(date, day.open),
        until: clubMoment(closingDate, day.close),
      };
    }
  }
}

/**
 * The first moment from `now` on at which the door admits: `now` itself while
 * it does, and null for a gym that is closed all week.
 */
export function nextAdmission(times: OpeningTimes, now: number): number | null {
  // Each closed date can hide one more week's only opening.
  const daysAhead = 7 * (1 + times.closedDates.length);
  for (const {from, until} of openingsAround(times, now, daysAhead)) {
    if (now < until) {
      return Math.max(now, from - EARLY_ENTRY);
    }
  }
  return null;
}

export const doorAdmits = (times: OpeningTimes, now: number): boolean =>
  nextAdmission(times, now) === now;

/** Whether the gym is open for the whole of a session. */
export function isOpenThroughout(
  times: OpeningTimes,
  startsAt: number,
  endsAt: number,
): boolean {
  let openUntil = startsAt;
  for (const {from, until} of openingsAround(times, startsAt, 1)) {
    if (from <= openUntil && until > openUntil) {
      openUntil = until;
    }
  }
  return openUntil >= endsAt;
}
