import * as z from 'zod';
import {WEEKDAYS} from '../club-time';
import {
  activeField,
  hoursField,
  latitudeField,
  longitudeField,
  nameField,
} from '../fields';
import {dateText, timeText, type EndpointShape} from '../shapes';
import {Coach} from './coaches';
import {Group} from './groups';

export const Branch = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  hours: z.record(
    z.enum(WEEKDAYS.map(day => `${day}` as const)),
    z.union([z.literal('closed'), z.object({open: timeText, close: timeText})]),
  ),
  closedDates: z.array(dateText),
  /** Paths on the server, `/photos/<id>`. */
  photoUrls: z.array(z.string()),
  active: z.boolean(),
});
export type Branch = z.infer<typeof Branch>;

export const BranchDetail = Branch.extend({
  groups: z.array(Group),
  coaches: z.array(Coach),
});
export type BranchDetail = z.infer<typeof BranchDetail>;

export const BranchInput = z.object({
  name: nameField,
  lat: latitudeField,
  lng: longitudeField,
  hours: hoursField,
  active: activeField,
});

export const BRANCH_REASONS = {
  too_many_photos: [409, 'A branch has ten photos at most'],
} as const;

export const BRANCH_CALLS = {
  /** Inactive branches too: old passes and visits point to them. */
  'GET /branches': {reply: z.array(Branch)},
  'GET /branches/:id': {reply: BranchDetail},
  'POST /branches': {body: BranchInput, reply: Branch},
  'PATCH /branches/:id': {body: BranchInput.partial(), reply: Branch},
  'POST /branches/:id/photos': {upload: true, reply: Branch},
  'DELETE /branches/:id/photos/:photoId': {reply: Branch},
} as const satisfies Record<string, EndpointShape>;
