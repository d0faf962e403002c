import * as z from 'zod';
import {
  amountField,
  attemptIdField,
  dateField,
  idField,
  phoneField,
  sessionsField,
  textField,
} from '../fields';
import {
  dateText,
  memberAtBranch,
  momentText,
  type EndpointShape,
} from '../shapes';
import {Pass} from './passes';
import {passTerms} from './products';
import {UserContact} from './users';

export const PayMethod = z.enum(['cash', 'mobile']);
export type PayMethod = z.infer<typeof PayMethod>;

export const Order = z.object({
  ...memberAtBranch,
  productId: z.string(),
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
  confirmedBy: z.string().nullable(),
  /** Of the confirmation that took the cash: by it a till whose reply was lost knows its own. */
  attemptId: z.string().nullish(),
  passId: z.string().nullable(),
  /** Money arrived that can give no pass, and has not been returned yet. */
  refundDue: z.boolean(),
  /** The order by which the same purchase was paid. This one can then give no pass. */
  supersededBy: z.string().nullable(),
});
export type Order = z.infer<typeof Order>;

export const DeskOrder = Order.extend(UserContact.shape);
export type DeskOrder = z.infer<typeof DeskOrder>;

export const SaleInput = z.object({
  phone: phoneField,
  /** Used only if the number has no name yet. */
  firstName: textField(80).optional(),
  lastName: textField(80).optional(),
  productId: idField,
  /** These three default to the product's terms, and to differ they need a note. */
  sessionsLeft: sessionsField.nullish(),
  endsAt: dateField.optional(),
  /** The cash taken now, which goes into the day's takings. */
  amountKzt: amountField.optional(),
  note: textField(500).optional(),
});

export const Sale = UserContact.extend({pass: Pass, amountKzt: z.number()});
export type Sale = z.infer<typeof Sale>;

export const TakingsItem = UserContact.extend({
  id: z.string(),
  /** A `refund` returns a payment that gave no pass; a `cancelled` pass may have had money handed back. */
  kind: z.enum(['cash', 'mobile', 'refund', 'correction', 'cancelled']),
  at: momentText,
  title: z.string(),
  /** Taken or handed back, as `kind` says. */
  amountKzt: z.number(),
  /** Null for a payment that the provider confirmed. */
  byName: z.string().nullable(),
  note: z.string().nullable(),
  /** What a correction did: the sessions added or taken, and the new last day. */
  change: z.number().optional(),
  endsAt: dateText.nullish(),
});
export type TakingsItem = z.infer<typeof TakingsItem>;

export const Takings = z.object({
  date: dateText,
  /** Both before refunds. */
  cashKzt: z.number(),
  mobileKzt: z.number(),
  refundedKzt: z.number(),
  /** Newest first. */
  items: z.array(TakingsItem),
});
export type Takings = z.infer<typeof Takings>;

export const ORDER_REASONS = {
  trial_used: [409, 'This number has had its trial session'],
  not_for_sale: [409, 'This product is not on sale'],
  mobile_payment_off: [409, 'This club takes payment at the desk only'],
  order_closed: [409, 'This order is no longer waiting'],
  already_paid: [409, 'This purchase is already paid for'],
  payment_pending: [409, 'An earlier payment may still go through; wait'],
  payment_down: [502, 'The payment service is not answering'],
} as const;

export const ORDER_CALLS = {
  /** The orders that still wait for money, newest first. */
  'GET /me/orders': {reply: z.array(Order)},
  /** Cash orders that wait, newest first, or the one with this desk code. */
  'GET /branches/:id/orders': {
    query: z.object({deskCode: textField(20).optional()}),
    reply: z.array(DeskOrder),
  },
  'GET /branches/:id/refunds': {reply: z.array(DeskOrder)},
  'POST /orders': {
    body: z.object({
      productId: idField,
      method: PayMethod,
      /** The order being tried again. If it has been paid meanwhile, the paid order is the reply. */
      retryOf: idField.optional(),
    }),
    reply: Order,
  },
  'GET /orders/:id': {reply: Order},
  /** The same admin repeating an attempt gets the paid order; anyone else, `already_paid`. */
  'POST /orders/:id/confirm': {
    body: z.object({attemptId: attemptIdField}).nullish(),
    reply: Order,
  },
  'POST /orders/:id/cancel': {reply: Order},
  /** Records that a refund due was made, in the provider's own app. */
  'POST /orders/:id/refunded': {reply: Order},
  /** Sells for cash, or carries over a paper pass. */
  'POST /branches/:id/passes': {
    body: SaleInput.extend({attemptId: idField}),
    reply: Sale,
  },
  /** Today's, unless a date is given. */
  'GET /branches/:id/takings': {
    query: z.object({date: dateField.optional()}),
    reply: Takings,
  },
} as const satisfies Record<string, EndpointShape>;
