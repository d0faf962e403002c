// What keeps the timetable from contradicting itself.
import {
  DAY,
  clubDate,
  datesFrom,
  overlap,
} from '@boxing-club/contract/club-time';
import type {WeekHours} from '@boxing-club/contract/hours';
import {REASONS} from '@boxing-club/contract/refusals';
import {GroupInTheWay} from '@boxing-club/contract/subjects/groups';
import {
  overlapWeekly,
  weeklyTimesOf,
  withinHours,
  type WeeklyTime,
} from '@boxing-club/contract/weekly-times';
import {declineBookingsThat} from '../bookings/outcomes';
import type {Db, Scope} from '../database/store';
import {Refusal} from '../errors/refusal';
import {
  groupsWhere,
  openWeekdays,
  type GroupFilter,
  type GroupRecord,
} from './groups';
import {plannedMeetings} from './meetings';

const refusalNaming = (
  group: GroupRecord,
  reason: 'group_outside_hours' | 'coach_busy',
): Refusal =>
  new Refusal(
    reason,
    GroupInTheWay.parse({group}),
    `${REASONS[reason][1]}: ${group.coachName}'s at ${group.startTime}, ${group.branchName}`,
  );

export const meetsDuring = (group: GroupRecord, time: WeeklyTime): boolean =>
  weeklyTimesOf(group).some(own => overlapWeekly(own, time));

/** A group at a gym that is switched off keeps its coach's time, for the reopening. */
export async function requireTimeFor(
  db: Db,
  group: GroupRecord,
): Promise<void> {
  if (openWeekdays(group).length < group.weekdays.length) {
    throw refusalNaming(group, 'group_outside_hours');
  }
  const others = await groupsWhere(db, {coachId: group.coachId, active: 1});
  const rival = others.find(
    other =>
      other.id !== group.id &&
      weeklyTimesOf(group).some(time => meetsDuring(other, time)),
  );
  if (rival) {
    throw refusalNaming(rival, 'coach_busy');
  }
}

/** Call it before the hours are saved. A group that is shut out already holds nothing up. */
export async function requireGroupsFit(
  db: Db,
  branchId: string,
  hours: WeekHours,
): Promise<void> {
  const groups = await groupsWhere(db, {branchId, active: 1});
  const shutOut = groups.find(group =>
    weeklyTimesOf(group).some(
      time =>
        withinHours(group.branchTimes.hours, time) && !withinHours(hours, time),
    ),
  );
  if (shutOut) {
    throw refusalNaming(shutOut, 'group_outside_hours');
  }
}

/** A coach's group comes before an individual booking, which gets its session back. */
export async function declineBookingsDuring(
  scope: Scope,
  filter: GroupFilter,
): Promise<void> {
  const groups = await groupsWhere(scope.db, filter);
  await declineBookingsThat(scope, booking =>
    groups
      .filter(group => group.coachId === booking.coachId)
      .flatMap(group =>
        plannedMeetings(group, datesFrom(clubDate(booking.startsAt - DAY), 3)),
      )
      .some(meeting => overlap(meeting, booking)),
  );
}
