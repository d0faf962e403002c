import {expect, test} from 'vitest';
import {Settings, SmsSettings, readSettings} from './settings';

const SMS_URL = 'https://sms.example/send?to={phone}&text={text}';

test('the defaults are private, and an empty setting is unset', () => {
  expect(
    readSettings(Settings, {PORT: '', ADMIN_PHONE: '8 701 123 45 67'}),
  ).toEqual({
    HOST: '127.0.0.1',
    PORT: 3000,
    DATA_DIR: 'data',
    ADMIN_PHONE: '+77011234567',
    CODES_PER_ADDRESS_HOUR: 120,
    NEW_NUMBER_CODES_PER_DAY: 1000,
    TRUST_PROXY: ['loopback'],
    LOG_LEVEL: 'info',
  });
});

test.each([
  [{PORT: 'eighty'}, 'PORT must be a whole number'],
  [{ADMIN_PHONE: '+79161234567'}, 'ADMIN_PHONE is wrong: a Kazakhstan number'],
  [{DATABASE_URL: 'mysql://club'}, 'DATABASE_URL must start with postgres://'],
  [{REVIEW_PHONE: '+77000000042'}, 'REVIEW_CODE is needed'],
  [
    {REVIEW_PHONE: '+77000000042', REVIEW_CODE: '42'},
    'REVIEW_CODE must be six digits',
  ],
  [
    {
      REVIEW_PHONE: '87000000042',
      REVIEW_CODE: '424242',
      ADMIN_PHONE: '+77000000042',
    },
    'REVIEW_PHONE must not be ADMIN_PHONE',
  ],
  [
    {PRIVACY_URL: 'data:text/html,policy'},
    'PRIVACY_URL must be an http or https address',
  ],
  [{TRUST_PROXY: 'true'}, "TRUST_PROXY must be the proxy's addresses"],
  [
    {KASPI_URL: 'https://kaspi.example/r1/v01', KASPI_API_KEY: 'key'},
    'KASPI_DEVICE_TOKEN is needed',
  ],
])('%j is named', (env, message) => {
  expect(() => readSettings(Settings, env)).toThrow(message);
});

test.each([
  [{}, 'SMS_URL is needed'],
  [{SMS_URL}, 'SMS_SUCCESS is needed'],
  [
    {SMS_URL: 'https://sms.example/send?to={phone}', SMS_SUCCESS: 'OK'},
    'must hold {text}',
  ],
  [
    {SMS_URL: SMS_URL.replace('//', '//club:hunter2@')},
    'SMS_URL must be an http or https address',
  ],
  [
    {SMS_URL, SMS_HEADERS: 'Authorization: hunter2'},
    'SMS_HEADERS must be a JSON object',
  ],
  [{SMS_URL, SMS_SUCCESS: '('}, 'SMS_SUCCESS must be a regular expression'],
  [
    {SMS_URL, SMS_SUCCESS: 'OK', SMS_BODY: 'hunter2'},
    'SMS_BODY needs SMS_METHOD',
  ],
])('%j is named without its value', (env, message) => {
  expect(() => readSettings(SmsSettings, env)).toThrow(message);
  expect(() => readSettings(SmsSettings, env)).not.toThrow('hunter2');
});
