import * as z from 'zod';
import {attemptIdField, failsWith, idListField, phoneField} from '../fields';
import {ListChanges} from '../list-changes';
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

export const ADMIN_ROLES = ['branch_admin', 'club_admin'] as const;

export const NewStaffInput = StaffInput.safeExtend({
  attemptId: attemptIdField,
}).refine(({roles}) => ADMIN_ROLES.some(role => roles.includes(role)), {
  ...failsWith('roles_empty'),
  path: ['roles'],
});

/** The roles as two facts, so that one can change without the other. */
export interface AdminRights {
  clubAdmin: boolean;
  /** Empty for someone who is no branch admin. */
  staffBranchIds: string[];
}

export const rightsOf = ({
  roles,
  staffBranchIds,
}: Pick<StaffMember, 'roles' | 'staffBranchIds'>): AdminRights => ({
  clubAdmin: roles.includes('club_admin'),
  staffBranchIds: roles.includes('branch_admin') ? staffBranchIds : [],
});

export const STAFF_REASONS = {
  last_club_admin: [409, 'The club needs at least one club admin'],
} as const;

export const STAFF_CALLS = {
  'GET /staff': {reply: z.array(StaffMember)},
  /** Adds to the roles that the number has. */
  'POST /staff': {body: NewStaffInput, reply: StaffMember},
  /** Replaces the number's roles. */
  'PUT /staff': {body: StaffInput, reply: StaffMember},
  /** `:id` is the user's. */
  'PATCH /staff/:id': {
    body: z
      .object({clubAdmin: z.boolean(), branchChanges: ListChanges})
      .partial(),
    reply: StaffMember,
  },
} as const satisfies Record<string, EndpointShape>;
