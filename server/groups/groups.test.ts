import {expect, test} from 'vitest';
import {about, clubForThisFile, expectOutcome} from '../testing/test-club';
import {editGroup as edit, join, timetableOf} from '../testing/timetable';

const club = await clubForThisFile();

const {branchWithCoach} = timetableOf(club);

test('the reasons against joining come in order, and the detail says the same beforehand', async () => {
  const {branch, coach} = await branchWithCoach();
  const other = await branchWithCoach();
  const group = await club.group(coach, {audience: 'women', capacity: 1});
  await join(await club.holder(branch), group);
  const member = await club.holder(other.branch, {}, {gender: 'unspecified'});
  const theirs = [
    await club.group(other.coach),
    await club.group(other.coach, {weekdays: [2]}),
    await club.group(other.coach, {weekdays: [4]}),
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
  await edit(branch, group, {capacity: 2});
  await refusedAs('group_limit');
  await member.call('POST /groups/:id/leave', about(theirs[0]!));
  await club.sell(member, branch, {kind: 'single'});
  await refusedAs('membership_required');
  await club.sell(member, branch);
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
  const {branch, coach} = await branchWithCoach();
  const member = await club.holder(branch, {validDays: 1});
  club.travel(2, '00:00');
  await expectOutcome(
    join(member, await club.group(coach)),
    'membership_required',
  );
});

test('an edit that would break a rule is refused until the admin removes a member', async () => {
  const {branch, coach} = await branchWithCoach();
  const group = await club.group(coach);
  const [man, woman] = [
    await club.holder(branch, {}, {gender: 'm'}),
    await club.holder(branch),
  ];
  await Promise.all([join(man, group), join(woman, group)]);
  await expectOutcome(
    edit(branch, group, {capacity: 1}),
    'capacity_below_members',
  );
  await expectOutcome(
    edit(branch, group, {audience: 'women'}),
    'group_has_men',
  );
  await expectOutcome(
    edit(branch, group, {coachId: (await branchWithCoach()).coach.coachId}),
    'coach_not_at_branch',
  );
  await branch.admin.call('DELETE /groups/:id/members/:userId', {
    params: {id: group.id, userId: man.id},
  });
  await expectOutcome(
    edit(branch, group, {capacity: 1, audience: 'women'}),
    'ok',
  );
  expect(
    await branch.admin.call('GET /groups/:id/members', about(group)),
  ).toMatchObject([{userId: woman.id}]);
});

test("an inactive group is the admin's alone, keeps its members, and cannot resume over their limit", async () => {
  const {branch, coach} = await branchWithCoach();
  const [member, group] = [await club.holder(branch), await club.group(coach)];
  await join(member, group);
  await edit(branch, group, {active: false});
  await expectOutcome(join(await club.holder(branch), group), 'group_closed');
  expect(
    (await member.call('GET /branches/:id', about(branch))).groups,
  ).toEqual([]);
  expect(
    (await branch.admin.call('GET /branches/:id/catalog', about(branch)))
      .groups,
  ).toMatchObject([{active: false, freeSpots: 9}]);
  for (const startTime of ['08:00', '10:00', '12:00']) {
    await expectOutcome(
      join(member, await club.group(coach, {startTime})),
      'ok',
    );
  }
  await expectOutcome(edit(branch, group, {active: true}), 'group_limit');
});
