// Every JSON call of the API. The server registers its routes and makes its
// OpenAPI document from this table; the app's calls take their types from it.
import * as z from 'zod';
import {LANGUAGES} from './club-rules';
import {
  dateField,
  idField,
  phoneField,
  phonePartField,
  signInCodeField,
  textField,
} from './fields';
import {
  BranchInput,
  CoachInput,
  GroupInput,
  ProductInput,
  ProfileInput,
  SlotsInput,
  StaffInput,
  TrainingKey,
} from './inputs';
import {
  Branch,
  CheckIn,
  Coach,
  Group,
  IndividualBooking,
  Notice,
  Order,
  Pass,
  PayMethod,
  Product,
  Role,
  User,
  dateText,
  momentText,
} from './models';
import {
  Admission,
  Attendee,
  BranchDetail,
  CoachDetail,
  CoachTraining,
  DeskOrder,
  DoorRefusalRow,
  DoorCheckIn,
  FoundMember,
  GroupDetail,
  UserContact,
  PrintableCode,
  StaffMember,
  Training,
} from './views';

export interface EndpointShape {
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart, with the picture in the field `photo`. */
  upload?: true;
  reply: z.ZodType;
}

const Nothing = z.object({});
const attemptId = idField.optional();
/** Anything that a QR code can hold, so that a forged code is `code_invalid`. */
const codePart = textField(4300).min(1);

export const ENDPOINTS = {
  'GET /health': {reply: z.object({status: z.literal('ok')})},
  'GET /club': {
    reply: z.object({
      mobilePayment: z.boolean(),
      webMapsKey: z.string().nullable(),
      demo: z.boolean(),
    }),
  },

  'POST /auth/code': {
    body: z.object({phone: phoneField, language: z.enum(LANGUAGES).optional()}),
    reply: z.object({retryAfterSec: z.number()}),
  },
  'POST /auth/verify': {
    body: z.object({phone: phoneField, code: signInCodeField}),
    reply: z.object({
      token: z.string(),
      isNew: z.boolean(),
      roles: z.array(Role),
      user: User,
    }),
  },
  'POST /auth/sign-out': {reply: Nothing},

  'GET /me': {reply: User},
  'PATCH /me': {
    body: ProfileInput.extend({
      homeBranchId: idField,
      remindersOn: z.boolean(),
    }).partial(),
    reply: User,
  },
  'DELETE /me': {reply: Nothing},
  'GET /me/pass': {
    reply: z.object({pass: Pass.nullable(), passes: z.array(Pass)}),
  },
  'GET /me/checkins': {
    query: z.object({cursor: idField.optional()}),
    reply: z.object({items: z.array(CheckIn), next: z.string().nullable()}),
  },
  'GET /me/calendar': {
    query: z.object({month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/)}),
    reply: z.object({
      trainings: z.array(Training),
      attendedDates: z.array(dateText),
    }),
  },
  'GET /me/next-training': {reply: z.object({training: Training.nullable()})},
  /** The orders that still wait for money, newest first. */
  'GET /me/orders': {reply: z.array(Order)},
  'GET /me/notifications': {
    reply: z.object({
      /** Payment and booking notices, newest first. */
      items: z.array(Notice),
      /**
       * Reminders for the phone to raise at `sentAt`, soonest first: those to
       * come, and those due for something that has not begun or ended yet.
       */
      reminders: z.array(Notice),
    }),
  },
  'POST /me/notifications/read': {reply: Nothing},
  'POST /notifications/token': {
    body: z.object({token: textField(4096).min(1)}),
    reply: Nothing,
  },

  'POST /checkins': {
    body: z.object({branchId: codePart, secret: codePart, attemptId}),
    reply: Admission,
  },
  'POST /checkins/manual': {
    body: z.object({userId: idField, branchId: idField, attemptId}),
    reply: Admission,
  },
  'POST /checkins/:id/undo': {reply: Nothing},
  'GET /codes/:id': {reply: PrintableCode},
  'POST /codes/:id/rotate': {reply: PrintableCode},

  /** Inactive branches too: old passes and visits point to them. */
  'GET /branches': {reply: z.array(Branch)},
  'GET /branches/:id': {reply: BranchDetail},
  'POST /branches': {body: BranchInput, reply: Branch},
  'PATCH /branches/:id': {body: BranchInput.partial(), reply: Branch},
  'POST /branches/:id/photos': {upload: true, reply: Branch},
  'DELETE /branches/:id/photos/:photoId': {reply: Branch},
  'GET /branches/:id/products': {reply: z.array(Product)},
  /** Today's, newest first. */
  'GET /branches/:id/door': {
    reply: z.object({
      visits: z.array(DoorCheckIn),
      refusals: z.array(DoorRefusalRow),
    }),
  },
  'GET /branches/:id/members': {
    query: z.object({phone: phonePartField}),
    reply: z.array(FoundMember),
  },
  /** Cash orders that wait, newest first, or the one with this desk code. */
  'GET /branches/:id/orders': {
    query: z.object({deskCode: textField(20).optional()}),
    reply: z.array(DeskOrder),
  },
  'GET /branches/:id/refunds': {reply: z.array(DeskOrder)},
  /** What the branch's admin edits, inactive items included. */
  'GET /branches/:id/catalog': {
    reply: z.object({products: z.array(Product), groups: z.array(Group)}),
  },
  'GET /branches/:id/live-passes': {reply: z.object({count: z.number()})},

  'POST /products': {body: ProductInput, reply: Product},
  'PATCH /products/:id': {
    body: ProductInput.omit({branchId: true}).partial(),
    reply: Product,
  },
  'POST /orders': {
    body: z.object({productId: idField, method: PayMethod}),
    reply: Order,
  },
  'GET /orders/:id': {reply: Order},
  'POST /orders/:id/confirm': {reply: Order},
  /** Records that a refund due was made, in the provider's own app. */
  'POST /orders/:id/refunded': {reply: Order},

  'POST /groups': {body: GroupInput, reply: Group},
  'GET /groups/:id': {reply: GroupDetail},
  'PATCH /groups/:id': {
    body: GroupInput.omit({branchId: true}).partial(),
    reply: Group,
  },
  'POST /groups/:id/join': {reply: GroupDetail},
  'POST /groups/:id/leave': {reply: GroupDetail},
  'GET /groups/:id/members': {reply: z.array(UserContact)},
  'DELETE /groups/:id/members/:userId': {reply: Nothing},

  /** A club admin also gets the inactive ones. */
  'GET /coaches': {reply: z.array(Coach)},
  'GET /coaches/:id': {reply: CoachDetail},
  'POST /coaches': {body: CoachInput, reply: Coach},
  'PATCH /coaches/:id': {
    body: CoachInput.omit({phone: true}).partial(),
    reply: Coach,
  },
  'POST /coaches/:id/photo': {upload: true, reply: Coach},
  'PUT /coaches/:id/slots': {body: SlotsInput, reply: CoachDetail},
  /** What can be booked in the next 28 days, soonest first. */
  'GET /coaches/:id/free-slots': {
    query: z.object({branchId: idField}),
    reply: z.array(z.object({startsAt: momentText, durationMin: z.number()})),
  },

  'POST /bookings': {
    body: z.object({
      coachId: idField,
      branchId: idField,
      startsAt: z.iso.datetime({offset: true}),
    }),
    reply: IndividualBooking,
  },
  'GET /bookings/:id': {reply: IndividualBooking},
  'POST /bookings/:id/cancel': {reply: IndividualBooking},
  'POST /bookings/:id/accept': {reply: IndividualBooking},
  'POST /bookings/:id/decline': {reply: IndividualBooking},

  'GET /coach/trainings': {
    query: z.object({date: dateField}),
    reply: z.array(CoachTraining),
  },
  /** The caller's requested and confirmed bookings, soonest first. */
  'GET /coach/bookings': {reply: z.array(IndividualBooking)},
  'GET /coach/attendance': {
    query: TrainingKey,
    reply: z.object({training: CoachTraining, attendees: z.array(Attendee)}),
  },
  'PUT /coach/absence': {
    body: TrainingKey.extend({userId: idField, absent: z.boolean()}),
    reply: Nothing,
  },

  'GET /staff': {reply: z.array(StaffMember)},
  'PUT /staff': {body: StaffInput, reply: StaffMember},
} as const satisfies Record<string, EndpointShape>;

