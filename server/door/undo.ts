import {clubDate} from '@boxing-club/contract/club-time';
import {
  bookingsAround,
  setBookingStatus,
  withinCover,
} from '../bookings/bookings';
import {memberCame} from '../bookings/outcomes';
import type {CheckInRow} from '../check-ins/check-ins';
import type {Db, Scope} from '../database/store';
import {Refusal, found} from '../errors/refusal';
import {returnSession} from '../passes/passes';

/** Other bookings that were `done` only because of this visit wait for one again. */
async function reopenBookings(db: Db, visit: CheckInRow): Promise<void> {
  for (const booking of await bookingsAround(db, visit.userId, visit.at)) {
    if (
      booking.status === 'done' &&
      withinCover(booking, visit.at) &&
      !(await memberCame(db, booking))
    ) {
      await setBookingStatus(db, booking.id, 'confirmed');
    }
  }
}

export async function undoCheckIn(
  scope: Scope,
  id: string,
  adminId: string,
): Promise<void> {
  const {db, now} = scope;
  const visit = found(
    await db
      .selectFrom('checkIns')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
  );
  if (visit.undoneAt !== null) {
    throw new Refusal('already_undone');
  }
  if (clubDate(visit.at) !== clubDate(now)) {
    throw new Refusal('undo_too_late');
  }
  await db
    .updateTable('checkIns')
    .set({undoneAt: now, undoneBy: adminId})
    .where('id', '=', id)
    .execute();
  if (visit.bookingId && visit.bookingStatusBefore) {
    await setBookingStatus(db, visit.bookingId, visit.bookingStatusBefore);
  } else {
    await returnSession(scope, visit.passId);
  }
  await reopenBookings(db, visit);
}
