import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, Linking} from 'react-native';
import {ALATAU, MEDEU} from '../../../testing/records/branches';
import {order} from '../../../testing/records/orders';
import {admission, pass} from '../../../testing/records/passes';
import {SILENCE, bareError, refuse, server} from '../../../testing/standIn';
import {
  advanceClock,
  button,
  everythingStored,
  openScanner,
  scan,
  tap,
} from '../../../testing/wholeApp';

const BRANCH_CODE = 'chk1|medeu|gym-secret';
const branch = {id: MEDEU.id, name: MEDEU.name};

async function verdictFor(answer) {
  server.answers['POST /checkins'] = answer;
  await openScanner();
  await scan(BRANCH_CODE);
}

const expectTexts = (...texts) =>
  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());

test('success shows what the desk needs, is announced, and ticks on the server clock', async () => {
  server.clockAhead = 3_600_000;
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
    '20:00:00',
  );
  expect(screen.queryByRole('button', {name: /Купить/})).toBeNull();
  expect(
    JSON.stringify([
      AccessibilityInfo.announceForAccessibility.mock.calls,
      AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
    ]),
  ).toMatch(/Проходите!.*Әлия Сынақ.*7 занятий/);
  await advanceClock(2000);
  expectTexts('20:00:02');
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

test.each(['https://example.com', 'chk1|medeu', 'chk1||secret', 'chk1|a|b|c'])(
  '%s is not a club code: nothing is sent or opened',
  async text => {
    await openScanner();
    await scan(text);
    expectTexts('Это не код клуба');
    expect(server.sent('POST /checkins')).toEqual([]);
    expect(Linking.openURL).not.toHaveBeenCalled();
    await tap('Сканировать ещё раз');
    await scan(` ${BRANCH_CODE}\n`);
    expectTexts('Проходите!');
  },
);

const noPass = (detail, facts = {}) =>
  refuse('no_valid_pass', {branch, detail, order: null, pass: null, ...facts});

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
    await verdictFor(refusal);
    expectTexts(...texts);
    expect(button(nextStep)).toBeEnabled();
  },
);

test.each([
  ['no answer in ten seconds', SILENCE, 10_000],
  ['a bare 502', bareError(502), 0],
])(
  '%s is an unknown result, and Retry repeats the same attempt',
  async (_, answer, wait) => {
    await verdictFor(answer);
    server.answers['GET /health'] = bareError(502);
    await advanceClock(wait);
    expectTexts('Результат неизвестен');
    server.answers['POST /checkins'] = admission();
    await tap('Повторить');
    expectTexts('Проходите!');
    const [first, second] = server.sent('POST /checkins');
    expect(second.body).toEqual(first.body);
  },
);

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
