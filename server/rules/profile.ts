import type {ParsedOf} from '@boxing-club/contract/endpoints';
import type {User} from '@boxing-club/contract/subjects/users';
import {findBranch} from '../branches/branches';
import type {Scope} from '../database/store';
import {flag} from '../database/tables/columns';
import {Refusal, found} from '../errors/refusal';
import {groupsOfMember} from '../groups/groups';
import {changeUser, freshCaller, userView} from '../users/users';

export async function editProfile(
  {db, now}: Scope,
  userId: string,
  {remindersOn, ...edits}: ParsedOf<'PATCH /me', 'body'>,
): Promise<User> {
  const before = await freshCaller(db, userId);
  if (edits.homeBranchId) {
    found(await findBranch(db, edits.homeBranchId), 'homeBranchId');
  }
  if (edits.gender && edits.gender !== 'f') {
    const groups = await groupsOfMember(db, userId);
    if (groups.some(group => group.audience === 'women')) {
      throw new Refusal('in_womens_group');
    }
  }
  const {firstName, lastName, birthDate} = {...before, ...edits};
  const changes = {
    ...edits,
    remindersOn:
      remindersOn === undefined ? before.remindersOn : flag(remindersOn),
    consentAt:
      before.consentAt ?? (firstName && lastName && birthDate ? now : null),
  };
  await changeUser(db, before, changes);
  return userView({...before, ...changes});
}
