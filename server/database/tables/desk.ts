import type {
  DoorReason,
  NoPassDetail,
} from '@boxing-club/contract/subjects/door';
import type {MemberAtBranch} from './columns';

export interface DeskTables {
  /** A row is a run of one refusal, and holds the facts of its latest attempt. */
  doorRefusals: MemberAtBranch & {
    at: number;
    attemptId: string | null;
    reason: DoorReason;
    detail: NoPassDetail | null;
    /** The check-in that a suspiciously late rescan repeated. */
    flaggedCheckInId: string | null;
    dismissedAt: number | null;
    dismissedBy: string | null;
  };
}