/** Answered by `boxing-club demo` alone. */
export const DEMO_ENDPOINTS = {
  'GET /demo/people': {
    reply: z.array(z.object({phone: z.string(), name: z.string(), role: Role})),
  },
  'GET /demo/sign-in-code': {
    query: z.object({phone: phoneField}),
    reply: z.object({code: z.string().nullable()}),
  },
  /** The club-wide code has no `branchName`. */
  'GET /demo/door-codes': {
    reply: z.array(
      z.object({branchName: z.string().nullable(), payload: z.string()}),
    ),
  },
} as const satisfies Record<string, EndpointShape>;

type Endpoints = typeof ENDPOINTS & typeof DEMO_ENDPOINTS;
export type Endpoint = keyof Endpoints;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type SchemaOf<E extends Endpoint, Part extends string> =
  Endpoints[E] extends Record<Part, infer Schema> ? Schema : z.ZodUndefined;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E>, string>;
export type ReplyOf<E extends Endpoint> = z.output<Endpoints[E]['reply']>;

/** A query or body as a client may send it. */
export type SentOf<E extends Endpoint, Part extends 'query' | 'body'> = z.input<
  SchemaOf<E, Part>
>;

/** A query or body as the server's handler gets it. */
export type ParsedOf<
  E extends Endpoint,
  Part extends 'query' | 'body',
> = z.output<SchemaOf<E, Part>>;
