import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {expectTexts, verdictFor} from '../../../testing/atTheDoor';
import {ALATAU, MEDEU} from '../../../testing/records/branches';
import {order} from '../../../testing/records/orders';
import {admission, pass} from '../../../testing/records/passes';
import {refuse, server} from '../../../testing/standIn';
import {
  advanceClock,
  button,
  everythingStored,
  tap,
} from '../../../testing/wholeApp';

const branch = MEDEU;

test('success shows what the desk needs, is announced, and ticks on the server clock', async () => {
  server.clockAhead = 60_000;
  const training = {
    kind: 'group',
    id: 'g',
    branchId: 'medeu',
    branchName: 'Медеу',
    coachName: 'Ерлан',
    startsAt: '2030-03-04T14:30:00.000Z',
    durationMin: 90,
    audience: 'women',
    status: null,
  };
  await verdictFor(admission({}, {training}));
  expectTexts(
    'Проходите!',
    'Әлия Сынақ',
    'Медеу',
    '4 марта, 19:00',
    '7',
    'занятий осталось',
    '30 марта',
    'Женская группа',
    '19:30 · Ерлан',
    '19:01:00',
  );
  expect(screen.queryByRole('button', {name: /Купить/})).toBeNull();
  expect(
    JSON.stringify([
      AccessibilityInfo.announceForAccessibility.mock.calls,
      AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
    ]),
  ).toMatch(/Проходите!.*Әлия Сынақ.*7 занятий/);
  await advanceClock(2000);
  expectTexts('19:01:02');
});

test.each([
  ['the last session', {sessionsLeft: 0, status: 'used_up'}, true],
  ['an end in three days', {endsAt: '2030-03-07'}, true],
  ['an end in four days', {endsAt: '2030-03-08'}, false],
  ['an unlimited pass', {sessionsLeft: null, sessions: null}, false],
])('offers Buy, or not, with %s', async (_, fields, offered) => {
  await verdictFor(admission(fields));
  expect(
    screen.queryAllByRole('button', {name: 'Купить новый абонемент'}),
  ).toHaveLength(Number(offered));
});

test('Home and History are current though the signal dies right after the verdict', async () => {
  await verdictFor(() => {
    server.reachable = false;
    return admission();
  });
  await tap('Готово');
  expectTexts('7');
  await tap('История', 'tab');
  expectTexts('Код зала', '19:00');
  await advanceClock(2000);
  expect(await everythingStored()).toContain('"visit');
  expect(await everythingStored()).not.toContain('gym-secret');
});

const noPass = (detail, facts = {}) =>
  refuse('no_valid_pass', {
    branch,
    detail,
    order: null,
    pass: null,
    booking: null,
    ...facts,
  });

test.each([
  [
    'code_invalid',
    refuse('code_invalid'),
    ['Этот код больше не действует'],
    'Сканировать ещё раз',
  ],
  [
    'already_checked_in',
    refuse('already_checked_in', admission()),
    ['Вы уже отметились', /Проходите. Отметка сделана в 19:00/, '7'],
    'Готово',
  ],
  [
    'wrong_branch',
    refuse('wrong_branch', {branch, passBranch: ALATAU}),
    ['Ваш абонемент — для зала «Алатау»'],
    'Маршрут до зала «Алатау»',
  ],
  [
    'no pass',
    noPass('none'),
    ['Нет действующего абонемента', /Купите абонемент или разовое/],
    'Купить абонемент',
  ],
  [
    'used up',
    noPass('used_up', {pass: pass({sessionsLeft: 0, status: 'used_up'})}),
    [/Все занятия по абонементу использованы/],
    'Купить абонемент',
  ],
  [
    'expired',
    noPass('expired', {
      pass: pass({endsAt: '2030-03-03', status: 'expired'}),
    }),
    [/последний день — 3 марта/],
    'Купить абонемент',
  ],
  [
    'unpaid cash',
    noPass('awaiting_payment', {order: order()}),
    ['482913', /24\s000\s₸/],
    'Открыть заказ',
  ],
  [
    'unpaid mobile',
    noPass('awaiting_payment', {
      order: order({
        method: 'mobile',
        status: 'awaiting_mobile',
        deskCode: null,
      }),
    }),
    [/Kaspi ещё не подтверждена/],
    'Открыть заказ',
  ],
  [
    'closed',
    refuse('branch_closed', {branch, opensAt: '2030-03-05T01:30:00.000Z'}),
    ['Зал закрыт', /завтра с 06:30/],
    'Часы работы',
  ],
  [
    'closed for good',
    refuse('branch_closed', {branch, opensAt: null}),
    [/Зал пока не работает/],
    'Часы работы',
  ],
])(
  'the refusal "%s" has its words, facts and next step',
  async (_, refusal, texts, nextStep) => {
    server.answers['GET /me/pass'] = {pass: null, passes: [], bookings: []};
    server.answers['GET /orders/:id'] = order();
    await verdictFor(refusal);
    expectTexts(...texts);
    expect(button(nextStep)).toBeEnabled();
  },
);

test('a code that the server cannot take as text is an invalid code, not a field to fill in', async () => {
  await verdictFor(
    refuse('invalid_input', {field: 'secret', problem: 'invalid'}),
  );
  expectTexts('Этот код больше не действует');
});

test('429 says how long to wait, then lets the same attempt go again', async () => {
  await verdictFor(refuse('rate_limited', {retryAfterSec: 30}));
  expect(button('Повторить через 30 с')).toBeDisabled();
  await advanceClock(30_000);
  await tap('Повторить');
  const [first, second] = server.sent('POST /checkins');
  expect(second.body.attemptId).toBe(first.body.attemptId);
});

test('401 leads to sign-in, and says why', async () => {
  await verdictFor(refuse('signed_out'));
  expectTexts('Сеанс закончился. Войдите снова.');
  expect(button('Получить код')).toBeOnTheScreen();
});
