import type {
  CoachDetail,
  CoachSlot,
  SlotHindrance,
} from '@boxing-club/contract/subjects/trainings';
import {withinHours} from '@boxing-club/contract/weekly-times';
import {allBranches, type BranchRecord} from '../branches/branches';
import {findCoach, slotsOf} from '../coaches/coaches';
import type {Scope} from '../database/store';
import {found} from '../errors/refusal';
import {meetsDuring} from '../groups/clashes';
import {groupsWhere, stillMeets, type GroupRecord} from '../groups/groups';
import {advertisedGroups} from '../groups/views';
import type {UserRecord} from '../users/users';

function hindranceTo(
  slot: CoachSlot,
  branch: BranchRecord,
  groups: GroupRecord[],
): SlotHindrance | null {
  if (!branch.active) {
    return 'branch_off';
  }
  if (!withinHours(branch.hours, slot)) {
    return 'outside_hours';
  }
  return groups.some(group => meetsDuring(group, slot)) ? 'own_group' : null;
}

/** A coach with their week. Those who edit the slots also see the ones that are not offered. */
export async function coachWeek(
  scope: Scope,
  coachId: string,
  caller: Pick<UserRecord, 'id' | 'coachId' | 'clubAdmin'>,
): Promise<CoachDetail> {
  const {db} = scope;
  const coach = found(await findCoach(db, coachId));
  const branches = await allBranches(db);
  const groups = (await groupsWhere(db, {coachId})).filter(stillMeets);
  const edits = caller.clubAdmin || caller.coachId === coachId;
  const slots = (await slotsOf(db, coachId)).map(slot => ({
    ...slot,
    hindrance: hindranceTo(
      slot,
      found(branches.find(({id}) => id === slot.branchId)),
      groups,
    ),
  }));
  return {
    ...coach,
    groups: await advertisedGroups(scope, caller.id, {coachId}),
    slots: slots.filter(
      slot => edits || (coach.active && slot.hindrance === null),
    ),
  };
}
