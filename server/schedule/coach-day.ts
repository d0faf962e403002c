import {DAY, clubMoment} from '@boxing-club/contract/club-time';
import type {Training} from '@boxing-club/contract/subjects/trainings';
import {bookingsBetween, type BookingRecord} from '../bookings/bookings';
import type {Scope} from '../database/store';
import {groupsWhere, stillMeets} from '../groups/groups';
import {
  SOONEST_FIRST,
  bookingTraining,
  groupTraining,
  meetsOn,
} from './trainings';

export interface CoachDayEntry {
  training: Training;
  /** Null for a group. */
  booking: BookingRecord | null;
}

export async function coachTrainingsOn(
  {db}: Scope,
  coachId: string,
  date: string,
): Promise<CoachDayEntry[]> {
  const from = clubMoment(date);
  const bookings = await bookingsBetween(
    db,
    'coachId',
    coachId,
    from,
    from + DAY,
  );
  const groups = await groupsWhere(db, {coachId});
  return [
    ...bookings.map(booking => ({training: bookingTraining(booking), booking})),
    ...groups
      .filter(group => stillMeets(group) && meetsOn(group, date))
      .map(group => ({training: groupTraining(group, date), booking: null})),
  ].sort((one, other) => SOONEST_FIRST(one.training, other.training));
}
