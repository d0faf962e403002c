import * as z from 'zod';
import {failsWith, phonePartField, textField} from '../fields';
import {Nothing, momentText, type EndpointShape} from '../shapes';
import {IndividualBooking} from './bookings';
import {CheckIn, DoorReason, NoPassDetail} from './door';
import {DeskOrder} from './orders';
import {Pass} from './passes';
import {UserContact} from './users';

/** Surnames such as Ли are this short. */
export const MIN_SEARCH_LETTERS = 2;
export const MOST_FOUND = 20;

/** What a member has at one branch: all passes, newest first, and the orders that wait. */
export const Holdings = z.object({
  passes: z.array(Pass),
  orders: z.array(DeskOrder),
});
export type Holdings = z.infer<typeof Holdings>;

/** A coach gets the end of the number alone, and no holdings. */
export const FoundMember = UserContact.extend(Holdings.shape);
export type FoundMember = z.infer<typeof FoundMember>;

export const MemberCard = FoundMember.extend({
  /** Open ones, soonest first. */
  bookings: z.array(IndividualBooking),
  /** The last few, newest first. */
  checkIns: z.array(CheckIn),
});
export type MemberCard = z.infer<typeof MemberCard>;

export const MemberQuery = z
  .object({
    phone: phonePartField.optional(),
    name: textField(200)
      .min(MIN_SEARCH_LETTERS, failsWith('search_short'))
      .optional(),
  })
  .refine(({phone, name}) => phone ?? name, {
    ...failsWith('required'),
    path: ['phone'],
  });
export type MemberQuery = z.infer<typeof MemberQuery>;

export const DoorCheckIn = CheckIn.extend(UserContact.shape).extend({
  /** The account scanned again long after this check-in. */
  flagged: z.boolean(),
});
export type DoorCheckIn = z.infer<typeof DoorCheckIn>;

/** A member's run of one refusal. `at` is its latest attempt. */
export const DoorRefusalRow = UserContact.extend({
  id: z.string(),
  at: momentText,
  reason: DoorReason,
  detail: NoPassDetail.nullable(),
});
export type DoorRefusalRow = z.infer<typeof DoorRefusalRow>;

export const OpenRefusal = DoorRefusalRow.extend(Holdings.shape);
export type OpenRefusal = z.infer<typeof OpenRefusal>;

export const DESK_CALLS = {
  /** Each list has the newest first. */
  'GET /branches/:id/door': {
    reply: z.object({
      /** Today's. */
      visits: z.array(DoorCheckIn),
      /** Today's, open or not. A rescan is none. */
      refusals: z.array(DoorRefusalRow),
      /** One row a member: a refusal or a flagged rescan of today or yesterday. */
      open: z.array(OpenRefusal),
    }),
  },
  'POST /branches/:id/refusals/:refusalId/dismiss': {reply: Nothing},
  /** A part of a number or a name finds the branch's own people; a whole number, anyone. */
  'GET /branches/:id/members': {
    query: MemberQuery,
    reply: z.array(FoundMember),
  },
  'GET /branches/:id/members/:userId': {reply: MemberCard},
} as const satisfies Record<string, EndpointShape>;
