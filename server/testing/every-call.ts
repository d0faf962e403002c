// One working request for every call of the contract, and who makes it. The
// access test sends each as the wrong people; the benchmark times each.
import {BOOKING_RECIPES} from './calls/bookings';
import {BRANCH_RECIPES} from './calls/branches';
import {COACH_RECIPES} from './calls/coaches';
import {DESK_RECIPES} from './calls/desk';
import {DOOR_RECIPES} from './calls/door';
import {DOOR_CODE_RECIPES} from './calls/door-codes';
import {GROUP_RECIPES} from './calls/groups';
import {NOTICE_RECIPES} from './calls/notices';
import {ORDER_RECIPES} from './calls/orders';
import {PASS_RECIPES} from './calls/passes';
import {PRODUCT_RECIPES} from './calls/products';
import type {ApiCall, Recipe} from './calls/recipe';
import {SERVICE_RECIPES} from './calls/service';
import {SIGN_IN_RECIPES} from './calls/sign-in';
import {STAFF_RECIPES} from './calls/staff';
import {TRAINING_RECIPES} from './calls/trainings';
import {USER_RECIPES} from './calls/users';
import type {Client, Sent} from './client';
import type {Scene} from './scene';

export const EVERY_CALL: {[E in ApiCall]: Recipe<E>} = {
  ...SERVICE_RECIPES,
  ...SIGN_IN_RECIPES,
  ...USER_RECIPES,
  ...PASS_RECIPES,
  ...DOOR_RECIPES,
  ...TRAINING_RECIPES,
  ...ORDER_RECIPES,
  ...NOTICE_RECIPES,
  ...DESK_RECIPES,
  ...DOOR_CODE_RECIPES,
  ...BRANCH_RECIPES,
  ...PRODUCT_RECIPES,
  ...COACH_RECIPES,
  ...BOOKING_RECIPES,
  ...GROUP_RECIPES,
  ...STAFF_RECIPES,
};

export const API_CALLS = Object.keys(EVERY_CALL) as ApiCall[];

export async function prepareCall(
  scene: Scene,
  call: ApiCall,
): Promise<{by: Client; sent: Sent<any> | undefined}> {
  const [by, sent] = await EVERY_CALL[call](scene, await scene.nextMember());
  return {by, sent};
}
