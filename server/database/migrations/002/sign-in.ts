import type {Step} from '../step';

export const SIGN_IN_STEPS: Step[] = [
  `create table "signInCodes" (
    id text primary key, "phoneKey" text not null, "addressKey" text,
    "codeHash" text not null, "sentAt" bigint not null,
    "resendAt" bigint not null, "toNewNumber" integer not null,
    "inDoubt" integer not null, state text not null)`,
  'create index codes_of_number on "signInCodes" ("phoneKey", "sentAt")',
  'create index codes_by_age on "signInCodes" ("sentAt")',
  `create index unused_codes_of_address on "signInCodes" ("addressKey", "sentAt")
    where state <> 'used'`,
  `create index unused_codes_of_new_numbers on "signInCodes" ("toNewNumber", "sentAt")
    where state <> 'used'`,
  `create table "wrongGuesses" (
    id text primary key, "phoneKey" text not null, at bigint not null,
    "inRun" integer not null, "lockedUntil" bigint not null)`,
  'create index guesses_of_number on "wrongGuesses" ("phoneKey", at)',
  'create index guesses_by_age on "wrongGuesses" (at)',

  // A code that is on its way still works, and a lock still holds.
  `insert into "signInCodes"
    select "phoneKey", "phoneKey", null, "codeHash", "expiresAt" - 300000,
      "resendAt", 0, 0, 'waiting'
    from "signIns" where "codeHash" is not null`,
  `insert into "wrongGuesses"
    select "phoneKey", "phoneKey", "lockedUntil" - 900000, 0, "lockedUntil"
    from "signIns" where "lockedUntil" > 0`,
  'drop table "signIns"',

  'alter table sessions add column "byReviewCode" integer',
];
