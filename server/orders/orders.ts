import {CLOCK_SLACK, WAITING_STATUSES} from '@boxing-club/contract/club-rules';
import type {Order} from '@boxing-club/contract/subjects/orders';
import {chore} from '../database/chore';
import {isoMoment, isoMomentOrNull, type Query} from '../database/queries';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import {Refusal, found} from '../errors/refusal';
import {notify, withdrawNotice} from '../notices/notices';
import type {Topic} from '../texts/topics';

export type OrderRecord = Tables['orders'] & {
  branchName: string;
  providerRef: string | null;
  linkUrl: string | null;
  linkIssuedAt: number | null;
  linkDiesAt: number | null;
  linkStage: Tables['paymentLinks']['stage'] | null;
};

export const selectOrders = (db: Db): Query<'orders', OrderRecord> =>
  db
    .selectFrom('orders')
    .innerJoin('branches', 'branches.id', 'orders.branchId')
    .leftJoin('paymentLinks', 'paymentLinks.orderId', 'orders.id')
    .selectAll('orders')
    .select([
      'branches.name as branchName',
      'providerRef',
      'url as linkUrl',
      'issuedAt as linkIssuedAt',
      'diesAt as linkDiesAt',
      'stage as linkStage',
    ]);

export const orderById = async (db: Db, id: string): Promise<OrderRecord> =>
  found(await selectOrders(db).where('orders.id', '=', id).executeTakeFirst());

export const isWaiting = (order: OrderRecord, now: number): boolean =>
  WAITING_STATUSES.includes(order.status) && order.expiresAt > now;

export const hasLiveLink = (order: OrderRecord, now: number): boolean =>
  isWaiting(order, now) &&
  (order.linkIssuedAt ?? 0) <= now + CLOCK_SLACK &&
  (order.linkDiesAt ?? 0) > now;

export const orderView = (order: OrderRecord, now: number): Order => ({
  ...order,
  status:
    WAITING_STATUSES.includes(order.status) && !isWaiting(order, now)
      ? 'expired'
      : order.status,
  paymentUrl: hasLiveLink(order, now) ? order.linkUrl : null,
  createdAt: isoMoment(order.createdAt),
  expiresAt: isoMoment(order.expiresAt),
  paidAt: isoMomentOrNull(order.paidAt),
  refundDue: order.refundDue === 1,
});

/** Newest first. */
export async function waitingOrdersOf(
  {db, now}: Scope,
  userId: string,
): Promise<OrderRecord[]> {
  const orders = await selectOrders(db)
    .where('orders.userId', '=', userId)
    .where('expiresAt', '>', now)
    .orderBy('createdAt', 'desc')
    .orderBy('orders.id', 'desc')
    .execute();
  return orders.filter(order => isWaiting(order, now));
}

/** Why an order that has stopped waiting can be neither paid nor cancelled. */
export const whyClosed = (order: OrderRecord): Refusal =>
  new Refusal(
    order.status === 'paid' || order.supersededBy
      ? 'already_paid'
      : 'order_closed',
  );

export async function updateOrder(
  db: Db,
  id: string,
  changes: Partial<Tables['orders']>,
): Promise<void> {
  await db.updateTable('orders').set(changes).where('id', '=', id).execute();
}

export async function cancelOrders(
  db: Db,
  orders: OrderRecord[],
): Promise<void> {
  for (const order of orders) {
    await updateOrder(db, order.id, {status: 'cancelled'});
  }
}

export const tellBuyer = (
  scope: Scope,
  order: OrderRecord,
  topic: Topic,
  moment: number = scope.now,
): Promise<void> =>
  notify(scope, order.userId, topic, {
    subject: order.title,
    branch: order.branchName,
    moment,
  });

/** Cancelling again changes nothing. A link cannot be cancelled, and is still asked about. */
export async function cancelOrder(
  scope: Scope,
  orderId: string,
  byUserId: string,
): Promise<OrderRecord> {
  const {db, now} = scope;
  const order = await orderById(db, orderId);
  if (order.status === 'cancelled' && !order.supersededBy) {
    return order;
  }
  if (!isWaiting(order, now)) {
    throw whyClosed(order);
  }
  await updateOrder(db, orderId, {status: 'cancelled', cancelledBy: byUserId});
  if (byUserId !== order.userId) {
    await tellBuyer(scope, order, 'order_cancelled');
  }
  return orderById(db, orderId);
}

/** Tells buyers that their orders have expired, and takes back what a clock that ran ahead told them. */
export const expireOrders = chore({
  name: 'telling of expired orders',
  async due({db, now}, limit) {
    const toldEarly = await selectOrders(db)
      .where('expiryToldAt', '>', now + CLOCK_SLACK)
      .where('expiresAt', '>', now)
      .where('createdAt', '<=', now)
      .limit(limit)
      .execute();
    return toldEarly.length > 0
      ? toldEarly
      : selectOrders(db)
          .where('expiryToldAt', 'is', null)
          .where('status', 'in', ['awaiting_cash', 'awaiting_mobile'])
          .where('expiresAt', '<=', now)
          .limit(limit)
          .execute();
  },
  async settle(scope, order) {
    const {id, userId, method, expiryToldAt} = order;
    // Only the provider can say that a link went unpaid.
    const topic = method === 'cash' ? 'order_expired' : 'payment_unconfirmed';
    await (expiryToldAt === null
      ? tellBuyer(scope, order, topic)
      : withdrawNotice(scope, userId, topic, expiryToldAt));
    await updateOrder(scope.db, id, {
      expiryToldAt: expiryToldAt === null ? scope.now : null,
    });
  },
});
