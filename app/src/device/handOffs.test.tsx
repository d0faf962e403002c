// Leaving for another app, and coming back. On both phones `Linking.openURL`
// resolves once an app has taken the address, and rejects if none does.
import {screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {phone} from '../../testing/native/phone';
import {user} from '../../testing/records/users';
import {CUT, server} from '../../testing/standIn';
import {
  button,
  launchSignedIn,
  moveApp,
  relaunch,
  scan,
  tap,
} from '../../testing/wholeApp';
import {ru} from '../../translations/ru';
import {SERVER_URL} from './buildSettings';

const noAppTakesIt = () =>
  Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));

async function whileAway(change = () => {}) {
  await moveApp('inactive');
  await moveApp('background');
  change();
  await moveApp('active');
}

async function leaveForSettings() {
  phone.permissions.set('camera', 'blocked');
  await launchSignedIn();
  await tap('Отметиться');
  if (Platform.OS === 'android') {
    // There only a request reveals the block.
    await tap('Продолжить');
  }
  await tap('Открыть настройки');
  expect(phone.permissions.settingsOpened).toBe(1);
}

async function expectScanAdmits() {
  await scan('chk1|medeu|gym-secret');
  expect(screen.getByText('Проходите!')).toBeOnTheScreen();
}

const codeWith = posterUrl => ({
  payload: 'chk1|club|club-secret',
  image: 'data:image/png;base64,',
  posterUrl,
});

async function openClubCode() {
  Object.assign(server.answers, {
    'GET /me': user({roles: ['member', 'club_admin']}),
    'GET /coaches': [],
    'GET /staff': [],
    'GET /codes/:id': codeWith('/poster/first'),
  });
  await launchSignedIn();
  await tap('Общий код клуба');
}

describe.each([
  ['android', 'geo:0,0?q=43.24,76.9455(%D0%9C%D0%B5%D0%B4%D0%B5%D1%83)'],
  ['ios', 'https://maps.apple.com/?daddr=43.24,76.9455'],
])('on %s', (os, routeToMedeu) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
    Linking.openURL.mockResolvedValue(true);
  });

  test('back from Settings with nothing changed, the way there is still offered', async () => {
    await leaveForSettings();
    await whileAway();
    expect(button('Открыть настройки')).toBeOnTheScreen();
    expect(phone.camera.isActive).toBe(false);
  });

  test('back from Settings with the camera allowed, a scan admits with no further tap', async () => {
    await leaveForSettings();
    await whileAway(() => phone.permissions.set('camera', 'granted'));
    await expectScanAdmits();
  });

  test('ended by the system while in Settings, the app is still signed in and scans', async () => {
    await leaveForSettings();
    phone.permissions.set('camera', 'granted');
    await relaunch();
    await tap('Отметиться');
    await expectScanAdmits();
  });

  test("the route button hands over the gym's place, and the gym's page is there on return", async () => {
    await launchSignedIn();
    await tap(/О зале/);
    await tap(/маршрут$/i);
    expect(Linking.openURL.mock.calls).toEqual([[routeToMedeu]]);
    await whileAway();

    noAppTakesIt();
    await tap(/маршрут$/i);
    expect(
      screen.getByText('На телефоне нет приложения с картами'),
    ).toBeOnTheScreen();
  });

  test("printing opens the poster's newest link, which needs no sign-in", async () => {
    await openClubCode();
    await tap('Распечатать плакат');
    await whileAway(() => {
      server.answers['GET /codes/:id'] = codeWith('/poster/rotated');
    });
    await tap('Распечатать плакат');
    expect(Linking.openURL.mock.calls).toEqual([
      [`${SERVER_URL}/poster/first`],
      [`${SERVER_URL}/poster/rotated`],
    ]);
  });

  test('a poster that nothing can open says so, and one that cannot be fetched opens nothing', async () => {
    await openClubCode();
    noAppTakesIt();
    await tap('Распечатать плакат');
    expect(screen.getByText(ru.failure.unexpected)).toBeOnTheScreen();

    server.answers['GET /codes/:id'] = CUT;
    await tap('Распечатать плакат');
    expect(screen.getByText(ru.failure.offline)).toBeOnTheScreen();
    expect(Linking.openURL).toHaveBeenCalledTimes(1);
  });
});
