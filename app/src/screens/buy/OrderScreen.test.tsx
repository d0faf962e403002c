import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {order} from '../../../testing/records/orders';
import {pass} from '../../../testing/records/passes';
import {refuse, server} from '../../../testing/standIn';
import {advanceClock, launchSignedIn, tap} from '../../../testing/wholeApp';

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
    'GET /me/pass': {pass: null, passes: []},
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
  server.answers['GET /me/pass'] = {pass: pass(), passes: [pass()]};
}

test('opens the link, asks every three seconds, and stops once paid', async () => {
  await payByMobile();
  expect(Linking.openURL).toHaveBeenCalledWith('https://pay.invalid/1');
  const polls = () => server.sent('GET /orders/:id').length;
  const before = polls();
  await advanceClock(9000);
  expect(polls() - before).toBe(3);

  markPaid();
  await advanceClock(3000);
  expect(screen.getByText('Абонемент активен')).toBeOnTheScreen();
  expect(screen.getByText('8 занятий')).toBeOnTheScreen();
  const settled = polls();
  await advanceClock(60_000);
  expect(polls()).toBe(settled);
});

test('after a restart Home goes on following the order', async () => {
  server.answers['GET /me/orders'] = [mobileOrder()];
  await launchSignedIn();
  expect(screen.getByText('Ждём оплату через Kaspi')).toBeOnTheScreen();
  markPaid();
  await advanceClock(3000);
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
});

test('a provider that is down gives a clear error, not Offline', async () => {
  server.answers['POST /orders'] = refuse('payment_down');
  await payByMobile();
  expect(screen.getByText(/Kaspi сейчас не отвечает/)).toBeOnTheScreen();
  expect(screen.queryByText(/Нет связи/)).toBeNull();
});
