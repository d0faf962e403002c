import {SECOND} from '@boxing-club/contract/club-time';
import {ENDPOINTS} from '@boxing-club/contract/endpoints';
import {afterAll, expect, test} from 'vitest';
import type {ApiCall} from '../testing/calls/recipe';
import {API_CALLS, prepareCall} from '../testing/every-call';
import {setScene} from '../testing/scene';
import {
  about,
  expectOutcome,
  openTestClub,
  outcomeOf,
} from '../testing/test-club';

const club = await openTestClub({
  beforeListening: ({app}) =>
    app.get('/states-nothing', async () => ({leak: true})),
});
// Payments are asked about only as time passes.
const ticking = setInterval(() => club.advanceClock(SECOND), 200);
afterAll(club.close);
afterAll(() => clearInterval(ticking));

const scene = await setScene(club, club.now());
const elsewhere = await setScene(club, club.now());

const OPEN_TO_ANYONE: ApiCall[] = [
  'GET /health',
  'GET /club',
  'POST /auth/code',
  'POST /auth/verify',
];

/** These act on the caller's own data, or show what every member may see. */
const OPEN_TO_MEMBERS: ApiCall[] = [
  ...API_CALLS.filter(call => / \/me\b/.test(call)),
  'POST /auth/sign-out',
  'POST /notifications/token',
  'POST /checkins',
  'GET /attempts/:id',
  'GET /branches',
  'GET /branches/:id',
  'GET /branches/:id/products',
  'POST /orders',
  'GET /groups/:id',
  'POST /groups/:id/join',
  'POST /groups/:id/leave',
  'GET /coaches',
  'GET /coaches/:id',
  'GET /coaches/:id/free-slots',
  'POST /bookings',
];

/** Any coach may ask, and is told of their own sessions only. */
const OTHER_COACH_GETS: Partial<Record<ApiCall, string>> = {
  'GET /coach/trainings': 'ok',
  'GET /coach/bookings': 'ok',
  'GET /coach/attendance': 'not_found',
  'PUT /coach/absence': 'not_found',
};

test('the walk covers the whole contract', () => {
  expect(API_CALLS.toSorted()).toEqual(Object.keys(ENDPOINTS).sort());
});

test.each(API_CALLS)(
  '%s is answered for the right person alone',
  async call => {
    const {by, sent} = await prepareCall(scene, call);
    const outcomeFor = async person =>
      outcomeOf(await person.attempt(call, sent));
    if (!OPEN_TO_ANYONE.includes(call)) {
      expect(await outcomeFor(club.stranger)).toBe('signed_out');
    }
    if (![...OPEN_TO_ANYONE, ...OPEN_TO_MEMBERS].includes(call)) {
      expect({
        member: await outcomeFor(await scene.nextMember()),
        otherCoach: await outcomeFor(elsewhere.coach),
        otherAdmin: await outcomeFor(elsewhere.branch.admin),
      }).toEqual({
        member: 'forbidden',
        otherCoach: OTHER_COACH_GETS[call] ?? 'forbidden',
        otherAdmin: 'forbidden',
      });
    }
    const answer = await expectOutcome(by.attempt(call, sent), 'ok');
    if (!call.includes('/codes/')) {
      expect(JSON.stringify(answer)).not.toMatch(
        new RegExp(`qrSecret|memberIds|${scene.branch.secret}`),
      );
    }
  },
);

test.each(
  API_CALLS.filter(
    call => call.includes(':id') && call !== 'GET /attempts/:id',
  ),
)('%s with an id that names nothing is no server error', async call => {
  const {by, sent} = await prepareCall(scene, call);
  for (const id of ['nothing', '%00', '%FF']) {
    for (const person of [by, scene.owner]) {
      const {status} = await person.attempt(call, {
        ...sent,
        params: {...sent?.params, id},
      });
      expect([403, 404]).toContain(status);
    }
  }
});

test("a poster is its branch's admins' alone, and the club-wide code a club admin's", async () => {
  const poster = `/codes/${scene.branch.id}/poster`;
  await expectOutcome(club.stranger.fetch(poster), 'signed_out');
  for (const person of [
    await scene.nextMember(),
    scene.coach,
    elsewhere.coach,
    elsewhere.branch.admin,
  ]) {
    await expectOutcome(person.fetch(poster), 'forbidden');
  }
  await expectOutcome(scene.branch.admin.fetch('/codes/club'), 'forbidden');
  await expectOutcome(
    scene.branch.admin.fetch('/codes/club/poster'),
    'forbidden',
  );
});

test('a route that states no access is refused, even to a club admin', async () => {
  await expectOutcome(scene.owner.fetch('/states-nothing'), 'forbidden');
});

test('the right to call is tested before the input', async () => {
  const member = await scene.nextMember();
  await expectOutcome(member.fetch('/products', {method: 'POST'}), 'forbidden');
  await expectOutcome(member.fetch('/staff', {method: 'PUT'}), 'forbidden');
});

test('a club admin confirms no cash, and a branch admin closes no gym', async () => {
  const {branch, owner, product} = scene;
  const order = await club.order(await scene.nextMember(), product);
  await expectOutcome(
    owner.attempt('POST /orders/:id/confirm', about(order)),
    'forbidden',
  );
  await expectOutcome(
    branch.admin.attempt('PATCH /branches/:id', {
      ...about(branch),
      body: {active: false},
    }),
    'forbidden',
  );
  await expectOutcome(
    branch.admin.attempt('PATCH /branches/:id', {
      ...about(branch),
      body: {active: true},
    }),
    'ok',
  );
});

test.each(['GET /branches/:id/door', 'POST /orders/:id/confirm'] as const)(
  '%s does not tell a member whether an id exists',
  async call => {
    const member = await scene.nextMember();
    await expectOutcome(
      member.attempt(call, about({id: 'nothing'})),
      'forbidden',
    );
  },
);

test('an admin who sends no body names no branch, and is refused', async () => {
  await expectOutcome(
    scene.branch.admin.fetch('/products', {method: 'POST'}),
    'forbidden',
  );
});

test.each([
  ['bearer TOKEN', 'ok'],
  ['Bearer TOKEN more', 'signed_out'],
  ['NotBearer TOKEN', 'signed_out'],
])('the header "%s" is %s', async (header, outcome) => {
  const authorization = header.replace('TOKEN', scene.owner.token);
  await expectOutcome(
    club.stranger.fetch('/me', {headers: {authorization}}),
    outcome,
  );
});

test('a NUL in the query does not hide the route', async () => {
  await expectOutcome(club.stranger.fetch('/club?note=%00'), 'ok');
});
