// Every JSON call of the API. The server registers its routes and makes its
// OpenAPI document from this table; the app's calls take their types from it.
import * as z from 'zod';
import {phoneField} from './fields';
import type {EndpointShape} from './shapes';
import {BOOKING_CALLS} from './subjects/bookings';
import {BRANCH_CALLS} from './subjects/branches';
import {COACH_CALLS} from './subjects/coaches';
import {DESK_CALLS} from './subjects/desk';
import {DOOR_CALLS} from './subjects/door';
import {DOOR_CODE_CALLS} from './subjects/door-codes';
import {GROUP_CALLS} from './subjects/groups';
import {NOTICE_CALLS} from './subjects/notices';
import {ORDER_CALLS} from './subjects/orders';
import {PASS_CALLS} from './subjects/passes';
import {PRODUCT_CALLS} from './subjects/products';
import {SERVICE_CALLS} from './subjects/service';
import {SIGN_IN_CALLS} from './subjects/sign-in';
import {STAFF_CALLS} from './subjects/staff';
import {TRAINING_CALLS} from './subjects/trainings';
import {Role, USER_CALLS} from './subjects/users';

export const ENDPOINTS = {
  ...SERVICE_CALLS,
  ...SIGN_IN_CALLS,
  ...USER_CALLS,
  ...PASS_CALLS,
  ...DOOR_CALLS,
  ...TRAINING_CALLS,
  ...ORDER_CALLS,
  ...NOTICE_CALLS,
  ...DOOR_CODE_CALLS,
  ...BRANCH_CALLS,
  ...PRODUCT_CALLS,
  ...DESK_CALLS,
  ...GROUP_CALLS,
  ...COACH_CALLS,
  ...BOOKING_CALLS,
  ...STAFF_CALLS,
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
