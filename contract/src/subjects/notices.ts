import * as z from 'zod';
import {textField} from '../fields';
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

export const NOTICE_CALLS = {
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
} as const satisfies Record<string, EndpointShape>;
