import type {Step} from '../step';

export const TIMETABLE_STEPS: Step[] = [
  `alter table branches add column "closedDates" text not null default '[]'`,
];
