import {BOOKING_NOTICE} from '@boxing-club/contract/club-rules';
import {DAY, clubDate} from '@boxing-club/contract/club-time';
import type {ParsedOf} from '@boxing-club/contract/endpoints';
import {bookingById, type BookingRecord} from '../bookings/bookings';
import {tellOf} from '../bookings/outcomes';
import {findCoach} from '../coaches/coaches';
import {newId} from '../database/ids';
import type {Scope} from '../database/store';
import {Refusal, found} from '../errors/refusal';
import {livePassesOf, takeSession} from '../passes/passes';
import {freeSlots} from '../schedule/free-slots';

/** A pass ends within about ten years, and far dates do not fit `YYYY-MM-DD`. */
const FARTHEST = 4000 * DAY;

export async function requestBooking(
  scope: Scope,
  userId: string,
  {coachId, branchId, ...wanted}: ParsedOf<'POST /bookings', 'body'>,
): Promise<BookingRecord> {
  const {db, now} = scope;
  const coach = found(await findCoach(db, coachId), 'coachId');
  const startsAt = Date.parse(wanted.startsAt);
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
