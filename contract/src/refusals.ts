// Every error that the API answers with: `{reason, message, …details}`.
import * as z from 'zod';
import {BOOKING_REASONS} from './subjects/bookings';
import {BRANCH_REASONS} from './subjects/branches';
import {COACH_REASONS} from './subjects/coaches';
import {DOOR_REASONS} from './subjects/door';
import {GROUP_REASONS} from './subjects/groups';
import {ORDER_REASONS} from './subjects/orders';
import {PASS_REASONS} from './subjects/passes';
import {SIGN_IN_REASONS} from './subjects/sign-in';
import {STAFF_REASONS} from './subjects/staff';
import {USER_REASONS} from './subjects/users';

/** Each reason's HTTP status and English message. */
export const REASONS = {
  invalid_input: [400, 'The request is not valid'],
  signed_out: [401, 'Sign in first'],
  forbidden: [403, 'Your role does not allow this'],
  not_found: [404, 'There is no such thing'],
  too_large: [413, 'The request is too large'],
  rate_limited: [429, 'Too many requests; try again later'],
  ...SIGN_IN_REASONS,
  ...DOOR_REASONS,
  ...ORDER_REASONS,
  ...GROUP_REASONS,
  ...BOOKING_REASONS,
  ...PASS_REASONS,
  ...USER_REASONS,
  ...COACH_REASONS,
  ...STAFF_REASONS,
  ...BRANCH_REASONS,
} as const;

export type Reason = keyof typeof REASONS;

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
