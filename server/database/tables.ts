// The tables as queries see them. Columns are portable between SQLite and
// PostgreSQL: moments are epoch milliseconds, dates are text, flags are 0 or 1.
import type {Weekday} from '@boxing-club/contract/club-time';
import type {
  Audience,
  CheckIn,
  Gender,
  IndividualBooking,
  Order,
  Pass,
  PassKind,
  PayMethod,
} from '@boxing-club/contract/models';
import type {
  DoorReason,
  NoPassDetail,
  TrainingKind,
} from '@boxing-club/contract/views';

export type Flag = 0 | 1;
/** JSON in a text column. */
type Json = string;

interface Terms {
  kind: PassKind;
  title: string;
  sessions: number | null;
}

interface MemberAtBranch {
  id: string;
  userId: string;
  branchId: string;
}

export interface Tables {
  /** Single values, such as the format version and the club-wide secret. */
  clubValues: {name: string; value: string};
  users: {
    id: string;
    phone: string;
    firstName: string;
    lastName: string;
    birthDate: string | null;
    gender: Gender;
    homeBranchId: string | null;
    remindersOn: Flag;
    noticesReadAt: number;
    createdAt: number;
    consentAt: number | null;
    deletedAt: number | null;
    /** Set from deletion until the personal data is removed. */
    purgeAt: number | null;
  };
  phoneSuffixes: {suffix: string; userId: string};
  staff: {userId: string; clubAdmin: Flag; branchIds: Json};
  signIns: {
    phoneKey: string;
    codeHash: string | null;
    expiresAt: number;
    resendAt: number;
    wrongCodes: number;
    lockedUntil: number;
  };
  sessions: {tokenHash: string; userId: string; lastUsedAt: number};
  pushTokens: {tokenHash: string; token: string; sessionHash: string};
  branches: {
    id: string;
    name: string;
    lat: number;
    lng: number;
    hours: Json;
    qrSecret: string;
    active: Flag;
  };
  photos: {
    id: string;
    /** Null for a coach's photo. */
    branchId: string | null;
    position: number;
    jpeg: Buffer;
  };
  coaches: {
    id: string;
    userId: string;
    displayName: string;
    bio: string;
    photoId: string | null;
    branchIds: Json;
    active: Flag;
  };
  coachSlots: {
    id: string;
    coachId: string;
    branchId: string;
    weekday: Weekday;
    startTime: string;
    durationMin: number;
  };
  groups: {
    id: string;
    branchId: string;
    coachId: string;
    audience: Audience;
    weekdays: Json;
    startTime: string;
    durationMin: number;
    capacity: number;
    active: Flag;
  };
  seats: {groupId: string; userId: string; joinedAt: number};
  products: Terms & {
    id: string;
    branchId: string;
    validDays: number;
    priceKzt: number;
    active: Flag;
  };
  passes: MemberAtBranch &
    Terms & {
      productId: string;
      sessionsLeft: number | null;
      startsAt: string;
      endsAt: string;
      status: Pass['status'];
      createdAt: number;
    };
  orders: MemberAtBranch &
    Terms & {
      productId: string;
      validDays: number;
      method: PayMethod;
      amountKzt: number;
      status: Order['status'];
      deskCode: string | null;
      createdAt: number;
      expiresAt: number;
      paidAt: number | null;
      confirmedBy: string | null;
      passId: string | null;
      refundDue: Flag;
      refundedAt: number | null;
      refundedBy: string | null;
    };
  paymentLinks: {
    orderId: string;
    providerRef: string;
    url: string;
    issuedAt: number;
    diesAt: number;
    /** The provider's own polling interval, in milliseconds. */
    askEvery: number;
    askedAt: number;
    /** Null once the answer is final, or the link is too old to ask about. */
    nextAskAt: number | null;
  };
  usedTrials: {phoneKey: string};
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
  doorRefusals: MemberAtBranch & {
    at: number;
    reason: DoorReason;
    detail: NoPassDetail | null;
  };
  absences: {
    kind: TrainingKind;
    trainingId: string;
    date: string;
    userId: string;
  };
  notices: {
    id: string;
    userId: string;
    topic: string;
    facts: Json;
    sentAt: number;
  };
}

export const flag = (value: boolean): Flag => (value ? 1 : 0);
