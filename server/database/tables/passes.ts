import type {IndividualBooking} from '@boxing-club/contract/subjects/bookings';
import type {CheckIn} from '@boxing-club/contract/subjects/door';
import type {PassLineKind} from '@boxing-club/contract/subjects/passes';
import type {MemberAtBranch, Terms} from './columns';

export interface PassTables {
  passes: MemberAtBranch &
    Terms & {
      productId: string;
      sessionsLeft: number | null;
      startsAt: string;
      endsAt: string;
      cancelledAt: number | null;
      createdAt: number;
    };
  passLines: {
    passId: string;
    /** From 1, in the order of writing, which no clock can disturb. */
    position: number;
    branchId: string;
    kind: PassLineKind;
    /** In sessions. */
    change: number;
    /** The pass's last day from here on, where the line set it. */
    endsAt: string | null;
    at: number;
    byUserId: string | null;
    checkInId: string | null;
    bookingId: string | null;
    note: string | null;
    refundKzt: number | null;
  };
  bookings: MemberAtBranch & {
    coachId: string;
    passId: string;
    startsAt: number;
    durationMin: number;
    status: IndividualBooking['status'];
    checkInId: string | null;
    sessionFate: IndividualBooking['sessionFate'];
    /** When time alone ended it: as a no-show, or as a request left unanswered. */
    lapsedAt: number | null;
  };
  checkIns: MemberAtBranch & {
    passId: string;
    groupId: string | null;
    /** The booking whose session pays for it. */
    bookingId: string | null;
    /** The group or the booking on whose list a coach made it. */
    trainingId: string | null;
    /** What the covering booking's status was, for undo. */
    bookingStatusBefore: IndividualBooking['status'] | null;
    at: number;
    /** When it was entered, if that was after `at`. */
    enteredAt: number | null;
    source: CheckIn['source'];
    byUserId: string | null;
    attemptId: string | null;
    undoneAt: number | null;
    undoneBy: string | null;
  };
}
