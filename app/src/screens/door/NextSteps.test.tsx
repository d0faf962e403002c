import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  heldBooking,
  BRANCH_CODE,
  expectNoTexts,
  expectTexts,
  verdictFor,
} from '../../../testing/atTheDoor';
import {ALATAU, MEDEU, SHUT} from '../../../testing/records/branches';
import {order} from '../../../testing/records/orders';
import {admission, pass} from '../../../testing/records/passes';
import {refuse, server} from '../../../testing/standIn';
import {advanceClock, button, scan, tap} from '../../../testing/wholeApp';

const noPass = facts =>
  refuse('no_valid_pass', {
    branch: MEDEU,
    detail: 'none',
    order: null,
    pass: null,
    booking: null,
    ...facts,
  });
const holds = (...passes) => {
  server.answers['GET /me/pass'] = {pass: null, passes, bookings: []};
};
const offered = () =>
  screen.getAllByRole('button').map(each => each.props.accessibilityLabel);

async function unpaidOrder() {
  server.answers['GET /orders/:id'] = order();
  await verdictFor(noPass({detail: 'awaiting_payment', order: order()}));
  await advanceClock(6000);
  expectTexts(/Заказ ещё не оплачен/);
}

beforeEach(() => holds());

test.each([
  [
    'a pass for it',
    refuse('wrong_branch', {branch: MEDEU, passBranch: SHUT}),
    ['Купить в этом зале'],
  ],
  [
    'a scan there with a pass elsewhere',
    refuse('wrong_branch', {branch: SHUT, passBranch: ALATAU}),
    ['Маршрут до зала «Алатау»'],
  ],
  [
    'a scan there with no pass',
    noPass({branch: SHUT}),
    ['Сканировать ещё раз'],
  ],
  [
    'an order there',
    noPass({branch: SHUT, detail: 'awaiting_payment', order: order()}),
    ['Сканировать ещё раз'],
  ],
  [
    'its closed door',
    refuse('branch_closed', {branch: SHUT, opensAt: null}),
    [],
  ],
])(
  'a gym that is switched off is no way forward: %s',
  async (_, refusal, steps) => {
    server.answers['GET /orders/:id'] = order();
    await verdictFor(refusal);
    expect(offered()).toEqual([...steps, 'На главную']);
    expectNoTexts(/Купите/, /оплатите/);
  },
);

test('a route that cannot be opened says so', async () => {
  await verdictFor(refuse('wrong_branch', {branch: MEDEU, passBranch: ALATAU}));
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await tap('Маршрут до зала «Алатау»');
  expectTexts(/карт/);
});

test("a refusal names tomorrow's booking, which holds the last session", async () => {
  await verdictFor(
    noPass({
      detail: 'used_up',
      booking: heldBooking({startsAt: '2030-03-05T05:00:00.000Z'}),
    }),
  );
  expectTexts(/отложено для записи: завтра, 10:00/);
});

test('an unpaid order follows the payment, and leads back to the scan', async () => {
  await unpaidOrder();
  server.answers['GET /orders/:id'] = order({status: 'paid', passId: 'pass'});
  await advanceClock(6000);
  expectTexts('Абонемент оплачен');
  server.answers['POST /checkins'] = admission();
  await tap('Сканировать ещё раз');
  await scan(BRANCH_CODE);
  expectTexts('Проходите!');
});

test('an order that is cancelled meanwhile loses its desk code', async () => {
  await unpaidOrder();
  server.answers['GET /orders/:id'] = order({status: 'cancelled'});
  await advanceClock(6000);
  expectNoTexts('482913');
  expect(button('Купить абонемент')).toBeEnabled();
});

test('a pass sold at the desk is followed too, but one stored before the refusal is not believed', async () => {
  holds(pass());
  await verdictFor(() => {
    server.answers['GET /me/pass'] = refuse('rate_limited');
    return noPass();
  });
  expectTexts('Нет действующего абонемента');
  holds(pass({id: 'sold'}));
  await advanceClock(10_000);
  expectTexts('Абонемент оплачен');
});
