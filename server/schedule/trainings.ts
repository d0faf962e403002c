import {clubMoment, type TimeSpan} from '@boxing-club/contract/club-time';
import type {Training} from '@boxing-club/contract/subjects/trainings';
import type {BookingRecord} from '../bookings/bookings';
import {isoMoment} from '../database/queries';
import type {Db} from '../database/store';
import {groupsWhere, type GroupRecord} from '../groups/groups';
import {meetingsOf} from '../groups/meetings';

export const timeSpanOf = ({startsAt, durationMin}: Training): TimeSpan => ({
  startsAt: Date.parse(startsAt),
  durationMin,
});

export const SOONEST_FIRST = (one: Training, other: Training): number =>
  Date.parse(one.startsAt) - Date.parse(other.startsAt);

export function groupTraining(group: GroupRecord, date: string): Training {
  const {id, branchId, branchName, coachName, durationMin, audience} = group;
  const startsAt = isoMoment(clubMoment(date, group.startTime));
  return {
    kind: 'group',
    id,
    branchId,
    branchName,
    coachName,
    startsAt,
    durationMin,
    audience,
    status: null,
  };
}

/** As it was on that date, whatever has been edited since; null if the group did not meet. */
export async function groupTrainingOn(
  db: Db,
  id: string,
  date: string,
): Promise<Training | null> {
  const [meeting] = await meetingsOf(db, await groupsWhere(db, {id}), [date]);
  return meeting ? groupTraining(meeting, date) : null;
}

export function bookingTraining(booking: BookingRecord): Training {
  const {id, branchId, branchName, coachName, durationMin, status} = booking;
  const startsAt = isoMoment(booking.startsAt);
  return {
    kind: 'individual',
    id,
    branchId,
    branchName,
    coachName,
    startsAt,
    durationMin,
    audience: null,
    status,
  };
}
