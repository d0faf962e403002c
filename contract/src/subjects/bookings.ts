import * as z from 'zod';
import {idField} from '../fields';
import {memberAtBranch, momentText, type EndpointShape} from '../shapes';

export const IndividualBooking = z.object({
  ...memberAtBranch,
  memberName: z.string(),
  coachId: z.string(),
  coachName: z.string(),
  startsAt: momentText,
  durationMin: z.number(),
  status: z.enum([
    'requested',
    'confirmed',
    'declined',
    'cancelled',
    'done',
    'no_show',
  ]),
  passId: z.string().nullable(),
  /** Its pass is unlimited, so it holds no session. */
  unlimited: z.boolean(),
  /** The check-in that it shares its one session with. */
  checkInId: z.string().nullable(),
  /** What became of that session once it was called off; else null. */
  sessionFate: z
    .enum(['returned', 'forfeited', 'spent_on_check_in'])
    .nullable(),
});
export type IndividualBooking = z.infer<typeof IndividualBooking>;

export const BOOKING_REASONS = {
  too_soon: [409, 'A session is booked at least two hours ahead'],
  slot_unavailable: [409, 'This slot is not free'],
  booking_overlap: [409, 'The member has another booking at that time'],
  booking_limit: [409, 'A member can hold twelve open bookings at most'],
  cancellation_late: [409, 'Cancelling now would cost the session'],
  booking_closed: [409, 'This booking can no longer be changed that way'],
} as const;

export const BOOKING_CALLS = {
  /** Asking again for one's own booking gives it back. */
  'POST /bookings': {
    body: z.object({
      coachId: idField,
      branchId: idField,
      startsAt: z.iso.datetime({offset: true}),
    }),
    reply: IndividualBooking,
  },
  'GET /bookings/:id': {reply: IndividualBooking},
  'POST /bookings/:id/cancel': {
    /** With `onlyIfFree`, a cancellation that would cost the session is refused. */
    body: z.object({onlyIfFree: z.boolean().optional()}).nullish(),
    reply: IndividualBooking,
  },
  'POST /bookings/:id/accept': {reply: IndividualBooking},
  'POST /bookings/:id/decline': {reply: IndividualBooking},
  /** The caller's requested and confirmed bookings, soonest first. */
  'GET /coach/bookings': {reply: z.array(IndividualBooking)},
} as const satisfies Record<string, EndpointShape>;
