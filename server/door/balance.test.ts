import {
  HOUR,
  MINUTE,
  clubDate,
  clubMoment,
} from '@boxing-club/contract/club-time';
import fc from 'fast-check';
import {afterAll, expect, test} from 'vitest';
import {about, openTestClub} from '../testing/test-club';

const club = await openTestClub();
afterAll(club.close);

const branchIndex = fc.nat(1);
const act = fc.oneof(
  {
    weight: 2,
    arbitrary: fc.record({
      act: fc.constant('buy'),
      branchIndex,
      sessions: fc.integer({min: 1, max: 3}),
      validDays: fc.integer({min: 1, max: 4}),
    }),
  },
  {
    weight: 5,
    arbitrary: fc.record({
      act: fc.constantFrom('scan', 'scan', 'desk', 'retry'),
      branchIndex,
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      act: fc.constant('book'),
      branchIndex,
      hoursOn: fc.constantFrom(3, 4, 24),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      act: fc.constantFrom('undo', 'undo', 'accept', 'decline', 'cancel'),
      branchIndex: fc.constant(0),
      back: fc.nat(1),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      act: fc.constant('wait'),
      branchIndex,
      minutes: fc.constantFrom(10, 179, 180, 200, 1440),
      sweep: fc.boolean(),
    }),
  },
);

test('sessions bought always equal those left plus those spent', async () => {
  const branches = [await club.branch(), await club.branch()];
  const times = Array.from(
    {length: 14},
    (_, index) => `${String(index + 7).padStart(2, '0')}:00`,
  );
  const seen = new Set<string>();

  async function live(acts): Promise<void> {
    await club.newWeek(5);
    const member = await club.member();
    const coaches = [
      await club.coach(branches[0]!, {times}),
      await club.coach(branches[1]!, {times}),
    ];
    const visits: any[] = [];
    const bookings: any[] = [];
    let bought = 0;
    let forfeited = 0;
    let attempts = 0;

    async function perform(step): Promise<any> {
      const [branch, coach] = [
        branches[step.branchIndex]!,
        coaches[step.branchIndex]!,
      ];
      const [visit, booking] = [
        visits.at(-1 - step.back),
        bookings.at(-1 - step.back),
      ];
      switch (step.act) {
        case 'buy':
          bought += step.sessions;
          return void (await club.sell(member, branch, step));
        case 'wait':
          club.advanceClock(step.minutes * MINUTE);
          return step.sweep ? club.sweep() : undefined;
        case 'scan':
        case 'retry':
          return member.scan(branch, {
            attemptId: `${step.act === 'scan' ? ++attempts : attempts}`,
          });
        case 'desk':
          return branch.admin.attempt('POST /checkins/manual', {
            body: {userId: member.id, branchId: branch.id},
          });
        case 'undo':
          return (
            visit &&
            branches
              .find(({id}) => id === visit.branchId)!
              .admin.attempt('POST /checkins/:id/undo', about(visit))
          );
        case 'book': {
          const startsAt = new Date(
            (Math.floor(club.now() / HOUR) + step.hoursOn) * HOUR,
          ).toISOString();
          return member.attempt('POST /bookings', {
            body: {coachId: coach.coachId, branchId: branch.id, startsAt},
          });
        }
        default: {
          const by =
            step.act === 'cancel'
              ? member
              : coaches.find(({coachId}) => coachId === booking?.coachId)!;
          return (
            booking &&
            by.fetch(`/bookings/${booking.id}/${step.act}`, {method: 'POST'})
          );
        }
      }
    }

    for (const step of acts) {
      const answer = await perform(step);
      if (answer) {
        expect([200, 409]).toContain(answer.status);
        seen.add(
          `${step.act} ${answer.body.reason ?? (answer.body.checkIn?.bookingId ? 'covered' : 'ok')}`,
        );
      }
      if (answer?.status === 200) {
        const {body} = answer;
        visits.push(...(body.checkIn ? [body.checkIn] : []));
        bookings.push(...(step.act === 'book' ? [body] : []));
        forfeited +=
          step.act === 'cancel' &&
          Date.parse(body.startsAt) - club.now() < 12 * HOUR
            ? 1
            : 0;
      }

      const {items} = await member.call('GET /me/checkins');
      const now = await Promise.all(
        bookings.map(booking =>
          member.call('GET /bookings/:id', about(booking)),
        ),
      );
      const held = now.filter(
        ({status}) => status !== 'declined' && status !== 'cancelled',
      );
      const spent =
        items.filter(item => !item.bookingId).length + held.length + forfeited;
      expect((await member.balance()) + spent).toBe(bought);
    }
    for (const pass of (await member.call('GET /me/pass')).passes) {
      const ended = clubMoment(pass.endsAt) < clubMoment(clubDate(club.now()));
      expect(pass.status).toBe(
        pass.sessionsLeft === 0 ? 'used_up' : ended ? 'expired' : 'active',
      );
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(act, {minLength: 25, maxLength: 30}), live),
    {seed: 7701, numRuns: 30},
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      ...[
        'ok',
        'covered',
        'already_checked_in',
        'wrong_branch',
        'no_valid_pass',
        'branch_closed',
      ].map(end => `scan ${end}`),
      ...[
        'retry ok',
        'desk ok',
        'undo ok',
        'undo undo_too_late',
        'decline ok',
        'cancel ok',
      ],
    ]),
  );
}, 180_000);
