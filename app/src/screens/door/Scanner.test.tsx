import {act, screen} from '@testing-library/react-native';
import {Linking, Platform, Vibration} from 'react-native';
import {
  BRANCH_CODE,
  expectNoTexts,
  expectTexts,
} from '../../../testing/atTheDoor';
import {phone} from '../../../testing/native/phone';
import {admission} from '../../../testing/records/passes';
import {SILENCE, server} from '../../../testing/standIn';
import {
  advanceClock,
  button,
  launchSignedIn,
  moveApp,
  openScanner,
  scan,
  tap,
} from '../../../testing/wholeApp';
import {useConnection} from '../../store/connection';

const DESK_CAN_HELP = /Администратор на стойке может отметить/;

afterEach(() => jest.restoreAllMocks());

test('thirty reads in one tick send one request, and vibrate once', async () => {
  await openScanner();
  server.answers['POST /checkins'] = () => new Promise(() => {});
  await act(async () => {
    for (let read = 0; read < 30; read++) {
      phone.camera.scan(BRANCH_CODE);
    }
  });
  await advanceClock();
  expect(server.sent('POST /checkins').map(call => call.body)).toEqual([
    {branchId: 'medeu', secret: 'gym-secret', attemptId: expect.any(String)},
  ]);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(phone.camera.isActive).toBe(false);
  expect(screen.getByText('Проверяем…')).toBeOnTheScreen();
});

test('says why the camera is needed before the system asks', async () => {
  await launchSignedIn();
  await tap('Отметиться');
  expect(screen.getByText('Нужна камера')).toBeOnTheScreen();
  expect(screen.getByText(DESK_CAN_HELP)).toBeOnTheScreen();
  expect(phone.permissions.prompts).toEqual([]);
  await tap('Продолжить');
  expect(phone.permissions.prompts).toEqual(['camera']);
  expect(phone.camera.isActive).toBe(true);
});

test('on Android a refusal can be asked again', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  phone.permissions.willAnswer('camera', 'denied');
  await launchSignedIn();
  await tap('Отметиться');
  await tap('Продолжить');
  expect(screen.getByText('Вы не разрешили камеру')).toBeOnTheScreen();
  expect(screen.getByText(DESK_CAN_HELP)).toBeOnTheScreen();
  phone.permissions.willAnswer('camera', 'granted');
  await tap('Продолжить');
  expect(phone.camera.isActive).toBe(true);
});

test('a block that Android reports as a denial leads to Settings, and the return opens the camera', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  phone.permissions.set('camera', 'blocked');
  await launchSignedIn();
  await tap('Отметиться');
  await tap('Продолжить');
  expect(screen.getByText('Доступ к камере закрыт')).toBeOnTheScreen();
  await tap('Открыть настройки');
  expect(phone.permissions.settingsOpened).toBe(1);

  await moveApp('background');
  phone.permissions.set('camera', 'granted');
  await moveApp('active');
  expect(phone.camera.isActive).toBe(true);
});

test('the camera stops in the background and on leaving, and restarts on return', async () => {
  await openScanner();
  await moveApp('background');
  expect(phone.camera.isActive).toBe(false);
  await moveApp('active');
  expect(phone.camera.isActive).toBe(true);
  await tap('Назад');
  expect(phone.camera.isMounted).toBe(false);
  await tap('Отметиться');
  expect(phone.camera.isActive).toBe(true);
});

test.each([
  ['device/camera-already-in-use', 'Камера не запустилась'],
  ['code-scanner/cannot-load-model', 'Сканер ещё не загрузился'],
  ['device/no-device', 'Камера не найдена'],
])(
  'the error %s has its own words, and Retry mounts a new camera',
  async (code, title) => {
    await openScanner();
    await act(async () => phone.camera.fail(code));
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(DESK_CAN_HELP)).toBeOnTheScreen();
    await tap('Повторить');
    expect(phone.camera.mounts).toBe(2);
    await scan(BRANCH_CODE);
    expect(screen.getByText('Проходите!')).toBeOnTheScreen();
  },
);

test('offers the torch only where there is one', async () => {
  await openScanner();
  await tap('Включить фонарик');
  expect(phone.camera.torch).toBe(true);
  await tap('Назад');
  phone.camera.setDevice({hasTorch: false});
  await tap('Отметиться');
  expect(screen.queryByRole('button', {name: /фонарик/})).toBeNull();
});

test('offline, a scan is neither sent nor queued, and scanning comes back by itself', async () => {
  await openScanner();
  server.reachable = false;
  await act(async () => phone.network.setConnected(false));
  await scan(BRANCH_CODE);
  expect(screen.getByText(/Нет связи. Сканер включится сам/)).toBeOnTheScreen();

  server.reachable = true;
  await advanceClock(3000);
  expect(phone.camera.isActive).toBe(true);
  expect(server.sent('POST /checkins')).toEqual([]);
});

test('a scan gives up stalled reads, which then never count as Offline', async () => {
  server.answers['GET /me/next-training'] = SILENCE;
  await openScanner();
  server.answers['GET /me/next-training'] = {training: null};
  server.answers['POST /checkins'] = () =>
    new Promise(resolve => setTimeout(resolve, 9000, admission()));
  await advanceClock(5000);
  await scan(BRANCH_CODE);
  expect(
    server.sent('GET /me/next-training').map(call => call.signal.aborted),
  ).toEqual([true]);
  await advanceClock(5000);
  expect(useConnection.getState().offline).toBe(false);
  await advanceClock(4000);
  expect(screen.getByText('Проходите!')).toBeOnTheScreen();
  expect(server.sent('GET /me/next-training')).toHaveLength(2);
});

test('a stored balance of nothing does not block a scan', async () => {
  server.answers['GET /me/pass'] = {pass: null, passes: [], bookings: []};
  await openScanner();
  await scan(BRANCH_CODE);
  expect(button('Готово')).toBeOnTheScreen();
});

test.each(['https://pay.example/1', 'chk1|medeu', 'chk1||secret', 'chk1| |x'])(
  '%s is refused while the camera keeps looking, and the poster then admits with no tap',
  async text => {
    await openScanner();
    await scan(text);
    expectTexts('Это не код клуба');
    expect(phone.camera.isActive).toBe(true);
    expect(server.sent('POST /checkins')).toEqual([]);
    expect(Linking.openURL).not.toHaveBeenCalled();
    await scan(` ${BRANCH_CODE}\n`);
    await advanceClock(5000);
    expectTexts('Проходите!');
  },
);

test('the refusal of a foreign code goes once the code is out of view', async () => {
  await openScanner();
  for (let frame = 0; frame < 3; frame++) {
    await scan('WIFI:S:Gym;;');
    await advanceClock(2000);
    expectTexts('Это не код клуба');
  }
  await advanceClock(1000);
  expectNoTexts('Это не код клуба');
});

test('an Android camera that can be neither listed nor opened says what helps', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  phone.camera.setDevice(null);
  await openScanner();
  await act(async () =>
    phone.camera.fail('unknown/unknown', 'No available camera can be found'),
  );
  expectTexts(/Закройте приложение совсем/, DESK_CAN_HELP);
  expect(screen.queryByRole('button', {name: 'Повторить'})).toBeNull();
});
