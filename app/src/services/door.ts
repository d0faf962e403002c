import {SECOND} from '@boxing-club/contract/club-time';
import type {Admission, DoorRefusal} from '@boxing-club/contract/subjects/door';
import {serverNow} from '../store/serverClock';
import {refusalIn} from './api';

/** Enough to ask what became of an attempt. It holds no secret. */
export interface OpenAttempt {
  attemptId: string;
  /** When its latest run of resends began, by the device's clock. */
  sentAt: number;
}

/** What the server said to one copy of an attempt. */
export type DoorAnswer =
  | DoorRefusal
  | ({reason: 'admitted'} & Admission)
  | {reason: 'undone'}
  | {reason: 'rate_limited'; retryAt: number}
  | {reason: 'rejected'; error: unknown};

/** What a member, or the desk, is shown for an attempt. */
export type Verdict =
  | DoorAnswer
  | {reason: 'unknown'; attempt: OpenAttempt}
  /** An unknown result that a look-up showed to have cost nothing. */
  | {reason: 'not_recorded'}
  /** A refusal whose cause has since been paid away. */
  | {reason: 'pass_ready'};

/** The attempt may have succeeded, so it must be repeated, not made anew. */
export const isUnsettled = ({reason}: Verdict): boolean =>
  reason === 'unknown' || reason === 'rate_limited';

export const isAdmission = (
  verdict: Verdict,
): verdict is Extract<Verdict, Admission> => 'checkIn' in verdict;

/** Null when the server's answer did not come through. It never rejects. */
export async function answerOf(
  call: Promise<Admission>,
): Promise<DoorAnswer | null> {
  try {
    return {...(await call), reason: 'admitted'};
  } catch (error) {
    const refusal = refusalIn(error);
    switch (refusal?.reason) {
      case 'code_invalid':
      case 'already_checked_in':
      case 'wrong_branch':
      case 'no_valid_pass':
      case 'branch_closed':
        return refusal as DoorRefusal;
      case 'attempt_undone':
        return {reason: 'undone'};
      case 'rate_limited':
        return {
          reason: 'rate_limited',
          retryAt: serverNow() + (refusal.retryAfterSec ?? 0) * SECOND,
        };
      case 'invalid_input':
        // Nobody typed a scanned code, so there is no field to put right.
        return refusal.field === 'secret' || refusal.field === 'branchId'
          ? {reason: 'code_invalid'}
          : {reason: 'rejected', error};
      case 'training_not_now':
      case 'signed_out':
      case 'forbidden':
      case 'not_found':
        return {reason: 'rejected', error};
      default:
        // Only the server's own no is a failure. All else may have succeeded.
        return null;
    }
  }
}
