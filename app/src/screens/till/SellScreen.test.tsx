import {fireEvent, screen} from '@testing-library/react-native';
import {pass, terms} from '../../../testing/records/passes';
import {user} from '../../../testing/records/users';
import {refuse, server} from '../../../testing/standIn';
import {
  advanceClock,
  launchSignedIn,
  tap,
  type,
} from '../../../testing/wholeApp';

const SELL = 'POST /branches/:id/passes';
const PRODUCT = {
  ...terms,
  id: 'eight',
  branchId: 'medeu',
  validDays: 30,
  priceKzt: 24_000,
  active: true,
};

beforeEach(async () => {
  Object.assign(server.answers, {
    'GET /me': user({
      roles: ['member', 'branch_admin'],
      staffBranchIds: ['medeu'],
    }),
    'GET /branches/:id/door': {visits: [], refusals: [], open: []},
    'GET /branches/:id/orders': [],
    'GET /branches/:id/refunds': [],
    'GET /branches/:id/members': [],
    'GET /branches/:id/catalog': {products: [PRODUCT], groups: []},
    [SELL]: {
      userId: 'serik',
      memberName: 'Серік',
      phone: '+77025550001',
      amountKzt: 24_000,
      pass: pass(),
    },
  });
  await launchSignedIn();
  await tap('Касса', 'tab');
  await tap('Продать');
  await type('Номер телефона', '8 702 555 00 01');
  await type('Имя', 'Серік');
});

test('terms typed for a paper pass are dropped with its switch', async () => {
  await tap(/Бумажный абонемент/, 'switch');
  await type('Осталось занятий', 'пять');
  await tap(/Бумажный абонемент/, 'switch');
  await tap(/Принять 24/);
  expect(server.sent(SELL).map(({body}) => body)).toEqual([
    {
      phone: '+77025550001',
      firstName: 'Серік',
      lastName: '',
      productId: 'eight',
      note: '',
      attemptId: expect.any(String),
    },
  ]);
});

test("the keyboard's Done issues no pass before the last day is reached", async () => {
  await tap(/Бумажный абонемент/, 'switch');
  const done = async label => {
    fireEvent(screen.getByLabelText(label), 'submitEditing');
    await advanceClock();
    return server.sent(SELL).length;
  };
  expect([
    await done('Имя'),
    await done('Осталось занятий'),
    await done('Последний день'),
  ]).toEqual([0, 0, 1]);
});

test('a refused sale says why and keeps what was typed', async () => {
  server.answers[SELL] = refuse('trial_used');
  await tap(/Принять 24/);
  expect(screen.getByText(/уже покупалось/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Имя')).toHaveDisplayValue('Серік');
});
