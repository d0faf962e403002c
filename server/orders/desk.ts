import type {DeskOrder} from '@boxing-club/contract/subjects/orders';
import type {Query} from '../database/queries';
import type {Db, Scope} from '../database/store';
import {CONTACT_COLUMNS, contactView, type ContactRow} from '../users/users';
import {orderView, selectOrders, type OrderRecord} from './orders';

type DeskOrderRecord = OrderRecord & ContactRow;

/** An older order is found by its desk code or the member's number. */
const MOST_LISTED = 100;

export const selectDeskOrders = (db: Db): Query<'orders', DeskOrderRecord> =>
  selectOrders(db)
    .innerJoin('users', 'users.id', 'orders.userId')
    .select(CONTACT_COLUMNS);

export const deskOrderView = (
  order: DeskOrderRecord,
  now: number,
): DeskOrder => ({
  ...orderView(order, now),
  ...contactView(order.userId, order),
});

/** Of any status, so that the desk can tell a member that their order has expired. */
export const orderByDeskCode = (
  db: Db,
  branchId: string,
  deskCode: string,
): Promise<DeskOrderRecord | undefined> =>
  selectDeskOrders(db)
    .where('deskCode', '=', deskCode)
    .where('orders.branchId', '=', branchId)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .executeTakeFirst();

export const cashOrdersAt = (
  {db, now}: Scope,
  branchId: string,
): Promise<DeskOrderRecord[]> =>
  selectDeskOrders(db)
    .where('status', '=', 'awaiting_cash')
    .where('orders.branchId', '=', branchId)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .limit(MOST_LISTED)
    .execute();

export const refundsDueAt = (
  db: Db,
  branchId: string,
): Promise<DeskOrderRecord[]> =>
  selectDeskOrders(db)
    .where('refundDue', '=', 1)
    .where('orders.branchId', '=', branchId)
    .orderBy('paidAt')
    .execute();
