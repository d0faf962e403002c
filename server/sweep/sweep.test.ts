import {DAY, MINUTE, SECOND, clubDate} from '@boxing-club/contract/club-time';
import {mkdirSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test, vi} from 'vitest';
import {chore} from '../database/chore';
import {expectOutcome, clubForThisTest} from '../testing/test-club';
import {doChores} from './chores';
import {dailyBackups} from './daily-backups';
import {STEADY_AFTER, steadyClock} from './steady-clock';
import {sweep} from './sweep';

/** A chore with `count` things due, which notes in `done` each one that it settles. */
function counting(name: string, count: number, done: string[]) {
  const left = new Set(Array.from({length: count}, (_, index) => index));
  return chore({
    name,
    due: async (_scope, limit) => [...left].slice(0, limit),
    settle: async (_scope, thing) => left.delete(thing) && done.push(name),
  });
}

test('a chore that fails, or never gets done, is logged and holds up no other', async () => {
  const {inside} = await clubForThisTest();
  const logged = vi.spyOn(inside.log, 'error');
  const done: string[] = [];
  const fail = () => Promise.reject(new Error('broken'));
  await doChores(
    inside,
    [
      {...counting('blind', 1, done), due: fail},
      {...counting('clumsy', 1, done), settle: fail},
      {...counting('idle', 1, done), settle: async () => {}},
      counting('sound', 2, done),
    ],
    {steadyNow: null},
  );
  expect(done).toEqual(['sound', 'sound']);
  expect(logged.mock.calls.map(([, text]) => text)).toEqual(
    ['blind', 'clumsy', 'idle'].map(name => `the sweep failed at ${name}`),
  );
});

test('a long chore lets the next one, and a write, in between its slices', async () => {
  const {inside} = await clubForThisTest();
  const done: string[] = [];
  const chores = [counting('long', 400, done), counting('short', 1, done)];
  const sweeping = doChores(inside, chores, {steadyNow: null});
  await vi.waitUntil(() => done.length > 0, {interval: 1, timeout: 10_000});
  await inside.store.write(async () => done.push('write'));
  await sweeping;
  expect([done.length, done.at(-1)]).toEqual([402, 'long']);
  expect(done.indexOf('short')).toBeLessThanOrEqual(21);
});

test('the clock is trusted only five minutes after a start or a jump, either way', () => {
  let [elapsed, lead] = [0, 1e12];
  const steadyNow = steadyClock(
    () => lead + elapsed,
    () => elapsed,
  );
  for (const jump of [0, 400 * DAY, -400 * DAY]) {
    lead += jump;
    expect(steadyNow()).toBeNull();
    elapsed += STEADY_AFTER - 1;
    expect(steadyNow()).toBeNull();
    elapsed += 1;
    lead += SECOND;
    expect(steadyNow()).toBe(lead + elapsed);
  }
});

test('a clock that is a year ahead for a moment ends no sign-in and purges no account', async () => {
  const club = await clubForThisTest();
  const [member, leaver] = [await club.member(), await club.member()];
  await leaver.call('DELETE /me');
  const keptPhone = async () =>
    (
      await club.inside.store
        .read()
        .db.selectFrom('users')
        .select('phone')
        .where('id', '=', leaver.id)
        .executeTakeFirstOrThrow()
    ).phone;

  club.advanceClock(365 * DAY);
  await sweep(club.inside, {steadyNow: null});
  const meanwhile = await expectOutcome(
    member.attempt('GET /me'),
    'signed_out',
  );
  expect(meanwhile.retryAfterSec).toBe(60);
  club.advanceClock(-365 * DAY + MINUTE);
  await expectOutcome(member.attempt('GET /me'), 'ok');
  expect(await keptPhone()).toBe(leaver.phone);

  await club.sweepAfter(365 * DAY);
  const ended = await expectOutcome(member.attempt('GET /me'), 'signed_out');
  expect([ended.retryAfterSec, await keptPhone()]).toEqual([undefined, '']);
});

test('seven daily backups are kept, none past 30 days, and a wrong clock removes none', async () => {
  const club = await clubForThisTest({settings: {DATABASE_URL: ''}});
  const root = join(club.inside.settings.DATA_DIR, 'backups');
  const day = (offset: number) => clubDate(club.now() + offset * DAY);
  const backUp = dailyBackups();
  async function round(steady: boolean) {
    await backUp(club.inside, {steadyNow: steady ? club.now() : null});
    return readdirSync(root).sort();
  }
  const earlier = [-7, -6, -5, -4, -3, -2, -1].map(day);
  const draft = `${day(-1)}.partial-abc`;
  for (const name of [...earlier, draft, 'by-hand']) {
    mkdirSync(join(root, name), {recursive: true});
  }

  club.advanceClock(365 * DAY);
  expect(await round(false)).toEqual([...earlier, draft, day(0), 'by-hand']);
  club.advanceClock(-365 * DAY);
  expect(await round(true)).toEqual([...earlier.slice(1), day(0), 'by-hand']);
  club.advanceClock(29 * DAY);
  expect(await round(true)).toEqual([day(-29), day(0), 'by-hand']);
});
