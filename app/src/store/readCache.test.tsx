import {DAY} from '@boxing-club/contract/club-time';
import {ENDPOINTS} from '@boxing-club/contract/endpoints';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {MEDEU} from '../../testing/records/branches';
import {NOW} from '../../testing/records/now';
import {admission} from '../../testing/records/passes';
import storedByVersion1 from '../../testing/records/storedByVersion1.json';
import {server} from '../../testing/standIn';
import {
  advanceClock,
  button,
  launch,
  launchSignedIn,
  openScanner,
  scan,
  tap,
} from '../../testing/wholeApp';
import {setServerClock} from './serverClock';
import {useSignIn} from './signIn';
import {CACHE_VERSION, upToDate} from './storedFormat';

const KEY = 'account:reads';

/** Kills the app this instant, and starts it with no signal on a phone that shows `phoneTime`. */
async function restartOffline(phoneTime = Date.now()) {
  const stored = await AsyncStorage.getItem(KEY);
  await screen.unmountAsync();
  useSignIn.setState({token: null});
  await AsyncStorage.setItem(KEY, stored);
  jest.setSystemTime(phoneTime);
  setServerClock(phoneTime);
  server.reachable = false;
  await launch();
}

test('closed right on the verdict, the app starts offline with the new balance', async () => {
  await openScanner();
  server.answers['POST /checkins'] = () => {
    server.reachable = false;
    return admission();
  };
  await scan(`chk1|${MEDEU.id}|secret`);
  await restartOffline();
  expect(screen.getByText('7')).toBeOnTheScreen();
});

describe('an offline start with the phone’s date wrong shows what the server last said', () => {
  test.each([40, 400, -40])('moved by %i days since', async days => {
    await launchSignedIn();
    await restartOffline(NOW + days * DAY);
    expect(screen.getByText('8')).toBeOnTheScreen();
    expect(screen.queryByText(/Сегодня/)).toBeNull();

    server.reachable = true;
    server.clockAhead = -days * DAY;
    await advanceClock(3000);
    expect(screen.getByText(/Сегодня: /)).toBeOnTheScreen();
  });

  test('40 days ahead all along', async () => {
    jest.setSystemTime(NOW + 40 * DAY);
    server.clockAhead = -40 * DAY;
    await launchSignedIn();
    await restartOffline(NOW + 41 * DAY);
    expect(screen.getByText('8')).toBeOnTheScreen();
    expect(screen.getByText(/Сегодня: /)).toBeOnTheScreen();
  });
});

test('a pass that has ended overnight is not shown on an offline start', async () => {
  const lastEvening = NOW + 26 * DAY;
  jest.setSystemTime(lastEvening);
  await launchSignedIn();
  expect(screen.getByText('8')).toBeOnTheScreen();
  await restartOffline(lastEvening + DAY / 2);
  expect(screen.queryByText('8')).toBeNull();
});

test.each([
  [
    'before CACHE_VERSION was raised',
    text => text.replace(`"buster":"${CACHE_VERSION}"`, '"buster":"earlier"'),
  ],
  ['cut short', text => text.slice(0, -20)],
])('a copy stored %s is dropped, and the sign-in holds', async (_, spoil) => {
  await launchSignedIn();
  await AsyncStorage.setItem(KEY, spoil(await AsyncStorage.getItem(KEY)));
  await restartOffline();
  expect(screen.queryByText('8')).toBeNull();
  expect(screen.getByText('Не удалось загрузить')).toBeOnTheScreen();

  server.reachable = true;
  await advanceClock(3000);
  expect(screen.getByText('8')).toBeOnTheScreen();
});

describe('what version 1 of the app stored', () => {
  test('fits today’s contract once it is upgraded', () => {
    const {queries} = upToDate(storedByVersion1[KEY]).clientState;
    expect(queries).toHaveLength(8);
    for (const {queryKey, state} of queries) {
      const reply = state.data.pages?.[0] ?? state.data;
      const {error} = ENDPOINTS[queryKey[0]].reply.safeParse(reply);
      expect([queryKey[0], error?.message]).toEqual([queryKey[0], undefined]);
    }
  });

  test('opens with no signal, and gives way to the server', async () => {
    for (const [key, value] of Object.entries(storedByVersion1)) {
      await AsyncStorage.setItem(key, JSON.stringify(value));
    }
    jest.setSystemTime(Date.parse('2031-06-02T12:00:00+05:00'));
    setServerClock(Date.now());
    server.reachable = false;
    await launchSignedIn();
    expect(screen.getByText('6')).toBeOnTheScreen();
    await tap('Уведомления, есть новые');
    expect(screen.getByText('Оплата получена')).toBeOnTheScreen();
    await tap('Назад');

    server.reachable = true;
    server.clockAhead = NOW - Date.now();
    server.answers['GET /branches/:id'] = {...MEDEU, groups: [], coaches: []};
    await advanceClock(3000);
    expect(screen.getByText('8')).toBeOnTheScreen();
    expect(button('Отметиться')).toBeEnabled();
  });
});
