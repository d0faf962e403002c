import type {Weekday} from '@boxing-club/contract/club-time';
import type {OpeningTimes} from '@boxing-club/contract/hours';
import {weeklyTimesOf, withinHours} from '@boxing-club/contract/weekly-times';
import {openingTimesFrom} from '../branches/branches';
import {compiledOnce} from '../database/compiled';
import type {Db} from '../database/store';
import type {Tables} from '../database/tables';
import type {Flag, Json} from '../database/tables/columns';
import {found} from '../errors/refusal';

type GroupRow = Tables['groups'] & {
  coachName: string;
  branchName: string;
  branchActive: Flag;
};

export interface GroupRecord extends Omit<GroupRow, 'weekdays' | 'active'> {
  weekdays: Weekday[];
  active: boolean;
  branchTimes: OpeningTimes;
}

export type GroupFilter = Partial<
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
      'branches.hours',
      'branches.closedDates',
    ]);

const groupFrom = (
  row: GroupRow & Record<keyof OpeningTimes, Json>,
): GroupRecord => ({
  ...row,
  weekdays: JSON.parse(row.weekdays),
  active: row.active === 1,
  branchTimes: openingTimesFrom(row),
});

/** Its weekdays on which the gym is open for it. Only format 1 let a group have others. */
export const openWeekdays = (group: GroupRecord): Weekday[] =>
  weeklyTimesOf(group)
    .filter(time => withinHours(group.branchTimes.hours, time))
    .map(time => time.weekday);

export const isRunning = (group: GroupRecord): boolean =>
  group.active && group.branchActive === 1;

export const stillMeets = (group: GroupRecord): boolean =>
  isRunning(group) && openWeekdays(group).length > 0;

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

export const groupsByIds = (db: Db, ids: string[]): Promise<GroupRecord[]> =>
  Promise.all([...new Set(ids)].map(id => groupById(db, id)));

const seatRows = compiledOnce((db, {userId}: {userId: string}) =>
  selectGroups(db)
    .innerJoin('seats', 'seats.groupId', 'groups.id')
    .where('seats.userId', '=', userId)
    .where('groups.active', '=', 1),
);

/** The active groups in which the member has a seat, lapsed or not. */
export async function groupsOfMember(
  db: Db,
  userId: string,
): Promise<GroupRecord[]> {
  return (await seatRows(db, {userId})).map(groupFrom);
}
