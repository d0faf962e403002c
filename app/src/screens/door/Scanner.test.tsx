import {act, screen} from '@testing-library/react-native';
import {Platform, Vibration} from 'react-native';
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

const BRANCH_CODE = 'chk1|medeu|gym-secret';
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
  await tap('Разрешить камеру');
  expect(phone.permissions.prompts).toEqual(['camera']);
  expect(phone.camera.isActive).toBe(true);
});

test('on Android a refusal can be asked again', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  phone.permissions.willAnswer('camera', 'denied');
  await launchSignedIn();
  await tap('Отметиться');
  await tap('Разрешить камеру');
  expect(screen.getByText('Вы не разрешили камеру')).toBeOnTheScreen();
  expect(screen.getByText(DESK_CAN_HELP)).toBeOnTheScreen();
  phone.permissions.willAnswer('camera', 'granted');
  await tap('Разрешить камеру');
  expect(phone.camera.isActive).toBe(true);
});

test('a block that Android reports as a denial leads to Settings, and the return opens the camera', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  phone.permissions.set('camera', 'blocked');
  await launchSignedIn();
  await tap('Отметиться');
  await tap('Разрешить камеру');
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
  server.answers['GET /me/pass'] = {pass: null, passes: []};
  await openScanner();
  await scan(BRANCH_CODE);
  expect(button('Готово')).toBeOnTheScreen();
});
