import {REPEAT_WINDOW} from '@boxing-club/contract/club-rules';
import {clubDate} from '@boxing-club/contract/club-time';
import {DoorRefusal, type Admission} from '@boxing-club/contract/subjects/door';
import {bookingsAround, withinCover} from '../bookings/bookings';
import {isOverdue, settleBookings} from '../bookings/outcomes';
import {findBranch, type BranchRecord} from '../branches/branches';
import {checkInsOf, checkInsOfAttempt} from '../check-ins/check-ins';
import type {Db, Scope} from '../database/store';
import {clubSecret} from '../door-codes/door-codes';
import {Refusal} from '../errors/refusal';
import {livePassesOf, passById} from '../passes/passes';
import {sameSecret} from '../secrets';
import {admissionOf, admit, type Arrival} from './admission';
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

/** A covering booking comes before any pass: it is paid for already. */
async function ticketsOf(scope: Scope, userId: string): Promise<Ticket[]> {
  const {db, now} = scope;
  const bookings = await bookingsAround(db, userId, now);
  if (bookings.some(booking => isOverdue(booking, now))) {
    // The door never waits for the sweep: an unanswered request gives its session back now.
    await settleBookings(scope, bookings);
    return ticketsOf(scope, userId);
  }
  const tickets: Ticket[] = [];
  for (const booking of bookings) {
    if (booking.status !== 'done' && withinCover(booking, now)) {
      tickets.push({booking, pass: await passById(db, booking.passId)});
    }
  }
  const passes = await livePassesOf(db, userId, clubDate(now));
  return tickets.concat(passes.map(pass => ({pass, booking: null})));
}

/** Runs under the member's lock. A refusal is returned, so that its record is kept. */
export async function checkIn(
  scope: Scope,
  arrival: Arrival,
): Promise<Admission | Refusal> {
  const {db, now} = scope;
  const {member, branchId, attemptId} = arrival;
  const [earlier] = attemptId
    ? await checkInsOfAttempt(db, {userId: member.id, attemptId})
    : [];
  if (earlier) {
    return admissionOf(scope, member, earlier);
  }
  const branch = await findBranch(db, branchId);
  if (!branch) {
    return new Refusal('code_invalid');
  }

  const visits = await checkInsOf(db, member.id, now - REPEAT_WINDOW);
  const verdict = climbLadder({
    now,
    branch,
    source: await sourceOf(db, branch, arrival),
    lastCheckIn: visits.findLast(visit => visit.branchId === branchId),
    tickets: await ticketsOf(scope, member.id),
  });
  if (!('reason' in verdict)) {
    return admit(scope, arrival, verdict);
  }

  // Parsing keeps only the contract's fields: a branch's record holds its secret.
  const refusal = DoorRefusal.parse(
    await explain(scope, arrival, branch, verdict),
  );
  await recordRefusal(scope, arrival, refusal);
  return new Refusal(refusal.reason, refusal);
}
