import * as z from 'zod';
import {WEEKDAYS} from '../club-time';
import {
  activeField,
  attemptIdField,
  dateField,
  failsWith,
  hoursField,
  latitudeField,
  longitudeField,
  nameField,
  phoneField,
  textField,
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
  address: z.string().nullish(),
  phone: z.string().nullish(),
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

export const MAX_CLOSED_DATES = 400;

const dateListField = z
  .array(dateField)
  .max(MAX_CLOSED_DATES, failsWith('too_many'));

/** An empty text clears the value, as null does. */
export const blankOr = (
  field: z.ZodType<string, string>,
): z.ZodType<string | null, string | null> =>
  z
    .string()
    .nullable()
    .transform(text => (text?.trim() ? text : null))
    .pipe(field.nullable());

export const BranchInput = z.object({
  name: nameField,
  lat: latitudeField,
  lng: longitudeField,
  hours: hoursField,
  closedDates: dateListField.optional(),
  address: blankOr(textField(200)).optional(),
  phone: blankOr(phoneField).optional(),
  active: activeField,
});

export const BranchEdits = BranchInput.extend({
  /** The days that are left out keep their hours. */
  hours: z.partialRecord(hoursField.keyType, hoursField.valueType),
  /** Unlike `closedDates`, these two leave alone the dates that others have set. */
  addClosedDates: dateListField,
  removeClosedDates: dateListField,
}).partial();

export const BRANCH_REASONS = {
  too_many_photos: [409, 'A branch has ten photos at most'],
} as const;

export const BRANCH_CALLS = {
  /** Inactive branches too: old passes and visits point to them. */
  'GET /branches': {reply: z.array(Branch)},
  'GET /branches/:id': {reply: BranchDetail},
  'POST /branches': {
    body: BranchInput.extend({attemptId: attemptIdField}),
    reply: Branch,
  },
  'PATCH /branches/:id': {body: BranchEdits, reply: Branch},
  'POST /branches/:id/photos': {upload: true, reply: Branch},
  'DELETE /branches/:id/photos/:photoId': {reply: Branch},
} as const satisfies Record<string, EndpointShape>;
