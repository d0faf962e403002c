import {DAY} from '@boxing-club/contract/club-time';
import {expect, test} from 'vitest';
import {about, clubForThisFile, expectOutcome} from '../testing/test-club';

const club = await clubForThisFile();

const confirm = (gym, order) =>
  gym.admin.attempt('POST /orders/:id/confirm', about(order));
const tryOrder = (member, product) =>
  member.attempt('POST /orders', {
    body: {productId: product.id, method: 'cash'},
  });
const onSale = async (member, gym) =>
  (await member.call('GET /branches/:id/products', about(gym))).map(
    ({kind}) => kind,
  );

test('a cash order keeps its terms, and its pass runs from the day of payment', async () => {
  const gym = await club.branch();
  const [member, product] = [
    await club.member(),
    await club.product(gym, {sessions: 12}),
  ];
  const order = await club.order(member, product);
  await gym.admin.call('PATCH /products/:id', {
    ...about(product),
    body: {priceKzt: 1, sessions: 1, validDays: 1},
  });
  expect(await club.order(member, product)).toEqual(order);
  expect(await member.call('GET /me/orders')).toEqual([order]);

  club.travel(3, '23:59');
  const paid = await expectOutcome(confirm(gym, order), 'ok');
  expect(paid).toMatchObject({
    status: 'paid',
    amountKzt: 24_000,
    confirmedBy: gym.admin.id,
  });
  expect(await expectOutcome(confirm(gym, order), 'ok')).toEqual(paid);
  expect((await member.call('GET /me/pass')).passes).toMatchObject([
    {
      id: paid.passId,
      sessionsLeft: 12,
      startsAt: club.date(3),
      endsAt: club.date(32),
    },
  ]);
  expect(await member.call('GET /me/orders')).toEqual([]);
});

test('a cash order expires after seven days, sweep or no sweep', async () => {
  const gym = await club.branch();
  const [member, product] = [await club.member(), await club.product(gym)];
  const [inTime, late] = [
    await club.order(gym.admin, product),
    await club.order(member, product),
  ];
  club.pass(7 * DAY - 1);
  await expectOutcome(confirm(gym, inTime), 'ok');
  club.pass(1);
  await expectOutcome(confirm(gym, late), 'order_closed');
  expect((await member.call('GET /orders/:id', about(late))).status).toBe(
    'expired',
  );
  await club.sweep();
  await club.sweep();
  expect((await member.call('GET /me/notifications')).items).toMatchObject([
    {title: 'Срок заказа истёк'},
  ]);
  expect((await club.order(member, product)).id).not.toBe(late.id);
});

test('the desk lists waiting cash orders, and finds one by its code as typed', async () => {
  const [gym, other] = [await club.branch(), await club.branch()];
  const [member, product] = [await club.holder(gym), await club.product(gym)];
  const order = await club.order(member, product);
  await expectOutcome(
    confirm(gym, await club.order(member, product, 'mobile')),
    'order_closed',
  );
  const find = (at, deskCode?) =>
    at.admin.call('GET /branches/:id/orders', {
      ...about(at),
      query: deskCode && {deskCode},
    });
  expect(await find(gym)).toMatchObject([
    {id: order.id, phone: member.phone, memberName: 'Әсел Тестова'},
  ]);
  expect(await find(gym, order.deskCode!.replace(/^.../, '$& '))).toMatchObject(
    [{id: order.id}],
  );
  expect(await find(other, order.deskCode)).toEqual([]);
});

test('an inactive product or branch sells nothing', async () => {
  const gym = await club.branch();
  const member = await club.holder(gym);
  await expectOutcome(
    tryOrder(member, await club.product(gym, {active: false, kind: 'single'})),
    'not_for_sale',
  );
  expect(await onSale(member, gym)).toEqual(['membership']);
  const product = await club.product(gym);
  const order = await club.order(member, product);
  expect(
    await gym.admin.call('GET /branches/:id/live-passes', about(gym)),
  ).toEqual({count: 1});
  await (
    await club.owner()
  ).call('PATCH /branches/:id', {...about(gym), body: {active: false}});
  expect(await onSale(member, gym)).toEqual([]);
  await expectOutcome(tryOrder(member, product), 'not_for_sale');
  await expectOutcome(confirm(gym, order), 'not_for_sale');
});

test('a trial is used once it is paid for, across the club and after the account is gone', async () => {
  const [gym, other] = [await club.branch(), await club.branch()];
  const [here, there] = [
    await club.product(gym, {kind: 'trial'}),
    await club.product(other, {kind: 'trial'}),
  ];
  const member = await club.member();
  const first = await club.order(member, here);
  expect(await onSale(member, other)).toEqual(['trial']);
  const second = await club.order(member, there);
  expect((await member.call('GET /orders/:id', about(first))).status).toBe(
    'cancelled',
  );
  await expectOutcome(confirm(other, second), 'ok');
  expect(await onSale(member, gym)).toEqual([]);
  await expectOutcome(tryOrder(member, here), 'trial_used');

  await member.call('DELETE /me');
  club.pass(31 * DAY);
  await club.sweep();
  await expectOutcome(
    tryOrder(await club.member({}, member.phone), here),
    'trial_used',
  );
});

test("Home shows the home branch's live pass that ends first, else one elsewhere", async () => {
  const [home, other] = [await club.branch(), await club.branch()];
  const member = await club.holder(home, {title: 'later', validDays: 3});
  await club.sell(member, home, {title: 'sooner', validDays: 2});
  await club.sell(member, other, {title: 'brief', validDays: 1});
  await club.sell(member, other, {title: 'elsewhere', validDays: 4});
  const shown: unknown[] = [];
  for (const day of [1, 3, 4, 5]) {
    club.travel(day, '12:00');
    shown.push((await member.call('GET /me/pass')).pass?.title);
  }
  expect(shown).toEqual(['sooner', 'later', 'elsewhere', undefined]);
  await club.sweep();
  const stored = await club.inside.store
    .read()
    .db.selectFrom('passes')
    .select('status')
    .where('userId', '=', member.id)
    .execute();
  expect(stored).toEqual(Array(4).fill({status: 'expired'}));
});
