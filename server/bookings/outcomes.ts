// How a booking ends. Its session was taken with the request, and goes back only
// on the one change out of an open status, so it can never go back twice.
import {
  OPEN_STATUSES,
  cancellationIsFree,
} from '@boxing-club/contract/club-rules';
import {MINUTE} from '@boxing-club/contract/club-time';
import {checkInById} from '../check-ins/check-ins';
import {chore} from '../database/chore';
import type {Scope} from '../database/store';
import {Refusal} from '../errors/refusal';
import {notify} from '../notices/notices';
import {moveSessions} from '../passes/ledger';
import type {Topic} from '../texts/topics';
import {
  adoptCheckIn,
  checkInWithin,
  completeBooking,
  disownCheckIn,
} from './adoption';
import {
  bookingById,
  isOpen,
  selectBookings,
  updateBooking,
  type BookingRecord,
} from './bookings';

export const NO_SHOW_AFTER = 30 * MINUTE;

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

/** Returns the session, which a check-in that has happened then takes. */
async function callOff(
  scope: Scope,
  booking: BookingRecord,
  status: 'declined' | 'cancelled',
  byUserId: string | null,
): Promise<BookingRecord['sessionFate']> {
  const {id, passId, checkInId} = booking;
  await updateBooking(scope.db, id, {status, checkInId: null});
  await moveSessions(scope, passId, 1, {
    kind: 'booking_returned',
    byUserId,
    bookingId: id,
  });
  const spent = checkInId && (await disownCheckIn(scope, booking, checkInId));
  const sessionFate = spent ? 'spent_on_check_in' : 'returned';
  await updateBooking(scope.db, id, {sessionFate});
  return sessionFate;
}

async function decline(
  scope: Scope,
  booking: BookingRecord,
  byUserId: string | null,
): Promise<void> {
  const fate = await callOff(scope, booking, 'declined', byUserId);
  const topic =
    fate === 'returned'
      ? 'booking_declined'
      : 'booking_declined_after_check_in';
  await tellOf(scope, booking, booking.userId, topic);
}

export const isOverdue = (
  {status, startsAt}: BookingRecord,
  now: number,
): boolean =>
  (status === 'requested' && now >= startsAt) ||
  (status === 'confirmed' && now >= startsAt + NO_SHOW_AFTER);

/** Makes a confirmed booking `done` if the member has come. */
async function completeIfAttended(
  scope: Scope,
  booking: BookingRecord,
): Promise<boolean> {
  const checkIn = booking.checkInId
    ? await checkInById(scope.db, booking.checkInId)
    : await checkInWithin(scope, booking).then(
        found => found && adoptCheckIn(scope, [booking], found),
      );
  if (checkIn) {
    await completeBooking(scope.db, booking, checkIn);
  }
  return checkIn !== undefined;
}

/** Does what the passing of time has decided for these bookings. */
export async function settleBookings(
  scope: Scope,
  bookings: BookingRecord[],
): Promise<void> {
  const {db, now} = scope;
  for (const {id} of bookings.filter(each => isOverdue(each, now))) {
    // Settling one booking can hand its check-in to the next.
    const booking = await bookingById(db, id);
    if (booking.status === 'requested') {
      await decline(scope, booking, null);
      await updateBooking(db, id, {lapsedAt: now});
    } else if (isOpen(booking) && !(await completeIfAttended(scope, booking))) {
      await updateBooking(db, id, {status: 'no_show', lapsedAt: now});
      await tellOf(scope, booking, booking.userId, 'booking_missed');
    }
  }
}

export const settleAllBookings = chore({
  name: 'settling bookings',
  due: ({db, now}, limit) =>
    selectBookings(db)
      .where('bookings.status', 'in', OPEN_STATUSES)
      .where('bookings.startsAt', '<=', now)
      .where(eb =>
        eb('bookings.status', '=', 'requested').or(
          'bookings.startsAt',
          '<=',
          now - NO_SHOW_AFTER,
        ),
      )
      .clearOrderBy()
      .limit(limit)
      .execute(),
  settle: (scope, booking) => settleBookings(scope, [booking]),
});

/** For a change by the club that breaks bookings: it never costs a member a session. */
export async function declineBookingsThat(
  scope: Scope,
  areBroken: (booking: BookingRecord) => boolean,
  byUserId: string | null = null,
): Promise<void> {
  const {db, now} = scope;
  const open = await selectBookings(db)
    .where('bookings.status', 'in', OPEN_STATUSES)
    .execute();
  const broken = open.filter(areBroken);
  await settleBookings(scope, broken);
  for (const {id} of broken.filter(each => !isOverdue(each, now))) {
    const booking = await bookingById(db, id);
    if (isOpen(booking)) {
      await decline(scope, booking, byUserId);
    }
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

export async function declineBooking(
  scope: Scope,
  id: string,
  byUserId: string,
): Promise<void> {
  await decline(scope, await openBooking(scope, id), byUserId);
}

/** Accepting again, as after a lost reply, changes nothing. */
export async function acceptBooking(scope: Scope, id: string): Promise<void> {
  const {db} = scope;
  const {status} = await bookingById(db, id);
  if (status === 'confirmed' || status === 'done') {
    return;
  }
  const booking = await openBooking(scope, id);
  await updateBooking(db, id, {status: 'confirmed'});
  await tellOf(scope, booking, booking.userId, 'booking_confirmed');
  const checkIn =
    booking.checkInId && (await checkInById(db, booking.checkInId));
  if (checkIn && checkIn.bookingId === id) {
    await completeBooking(db, {...booking, status: 'confirmed'}, checkIn);
  }
}

export async function cancelBooking(
  scope: Scope,
  id: string,
  onlyIfFree: boolean = false,
): Promise<void> {
  const {db, now} = scope;
  const booking = await openBooking(scope, id);
  const checkIn =
    booking.checkInId && (await checkInById(db, booking.checkInId));
  // The session of a booking that pays for a check-in is spent either way, and only once.
  if (
    cancellationIsFree(booking.startsAt, now) ||
    (checkIn && checkIn.bookingId === id)
  ) {
    await callOff(scope, booking, 'cancelled', booking.userId);
  } else if (onlyIfFree) {
    throw new Refusal('cancellation_late');
  } else {
    await updateBooking(db, id, {
      status: 'cancelled',
      sessionFate: 'forfeited',
      checkInId: null,
    });
  }
  await tellOf(scope, booking, booking.coachUserId, 'booking_cancelled');
}
