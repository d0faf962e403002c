import {REPEAT_WINDOW} from '@boxing-club/contract/club-rules';
import {doorAdmits} from '@boxing-club/contract/hours';
import type {CheckIn} from '@boxing-club/contract/subjects/door';
import type {BookingRecord} from '../bookings/bookings';
import type {BranchRecord} from '../branches/branches';
import type {CheckInRow} from '../check-ins/check-ins';
import {FIRST_TO_END, type PassRecord} from '../passes/passes';

/** Something that admits the member now: a live pass, or a booking and the pass that paid for it. */
export interface Ticket {
  pass: PassRecord;
  booking: BookingRecord | null;
}

export interface DoorFacts {
  now: number;
  branch: BranchRecord;
  /** Null if the secret is neither the branch's nor the club's. */
  source: CheckIn['source'] | null;
  /** The member's latest check-in at this branch. */
  lastCheckIn: CheckInRow | undefined;
  /** At any branch, in the order in which they are used. */
  tickets: Ticket[];
}

export type LadderRefusal =
  | {reason: 'code_invalid'}
  | {reason: 'already_checked_in'; visit: CheckInRow}
  | {reason: 'wrong_branch'; pass: PassRecord}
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
  now,
  branch,
  source,
  lastCheckIn,
  tickets,
}: DoorFacts): LadderRefusal | Entry {
  const here = tickets.find(({pass}) => pass.branchId === branch.id);
  const [firstToEnd] = tickets.map(({pass}) => pass).sort(FIRST_TO_END);

  if (!source) {
    return {reason: 'code_invalid'};
  }
  if (lastCheckIn && now - lastCheckIn.at < REPEAT_WINDOW) {
    return {reason: 'already_checked_in', visit: lastCheckIn};
  }
  if (!here && firstToEnd) {
    return {reason: 'wrong_branch', pass: firstToEnd};
  }
  if (!here) {
    return {reason: 'no_valid_pass'};
  }
  if (!branch.active || !doorAdmits(branch, now)) {
    return {reason: 'branch_closed'};
  }
  return {...here, source};
}
