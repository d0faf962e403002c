// Taking a seat and losing it. A lapsed seat stays its member's until it is needed.
import {MAX_GROUPS_PER_MEMBER} from '@boxing-club/contract/club-rules';
import {compareNames} from '@boxing-club/contract/names';
import type {GroupDetail} from '@boxing-club/contract/subjects/groups';
import type {Db, Scope} from '../database/store';
import {Refusal} from '../errors/refusal';
import {freshCaller, memberNameOf, type UserRow} from '../users/users';
import {tellOfGroup} from './announcements';
import {groupById, type GroupRecord} from './groups';
import {lapsedAmong, seatsOf, type Seat} from './seat-holding';
import {groupDetail, seatsInActiveGroups} from './views';

type SeatKey = Pick<Seat, 'groupId' | 'userId'>;

/** Says whether there was such a seat. The trainings that it had stay on record. */
export async function releaseSeat(
  {db, now}: Scope,
  {groupId, userId}: SeatKey,
): Promise<boolean> {
  const seat = await db
    .deleteFrom('seats')
    .where(eb => eb.and({groupId, userId}))
    .returningAll()
    .executeTakeFirst();
  if (seat) {
    await db
      .insertInto('formerSeats')
      .values({...seat, leftAt: now})
      .execute();
  }
  return seat !== undefined;
}

export async function releaseSeatsOf(
  scope: Scope,
  userId: string,
): Promise<void> {
  for (const seat of await seatsOf(scope.db, {userId})) {
    await releaseSeat(scope, seat);
  }
}

/** For a seat that the member did not give up themselves. */
export async function takeSeatAway(
  scope: Scope,
  seat: SeatKey,
  topic: 'group_removed' | 'seat_lapsed',
): Promise<void> {
  if (await releaseSeat(scope, seat)) {
    const group = await groupById(scope.db, seat.groupId);
    await tellOfGroup(scope, group, [seat.userId], topic);
  }
}

/** Takes lapsed seats away until no more than `most` of these remain. */
async function trimLapsed(
  scope: Scope,
  seats: Seat[],
  most: number,
): Promise<void> {
  const surplus = Math.max(0, seats.length - most);
  for (const seat of lapsedAmong(seats, scope.now).slice(0, surplus)) {
    await takeSeatAway(scope, seat, 'seat_lapsed');
  }
}

export const fitCapacity = async (
  scope: Scope,
  group: GroupRecord,
): Promise<void> =>
  trimLapsed(
    scope,
    await seatsOf(scope.db, {groupId: group.id}),
    group.capacity,
  );

export const fitGroupLimit = async (
  scope: Scope,
  userId: string,
): Promise<void> =>
  trimLapsed(
    scope,
    await seatsInActiveGroups(scope.db, userId),
    MAX_GROUPS_PER_MEMBER,
  );

export async function joinGroup(
  scope: Scope,
  groupId: string,
  userId: string,
): Promise<GroupDetail> {
  const {db, now} = scope;
  const member = await freshCaller(db, userId);
  const {meets, joined, joinRefusal} = await groupDetail(
    scope,
    groupId,
    member,
  );
  if (!meets) {
    throw new Refusal('group_closed');
  }
  if (joinRefusal) {
    throw new Refusal(joinRefusal);
  }
  if (!joined) {
    await db
      .insertInto('seats')
      .values({groupId, userId, joinedAt: now})
      .execute();
    await fitCapacity(scope, await groupById(db, groupId));
    await fitGroupLimit(scope, userId);
  }
  return groupDetail(scope, groupId, member);
}

/** By name. */
export async function usersIn(db: Db, seats: SeatKey[]): Promise<UserRow[]> {
  if (seats.length === 0) {
    return [];
  }
  const users = await db
    .selectFrom('users')
    .selectAll()
    .where(
      'id',
      'in',
      seats.map(seat => seat.userId),
    )
    .execute();
  return users.sort((one, other) =>
    compareNames(memberNameOf(one), memberNameOf(other)),
  );
}
