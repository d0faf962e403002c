import {clubDate, endOf, shiftDate} from '@boxing-club/contract/club-time';
import type {ParsedOf} from '@boxing-club/contract/endpoints';
import {isOpenThroughout} from '@boxing-club/contract/hours';
import {
  MAX_CLOSED_DATES,
  type Branch,
} from '@boxing-club/contract/subjects/branches';
import {declineBookingsThat} from '../bookings/outcomes';
import {branchView, findBranch, type BranchRecord} from '../branches/branches';
import {newBranchId} from '../database/ids';
import {withoutId} from '../database/queries';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import {flag} from '../database/tables/columns';
import {badField, found} from '../errors/refusal';
import {declineBookingsDuring, requireGroupsFit} from '../groups/clashes';
import {keepingThePast} from '../groups/meetings';
import {newSecret} from '../secrets';
import {giveBackClosedDays, tellOfSwitchingOff} from './branch-switching';

type BranchEdits = ParsedOf<'PATCH /branches/:id', 'body'>;

/** The desk may still enter yesterday's visits, whose hours can have begun the day before. */
const PAST_DATES_KEPT = 2;

const rowOf = (branch: BranchRecord): Tables['branches'] => ({
  ...branch,
  hours: JSON.stringify(branch.hours),
  closedDates: JSON.stringify(branch.closedDates),
  active: flag(branch.active),
});

const inOrder = (dates: string[]): string[] => [...new Set(dates)].sort();

export async function createBranch(
  db: Db,
  {
    closedDates = [],
    ...input
  }: Omit<ParsedOf<'POST /branches', 'body'>, 'attemptId'>,
): Promise<Branch> {
  const branch = {
    active: true,
    address: null,
    phone: null,
    ...input,
    closedDates: inOrder(closedDates),
    offSince: null,
    id: newBranchId(),
    qrSecret: newSecret(),
  };
  await db.insertInto('branches').values(rowOf(branch)).execute();
  return branchView(db, branch);
}

function closedDatesAfter(
  before: BranchRecord,
  {closedDates, addClosedDates = [], removeClosedDates = []}: BranchEdits,
  today: string,
): string[] {
  const oldest = shiftDate(today, -PAST_DATES_KEPT);
  const dates = inOrder([
    ...(closedDates ?? before.closedDates.filter(date => date >= oldest)),
    ...addClosedDates,
  ]).filter(date => !removeClosedDates.includes(date));
  if (dates.length > MAX_CLOSED_DATES) {
    throw badField('closedDates', 'too_many');
  }
  return dates;
}

function edited(
  before: BranchRecord,
  edits: BranchEdits,
  today: string,
): BranchRecord {
  const {name, lat, lng, address, phone, active} = {...before, ...edits};
  return {
    ...before,
    ...{name, lat, lng, address, phone, active},
    hours: {...before.hours, ...edits.hours},
    closedDates: closedDatesAfter(before, edits, today),
    offSince: active ? null : before.active ? today : before.offSince,
  };
}

export async function editBranch(
  scope: Scope,
  id: string,
  edits: BranchEdits,
  byUserId: string | null = null,
): Promise<Branch> {
  const {db, now} = scope;
  const before = found(await findBranch(db, id));
  const branch = edited(before, edits, clubDate(now));
  await requireGroupsFit(db, id, branch.hours);
  await keepingThePast(scope, {branchId: id}, () =>
    db
      .updateTable('branches')
      .set(withoutId(rowOf(branch)))
      .where('id', '=', id)
      .execute(),
  );
  await declineBookingsThat(
    scope,
    booking =>
      booking.branchId === id &&
      !(
        branch.active &&
        isOpenThroughout(branch, booking.startsAt, endOf(booking))
      ),
    byUserId,
  );
  // While the gym was shut, its coaches could be booked elsewhere at their groups' hours.
  if (edits.active || edits.closedDates || edits.removeClosedDates) {
    await declineBookingsDuring(scope, {branchId: id});
  }
  // After the bookings, whose sessions may have brought used-up passes back to life.
  if (before.active && !branch.active) {
    await tellOfSwitchingOff(scope, branch);
  } else if (!before.active && branch.active) {
    await giveBackClosedDays(scope, before, byUserId);
  }
  return branchView(db, branch);
}
