import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {phone, resetPhone} from '../../testing/native/phone';
import {CodeCamera} from './CodeCamera';

const {camera} = phone;
const DOOR = 'chk1|gym-1|secret';
const on = {onCode: jest.fn(), onReady: jest.fn(), onFault: jest.fn()};
const scanner = (props = {}) => (
  <CodeCamera active frozen={false} torch={false} {...on} {...props} />
);

beforeEach(async () => {
  await resetPhone();
  jest.clearAllMocks();
});
afterEach(() => jest.restoreAllMocks());

test('of several codes in a frame, the door code is the one reported', () => {
  render(scanner());
  camera.scan('https://pay.example/1', DOOR);
  camera.scan('', 'https://pay.example/1');
  expect(on.onCode.mock.calls).toEqual([[DOOR], ['https://pay.example/1']]);
});

test("a gym's code comes before the club-wide one, and that before a foreign one", () => {
  render(scanner());
  camera.scan('chk1|club|secret', DOOR);
  camera.scan('https://pay.example/1', 'chk1|club|secret');
  expect(on.onCode.mock.calls).toEqual([[DOOR], ['chk1|club|secret']]);
});

test.each([{frozen: true}, {active: false}])(
  'with %j it stops, drops late reads, and then resumes',
  stopped => {
    render(scanner());
    screen.rerender(scanner(stopped));
    expect(camera.isActive).toBe(false);
    camera.scan(DOOR);
    expect(on.onCode).not.toHaveBeenCalled();

    screen.rerender(scanner());
    expect(camera.isActive).toBe(true);
    camera.scan(DOOR);
    expect(on.onCode).toHaveBeenCalledTimes(1);
    expect(camera.mounts).toBe(1);
  },
);

test('the torch is lit only while scanning', () => {
  render(scanner({torch: true}));
  expect(on.onReady).toHaveBeenCalledWith({hasTorch: true});
  expect(camera.torch).toBe(true);
  screen.rerender(scanner({torch: true, frozen: true}));
  expect(camera.torch).toBe(false);
});

test('a camera with no torch says so, and is never asked for one', () => {
  camera.setDevice({hasTorch: false});
  render(scanner({torch: true}));
  expect(on.onReady).toHaveBeenCalledWith({hasTorch: false});
  expect(on.onFault).not.toHaveBeenCalled();
});

test('on Android an empty list of cameras, which stays empty, does not stop the scan', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  camera.setDevice(null);
  render(scanner());
  camera.scan(DOOR);
  expect(on.onCode).toHaveBeenCalledWith(DOOR);
  expect(on.onFault).not.toHaveBeenCalled();
});

test('on iOS an empty list means that there is no camera', () => {
  camera.setDevice(null);
  render(scanner());
  expect(on.onFault.mock.calls).toEqual([['absent']]);
});

test.each([
  ['permission/camera-permission-denied', '', 'blocked'],
  ['device/camera-not-available-on-simulator', '', 'absent'],
  ['code-scanner/cannot-load-model', '', 'model_missing'],
  [
    'unknown/unknown',
    'Waiting for the barcode module to be downloaded. Please wait.',
    'model_missing',
  ],
  ['device/camera-already-in-use', '', 'failed'],
])('%s "%s" is reported as %s', (code, message, fault) => {
  render(scanner());
  camera.fail(code, message);
  expect(on.onFault.mock.calls).toEqual([[fault]]);
});

test('errors that pass, or come in the background, are no faults', () => {
  render(scanner());
  camera.fail('session/recoverable-error');
  screen.rerender(scanner({active: false}));
  camera.fail('device/camera-already-in-use');
  expect(on.onFault).not.toHaveBeenCalled();
});

test('after a fault, a new key brings a working camera', () => {
  render(scanner());
  camera.fail();
  screen.rerender(
    <CodeCamera key="again" active frozen={false} torch={false} {...on} />,
  );
  camera.scan(DOOR);
  expect(camera.mounts).toBe(2);
  expect(on.onCode).toHaveBeenCalledWith(DOOR);
});
