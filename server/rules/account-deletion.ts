import {DAY, clubDate} from '@boxing-club/contract/club-time';
import {bookingById, isOpen, standingBookingsOf} from '../bookings/bookings';
import {cancelBooking, settleBookings} from '../bookings/outcomes';
import {chore} from '../database/chore';
import type {Scope} from '../database/store';
import {releaseSeatsOf} from '../groups/seats';
import {cancelOrders, waitingOrdersOf} from '../orders/orders';
import {eraseNotes, voidPass} from '../passes/ledger';
import {livePassesOf} from '../passes/passes';
import {endSignInsOf} from '../sign-in/tokens';
import {setStaffRoles} from '../staff/staff';
import {unindexUser} from '../users/search-index';
import {BLANK_PROFILE, freshCaller} from '../users/users';
import {eraseCoach, retireCoach} from './coach-editing';

const PERSONAL_DATA_KEPT = 30 * DAY;

/** Ends everything that the account holds, and frees its number. */
export async function deleteAccount(
  scope: Scope,
  userId: string,
): Promise<void> {
  const {db, now} = scope;
  const user = await freshCaller(db, userId);
  const {coachId} = user;
  await setStaffRoles(db, userId, {clubAdmin: false, staffBranchIds: []});
  if (coachId) {
    await retireCoach(scope, coachId);
  }
  await cancelOrders(db, await waitingOrdersOf(scope, userId));
  await settleBookings(scope, await standingBookingsOf(scope, userId));
  for (const {id} of await standingBookingsOf(scope, userId)) {
    if (isOpen(await bookingById(db, id))) {
      await cancelBooking(scope, id);
    }
  }
  for (const pass of await livePassesOf(db, userId, clubDate(now))) {
    await voidPass(scope, pass, {byUserId: userId});
  }
  await endSignInsOf(db, userId);
  await releaseSeatsOf(scope, userId);
  await unindexUser(db, user);
  await db
    .updateTable('users')
    .set({deletedAt: now, purgeAt: now + PERSONAL_DATA_KEPT})
    .where('id', '=', userId)
    .execute();
}

/** Check-ins and orders stay, pointing to a row that no longer says who it was. */
export const purgeDeletedAccounts = chore({
  name: 'purging deleted accounts',
  erases: true,
  due: ({db, now}, limit) =>
    db
      .selectFrom('users')
      .select('id')
      .where('purgeAt', '<=', now)
      .limit(limit)
      .execute(),
  async settle({db}, {id}) {
    await db
      .updateTable('users')
      .set({...BLANK_PROFILE, phone: '', purgeAt: null})
      .where('id', '=', id)
      .execute();
    await db.deleteFrom('notices').where('userId', '=', id).execute();
    await eraseNotes(db, id);
    await eraseCoach(db, id);
  },
});
