import {
  BOOKING_HORIZON_DAYS,
  BOOKING_NOTICE,
  MAX_OPEN_BOOKINGS,
} from '@boxing-club/contract/club-rules';
import {
  clubDate,
  clubMoment,
  overlap,
  shiftDate,
  type TimeSpan,
} from '@boxing-club/contract/club-time';
import type {ParsedOf} from '@boxing-club/contract/endpoints';
import {checkInWithin, coverCheckIn, joinVisit} from '../bookings/adoption';
import {
  bookingById,
  isOpen,
  standingBookingsOf,
  type BookingRecord,
} from '../bookings/bookings';
import {tellOf} from '../bookings/outcomes';
import {findCoach, type CoachRecord} from '../coaches/coaches';
import {newId} from '../database/ids';
import type {Scope} from '../database/store';
import {Refusal, found} from '../errors/refusal';
import {changePass} from '../passes/ledger';
import {livePassesOf} from '../passes/passes';
import {freeSlots} from '../schedule/free-slots';

async function freeSlotAt(
  scope: Scope,
  coach: CoachRecord,
  branchId: string,
  startsAt: number,
): Promise<TimeSpan> {
  if (startsAt - scope.now < BOOKING_NOTICE) {
    throw new Refusal('too_soon');
  }
  const horizon = clubMoment(
    shiftDate(clubDate(scope.now), BOOKING_HORIZON_DAYS),
  );
  const slots =
    startsAt < horizon
      ? await freeSlots(scope, coach, branchId, clubDate(startsAt), 1)
      : [];
  const slot = slots.find(free => free.startsAt === startsAt);
  if (!slot) {
    throw new Refusal('slot_unavailable');
  }
  return slot;
}

export async function requestBooking(
  scope: Scope,
  userId: string,
  {coachId, branchId, ...wanted}: ParsedOf<'POST /bookings', 'body'>,
): Promise<BookingRecord> {
  const {db} = scope;
  const coach = found(await findCoach(db, coachId), 'coachId');
  const startsAt = Date.parse(wanted.startsAt);
  const held = await standingBookingsOf(scope, userId);
  const same = held.find(
    booking =>
      booking.coachId === coachId &&
      booking.branchId === branchId &&
      booking.startsAt === startsAt,
  );
  if (same) {
    return same;
  }
  const {durationMin} = await freeSlotAt(scope, coach, branchId, startsAt);
  const cover = {userId, branchId, startsAt, durationMin};
  if (held.some(booking => overlap(booking, cover))) {
    throw new Refusal('booking_overlap');
  }
  if (held.filter(isOpen).length >= MAX_OPEN_BOOKINGS) {
    throw new Refusal('booking_limit');
  }

  const id = newId();
  // First, because that check-in may have taken the member's last session.
  const checkIn = await checkInWithin(scope, cover);
  if (checkIn && !checkIn.bookingId) {
    await coverCheckIn(scope, checkIn, id);
  }
  const passes = await livePassesOf(db, userId, clubDate(startsAt));
  const pass = passes.find(live => live.branchId === branchId);
  if (!pass) {
    throw new Refusal('no_valid_pass');
  }
  await db
    .insertInto('bookings')
    .values({id, coachId, ...cover, passId: pass.id, status: 'requested'})
    .execute();
  await changePass(
    scope,
    pass,
    {sessions: -1},
    {kind: 'booking', byUserId: userId, bookingId: id},
  );
  const booking = await bookingById(db, id);
  await tellOf(scope, booking, coach.userId, 'booking_requested');
  if (checkIn) {
    await joinVisit(db, booking, checkIn);
  }
  return bookingById(db, id);
}
