import {Platform} from 'react-native';
import {MINUTE} from '@boxing-club/contract/club-time';
import {phone, resetPhone} from '../../testing/native/phone';
import {checkCamera, requestCamera} from './cameraAccess';

beforeEach(resetPhone);
afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'])('on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  test('a check does not prompt, and a request does', async () => {
    expect(await checkCamera()).toBe('unasked');
    expect(phone.permissions.prompts).toEqual([]);
    expect(await requestCamera()).toBe('granted');
    expect(await checkCamera()).toBe('granted');
  });

  test('a block stays a block until Settings grants the camera', async () => {
    phone.permissions.willAnswer('camera', 'blocked');
    expect(await requestCamera()).toBe('blocked');
    // Closing the system dialog brings the app back, which checks again.
    expect(await checkCamera()).toBe('blocked');

    phone.permissions.set('camera', 'granted');
    expect(await checkCamera()).toBe('granted');
  });

  test('a phone with no camera says so', async () => {
    phone.permissions.set('camera', 'unavailable');
    expect(await checkCamera()).toBe('absent');
  });
});

describe('on Android alone', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('a first refusal can be asked again', async () => {
    phone.permissions.willAnswer('camera', 'denied');
    expect(await requestCamera()).toBe('denied');
    expect(await checkCamera()).toBe('denied');

    phone.permissions.willAnswer('camera', 'granted');
    expect(await requestCamera()).toBe('granted');
  });

  test('a block lifted by "Ask every time" does not last', async () => {
    phone.permissions.set('camera', 'blocked');
    expect(await requestCamera()).toBe('blocked');
    phone.permissions.set('camera', 'denied');

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 11 * MINUTE);
    expect(await checkCamera()).toBe('unasked');
  });
});
