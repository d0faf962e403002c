import {
  CLOCK_SLACK,
  COVER_LEAD,
  REPEAT_WINDOW,
} from '@boxing-club/contract/club-rules';
import {clubDate, endOf} from '@boxing-club/contract/club-time';
import {DoorRefusal, type Admission} from '@boxing-club/contract/subjects/door';
import {adoptCheckIn} from '../bookings/adoption';
import {bookingsAround, withinCover} from '../bookings/bookings';
import {isOverdue, settleBookings} from '../bookings/outcomes';
import {findBranch, type BranchRecord} from '../branches/branches';
import {checkInsOfAttemptOrTime, type CheckInRow} from '../check-ins/check-ins';
import type {Db, Scope} from '../database/store';
import {clubSecret} from '../door-codes/door-codes';
import {Refusal} from '../errors/refusal';
import {livePassesOf, passById} from '../passes/passes';
import {timeSpanOf} from '../schedule/trainings';
import {sameSecret} from '../secrets';
import {admissionOf, admit, type Arrival, type Holdings} from './admission';
import {madeByAttempt} from './attempts';
import {recordRefusal} from './door-log';
import {explain} from './explanation';
import {climbLadder, type DoorFacts, type Ticket} from './ladder';

/** The source comes from which secret matched, never from the client. */
async function sourceOf(
  db: Db,
  branch: BranchRecord,
  {proof}: Arrival,
): Promise<DoorFacts['source']> {
  if ('byUserId' in proof) {
    return 'manual';
  }
  if (sameSecret(proof.secret, branch.qrSecret)) {
    return 'gym_qr';
  }
  return sameSecret(proof.secret, await clubSecret(db)) ? 'club_qr' : null;
}

async function holdingsOf(scope: Scope, arrival: Arrival): Promise<Holdings> {
  const {db, now} = scope;
  const {member, at = now, training} = arrival;
  const bookings = await bookingsAround(db, member.id, at);
  if (bookings.some(booking => isOverdue(booking, now))) {
    // The door never waits for the sweep: an unanswered request gives its session back now.
    await settleBookings(scope, bookings);
    return holdingsOf(scope, arrival);
  }
  const date = clubDate(at);
  const livePasses = await livePassesOf(db, member.id, date);
  return {
    // A pass sold under a clock that ran ahead admits today; no pass admits on a past day before its own.
    livePasses: livePasses.filter(
      ({startsAt}) => startsAt <= date || date === clubDate(now),
    ),
    bookings: bookings
      .filter(booking => !booking.checkInId && withinCover(booking, at))
      .sort(
        (one, other) =>
          Number(other.id === training?.id) - Number(one.id === training?.id),
      ),
  };
}

/** A covering booking comes before any pass: it is paid for already. */
async function ticketsOf(
  db: Db,
  {bookings, livePasses}: Holdings,
): Promise<Ticket[]> {
  const tickets: Ticket[] = [];
  for (const booking of bookings) {
    tickets.push({booking, pass: await passById(db, booking.passId)});
  }
  return tickets.concat(livePasses.map(pass => ({pass, booking: null})));
}

/** The attempt's own check-ins, and those that would make it a repeat: within three hours, or for the same training. */
function earlierCheckIns(
  {db, now}: Scope,
  {member, attemptId, at = now, training}: Arrival,
): Promise<CheckInRow[]> {
  const span = training && timeSpanOf(training);
  return checkInsOfAttemptOrTime(db, {
    userId: member.id,
    attemptId: attemptId ?? null,
    from: Math.min(
      at - REPEAT_WINDOW + 1,
      span ? span.startsAt - COVER_LEAD : at,
    ),
    until: Math.min(
      Math.max(at + REPEAT_WINDOW, span ? endOf(span) : at),
      now + CLOCK_SLACK,
    ),
  });
}

/** Runs under the member's lock. A refusal is returned, so that its record is kept. */
export async function checkIn(
  scope: Scope,
  arrival: Arrival,
): Promise<Admission | Refusal> {
  const {db, now} = scope;
  const {member, branchId, attemptId, at} = arrival;
  // First, since settling a booking can change a check-in.
  const holdings = await holdingsOf(scope, arrival);
  const checkIns = await earlierCheckIns(scope, arrival);
  const attempted = madeByAttempt(checkIns, attemptId);
  if (attempted) {
    return attempted.undoneAt === null
      ? admissionOf(scope, member, attempted)
      : new Refusal('attempt_undone');
  }
  const branch = await findBranch(db, branchId);
  if (!branch) {
    return new Refusal('code_invalid');
  }

  const tickets = await ticketsOf(db, holdings);
  const verdict = climbLadder({
    at: at ?? now,
    branch,
    source: await sourceOf(db, branch, arrival),
    earlier: checkIns.findLast(
      each => each.branchId === branchId && each.undoneAt === null,
    ),
    tickets: tickets.filter(
      ({pass}) => !arrival.hereOnly || pass.branchId === branchId,
    ),
  });
  if (!('reason' in verdict)) {
    return admit(scope, arrival, verdict, holdings);
  }
  if (verdict.reason === 'already_checked_in') {
    const here = holdings.bookings.filter(each => each.branchId === branchId);
    verdict.checkIn = await adoptCheckIn(scope, here, verdict.checkIn);
  }

  // Parsing keeps only the contract's fields: a branch's record holds its secret.
  const refusal = DoorRefusal.parse(
    await explain(scope, arrival, branch, verdict),
  );
  if (at === undefined) {
    // Only someone who is at the door now is the desk's to settle.
    await recordRefusal(scope, arrival, refusal);
  }
  return new Refusal(refusal.reason, refusal);
}
