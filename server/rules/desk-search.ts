import {numberReadings, searchWords} from '@boxing-club/contract/name-search';
import {
  MOST_FOUND,
  type FoundMember,
  type MemberCard,
  type MemberQuery,
} from '@boxing-club/contract/subjects/desk';
import type {UserContact} from '@boxing-club/contract/subjects/users';
import {readPhone, spacedPhone} from '@boxing-club/contract/typed-input';
import {bookingView, isOpen, standingBookingsOf} from '../bookings/bookings';
import {checkInView, selectNamedCheckIns} from '../check-ins/check-ins';
import {givingWay} from '../database/giving-way';
import type {Scope} from '../database/store';
import {withHoldings} from '../door/door-log-holdings';
import {found} from '../errors/refusal';
import {findBranchPeople} from '../users/branch-people';
import {contactView, findUser, userByPhone} from '../users/users';

const LAST_CHECK_INS = 10;

async function findContacts(
  scope: Scope,
  branchId: string,
  {phone, name = ''}: MemberQuery,
): Promise<UserContact[]> {
  const {db} = givingWay(scope);
  const whole = readPhone(phone ?? '');
  const owner = 'value' in whole && (await userByPhone(db, whole.value));
  if (owner) {
    return [contactView(owner.id, owner)];
  }
  const words = searchWords(name);
  const wanted = phone
    ? {parts: numberReadings(phone), words: []}
    : {parts: words.slice(0, 1), words};
  const users = await findBranchPeople(db, branchId, wanted, MOST_FOUND);
  return users.map(user => contactView(user.id, user));
}

/** A coach has to tell people apart, not to phone them: the last four digits do. */
export async function findForCoach(
  scope: Scope,
  branchId: string,
  query: MemberQuery,
): Promise<FoundMember[]> {
  const people = await findContacts(scope, branchId, query);
  return people.map(person => ({
    ...person,
    phone: spacedPhone(person.phone).replace(/\d{3}/g, '•••'),
    passes: [],
    orders: [],
  }));
}

export const findForDesk = async (
  scope: Scope,
  branchId: string,
  query: MemberQuery,
): Promise<FoundMember[]> =>
  withHoldings(
    givingWay(scope),
    branchId,
    await findContacts(scope, branchId, query),
  );

export async function memberCard(
  scope: Scope,
  branchId: string,
  userId: string,
): Promise<MemberCard> {
  const {db} = scope;
  const contact = contactView(userId, found(await findUser(db, userId)));
  const [member] = await withHoldings(scope, branchId, [contact]);
  const bookings = await standingBookingsOf(scope, userId);
  // The branch is compared below, so that the query takes the member's index.
  const checkIns = await selectNamedCheckIns(db)
    .where('checkIns.userId', '=', userId)
    .execute();
  const here = (row: {branchId: string}): boolean => row.branchId === branchId;
  return {
    ...found(member),
    bookings: bookings.filter(here).filter(isOpen).map(bookingView),
    checkIns: checkIns.filter(here).slice(0, LAST_CHECK_INS).map(checkInView),
  };
}
