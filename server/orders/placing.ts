import {
  CASH_ORDER_LIFE,
  MOBILE_ORDER_LIFE,
} from '@boxing-club/contract/club-rules';
import type {ParsedOf} from '@boxing-club/contract/endpoints';
import type {Product} from '@boxing-club/contract/subjects/products';
import {randomInt} from 'node:crypto';
import {findBranch} from '../branches/branches';
import type {Club} from '../club';
import {newId} from '../database/ids';
import type {Scope} from '../database/store';
import {Refusal, found} from '../errors/refusal';
import {findProduct} from '../products/products';
import type {KeyedHash} from '../secrets';
import {freshCaller} from '../users/users';
import {orderByDeskCode} from './desk';
import {issueLink, refreshPayment, saveLink} from './links';
import {
  cancelOrders,
  hasLiveLink,
  isWaiting,
  orderById,
  samePurchase,
  waitingOrdersOf,
  type OrderRecord,
} from './orders';
import {trialIsUsed} from './trials';

export type OrderRequest = ParsedOf<'POST /orders', 'body'> & {userId: string};

interface Offer {
  product: Product;
  waiting: OrderRecord[];
  /** The member's waiting order for the same product and method. */
  pending: OrderRecord | undefined;
}

async function offerFor(
  scope: Scope,
  keyed: KeyedHash,
  wanted: OrderRequest,
): Promise<Offer> {
  const {db} = scope;
  const member = await freshCaller(db, wanted.userId);
  const product = found(await findProduct(db, wanted.productId), 'productId');
  if (
    product.kind === 'trial' &&
    (await trialIsUsed(db, keyed, member.phone))
  ) {
    throw new Refusal('trial_used');
  }
  if (
    !product.active ||
    !found(await findBranch(db, product.branchId)).active
  ) {
    throw new Refusal('not_for_sale');
  }
  const waiting = await waitingOrdersOf(scope, member.id);
  return {
    product,
    waiting,
    pending: waiting.find(order => samePurchase(order, wanted)),
  };
}

async function freeDeskCode(
  {db, now}: Scope,
  branchId: string,
): Promise<string> {
  for (;;) {
    const code = String(randomInt(100_000, 1_000_000));
    const holder = await orderByDeskCode(db, branchId, code);
    if (!holder || !isWaiting(holder, now)) {
      return code;
    }
  }
}

async function saveOrder(
  scope: Scope,
  id: string,
  {userId, method}: OrderRequest,
  offer: Offer,
): Promise<void> {
  const {db, now} = scope;
  const {
    id: productId,
    branchId,
    kind,
    title,
    sessions,
    validDays,
    priceKzt,
  } = offer.product;
  if (kind === 'trial') {
    await cancelOrders(
      db,
      offer.waiting.filter(order => order.kind === 'trial'),
    );
  }
  const cash = method === 'cash';
  await db
    .insertInto('orders')
    .values({
      ...{
        id,
        userId,
        productId,
        branchId,
        kind,
        title,
        sessions,
        validDays,
        method,
      },
      amountKzt: priceKzt,
      status: cash ? 'awaiting_cash' : 'awaiting_mobile',
      deskCode: cash ? await freeDeskCode(scope, branchId) : null,
      createdAt: now,
      expiresAt: now + (cash ? CASH_ORDER_LIFE : MOBILE_ORDER_LIFE),
      refundDue: 0,
    })
    .execute();
}

export async function placeCashOrder(
  scope: Scope,
  keyed: KeyedHash,
  wanted: OrderRequest,
): Promise<OrderRecord> {
  const offer = await offerFor(scope, keyed, wanted);
  if (offer.pending) {
    return offer.pending;
  }
  const id = newId();
  await saveOrder(scope, id, wanted, offer);
  return orderById(scope.db, id);
}

/**
 * The link is made between two looks at the database, and is handed out only
 * after its order is on disk: a link that loses a race is never seen, so never paid.
 */
export async function placeMobileOrder(
  club: Club,
  wanted: OrderRequest,
): Promise<OrderRecord> {
  const {store, keyed} = club;
  const before = store.read();
  const {product, pending} = await offerFor(before, keyed, wanted);
  if (pending && hasLiveLink(pending, before.now)) {
    return pending;
  }
  // The dead link may have been paid in its last seconds; a new one would charge again.
  const last = pending && (await refreshPayment(club, pending.id));
  if (last?.status === 'paid') {
    return last;
  }

  const id = newId();
  const link = await issueLink(club, id, product.priceKzt);
  return store.write(async scope => {
    const offer = await offerFor(scope, keyed, wanted);
    if (offer.pending && hasLiveLink(offer.pending, scope.now)) {
      return offer.pending;
    }
    await saveOrder(scope, id, wanted, {...offer, product});
    await saveLink(scope.db, link);
    return orderById(scope.db, id);
  });
}
