import {clubDate} from '@boxing-club/contract/club-time';
import type {Admission} from '@boxing-club/contract/subjects/door';
import type {Training} from '@boxing-club/contract/subjects/trainings';
import {bookingById, setBookingStatus} from '../bookings/bookings';
import {
  checkInView,
  saveCheckIn,
  type CheckInRow,
} from '../check-ins/check-ins';
import {newId} from '../database/ids';
import type {Db, Scope} from '../database/store';
import {groupById} from '../groups/groups';
import {
  passById,
  passView,
  takeSession,
  type PassRecord,
} from '../passes/passes';
import {nearestGroup} from '../schedule/group-arrival';
import {bookingTraining, groupTraining} from '../schedule/trainings';
import {memberNameOf, type Named} from '../users/users';
import type {Entry} from './ladder';

export interface Arrival {
  member: Named & {id: string};
  branchId: string;
  attemptId?: string;
  /** A scanned secret, or the member of staff who vouches in its place. */
  proof: {secret: string} | {byUserId: string};
}

async function trainingOf(
  db: Db,
  {bookingId, groupId, at}: CheckInRow,
): Promise<Training | null> {
  if (bookingId) {
    return bookingTraining(await bookingById(db, bookingId));
  }
  return groupId
    ? groupTraining(await groupById(db, groupId), clubDate(at))
    : null;
}

/** `paidFrom` spares a lookup when the pass is at hand. */
export async function admissionOf(
  {db, now}: Scope,
  member: Named,
  visit: CheckInRow,
  paidFrom?: PassRecord,
): Promise<Admission> {
  const pass = paidFrom ?? (await passById(db, visit.passId));
  return {
    checkIn: checkInView({
      ...visit,
      branchName: pass.branchName,
      passTitle: pass.title,
    }),
    pass: passView(pass, now),
    memberName: memberNameOf(member),
    training: await trainingOf(db, visit),
  };
}

export async function admit(
  scope: Scope,
  arrival: Arrival,
  {pass, booking, source}: Entry,
): Promise<Admission> {
  const {db, now} = scope;
  const {member, branchId, attemptId = null, proof} = arrival;
  const group = await nearestGroup(scope, member.id, branchId);
  const visit: CheckInRow = {
    id: newId(),
    userId: member.id,
    branchId,
    passId: pass.id,
    groupId: group?.id ?? null,
    bookingId: booking?.id ?? null,
    bookingStatusBefore: booking?.status ?? null,
    at: now,
    source,
    byUserId: 'byUserId' in proof ? proof.byUserId : null,
    attemptId,
    undoneAt: null,
    undoneBy: null,
  };
  await saveCheckIn(db, visit);
  if (booking) {
    // The booking took its session when it was requested.
    await setBookingStatus(db, booking.id, 'done');
  }
  return admissionOf(
    scope,
    member,
    visit,
    booking ? pass : await takeSession(db, pass),
  );
}
