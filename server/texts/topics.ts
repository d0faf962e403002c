import {BOOKING_MESSAGES} from './messages/bookings';
import {GROUP_MESSAGES} from './messages/groups';
import {ORDER_MESSAGES} from './messages/orders';
import {PASS_MESSAGES} from './messages/passes';
import {REMINDER_MESSAGES} from './messages/reminders';

/** Each message that the server can send. */
export const TOPICS = {
  ...BOOKING_MESSAGES,
  ...GROUP_MESSAGES,
  ...ORDER_MESSAGES,
  ...PASS_MESSAGES,
  ...REMINDER_MESSAGES,
};

export type Topic = keyof typeof TOPICS;
