// Released migrations never change: later releases add the next number.
const MEMBER_AT_BRANCH = `
  id text primary key,
  "userId" text not null references users,
  "branchId" text not null references branches`;

const TERMS = 'kind text not null, title text not null, sessions integer';

/** SQLite keeps a BLOB as it is in a column of any type, `bytea` included. */
export const FIRST_RELEASE: string[] = [
  `create table branches (
    id text primary key, name text not null,
    lat double precision not null, lng double precision not null,
    hours text not null, "qrSecret" text not null, active integer not null)`,
  `create table photos (
    id text primary key, "branchId" text references branches,
    position integer not null, jpeg bytea not null)`,
  'create index photos_of_branch on photos ("branchId", position, id)',

  `create table users (
    id text primary key, phone text not null,
    "firstName" text not null, "lastName" text not null, "birthDate" text,
    gender text not null, "homeBranchId" text references branches,
    "remindersOn" integer not null, "noticesReadAt" bigint not null,
    "createdAt" bigint not null, "consentAt" bigint,
    "deletedAt" bigint, "purgeAt" bigint)`,
  'create unique index users_by_phone on users (phone) where "deletedAt" is null',
  'create index users_to_purge on users ("purgeAt") where "purgeAt" is not null',
  `create table "phoneSuffixes" (
    suffix text not null, "userId" text not null references users,
    primary key (suffix, "userId"))`,
  `create table staff (
    "userId" text primary key references users,
    "clubAdmin" integer not null, "branchIds" text not null)`,

  `create table "signIns" (
    "phoneKey" text primary key, "codeHash" text,
    "expiresAt" bigint not null, "resendAt" bigint not null,
    "wrongCodes" integer not null, "lockedUntil" bigint not null)`,
  'create index sign_ins_by_expiry on "signIns" ("expiresAt")',
  `create table sessions (
    "tokenHash" text primary key, "userId" text not null references users,
    "lastUsedAt" bigint not null)`,
  'create index sessions_of_user on sessions ("userId")',
  'create index sessions_by_use on sessions ("lastUsedAt")',
  `create table "pushTokens" (
    "tokenHash" text primary key, token text not null,
    "sessionHash" text not null unique references sessions on delete cascade)`,

  `create table coaches (
    id text primary key, "userId" text not null unique references users,
    "displayName" text not null, bio text not null,
    "photoId" text references photos,
    "branchIds" text not null, active integer not null)`,
  `create table "coachSlots" (
    id text primary key, "coachId" text not null references coaches,
    "branchId" text not null references branches, weekday integer not null,
    "startTime" text not null, "durationMin" integer not null)`,
  'create index slots_of_coach on "coachSlots" ("coachId")',
  `create table groups (
    id text primary key, "branchId" text not null references branches,
    "coachId" text not null references coaches, audience text not null,
    weekdays text not null, "startTime" text not null,
    "durationMin" integer not null, capacity integer not null,
    active integer not null)`,
  `create table seats (
    "groupId" text not null references groups,
    "userId" text not null references users, "joinedAt" bigint not null,
    primary key ("groupId", "userId"))`,
  'create index seats_of_user on seats ("userId")',

  `create table products (
    id text primary key, "branchId" text not null references branches, ${TERMS},
    "validDays" integer not null, "priceKzt" integer not null,
    active integer not null)`,
  `create table passes (${MEMBER_AT_BRANCH}, ${TERMS},
    "productId" text not null references products,
    "sessionsLeft" integer check ("sessionsLeft" between 0 and sessions),
    "startsAt" text not null, "endsAt" text not null, status text not null,
    "createdAt" bigint not null)`,
  'create index passes_of_user on passes ("userId", "endsAt")',
  'create index passes_by_status on passes (status, "branchId", "endsAt")',
  `create table orders (${MEMBER_AT_BRANCH}, ${TERMS},
    "productId" text not null references products,
    "validDays" integer not null, method text not null,
    "amountKzt" integer not null, status text not null, "deskCode" text,
    "createdAt" bigint not null, "expiresAt" bigint not null, "paidAt" bigint,
    "confirmedBy" text references users, "passId" text references passes,
    "refundDue" integer not null, "refundedAt" bigint,
    "refundedBy" text references users)`,
  'create index orders_of_user on orders ("userId", "expiresAt")',
  'create index orders_by_status on orders (status, "branchId", "expiresAt")',
  'create index orders_by_desk_code on orders ("deskCode", "branchId", "expiresAt")',
  'create index orders_to_refund on orders ("refundDue", "branchId")',
  `create table "paymentLinks" (
    "orderId" text primary key references orders,
    "providerRef" text not null, url text not null,
    "issuedAt" bigint not null, "diesAt" bigint not null,
    "askEvery" integer not null, "askedAt" bigint not null, "nextAskAt" bigint)`,
  'create index links_to_ask on "paymentLinks" ("nextAskAt")',
  'create table "usedTrials" ("phoneKey" text primary key)',

  `create table bookings (${MEMBER_AT_BRANCH},
    "coachId" text not null references coaches,
    "passId" text not null references passes, "startsAt" bigint not null,
    "durationMin" integer not null, status text not null)`,
  'create index bookings_of_user on bookings ("userId", "startsAt")',
  'create index bookings_of_coach on bookings ("coachId", "startsAt")',
  'create index bookings_by_status on bookings (status, "startsAt")',
  `create table "checkIns" (${MEMBER_AT_BRANCH},
    "passId" text not null references passes, "groupId" text references groups,
    "bookingId" text references bookings, "bookingStatusBefore" text,
    at bigint not null, source text not null, "byUserId" text references users,
    "attemptId" text, "undoneAt" bigint, "undoneBy" text references users)`,
  'create index check_ins_of_user on "checkIns" ("userId", at, "attemptId")',
  'create index check_ins_at_branch on "checkIns" ("branchId", at)',
  `create table "doorRefusals" (${MEMBER_AT_BRANCH},
    at bigint not null, reason text not null, detail text)`,
  'create index refusals_at_branch on "doorRefusals" ("branchId", at)',
  `create table absences (
    kind text not null, "trainingId" text not null, date text not null,
    "userId" text not null references users,
    primary key ("trainingId", date, kind, "userId"))`,
  `create table notices (
    id text primary key, "userId" text not null references users,
    topic text not null, facts text not null, "sentAt" bigint not null)`,
  'create index notices_of_user on notices ("userId", "sentAt")',
];
