import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {afterAll, expect, test} from 'vitest';
import {SmsSettings, readSettings} from '../settings';
import {freePort} from '../testing/command';
import {httpSmsSender} from './sms';

const PHONE = '+77011234567';
const TEXT = 'Код "ә" & <1> = $& {phone}\n';

let received;
const gateway = createServer(async (request, response) => {
  const query = new URL(request.url!, 'http://gateway').searchParams;
  received = {
    query,
    method: request.method,
    headers: request.headers,
    body: await text(request),
  };
  response
    .writeHead(Number(query.get('status') ?? 200), {location: '/elsewhere'})
    .end('ERROR: no money');
});
await once(gateway.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void gateway.close());
const URL_BASE = `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/?password=secret`;
const GET_URL = `${URL_BASE}&to={phone}&text={text}`;

const send = (env: Record<string, string>) =>
  httpSmsSender(readSettings(SmsSettings, {SMS_SUCCESS: 'money', ...env}))(
    PHONE,
    TEXT,
  );
const post = (SMS_BODY: string, headers: object) =>
  send({
    SMS_URL: URL_BASE,
    SMS_METHOD: 'POST',
    SMS_BODY,
    SMS_HEADERS: JSON.stringify(headers),
  });

test('values are escaped for a URL', async () => {
  await send({SMS_URL: `${GET_URL}&digits={digits}`});
  expect(Object.fromEntries(received.query)).toEqual({
    password: 'secret',
    to: PHONE,
    digits: '77011234567',
    text: TEXT,
  });
});

test('values are escaped for a form, JSON and XML', async () => {
  await post('to={phone}&text={text}', {});
  expect(Object.fromEntries(new URLSearchParams(received.body))).toEqual({
    to: PHONE,
    text: TEXT,
  });
  await post('{"to": "{digits}", "text": "{text}"}', {
    'Content-Type': 'application/json',
    Authorization: 'Key 1',
  });
  expect(JSON.parse(received.body)).toEqual({to: '77011234567', text: TEXT});
  expect(received).toMatchObject({
    method: 'POST',
    headers: {authorization: 'Key 1'},
  });
  await post('<sms to="{phone}">{text}</sms>', {'content-type': 'text/xml'});
  expect(received.body).toBe(
    `<sms to="${PHONE}">Код &#34;ә&#34; &#38; &#60;1&#62; = $&#38; {phone}\n</sms>`,
  );
});

test('an error inside a 200, a bad status, a redirect and a refused connection all fail without naming the address', async () => {
  await expect(send({SMS_URL: GET_URL, SMS_SUCCESS: '^OK'})).rejects.toThrow(
    /^the reply does not match SMS_SUCCESS$/,
  );
  await expect(
    send({SMS_URL: `${GET_URL}&status=500`, SMS_SUCCESS: 'money'}),
  ).rejects.toThrow(/^HTTP 500$/);
  await expect(send({SMS_URL: `${GET_URL}&status=302`})).rejects.toThrow(
    /^HTTP 302$/,
  );
  const SMS_URL = `http://127.0.0.1:${await freePort()}/?password=secret&to={phone}&text={text}`;
  await expect(send({SMS_URL})).rejects.toThrow(/^no answer \(ECONNREFUSED\)$/);
});
