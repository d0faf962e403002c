import * as z from 'zod';
import {failsWith, idListField, phoneField} from '../fields';
import type {EndpointShape} from '../shapes';
import {Role, UserContact} from './users';

export const StaffMember = UserContact.extend({
  roles: z.array(Role),
  staffBranchIds: z.array(z.string()),
  coachId: z.string().nullable(),
});
export type StaffMember = z.infer<typeof StaffMember>;

/** `coach` follows the coach's record, so here it is neither given nor taken. */
export const StaffInput = z
  .object({
    phone: phoneField,
    roles: z.array(Role).max(10, failsWith('too_many')),
    staffBranchIds: idListField,
  })
  .refine(
    ({roles, staffBranchIds}) =>
      !roles.includes('branch_admin') || staffBranchIds.length > 0,
    {...failsWith('branches_empty'), path: ['staffBranchIds']},
  );

export const STAFF_REASONS = {
  last_club_admin: [409, 'The club needs at least one club admin'],
} as const;

export const STAFF_CALLS = {
  'GET /staff': {reply: z.array(StaffMember)},
  'PUT /staff': {body: StaffInput, reply: StaffMember},
} as const satisfies Record<string, EndpointShape>;
