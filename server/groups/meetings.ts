// When a group met and will meet. Its row speaks from `firstDate` on; the days
// before were written down by the change that ended them, so no edit moves them.
import {
  clubDate,
  datesFrom,
  daysBetween,
  endOf,
  shiftDate,
  weekdayOf,
} from '@boxing-club/contract/club-time';
import {isOpenThroughout} from '@boxing-club/contract/hours';
import {spanOn} from '@boxing-club/contract/weekly-times';
import type {Db, Scope} from '../database/store';
import {
  groupsByIds,
  groupsWhere,
  isRunning,
  type GroupFilter,
  type GroupRecord,
} from './groups';

/** A group on one of its dates, with the coach and the time that it had then. */
export type Meeting = GroupRecord & {date: string; startsAt: number};

/** Well within either database's limit on a statement's values. */
const ROWS_AT_ONCE = 500;

const meetingOn = (group: GroupRecord, date: string): Meeting => ({
  ...group,
  ...spanOn(group, date),
  date,
});

/** What the group's row, as it stands, gives for these dates. */
export const plannedMeetings = (
  group: GroupRecord,
  dates: string[],
): Meeting[] =>
  dates
    .filter(
      date =>
        isRunning(group) &&
        date >= group.firstDate &&
        group.weekdays.includes(weekdayOf(date)),
    )
    .map(date => meetingOn(group, date))
    .filter(meeting =>
      isOpenThroughout(group.branchTimes, meeting.startsAt, endOf(meeting)),
    );

async function pastMeetings(
  db: Db,
  group: GroupRecord,
  dates: string[],
): Promise<Meeting[]> {
  const past = dates.filter(date => date < group.firstDate);
  if (past.length === 0) {
    return [];
  }
  const rows = await db
    .selectFrom('pastTrainings')
    .innerJoin('coaches', 'coaches.id', 'pastTrainings.coachId')
    .selectAll('pastTrainings')
    .select('coaches.displayName as coachName')
    .where('groupId', '=', group.id)
    .where('date', 'in', past)
    .execute();
  return rows.map(row => meetingOn({...group, ...row}, row.date));
}

/** Asks the database only about dates before a group's last change. */
export async function meetingsOf(
  db: Db,
  groups: GroupRecord[],
  dates: string[],
): Promise<Meeting[]> {
  const meetings: Meeting[] = [];
  for (const group of groups) {
    meetings.push(
      ...(await pastMeetings(db, group, dates)),
      ...plannedMeetings(group, dates),
    );
  }
  return meetings;
}

/** Those of a group that the coach has since handed over, too. */
export async function meetingsOfCoach(
  db: Db,
  coachId: string,
  dates: string[],
): Promise<Meeting[]> {
  const own = await groupsWhere(db, {coachId});
  const led = await db
    .selectFrom('pastTrainings')
    .select('groupId')
    .where('coachId', '=', coachId)
    .where('date', 'in', dates)
    .execute();
  const handedOver = await groupsByIds(
    db,
    led
      .map(row => row.groupId)
      .filter(id => !own.some(group => group.id === id)),
  );
  const meetings = await meetingsOf(db, [...own, ...handedOver], dates);
  return meetings.filter(meeting => meeting.coachId === coachId);
}

/** A group's new terms give no training that is over already. */
export function firstDateFor(group: GroupRecord, now: number): string {
  const today = clubDate(now);
  const [meeting] = plannedMeetings({...group, firstDate: today}, [today]);
  return meeting && endOf(meeting) <= now ? shiftDate(today, 1) : today;
}

async function writeDownPast(
  {db, now}: Scope,
  group: GroupRecord,
): Promise<void> {
  const days = daysBetween(group.firstDate, clubDate(now)) + 1;
  const rows = plannedMeetings(group, datesFrom(group.firstDate, days))
    .filter(meeting => meeting.startsAt <= now)
    .map(({id: groupId, date, coachId, audience, startTime, durationMin}) => ({
      ...{groupId, date, coachId, audience, startTime, durationMin},
    }));
  for (let done = 0; done < rows.length; done += ROWS_AT_ONCE) {
    await db
      .insertInto('pastTrainings')
      .values(rows.slice(done, done + ROWS_AT_ONCE))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** Makes a change to these groups, or to their gym, that leaves their past as it was. */
export async function keepingThePast(
  scope: Scope,
  filter: Pick<GroupFilter, 'id' | 'branchId'>,
  change: () => Promise<unknown>,
): Promise<void> {
  const {db, now} = scope;
  for (const group of await groupsWhere(db, filter)) {
    await writeDownPast(scope, group);
  }
  await change();
  const today = clubDate(now);
  const tomorrow = shiftDate(today, 1);
  for (const group of await groupsWhere(db, filter)) {
    // A group meets once a day, so a training that has begun keeps today for itself.
    const begun = await pastMeetings(db, {...group, firstDate: tomorrow}, [
      today,
    ]);
    await db
      .updateTable('groups')
      .set({firstDate: begun.length > 0 ? tomorrow : firstDateFor(group, now)})
      .where('id', '=', group.id)
      .execute();
  }
}
