import * as z from 'zod';
import {LANGUAGES} from '../club-rules';
import {phoneField, signInCodeField} from '../fields';
import {Nothing, type EndpointShape} from '../shapes';
import {Role, User} from './users';

export const SIGN_IN_REASONS = {
  code_wrong: [401, 'The code is wrong'],
  code_expired: [401, 'The code has expired or was used; ask for a new one'],
  locked_out: [423, 'Too many wrong codes; try again later'],
  resend_too_soon: [429, 'A code was sent less than a minute ago'],
  sms_down: [502, 'The SMS gateway did not take the message'],
} as const;

export const SIGN_IN_CALLS = {
  'POST /auth/code': {
    body: z.object({phone: phoneField, language: z.enum(LANGUAGES).optional()}),
    reply: z.object({retryAfterSec: z.number()}),
  },
  'POST /auth/verify': {
    body: z.object({phone: phoneField, code: signInCodeField}),
    reply: z.object({
      token: z.string(),
      isNew: z.boolean(),
      roles: z.array(Role),
      user: User,
    }),
  },
  'POST /auth/sign-out': {reply: Nothing},
} as const satisfies Record<string, EndpointShape>;
