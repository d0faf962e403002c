import {phone, resetPhone} from '../../testing/native/phone';
import {askAndLocate, locateIfAllowed} from './location';

beforeEach(resetPhone);

test('nobody is asked unless the caller means to ask', async () => {
  phone.gps.fix = {lat: 43.2, lng: 76.9};
  expect(await locateIfAllowed()).toBeNull();
  expect(phone.permissions.prompts).toEqual([]);

  expect(await askAndLocate()).toEqual({lat: 43.2, lng: 76.9});
  expect(await locateIfAllowed()).toEqual({lat: 43.2, lng: 76.9});
  expect(phone.permissions.prompts).toEqual(['location']);
});

test('a refusal gives no place', async () => {
  phone.permissions.willAnswer('location', 'denied');
  expect(await askAndLocate()).toBeNull();
});

test('location switched off gives no place', async () => {
  phone.gps.fix = null;
  expect(await askAndLocate()).toBeNull();
});
