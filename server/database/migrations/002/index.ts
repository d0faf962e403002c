import type {Step} from '../step';
import {CLUB_STEPS} from './club';
import {DESK_STEPS} from './desk';
import {NOTICE_STEPS} from './notices';
import {ORDER_STEPS} from './orders';
import {PASS_STEPS} from './passes';
import {SIGN_IN_STEPS} from './sign-in';
import {TIMETABLE_STEPS} from './timetable';
import {USER_STEPS} from './users';

export const SECOND_RELEASE: Step[] = [
  ...PASS_STEPS,
  ...ORDER_STEPS,
  ...USER_STEPS,
  ...SIGN_IN_STEPS,
  ...NOTICE_STEPS,
  ...TIMETABLE_STEPS,
  ...CLUB_STEPS,
  ...DESK_STEPS,
];
