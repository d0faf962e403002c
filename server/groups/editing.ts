import type {ParsedOf} from '@boxing-club/contract/endpoints';
import {findBranch} from '../branches/branches';
import {findCoach, requireWorksAt} from '../coaches/coaches';
import {newId} from '../database/ids';
import type {Db} from '../database/store';
import type {Tables} from '../database/tables';
import {flag} from '../database/tables/columns';
import {Refusal, found} from '../errors/refusal';
import {groupById} from './groups';
import {atGroupLimit, seatedIn} from './seats';

type GroupInput = ParsedOf<'POST /groups', 'body'>;

async function checkedRow(
  db: Db,
  input: GroupInput,
): Promise<Omit<Tables['groups'], 'id'>> {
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

export async function createGroup(db: Db, input: GroupInput): Promise<string> {
  const id = newId();
  await db
    .insertInto('groups')
    .values({id, ...(await checkedRow(db, input))})
    .execute();
  return id;
}

/** An inactive group keeps its members, so the rules are tested again when it resumes. */
export async function editGroup(
  db: Db,
  id: string,
  edits: ParsedOf<'PATCH /groups/:id', 'body'>,
): Promise<void> {
  const before = await groupById(db, id);
  const row = await checkedRow(db, {...before, ...edits});
  const members = await seatedIn(db, id);
  if (row.capacity < members.length) {
    throw new Refusal('capacity_below_members');
  }
  if (row.audience === 'women' && members.some(({gender}) => gender !== 'f')) {
    throw new Refusal('group_has_men');
  }
  for (const member of row.active && !before.active ? members : []) {
    if (await atGroupLimit(db, member.id)) {
      throw new Refusal('group_limit');
    }
  }
  await db.updateTable('groups').set(row).where('id', '=', id).execute();
}
