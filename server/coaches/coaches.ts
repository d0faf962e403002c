import {compareNames} from '@boxing-club/contract/names';
import type {Coach} from '@boxing-club/contract/subjects/coaches';
import type {CoachSlot} from '@boxing-club/contract/subjects/trainings';
import type {Db} from '../database/store';
import type {Tables} from '../database/tables';
import {Refusal} from '../errors/refusal';
import {photoUrl} from '../photos/photos';

export type CoachRecord = Coach & Pick<Tables['coaches'], 'userId' | 'photoId'>;

const coachFrom = (row: Tables['coaches']): CoachRecord => ({
  ...row,
  photoUrl: row.photoId && photoUrl(row.photoId),
  branchIds: JSON.parse(row.branchIds),
  active: row.active === 1,
});

export async function findCoach(
  db: Db,
  id: string,
  by: 'id' | 'userId' = 'id',
): Promise<CoachRecord | undefined> {
  const row = await db
    .selectFrom('coaches')
    .selectAll()
    .where(by, '=', id)
    .executeTakeFirst();
  return row && coachFrom(row);
}

/** Those whose account is deleted are left out; inactive ones are not. */
export async function allCoaches(db: Db): Promise<CoachRecord[]> {
  const rows = await db
    .selectFrom('coaches')
    .selectAll()
    .where(
      ({selectFrom}) =>
        selectFrom('users')
          .select('deletedAt')
          .whereRef('users.id', '=', 'coaches.userId'),
      'is',
      null,
    )
    .execute();
  return rows
    .map(coachFrom)
    .sort((one, other) => compareNames(one.displayName, other.displayName));
}

export const worksAt = (coach: Coach, branchId: string): boolean =>
  coach.active && coach.branchIds.includes(branchId);

export function requireWorksAt(coach: Coach, branchId: string): void {
  if (!worksAt(coach, branchId)) {
    throw new Refusal('coach_not_at_branch');
  }
}

export const slotsOf = (db: Db, coachId: string): Promise<CoachSlot[]> =>
  db
    .selectFrom('coachSlots')
    .selectAll()
    .where('coachId', '=', coachId)
    .orderBy('weekday')
    .orderBy('startTime')
    .execute();
