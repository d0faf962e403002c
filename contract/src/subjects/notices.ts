import * as z from 'zod';
import {idField, textField} from '../fields';
import {Nothing, momentText, type EndpointShape} from '../shapes';

/** Its texts are in the language of the request's `Accept-Language`. */
export const Notice = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  type: z.enum(['reminder', 'payment', 'booking', 'info']),
  sentAt: momentText,
  read: z.boolean(),
});
export type Notice = z.infer<typeof Notice>;

export const Reminder = Notice.extend({
  /** When it lapses by itself. One that goes sooner was withdrawn. */
  until: momentText,
});
export type Reminder = z.infer<typeof Reminder>;

export const NOTICE_CALLS = {
  /** Opaque marks, which change when the reads of `READS_BY_MARK` may have. */
  'GET /me/pulse': {reply: z.object({own: z.string(), seats: z.string()})},
  'GET /me/notifications': {
    reply: z.object({
      /** Newest first. */
      items: z.array(Notice),
      /**
       * Reminders for the phone to raise at `sentAt`, soonest first: those to
       * come, and those due for something that has not begun or ended yet.
       */
      reminders: z.array(Reminder),
    }),
  },
  /** Marks the notices that were shown; without `ids`, all that were sent so far. */
  'POST /me/notifications/read': {
    body: z.object({ids: z.array(idField).max(200).optional()}).nullish(),
    reply: Nothing,
  },
  'POST /notifications/token': {
    body: z.object({token: textField(4096).min(1)}),
    reply: Nothing,
  },
} as const satisfies Record<string, EndpointShape>;
