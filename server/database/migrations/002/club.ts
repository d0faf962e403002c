import type {Step} from '../step';

export const CLUB_STEPS: Step[] = [
  `create table attempts (
    "userId" text not null, kind text not null, "attemptId" text not null,
    "recordId" text not null, "inputHash" text not null, at bigint not null,
    primary key ("userId", kind, "attemptId"))`,
  'create index attempts_by_age on attempts (at)',
];
