import * as z from 'zod';
import {COVER_LEAD} from '../club-rules';
import {clubDate, endOf, type TimeSpan} from '../club-time';
import {
  attemptIdField,
  dateField,
  durationField,
  failsWith,
  idField,
  timeField,
  weekdayField,
} from '../fields';
import {
  Nothing,
  dateText,
  momentText,
  timeText,
  type EndpointShape,
} from '../shapes';
import {overlapWeekly} from '../weekly-times';
import {IndividualBooking} from './bookings';
import {Coach} from './coaches';
import {Audience, Group} from './groups';
import {UserContact} from './users';

export const CoachSlot = z.object({
  id: z.string(),
  coachId: z.string(),
  branchId: z.string(),
  weekday: weekdayField,
  startTime: timeText,
  durationMin: z.number(),
});
export type CoachSlot = z.infer<typeof CoachSlot>;

/** Why a slot is not offered to members. */
export const SlotHindrance = z.enum([
  'branch_off',
  'outside_hours',
  'own_group',
]);
export type SlotHindrance = z.infer<typeof SlotHindrance>;

export const MAX_SLOTS = 300;

export const TrainingKind = z.enum(['group', 'individual']);
export type TrainingKind = z.infer<typeof TrainingKind>;

/** One dated training: a group's on one day, or an individual booking. */
export const Training = z.object({
  kind: TrainingKind,
  /** The group's or the booking's id. */
  id: z.string(),
  branchId: z.string(),
  branchName: z.string(),
  coachName: z.string(),
  startsAt: momentText,
  durationMin: z.number(),
  /** A group's; null for a booking. */
  audience: Audience.nullable(),
  /** A booking's; null for a group. */
  status: IndividualBooking.shape.status.nullable(),
});
export type Training = z.infer<typeof Training>;

/** Whether a coach can check a member in from this training's list: until the end of its last day. */
export const listTakesCheckIns = (training: TimeSpan, now: number): boolean =>
  now >= training.startsAt - COVER_LEAD &&
  clubDate(now) <= clubDate(endOf(training) - 1);

export const CoachDetail = Coach.extend({
  groups: z.array(Group),
  /** Those with a hindrance are listed for the coach and the club admin alone. */
  slots: z.array(CoachSlot.extend({hindrance: SlotHindrance.nullable()})),
});
export type CoachDetail = z.infer<typeof CoachDetail>;

export const CoachTraining = Training.extend({
  /** Who booked it; null for a group. */
  memberName: z.string().nullable(),
  expected: z.number(),
  arrived: z.number(),
});
export type CoachTraining = z.infer<typeof CoachTraining>;

export const Attendee = UserContact.omit({phone: true}).extend({
  checkedInAt: momentText.nullable(),
  absent: z.boolean(),
});
export type Attendee = z.infer<typeof Attendee>;

export const SlotInput = z.object({
  branchId: idField,
  weekday: weekdayField,
  startTime: timeField,
  durationMin: durationField,
});

type Slot = z.output<typeof SlotInput>;

/** Slots at different branches may overlap: a booking takes the time from both. */
export const slotsClash = (one: Slot, other: Slot): boolean =>
  one.branchId === other.branchId && overlapWeekly(one, other);

export const SlotsInput = z.object({
  slots: z
    .array(SlotInput)
    .max(MAX_SLOTS, {...failsWith('too_many'), abort: true})
    .superRefine((slots, context) => {
      const clash = slots.findIndex((slot, index) =>
        slots.slice(0, index).some(other => slotsClash(slot, other)),
      );
      if (clash >= 0) {
        context.addIssue({
          code: 'custom',
          message: failsWith('slots_overlap').error,
          path: [clash, 'startTime'],
        });
      }
    }),
});

/** Names one dated training. */
export const TrainingKey = z.object({
  kind: TrainingKind,
  id: idField,
  date: dateField,
});
export type TrainingKey = z.infer<typeof TrainingKey>;

export const TRAINING_CALLS = {
  'GET /me/calendar': {
    query: z.object({month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/)}),
    reply: z.object({
      trainings: z.array(Training),
      attendedDates: z.array(dateText),
    }),
  },
  'GET /me/next-training': {reply: z.object({training: Training.nullable()})},
  'GET /coaches/:id': {reply: CoachDetail},
  'PUT /coaches/:id/slots': {body: SlotsInput, reply: CoachDetail},
  'POST /coaches/:id/slots': {
    body: SlotInput.extend({attemptId: attemptIdField}),
    reply: CoachDetail,
  },
  'PATCH /coaches/:id/slots/:slotId': {
    body: SlotInput.partial(),
    reply: CoachDetail,
  },
  'DELETE /coaches/:id/slots/:slotId': {reply: CoachDetail},
  /** What can be booked in the next 28 days, soonest first. */
  'GET /coaches/:id/free-slots': {
    query: z.object({branchId: idField}),
    reply: z.array(z.object({startsAt: momentText, durationMin: z.number()})),
  },
  'GET /coach/trainings': {
    query: z.object({date: dateField}),
    reply: z.array(CoachTraining),
  },
  'GET /coach/attendance': {
    query: TrainingKey,
    reply: z.object({training: CoachTraining, attendees: z.array(Attendee)}),
  },
  'PUT /coach/absence': {
    body: TrainingKey.extend({userId: idField, absent: z.boolean()}),
    reply: Nothing,
  },
} as const satisfies Record<string, EndpointShape>;
