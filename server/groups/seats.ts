import {MAX_GROUPS_PER_MEMBER} from '@boxing-club/contract/club-rules';
import {clubDate} from '@boxing-club/contract/club-time';
import type {
  Group,
  GroupDetail,
  JoinRefusal,
} from '@boxing-club/contract/subjects/groups';
import {compareNames} from '../database/queries';
import type {Db, Scope} from '../database/store';
import {Refusal} from '../errors/refusal';
import {livePassesOf} from '../passes/passes';
import {
  freshCaller,
  memberNameOf,
  type UserRecord,
  type UserRow,
} from '../users/users';
import {groupById, groupView, groupsOfMember, stillMeets} from './groups';

export const atGroupLimit = async (db: Db, userId: string): Promise<boolean> =>
  (await groupsOfMember(db, userId)).length >= MAX_GROUPS_PER_MEMBER;

async function whyNot(
  {db, now}: Scope,
  group: Group,
  member: UserRecord,
): Promise<JoinRefusal | null> {
  if (group.audience === 'women' && member.gender !== 'f') {
    return 'women_only';
  }
  if (group.freeSpots <= 0) {
    return 'group_full';
  }
  if (await atGroupLimit(db, member.id)) {
    return 'group_limit';
  }
  const passes = await livePassesOf(db, member.id, clubDate(now));
  return passes.some(
    pass => pass.kind === 'membership' && pass.branchId === group.branchId,
  )
    ? null
    : 'membership_required';
}

export async function groupDetail(
  scope: Scope,
  groupId: string,
  member: UserRecord,
): Promise<GroupDetail> {
  const group = await groupView(
    scope.db,
    await groupById(scope.db, groupId),
    member.id,
  );
  return {
    ...group,
    joinRefusal: group.joined ? null : await whyNot(scope, group, member),
  };
}

export async function joinGroup(
  scope: Scope,
  groupId: string,
  userId: string,
): Promise<GroupDetail> {
  const {db, now} = scope;
  const member = await freshCaller(db, userId);
  if (!stillMeets(await groupById(db, groupId))) {
    throw new Refusal('group_closed');
  }
  const {joined, joinRefusal} = await groupDetail(scope, groupId, member);
  if (joinRefusal) {
    throw new Refusal(joinRefusal);
  }
  if (!joined) {
    await db
      .insertInto('seats')
      .values({groupId, userId, joinedAt: now})
      .execute();
  }
  return groupDetail(scope, groupId, member);
}

export async function freeSeat(
  db: Db,
  groupId: string,
  userId: string,
): Promise<void> {
  await db
    .deleteFrom('seats')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .execute();
}

/** By name. */
export async function seatedIn(
  db: Db,
  groupId: string,
): Promise<Array<UserRow & {joinedAt: number}>> {
  const members = await db
    .selectFrom('seats')
    .innerJoin('users', 'users.id', 'seats.userId')
    .selectAll('users')
    .select('seats.joinedAt')
    .where('groupId', '=', groupId)
    .execute();
  return members.sort((one, other) =>
    compareNames(memberNameOf(one), memberNameOf(other)),
  );
}
