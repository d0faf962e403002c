import type {OpeningTimes} from '@boxing-club/contract/hours';
import {compareNames} from '@boxing-club/contract/names';
import type {Branch} from '@boxing-club/contract/subjects/branches';
import {compiledOnce} from '../database/compiled';
import type {Db} from '../database/store';
import type {Tables} from '../database/tables';
import {found} from '../errors/refusal';
import {photoUrl} from '../photos/photos';

export interface BranchRecord
  extends
    Omit<Tables['branches'], 'hours' | 'closedDates' | 'active'>,
    OpeningTimes {
  active: boolean;
}

export const openingTimesFrom = (
  row: Pick<Tables['branches'], keyof OpeningTimes>,
): OpeningTimes => ({
  hours: JSON.parse(row.hours),
  closedDates: JSON.parse(row.closedDates),
});

const branchFrom = (row: Tables['branches']): BranchRecord => ({
  ...row,
  ...openingTimesFrom(row),
  active: row.active === 1,
});

const branchRows = compiledOnce((db, {id}: {id: string}) =>
  db.selectFrom('branches').selectAll().where('id', '=', id),
);

export async function findBranch(
  db: Db,
  id: string,
): Promise<BranchRecord | undefined> {
  const [row] = await branchRows(db, {id});
  return row && branchFrom(row);
}

export async function allBranches(db: Db): Promise<BranchRecord[]> {
  const rows = await db.selectFrom('branches').selectAll().execute();
  return rows
    .map(branchFrom)
    .sort((one, other) => compareNames(one.name, other.name));
}

export async function requireBranches(
  db: Db,
  ids: string[],
  field: string,
): Promise<void> {
  for (const id of ids) {
    found(await findBranch(db, id), field);
  }
}

export async function branchView(
  db: Db,
  branch: BranchRecord,
): Promise<Branch> {
  const {id, name, lat, lng, hours, closedDates, address, phone, active} =
    branch;
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('branchId', '=', id)
    .orderBy('position')
    .execute();
  return {
    id,
    name,
    lat,
    lng,
    hours,
    closedDates,
    address,
    phone,
    active,
    photoUrls: photos.map(photo => photoUrl(photo.id)),
  };
}
