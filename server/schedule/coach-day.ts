import {DAY, clubMoment} from '@boxing-club/contract/club-time';
import type {Training} from '@boxing-club/contract/subjects/trainings';
import {bookingsBetween, type BookingRecord} from '../bookings/bookings';
import type {Scope} from '../database/store';
import {meetingsOfCoach, type Meeting} from '../groups/meetings';
import {SOONEST_FIRST, bookingTraining, groupTraining} from './trainings';

export type CoachDayEntry = {training: Training} & (
  {booking: BookingRecord; meeting: null} | {booking: null; meeting: Meeting}
);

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
  const meetings = await meetingsOfCoach(db, coachId, [date]);
  return [
    ...bookings.map(booking => ({
      training: bookingTraining(booking),
      booking,
      meeting: null,
    })),
    ...meetings.map(meeting => ({
      training: groupTraining(meeting, date),
      booking: null,
      meeting,
    })),
  ].sort((one, other) => SOONEST_FIRST(one.training, other.training));
}
