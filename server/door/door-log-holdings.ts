import type {Holdings} from '@boxing-club/contract/subjects/desk';
import type {Scope} from '../database/store';
import {deskOrderView, selectDeskOrders} from '../orders/desk';
import {isWaiting} from '../orders/orders';
import {NEWEST_FIRST, passView, selectPasses} from '../passes/passes';

/** Adds to each row what its member has at this branch, and nothing of any other. */
export async function withHoldings<Row extends {userId: string}>(
  {db, now}: Scope,
  branchId: string,
  rows: Row[],
): Promise<Array<Row & Holdings>> {
  if (rows.length === 0) {
    return [];
  }
  // The branch is compared below, so that both queries take the member's index.
  const ids = rows.map(row => row.userId);
  const passes = await selectPasses(db).where('userId', 'in', ids).execute();
  const orders = await selectDeskOrders(db)
    .where('orders.userId', 'in', ids)
    .where('expiresAt', '>', now)
    .execute();
  return rows.map(row => {
    const theirsHere = (held: {userId: string; branchId: string}): boolean =>
      held.userId === row.userId && held.branchId === branchId;
    return {
      ...row,
      passes: passes
        .filter(theirsHere)
        .sort(NEWEST_FIRST)
        .map(pass => passView(pass, now)),
      orders: orders
        .filter(order => theirsHere(order) && isWaiting(order, now))
        .map(order => deskOrderView(order, now)),
    };
  });
}
