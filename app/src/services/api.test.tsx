import {act, screen} from '@testing-library/react-native';
import {usualAnswers} from '../../testing/records/answers';
import {
  CUT,
  LOGIN_PAGE,
  SILENCE,
  bareError,
  refuse,
  server,
} from '../../testing/standIn';
import {
  advanceClock,
  button,
  launchSignedIn,
  moveApp,
} from '../../testing/wholeApp';
import {useConnection} from '../store/connection';
import {useSignIn} from '../store/signIn';
import {callClub} from './api';
import {aheadOfReads} from './reads';

const banner = () => screen.queryByText(/Нет связи. Показаны сохранённые/);

function answerAllWith(answer) {
  Object.keys(server.answers).forEach(
    endpoint => (server.answers[endpoint] = answer),
  );
}

function countOfflineSpells() {
  const spells = jest.fn();
  const stop = useConnection.subscribe(({offline}) => offline && spells());
  return () => {
    stop();
    return spells.mock.calls.length;
  };
}

const LOSSES = [
  ['a bare 502', bareError(502), 0],
  ['a cut', CUT, 0],
  ['a Wi-Fi login page', LOGIN_PAGE, 0],
  ['silence', SILENCE, 10_000],
];

test.each(LOSSES)('%s on one read never shuts the door', async (_, loss) => {
  server.answers['GET /me/next-training'] = loss;
  const spells = countOfflineSpells();
  await launchSignedIn();
  await advanceClock(40_000);
  expect(spells()).toBe(0);
  expect(button('Отметиться')).toBeEnabled();
});

test.each(LOSSES)(
  '%s on an idle app’s pulse is not Offline',
  async (_, loss) => {
    await launchSignedIn();
    server.answers['GET /me/pulse'] = loss;
    const spells = countOfflineSpells();
    await advanceClock(40_000);
    expect(spells()).toBe(0);
  },
);

test('the one read that fails says so steadily, and recovers by itself', async () => {
  server.answers['GET /me/pass'] = bareError(502);
  await launchSignedIn();
  expect(screen.getByText('Не удалось загрузить')).toBeOnTheScreen();
  server.answers['GET /me/pass'] = SILENCE;
  await advanceClock(4000);
  expect(screen.getByText('Не удалось загрузить')).toBeOnTheScreen();
  expect(button('Отметиться')).toBeEnabled();

  server.answers['GET /me/pass'] = usualAnswers()['GET /me/pass'];
  await advanceClock(13_000);
  expect(screen.getByText('8')).toBeOnTheScreen();
});

test.each(LOSSES)(
  '%s on every call is Offline, until the server is back',
  async (_, loss, wait) => {
    await launchSignedIn();
    await moveApp('background');
    await advanceClock(5000);
    answerAllWith(loss);
    await moveApp('active');
    await advanceClock(wait);
    expect(banner()).toBeOnTheScreen();
    expect(button('Отметиться')).toBeDisabled();
    expect(screen.getByText('8')).toBeOnTheScreen();

    Object.assign(server.answers, usualAnswers());
    await advanceClock(3000);
    expect(banner()).toBeNull();
    const spells = countOfflineSpells();
    await advanceClock(20_000);
    expect(spells()).toBe(0);
  },
);

test('a lost copy of a check-in is not Offline', async () => {
  await launchSignedIn();
  const spells = countOfflineSpells();
  const body = {branchId: 'medeu', secret: 'secret'};
  await act(() =>
    aheadOfReads(async () => {
      server.reachable = false;
      await callClub('POST /checkins', {body}).catch(() => {});
      await jest.advanceTimersByTimeAsync(2000);
      server.reachable = true;
      await callClub('POST /checkins', {body});
    }),
  );
  await advanceClock();
  expect(spells()).toBe(0);
});

test.each([
  ['ends the sign-in', {}, null],
  [
    'with a wait, as after a jump of its clock, does not',
    {retryAfterSec: 60},
    'token-aliya',
  ],
])('the server’s 401 %s', async (_, details, token) => {
  await launchSignedIn();
  server.answers['GET /me/pulse'] = refuse('signed_out', details);
  await advanceClock(6000);
  expect(useSignIn.getState().token).toBe(token);
});
