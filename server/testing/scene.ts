import {clubDate} from '@boxing-club/contract/club-time';
import type {Group} from '@boxing-club/contract/subjects/groups';
import type {Product} from '@boxing-club/contract/subjects/products';
import {everyDay, type Arrangements} from './arrange';
import type {TestBranch, TestCoach, TestUser} from './users';

/** The gym is open round the clock, and the group meets every day. */
export interface Scene {
  club: Arrangements;
  owner: TestUser;
  branch: TestBranch;
  coach: TestCoach;
  group: Group;
  product: Product;
  today: string;
  /** Someone new each time, with a live pass at the gym. */
  nextMember(): Promise<TestUser>;
}

export async function setScene(
  club: Arrangements,
  now: number,
): Promise<Scene> {
  const branch = await club.branch({hours: everyDay('00:00', '24:00')});
  const times = [
    '08:00',
    '09:00',
    '10:00',
    '11:00',
    '12:00',
    '13:00',
    '14:00',
    '15:00',
  ];
  const coach = await club.coach(branch, {times});
  return {
    ...{club, branch, coach, today: clubDate(now)},
    owner: await club.owner(),
    group: await club.group(coach, {
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      capacity: 1000,
    }),
    product: await club.product(branch),
    nextMember: () => club.holder(branch),
  };
}
