import {
  DAY,
  clubDate,
  clubMoment,
  datesFrom,
  endOf,
  shiftDate,
} from '@boxing-club/contract/club-time';
import type {ReplyOf} from '@boxing-club/contract/endpoints';
import type {Training} from '@boxing-club/contract/subjects/trainings';
import {bookingsBetween} from '../bookings/bookings';
import {checkInsOf} from '../check-ins/check-ins';
import type {Scope} from '../database/store';
import {groupsByIds} from '../groups/groups';
import {meetingsOf} from '../groups/meetings';
import {isExpectedAt, seatsOf} from '../groups/seat-holding';
import {
  SOONEST_FIRST,
  bookingTraining,
  groupTraining,
  timeSpanOf,
} from './trainings';

/** Past the last slot that the app offers. */
const DAYS_AHEAD = 31;

async function trainingsOf(
  {db, now}: Scope,
  userId: string,
  first: string,
  days: number,
): Promise<Training[]> {
  const from = clubMoment(first);
  const bookings = await bookingsBetween(
    db,
    'userId',
    userId,
    from,
    from + days * DAY,
  );
  const seats = await seatsOf(db, {userId}, from);
  const groups = await groupsByIds(
    db,
    seats.map(seat => seat.groupId),
  );
  const meetings = await meetingsOf(db, groups, datesFrom(first, days));
  return meetings
    .filter(meeting => seats.some(seat => isExpectedAt(seat, meeting, now)))
    .map(meeting => groupTraining(meeting, meeting.date))
    .concat(bookings.map(bookingTraining))
    .sort(SOONEST_FIRST);
}

/** Soonest first. One stays until its end, also once it is `done` or `no_show`. */
export async function comingTrainings(
  scope: Scope,
  userId: string,
): Promise<Training[]> {
  const {now} = scope;
  const trainings = await trainingsOf(
    scope,
    userId,
    shiftDate(clubDate(now), -1),
    DAYS_AHEAD,
  );
  return trainings.filter(training => endOf(timeSpanOf(training)) > now);
}

export async function monthCalendar(
  scope: Scope,
  userId: string,
  month: string,
): Promise<ReplyOf<'GET /me/calendar'>> {
  const first = `${month}-01`;
  const days = datesFrom(first, 31).filter(date =>
    date.startsWith(month),
  ).length;
  const from = clubMoment(first);
  const visits = await checkInsOf(scope.db, userId, from, from + days * DAY);
  return {
    trainings: await trainingsOf(scope, userId, first, days),
    attendedDates: [...new Set(visits.map(visit => clubDate(visit.at)))],
  };
}
