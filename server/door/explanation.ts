import {nextAdmission} from '@boxing-club/contract/hours';
import type {IndividualBooking} from '@boxing-club/contract/subjects/bookings';
import type {DoorRefusal} from '@boxing-club/contract/subjects/door';
import {bookingView, standingBookingsOf} from '../bookings/bookings';
import {findBranch, type BranchRecord} from '../branches/branches';
import {isoMomentOrNull} from '../database/queries';
import type {Scope} from '../database/store';
import {found} from '../errors/refusal';
import {orderView, waitingOrdersOf} from '../orders/orders';
import {passView, passesOf, type PassRecord} from '../passes/passes';
import {admissionOf, type Arrival} from './admission';
import type {LadderRefusal} from './ladder';

type NoPassFacts = Pick<
  Extract<DoorRefusal, {reason: 'no_valid_pass'}>,
  'detail' | 'order' | 'pass'
>;

async function whyNoPass(
  scope: Scope,
  {member, branchId}: Arrival,
): Promise<NoPassFacts> {
  const {db, now} = scope;
  const isHere = (row: {branchId: string}): boolean =>
    row.branchId === branchId;
  const unpaid = (await waitingOrdersOf(scope, member.id)).find(isHere);
  if (unpaid) {
    return {
      detail: 'awaiting_payment',
      order: orderView(unpaid, now),
      pass: null,
    };
  }
  const newest = (await passesOf(db, member.id)).find(isHere);
  const pass = newest && passView(newest, now);
  return pass?.status === 'used_up' || pass?.status === 'expired'
    ? {detail: pass.status, order: null, pass}
    : {detail: 'none', order: null, pass: null};
}

async function nextBookingHere(
  scope: Scope,
  {member, branchId}: Arrival,
): Promise<IndividualBooking | null> {
  const bookings = await standingBookingsOf(scope, member.id);
  const next = bookings.find(
    each => each.branchId === branchId && !each.checkInId,
  );
  return next ? bookingView(next) : null;
}

/** A closed branch is named only when the member holds nothing at an open one. */
async function whereToGo(
  {db}: Scope,
  passes: PassRecord[],
): Promise<BranchRecord> {
  const branches = await Promise.all(
    passes.map(pass => findBranch(db, pass.branchId)),
  );
  return found(branches.find(branch => branch?.active) ?? branches[0]);
}

/** The facts that tell a refused member what to do next. */
export async function explain(
  scope: Scope,
  arrival: Arrival,
  branch: BranchRecord,
  refused: LadderRefusal,
): Promise<DoorRefusal> {
  const {reason} = refused;
  switch (reason) {
    case 'code_invalid':
      return {reason};
    case 'already_checked_in':
      return {
        reason,
        ...(await admissionOf(scope, arrival.member, refused.checkIn)),
      };
    case 'wrong_branch':
      return {
        reason,
        branch,
        passBranch: await whereToGo(scope, refused.passes),
      };
    case 'no_valid_pass':
      return {
        reason,
        branch,
        ...(await whyNoPass(scope, arrival)),
        booking: await nextBookingHere(scope, arrival),
      };
    case 'branch_closed': {
      const opensAt = branch.active
        ? nextAdmission(branch, arrival.at ?? scope.now)
        : null;
      return {reason, branch, opensAt: isoMomentOrNull(opensAt)};
    }
  }
}
