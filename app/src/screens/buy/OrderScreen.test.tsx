import {PULSE_INTERVAL} from '@boxing-club/contract/pulse';
import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {order} from '../../../testing/records/orders';
import {pass} from '../../../testing/records/passes';
import {refuse, server} from '../../../testing/standIn';
import {
  advanceClock,
  launchSignedIn,
  moveApp,
  tap,
} from '../../../testing/wholeApp';

const PRODUCT = {
  id: 'eight',
  branchId: 'medeu',
  kind: 'membership',
  title: 'Восемь тренировок',
  sessions: 8,
  validDays: 30,
  priceKzt: 24_000,
  active: true,
};
const mobileOrder = (fields = {}) =>
  order({
    method: 'mobile',
    status: 'awaiting_mobile',
    deskCode: null,
    paymentUrl: 'https://pay.invalid/1',
    ...fields,
  });

beforeEach(() => {
  Linking.openURL.mockResolvedValue(true);
  Object.assign(server.answers, {
    'GET /me/pass': {pass: null, passes: [], bookings: []},
    'GET /branches/:id/products': [PRODUCT],
    'POST /orders': mobileOrder(),
    'GET /orders/:id': mobileOrder(),
  });
});

async function payByMobile() {
  await launchSignedIn();
  await tap('Купить');
  await tap(/Восемь тренировок/);
  expect(screen.getByText('2 апреля')).toBeOnTheScreen();
  await tap('Оплатить через Kaspi');
}

function markPaid() {
  server.answers['GET /orders/:id'] = mobileOrder({
    status: 'paid',
    paymentUrl: null,
    passId: 'pass',
  });
  server.answers['GET /me/orders'] = [];
  server.answers['GET /me/pass'] = {
    pass: pass(),
    passes: [pass()],
    bookings: [],
  };
}

test('opens the link, and asks every three seconds until the pass is there', async () => {
  await payByMobile();
  expect(Linking.openURL).toHaveBeenCalledWith('https://pay.invalid/1');
  await advanceClock(PULSE_INTERVAL);
  const polls = () => server.sent('GET /orders/:id').length;
  const before = polls();
  await advanceClock(9000);
  expect(polls() - before).toBe(3);

  markPaid();
  await advanceClock(3000);
  expect(screen.getByText('Абонемент активен')).toBeOnTheScreen();
  expect(screen.getByText('8 занятий')).toBeOnTheScreen();
});

test('the return from the Kaspi app shows the pass at once, and nothing is asked while away', async () => {
  await payByMobile();
  await moveApp('background');
  const asked = server.calls.length;
  markPaid();
  await advanceClock(60_000);
  expect(server.calls).toHaveLength(asked);
  await moveApp('active');
  expect(screen.getByText('Абонемент активен')).toBeOnTheScreen();
  expect(screen.getByText('8 занятий')).toBeOnTheScreen();
  expect(server.sent('POST /orders')).toHaveLength(1);
});

test('a return without paying, or a phone that opens nothing, is offered the same link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await payByMobile();
  await moveApp('background');
  await moveApp('active');
  await tap('Открыть оплату');
  expect(Linking.openURL.mock.calls).toEqual(
    Array(2).fill(['https://pay.invalid/1']),
  );
  expect(server.sent('POST /orders')).toHaveLength(1);
});

test("an expired order's screen does not deny the payment, and shows the pass that comes late", async () => {
  await payByMobile();
  server.answers['GET /orders/:id'] = mobileOrder({
    status: 'expired',
    paymentUrl: null,
  });
  await advanceClock(3000);
  expect(
    screen.getByText(/Если деньги списаны, не платите снова/),
  ).toBeOnTheScreen();
  markPaid();
  await advanceClock(3000);
  expect(screen.getByText('8 занятий')).toBeOnTheScreen();
});

test('an order that was paid another way offers no second try', async () => {
  await payByMobile();
  server.answers['GET /orders/:id'] = mobileOrder({
    status: 'cancelled',
    paymentUrl: null,
    supersededBy: 'cash',
  });
  await advanceClock(3000);
  expect(screen.getByText('Покупка уже оплачена')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Попробовать снова'})).toBeNull();
});

test.each([
  ['20 дней', {endsAt: '2030-03-23'}],
  ['1 день', {endsAt: '2030-03-04'}],
  ['30 дней', {endsAt: '2030-12-31'}],
  [undefined, {branchId: 'turksib'}],
  [undefined, {sessionsLeft: 0, status: 'used_up'}],
])('Buy states an overlap of %s with the pass %j', async (days, held) => {
  server.answers['GET /me/pass'] = {
    pass: null,
    passes: [pass(held)],
    bookings: [],
  };
  await launchSignedIn();
  await tap(/^Купить/);
  await tap(/8 занятий · 30 дней/);
  expect(
    screen
      .queryByText(/идти одновременно/)
      ?.props.children.match(/\d+ д\S+/)[0],
  ).toBe(days);
});

test('after a restart Home goes on following the order', async () => {
  server.answers['GET /me/orders'] = [mobileOrder()];
  await launchSignedIn();
  expect(screen.getByText('Ждём оплату через Kaspi')).toBeOnTheScreen();
  markPaid();
  await advanceClock(PULSE_INTERVAL);
  expect(screen.getByText('8')).toBeOnTheScreen();
  expect(screen.queryByText('Ждём оплату через Kaspi')).toBeNull();
});

test('a dead link is not offered again: Try again makes a new order', async () => {
  await payByMobile();
  server.answers['GET /orders/:id'] = mobileOrder({paymentUrl: null});
  await advanceClock(3000);
  expect(screen.queryByRole('button', {name: 'Открыть оплату'})).toBeNull();
  expect(screen.getByText(/не платите снова/)).toBeOnTheScreen();
  server.answers['POST /orders'] = mobileOrder({
    id: 'second',
    paymentUrl: 'https://pay.invalid/2',
  });
  await tap('Попробовать снова');
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://pay.invalid/2');
  expect(server.sent('POST /orders').at(-1).body.retryOf).toBe('order');
});

test('a provider that is down gives a clear error, not Offline', async () => {
  server.answers['POST /orders'] = refuse('payment_down');
  await payByMobile();
  expect(screen.getByText(/Kaspi сейчас не отвечает/)).toBeOnTheScreen();
  expect(screen.queryByText(/Нет связи|не списаны/)).toBeNull();
});
