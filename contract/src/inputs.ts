// What the forms send. The server validates with the same schemas.
import * as z from 'zod';
import {minutesOfDay} from './club-time';
import {
  birthDateField,
  capacityField,
  dateField,
  durationField,
  failsWith,
  hoursField,
  idField,
  idListField,
  latitudeField,
  longitudeField,
  nameField,
  phoneField,
  priceField,
  sessionsField,
  textField,
  timeField,
  validDaysField,
  weekdayField,
} from './fields';
import {Audience, Gender, PassKind, Role} from './models';
import {TrainingKind} from './views';

const active = z.boolean().optional();

export const ProfileInput = z.object({
  firstName: nameField,
  lastName: nameField,
  birthDate: birthDateField,
  gender: Gender,
});

export const BranchInput = z.object({
  name: nameField,
  lat: latitudeField,
  lng: longitudeField,
  hours: hoursField,
  active,
});

export const ProductInput = z.object({
  branchId: idField,
  kind: PassKind,
  title: nameField,
  priceKzt: priceField,
  sessions: sessionsField.nullable(),
  validDays: validDaysField,
  active,
});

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
  active,
});

export const CoachInput = z.object({
  phone: phoneField,
  displayName: nameField,
  bio: textField(2000),
  branchIds: idListField.refine(
    ids => ids.length > 0,
    failsWith('branches_empty'),
  ),
  active,
});

export const SlotInput = z.object({
  branchId: idField,
  weekday: weekdayField,
  startTime: timeField,
  durationMin: durationField,
});

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

type Slot = z.output<typeof SlotInput>;

const minuteOfWeek = (slot: Slot): number =>
  slot.weekday * DAY_MINUTES + minutesOfDay(slot.startTime);

const startsDuring = (slot: Slot, other: Slot): boolean =>
  (minuteOfWeek(slot) - minuteOfWeek(other) + WEEK_MINUTES) % WEEK_MINUTES <
  other.durationMin;

/** Slots at different branches may overlap: a booking takes the time from both. */
export const SlotsInput = z.object({
  slots: z
    .array(SlotInput)
    .max(300, {...failsWith('too_many'), abort: true})
    .superRefine((slots, context) => {
      const clash = slots.findIndex((slot, index) =>
        slots
          .slice(0, index)
          .some(
            other =>
              other.branchId === slot.branchId &&
              (startsDuring(slot, other) || startsDuring(other, slot)),
          ),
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

/** Names one dated session. */
export const TrainingKey = z.object({
  kind: TrainingKind,
  id: idField,
  date: dateField,
});
export type TrainingKey = z.infer<typeof TrainingKey>;
