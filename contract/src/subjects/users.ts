import * as z from 'zod';
import {
  birthDateField,
  idField,
  nameField,
  noteField,
  phoneField,
} from '../fields';
import {Nothing, dateText, momentText, type EndpointShape} from '../shapes';

export const Role = z.enum(['member', 'coach', 'branch_admin', 'club_admin']);
export type Role = z.infer<typeof Role>;

export const Gender = z.enum(['m', 'f', 'unspecified']);
export type Gender = z.infer<typeof Gender>;

export const User = z.object({
  id: z.string(),
  phone: z.string(),
  /** The names are empty, and the birth date null, until Profile setup. */
  firstName: z.string(),
  lastName: z.string(),
  birthDate: dateText.nullable(),
  gender: Gender,
  homeBranchId: z.string().nullable(),
  roles: z.array(Role),
  /** Where this person is a branch admin. */
  staffBranchIds: z.array(z.string()),
  coachId: z.string().nullable(),
  remindersOn: z.boolean(),
  createdAt: momentText,
  /** When the profile was first saved whole. Null means it is unfinished. */
  consentAt: momentText.nullable(),
});
export type User = z.infer<typeof User>;

/** A member as staff see them. Both texts are empty for a deleted account. */
export const UserContact = z.object({
  userId: z.string(),
  memberName: z.string(),
  phone: z.string(),
});
export type UserContact = z.infer<typeof UserContact>;

export const ProfileInput = z.object({
  firstName: nameField,
  lastName: nameField,
  birthDate: birthDateField,
  gender: Gender,
});

export const NumberMove = z.object({
  phone: phoneField,
  note: noteField.optional(),
});

export const USER_REASONS = {
  phone_taken: [409, 'Another account has this number'],
} as const;

export const USER_CALLS = {
  'GET /me': {reply: User},
  'PATCH /me': {
    body: ProfileInput.extend({
      homeBranchId: idField,
      remindersOn: z.boolean(),
    }).partial(),
    reply: User,
  },
  'DELETE /me': {reply: Nothing},
  /** Moves an account to a new number, and ends its sign-ins. */
  'PUT /members/:id/phone': {body: NumberMove, reply: UserContact},
} as const satisfies Record<string, EndpointShape>;
