import {screen} from '@testing-library/react-native';
import {phone} from '../../testing/native/phone';
import {usualAnswers} from '../../testing/records/answers';
import {NOW} from '../../testing/records/now';
import {pass as passRecord} from '../../testing/records/passes';
import {user} from '../../testing/records/users';
import {refuse, server} from '../../testing/standIn';
import {
  advanceClock,
  button,
  everythingStored,
  launchSignedIn,
  moveApp,
  relaunch,
  tap,
  type,
} from '../../testing/wholeApp';

test('with no signal, even across two restarts, Home shows the stored pass and disables Check in', async () => {
  await launchSignedIn();
  await advanceClock(2000);
  server.reachable = false;
  await relaunch();
  await relaunch();
  expect(screen.getByText(/Нет связи. Показаны сохранённые/)).toBeOnTheScreen();
  expect(screen.getByText('8')).toBeOnTheScreen();
  expect(button('Отметиться')).toBeDisabled();
  expect(button('Купить')).toBeDisabled();
  expect(screen.getByText(/Без связи отметиться нельзя/)).toBeOnTheScreen();

  server.reachable = true;
  const five = passRecord({sessionsLeft: 5});
  server.answers['GET /me/pass'] = {pass: five, passes: [five], bookings: []};
  await advanceClock(3000);
  expect(button('Отметиться')).toBeEnabled();
  expect(screen.getByText('5')).toBeOnTheScreen();
});

test.each([
  ['a reply', () => usualAnswers()['GET /me/pass']],
  ['a 401', () => refuse('signed_out')],
])(
  'A signs out mid-request and B signs in: %s for A changes nothing',
  async (_, lateAnswer) => {
    const reminder = {
      id: 'r',
      title: 'Для Әлии',
      body: '',
      type: 'reminder',
      sentAt: new Date(NOW + 3_600_000).toISOString(),
      until: new Date(NOW + 10_800_000).toISOString(),
      read: false,
    };
    server.answers['GET /me/notifications'] = {
      items: [],
      reminders: [reminder],
    };
    phone.permissions.set('notifications', 'granted');
    await launchSignedIn();
    await advanceClock(5000);
    expect(await everythingStored()).toMatch(/Сынақ/);

    let answerA;
    server.answers['GET /me/pass'] = () =>
      new Promise(resolve => (answerA = resolve));
    await moveApp('background');
    await moveApp('active');
    await tap('Профиль');
    await tap('Выйти');
    await advanceClock(2000);
    expect(phone.keychain.entries.size).toBe(0);
    expect(await everythingStored()).not.toMatch(/account:/);
    expect(server.sent('POST /auth/sign-out')[0].token).toBe(
      'Bearer token-aliya',
    );

    const b = user({
      id: 'b',
      firstName: 'Бекзат',
      lastName: 'Үлгі',
      phone: '+77010000002',
    });
    Object.assign(server.answers, usualAnswers(), {
      'GET /me': b,
      'GET /me/pass': {pass: null, passes: [], bookings: []},
      'POST /auth/verify': {
        token: 'token-b',
        isNew: false,
        roles: ['member'],
        user: b,
      },
    });
    await type('Номер телефона', b.phone);
    await tap('Получить код');
    await type('Код из SMS', '123456');
    answerA(lateAnswer());
    await advanceClock(2000);
    expect(
      screen.getByText('Купите абонемент, чтобы начать'),
    ).toBeOnTheScreen();
    expect(await everythingStored()).toMatch(/Бекзат/);
    expect(await everythingStored()).not.toMatch(/Әли|Сынақ|aliya|Восемь/);
  },
);
