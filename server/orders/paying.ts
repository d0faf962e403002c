import {passEndDate} from '@boxing-club/contract/club-rules';
import {clubDate, clubMoment} from '@boxing-club/contract/club-time';
import {findBranch} from '../branches/branches';
import {newId} from '../database/ids';
import type {Scope} from '../database/store';
import {flag} from '../database/tables/columns';
import {Refusal, found} from '../errors/refusal';
import type {KeyedHash} from '../secrets';
import {findUser} from '../users/users';
import {
  cancelOrders,
  isWaiting,
  orderById,
  tellBuyer,
  waitingOrdersOf,
  type OrderRecord,
} from './orders';
import {claimTrial} from './trials';

async function issuePass(scope: Scope, order: OrderRecord): Promise<string> {
  const {userId, branchId, productId, kind, title, sessions} = order;
  const id = newId();
  const startsAt = clubDate(scope.now);
  const endsAt = passEndDate(startsAt, order.validDays);
  await scope.db
    .insertInto('passes')
    .values({
      ...{
        id,
        userId,
        branchId,
        productId,
        kind,
        title,
        sessions,
        startsAt,
        endsAt,
      },
      sessionsLeft: sessions,
      status: 'active',
      createdAt: scope.now,
    })
    .execute();
  await tellBuyer(scope, order, 'order_paid', clubMoment(endsAt));
  return id;
}

/** Money that has arrived becomes one pass or one refund due. `paid` is final. */
export async function takePayment(
  scope: Scope,
  keyed: KeyedHash,
  order: OrderRecord,
  confirmedBy: string | null,
): Promise<void> {
  if (order.status === 'paid') {
    return;
  }
  const {db, now} = scope;
  const member = await findUser(db, order.userId);
  const isTrial = order.kind === 'trial';
  const givesPass =
    member && (!isTrial || (await claimTrial(db, keyed, member.phone)));
  const passId = givesPass ? await issuePass(scope, order) : null;
  await db
    .updateTable('orders')
    .set({
      status: 'paid',
      paidAt: now,
      confirmedBy,
      passId,
      refundDue: flag(!passId),
    })
    .where('id', '=', order.id)
    .execute();
  if (member && !passId) {
    await tellBuyer(scope, order, 'refund_due');
  }
  if (isTrial) {
    const waiting = await waitingOrdersOf(scope, order.userId);
    await cancelOrders(
      db,
      waiting.filter(other => other.kind === 'trial'),
    );
  }
}

/** Confirming again gives the same paid order back, so a lost reply can be retried. */
export async function confirmCash(
  scope: Scope,
  keyed: KeyedHash,
  orderId: string,
  adminId: string,
): Promise<OrderRecord> {
  const {db, now} = scope;
  const order = await orderById(db, orderId);
  if (order.method === 'cash' && order.status === 'paid') {
    return order;
  }
  if (order.method !== 'cash' || !isWaiting(order, now)) {
    throw new Refusal('order_closed');
  }
  if (!found(await findBranch(db, order.branchId)).active) {
    throw new Refusal('not_for_sale');
  }
  await takePayment(scope, keyed, order, adminId);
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
