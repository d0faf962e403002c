// The provider has no webhook and cannot cancel a link, so the server asks about
// every link that it handed out, whatever has become of the order.
import {CLOCK_SLACK, MOBILE_ORDER_LIFE} from '@boxing-club/contract/club-rules';
import {DAY, HOUR, MINUTE, SECOND} from '@boxing-club/contract/club-time';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Club} from '../club';
import type {Db, Scope} from '../database/store';
import type {Tables} from '../database/tables';
import {Refusal} from '../errors/refusal';
import type {PaymentOutcome, PaymentProvider} from '../providers/kaspi';
import {
  isWaiting,
  orderById,
  tellBuyer,
  updateOrder,
  type OrderRecord,
} from './orders';
import {takePayment} from './paying';

type Link = Tables['paymentLinks'];

const ASKED_ABOUT_FOR = 7 * DAY;
const ASKED_AT_ONCE = 20;
/** A link that was opened in time stays payable for a little while after it dies. */
const PAYABLE_AFTER_DEATH = 5 * MINUTE;
/** How long a member's request waits for the provider before showing what is known. */
const PATIENCE = 2 * SECOND;

export async function issueLink(
  {clock, log}: Club,
  payments: PaymentProvider,
  orderId: string,
  amountKzt: number,
): Promise<Link> {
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
      stage: 'open',
    };
  } catch (err) {
    log.error({err}, 'the payment provider made no link');
    throw new Refusal('payment_down');
  }
}

/** The new link takes the place of the links of these orders, which are still asked about. */
export async function saveLink(
  db: Db,
  link: Link,
  replaced: OrderRecord[],
): Promise<void> {
  for (const {id} of replaced) {
    await updateLink(db, id, {stage: 'replaced'});
  }
  await db.insertInto('paymentLinks').values(link).execute();
}

const linkOf = (db: Db, orderId: string): Promise<Link | undefined> =>
  db
    .selectFrom('paymentLinks')
    .selectAll()
    .where('orderId', '=', orderId)
    .executeTakeFirst();

async function updateLink(
  db: Db,
  orderId: string,
  changes: Partial<Link>,
): Promise<void> {
  await db
    .updateTable('paymentLinks')
    .set(changes)
    .where('orderId', '=', orderId)
    .where('stage', '!=', 'settled')
    .execute();
}

/** At the provider's pace while the order lives, then ever more seldom, up to hourly. */
function nextAsk(link: Link, now: number): number {
  const age = now - link.issuedAt;
  const backOff =
    age < MOBILE_ORDER_LIFE ? 0 : Math.min(HOUR, Math.round(age / 60));
  return now + Math.max(link.askEvery, backOff);
}

/** False if another request or process has asked since `link` was read. */
async function claim({db, now}: Scope, link: Link): Promise<boolean> {
  if ((await linkOf(db, link.orderId))?.askedAt !== link.askedAt) {
    return false;
  }
  await updateLink(db, link.orderId, {
    askedAt: now,
    nextAskAt: nextAsk(link, now),
  });
  return true;
}

async function settle(
  scope: Scope,
  {keyed}: Club,
  orderId: string,
  outcome: 'paid' | 'failed',
): Promise<void> {
  const {db, now} = scope;
  const order = await orderById(db, orderId);
  await updateLink(db, orderId, {stage: 'settled', nextAskAt: null});
  if (outcome === 'paid') {
    await takePayment(scope, keyed, order, null);
  } else if (order.status === 'awaiting_mobile') {
    await updateOrder(db, orderId, {status: 'failed'});
    if (isWaiting(order, now)) {
      await tellBuyer(scope, order, 'order_failed');
    }
  }
}

/** Asks now, and acts on the answer. Null if there is none: the link keeps its next turn. */
export async function askAbout(
  club: Club,
  orderId: string,
): Promise<PaymentOutcome | null> {
  const {store, payments, clock, log} = club;
  const link = await linkOf(store.read().db, orderId);
  if (!payments || !link) {
    return null;
  }
  try {
    const outcome = await payments.outcomeOf(link.providerRef);
    if (outcome === 'paid' || outcome === 'failed') {
      await store.write(scope => settle(scope, club, orderId, outcome));
    } else if (clock() - link.issuedAt >= ASKED_ABOUT_FOR) {
      await store.write(({db, now}) =>
        updateLink(db, orderId, {askedAt: now, nextAskAt: null}),
      );
    }
    return outcome;
  } catch (err) {
    log.warn({err}, "a payment's outcome is not known yet");
    return null;
  }
}

async function takeTurn(club: Club, link: Link): Promise<void> {
  if (await club.store.write(scope => claim(scope, link))) {
    await askAbout(club, link.orderId);
  }
}

/** Live links first. What a clock that ran ahead decided about a link is void, giving it up included. */
export async function askAboutDueLinks(club: Club): Promise<void> {
  const {db, now} = club.store.read();
  const due = await db
    .selectFrom('paymentLinks')
    .selectAll()
    .where('stage', '!=', 'settled')
    .where(({or, eb}) =>
      or([eb('nextAskAt', '<=', now), eb('askedAt', '>', now + CLOCK_SLACK)]),
    )
    .orderBy(eb => eb('diesAt', '>', now - PAYABLE_AFTER_DEATH), 'desc')
    .orderBy('askedAt')
    .limit(ASKED_AT_ONCE)
    .execute();
  await Promise.all(due.map(link => takeTurn(club, link)));
}

/** The order, after asking the provider if its pace allows: the member is watching. */
export async function refreshPayment(
  club: Club,
  orderId: string,
): Promise<OrderRecord> {
  const {db, now} = club.store.read();
  const link = await linkOf(db, orderId);
  if (
    link &&
    link.stage !== 'settled' &&
    Math.abs(now - link.askedAt) >= link.askEvery
  ) {
    await Promise.race([
      takeTurn(club, link),
      sleep(PATIENCE, null, {ref: false}),
    ]);
  }
  return orderById(db, orderId);
}
