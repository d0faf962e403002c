import {clubDate} from '@boxing-club/contract/club-time';
import type {Admission} from '@boxing-club/contract/subjects/door';
import type {Training} from '@boxing-club/contract/subjects/trainings';
import {joinVisit} from '../bookings/adoption';
import {bookingById, type BookingRecord} from '../bookings/bookings';
import {
  checkInView,
  saveCheckIn,
  type CheckInRow,
} from '../check-ins/check-ins';
import {newId} from '../database/ids';
import type {Db, Scope} from '../database/store';
import {changePass} from '../passes/ledger';
import {
  livePassesOf,
  passById,
  passView,
  type PassRecord,
} from '../passes/passes';
import {nearestGroup} from '../schedule/group-arrival';
import {
  bookingTraining,
  groupTraining,
  groupTrainingOn,
} from '../schedule/trainings';
import {memberNameOf, type Named} from '../users/users';
import type {Entry} from './ladder';

export interface Arrival {
  member: Named & {id: string};
  branchId: string;
  attemptId?: string;
  /** A scanned secret, or the member of staff who vouches in its place. */
  proof: {secret: string} | {byUserId: string};
  /** When the member came, if staff enter it later. */
  at?: number;
  /** The coach's list that it is made from. */
  training?: Training;
  /** A coach never learns where else a member holds a pass. */
  hereOnly?: boolean;
}

async function trainingOf(
  db: Db,
  {trainingId, bookingId, groupId, at}: CheckInRow,
): Promise<Training | null> {
  const id = trainingId ?? bookingId ?? groupId;
  if (!id) {
    return null;
  }
  return id === groupId
    ? groupTrainingOn(db, id, clubDate(at))
    : bookingTraining(await bookingById(db, id));
}

function describe(
  now: number,
  member: Named,
  checkIn: CheckInRow,
  pass: PassRecord,
  livePasses: PassRecord[],
): Omit<Admission, 'training'> {
  const next = livePasses.find(
    ({id, branchId}) => branchId === pass.branchId && id !== pass.id,
  );
  return {
    checkIn: checkInView({
      ...checkIn,
      branchName: pass.branchName,
      passTitle: pass.title,
    }),
    pass: passView(pass, now),
    nextPass: next ? passView(next, now) : null,
    memberName: memberNameOf(member),
  };
}

/** An earlier check-in, with the balance as it is now. */
export async function admissionOf(
  scope: Scope,
  member: Named,
  checkIn: CheckInRow,
): Promise<Admission> {
  const {db, now} = scope;
  const livePasses = await livePassesOf(db, checkIn.userId, clubDate(now));
  const pass = await passById(db, checkIn.passId);
  return {
    ...describe(now, member, checkIn, pass, livePasses),
    training: await trainingOf(db, checkIn),
  };
}

/** What the member holds at the time of arrival. */
export interface Holdings {
  /** At any branch, in spending order. */
  livePasses: PassRecord[];
  /** At any branch: those that cover the arrival, and have no check-in yet. */
  bookings: BookingRecord[];
}

export async function admit(
  scope: Scope,
  {member, branchId, attemptId, proof, at, training}: Arrival,
  {pass, booking, source}: Entry,
  {livePasses, bookings}: Holdings,
): Promise<Admission> {
  const {db, now} = scope;
  const byUserId = 'byUserId' in proof ? proof.byUserId : null;
  const meeting = training
    ? undefined
    : await nearestGroup({db, now: at ?? now}, member.id, branchId);
  const attended =
    training ?? (meeting ? groupTraining(meeting, meeting.date) : null);
  const checkIn: CheckInRow = {
    id: newId(),
    userId: member.id,
    branchId,
    passId: pass.id,
    groupId: attended?.kind === 'group' ? attended.id : null,
    bookingId: booking?.id ?? null,
    trainingId: training?.id ?? null,
    bookingStatusBefore: null,
    at: at ?? now,
    enteredAt: at === undefined ? null : now,
    source,
    byUserId,
    attemptId: attemptId ?? null,
    undoneAt: null,
    undoneBy: null,
  };
  await saveCheckIn(db, checkIn);
  for (const covering of bookings.filter(each => each.branchId === branchId)) {
    await joinVisit(db, covering, checkIn);
  }
  const charged = await changePass(
    scope,
    pass,
    // A booking took its session when it was requested.
    {sessions: booking ? 0 : -1},
    {kind: 'check_in', byUserId: byUserId ?? member.id, checkInId: checkIn.id},
  );
  return {
    ...describe(now, member, checkIn, charged, livePasses),
    training: booking ? await trainingOf(db, checkIn) : attended,
  };
}
