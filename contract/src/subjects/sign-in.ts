import * as z from 'zod';
import {LANGUAGES} from '../club-rules';
import {phoneField, signInCodeField} from '../fields';
import {Nothing, type EndpointShape} from '../shapes';
import {Role, User} from './users';

export const SIGN_IN_REASONS = {
  code_wrong: [401, 'The code is wrong'],
  code_expired: [401, 'The code has expired or was used; ask for a new one'],
  locked_out: [423, 'Too many wrong codes; try again later'],
  resend_too_soon: [429, 'A code was just sent, and still works'],
  code_just_used: [429, 'A code was just used; a new one can be sent shortly'],
  too_many_codes: [429, 'This number has had all its texts for the day'],
  sms_down: [502, 'The SMS gateway did not take the message'],
  sms_unanswered: [
    502,
    'The SMS gateway did not answer; the code works if it arrives',
  ],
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
