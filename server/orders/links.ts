// The provider has no webhook and cannot cancel a link, so the server asks about
// every link that it handed out, whatever has become of the order.
import {MOBILE_ORDER_LIFE} from '@boxing-club/contract/club-rules';
import {DAY, HOUR, SECOND} from '@boxing-club/contract/club-time';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Club} from '../club';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import {Refusal} from '../errors/refusal';
import {
  isWaiting,
  orderById,
  setOrderStatus,
  tellBuyer,
  type OrderRecord,
} from './orders';
import {takePayment} from './paying';

type Link = Tables['paymentLinks'];

const ASKED_ABOUT_FOR = 7 * DAY;
const ASKED_AT_ONCE = 20;
/** How long a member's request waits for the provider before showing what is known. */
const PATIENCE = 2 * SECOND;

export async function issueLink(
  {payments, clock, log}: Club,
  orderId: string,
  amountKzt: number,
): Promise<Link> {
  if (!payments) {
    throw new Refusal('mobile_payment_off');
  }
  const now = clock();
  try {
    const {life, ...link} = await payments.createLink(orderId, amountKzt);
    return {
      ...link,
      orderId,
      issuedAt: now,
      diesAt: now + life,
      askedAt: now,
      nextAskAt: now + link.askEvery,
    };
  } catch (err) {
    log.error({err}, 'the payment provider made no link');
    throw new Refusal('payment_down');
  }
}

export async function saveLink(db: Db, link: Link): Promise<void> {
  await db.insertInto('paymentLinks').values(link).execute();
}

/** At the provider's pace while the order lives, then ever more seldom, up to hourly. */
function nextAsk(link: Link, now: number): number | null {
  const age = now - link.issuedAt;
  const backOff =
    age < MOBILE_ORDER_LIFE ? 0 : Math.min(HOUR, Math.round(age / 60));
  return age < ASKED_ABOUT_FOR ? now + Math.max(link.askEvery, backOff) : null;
}

/** False if another request or process has asked since `link` was read. */
async function claim({db, now}: Scope, link: Link): Promise<boolean> {
  const {numUpdatedRows} = await db
    .updateTable('paymentLinks')
    .set({askedAt: now, nextAskAt: nextAsk(link, now)})
    .where('orderId', '=', link.orderId)
    .where('nextAskAt', '=', link.nextAskAt)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

async function askAbout(
  {store, payments, keyed}: Club,
  link: Link,
): Promise<void> {
  if (!payments || !(await store.write(scope => claim(scope, link)))) {
    return;
  }
  const outcome = await payments.outcomeOf(link.providerRef);
  if (outcome === 'pending') {
    return;
  }
  await store.write(async scope => {
    const {db, now} = scope;
    const order = await orderById(db, link.orderId);
    await db
      .updateTable('paymentLinks')
      .set({nextAskAt: null})
      .where('orderId', '=', order.id)
      .execute();
    if (outcome === 'paid') {
      await takePayment(scope, keyed, order, null);
    } else if (isWaiting(order, now)) {
      await setOrderStatus(db, order.id, 'failed');
      await tellBuyer(scope, order, 'order_failed');
    }
  });
}

/** No answer means still pending: the link's next turn is set already. */
const tryAsking = (club: Club, link: Link): Promise<void> =>
  askAbout(club, link).catch(err =>
    club.log.warn({err}, "a payment's outcome is not known yet"),
  );

export async function askAboutDueLinks(club: Club): Promise<void> {
  const {db, now} = club.store.read();
  const due = await db
    .selectFrom('paymentLinks')
    .selectAll()
    .where('nextAskAt', '<=', now)
    .orderBy('nextAskAt')
    .limit(ASKED_AT_ONCE)
    .execute();
  await Promise.all(due.map(link => tryAsking(club, link)));
}

/** The order, after asking the provider if its pace allows: the member is watching. */
export async function refreshPayment(
  club: Club,
  orderId: string,
): Promise<OrderRecord> {
  const {db, now} = club.store.read();
  const link = await db
    .selectFrom('paymentLinks')
    .selectAll()
    .where('orderId', '=', orderId)
    .executeTakeFirst();
  if (link?.nextAskAt && link.askedAt + link.askEvery <= now) {
    await Promise.race([
      tryAsking(club, link),
      sleep(PATIENCE, null, {ref: false}),
    ]);
  }
  return orderById(db, orderId);
}
