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

/** Check-in starts this long before a gym opens. */
export const EARLY_ENTRY = 30 * MINUTE;

interface Opening {
  from: number;
  until: number;
}

export const hoursOn = (hours: WeekHours, date: string): DayHours =>
  hours[`${weekdayOf(date)}`];

/**
 * The openings that begin from the day before `moment` (one may run past
 * midnight) to `daysAhead` days after it, in order.
 */
function* openingsAround(
  hours: WeekHours,
  moment: number,
  daysAhead: number,
): Generator<Opening> {
  const today = clubDate(moment);
  for (let offset = -1; offset <= daysAhead; offset++) {
    const date = shiftDate(today, offset);
    const day = hoursOn(hours, date);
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
export function nextAdmission(hours: WeekHours, now: number): number | null {
  for (const {from, until} of openingsAround(hours, now, 7)) {
    if (now < until) {
      return Math.max(now, from - EARLY_ENTRY);
    }
  }
  return null;
}

export const doorAdmits = (hours: WeekHours, now: number): boolean =>
  nextAdmission(hours, now) === now;

/** Whether the gym is open for the whole of a session. */
export function isOpenThroughout(
  hours: WeekHours,
  startsAt: number,
  endsAt: number,
): boolean {
  let openUntil = startsAt;
  for (const {from, until} of openingsAround(hours, startsAt, 1)) {
    if (from <= openUntil && until > openUntil) {
      openUntil = until;
    }
  }
  return openUntil >= endsAt;
}
