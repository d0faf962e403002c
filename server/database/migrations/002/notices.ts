import type {Step} from '../step';

export const NOTICE_STEPS: Step[] = [
  'alter table notices add column "readAt" bigint',
];
