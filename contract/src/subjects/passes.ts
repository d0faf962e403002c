import * as z from 'zod';
import {dateText, memberAtBranch, type EndpointShape} from '../shapes';
import {passTerms} from './products';

export const Pass = z.object({
  ...memberAtBranch,
  productId: z.string(),
  ...passTerms,
  sessionsLeft: z.number().nullable(),
  startsAt: dateText,
  endsAt: dateText,
  status: z.enum(['active', 'used_up', 'expired', 'cancelled']),
});
export type Pass = z.infer<typeof Pass>;

export const PASS_CALLS = {
  'GET /me/pass': {
    reply: z.object({pass: Pass.nullable(), passes: z.array(Pass)}),
  },
  'GET /branches/:id/live-passes': {reply: z.object({count: z.number()})},
} as const satisfies Record<string, EndpointShape>;
