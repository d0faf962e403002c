import {expect, test} from 'vitest';
import {about, clubForThisFile, expectOutcome} from '../testing/test-club';

const club = await clubForThisFile();

const join = (member, group) =>
  member.attempt('POST /groups/:id/join', about(group));
const edit = (gym, group, body) =>
  gym.admin.attempt('PATCH /groups/:id', {...about(group), body});

async function gymWithCoach() {
  const gym = await club.branch();
  return {gym, coach: await club.coach(gym)};
}

test('the reasons against joining come in order, and the detail says the same beforehand', async () => {
  const {gym, coach} = await gymWithCoach();
  const other = await gymWithCoach();
  const group = await club.group(coach, {audience: 'women', capacity: 1});
  await join(await club.holder(gym), group);
  const member = await club.holder(other.gym, {}, {gender: 'unspecified'});
  const theirs = [
    await club.group(other.coach),
    await club.group(other.coach),
    await club.group(other.coach),
  ];
  for (const each of theirs) {
    await expectOutcome(join(member, each), 'ok');
  }
  async function refusedAs(reason) {
    expect(
      (await member.call('GET /groups/:id', about(group))).joinRefusal,
    ).toBe(reason);
    await expectOutcome(join(member, group), reason);
  }

  await refusedAs('women_only');
  await member.call('PATCH /me', {body: {gender: 'f'}});
  await refusedAs('group_full');
  await edit(gym, group, {capacity: 2});
  await refusedAs('group_limit');
  await member.call('POST /groups/:id/leave', about(theirs[0]!));
  await club.sell(member, gym, {kind: 'single'});
  await refusedAs('membership_required');
  await club.sell(member, gym);
  await join(member, group);
  expect(await expectOutcome(join(member, group), 'ok')).toMatchObject({
    joined: true,
    freeSpots: 0,
    joinRefusal: null,
  });
  await expectOutcome(
    member.attempt('PATCH /me', {body: {gender: 'm'}}),
    'in_womens_group',
  );
});

test('an expired membership does not qualify', async () => {
  const {gym, coach} = await gymWithCoach();
  const member = await club.holder(gym, {validDays: 1});
  club.travel(2, '00:00');
  await expectOutcome(
    join(member, await club.group(coach)),
    'membership_required',
  );
});

test('an edit that would break a rule is refused until the admin removes a member', async () => {
  const {gym, coach} = await gymWithCoach();
  const group = await club.group(coach);
  const [man, woman] = [
    await club.holder(gym, {}, {gender: 'm'}),
    await club.holder(gym),
  ];
  await Promise.all([join(man, group), join(woman, group)]);
  await expectOutcome(
    edit(gym, group, {capacity: 1}),
    'capacity_below_members',
  );
  await expectOutcome(edit(gym, group, {audience: 'women'}), 'group_has_men');
  await expectOutcome(
    edit(gym, group, {coachId: (await gymWithCoach()).coach.coachId}),
    'coach_not_at_branch',
  );
  await gym.admin.call('DELETE /groups/:id/members/:userId', {
    params: {id: group.id, userId: man.id},
  });
  await expectOutcome(edit(gym, group, {capacity: 1, audience: 'women'}), 'ok');
  expect(
    await gym.admin.call('GET /groups/:id/members', about(group)),
  ).toMatchObject([{userId: woman.id}]);
});

test("an inactive group is the admin's alone, keeps its members, and cannot resume over their limit", async () => {
  const {gym, coach} = await gymWithCoach();
  const [member, group] = [await club.holder(gym), await club.group(coach)];
  await join(member, group);
  await edit(gym, group, {active: false});
  await expectOutcome(join(await club.holder(gym), group), 'group_closed');
  expect((await member.call('GET /branches/:id', about(gym))).groups).toEqual(
    [],
  );
  expect(
    (await gym.admin.call('GET /branches/:id/catalog', about(gym))).groups,
  ).toMatchObject([{active: false, freeSpots: 9}]);
  for (let count = 0; count < 3; count++) {
    await expectOutcome(join(member, await club.group(coach)), 'ok');
  }
  await expectOutcome(edit(gym, group, {active: true}), 'group_limit');
});
