import {passEndDate} from '@boxing-club/contract/club-rules';
import {DAY, clubDate, clubMoment} from '@boxing-club/contract/club-time';
import {findBranch} from '../branches/branches';
import type {Scope} from '../database/store';
import {flag} from '../database/tables/columns';
import {Refusal, found} from '../errors/refusal';
import {issuePass} from '../passes/ledger';
import type {KeyedHash} from '../secrets';
import {findUser} from '../users/users';
import {cancelTrialOrders} from './offers';
import {
  isWaiting,
  orderById,
  tellBuyer,
  updateOrder,
  whyClosed,
  type OrderRecord,
} from './orders';
import {claimTrial} from './trials';

/** Where a pass is to differ from its order, as one carried over from paper does. */
export interface OwnTerms {
  sessionsLeft?: number;
  endsAt?: string;
  note?: string;
}

async function givePass(
  scope: Scope,
  order: OrderRecord,
  byUserId: string | null,
  own: OwnTerms,
): Promise<string> {
  const startsAt = clubDate(scope.now);
  const endsAt = own.endsAt ?? passEndDate(startsAt, order.validDays);
  const sessionsLeft = own.sessionsLeft ?? order.sessions;
  const {id} = await issuePass(
    scope,
    {...order, sessionsLeft, startsAt, endsAt},
    {byUserId, note: own.note},
  );
  const topic = order.amountKzt > 0 ? 'order_paid' : 'pass_entered';
  await tellBuyer(scope, order, topic, clubMoment(endsAt));
  return id;
}

/** How long after it expires an unpaid order still counts as a try at the same purchase. */
export const SAME_PURCHASE_WITHIN = DAY;

/** One purchase is one payment: the member's other tries at it can no longer give a pass. */
async function supersedeOthers(
  {db, now}: Scope,
  paid: OrderRecord,
): Promise<void> {
  const begun = Math.min(paid.createdAt, now);
  await db
    .updateTable('orders')
    .set({status: 'cancelled', supersededBy: paid.id})
    .where('userId', '=', paid.userId)
    .where('expiresAt', '>', begun - SAME_PURCHASE_WITHIN)
    .where('productId', '=', paid.productId)
    .where('id', '!=', paid.id)
    .where('status', 'not in', ['paid', 'failed'])
    .where('supersededBy', 'is', null)
    .execute();
}

/** Money that has arrived becomes one pass or one refund due. `paid` is final. */
export async function takePayment(
  scope: Scope,
  keyed: KeyedHash,
  order: OrderRecord,
  confirmedBy: string | null,
  own: OwnTerms = {},
): Promise<void> {
  if (order.status === 'paid') {
    return;
  }
  const {db, now} = scope;
  const member = await findUser(db, order.userId);
  const isTrial = order.kind === 'trial';
  const givesPass =
    member &&
    !order.supersededBy &&
    (!isTrial || (await claimTrial(db, keyed, member.phone)));
  const passId = givesPass
    ? await givePass(scope, order, confirmedBy, own)
    : null;
  await updateOrder(db, order.id, {
    status: 'paid',
    paidAt: now,
    confirmedBy,
    passId,
    refundDue: flag(!passId),
  });
  // A pass entered for no money leaves the member's purchase of the next one alone.
  if (passId && order.amountKzt > 0) {
    await supersedeOthers(scope, order);
  }
  if (member && !passId) {
    await tellBuyer(scope, order, isTrial ? 'refund_due' : 'paid_twice');
  }
  if (isTrial) {
    await cancelTrialOrders(scope, order.userId);
  }
}

interface Confirmation {
  orderId: string;
  adminId: string;
  attemptId: string | null;
}

/** Only the confirmation that took the cash may be repeated, as after a lost reply. */
export async function confirmCash(
  scope: Scope,
  keyed: KeyedHash,
  {orderId, adminId, attemptId}: Confirmation,
): Promise<OrderRecord> {
  const {db, now} = scope;
  const order = await orderById(db, orderId);
  if (order.confirmedBy === adminId && order.attemptId === attemptId) {
    return order;
  }
  if (order.method !== 'cash' || !isWaiting(order, now)) {
    throw whyClosed(order);
  }
  if (!found(await findBranch(db, order.branchId)).active) {
    throw new Refusal('not_for_sale');
  }
  await takePayment(scope, keyed, order, adminId);
  await updateOrder(db, orderId, {attemptId});
  return orderById(db, orderId);
}

export async function recordRefund(
  {db, now}: Scope,
  orderId: string,
  adminId: string,
): Promise<OrderRecord> {
  await db
    .updateTable('orders')
    .set({refundDue: 0, refundedAt: now, refundedBy: adminId})
    .where('id', '=', orderId)
    .where('refundDue', '=', 1)
    .execute();
  const order = await orderById(db, orderId);
  if (order.refundedAt === null) {
    throw new Refusal('order_closed', {}, 'No refund is due for this order');
  }
  return order;
}
