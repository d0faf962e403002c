import * as z from 'zod';
import {
  activeField,
  attemptIdField,
  failsWith,
  idListField,
  nameField,
  phoneField,
  textField,
} from '../fields';
import {ListChanges} from '../list-changes';
import type {EndpointShape} from '../shapes';

export const Coach = z.object({
  id: z.string(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  bio: z.string(),
  branchIds: z.array(z.string()),
  active: z.boolean(),
});
export type Coach = z.infer<typeof Coach>;

/** As the club admin edits it. Nobody else learns the number. */
export const CoachWithPhone = Coach.extend({phone: z.string()});
export type CoachWithPhone = z.infer<typeof CoachWithPhone>;

export const CoachInput = z.object({
  phone: phoneField,
  displayName: nameField,
  bio: textField(2000),
  branchIds: idListField.refine(
    ids => ids.length > 0,
    failsWith('branches_empty'),
  ),
  active: activeField,
});

export const COACH_REASONS = {
  coach_exists: [409, 'This number belongs to a coach already'],
  coach_not_at_branch: [409, 'The coach does not work at this branch'],
  coach_has_groups: [409, "Give the coach's groups to another coach first"],
} as const;

export const COACH_CALLS = {
  /** A club admin also gets the inactive ones. */
  'GET /coaches': {reply: z.array(Coach)},
  'GET /coaches/:id/record': {reply: CoachWithPhone},
  'POST /coaches': {
    body: CoachInput.extend({attemptId: attemptIdField}),
    reply: Coach,
  },
  /** A new `phone` hands the coach's work to that number; no account moves. */
  'PATCH /coaches/:id': {
    body: CoachInput.extend({branchChanges: ListChanges}).partial(),
    reply: Coach,
  },
  'POST /coaches/:id/photo': {upload: true, reply: Coach},
} as const satisfies Record<string, EndpointShape>;
