import {CLOCK_HEADER} from '@boxing-club/contract/club-rules';
import {ENDPOINTS} from '@boxing-club/contract/endpoints';
import {expect, test} from 'vitest';
import {
  about,
  clubForThisFile,
  everyDay,
  expectOutcome,
  tally,
} from '../testing/test-club';
import {outsideContract} from './route';

const club = await clubForThisFile({
  beforeListening: ({app}) =>
    app.get('/breaks', outsideContract('anyone'), async () => {
      throw new Error('a detail from inside');
    }),
});
const owner = await club.owner();
const post = (path: string, type: string, body?: string) =>
  owner.fetch(path, {method: 'POST', headers: {'content-type': type}, body});

test.each(['/health', '/me', '/nowhere', '/breaks', '/photos/%FF'])(
  '%s carries the clock and is never cached',
  async path => {
    const {headers} = await club.stranger.fetch(path);
    expect([headers.get(CLOCK_HEADER), headers.get('cache-control')]).toEqual([
      String(club.now()),
      'no-store',
    ]);
  },
);

test('a failure has no reason and gives nothing away', async () => {
  expect(await club.stranger.fetch('/breaks')).toMatchObject({
    status: 500,
    body: {message: 'The server failed'},
  });
});

test.each([
  ['application/json', '{}', 'ok'],
  ['application/json', undefined, 'ok'],
  ['application/x-www-form-urlencoded', undefined, 'ok'],
  ['application/json', '{"unknown": 1}', 'ok'],
  ['application/json', '{', 'invalid_input'],
  ['application/json', '{"__proto__": {"a": 1}}', 'invalid_input'],
  ['text/plain', 'hello', 'invalid_input'],
])(
  'a call with no input, sent as %s with %s, is %s',
  async (type, body, outcome) => {
    await expectOutcome(post('/me/notifications/read', type, body), outcome);
  },
);

test('a body past the limit is refused', async () => {
  await expectOutcome(
    post(
      '/branches',
      'application/json',
      JSON.stringify({name: 'x'.repeat(200_000)}),
    ),
    'too_large',
  );
});

test.each([
  [{name: ' '}, 'name', 'required'],
  [{name: 'a\0b'}, 'name', 'invalid'],
  [{lat: 91}, 'lat', 'latitude_range'],
  [{hours: everyDay('7:00', '07.00')}, 'hours.1.close', 'hours_equal'],
  [{hours: everyDay('25:00', '22:00')}, 'hours.1.open', 'time_format'],
  [{hours: {1: 'closed'}}, 'hours.2', 'required'],
])(
  'bad input %j names its field and problem',
  async (fields, field, problem) => {
    const body = {
      name: 'Зал',
      lat: 43,
      lng: 76,
      hours: everyDay('7', '22'),
      ...fields,
    };
    const refusal = await expectOutcome(
      post('/branches', 'application/json', JSON.stringify(body)),
      'invalid_input',
    );
    expect(refusal).toMatchObject({
      field,
      problem,
      message: expect.stringContaining(field),
    });
  },
);

test('values are taken as typed, and a PATCH changes only what it names', async () => {
  const branch = await club.branch({
    name: `O'Neil <b>"Зал"`,
    lat: '43,24',
    hours: everyDay('7:00', '22.30'),
  });
  expect(branch).toMatchObject({
    name: `O'Neil <b>"Зал"`,
    lat: 43.24,
    hours: {3: {open: '07:00', close: '22:30'}},
  });
  const product = await club.product(branch, {
    priceKzt: '24 000',
    sessions: null,
  });
  expect(product.priceKzt).toBe(24_000);
  expect(
    await owner.call('PATCH /products/:id', {...about(product), body: {}}),
  ).toEqual(product);
  expect(
    await owner.call('PATCH /products/:id', {
      ...about(product),
      body: {active: false},
    }),
  ).toEqual({...product, active: false});
});

test('the OpenAPI document holds every call of the contract', async () => {
  const {paths} = (await club.stranger.fetch('/openapi.json')).body;
  const listed = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(listed.sort()).toEqual(Object.keys(ENDPOINTS).sort());
  expect(
    paths['/checkins'].post.requestBody.content['application/json'].schema
      .required,
  ).toEqual(['branchId', 'secret']);
});

test('a member gets 1,200 calls a minute, and slows nobody at the same address', async () => {
  const member = await club.signIn(club.newPhone());
  for (let batch = 0; batch < 24; batch++) {
    expect(
      await tally(Array.from({length: 50}, () => member.attempt('GET /me'))),
    ).toEqual({ok: 50});
  }
  const {status, body, headers} = await member.attempt('GET /me');
  expect([status, body.reason, headers.get('retry-after')]).toEqual([
    429,
    'rate_limited',
    String(body.retryAfterSec),
  ]);
  await expectOutcome(owner.attempt('GET /me'), 'ok');
});
