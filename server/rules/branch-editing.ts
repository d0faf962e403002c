import {endOf} from '@boxing-club/contract/club-time';
import type {ParsedOf} from '@boxing-club/contract/endpoints';
import {isOpenThroughout} from '@boxing-club/contract/hours';
import type {Branch} from '@boxing-club/contract/subjects/branches';
import {declineBookingsThat} from '../bookings/outcomes';
import {branchView, findBranch, type BranchRecord} from '../branches/branches';
import {newBranchId} from '../database/ids';
import {withoutId} from '../database/queries';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import {flag} from '../database/tables/columns';
import {found} from '../errors/refusal';
import {newSecret} from '../secrets';

const rowOf = (branch: BranchRecord): Tables['branches'] => ({
  ...branch,
  hours: JSON.stringify(branch.hours),
  closedDates: JSON.stringify(branch.closedDates),
  active: flag(branch.active),
});

export async function createBranch(
  db: Db,
  input: ParsedOf<'POST /branches', 'body'>,
): Promise<Branch> {
  const branch = {
    active: true,
    closedDates: [],
    ...input,
    id: newBranchId(),
    qrSecret: newSecret(),
  };
  await db.insertInto('branches').values(rowOf(branch)).execute();
  return branchView(db, branch);
}

export async function editBranch(
  scope: Scope,
  id: string,
  edits: ParsedOf<'PATCH /branches/:id', 'body'>,
): Promise<Branch> {
  const {db} = scope;
  const branch = {...found(await findBranch(db, id)), ...edits};
  await db
    .updateTable('branches')
    .set(withoutId(rowOf(branch)))
    .where('id', '=', id)
    .execute();
  await declineBookingsThat(
    scope,
    booking =>
      booking.branchId === id &&
      !(
        branch.active &&
        isOpenThroughout(branch, booking.startsAt, endOf(booking))
      ),
  );
  return branchView(db, branch);
}
