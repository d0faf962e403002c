// A group as one user sees it: its free spots, and whether they may join.
import {MAX_GROUPS_PER_MEMBER} from '@boxing-club/contract/club-rules';
import {DAY, clubDate} from '@boxing-club/contract/club-time';
import type {
  Group,
  GroupDetail,
  JoinRefusal,
} from '@boxing-club/contract/subjects/groups';
import {bookingsBetween, isOpen} from '../bookings/bookings';
import type {Db, Scope} from '../database/store';
import {passView, passesOf} from '../passes/passes';
import type {UserRecord} from '../users/users';
import {
  groupById,
  groupsOfMember,
  groupsWhere,
  openWeekdays,
  stillMeets,
  type GroupFilter,
  type GroupRecord,
} from './groups';
import {isHeldAt, seatsOf, type Seat} from './seat-holding';

const viewOf = (
  group: GroupRecord,
  seats: Seat[],
  callerId: string,
  now: number,
): Group => ({
  ...group,
  freeSpots: group.capacity - seats.filter(seat => isHeldAt(seat, now)).length,
  joined: seats.some(seat => seat.userId === callerId),
});

const viewsOf = (
  {db, now}: Scope,
  groups: GroupRecord[],
  callerId: string,
): Promise<Group[]> =>
  Promise.all(
    groups.map(async group =>
      viewOf(group, await seatsOf(db, {groupId: group.id}), callerId, now),
    ),
  );

/** For staff: stopped ones too. */
export const groupViews = async (
  scope: Scope,
  callerId: string,
  filter: GroupFilter,
): Promise<Group[]> =>
  viewsOf(scope, await groupsWhere(scope.db, filter), callerId);

/** For members: only what really takes place. */
export async function advertisedGroups(
  scope: Scope,
  callerId: string,
  filter: GroupFilter,
): Promise<Group[]> {
  const groups = (await groupsWhere(scope.db, filter))
    .filter(stillMeets)
    .map(group => ({...group, weekdays: openWeekdays(group)}));
  return viewsOf(scope, groups, callerId);
}

export async function seatsInActiveGroups(
  db: Db,
  userId: string,
): Promise<Seat[]> {
  const groups = await groupsOfMember(db, userId);
  const seats = await seatsOf(db, {userId});
  return seats.filter(seat => groups.some(({id}) => id === seat.groupId));
}

export async function atGroupLimit(
  {db, now}: Scope,
  userId: string,
): Promise<boolean> {
  const seats = await seatsInActiveGroups(db, userId);
  return (
    seats.filter(seat => isHeldAt(seat, now)).length >= MAX_GROUPS_PER_MEMBER
  );
}

/** One whose last sessions are held by open bookings still counts. */
async function hasMembership(
  {db, now}: Scope,
  userId: string,
  branchId: string,
): Promise<boolean> {
  const passes = (await passesOf(db, userId)).map(pass => passView(pass, now));
  const bookings = await bookingsBetween(
    db,
    'userId',
    userId,
    now - DAY,
    Number.MAX_SAFE_INTEGER,
  );
  return passes.some(
    pass =>
      pass.kind === 'membership' &&
      pass.branchId === branchId &&
      pass.endsAt >= clubDate(now) &&
      (pass.status === 'active' ||
        (pass.status === 'used_up' &&
          bookings.some(
            booking => isOpen(booking) && booking.passId === pass.id,
          ))),
  );
}

async function whyNot(
  scope: Scope,
  group: Group,
  member: UserRecord,
): Promise<JoinRefusal | null> {
  if (group.audience === 'women' && member.gender !== 'f') {
    return 'women_only';
  }
  if (group.freeSpots <= 0) {
    return 'group_full';
  }
  if (await atGroupLimit(scope, member.id)) {
    return 'group_limit';
  }
  return (await hasMembership(scope, member.id, group.branchId))
    ? null
    : 'membership_required';
}

export async function groupDetail(
  scope: Scope,
  groupId: string,
  member: UserRecord,
): Promise<GroupDetail> {
  const {db, now} = scope;
  const group = await groupById(db, groupId);
  const seats = await seatsOf(db, {groupId});
  const view = viewOf(group, seats, member.id, now);
  const holdsSeat = seats.some(
    seat => seat.userId === member.id && isHeldAt(seat, now),
  );
  return {
    ...view,
    branchName: group.branchName,
    meets: stillMeets(group),
    joinRefusal: holdsSeat ? null : await whyNot(scope, view, member),
  };
}
