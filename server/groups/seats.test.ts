import {expect, test} from 'vitest';
import {about, clubForThisFile, expectOutcome} from '../testing/test-club';
import {editGroup, join, noticeTitles, timetableOf} from '../testing/timetable';

const club = await clubForThisFile();
const {branchWithCoach, dayOf, seated} = timetableOf(club);

const detail = (member, group) => member.call('GET /groups/:id', about(group));

test('a seat is held for 14 days after the last membership, then goes to the next who needs it', async () => {
  const {branch, coach} = await branchWithCoach();
  const group = await club.group(coach, {capacity: 2});
  const first = await seated(branch, group, 'Әсел', 1);
  const second = await seated(branch, group, 'Бота', 2);
  const payer = await club.holder(branch);

  club.travel(15, '23:59');
  await expectOutcome(join(payer, group), 'group_full');
  club.travel(16, '00:00');
  expect(await detail(payer, group)).toMatchObject({
    freeSpots: 1,
    joinRefusal: null,
  });
  club.travel(17, '00:00');
  expect(await expectOutcome(join(payer, group), 'ok')).toMatchObject({
    freeSpots: 1,
  });

  expect([await noticeTitles(first), await noticeTitles(second)]).toEqual([
    ['Вы больше не в группе'],
    [],
  ]);
  expect(
    await branch.admin.call('GET /groups/:id/members', about(group)),
  ).toMatchObject([
    {userId: payer.id, lapsed: false},
    {userId: second.id, lapsed: true},
  ]);
});

test('a lapsed member is not expected, and renewing brings the seat back from that day', async () => {
  const {branch, coach} = await branchWithCoach();
  const group = await club.group(coach);
  const member = await seated(branch, group, 'Әсел', 1);
  club.travel(18, '10:00');
  expect(await detail(member, group)).toMatchObject({
    joined: true,
    joinRefusal: 'membership_required',
  });
  await expectOutcome(join(member, group), 'membership_required');
  expect(await member.call('GET /me/next-training')).toEqual({training: null});

  await club.sell(member, branch);
  expect(await detail(member, group)).toMatchObject({
    joined: true,
    joinRefusal: null,
  });
  expect([
    await dayOf(coach, 15),
    await dayOf(coach, 17),
    await dayOf(coach, 19),
  ]).toEqual([['17:00 0/1'], ['17:00 0/0'], ['17:00 0/1']]);
});

test("lapsed seats stand in the way of neither the member's other groups nor an edit", async () => {
  const {branch, coach} = await branchWithCoach();
  const member = await club.holder(branch, {validDays: 1}, {gender: 'm'});
  const groups = [];
  for (const startTime of ['08:00', '10:00', '15:00']) {
    groups.push(await club.group(coach, {startTime}));
    await expectOutcome(join(member, groups.at(-1)), 'ok');
    club.advanceClock(1000);
  }
  club.travel(16, '10:00');
  const other = await branchWithCoach();
  await club.sell(member, other.branch);
  await expectOutcome(join(member, await club.group(other.coach)), 'ok');
  await expectOutcome(editGroup(branch, groups[1], {audience: 'women'}), 'ok');
  const seats = await Promise.all(groups.map(group => detail(member, group)));
  expect(seats.map(seat => seat.joined)).toEqual([false, false, true]);
});

test('a membership qualifies while bookings hold its last sessions, and not once they are spent', async () => {
  const {branch, coach} = await branchWithCoach();
  const group = await club.group(coach);
  const [booked, spent] = [
    await club.holder(branch, {sessions: 1}),
    await club.holder(branch, {sessions: 1}),
  ];
  await club.book(booked, coach, 2, '13:00');
  await spent.scan(branch);
  await expectOutcome(join(booked, group), 'ok');
  await expectOutcome(join(spent, group), 'membership_required');
});

test('a cancelled membership ends on the day of cancelling', async () => {
  const {branch, coach} = await branchWithCoach();
  const group = await club.group(coach, {capacity: 1});
  const member = await seated(branch, group, 'Әсел', 365);
  const {pass} = await member.call('GET /me/pass');
  await branch.admin.call('POST /passes/:id/cancel', {
    ...about(pass!),
    body: {note: 'Переезд'},
  });
  club.travel(15, '10:00');
  expect((await detail(coach, group)).freeSpots).toBe(0);
  club.travel(16, '10:00');
  expect((await detail(coach, group)).freeSpots).toBe(1);
});
