import {BOOKING_NOTICE} from '@boxing-club/contract/club-rules';
import {
  DAY,
  clubDate,
  clubMoment,
  datesFrom,
  weekdayOf,
} from '@boxing-club/contract/club-time';
import type {CleanOf} from '@boxing-club/contract/endpoints';
import {isOpenThroughout} from '@boxing-club/contract/hours';
import type {Coach} from '@boxing-club/contract/models';
import {findBranch} from '../branches/branches';
import {findCoach, slotsOf, worksAt} from '../coaches/coaches';
import {newId} from '../database/ids';
import type {Scope} from '../database/store';
import {Refusal, found} from '../http/refusal';
import {livePassesOf, takeSession} from '../passes/passes';
import {endOf, type Stretch} from '../trainings/trainings';
import {bookingById, bookingsBetween, type BookingRecord} from './bookings';
import {tellOf} from './outcomes';

const overlap = (one: Stretch, other: Stretch): boolean =>
  one.startsAt < endOf(other) && other.startsAt < endOf(one);

/** What can be booked with this coach at this branch on `days` dates from `first`. */
export async function freeSlots(
  {db, now}: Scope,
  coach: Coach,
  branchId: string,
  first: string,
  days: number,
): Promise<Stretch[]> {
  const branch = found(await findBranch(db, branchId), 'branchId');
  if (!branch.active || !worksAt(coach, branchId)) {
    return [];
  }
  const slots = await slotsOf(db, coach.id);
  const from = clubMoment(first);
  const taken = await bookingsBetween(
    db,
    'coachId',
    coach.id,
    from - DAY,
    from + (days + 1) * DAY,
  );
  return datesFrom(first, days)
    .flatMap(date => {
      const weekday = weekdayOf(date);
      return slots
        .filter(slot => slot.branchId === branchId && slot.weekday === weekday)
        .map(({startTime, durationMin}) => ({
          startsAt: clubMoment(date, startTime),
          durationMin,
        }));
    })
    .filter(
      slot =>
        slot.startsAt - now >= BOOKING_NOTICE &&
        isOpenThroughout(branch.hours, slot.startsAt, endOf(slot)) &&
        !taken.some(booking => overlap(booking, slot)),
    );
}

/** A pass ends within about ten years, and far dates do not fit `YYYY-MM-DD`. */
const FARTHEST = 4000 * DAY;

export async function requestBooking(
  scope: Scope,
  userId: string,
  {coachId, branchId, ...wish}: CleanOf<'POST /bookings', 'body'>,
): Promise<BookingRecord> {
  const {db, now} = scope;
  const coach = found(await findCoach(db, coachId), 'coachId');
  const startsAt = Date.parse(wish.startsAt);
  if (startsAt - now < BOOKING_NOTICE) {
    throw new Refusal('too_soon');
  }
  const date = clubDate(startsAt);
  const slots =
    startsAt - now < FARTHEST
      ? await freeSlots(scope, coach, branchId, date, 1)
      : [];
  const slot = slots.find(free => free.startsAt === startsAt);
  if (!slot) {
    throw new Refusal('slot_unavailable');
  }
  const passes = await livePassesOf(db, userId, date);
  const pass = passes.find(live => live.branchId === branchId);
  if (!pass) {
    throw new Refusal('no_valid_pass');
  }

  const id = newId();
  await takeSession(db, pass);
  await db
    .insertInto('bookings')
    .values({
      id,
      userId,
      coachId,
      branchId,
      ...slot,
      passId: pass.id,
      status: 'requested',
    })
    .execute();
  const booking = await bookingById(db, id);
  await tellOf(scope, booking, coach.userId, 'booking_requested');
  return booking;
}
