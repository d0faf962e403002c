// A booking and the check-in in its cover are one visit, and cost one session in
// whichever order they come. While the booking stands, its session pays.
import {COVER_LEAD} from '@boxing-club/contract/club-rules';
import {endOf, type TimeSpan} from '@boxing-club/contract/club-time';
import {
  checkInById,
  checkInsOf,
  updateCheckIn,
  type CheckInRow,
} from '../check-ins/check-ins';
import type {Db, Scope} from '../database/store';
import {moveSessions, releaseCheckIn} from '../passes/ledger';
import {bookingsAround, updateBooking, type BookingRecord} from './bookings';

type Cover = TimeSpan & Pick<BookingRecord, 'userId' | 'branchId'>;

/** One that no booking pays for yet comes first. */
export async function checkInWithin(
  {db, now}: Scope,
  cover: Cover,
): Promise<CheckInRow | undefined> {
  const checkIns = await checkInsOf(
    db,
    cover.userId,
    cover.startsAt - COVER_LEAD,
    Math.min(endOf(cover), now + 1),
  );
  const here = checkIns.filter(({branchId}) => branchId === cover.branchId);
  return here.find(({bookingId}) => !bookingId) ?? here[0];
}

/** A request still waits for the coach's answer. */
export async function completeBooking(
  db: Db,
  {id, status}: BookingRecord,
  checkIn: CheckInRow,
): Promise<void> {
  if (status === 'confirmed' || status === 'no_show') {
    await updateBooking(db, id, {status: 'done'});
    if (checkIn.bookingId === id) {
      await updateCheckIn(db, checkIn.id, {bookingStatusBefore: status});
    }
  }
}

/** Hands back the session that a check-in took, for a booking's to pay in its place. */
export const coverCheckIn = (
  scope: Scope,
  checkIn: CheckInRow,
  bookingId: string,
): Promise<void> =>
  releaseCheckIn(scope, checkIn, {
    kind: 'check_in_covered',
    byUserId: null,
    bookingId,
  });

/** Records that the member came. `checkIn` holds no session of its own by now. */
export async function joinVisit(
  db: Db,
  booking: BookingRecord,
  checkIn: CheckInRow,
): Promise<CheckInRow> {
  await updateBooking(db, booking.id, {checkInId: checkIn.id});
  const payer = {bookingId: booking.id, passId: booking.passId};
  const joined = checkIn.bookingId ? checkIn : {...checkIn, ...payer};
  if (!checkIn.bookingId) {
    await updateCheckIn(db, checkIn.id, payer);
  }
  // A later booking of the same visit is still to come, and can be called off.
  if (joined.bookingId === booking.id || booking.status === 'no_show') {
    await completeBooking(db, booking, joined);
  }
  return joined;
}

/** Each of these bookings, soonest first, takes the check-in as its own. */
export async function adoptCheckIn(
  scope: Scope,
  bookings: BookingRecord[],
  checkIn: CheckInRow,
): Promise<CheckInRow> {
  let adopted = checkIn;
  for (const booking of bookings) {
    if (!adopted.bookingId) {
      await coverCheckIn(scope, adopted, booking.id);
    }
    adopted = await joinVisit(scope.db, booking, adopted);
  }
  return adopted;
}

/** Those that have adopted it; a rescan's may start up to three hours later still. */
export async function bookingsThatAdopted(
  db: Db,
  checkIn: CheckInRow,
): Promise<BookingRecord[]> {
  const bookings = await bookingsAround(
    db,
    checkIn.userId,
    checkIn.at + COVER_LEAD,
  );
  return bookings.filter(({checkInId}) => checkInId === checkIn.id);
}

/**
 * For a booking that has been called off and has given its session back. The
 * visit still costs one: another booking's, or else its own.
 */
export async function disownCheckIn(
  scope: Scope,
  booking: BookingRecord,
  checkInId: string,
): Promise<boolean> {
  const {db} = scope;
  const checkIn = await checkInById(db, checkInId);
  if (checkIn.bookingId !== booking.id) {
    return false;
  }
  const unpaid = {bookingId: null, bookingStatusBefore: null};
  await updateCheckIn(db, checkInId, unpaid);
  const [heir] = await bookingsThatAdopted(db, checkIn);
  if (heir) {
    await joinVisit(db, heir, {...checkIn, ...unpaid});
    return false;
  }
  await moveSessions(scope, booking.passId, -1, {
    kind: 'check_in',
    byUserId: null,
    checkInId,
  });
  return true;
}
