// What may be bought, and the order that records a purchase of it.
import {
  CASH_ORDER_LIFE,
  MOBILE_ORDER_LIFE,
} from '@boxing-club/contract/club-rules';
import type {Product} from '@boxing-club/contract/subjects/products';
import {findBranch} from '../branches/branches';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import {Refusal, found} from '../errors/refusal';
import {findProduct} from '../products/products';
import type {KeyedHash} from '../secrets';
import {listAtBranch} from '../users/search-index';
import {cancelOrders, waitingOrdersOf, type OrderRecord} from './orders';
import {trialIsUsed} from './trials';

/** The product, if this number may buy it now. */
export async function productOnSale(
  db: Db,
  keyed: KeyedHash,
  productId: string,
  phone: string,
): Promise<Product> {
  const product = found(await findProduct(db, productId), 'productId');
  if (product.kind === 'trial' && (await trialIsUsed(db, keyed, phone))) {
    throw new Refusal('trial_used');
  }
  if (
    !product.active ||
    !found(await findBranch(db, product.branchId)).active
  ) {
    throw new Refusal('not_for_sale');
  }
  return product;
}

export const hasTermsOf = (order: OrderRecord, product: Product): boolean =>
  order.productId === product.id &&
  order.amountKzt === product.priceKzt &&
  order.kind === product.kind &&
  order.sessions === product.sessions &&
  order.validDays === product.validDays;

type NewOrder = Pick<Tables['orders'], 'id' | 'userId' | 'method'> &
  Partial<Pick<Tables['orders'], 'deskCode' | 'amountKzt'>>;

/** A waiting order on the product's terms. A trial's cancels the member's other trial orders. */
export async function saveOrder(
  scope: Scope,
  product: Product,
  order: NewOrder,
): Promise<void> {
  const {db, now} = scope;
  const {branchId, kind, title, sessions, validDays} = product;
  if (kind === 'trial') {
    await cancelTrialOrders(scope, order.userId);
  }
  const cash = order.method === 'cash';
  await db
    .insertInto('orders')
    .values({
      ...{branchId, kind, title, sessions, validDays},
      productId: product.id,
      amountKzt: product.priceKzt,
      status: cash ? 'awaiting_cash' : 'awaiting_mobile',
      createdAt: now,
      expiresAt: now + (cash ? CASH_ORDER_LIFE : MOBILE_ORDER_LIFE),
      refundDue: 0,
      ...order,
    })
    .execute();
  await listAtBranch(db, order.userId, branchId);
}

export async function cancelTrialOrders(
  scope: Scope,
  userId: string,
): Promise<void> {
  const waiting = await waitingOrdersOf(scope, userId);
  await cancelOrders(
    scope.db,
    waiting.filter(order => order.kind === 'trial'),
  );
}
