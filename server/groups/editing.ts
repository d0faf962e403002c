// A change is written first and tested as it then stands: a refusal rolls it back.
import {clubDate} from '@boxing-club/contract/club-time';
import type {ParsedOf} from '@boxing-club/contract/endpoints';
import {findBranch} from '../branches/branches';
import {findCoach, requireWorksAt} from '../coaches/coaches';
import {newId} from '../database/ids';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import {flag} from '../database/tables/columns';
import {Refusal, found} from '../errors/refusal';
import {hasMoved, newsOf, tellOfGroup} from './announcements';
import {declineBookingsDuring, requireTimeFor} from './clashes';
import {groupById, groupsWhere, type GroupRecord} from './groups';
import {firstDateFor, keepingThePast} from './meetings';
import {isHeldAt, seatsOf} from './seat-holding';
import {fitCapacity, fitGroupLimit, takeSeatAway, usersIn} from './seats';
import {atGroupLimit} from './views';

type GroupInput = Omit<ParsedOf<'POST /groups', 'body'>, 'attemptId'>;

async function checkedRow(
  db: Db,
  input: GroupInput,
): Promise<Omit<Tables['groups'], 'id' | 'firstDate'>> {
  const {
    branchId,
    coachId,
    audience,
    startTime,
    durationMin,
    capacity,
    active = true,
  } = input;
  found(await findBranch(db, branchId), 'branchId');
  const coach = found(await findCoach(db, coachId), 'coachId');
  if (active) {
    requireWorksAt(coach, branchId);
  }
  const weekdays = JSON.stringify(input.weekdays);
  return {
    branchId,
    coachId,
    audience,
    weekdays,
    startTime,
    durationMin,
    capacity,
    active: flag(active),
  };
}

async function claimTime(scope: Scope, group: GroupRecord): Promise<void> {
  if (group.active) {
    await requireTimeFor(scope.db, group);
    await declineBookingsDuring(scope, {id: group.id});
  }
}

export async function addGroup(
  scope: Scope,
  input: GroupInput,
): Promise<string> {
  const {db, now} = scope;
  const id = newId();
  await db
    .insertInto('groups')
    .values({id, ...(await checkedRow(db, input)), firstDate: clubDate(now)})
    .execute();
  const group = await groupById(db, id);
  await db
    .updateTable('groups')
    .set({firstDate: firstDateFor(group, now)})
    .where('id', '=', id)
    .execute();
  await claimTime(scope, group);
  return id;
}

/** Members who hold their seats can stop an edit; those whose seats have lapsed give way. */
async function fitMembers(
  scope: Scope,
  before: GroupRecord,
  edits: Partial<GroupInput>,
): Promise<void> {
  const {db, now} = scope;
  const {id: groupId, capacity, audience, active} = {...before, ...edits};
  const seats = await seatsOf(db, {groupId});
  const held = new Set(
    seats.filter(seat => isHeldAt(seat, now)).map(seat => seat.userId),
  );
  if (capacity < held.size) {
    throw new Refusal('capacity_below_members');
  }
  for (const {id: userId, gender} of await usersIn(db, seats)) {
    const unwelcome = audience === 'women' && gender !== 'f';
    const overLimit =
      active && !before.active && (await atGroupLimit(scope, userId));
    if (held.has(userId) && (unwelcome || overLimit)) {
      throw new Refusal(unwelcome ? 'group_has_men' : 'group_limit');
    }
    if (unwelcome) {
      await takeSeatAway(scope, {groupId, userId}, 'seat_lapsed');
    }
  }
}

/** A stopped group keeps its members, so the rules are tested again when it resumes. */
export async function editGroup(
  scope: Scope,
  id: string,
  edits: ParsedOf<'PATCH /groups/:id', 'body'>,
): Promise<void> {
  const {db} = scope;
  const before = await groupById(db, id);
  const row = await checkedRow(db, {...before, ...edits});
  await fitMembers(scope, before, edits);
  await keepingThePast(scope, {id}, () =>
    db.updateTable('groups').set(row).where('id', '=', id).execute(),
  );
  const after = await groupById(db, id);
  if (
    !before.active ||
    hasMoved(before, after) ||
    before.coachId !== after.coachId
  ) {
    await claimTime(scope, after);
  }
  await fitCapacity(scope, after);
  for (const {userId} of before.active
    ? []
    : await seatsOf(db, {groupId: id})) {
    await fitGroupLimit(scope, userId);
  }
  const userIds = (await seatsOf(db, {groupId: id})).map(seat => seat.userId);
  for (const topic of newsOf(before, after)) {
    await tellOfGroup(scope, after, userIds, topic);
  }
}

/** The groups keep their members for a new coach. */
export async function stopGroupsOf(
  scope: Scope,
  coachId: string,
): Promise<void> {
  for (const {id} of await groupsWhere(scope.db, {coachId, active: 1})) {
    await editGroup(scope, id, {active: false});
  }
}
