import * as z from 'zod';
import {idField, textField} from '../fields';
import {memberAtBranch, momentText, type EndpointShape} from '../shapes';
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
  passId: z.string().nullable(),
  /** Money arrived that can give no pass, and has not been returned yet. */
  refundDue: z.boolean(),
});
export type Order = z.infer<typeof Order>;

export const DeskOrder = Order.extend(UserContact.shape);
export type DeskOrder = z.infer<typeof DeskOrder>;

export const ORDER_REASONS = {
  trial_used: [409, 'This number has had its trial session'],
  not_for_sale: [409, 'This product is not on sale'],
  mobile_payment_off: [409, 'This club takes payment at the desk only'],
  order_closed: [409, 'This order is not waiting for cash'],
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
    body: z.object({productId: idField, method: PayMethod}),
    reply: Order,
  },
  'GET /orders/:id': {reply: Order},
  'POST /orders/:id/confirm': {reply: Order},
  /** Records that a refund due was made, in the provider's own app. */
  'POST /orders/:id/refunded': {reply: Order},
} as const satisfies Record<string, EndpointShape>;
