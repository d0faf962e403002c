import {WAITING_STATUSES} from '@boxing-club/contract/club-rules';
import type {Order} from '@boxing-club/contract/subjects/orders';
import {
  everyBranchId,
  isoMoment,
  isoMomentOrNull,
  type Query,
} from '../database/queries';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import {found} from '../errors/refusal';
import {notify} from '../notices/notices';
import type {Topic} from '../texts/topics';

export type OrderRecord = Tables['orders'] & {
  branchName: string;
  providerRef: string | null;
  linkUrl: string | null;
  linkDiesAt: number | null;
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
      'diesAt as linkDiesAt',
    ]);

export const orderById = async (db: Db, id: string): Promise<OrderRecord> =>
  found(await selectOrders(db).where('orders.id', '=', id).executeTakeFirst());

export const isWaiting = (order: OrderRecord, now: number): boolean =>
  WAITING_STATUSES.includes(order.status) && order.expiresAt > now;

export const hasLiveLink = (order: OrderRecord, now: number): boolean =>
  isWaiting(order, now) && order.linkDiesAt !== null && order.linkDiesAt > now;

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

type Purchase = Pick<Order, 'productId' | 'method'>;

export const samePurchase = (one: Purchase, other: Purchase): boolean =>
  one.productId === other.productId && one.method === other.method;

export async function setOrderStatus(
  db: Db,
  id: string,
  status: Order['status'],
): Promise<void> {
  await db.updateTable('orders').set({status}).where('id', '=', id).execute();
}

export async function cancelOrders(
  db: Db,
  orders: OrderRecord[],
): Promise<void> {
  for (const order of orders) {
    await setOrderStatus(db, order.id, 'cancelled');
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

export async function expireOrders(scope: Scope): Promise<void> {
  const {db, now} = scope;
  const overdue = await selectOrders(db)
    .where('status', 'in', WAITING_STATUSES)
    .where('orders.branchId', 'in', everyBranchId(db))
    .where('expiresAt', '<=', now)
    .execute();
  for (const order of overdue) {
    await setOrderStatus(db, order.id, 'expired');
    await tellBuyer(scope, order, 'order_expired');
  }
}
