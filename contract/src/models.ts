// The records of the data model as the API sends them. Secrets, member lists
// and push tokens are absent by construction.
import * as z from 'zod';
import {WEEKDAYS} from './club-time';

const id = z.string();
export const dateText = z.string().meta({format: 'date'});
export const momentText = z.string().meta({format: 'date-time'});
const timeText = z.string().meta({examples: ['19:00']});
const weekday = z.literal(WEEKDAYS);

export const Role = z.enum(['member', 'coach', 'branch_admin', 'club_admin']);
export type Role = z.infer<typeof Role>;

export const Gender = z.enum(['m', 'f', 'unspecified']);
export type Gender = z.infer<typeof Gender>;

export const Audience = z.enum(['adults', 'women']);
export type Audience = z.infer<typeof Audience>;

export const PassKind = z.enum(['membership', 'single', 'trial']);
export type PassKind = z.infer<typeof PassKind>;

export const PayMethod = z.enum(['cash', 'mobile']);
export type PayMethod = z.infer<typeof PayMethod>;

export const User = z.object({
  id,
  phone: z.string(),
  /** The names are empty, and the birth date null, until Profile setup. */
  firstName: z.string(),
  lastName: z.string(),
  birthDate: dateText.nullable(),
  gender: Gender,
  homeBranchId: id.nullable(),
  roles: z.array(Role),
  /** Where this person is a branch admin. */
  staffBranchIds: z.array(id),
  coachId: id.nullable(),
  remindersOn: z.boolean(),
  createdAt: momentText,
  /** When the profile was first saved whole. Null means it is unfinished. */
  consentAt: momentText.nullable(),
});
export type User = z.infer<typeof User>;

export const Branch = z.object({
  id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  hours: z.record(
    z.enum(WEEKDAYS.map(day => `${day}` as const)),
    z.union([z.literal('closed'), z.object({open: timeText, close: timeText})]),
  ),
  /** Paths on the server, `/photos/<id>`. */
  photoUrls: z.array(z.string()),
  active: z.boolean(),
});
export type Branch = z.infer<typeof Branch>;

export const Coach = z.object({
  id,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  bio: z.string(),
  branchIds: z.array(id),
  active: z.boolean(),
});
export type Coach = z.infer<typeof Coach>;

export const CoachSlot = z.object({
  id,
  coachId: id,
  branchId: id,
  weekday,
  startTime: timeText,
  durationMin: z.number(),
});
export type CoachSlot = z.infer<typeof CoachSlot>;

export const Group = z.object({
  id,
  branchId: id,
  coachId: id,
  coachName: z.string(),
  audience: Audience,
  weekdays: z.array(weekday),
  startTime: timeText,
  durationMin: z.number(),
  capacity: z.number(),
  freeSpots: z.number(),
  /** Whether the caller is in it. */
  joined: z.boolean(),
  active: z.boolean(),
});
export type Group = z.infer<typeof Group>;

const passTerms = {
  kind: PassKind,
  title: z.string(),
  /** Null means unlimited. */
  sessions: z.number().nullable(),
};

export const Product = z.object({
  id,
  branchId: id,
  ...passTerms,
  validDays: z.number(),
  priceKzt: z.number(),
  active: z.boolean(),
});
export type Product = z.infer<typeof Product>;

const memberAtBranch = {id, userId: id, branchId: id, branchName: z.string()};

export const Order = z.object({
  ...memberAtBranch,
  productId: id,
  ...passTerms,
  validDays: z.number(),
  method: PayMethod,
  amountKzt: z.number(),
  status: z.enum([
    'awaiting_cash',
    'awaiting_mobile',
    'paid',
    'cancelled',
    'failed',
    'expired',
  ]),
  deskCode: z.string().nullable(),
  /** Null once the link is dead, though the order may still be waiting. */
  paymentUrl: z.string().nullable(),
  /** The provider's id of the payment, by which a refund is made. */
  providerRef: z.string().nullish(),
  createdAt: momentText,
  expiresAt: momentText,
  paidAt: momentText.nullable(),
  confirmedBy: id.nullable(),
  passId: id.nullable(),
  /** Money arrived that can give no pass, and has not been returned yet. */
  refundDue: z.boolean(),
});
export type Order = z.infer<typeof Order>;

export const Pass = z.object({
  ...memberAtBranch,
  productId: id,
  ...passTerms,
  sessionsLeft: z.number().nullable(),
  startsAt: dateText,
  endsAt: dateText,
  status: z.enum(['active', 'used_up', 'expired', 'cancelled']),
});
export type Pass = z.infer<typeof Pass>;

export const IndividualBooking = z.object({
  ...memberAtBranch,
  memberName: z.string(),
  coachId: id,
  coachName: z.string(),
  startsAt: momentText,
  durationMin: z.number(),
  status: z.enum([
    'requested',
    'confirmed',
    'declined',
    'cancelled',
    'done',
    'no_show',
  ]),
  passId: id.nullable(),
});
export type IndividualBooking = z.infer<typeof IndividualBooking>;

export const CheckIn = z.object({
  ...memberAtBranch,
  passId: id,
  passTitle: z.string(),
  groupId: id.nullable(),
  bookingId: id.nullable(),
  at: momentText,
  source: z.enum(['gym_qr', 'club_qr', 'manual']),
  byUserId: id.nullable(),
});
export type CheckIn = z.infer<typeof CheckIn>;

/** Its texts are in the language of the request's `Accept-Language`. */
export const Notice = z.object({
  id,
  title: z.string(),
  body: z.string(),
  type: z.enum(['reminder', 'payment', 'booking', 'info']),
  sentAt: momentText,
  read: z.boolean(),
});
export type Notice = z.infer<typeof Notice>;
