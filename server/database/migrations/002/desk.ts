import type {Step} from '../step';

export const DESK_STEPS: Step[] = [
  'alter table "doorRefusals" add column "attemptId" text',
  'alter table "doorRefusals" add column "flaggedCheckInId" text',
  'alter table "doorRefusals" add column "dismissedAt" bigint',
  'alter table "doorRefusals" add column "dismissedBy" text references users',
  'create index refusals_of_user on "doorRefusals" ("userId", "branchId", at)',
];
