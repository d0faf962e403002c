import {sql} from 'kysely';
import type {Scope} from '../../store';
import type {Step} from '../step';

const DAY = 86_400_000;
const CLUB_OFFSET = 18_000_000;

const dateOf = (moment: number): string =>
  new Date(moment + CLUB_OFFSET).toISOString().slice(0, 10);

/**
 * Format 1 kept neither when a group began nor when a gym was switched off. All
 * that is certain is how they stand today, so both count from today.
 */
async function countFromToday({db, now}: Scope): Promise<void> {
  const today = dateOf(now);
  await sql`update groups set "firstDate" = ${today}`.execute(db);
  await sql`update branches set "offSince" = ${today} where active = 0`.execute(
    db,
  );
}

/** A group's past is the days on which somebody came for it or was marked absent. */
async function keepRecordedDays({db, now}: Scope): Promise<void> {
  const attended = await sql<{groupId: string; day: number}>`
    select distinct "groupId", (at + ${sql.lit(CLUB_OFFSET)}) / ${sql.lit(DAY)} as day
    from "checkIns" where "groupId" is not null and "undoneAt" is null`.execute(
    db,
  );
  const missed = await sql<{groupId: string; date: string}>`
    select distinct "trainingId" as "groupId", date from absences where kind = 'group'`.execute(
    db,
  );
  const days = attended.rows
    .map(({groupId, day}) => ({groupId, date: dateOf(day * DAY)}))
    .concat(missed.rows)
    .filter(({date}) => date < dateOf(now));
  for (const {groupId, date} of days) {
    await sql`
      insert into "pastTrainings"
      select id, ${date}, "coachId", audience, "startTime", "durationMin"
      from groups where id = ${groupId} on conflict do nothing`.execute(db);
  }
}

export const TIMETABLE_STEPS: Step[] = [
  `alter table branches add column "closedDates" text not null default '[]'`,
  'alter table branches add column address text',
  'alter table branches add column phone text',
  'alter table branches add column "offSince" text',
  `alter table groups add column "firstDate" text not null default ''`,
  `create table "pastTrainings" (
    "groupId" text not null references groups, date text not null,
    "coachId" text not null references coaches, audience text not null,
    "startTime" text not null, "durationMin" integer not null,
    primary key ("groupId", date))`,
  'create index past_trainings_of_coach on "pastTrainings" ("coachId", date)',
  `create table "formerSeats" (
    "groupId" text not null references groups,
    "userId" text not null references users,
    "joinedAt" bigint not null, "leftAt" bigint not null)`,
  'create index former_seats_in_group on "formerSeats" ("groupId", "leftAt")',
  'create index former_seats_of_user on "formerSeats" ("userId", "leftAt")',
  countFromToday,
  keepRecordedDays,
];
