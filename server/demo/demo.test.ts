import {DAY} from '@boxing-club/contract/club-time';
import {readDoorCode} from '@boxing-club/contract/door-code';
import {DEMO_ENDPOINTS} from '@boxing-club/contract/endpoints';
import {existsSync, writeFileSync} from 'node:fs';
import {afterAll, expect, onTestFinished, test, vi} from 'vitest';
import {about, clientOf} from '../testing/client';
import {runCommand, startCommand} from '../testing/command';
import {testUserOf} from '../testing/users';
import {startClub} from '../testing/running-club';
import {newStorage} from '../testing/storage';
import {expectOutcome} from '../testing/test-club';

const {folder, remove} = await newStorage(true);
const ENV = {
  DEMO_DATA_DIR: `${folder}/demo`,
  CLOCK_SHIFT_FILE: `${folder}/clock`,
  // A real club's settings, which the demo must leave alone.
  DATA_DIR: `${folder}/real`,
  DATABASE_URL: 'postgres://127.0.0.1:1/real',
};
writeFileSync(ENV.CLOCK_SHIFT_FILE, '0');
let demo = await startCommand('demo', ENV);
afterAll(() => demo.stop().then(remove));

const visitor = clientOf(() => demo.url);
const people = await visitor.call('GET /demo/people');

async function signIn(role: string) {
  const {phone} = people.find(person => person.role === role)!;
  await visitor.call('POST /auth/code', {body: {phone}});
  const {code} = await visitor.call('GET /demo/sign-in-code', {query: {phone}});
  await vi.waitFor(() => expect(demo.output()).toContain(`: ${code}`));
  const {token, user, isNew} = await visitor.call('POST /auth/verify', {
    body: {phone, code: code!},
  });
  expect([isNew, user.roles.at(-1)]).toEqual([false, role]);
  return testUserOf(() => demo.url, token, user);
}

async function scanAtHome() {
  const member = await signIn('member');
  const [first] = await visitor.call('GET /demo/door-codes');
  const {target: id, secret} = readDoorCode(first!.payload)!;
  expect((await member.call('GET /me')).homeBranchId).toBe(id);
  return (await expectOutcome(member.scan({id, secret}), 'ok')).pass
    .sessionsLeft;
}

test('the demo is a whole club with a person for each role, in a folder of its own', async () => {
  expect(people.map(({role}) => role)).toEqual([
    'member',
    'coach',
    'branch_admin',
    'club_admin',
  ]);
  await Promise.all(people.map(({role}) => signIn(role)));
  const member = await signIn('member');
  const branches = await member.call('GET /branches');
  expect(branches.map(({photoUrls}) => photoUrls.length)).toEqual([
    3, 3, 3, 3, 3, 3,
  ]);
  expect((await member.call('GET /me/checkins')).items).toHaveLength(3);
  expect(
    String((await visitor.fetch('/demo/codes')).body).match(/<img/g),
  ).toHaveLength(7);
  expect((await visitor.call('GET /club')).demo).toBe(true);
  expect(demo.output()).toMatch(
    new RegExp(`made-up[^]*${demo.url}/app/[^]*\\+7 700 000 00 01`),
  );
  expect(existsSync(ENV.DATA_DIR)).toBe(false);
  expect(await scanAtHome()).toBe(7);
});

test.each([
  ['Оплатить', 'paid'],
  ['Отменить', 'failed'],
])('"%s" on the payment page ends an order as %s', async (button, status) => {
  const buyer = await signIn('coach');
  const [branch] = await buyer.call('GET /branches');
  const products = await buyer.call(
    'GET /branches/:id/products',
    about(branch!),
  );
  const order = await buyer.call('POST /orders', {
    body: {productId: products.at(-1)!.id, method: 'mobile'},
  });
  const page = await (await fetch(order.paymentUrl!)).text();
  await visitor.fetch(page.match(`formaction="([^"]+)">${button}<`)![1]!, {
    method: 'POST',
  });
  await vi.waitFor(
    async () =>
      expect((await buyer.call('GET /orders/:id', about(order))).status).toBe(
        status,
      ),
    {timeout: 15_000, interval: 200},
  );
});

test('the member can check in at a start a year later, even after deleting their account', async () => {
  await (await signIn('member')).call('DELETE /me');
  await demo.stop('SIGTERM');
  writeFileSync(ENV.CLOCK_SHIFT_FILE, String(365 * DAY));
  demo = await startCommand('demo', ENV);
  expect(await scanAtHome()).toBe(11);
});

test("none of the demo is reachable under serve, and neither command opens the other's data", async () => {
  const club = await startClub({DATABASE_URL: ''});
  onTestFinished(club.close);
  const owner = await club.owner();
  const paths = Object.keys(DEMO_ENDPOINTS).map(call => call.split(' ')[1]);
  for (const path of [
    ...paths,
    '/demo/codes',
    '/demo/kaspi/pay/1',
    '/demo/kaspi/r1/v01/partner/tradepoints',
  ]) {
    await expectOutcome(
      owner.fetch(`${path}?phone=${encodeURIComponent(owner.phone)}`),
      'not_found',
    );
  }
  expect((await owner.call('GET /club')).demo).toBe(false);
  expect(await owner.call('GET /branches')).toEqual([]);
  await expectOutcome(
    owner.attempt('POST /auth/code', {body: {phone: owner.phone}}),
    'code_just_used',
  );

  for (const command of [
    runCommand(['demo'], {DEMO_DATA_DIR: club.settings.DATA_DIR}),
    runCommand(['serve'], {...club.settings, DATA_DIR: ENV.DEMO_DATA_DIR}),
  ]) {
    expect([await command.exitCode, command.output()]).toEqual([
      1,
      expect.stringContaining('a folder of its own'),
    ]);
  }
});
