import type {IndividualBooking} from '@boxing-club/contract/subjects/bookings';
import type {CheckIn} from '@boxing-club/contract/subjects/door';
import type {Pass} from '@boxing-club/contract/subjects/passes';
import type {MemberAtBranch, Terms} from './columns';

export interface PassTables {
  passes: MemberAtBranch &
    Terms & {
      productId: string;
      sessionsLeft: number | null;
      startsAt: string;
      endsAt: string;
      status: Pass['status'];
      createdAt: number;
    };
  bookings: MemberAtBranch & {
    coachId: string;
    passId: string;
    startsAt: number;
    durationMin: number;
    status: IndividualBooking['status'];
  };
  checkIns: MemberAtBranch & {
    passId: string;
    groupId: string | null;
    bookingId: string | null;
    /** What the covering booking's status was, for undo. */
    bookingStatusBefore: IndividualBooking['status'] | null;
    at: number;
    source: CheckIn['source'];
    byUserId: string | null;
    attemptId: string | null;
    undoneAt: number | null;
    undoneBy: string | null;
  };
}
