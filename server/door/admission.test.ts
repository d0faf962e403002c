import {describe, expect, test} from 'vitest';
import {
  about,
  clubForThisFile,
  everyDay,
  expectOutcome,
} from '../testing/test-club';

const club = await clubForThisFile();

describe('a lost reply', () => {
  test('is answered again before any rule runs, even after a rotation and a day', async () => {
    const gym = await club.branch();
    const member = await club.holder(gym);
    const first = await expectOutcome(
      member.scan(gym, {attemptId: 'one'}),
      'ok',
    );
    await gym.admin.call('POST /codes/:id/rotate', about(gym));
    club.travel(2, '23:00');
    expect(
      await expectOutcome(member.scan(gym, {attemptId: 'one'}), 'ok'),
    ).toEqual(first);
    expect(await member.balance()).toBe(7);
  });

  test("is not another member's, and a refused attempt runs afresh", async () => {
    const gym = await club.branch();
    const [member, newcomer] = [await club.holder(gym), await club.member()];
    await member.scan(gym, {attemptId: 'one'});
    await expectOutcome(
      newcomer.scan(gym, {attemptId: 'one'}),
      'no_valid_pass',
    );
    await club.sell(newcomer, gym);
    const {checkIn} = await expectOutcome(
      newcomer.scan(gym, {attemptId: 'one'}),
      'ok',
    );
    expect(checkIn.userId).toBe(newcomer.id);
  });
});

test.each([
  [1, '14:00', 0, '17:00'],
  [1, '14:00', -1, null],
  [1, '18:20', 0, '19:00'],
  [1, '22:00', 0, '19:00'],
  [1, '22:00', 1, null],
  [2, '17:00', 0, null],
])(
  'on day %i at %s%i ms the group on the check-in is the one at %s',
  async (day, time, offset, start) => {
    const gym = await club.branch({hours: everyDay('00:00', '24:00')});
    const [member, coach] = [await club.holder(gym), await club.coach(gym)];
    const groups = [
      await club.group(coach),
      await club.group(coach, {startTime: '19:00'}),
    ];
    await club.group(coach, {startTime: '18:00'});
    for (const group of groups) {
      await member.call('POST /groups/:id/join', about(group));
    }
    club.travelTo(club.moment(day, time) + offset);
    const {checkIn, training} = await expectOutcome(member.scan(gym), 'ok');
    const id = groups.find(group => group.startTime === start)?.id ?? null;
    expect([checkIn.groupId, training?.id ?? null]).toEqual([id, id]);
  },
);
