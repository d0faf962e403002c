import fc from 'fast-check';
import {expect, test} from 'vitest';
import {about, clubForThisFile, expectOutcome} from '../testing/test-club';
import {editGroup, join, noticeTitles, timetableOf} from '../testing/timetable';

const club = await clubForThisFile();
const {branchWithCoach, dayOf, editBranch, seated, weekOf} = timetableOf(club);

async function groupOfTwo() {
  const {branch, coach} = await branchWithCoach();
  const group = await club.group(coach);
  const member = await seated(branch, group);
  await seated(branch, group, 'Бота');
  return {branch, coach, group, member};
}

test('a move, new days and a new coach leave the past with its time, its coach and its count', async () => {
  const {branch, coach, group, member} = await groupOfTwo();
  const successor = await club.coach(branch, {displayName: 'Дана'});
  club.travel(1, '16:50');
  await member.scan(branch);
  club.travel(4, '12:00');
  await editGroup(branch, group, {
    startTime: '08:00',
    weekdays: [2, 4, 6],
    coachId: successor.coachId,
  });

  expect(await weekOf(member)).toEqual(['1 17:00', '3 17:00', '6 08:00']);
  expect([await dayOf(coach, 1), await dayOf(coach, 6)]).toEqual([
    ['17:00 1/2'],
    [],
  ]);
  expect([await dayOf(successor, 2), await dayOf(successor, 6)]).toEqual([
    [],
    ['08:00 0/2'],
  ]);
  expect(await noticeTitles(member)).toEqual([
    'У группы новое расписание',
    'У группы новый тренер',
  ]);
  expect((await member.call('GET /me/notifications')).items[1]?.body).toContain(
    'вт, чт, сб в 08:00',
  );
});

test('a training that has begun stays, and is not held twice that day', async () => {
  const {branch, group, member} = await groupOfTwo();
  club.travel(1, '17:05');
  await editGroup(branch, group, {startTime: '20:00'});
  await editGroup(branch, group, {startTime: '20:30'});
  expect(await weekOf(member)).toEqual(['1 17:00', '3 20:30', '5 20:30']);
  const {training} = await expectOutcome(member.scan(branch), 'ok');
  expect(Date.parse(training.startsAt)).toBe(club.moment(1, '17:00'));
});

test("a move to an hour that is over cancels today's training, and moving back restores it", async () => {
  const {branch, group, member} = await groupOfTwo();
  await editGroup(branch, group, {startTime: '08:00'});
  expect((await weekOf(member))[0]).toBe('3 08:00');
  await editGroup(branch, group, {startTime: '17:00'});
  expect((await weekOf(member))[0]).toBe('1 17:00');
});

test('a new group is not listed before it existed', async () => {
  const {coach} = await branchWithCoach();
  club.travel(3, '19:00');
  await club.group(coach);
  expect([
    await dayOf(coach, 1),
    await dayOf(coach, 3),
    await dayOf(coach, 5),
  ]).toEqual([[], [], ['17:00 0/0']]);
});

test('leaving, joining again and deleting the account keep the days that were', async () => {
  const {coach, group, member} = await groupOfTwo();
  club.travel(2, '12:00');
  await member.call('POST /groups/:id/leave', about(group));
  club.travel(4, '12:00');
  await join(member, group);
  expect(await weekOf(member)).toEqual(['1 17:00', '5 17:00']);
  await member.call('DELETE /me');
  expect([
    await dayOf(coach, 1),
    await dayOf(coach, 3),
    await dayOf(coach, 5),
  ]).toEqual([['17:00 0/2'], ['17:00 0/1'], ['17:00 0/1']]);
});

test('members hear once that their group stopped, resumed or dropped them, and not of its capacity', async () => {
  const {branch, group, member} = await groupOfTwo();
  const remove = () =>
    branch.admin.call('DELETE /groups/:id/members/:userId', {
      params: {id: group.id, userId: member.id},
    });
  for (const edit of [
    {capacity: 5},
    {active: false},
    {active: false},
    {startTime: '09:00'},
    {active: true},
  ]) {
    await expectOutcome(editGroup(branch, group, edit), 'ok');
  }
  await remove();
  await remove();
  expect(await noticeTitles(member)).toEqual([
    'Группа больше не занимается',
    'Группа снова занимается',
    'Вы больше не в группе',
  ]);
});

const day = fc.integer({min: 1, max: 7});
const change = fc.oneof(
  fc
    .record({startTime: fc.constantFrom('08:00', '12:00', '20:00')})
    .map(group => ({group})),
  fc
    .record({weekdays: fc.uniqueArray(day, {minLength: 1})})
    .map(group => ({group})),
  fc.record({active: fc.boolean()}).map(group => ({group})),
  fc.record({active: fc.boolean()}).map(branch => ({branch})),
  fc.record({close: day}),
  fc.record({open: day}),
  fc.record({seat: fc.constantFrom('join', 'leave')}),
);

test('no run of changes alters a training that has ended, or holds two on a day', async () => {
  const steps = fc.array(fc.tuple(fc.integer({min: 1, max: 18}), change), {
    minLength: 8,
    maxLength: 8,
  });
  await fc.assert(
    fc.asyncProperty(steps, async run => {
      await club.newWeek();
      const {branch, coach} = await branchWithCoach();
      const group = await club.group(coach, {weekdays: [1, 2, 3, 4, 5, 6, 7]});
      const member = await seated(branch, group);
      const ended = week =>
        week.filter(
          each =>
            club.moment(Number(each[0]), each.slice(2)) + 90 * 60_000 <=
            club.now(),
        );
      for (const [hours, step] of run as any) {
        club.advanceClock(hours * 3_600_000 + 60_000);
        const before = ended(await weekOf(member));
        if (step.group) {
          await editGroup(branch, group, step.group);
        } else if (step.seat) {
          await member.attempt(
            `POST /groups/:id/${step.seat}` as any,
            about(group),
          );
        } else {
          const dates = [club.date(step.close ?? step.open ?? 1)];
          await editBranch(
            branch,
            step.branch ??
              (step.close
                ? {addClosedDates: dates}
                : {removeClosedDates: dates}),
          );
        }
        const after = await weekOf(member);
        expect(ended(after)).toEqual(before);
        expect(new Set(after.map(each => each[0])).size).toBe(after.length);
      }
    }),
    {seed: 14, numRuns: 15},
  );
});
