import type {FoundMember} from '@boxing-club/contract/subjects/desk';
import type {UserContact} from '@boxing-club/contract/subjects/users';
import {spacedPhone} from '@boxing-club/contract/typed-input';
import type {Scope} from '../database/store';
import {deskOrderView, selectDeskOrders} from '../orders/desk';
import {isWaiting} from '../orders/orders';
import {NEWEST_FIRST, passView, selectPasses} from '../passes/passes';
import {userIdsByPhonePart} from '../users/phone-search';
import {CONTACT_COLUMNS, contactView} from '../users/users';

async function findContacts(
  {db}: Scope,
  digits: string,
): Promise<UserContact[]> {
  const ids = await userIdsByPhonePart(db, digits);
  if (ids.length === 0) {
    return [];
  }
  const users = await db
    .selectFrom('users')
    .select(['id', ...CONTACT_COLUMNS])
    .where('id', 'in', ids)
    .execute();
  return users
    .sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id))
    .map(user => contactView(user.id, user));
}

/** A coach has to tell people apart, not to phone them: the last four digits do. */
export async function findForCoach(
  scope: Scope,
  digits: string,
): Promise<FoundMember[]> {
  const people = await findContacts(scope, digits);
  return people.map(person => ({
    ...person,
    phone: spacedPhone(person.phone).replace(/\d{3}/g, '•••'),
    passes: [],
    orders: [],
  }));
}

export async function findForDesk(
  scope: Scope,
  branchId: string,
  digits: string,
): Promise<FoundMember[]> {
  const {db, now} = scope;
  const people = await findContacts(scope, digits);
  if (people.length === 0) {
    return [];
  }
  const ids = people.map(person => person.userId);
  const passes = await selectPasses(db).where('userId', 'in', ids).execute();
  const orders = await selectDeskOrders(db)
    .where('orders.userId', 'in', ids)
    .where('expiresAt', '>', now)
    .execute();
  return people.map(person => {
    const theirsHere = (row: {userId: string; branchId: string}): boolean =>
      row.userId === person.userId && row.branchId === branchId;
    return {
      ...person,
      passes: passes
        .filter(theirsHere)
        .sort(NEWEST_FIRST)
        .map(pass => passView(pass, now)),
      orders: orders
        .filter(
          order =>
            theirsHere(order) &&
            order.method === 'cash' &&
            isWaiting(order, now),
        )
        .map(order => deskOrderView(order, now)),
    };
  });
}
