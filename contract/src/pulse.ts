// What the marks of `GET /me/pulse` stand for.
import {MINUTE, SECOND} from './club-time';
import type {Endpoint, ReplyOf} from './endpoints';

export type Mark = keyof ReplyOf<'GET /me/pulse'>;

/** How often an app in front asks. */
export const PULSE_INTERVAL = 6 * SECOND;

/** Reads are repeated after this anyway, for what no mark sees, such as a new setting. */
export const LONGEST_TRUSTED = 10 * MINUTE;

/** While its marks stay the same, a read need not be repeated. */
export const READS_BY_MARK = {
  own: [
    'GET /club',
    'GET /me',
    'GET /me/pass',
    'GET /me/orders',
    'GET /me/checkins',
    'GET /me/calendar',
    'GET /me/next-training',
    'GET /me/notifications',
    'GET /branches',
    'GET /branches/:id',
    'GET /coaches',
  ],
  seats: ['GET /branches/:id'],
} as const satisfies Record<Mark, readonly Endpoint[]>;
