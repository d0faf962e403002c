// A clock that ran ahead for a moment lets the sweep end bookings that are still
// to come. Once the clock is right again, they are put back.
import {CLOCK_SLACK} from '@boxing-club/contract/club-rules';
import {clubDate, overlap} from '@boxing-club/contract/club-time';
import {isLiveOn} from '@boxing-club/contract/pass-rules';
import {
  selectBookings,
  standingBookingsOf,
  updateBooking,
  type BookingRecord,
} from '../bookings/bookings';
import {NO_SHOW_AFTER, tellOf} from '../bookings/outcomes';
import {findCoach} from '../coaches/coaches';
import {chore} from '../database/chore';
import type {Scope} from '../database/store';
import {found} from '../errors/refusal';
import {changePass} from '../passes/ledger';
import {passById, passView} from '../passes/passes';
import {freeSlots} from '../schedule/free-slots';

/** Unless its time or its session has been given away since. */
async function requestAgain(
  scope: Scope,
  booking: BookingRecord,
): Promise<void> {
  const {db, now} = scope;
  const {id, userId, branchId, startsAt} = booking;
  const date = clubDate(startsAt);
  const coach = found(await findCoach(db, booking.coachId));
  const slots = await freeSlots(scope, coach, branchId, date, 1);
  const held = await standingBookingsOf(scope, userId);
  const pass = await passById(db, booking.passId);
  if (
    booking.sessionFate === 'returned' &&
    slots.some(slot => slot.startsAt === startsAt) &&
    !held.some(other => overlap(other, booking)) &&
    isLiveOn(passView(pass, now), date)
  ) {
    await updateBooking(db, id, {status: 'requested', sessionFate: null});
    await changePass(
      scope,
      pass,
      {sessions: -1},
      {kind: 'booking', byUserId: null, bookingId: id},
    );
  } else {
    await tellOf(scope, booking, userId, 'booking_declined');
  }
}

export const reviveBookings = chore({
  name: 'reviving bookings',
  due: ({db, now}, limit) =>
    selectBookings(db)
      .where('bookings.status', 'in', ['declined', 'no_show'])
      .where('bookings.startsAt', '>', now - NO_SHOW_AFTER)
      .where('lapsedAt', '>', now + CLOCK_SLACK)
      .limit(limit)
      .execute(),
  async settle(scope, booking) {
    const {db} = scope;
    await db
      .deleteFrom('notices')
      .where('userId', '=', booking.userId)
      .where('sentAt', '=', booking.lapsedAt)
      .execute();
    await updateBooking(db, booking.id, {lapsedAt: null});
    await (booking.status === 'no_show'
      ? updateBooking(db, booking.id, {status: 'confirmed'})
      : requestAgain(scope, booking));
  },
});
