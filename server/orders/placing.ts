import type {ParsedOf} from '@boxing-club/contract/endpoints';
import type {Product} from '@boxing-club/contract/subjects/products';
import {randomInt} from 'node:crypto';
import type {Club} from '../club';
import {newId} from '../database/ids';
import type {Db, Scope} from '../database/store';
import {Refusal} from '../errors/refusal';
import type {KeyedHash} from '../secrets';
import {freshCaller} from '../users/users';
import {orderByDeskCode} from './desk';
import {askAbout, issueLink, saveLink} from './links';
import {hasTermsOf, productOnSale, saveOrder} from './offers';
import {
  cancelOrders,
  hasLiveLink,
  isWaiting,
  orderById,
  selectOrders,
  type OrderRecord,
} from './orders';
import {SAME_PURCHASE_WITHIN} from './paying';

export type OrderRequest = ParsedOf<'POST /orders', 'body'> & {userId: string};

interface Purchase {
  product: Product;
  /** The member's unpaid orders for it, by either method. */
  tries: OrderRecord[];
  /** Those that wait by the method asked for, which a new order replaces. */
  pending: OrderRecord[];
}

/** Either the request has its answer already, or it needs a new order. */
type Standing = {answer: OrderRecord} | Purchase;

/** The order that has paid for what the member began with one of these. */
async function paymentFor(
  db: Db,
  userId: string,
  orderIds: string[],
): Promise<OrderRecord | undefined> {
  for (const id of orderIds) {
    const order = await selectOrders(db)
      .where('orders.id', '=', id)
      .where('orders.userId', '=', userId)
      .executeTakeFirst();
    if (order?.status === 'paid' || order?.supersededBy) {
      return orderById(db, order.supersededBy ?? order.id);
    }
  }
  return undefined;
}

/** `seen` are the tries that this request found unpaid when it last looked. */
async function standingOf(
  {db, now}: Scope,
  keyed: KeyedHash,
  {userId, productId, method, retryOf}: OrderRequest,
  seen: OrderRecord[] = [],
): Promise<Standing> {
  const {phone} = await freshCaller(db, userId);
  const begun = seen.map(({id}) => id).concat(retryOf ?? []);
  const paid = await paymentFor(db, userId, begun);
  if (paid) {
    return {answer: paid};
  }
  const product = await productOnSale(db, keyed, productId, phone);
  const tries = await selectOrders(db)
    .where('orders.userId', '=', userId)
    .where('expiresAt', '>', now - SAME_PURCHASE_WITHIN)
    .where('productId', '=', productId)
    .where('status', 'not in', ['paid', 'failed'])
    .where('supersededBy', 'is', null)
    .execute()
    .then(orders =>
      orders.filter(order => isWaiting(order, now) || hasOpenLink(order)),
    );
  const pending = tries.filter(
    order => order.method === method && isWaiting(order, now),
  );
  const answer = pending.find(
    order =>
      hasTermsOf(order, product) &&
      (method === 'cash' || hasLiveLink(order, now)),
  );
  return answer ? {answer} : {product, tries, pending};
}

const hasOpenLink = (order: OrderRecord): boolean => order.linkStage === 'open';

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

export async function placeCashOrder(
  scope: Scope,
  keyed: KeyedHash,
  wanted: OrderRequest,
): Promise<OrderRecord> {
  const standing = await standingOf(scope, keyed, wanted);
  if ('answer' in standing) {
    return standing.answer;
  }
  const {product, pending} = standing;
  const id = newId();
  await cancelOrders(scope.db, pending);
  await saveOrder(scope, product, {
    id,
    userId: wanted.userId,
    method: 'cash',
    deskCode: await freeDeskCode(scope, product.branchId),
  });
  return orderById(scope.db, id);
}

/**
 * Asks the provider about an earlier link. The wait is never a dead end: an answer that
 * does not turn final holds until its order expires, and silence for a day more.
 */
async function mayStillBePaid(
  club: Club,
  order: OrderRecord,
): Promise<boolean> {
  const outcome = await askAbout(club, order.id);
  return (
    outcome === null ||
    (outcome === 'pending' && order.expiresAt > club.clock())
  );
}

/**
 * The provider is called between looks at the database, and the link is handed out only
 * after its order is on disk: a link that loses a race is never seen, so never paid.
 */
export async function placeMobileOrder(
  club: Club,
  wanted: OrderRequest,
): Promise<OrderRecord> {
  const {store, keyed, payments} = club;
  const first = await standingOf(store.read(), keyed, wanted);
  if ('answer' in first) {
    return first.answer;
  }
  if (!payments) {
    throw new Refusal('mobile_payment_off');
  }
  const {product, tries} = first;
  const asked = tries.filter(hasOpenLink);
  const doubts = await Promise.all(
    asked.map(order => mayStillBePaid(club, order)),
  );
  const second = await standingOf(store.read(), keyed, wanted, tries);
  if ('answer' in second) {
    return second.answer;
  }
  if (doubts.includes(true)) {
    throw new Refusal('payment_pending');
  }

  const id = newId();
  const link = await issueLink(club, payments, id, product.priceKzt);
  return store.write(async scope => {
    const last = await standingOf(scope, keyed, wanted, tries);
    if ('answer' in last) {
      return last.answer;
    }
    const replaced = last.tries.filter(hasOpenLink);
    if (replaced.some(order => !asked.some(known => known.id === order.id))) {
      throw new Refusal('payment_pending');
    }
    await cancelOrders(scope.db, last.pending);
    await saveOrder(scope, product, {
      id,
      userId: wanted.userId,
      method: 'mobile',
    });
    await saveLink(scope.db, link, replaced);
    return orderById(scope.db, id);
  });
}
