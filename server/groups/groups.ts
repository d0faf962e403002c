import type {Weekday} from '@boxing-club/contract/club-time';
import type {Group} from '@boxing-club/contract/subjects/groups';
import {compiledOnce} from '../database/compiled';
import type {Db} from '../database/store';
import type {Tables} from '../database/tables';
import type {Flag} from '../database/tables/columns';
import {found} from '../errors/refusal';

type GroupRow = Tables['groups'] & {
  coachName: string;
  branchName: string;
  branchActive: Flag;
};

export interface GroupRecord extends Omit<GroupRow, 'weekdays' | 'active'> {
  weekdays: Weekday[];
  active: boolean;
}

type GroupFilter = Partial<
  Pick<Tables['groups'], 'id' | 'branchId' | 'coachId' | 'active'>
>;

const selectGroups = (db: Db) =>
  db
    .selectFrom('groups')
    .innerJoin('coaches', 'coaches.id', 'groups.coachId')
    .innerJoin('branches', 'branches.id', 'groups.branchId')
    .selectAll('groups')
    .select([
      'coaches.displayName as coachName',
      'branches.name as branchName',
      'branches.active as branchActive',
    ]);

const groupFrom = (row: GroupRow): GroupRecord => ({
  ...row,
  weekdays: JSON.parse(row.weekdays),
  active: row.active === 1,
});

export const stillMeets = (group: GroupRecord): boolean =>
  group.active && group.branchActive === 1;

export async function groupsWhere(
  db: Db,
  {id, branchId, coachId, active}: GroupFilter,
): Promise<GroupRecord[]> {
  const rows = await selectGroups(db)
    .where(eb =>
      eb.and({
        'groups.id': id,
        'groups.branchId': branchId,
        'groups.coachId': coachId,
        'groups.active': active,
      }),
    )
    .orderBy('startTime')
    .orderBy('groups.id')
    .execute();
  return rows.map(groupFrom);
}

export const groupById = async (db: Db, id: string): Promise<GroupRecord> =>
  found((await groupsWhere(db, {id}))[0]);

const seatRows = compiledOnce((db, {userId}: {userId: string}) =>
  selectGroups(db)
    .innerJoin('seats', 'seats.groupId', 'groups.id')
    .select('seats.joinedAt')
    .where('seats.userId', '=', userId)
    .where('groups.active', '=', 1),
);

/** The active groups in which the member has a seat. */
export async function groupsOfMember(
  db: Db,
  userId: string,
): Promise<Array<GroupRecord & {joinedAt: number}>> {
  const rows = await seatRows(db, {userId});
  return rows.map(row => ({...groupFrom(row), joinedAt: row.joinedAt}));
}

export async function groupView(
  db: Db,
  group: GroupRecord,
  callerId: string,
): Promise<GroupRecord & Group> {
  const seats = await db
    .selectFrom('seats')
    .select('userId')
    .where('groupId', '=', group.id)
    .execute();
  return {
    ...group,
    freeSpots: group.capacity - seats.length,
    joined: seats.some(seat => seat.userId === callerId),
  };
}

export async function groupViews(
  db: Db,
  callerId: string,
  filter: GroupFilter,
): Promise<Group[]> {
  const groups = await groupsWhere(db, filter);
  return Promise.all(groups.map(group => groupView(db, group, callerId)));
}
