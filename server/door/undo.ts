import {clubDate} from '@boxing-club/contract/club-time';
import {
  adoptCheckIn,
  bookingsThatAdopted,
  checkInWithin,
} from '../bookings/adoption';
import {bookingById, updateBooking} from '../bookings/bookings';
import {
  checkInById,
  updateCheckIn,
  type CheckInRow,
} from '../check-ins/check-ins';
import type {Scope} from '../database/store';
import {Refusal} from '../errors/refusal';
import {releaseCheckIn} from '../passes/ledger';

/** Its bookings return to their former status, and take another check-in if their cover holds one. */
async function reopenBookings(scope: Scope, undone: CheckInRow): Promise<void> {
  const {db} = scope;
  for (const booking of await bookingsThatAdopted(db, undone)) {
    const {id, status} = booking;
    const before = id === undone.bookingId ? undone.bookingStatusBefore : null;
    await updateBooking(db, id, {
      checkInId: null,
      status: status === 'done' ? (before ?? 'confirmed') : status,
    });
    const other = await checkInWithin(scope, booking);
    if (other) {
      await adoptCheckIn(scope, [await bookingById(db, id)], other);
    }
  }
}

export async function undoCheckIn(
  scope: Scope,
  id: string,
  adminId: string,
): Promise<void> {
  const {db, now} = scope;
  const checkIn = await checkInById(db, id);
  if (checkIn.undoneAt !== null) {
    throw new Refusal('already_undone');
  }
  if (clubDate(checkIn.enteredAt ?? checkIn.at) < clubDate(now)) {
    throw new Refusal('undo_too_late');
  }
  await updateCheckIn(db, id, {undoneAt: now, undoneBy: adminId});
  await releaseCheckIn(scope, checkIn, {
    kind: 'check_in_undone',
    byUserId: adminId,
  });
  await reopenBookings(scope, checkIn);
}
