import * as z from 'zod';
import {amountField, dateField, noteField, sessionsLeftField} from '../fields';
import {
  dateText,
  memberAtBranch,
  momentText,
  type EndpointShape,
} from '../shapes';
import {IndividualBooking} from './bookings';
import {passTerms} from './products';

export const Pass = z.object({
  ...memberAtBranch,
  productId: z.string(),
  ...passTerms,
  sessionsLeft: z.number().nullable(),
  startsAt: dateText,
  endsAt: dateText,
  createdAt: momentText,
  status: z.enum(['active', 'used_up', 'expired', 'cancelled']),
});
export type Pass = z.infer<typeof Pass>;

export const PassLineKind = z.enum([
  'issued',
  /** What happened before statements were kept, and has no known time. */
  'opening',
  'check_in',
  'check_in_undone',
  /** A booking took over paying for a check-in. */
  'check_in_covered',
  'booking',
  'booking_returned',
  'correction',
  'cancelled',
  /** The days for which the branch was closed. */
  'days_returned',
]);
export type PassLineKind = z.infer<typeof PassLineKind>;

export const PassLine = z.object({
  kind: PassLineKind,
  at: momentText,
  /** In sessions; always 0 on an unlimited pass. */
  change: z.number(),
  /** The pass's last day from here on, where the line set it. */
  endsAt: dateText.nullable(),
  /** The time of the check-in, or the start of the booking, that it is about. */
  aboutMoment: momentText.nullable(),
  /** Who did it. Null for the server itself, and empty for a deleted account. */
  byName: z.string().nullable(),
  note: z.string().nullable(),
  refundKzt: z.number().nullable(),
});
export type PassLine = z.infer<typeof PassLine>;

export const CorrectionInput = z.object({
  sessionsLeft: sessionsLeftField.optional(),
  /** The balance that the form showed. If it has moved since, nothing is saved. */
  sessionsBefore: sessionsLeftField.optional(),
  endsAt: dateField.optional(),
  note: noteField,
});

export const CancellationInput = z.object({
  note: noteField,
  refundKzt: amountField.optional(),
});

export const PASS_REASONS = {
  pass_cancelled: [409, 'This pass is cancelled'],
  pass_changed: [409, "The pass's balance has changed since it was read"],
  pass_unlimited: [409, 'An unlimited pass has no sessions to count'],
  ends_before_start: [409, 'A pass cannot end before it starts'],
} as const;

export const PASS_CALLS = {
  'GET /me/pass': {
    reply: z.object({
      pass: Pass.nullable(),
      passes: z.array(Pass),
      /** Those that hold a session and still wait for a check-in, soonest first. */
      bookings: z.array(IndividualBooking),
    }),
  },
  'GET /branches/:id/live-passes': {reply: z.object({count: z.number()})},
  /** Oldest first. The changes add up to `sessionsLeft`. */
  'GET /passes/:id/statement': {
    reply: z.object({pass: Pass, lines: z.array(PassLine)}),
  },
  'PATCH /passes/:id': {body: CorrectionInput, reply: Pass},
  'POST /passes/:id/cancel': {body: CancellationInput, reply: Pass},
} as const satisfies Record<string, EndpointShape>;
