import * as z from 'zod';
import {phonePartField} from '../fields';
import {momentText, type EndpointShape} from '../shapes';
import {CheckIn, DoorReason, NoPassDetail} from './door';
import {DeskOrder} from './orders';
import {Pass} from './passes';
import {UserContact} from './users';

/** Passes and waiting cash orders are those at the branch; a coach gets none. */
export const FoundMember = UserContact.extend({
  passes: z.array(Pass),
  orders: z.array(DeskOrder),
});
export type FoundMember = z.infer<typeof FoundMember>;

export const DoorCheckIn = CheckIn.extend(UserContact.shape);
export type DoorCheckIn = z.infer<typeof DoorCheckIn>;

export const DoorRefusalRow = UserContact.extend({
  id: z.string(),
  at: momentText,
  reason: DoorReason,
  detail: NoPassDetail.nullable(),
});
export type DoorRefusalRow = z.infer<typeof DoorRefusalRow>;

export const DESK_CALLS = {
  /** Today's, newest first. */
  'GET /branches/:id/door': {
    reply: z.object({
      visits: z.array(DoorCheckIn),
      refusals: z.array(DoorRefusalRow),
    }),
  },
  'GET /branches/:id/members': {
    query: z.object({phone: phonePartField}),
    reply: z.array(FoundMember),
  },
} as const satisfies Record<string, EndpointShape>;
