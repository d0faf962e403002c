import * as z from 'zod';
import {attemptIdField, idField, textField} from '../fields';
import {
  Nothing,
  memberAtBranch,
  momentText,
  type EndpointShape,
} from '../shapes';
import {IndividualBooking} from './bookings';
import {Branch} from './branches';
import {Order} from './orders';
import {Pass} from './passes';
import {Training, TrainingKey} from './trainings';

export const CheckIn = z.object({
  ...memberAtBranch,
  passId: z.string(),
  passTitle: z.string(),
  groupId: z.string().nullable(),
  bookingId: z.string().nullable(),
  at: momentText,
  source: z.enum(['gym_qr', 'club_qr', 'manual']),
  byUserId: z.string().nullable(),
});
export type CheckIn = z.infer<typeof CheckIn>;

/** All that the verdict shows when the member is in. */
export const Admission = z.object({
  checkIn: CheckIn,
  pass: Pass,
  /** Another live pass at the branch, which takes over after this one. */
  nextPass: Pass.nullable(),
  memberName: z.string(),
  training: Training.nullable(),
});
export type Admission = z.infer<typeof Admission>;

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

const NamedBranch = Branch.pick({id: true, name: true, active: true});

/** Why the door said no, with the facts that the member needs. */
export const DoorRefusal = z.discriminatedUnion('reason', [
  z.object({reason: z.literal(DoorReason.enum.code_invalid)}),
  Admission.extend({reason: z.literal(DoorReason.enum.already_checked_in)}),
  z.object({
    reason: z.literal(DoorReason.enum.wrong_branch),
    branch: NamedBranch,
    passBranch: NamedBranch.extend(Branch.pick({lat: true, lng: true}).shape),
  }),
  z.object({
    reason: z.literal(DoorReason.enum.no_valid_pass),
    branch: NamedBranch,
    detail: NoPassDetail,
    /** The unpaid order, with `awaiting_payment`. */
    order: Order.nullable(),
    /** The newest pass here, with `used_up` and `expired`. */
    pass: Pass.nullable(),
    /** The member's next booking here, which does not cover a check-in yet. */
    booking: IndividualBooking.nullable(),
  }),
  z.object({
    reason: z.literal(DoorReason.enum.branch_closed),
    branch: NamedBranch,
    /** When check-in next opens; null if it will not. */
    opensAt: momentText.nullable(),
  }),
]);
export type DoorRefusal = z.infer<typeof DoorRefusal>;

export const DOOR_REASONS = {
  code_invalid: [409, 'This code is no longer valid'],
  already_checked_in: [409, 'Already checked in'],
  wrong_branch: [409, 'The pass is for another branch'],
  no_valid_pass: [409, 'No valid pass'],
  branch_closed: [409, 'The gym is closed'],
  attempt_undone: [409, 'The desk undid this check-in; scan again'],
  training_not_now: [
    409,
    'A list takes check-ins from three hours before its start, until the end of that day',
  ],
  already_undone: [409, 'This check-in was undone already'],
  undo_too_late: [409, 'Only a check-in of today can be undone'],
} as const;

/** Anything that a QR code can hold, so that a forged code is `code_invalid`. */
const codePart = textField(4300).min(1);

export const DOOR_CALLS = {
  'GET /me/checkins': {
    query: z.object({cursor: idField.optional()}),
    reply: z.object({items: z.array(CheckIn), next: z.string().nullable()}),
  },
  'POST /checkins': {
    body: z.object({
      branchId: codePart,
      secret: codePart,
      attemptId: attemptIdField,
    }),
    reply: Admission,
  },
  'POST /checkins/manual': {
    body: z.object({
      userId: idField,
      branchId: idField,
      attemptId: attemptIdField,
      /** An earlier time of today or yesterday; an admin's alone. */
      at: z.iso.datetime({offset: true}).optional(),
      /** The coach's list that it is made from. */
      training: TrainingKey.optional(),
    }),
    reply: Admission,
  },
  /**
   * What became of an attempt; it never deducts. With `userId`, of one that the
   * caller made for that member. Null if it made no check-in that stands.
   */
  'GET /attempts/:id': {
    query: z.object({userId: idField.optional()}),
    reply: z.object({admission: Admission.nullable(), undone: z.boolean()}),
  },
  'GET /checkins/:id': {reply: z.object({undone: z.boolean()})},
  'POST /checkins/:id/undo': {reply: Nothing},
} as const satisfies Record<string, EndpointShape>;
