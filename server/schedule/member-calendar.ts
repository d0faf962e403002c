import {OPEN_STATUSES} from '@boxing-club/contract/club-rules';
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
import type {Db, Scope} from '../database/store';
import {groupsOfMember, stillMeets} from '../groups/groups';
import {
  SOONEST_FIRST,
  bookingTraining,
  groupTraining,
  meetsOn,
  timeSpanOf,
} from './trainings';

/** Past the last slot that the app offers. */
const DAYS_AHEAD = 31;

async function trainingsOf(
  db: Db,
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
  const groups = await groupsOfMember(db, userId);
  const dates = datesFrom(first, days);
  return groups
    .filter(stillMeets)
    .flatMap(group =>
      dates
        .filter(date => meetsOn(group, date))
        .map(date => groupTraining(group, date))
        .filter(training => endOf(timeSpanOf(training)) > group.joinedAt),
    )
    .concat(bookings.map(bookingTraining))
    .sort(SOONEST_FIRST);
}

/** Soonest first, from the one that is under way. */
export async function comingTrainings(
  {db, now}: Scope,
  userId: string,
): Promise<Training[]> {
  const trainings = await trainingsOf(
    db,
    userId,
    shiftDate(clubDate(now), -1),
    DAYS_AHEAD,
  );
  return trainings.filter(
    training =>
      endOf(timeSpanOf(training)) > now &&
      (training.status === null || OPEN_STATUSES.includes(training.status)),
  );
}

export async function monthCalendar(
  db: Db,
  userId: string,
  month: string,
): Promise<ReplyOf<'GET /me/calendar'>> {
  const first = `${month}-01`;
  const days = datesFrom(first, 31).filter(date =>
    date.startsWith(month),
  ).length;
  const from = clubMoment(first);
  const visits = await checkInsOf(db, userId, from, from + days * DAY);
  return {
    trainings: await trainingsOf(db, userId, first, days),
    attendedDates: [...new Set(visits.map(visit => clubDate(visit.at)))],
  };
}
