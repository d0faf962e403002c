import {doorAdmits} from '@boxing-club/contract/hours';
import {FIRST_TO_END} from '@boxing-club/contract/pass-rules';
import type {CheckIn} from '@boxing-club/contract/subjects/door';
import type {BookingRecord} from '../bookings/bookings';
import type {BranchRecord} from '../branches/branches';
import type {CheckInRow} from '../check-ins/check-ins';
import type {PassRecord} from '../passes/passes';

/** Something that admits the member now: a live pass, or a booking and the pass that paid for it. */
export interface Ticket {
  pass: PassRecord;
  booking: BookingRecord | null;
}

export interface DoorFacts {
  /** The time as of which the arrival is judged. */
  at: number;
  branch: BranchRecord;
  /** Null if the secret is neither the branch's nor the club's. */
  source: CheckIn['source'] | null;
  /** The check-in at this branch that this arrival would repeat. */
  earlier: CheckInRow | undefined;
  /** At any branch, in the order in which they are used. */
  tickets: Ticket[];
}

export type LadderRefusal =
  | {reason: 'code_invalid'}
  | {reason: 'already_checked_in'; checkIn: CheckInRow}
  | {reason: 'wrong_branch'; passes: PassRecord[]}
  | {reason: 'no_valid_pass'}
  | {reason: 'branch_closed'};

export interface Entry extends Ticket {
  source: CheckIn['source'];
}

/**
 * The first match wins, and the order matters: a rescan after the last session
 * is "already checked in", and a scan just after a pass's last midnight is "no
 * valid pass" though the gym is shut.
 */
export function climbLadder({
  at,
  branch,
  source,
  earlier,
  tickets,
}: DoorFacts): LadderRefusal | Entry {
  const here = tickets.find(({pass}) => pass.branchId === branch.id);

  if (!source) {
    return {reason: 'code_invalid'};
  }
  if (earlier) {
    return {reason: 'already_checked_in', checkIn: earlier};
  }
  if (!here && tickets.length > 0) {
    return {
      reason: 'wrong_branch',
      passes: tickets.map(({pass}) => pass).sort(FIRST_TO_END),
    };
  }
  if (!here) {
    return {reason: 'no_valid_pass'};
  }
  if (!branch.active || !doorAdmits(branch, at)) {
    return {reason: 'branch_closed'};
  }
  return {...here, source};
}
