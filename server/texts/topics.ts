import type {Notice} from '@boxing-club/contract/models';

/** Each message that the server can send, and its type. Notices store these names. */
export const TOPICS = {
  order_paid: 'payment',
  order_failed: 'payment',
  order_expired: 'payment',
  refund_due: 'payment',
  booking_requested: 'booking',
  booking_cancelled: 'booking',
  booking_confirmed: 'booking',
  booking_declined: 'booking',
  booking_missed: 'booking',
  group_soon: 'reminder',
  booking_soon: 'reminder',
  pass_ending: 'reminder',
} as const satisfies Record<string, Notice['type']>;

export type Topic = keyof typeof TOPICS;

export interface MessageFacts {
  /** The product's title, or in a reminder the coach's name. */
  subject: string;
  branch: string;
  moment: number;
}

type Blanks = Record<'subject' | 'branch' | 'date' | 'time', string>;

export interface Texts {
  signInSms: (code: string) => string;
  poster: Record<'clubWide' | 'scan' | 'scanAndChoose', string>;
  messages: Record<Topic, {title: string; body: (blanks: Blanks) => string}>;
}
