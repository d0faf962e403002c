// A check-in made by staff: the same ladder, at the time that it belongs to.
import {
  clubDate,
  clubMoment,
  endOf,
  shiftDate,
} from '@boxing-club/contract/club-time';
import type {ParsedOf} from '@boxing-club/contract/endpoints';
import type {Admission} from '@boxing-club/contract/subjects/door';
import {
  listTakesCheckIns,
  type Training,
  type TrainingKey,
} from '@boxing-club/contract/subjects/trainings';
import type {Scope} from '../database/store';
import {Refusal, badField, found} from '../errors/refusal';
import {coachTrainingsOn} from '../schedule/coach-day';
import {timeSpanOf} from '../schedule/trainings';
import {findUser, type UserRecord} from '../users/users';

import {checkIn} from './check-in';

type ManualCheckIn = ParsedOf<'POST /checkins/manual', 'body'>;

async function listedTraining(
  scope: Scope,
  {coachId}: UserRecord,
  {userId, branchId}: ManualCheckIn,
  {kind, id, date}: TrainingKey,
): Promise<Training> {
  const entries = coachId ? await coachTrainingsOn(scope, coachId, date) : [];
  const entry = entries.find(
    ({training, booking}) =>
      training.kind === kind &&
      training.id === id &&
      training.branchId === branchId &&
      (!booking || booking.userId === userId),
  );
  return found(entry, 'training').training;
}

/** After the training's end, that day, it is entered as of the start. */
function timeOnList(training: Training, now: number): number | undefined {
  const span = timeSpanOf(training);
  if (!listTakesCheckIns(span, now)) {
    throw new Refusal('training_not_now');
  }
  return now >= endOf(span) ? span.startsAt : undefined;
}

function earlierTime(text: string, now: number): number {
  const at = Date.parse(text);
  if (at > now || at < clubMoment(shiftDate(clubDate(now), -1))) {
    throw badField('at', 'at_range');
  }
  return at;
}

export async function checkInByHand(
  scope: Scope,
  staff: UserRecord,
  isAdmin: boolean,
  entry: ManualCheckIn,
): Promise<Admission | Refusal> {
  const {db, now} = scope;
  const {userId, branchId, attemptId} = entry;
  if (entry.at && !isAdmin) {
    throw new Refusal('forbidden');
  }
  const member = found(await findUser(db, userId), 'userId');
  const training =
    entry.training &&
    (await listedTraining(scope, staff, entry, entry.training));
  const at = training
    ? timeOnList(training, now)
    : entry.at
      ? earlierTime(entry.at, now)
      : undefined;
  return checkIn(scope, {
    member,
    branchId,
    attemptId,
    at,
    training,
    hereOnly: !isAdmin,
    proof: {byUserId: staff.id},
  });
}
