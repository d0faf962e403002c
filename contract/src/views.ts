// Replies that join several records for one screen.
import * as z from 'zod';
import {
  Audience,
  Branch,
  CheckIn,
  Coach,
  CoachSlot,
  Group,
  IndividualBooking,
  Order,
  Pass,
  Role,
  momentText,
} from './models';

export const TrainingKind = z.enum(['group', 'individual']);
export type TrainingKind = z.infer<typeof TrainingKind>;

/** One dated session: a group's on one day, or an individual booking. */
export const Training = z.object({
  kind: TrainingKind,
  /** The group's or the booking's id. */
  id: z.string(),
  branchId: z.string(),
  branchName: z.string(),
  coachName: z.string(),
  startsAt: momentText,
  durationMin: z.number(),
  /** A group's; null for a booking. */
  audience: Audience.nullable(),
  /** A booking's; null for a group. */
  status: IndividualBooking.shape.status.nullable(),
});
export type Training = z.infer<typeof Training>;

/** All that the verdict shows when the member is in. */
export const Admission = z.object({
  checkIn: CheckIn,
  pass: Pass,
  memberName: z.string(),
  training: Training.nullable(),
});
export type Admission = z.infer<typeof Admission>;

export const BranchDetail = Branch.extend({
  groups: z.array(Group),
  coaches: z.array(Coach),
});
export type BranchDetail = z.infer<typeof BranchDetail>;

export const CoachDetail = Coach.extend({
  groups: z.array(Group),
  slots: z.array(CoachSlot),
});
export type CoachDetail = z.infer<typeof CoachDetail>;

/** In the order in which they are tested. */
export const JoinRefusal = z.enum([
  'women_only',
  'group_full',
  'group_limit',
  'membership_required',
]);
export type JoinRefusal = z.infer<typeof JoinRefusal>;

export const GroupDetail = Group.extend({
  branchName: z.string(),
  /** Why the caller cannot join; null if they can, or are in already. */
  joinRefusal: JoinRefusal.nullable(),
});
export type GroupDetail = z.infer<typeof GroupDetail>;

/** A member as staff see them. Both texts are empty for a deleted account. */
export const UserContact = z.object({
  userId: z.string(),
  memberName: z.string(),
  phone: z.string(),
});
export type UserContact = z.infer<typeof UserContact>;

export const DeskOrder = Order.extend(UserContact.shape);
export type DeskOrder = z.infer<typeof DeskOrder>;

/** Passes and waiting cash orders are those at the branch; a coach gets none. */
export const FoundMember = UserContact.extend({
  passes: z.array(Pass),
  orders: z.array(DeskOrder),
});
export type FoundMember = z.infer<typeof FoundMember>;

export const DoorReason = z.enum([
  'code_invalid',
  'already_checked_in',
  'wrong_branch',
  'no_valid_pass',
  'branch_closed',
]);
export type DoorReason = z.infer<typeof DoorReason>;

export const NoPassDetail = z.enum([
  'awaiting_payment',
  'used_up',
  'expired',
  'none',
]);
export type NoPassDetail = z.infer<typeof NoPassDetail>;

export const DoorCheckIn = CheckIn.extend(UserContact.shape);
export type DoorCheckIn = z.infer<typeof DoorCheckIn>;

export const DoorRefusalRow = UserContact.extend({
  id: z.string(),
  at: momentText,
  reason: DoorReason,
  detail: NoPassDetail.nullable(),
});
export type DoorRefusalRow = z.infer<typeof DoorRefusalRow>;

export const PrintableCode = z.object({
  payload: z.string(),
  /** The QR code as a PNG data URL. */
  image: z.string(),
  /** A path that opens the poster without a header, for ten minutes. */
  posterUrl: z.string(),
});
export type PrintableCode = z.infer<typeof PrintableCode>;

export const CoachTraining = Training.extend({
  /** Who booked it; null for a group. */
  memberName: z.string().nullable(),
  expected: z.number(),
  arrived: z.number(),
});
export type CoachTraining = z.infer<typeof CoachTraining>;

export const Attendee = UserContact.omit({phone: true}).extend({
  checkedInAt: momentText.nullable(),
  absent: z.boolean(),
});
export type Attendee = z.infer<typeof Attendee>;

export const StaffMember = UserContact.extend({
  roles: z.array(Role),
  staffBranchIds: z.array(z.string()),
  coachId: z.string().nullable(),
});
export type StaffMember = z.infer<typeof StaffMember>;
