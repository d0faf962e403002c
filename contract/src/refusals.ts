// Every error that the API answers with: `{reason, message, …details}`.
import * as z from 'zod';
import {Branch, Order, Pass, momentText} from './models';
import {Admission, DoorReason, NoPassDetail} from './views';

/** Each reason's HTTP status and English message. */
export const REASONS = {
  invalid_input: [400, 'The request is not valid'],
  signed_out: [401, 'Sign in first'],
  code_wrong: [401, 'The code is wrong'],
  code_expired: [401, 'The code has expired or was used; ask for a new one'],
  forbidden: [403, 'Your role does not allow this'],
  not_found: [404, 'There is no such thing'],

  code_invalid: [409, 'This code is no longer valid'],
  already_checked_in: [409, 'Already checked in'],
  wrong_branch: [409, 'The pass is for another branch'],
  no_valid_pass: [409, 'No valid pass'],
  branch_closed: [409, 'The gym is closed'],
  already_undone: [409, 'This check-in was undone already'],
  undo_too_late: [409, 'Only a check-in of today can be undone'],

  trial_used: [409, 'This number has had its trial session'],
  not_for_sale: [409, 'This product is not on sale'],
  mobile_payment_off: [409, 'This club takes payment at the desk only'],
  order_closed: [409, 'This order is not waiting for cash'],

  women_only: [409, 'This group is for women'],
  group_full: [409, 'This group is full'],
  group_limit: [409, 'A member can be in three groups at most'],
  membership_required: [409, 'A membership at this branch is needed'],
  group_closed: [409, 'This group no longer meets'],
  capacity_below_members: [409, 'The group has more members than that'],
  group_has_men: [409, 'Not everyone in the group is a woman'],
  in_womens_group: [409, "Leave the women's group before changing gender"],

  too_soon: [409, 'A session is booked at least two hours ahead'],
  slot_unavailable: [409, 'This slot is not free'],
  booking_closed: [409, 'This booking can no longer be changed that way'],

  coach_exists: [409, 'This number belongs to a coach already'],
  coach_not_at_branch: [409, 'The coach does not work at this branch'],
  coach_has_groups: [409, "Give the coach's groups to another coach first"],
  last_club_admin: [409, 'The club needs at least one club admin'],
  too_many_photos: [409, 'A branch has ten photos at most'],

  too_large: [413, 'The request is too large'],
  locked_out: [423, 'Too many wrong codes; try again later'],
  resend_too_soon: [429, 'A code was sent less than a minute ago'],
  rate_limited: [429, 'Too many requests; try again later'],
  sms_down: [502, 'The SMS gateway did not take the message'],
  payment_down: [502, 'The payment service is not answering'],
} as const;

export type Reason = keyof typeof REASONS;

const NamedBranch = Branch.pick({id: true, name: true});

/** Why the door said no, with the facts that the member needs. */
export const DoorRefusal = z.discriminatedUnion('reason', [
  z.object({reason: z.literal(DoorReason.enum.code_invalid)}),
  Admission.extend({reason: z.literal(DoorReason.enum.already_checked_in)}),
  z.object({
    reason: z.literal(DoorReason.enum.wrong_branch),
    branch: NamedBranch,
    passBranch: Branch.pick({id: true, name: true, lat: true, lng: true}),
  }),
  z.object({
    reason: z.literal(DoorReason.enum.no_valid_pass),
    branch: NamedBranch,
    detail: NoPassDetail,
    /** The unpaid order, with `awaiting_payment`. */
    order: Order.nullable(),
    /** The newest pass here, with `used_up` and `expired`. */
    pass: Pass.nullable(),
  }),
  z.object({
    reason: z.literal(DoorReason.enum.branch_closed),
    branch: NamedBranch,
    /** When check-in next opens; null if it will not. */
    opensAt: momentText.nullable(),
  }),
]);
export type DoorRefusal = z.infer<typeof DoorRefusal>;

export const RefusalBody = z.looseObject({
  reason: z.enum(Object.keys(REASONS) as Reason[]),
  message: z.string(),
  /** With 400: the path of the field, such as `hours.1.close`, and its problem. */
  field: z.string().optional(),
  problem: z.string().optional(),
  /** With 423 and 429. */
  retryAfterSec: z.number().optional(),
  /** With `code_wrong`. */
  triesLeft: z.number().optional(),
});
export type RefusalBody = z.infer<typeof RefusalBody>;
