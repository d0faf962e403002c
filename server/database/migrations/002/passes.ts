import {sql} from 'kysely';
import type {Step} from '../step';

// Neither database drops a check by the same words, but both drop it with its column.
const LIFT_THE_CEILING = [
  'alter table passes add column balance integer check (balance >= 0)',
  'update passes set balance = "sessionsLeft"',
  'alter table passes drop column "sessionsLeft"',
  'alter table passes rename column balance to "sessionsLeft"',
];

const DERIVE_THE_STATUS = [
  'alter table passes add column "cancelledAt" bigint',
  // Only deleting an account cancelled a pass.
  `update passes set "cancelledAt" = u."deletedAt" from users u
    where u.id = passes."userId" and passes.status = 'cancelled'`,
  'drop index passes_by_status',
  'alter table passes drop column status',
  'create index passes_at_branch on passes ("branchId", "endsAt", "cancelledAt")',
  `create index used_up_passes on passes ("branchId", "endsAt", "cancelledAt", "sessionsLeft")
    where "sessionsLeft" = 0`,
];

const LINK_BOOKINGS = [
  'alter table "checkIns" add column "trainingId" text',
  'alter table "checkIns" add column "enteredAt" bigint',
  'alter table bookings add column "checkInId" text',
  'alter table bookings add column "sessionFate" text',
  'alter table bookings add column "lapsedAt" bigint',
  `update bookings set "checkInId" = c.id from "checkIns" c
    where c."bookingId" = bookings.id and c."undoneAt" is null`,
  `update bookings set "sessionFate" = 'returned' where status = 'declined'`,
];

const KEEP_A_LEDGER: Step[] = [
  `create table "passLines" (
    "passId" text not null references passes, position integer not null,
    "branchId" text not null, kind text not null, change integer not null,
    "endsAt" text, at bigint not null, "byUserId" text references users,
    "checkInId" text, "bookingId" text, note text, "refundKzt" integer,
    primary key ("passId", position))`,
  // Format 1 kept the time of each sale, check-in and undo.
  `insert into "passLines"
    ("passId", position, "branchId", kind, change, "endsAt", at, "byUserId", "checkInId")
    select p.id, row_number() over (partition by p.id order by e.stage, e.at, e.change),
      p."branchId", e.kind, case when p.sessions is null then 0 else e.change end,
      e."endsAt", e.at, e."byUserId", e."checkInId"
    from passes p join (
      select sold.id as "passId", 0 as stage, 'issued' as kind, sold.sessions as change,
        sold."endsAt", sold."createdAt" as at, o."confirmedBy" as "byUserId",
        cast(null as text) as "checkInId"
        from passes sold left join orders o on o."passId" = sold.id
      union all
      select "passId", 1, 'check_in', case when "bookingId" is null then -1 else 0 end,
        null, at, coalesce("byUserId", "userId"), id from "checkIns"
      union all
      select "passId", 1, 'check_in_undone', case when "bookingId" is null then 1 else 0 end,
        null, "undoneAt", "undoneBy", id from "checkIns" where "undoneAt" is not null
    ) e on e."passId" = p.id`,
  // It did not keep when a booking took or returned a session. All of those are
  // one line, which bears the time of its own writing.
  ({db, now}) =>
    sql`insert into "passLines" ("passId", position, "branchId", kind, change, at)
      select p.id, max(l.position) + 1, p."branchId", 'opening',
        p."sessionsLeft" - sum(l.change), cast(${now} as bigint)
      from passes p join "passLines" l on l."passId" = p.id
      group by p.id, p."branchId", p."sessionsLeft"
      having p."sessionsLeft" <> sum(l.change)`.execute(db),
  'create index noted_lines on "passLines" ("branchId", at) where note is not null',
];

export const PASS_STEPS: Step[] = [
  ...LIFT_THE_CEILING,
  ...DERIVE_THE_STATUS,
  ...LINK_BOOKINGS,
  ...KEEP_A_LEDGER,
];
