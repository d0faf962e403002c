import {clubDate, endOf} from '@boxing-club/contract/club-time';
import type {ParsedOf, ReplyOf} from '@boxing-club/contract/endpoints';
import type {TrainingKey} from '@boxing-club/contract/subjects/trainings';
import {COVER_LEAD} from '../bookings/bookings';
import {selectDoorCheckIns} from '../check-ins/check-ins';
import {isoMomentOrNull} from '../database/queries';
import type {Db, Scope} from '../database/store';
import {found} from '../errors/refusal';
import {seatedIn} from '../groups/seats';
import {coachTrainingsOn, type CoachDayEntry} from '../schedule/coach-day';
import {GROUP_REACH} from '../schedule/group-arrival';
import {timeSpanOf} from '../schedule/trainings';
import {memberNameOf, type Named, type UserRecord} from '../users/users';

type Attendance = ReplyOf<'GET /coach/attendance'>;
export type CoachUser = Pick<UserRecord, 'id'> & {coachId: string};

async function expectedAt(
  db: Db,
  {training, booking}: CoachDayEntry,
): Promise<Array<Named & {userId: string}>> {
  if (booking) {
    return [booking];
  }
  const members = await seatedIn(db, training.id);
  return members
    .filter(member => member.joinedAt < endOf(timeSpanOf(training)))
    .map(member => ({...member, userId: member.id}));
}

/** Those expected, then whoever else came for the group or was let in for it by the coach. */
export async function attendanceOf(
  db: Db,
  coach: CoachUser,
  session: CoachDayEntry,
): Promise<Attendance> {
  const {training, booking} = session;
  const {kind, id, branchId} = training;
  const span = timeSpanOf(training);
  const expected = await expectedAt(db, session);
  const visits = await selectDoorCheckIns(
    db,
    branchId,
    span.startsAt - (booking ? COVER_LEAD : GROUP_REACH),
  )
    .where(
      'at',
      '<=',
      Math.max(endOf(span), booking ? 0 : span.startsAt + GROUP_REACH),
    )
    .where(eb =>
      eb.or([
        ...expected.map(({userId}) => eb('checkIns.userId', '=', userId)),
        ...(booking
          ? []
          : [
              eb('groupId', '=', id),
              eb.and({byUserId: coach.id, groupId: null, bookingId: null}),
            ]),
      ]),
    )
    .execute();
  const absences = await db
    .selectFrom('absences')
    .select('userId')
    .where(eb => eb.and({kind, trainingId: id, date: clubDate(span.startsAt)}))
    .execute();

  const people = new Map(
    [...expected, ...visits].map(person => [person.userId, person]),
  );
  const attendees = [...people].map(([userId, person]) => ({
    userId,
    memberName: memberNameOf(person),
    checkedInAt: isoMomentOrNull(
      visits.find(visit => visit.userId === userId)?.at ?? null,
    ),
    absent: absences.some(absence => absence.userId === userId),
  }));
  return {
    training: {
      ...training,
      memberName: booking && memberNameOf(booking),
      expected: attendees.length,
      arrived: attendees.filter(
        ({checkedInAt, absent}) => checkedInAt && !absent,
      ).length,
    },
    attendees,
  };
}

/** Another coach's session is not found. */
export async function attendanceByKey(
  scope: Scope,
  coach: CoachUser,
  {kind, id, date}: TrainingKey,
): Promise<Attendance> {
  const sessions = await coachTrainingsOn(scope, coach.coachId, date);
  const session = sessions.find(
    ({training}) => training.kind === kind && training.id === id,
  );
  return attendanceOf(scope.db, coach, found(session));
}

export async function markAbsence(
  scope: Scope,
  coach: CoachUser,
  {userId, absent, ...key}: ParsedOf<'PUT /coach/absence', 'body'>,
): Promise<void> {
  const {attendees} = await attendanceByKey(scope, coach, key);
  found(
    attendees.find(attendee => attendee.userId === userId),
    'userId',
  );
  const mark = {kind: key.kind, trainingId: key.id, date: key.date, userId};
  await scope.db
    .deleteFrom('absences')
    .where(eb => eb.and(mark))
    .execute();
  if (absent) {
    await scope.db.insertInto('absences').values(mark).execute();
  }
}
