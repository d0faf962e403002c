import {COVER_LEAD} from '@boxing-club/contract/club-rules';
import {
  DAY,
  clubDate,
  clubMoment,
  endOf,
} from '@boxing-club/contract/club-time';
import type {ParsedOf, ReplyOf} from '@boxing-club/contract/endpoints';
import {type TrainingKey} from '@boxing-club/contract/subjects/trainings';
import {selectDoorCheckIns, type CheckInRow} from '../check-ins/check-ins';
import {isoMomentOrNull} from '../database/queries';
import type {Scope} from '../database/store';
import {Refusal, found} from '../errors/refusal';
import {isExpectedAt, seatsOf} from '../groups/seat-holding';
import {usersIn} from '../groups/seats';
import {coachTrainingsOn, type CoachDayEntry} from '../schedule/coach-day';
import {timeSpanOf} from '../schedule/trainings';
import {memberNameOf, type Named} from '../users/users';

type Attendance = ReplyOf<'GET /coach/attendance'>;
type Expected = Named & {userId: string};

async function expectedAt(
  {db, now}: Scope,
  {booking, meeting}: CoachDayEntry,
): Promise<Expected[]> {
  if (booking) {
    return [booking];
  }
  const seats = await seatsOf(db, {groupId: meeting.id}, meeting.startsAt);
  const members = await usersIn(
    db,
    seats.filter(seat => isExpectedAt(seat, meeting, now)),
  );
  return members.map(member => ({...member, userId: member.id}));
}

/**
 * A check-in from a coach's list is on that list alone. Any other is on the list
 * of the group or booking that it was made for, and wherever its member is expected.
 */
function isOnList(
  checkIn: CheckInRow,
  {training, booking}: CoachDayEntry,
  expected: Set<string>,
): boolean {
  const span = timeSpanOf(training);
  const inTime =
    checkIn.at >= span.startsAt - COVER_LEAD && checkIn.at < endOf(span);
  // Not by the hour alone: the group may have been moved since the check-in.
  const thatDay = clubDate(checkIn.at) === clubDate(span.startsAt);
  const nearest = Math.abs(checkIn.at - span.startsAt) < DAY / 2;
  if (checkIn.trainingId !== null) {
    return checkIn.trainingId === training.id && nearest;
  }
  return (
    checkIn.id === booking?.checkInId ||
    (checkIn.groupId === training.id && thatDay) ||
    (expected.has(checkIn.userId) && inTime)
  );
}

/** Those expected, then whoever else came for the training. */
export async function attendanceOf(
  scope: Scope,
  entry: CoachDayEntry,
): Promise<Attendance> {
  const {db} = scope;
  const {training, booking} = entry;
  const {kind, id, branchId} = training;
  const span = timeSpanOf(training);
  const date = clubDate(span.startsAt);
  const expected = await expectedAt(scope, entry);
  const expectedIds = new Set(expected.map(person => person.userId));
  // A booking may have adopted a check-in from before its cover.
  const around = await selectDoorCheckIns(
    db,
    branchId,
    clubMoment(date) - 2 * COVER_LEAD,
  )
    .where('checkIns.at', '<', Math.max(clubMoment(date) + DAY, endOf(span)))
    .where(eb =>
      eb.or([
        eb('trainingId', '=', id),
        eb('groupId', '=', id),
        ...(expected.length > 0
          ? [eb('checkIns.userId', 'in', [...expectedIds])]
          : []),
      ]),
    )
    .execute();
  const checkIns = around.filter(checkIn =>
    isOnList(checkIn, entry, expectedIds),
  );
  const absences = await db
    .selectFrom('absences')
    .select('userId')
    .where(eb => eb.and({kind, trainingId: id, date}))
    .execute();

  const people = new Map(
    [...expected, ...checkIns].map(person => [person.userId, person]),
  );
  const attendees = [...people].map(([userId, person]) => {
    const at = checkIns.find(checkIn => checkIn.userId === userId)?.at ?? null;
    return {
      userId,
      memberName: memberNameOf(person),
      checkedInAt: isoMomentOrNull(at),
      // Arriving clears the mark here, which spares every check-in a write.
      absent:
        at === null && absences.some(absence => absence.userId === userId),
    };
  });
  return {
    training: {
      ...training,
      memberName: booking && memberNameOf(booking),
      expected: attendees.length,
      arrived: attendees.filter(({checkedInAt}) => checkedInAt).length,
    },
    attendees,
  };
}

/** Another coach's training is not found. */
export async function attendanceByKey(
  scope: Scope,
  coachId: string,
  {kind, id, date}: TrainingKey,
): Promise<Attendance> {
  const entries = await coachTrainingsOn(scope, coachId, date);
  const entry = entries.find(
    ({training}) => training.kind === kind && training.id === id,
  );
  return attendanceOf(scope, found(entry));
}

export async function markAbsence(
  scope: Scope,
  coachId: string,
  {userId, absent, ...key}: ParsedOf<'PUT /coach/absence', 'body'>,
): Promise<void> {
  const {training, attendees} = await attendanceByKey(scope, coachId, key);
  const {checkedInAt} = found(
    attendees.find(attendee => attendee.userId === userId),
    'userId',
  );
  if (absent && scope.now < Date.parse(training.startsAt)) {
    throw new Refusal('training_not_begun');
  }
  if (absent && checkedInAt) {
    throw new Refusal('attendee_arrived');
  }
  const mark = {kind: key.kind, trainingId: key.id, date: key.date, userId};
  await scope.db
    .deleteFrom('absences')
    .where(eb => eb.and(mark))
    .execute();
  if (absent) {
    await scope.db.insertInto('absences').values(mark).execute();
  }
}
