import {DAY, HOUR, MINUTE} from '@boxing-club/contract/club-time';
import {expect, test, vi} from 'vitest';
import {sweep} from '../sweep/sweep';
import {signInSteps} from '../testing/sign-in-steps';
import {
  OWNER_PHONE,
  expectOutcome,
  clubForThisTest,
} from '../testing/test-club';
import {issueCodeByHand} from './codes';

async function newClub() {
  const club = await clubForThisTest();
  return {club, ...signInSteps(club)};
}

test.each([
  ['signInCodes', DAY],
  ['wrongGuesses', 30 * DAY],
] as const)(
  '%s are forgotten after %i ms, by a steady clock alone',
  async (table, life) => {
    const {club, ask, guess} = await newClub();
    const rows = () =>
      club.inside.store.read().db.selectFrom(table).select('id').execute();
    await ask(OWNER_PHONE);
    await guess(OWNER_PHONE);
    await club.sweepAfter(life - 1);
    club.advanceClock(1);
    await sweep(club.inside, {steadyNow: null});
    expect(await rows()).toHaveLength(1);
    await club.sweep();
    expect(await rows()).toEqual([]);
  },
);

test.each([
  [DAY - 1, 3],
  [DAY, 4],
])('a wrong code %i ms after another leaves %i tries', async (gap, left) => {
  const {club, ask, guess} = await newClub();
  await ask(OWNER_PHONE);
  await guess(OWNER_PHONE);
  club.advanceClock(gap);
  await ask(OWNER_PHONE);
  expect((await guess(OWNER_PHONE)).body.triesLeft).toBe(left);
});

test('texts that may never have gone do not push out the one that did', async () => {
  const {club, ask, verify} = await newClub();
  await ask(OWNER_PHONE);
  const delivered = club.lastCode(OWNER_PHONE);
  club.advanceClock(MINUTE);
  club.sms.fault = 'cut';
  await expectOutcome(ask(OWNER_PHONE), 'sms_unanswered');
  club.advanceClock(1);
  await expectOutcome(ask(OWNER_PHONE), 'sms_unanswered');
  await expectOutcome(verify(OWNER_PHONE, delivered), 'ok');
});

test("the operator's code unlocks its own number alone, and no text replaces it while it lasts", async () => {
  const {club, ask, guess, verify} = await newClub();
  const other = club.newPhone();
  for (const phone of [OWNER_PHONE, other]) {
    await ask(phone);
    for (let tries = 0; tries < 5; tries++) {
      await guess(phone);
    }
  }
  const {store, keyed} = club.inside;
  const code = await store.write(scope =>
    issueCodeByHand(scope, keyed, OWNER_PHONE),
  );
  club.advanceClock(5 * MINUTE - 1);
  await expectOutcome(ask(OWNER_PHONE), 'resend_too_soon');
  await expectOutcome(verify(OWNER_PHONE, code), 'ok');
  await expectOutcome(ask(other), 'locked_out');
});

test("a sign-in's use is written once an hour, and a call goes on if that fails", async () => {
  const {club} = await newClub();
  const member = await club.member();
  const err = new Error('the disk is full');
  const write = vi.spyOn(club.inside.store, 'writeFor').mockRejectedValue(err);
  const warn = vi.spyOn(club.inside.log, 'warn');
  club.advanceClock(HOUR - 1);
  await expectOutcome(member.attempt('GET /me'), 'ok');
  expect(write).not.toHaveBeenCalled();
  club.advanceClock(1);
  await expectOutcome(member.attempt('GET /me'), 'ok');
  expect(warn.mock.calls).toEqual([[{err}, "a sign-in's use was not noted"]]);
});
