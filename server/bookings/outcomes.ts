// How a booking ends. Its session was taken with the request, and goes back only
// on the one change out of an open status, so it can never go back twice.
import {
  OPEN_STATUSES,
  cancellationIsFree,
} from '@boxing-club/contract/club-rules';
import {MINUTE, endOf} from '@boxing-club/contract/club-time';
import {checkInsOf} from '../check-ins/check-ins';
import type {Db, Scope} from '../database/store';
import {Refusal} from '../errors/refusal';
import {notify} from '../notices/notices';
import {returnSession} from '../passes/passes';
import type {Topic} from '../texts/topics';
import {
  COVER_LEAD,
  bookingById,
  isOpen,
  selectBookings,
  setBookingStatus,
  type BookingRecord,
} from './bookings';

const NO_SHOW_AFTER = 30 * MINUTE;

/** A stored notice names nobody: it would outlive the purge of their account. */
export const tellOf = (
  scope: Scope,
  booking: BookingRecord,
  userId: string,
  topic: Topic,
): Promise<void> =>
  notify(scope, userId, topic, {
    subject: '',
    branch: booking.branchName,
    moment: booking.startsAt,
  });

async function decline(scope: Scope, booking: BookingRecord): Promise<void> {
  await setBookingStatus(scope.db, booking.id, 'declined');
  await returnSession(scope, booking.passId);
  await tellOf(scope, booking, booking.userId, 'booking_declined');
}

export async function memberCame(
  db: Db,
  booking: BookingRecord,
): Promise<boolean> {
  const visits = await checkInsOf(
    db,
    booking.userId,
    booking.startsAt - COVER_LEAD,
    endOf(booking),
  );
  return visits.some(({branchId}) => branchId === booking.branchId);
}

export const isOverdue = (
  {status, startsAt}: BookingRecord,
  now: number,
): boolean =>
  (status === 'requested' && now >= startsAt) ||
  (status === 'confirmed' && now >= startsAt + NO_SHOW_AFTER);

/** Does what the passing of time has decided for these bookings. */
export async function settleBookings(
  scope: Scope,
  bookings: BookingRecord[],
): Promise<void> {
  const {db, now} = scope;
  for (const booking of bookings.filter(each => isOverdue(each, now))) {
    if (booking.status === 'requested') {
      await decline(scope, booking);
    } else if (await memberCame(db, booking)) {
      await setBookingStatus(db, booking.id, 'done');
    } else {
      await setBookingStatus(db, booking.id, 'no_show');
      await tellOf(scope, booking, booking.userId, 'booking_missed');
    }
  }
}

export async function settleAllBookings(scope: Scope): Promise<void> {
  const begun = await selectBookings(scope.db)
    .where('status', 'in', OPEN_STATUSES)
    .where('startsAt', '<=', scope.now)
    .execute();
  await settleBookings(scope, begun);
}

/** For a change by the club that breaks bookings: it never costs a member a session. */
export async function declineBookingsThat(
  scope: Scope,
  areBroken: (booking: BookingRecord) => boolean,
): Promise<void> {
  await settleAllBookings(scope);
  const open = await selectBookings(scope.db)
    .where('status', 'in', OPEN_STATUSES)
    .execute();
  for (const booking of open.filter(areBroken)) {
    await decline(scope, booking);
  }
}

async function openBooking(
  {db, now}: Scope,
  id: string,
): Promise<BookingRecord> {
  const booking = await bookingById(db, id);
  if (!isOpen(booking) || isOverdue(booking, now)) {
    throw new Refusal('booking_closed');
  }
  return booking;
}

export async function declineBooking(scope: Scope, id: string): Promise<void> {
  await decline(scope, await openBooking(scope, id));
}

export async function acceptBooking(scope: Scope, id: string): Promise<void> {
  const booking = await openBooking(scope, id);
  if (booking.status === 'requested') {
    await setBookingStatus(scope.db, id, 'confirmed');
    await tellOf(scope, booking, booking.userId, 'booking_confirmed');
  }
}

export async function cancelBooking(scope: Scope, id: string): Promise<void> {
  const booking = await openBooking(scope, id);
  await setBookingStatus(scope.db, id, 'cancelled');
  if (cancellationIsFree(booking.startsAt, scope.now)) {
    await returnSession(scope, booking.passId);
  }
  await tellOf(scope, booking, booking.coachUserId, 'booking_cancelled');
}
