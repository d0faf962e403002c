import type {ParsedOf} from '@boxing-club/contract/endpoints';
import {withListChanges} from '@boxing-club/contract/list-changes';
import type {Coach} from '@boxing-club/contract/subjects/coaches';
import {declineBookingsThat} from '../bookings/outcomes';
import {requireBranches} from '../branches/branches';
import {findCoach, worksAt} from '../coaches/coaches';
import {newId} from '../database/ids';
import type {Db, Scope} from '../database/store';
import {flag} from '../database/tables/columns';
import {Refusal, badField, found} from '../errors/refusal';
import {stopGroupsOf} from '../groups/editing';
import {groupsWhere} from '../groups/groups';
import {setCoachPhoto} from '../photos/photos';
import {ensureUser, findUser} from '../users/users';

/** The account of a number that is free to be this coach, or a new one. */
async function userToCoach(
  scope: Scope,
  phone: string,
  coachId?: string,
): Promise<string> {
  const userId = await ensureUser(scope, phone);
  const holder = await findCoach(scope.db, userId, 'userId');
  if (holder && holder.id !== coachId) {
    throw new Refusal('coach_exists');
  }
  return userId;
}

export async function createCoach(
  scope: Scope,
  {
    phone,
    displayName,
    bio,
    branchIds,
    active = true,
  }: ParsedOf<'POST /coaches', 'body'>,
): Promise<Coach> {
  const {db} = scope;
  await requireBranches(db, branchIds, 'branchIds');
  const userId = await userToCoach(scope, phone);
  const id = newId();
  await db
    .insertInto('coaches')
    .values({
      id,
      userId,
      displayName,
      bio,
      branchIds: JSON.stringify(branchIds),
      active: flag(active),
    })
    .execute();
  return found(await findCoach(db, id));
}

export async function editCoach(
  scope: Scope,
  id: string,
  {phone, branchChanges, ...edits}: ParsedOf<'PATCH /coaches/:id', 'body'>,
): Promise<Coach> {
  const {db} = scope;
  const edited = {...found(await findCoach(db, id)), ...edits};
  const branchIds = withListChanges(edited.branchIds, branchChanges);
  const coach = {...edited, branchIds};
  const {displayName, bio, active} = coach;
  if (branchIds.length === 0) {
    throw badField('branchIds', 'branches_empty');
  }
  found(await findUser(db, coach.userId));
  await requireBranches(db, branchIds, 'branchIds');
  const groups = await groupsWhere(db, {coachId: id, active: 1});
  if (groups.some(group => !worksAt(coach, group.branchId))) {
    throw new Refusal('coach_has_groups');
  }
  await db
    .updateTable('coaches')
    .set({
      userId: phone ? await userToCoach(scope, phone, id) : coach.userId,
      displayName,
      bio,
      branchIds: JSON.stringify(branchIds),
      active: flag(active),
    })
    .where('id', '=', id)
    .execute();
  await db
    .deleteFrom('coachSlots')
    .where('coachId', '=', id)
    .where('branchId', 'not in', branchIds)
    .execute();
  await declineBookingsThat(
    scope,
    booking => booking.coachId === id && !worksAt(coach, booking.branchId),
  );
  return coach;
}

/** For a coach who deletes their account. The groups keep their members for a new coach. */
export async function retireCoach(
  scope: Scope,
  coachId: string,
): Promise<void> {
  await stopGroupsOf(scope, coachId);
  await editCoach(scope, coachId, {active: false});
}

export async function eraseCoach(db: Db, userId: string): Promise<void> {
  const coach = await findCoach(db, userId, 'userId');
  if (coach) {
    await setCoachPhoto(db, coach, null);
    await db
      .updateTable('coaches')
      .set({displayName: '', bio: ''})
      .where('id', '=', coach.id)
      .execute();
  }
}
