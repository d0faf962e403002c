// Orders and links as format 1 left them.
import {DAY, MINUTE} from '@boxing-club/contract/club-time';
import {expect, onTestFinished, test} from 'vitest';
import {FIRST_MOMENT} from '../testing/arrange';
import {readFixture, restoreFixture} from '../testing/fixture';
import {about, expectOutcome, clubForThisTest} from '../testing/test-club';

const PAYMENT_ID = 1;

/** The fixture's waiting order, made into one by Kaspi of this age. */
async function upgraded(age: number, status: string, nextAskAt: number | null) {
  const fixture = readFixture('format-1.sqlite');
  const made = FIRST_MOMENT - age;
  const order: any = fixture
    .prepare(
      `update orders set method = 'mobile', status = ?, "deskCode" = null, "createdAt" = ?, "expiresAt" = ?
      where status = 'awaiting_cash' returning *`,
    )
    .get(status, made, made + 30 * MINUTE);
  fixture
    .prepare(
      `insert into "paymentLinks" values (?, '${PAYMENT_ID}', 'https://pay.invalid/1', ?, ?, 1000, ?, ?)`,
    )
    .run(order.id, made, made + 3 * MINUTE, made, nextAskAt);
  const phone: any = fixture
    .prepare('select phone from users where id = ?')
    .pluck()
    .get(order.userId);
  const storage = await restoreFixture(fixture);
  onTestFinished(storage.remove);
  const club = await clubForThisTest({settings: storage.settings});
  club.kaspi.payments.push({
    id: PAYMENT_ID,
    orderId: order.id,
    amount: order.amountKzt,
    status: 'Wait',
    timesAsked: 0,
    diesAt: Infinity,
  });
  const member = await club.signIn(phone);
  return {
    club,
    order,
    member,
    seen: () => member.call('GET /orders/:id', about(order)),
  };
}

test('a live link is still offered, holds up a second one, and gives its pass', async () => {
  const {club, order, member, seen} = await upgraded(
    MINUTE,
    'awaiting_mobile',
    FIRST_MOMENT,
  );
  expect((await seen()).paymentUrl).toBe('https://pay.invalid/1');
  club.advanceClock(2 * MINUTE);
  const body = {productId: order.productId, method: 'mobile'} as const;
  await expectOutcome(
    member.attempt('POST /orders', {body}),
    'payment_pending',
  );
  club.markPaid(order);
  await club.sweep();
  expect(await seen()).toMatchObject({status: 'paid', refundDue: false});
});

test('an expired order is not told of again, and its forgotten link is asked about', async () => {
  const {club, order, member} = await upgraded(8 * DAY, 'expired', null);
  const notices = async () =>
    (await member.call('GET /me/notifications')).items.map(({title}) => title);
  const before = await member.balance();
  club.markPaid(order);
  await club.sweep();
  expect(await member.balance()).toBe(before + order.sessions);
  expect(await notices()).not.toContain('Срок заказа истёк');
});
