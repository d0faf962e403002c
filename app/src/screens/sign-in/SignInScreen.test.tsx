import {act, fireEvent, screen} from '@testing-library/react-native';
import {phone} from '../../../testing/native/phone';
import {user} from '../../../testing/records/users';
import {CUT, refuse, server} from '../../../testing/standIn';
import {
  advanceClock,
  button,
  launch,
  relaunch,
  tap,
  type,
} from '../../../testing/wholeApp';

async function askForCode(number = '8 (701) 000-00-01') {
  await launch();
  await type('Номер телефона', number);
  await tap('Получить код');
}

test.each(['123456', '123 456'])(
  'autofill of "%s" submits once, and the token goes to the keychain',
  async code => {
    await askForCode();
    const input = screen.getByLabelText('Код из SMS');
    await act(async () => {
      fireEvent.changeText(input, code);
      fireEvent.changeText(input, code);
    });
    await advanceClock();
    expect(server.sent('POST /auth/verify').map(call => call.body)).toEqual([
      {phone: '+77010000001', code: '123456'},
    ]);
    expect(
      [...phone.keychain.entries.values()].map(entry => entry.password),
    ).toEqual(['token-aliya']);
    expect(server.sent('GET /me/pass')[0].token).toBe('Bearer token-aliya');
    expect(button('Отметиться')).toBeEnabled();
  },
);

test.each([
  ['+7 916 123 45 67', /Нужен казахстанский номер: /],
  ['701 123', /Введите номер полностью/],
])('%s gets a message and is kept', async (number, message) => {
  await askForCode(number);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(number)).toBeOnTheScreen();
  expect(server.sent('POST /auth/code')).toEqual([]);
});

test('a code that is already on its way leads to the code field, with the wait', async () => {
  server.answers['POST /auth/code'] = refuse('resend_too_soon', {
    retryAfterSec: 40,
  });
  await askForCode();
  expect(button('Новый код — через 40 с')).toBeDisabled();
  await advanceClock(40_000);
  expect(button('Отправить код ещё раз')).toBeEnabled();
});

test('wrong codes count down, and the lock says how long it lasts', async () => {
  await askForCode();
  server.answers['POST /auth/verify'] = refuse('code_wrong', {triesLeft: 1});
  await type('Код из SMS', '111111');
  expect(
    screen.getByText('Неверный код. Осталась 1 попытка.'),
  ).toBeOnTheScreen();
  server.answers['POST /auth/verify'] = refuse('code_wrong', {
    triesLeft: 0,
    retryAfterSec: 900,
  });
  await type('Код из SMS', '222222');
  expect(screen.getByText(/Повторите через 15 мин/)).toBeOnTheScreen();
  server.answers['POST /auth/verify'] = refuse('locked_out', {
    retryAfterSec: 600,
  });
  await type('Код из SMS', '333333');
  expect(screen.getByText(/Повторите через 10 мин/)).toBeOnTheScreen();
});

test("a gateway's 502 is its own message, not Offline", async () => {
  server.answers['POST /auth/code'] = refuse('sms_down');
  await askForCode();
  expect(screen.getByText(/Не удалось отправить SMS/)).toBeOnTheScreen();
  expect(screen.queryByText(/Нет связи/)).toBeNull();
});

test('the language is chosen here, reaches the SMS and outlives a restart', async () => {
  await launch();
  await tap('Қазақша', 'radio');
  await relaunch();
  await type('Телефон нөмірі', '7010000001');
  await tap('Код алу');
  expect(server.sent('POST /auth/code')[0].body.language).toBe('kk');
});

test('an unfinished profile resumes at the next launch', async () => {
  const newcomer = user({
    firstName: '',
    lastName: '',
    birthDate: null,
    consentAt: null,
    homeBranchId: null,
  });
  server.answers['GET /me'] = newcomer;
  server.answers['POST /auth/verify'] = {
    token: 'new',
    isNew: true,
    roles: ['member'],
    user: newcomer,
  };
  await askForCode();
  await type('Код из SMS', '123456');
  await relaunch();
  expect(screen.getByText(/Клуб хранит ваш телефон/)).toBeOnTheScreen();
});

test('a code known to be wrong spends no second try, and one that got no answer can be sent again', async () => {
  await askForCode();
  server.answers['POST /auth/verify'] = refuse('code_wrong', {triesLeft: 4});
  await type('Код из SMS', '111111');
  await tap('Войти');
  await type('Код из SMS', '11111');
  await type('Код из SMS', '111 111');
  expect(server.sent('POST /auth/verify')).toHaveLength(1);
  expect(screen.getByText(/Осталось 4 попытки/)).toBeOnTheScreen();

  server.answers['POST /auth/verify'] = CUT;
  await type('Код из SMS', '222222');
  await tap('Войти');
  expect(server.sent('POST /auth/verify')).toHaveLength(3);
});

test('a resend clears the old digits and the old error', async () => {
  await askForCode();
  server.answers['POST /auth/verify'] = refuse('code_wrong', {triesLeft: 4});
  await type('Код из SMS', '111111');
  await advanceClock(60_000);
  await tap('Отправить код ещё раз');
  expect(screen.getByLabelText('Код из SMS')).toHaveDisplayValue('');
  expect(screen.queryByText(/Неверный код/)).toBeNull();
});

test('just after a sign-in, it does not say that a code was sent', async () => {
  server.answers['POST /auth/code'] = refuse('code_just_used', {
    retryAfterSec: 40,
  });
  await askForCode();
  expect(
    screen.getByText(/Прошлый код уже использован.*40 с/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Мы отправили код/)).toBeNull();
});

test('when the gateway never answered, the code can still be entered or asked for again', async () => {
  server.answers['POST /auth/code'] = refuse('sms_unanswered');
  await askForCode();
  expect(screen.getByText(/может задержаться/)).toBeOnTheScreen();
  expect(screen.queryByText(/Мы отправили код/)).toBeNull();
  expect(button('Отправить код ещё раз')).toBeEnabled();
  await type('Код из SMS', '123456');
  expect(button('Отметиться')).toBeEnabled();
});
