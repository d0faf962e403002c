import {SECOND} from '@boxing-club/contract/club-time';
import type {Admission, DoorRefusal} from '@boxing-club/contract/subjects/door';
import {serverNow} from '../store/serverClock';
import {refusalIn} from './api';

/** What a member, or the desk, learns from one try at the door. */
export type Verdict =
  | DoorRefusal
  | ({reason: 'admitted'} & Admission)
  | {reason: 'not_club_code'}
  | {reason: 'unknown'}
  | {reason: 'rate_limited'; retryAt: number}
  | {reason: 'rejected'; error: unknown};

/** The attempt may have succeeded, so it must be repeated, not made anew. */
export const isUnsettled = ({reason}: Verdict): boolean =>
  reason === 'unknown' || reason === 'rate_limited';

export const isAdmission = (
  verdict: Verdict,
): verdict is Extract<Verdict, Admission> => 'checkIn' in verdict;

/** Turns a check-in call into its verdict. It never rejects. */
export async function verdictOf(call: Promise<Admission>): Promise<Verdict> {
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
      case 'rate_limited':
        return {
          reason: 'rate_limited',
          retryAt: serverNow() + (refusal.retryAfterSec ?? 0) * SECOND,
        };
      case 'invalid_input':
      case 'signed_out':
      case 'forbidden':
      case 'not_found':
        return {reason: 'rejected', error};
      default:
        // Only the server's own no is a failure. All else may have succeeded.
        return {reason: 'unknown'};
    }
  }
}
