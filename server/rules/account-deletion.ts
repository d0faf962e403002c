import {OPEN_STATUSES} from '@boxing-club/contract/club-rules';
import {DAY} from '@boxing-club/contract/club-time';
import type {Scope} from '../database/store';
import {cancelOrders, waitingOrdersOf} from '../orders/orders';
import {setStaffRoles} from '../staff/staff';
import {unindexPhone} from '../users/phone-search';
import {BLANK_PROFILE, freshCaller} from '../users/users';
import {eraseCoach, retireCoach} from './coach-editing';

const PERSONAL_DATA_KEPT = 30 * DAY;

/** Ends everything that the account holds, and frees its number. */
export async function deleteAccount(
  scope: Scope,
  userId: string,
): Promise<void> {
  const {db, now} = scope;
  const {phone, coachId} = await freshCaller(db, userId);
  await setStaffRoles(db, userId, {clubAdmin: false, staffBranchIds: []});
  if (coachId) {
    await retireCoach(scope, coachId);
  }
  await cancelOrders(db, await waitingOrdersOf(scope, userId));
  await db
    .updateTable('bookings')
    .set({status: 'cancelled'})
    .where('userId', '=', userId)
    .where('status', 'in', OPEN_STATUSES)
    .execute();
  await db
    .updateTable('passes')
    .set(({eb}) => ({
      status: eb
        .case('status')
        .when('active')
        .then('cancelled' as const)
        .else(eb.ref('status'))
        .end(),
    }))
    .where('userId', '=', userId)
    .execute();
  for (const table of ['sessions', 'seats'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await unindexPhone(db, userId, phone);
  await db
    .updateTable('users')
    .set({deletedAt: now, purgeAt: now + PERSONAL_DATA_KEPT})
    .where('id', '=', userId)
    .execute();
}

/** Check-ins and orders stay, pointing to a row that no longer says who it was. */
export async function purgeDeletedAccounts({db, now}: Scope): Promise<void> {
  const purged = await db
    .updateTable('users')
    .set({...BLANK_PROFILE, phone: '', purgeAt: null})
    .where('purgeAt', '<=', now)
    .returning('id')
    .execute();
  for (const {id} of purged) {
    await db.deleteFrom('notices').where('userId', '=', id).execute();
    await eraseCoach(db, id);
  }
}
