import {MINUTE} from '@boxing-club/contract/club-time';
import {expect, test} from 'vitest';
import {clientOf} from '../testing/client';
import {signInSteps} from '../testing/sign-in-steps';
import {expectOutcome, clubForThisTest} from '../testing/test-club';

const [REVIEW_PHONE, REVIEW_CODE] = ['+77000000042', '424242'];

async function reviewedClub() {
  const club = await clubForThisTest({settings: {REVIEW_PHONE, REVIEW_CODE}});
  const steps = signInSteps(club);
  async function signIn() {
    await expectOutcome(steps.ask(REVIEW_PHONE), 'ok');
    const {token} = await expectOutcome(
      steps.verify(REVIEW_PHONE, REVIEW_CODE),
      'ok',
    );
    return clientOf(() => club.url, token);
  }
  return {club, signIn, ...steps};
}

test('the fixed code signs its own number in again and again, with no text', async () => {
  const {club, signIn, ask, verify} = await reviewedClub();
  for (let times = 0; times < 12; times++) {
    expect((await (await signIn()).call('GET /me')).roles).toEqual(['member']);
  }
  expect(club.sms.sent).toEqual([]);
  const other = club.newPhone();
  await ask(other);
  await expectOutcome(verify(other, REVIEW_CODE), 'code_wrong');
});

test('it has the usual lock-out', async () => {
  const {club, signIn, ask, verify, guess} = await reviewedClub();
  for (let tries = 0; tries < 5; tries++) {
    await expectOutcome(guess(REVIEW_PHONE), 'code_wrong');
  }
  await expectOutcome(verify(REVIEW_PHONE, REVIEW_CODE), 'locked_out');
  await expectOutcome(ask(REVIEW_PHONE), 'locked_out');
  club.advanceClock(15 * MINUTE);
  await signIn();
});

test('it never gives a role: once the number is staff, the code and its sign-ins end', async () => {
  const {club, signIn, ask, verify} = await reviewedClub();
  const reviewer = await signIn();
  await (
    await club.owner()
  ).call('PUT /staff', {
    body: {phone: REVIEW_PHONE, roles: ['club_admin'], staffBranchIds: []},
  });
  await expectOutcome(reviewer.attempt('GET /staff'), 'signed_out');
  await ask(REVIEW_PHONE);
  await expectOutcome(verify(REVIEW_PHONE, REVIEW_CODE), 'code_wrong');
  await expectOutcome(verify(REVIEW_PHONE), 'ok');
});

test('switching it off ends its sign-ins', async () => {
  const {club, signIn, verify} = await reviewedClub();
  const reviewer = await signIn();
  Object.assign(club.inside.settings, {
    REVIEW_PHONE: undefined,
    REVIEW_CODE: undefined,
  });
  await expectOutcome(reviewer.attempt('GET /me'), 'signed_out');
  await expectOutcome(verify(REVIEW_PHONE, REVIEW_CODE), 'code_expired');
});
