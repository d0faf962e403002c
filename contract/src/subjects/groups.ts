import * as z from 'zod';
import {
  activeField,
  attemptIdField,
  capacityField,
  durationField,
  failsWith,
  idField,
  timeField,
  weekdayField,
} from '../fields';
import {Nothing, timeText, type EndpointShape} from '../shapes';
import {UserContact} from './users';

export const Audience = z.enum(['adults', 'women']);
export type Audience = z.infer<typeof Audience>;

export const Group = z.object({
  id: z.string(),
  branchId: z.string(),
  coachId: z.string(),
  coachName: z.string(),
  audience: Audience,
  weekdays: z.array(weekdayField),
  startTime: timeText,
  durationMin: z.number(),
  capacity: z.number(),
  freeSpots: z.number(),
  /** Whether the caller is in it. */
  joined: z.boolean(),
  active: z.boolean(),
});
export type Group = z.infer<typeof Group>;

/** In the order in which they are tested. */
export const JoinRefusal = z.enum([
  'women_only',
  'group_full',
  'group_limit',
  'membership_required',
]);
export type JoinRefusal = z.infer<typeof JoinRefusal>;

export const GroupDetail = Group.extend({
  branchName: z.string(),
  /** False once it is stopped, or its gym is switched off or shut at its time. */
  meets: z.boolean(),
  /**
   * Why the caller cannot join; null if they can, or hold a seat. Together with
   * `joined`, it says that their seat has lapsed and anyone may take it.
   */
  joinRefusal: JoinRefusal.nullable(),
});
export type GroupDetail = z.infer<typeof GroupDetail>;

export const GroupInput = z.object({
  branchId: idField,
  coachId: idField,
  audience: Audience,
  weekdays: z
    .array(weekdayField)
    .min(1, failsWith('weekdays_empty'))
    .max(100, failsWith('too_many'))
    .transform(weekdays => [...new Set(weekdays)].sort()),
  startTime: timeField,
  durationMin: durationField,
  capacity: capacityField,
  active: activeField,
});

/** Comes with `group_outside_hours` and `coach_busy`: the group that is in the way. */
export const GroupInTheWay = z.object({
  group: GroupDetail.pick({
    id: true,
    branchName: true,
    coachName: true,
    audience: true,
    weekdays: true,
    startTime: true,
    durationMin: true,
  }),
});

export const GROUP_REASONS = {
  group_outside_hours: [409, 'A group would meet while its gym is shut'],
  coach_busy: [409, 'The coach has another group at that time'],
  training_not_begun: [409, 'This training has not begun'],
  attendee_arrived: [409, 'This member has checked in'],
  women_only: [409, 'This group is for women'],
  group_full: [409, 'This group is full'],
  group_limit: [409, 'A member can be in three groups at most'],
  membership_required: [409, 'A membership at this branch is needed'],
  group_closed: [409, 'This group no longer meets'],
  capacity_below_members: [409, 'The group has more members than that'],
  group_has_men: [409, 'Not everyone in the group is a woman'],
  in_womens_group: [409, "Leave the women's group before changing gender"],
} as const;

export const GROUP_CALLS = {
  'POST /groups': {
    body: GroupInput.extend({attemptId: attemptIdField}),
    reply: Group,
  },
  'GET /groups/:id': {reply: GroupDetail},
  'PATCH /groups/:id': {
    body: GroupInput.omit({branchId: true}).partial(),
    reply: Group,
  },
  'POST /groups/:id/join': {reply: GroupDetail},
  'POST /groups/:id/leave': {reply: GroupDetail},
  /** A lapsed seat counts as free. */
  'GET /groups/:id/members': {
    reply: z.array(UserContact.extend({lapsed: z.boolean()})),
  },
  'DELETE /groups/:id/members/:userId': {reply: Nothing},
} as const satisfies Record<string, EndpointShape>;
