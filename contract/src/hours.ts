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

export interface Opening {
  /** The date on which it starts. */
  date: string;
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
        date,
        from: clubMoment(date, day.open),
        until: clubMoment(closingDate, day.close),
      };
    }
  }
}

/** The opening that is under way, or else the next; null for a gym that is closed all week. */
export function comingOpening(
  times: OpeningTimes,
  now: number,
): Opening | null {
  // Each closed date can hide one more week's only opening.
  const daysAhead = 7 * (1 + times.closedDates.length);
  for (const opening of openingsAround(times, now, daysAhead)) {
    if (now < opening.until) {
      return opening;
    }
  }
  return null;
}

/** The date whose hours count now: at 01:00, inside Saturday's 18:00–02:00, still Saturday. */
export function workingDate(times: OpeningTimes, now: number): string {
  const opening = comingOpening(times, now);
  return opening && opening.from <= now ? opening.date : clubDate(now);
}

/** When the gym opens, while check-in has begun and the gym is not open yet; else null. */
export function earlyEntryUntil(
  times: OpeningTimes,
  now: number,
): number | null {
  const from = comingOpening(times, now)?.from;
  return from !== undefined && now < from && now >= from - EARLY_ENTRY
    ? from
    : null;
}

/**
 * The first moment from `now` on at which the door admits: `now` itself while
 * it does, and null for a gym that is closed all week.
 */
export function nextAdmission(times: OpeningTimes, now: number): number | null {
  const opening = comingOpening(times, now);
  return opening && Math.max(now, opening.from - EARLY_ENTRY);
}

export const doorAdmits = (times: OpeningTimes, now: number): boolean =>
  nextAdmission(times, now) === now;

/** Whether the gym is open for the whole of a training. */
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
