import {HOUR, MINUTE} from '@boxing-club/contract/club-time';
import {screen} from '@testing-library/react-native';
import {phone} from '../../../testing/native/phone';
import {
  BRANCH_CODE,
  expectNoTexts,
  expectTexts,
  inTurn,
  skipTime,
  verdictFor,
} from '../../../testing/atTheDoor';
import {admission} from '../../../testing/records/passes';
import {
  CUT,
  SILENCE,
  bareError,
  refuse,
  server,
} from '../../../testing/standIn';
import {
  advanceClock,
  button,
  everythingStored,
  launchSignedIn,
  relaunch,
  scan,
  tap,
} from '../../../testing/wholeApp';

const copies = () => server.sent('POST /checkins').map(call => call.body);
const wasRecorded = () => {
  server.answers['GET /attempts/:id'] = {admission: admission(), undone: false};
};

/** Every copy is lost, and then the signal goes altogether. */
async function unknownResult() {
  await verdictFor(SILENCE);
  await advanceClock(9000);
  server.reachable = false;
  await advanceClock(1000);
  expectTexts('Результат неизвестен');
}

test.each([
  ['a cut', CUT, 0],
  ['a bare 502', bareError(502), 0],
  ['silence', SILENCE, 1500],
])(
  'after %s the same attempt goes again, with no tap',
  async (_, loss, wait) => {
    await verdictFor(inTurn(loss, admission()));
    await advanceClock(wait);
    expectTexts('Проходите!');
    await advanceClock(10_000);
    expect(copies()).toEqual([copies()[0], copies()[0]]);
  },
);

test('the scanner and the verdict send no read of their own ahead of the scan', async () => {
  phone.permissions.set('camera', 'granted');
  server.answers['POST /checkins'] = admission();
  await launchSignedIn();
  // Long enough for Home's reads to grow stale.
  await advanceClock(2500);
  server.calls = [];
  await tap('Отметиться');
  expect(server.calls.map(call => call.endpoint)).toEqual([]);
  await scan(BRANCH_CODE);
  expectTexts('Проходите!');
  // With all else that is read again once the verdict is drawn.
  expect(server.sent('GET /branches')).toHaveLength(1);
});

test('a slow first answer wins over the copies sent since, which are given up', async () => {
  await verdictFor(() =>
    copies().length > 1
      ? SILENCE
      : new Promise(resolve => setTimeout(resolve, 3500, admission())),
  );
  await advanceClock(1900);
  expectTexts('Проверяем…');
  await advanceClock(100);
  expectTexts(/Слабый сигнал/);
  await advanceClock(1500);
  expectTexts('Проходите!');
  expect(
    server.sent('POST /checkins').map(call => call.signal.aborted),
  ).toEqual([true, true, true]);
});

test('resends stop after ten seconds, and Retry repeats the same attempt', async () => {
  await unknownResult();
  await advanceClock(MINUTE);
  expect(copies()).toHaveLength(5);
  server.reachable = true;
  server.answers['POST /checkins'] = admission();
  await tap('Повторить');
  expectTexts('Проходите!');
  expect(copies()[5]).toEqual(copies()[0]);
});

test('an unknown result settles itself by a look-up when the signal returns', async () => {
  await unknownResult();
  wasRecorded();
  server.reachable = true;
  await advanceClock(6000);
  expectTexts('Проходите!');
  expect(copies()).toHaveLength(5);
  expect(server.sent('GET /attempts/:id')[0].id).toBe(copies()[0].attemptId);
  await tap('Готово');
  expectNoTexts('Вы отметились');
});

test('finding nothing counts only once no copy can be on its way', async () => {
  await verdictFor(SILENCE);
  await advanceClock(13_000);
  expectTexts('Результат неизвестен');
  await advanceClock(6000);
  expectTexts('Отметка не прошла');
  expect(button('Повторить')).toBeEnabled();
  await advanceClock(2 * MINUTE);
  expect(screen.queryByRole('button', {name: 'Повторить'})).toBeNull();
  expect(button('Сканировать ещё раз')).toBeEnabled();
});

test('Retry three hours later only looks up, and so cannot charge', async () => {
  await unknownResult();
  await skipTime(3 * HOUR);
  server.reachable = true;
  server.answers['POST /checkins'] = admission();
  await tap('Повторить');
  expectTexts('Отметка не прошла');
  expect(copies()).toHaveLength(5);
});

test("Retry next day does not show yesterday's check-in as a fresh one", async () => {
  await unknownResult();
  await skipTime(20 * HOUR);
  server.reachable = true;
  wasRecorded();
  await tap('Повторить');
  expectTexts('Отметка была сделана', '20 ч');
  expectNoTexts('Проходите!');
});

test('Retry of an attempt that the desk has undone says so', async () => {
  await unknownResult();
  server.reachable = true;
  server.answers['POST /checkins'] = refuse('attempt_undone');
  await tap('Повторить');
  expectTexts('Отметка отменена');
});

test('leaving stops the resends, and Home tells the outcome until it is dismissed', async () => {
  await verdictFor(SILENCE);
  await tap('Назад');
  expectTexts('Результат отметки пока неизвестен');
  wasRecorded();
  await advanceClock(10_000);
  expect(copies()).toHaveLength(1);
  expectTexts('Вы отметились', 'Медеу · 4 марта, 19:00');

  const lookUps = server.sent('GET /attempts/:id').length;
  await advanceClock(MINUTE);
  expect(server.sent('GET /attempts/:id')).toHaveLength(lookUps);
  await tap('Закрыть');
  await relaunch();
  expectNoTexts('Вы отметились');
});

test('an app killed on an unknown result finds it at the next start, with no secret stored', async () => {
  await unknownResult();
  expect(await everythingStored()).not.toContain('gym-secret');
  server.reachable = true;
  await relaunch();
  await advanceClock(6000);
  expectTexts('Отметка не прошла');
  expect(copies()).toHaveLength(5);
});
