import {HOUR, clubDate, clubMoment} from '@boxing-club/contract/club-time';
import type {Scope} from '../database/store';
import {groupsOfMember, type GroupRecord} from '../groups/groups';
import {meetsOn} from './trainings';

/** A check-in belongs to a group's session that starts no further from it than this. */
export const GROUP_REACH = 3 * HOUR;

export async function nearestGroup(
  {db, now}: Scope,
  userId: string,
  branchId: string,
): Promise<GroupRecord | undefined> {
  const today = clubDate(now);
  const distance = (group: GroupRecord): number =>
    Math.abs(clubMoment(today, group.startTime) - now);
  const groups = await groupsOfMember(db, userId);
  return groups
    .filter(
      group =>
        group.branchId === branchId &&
        meetsOn(group, today) &&
        distance(group) <= GROUP_REACH,
    )
    .sort((one, other) => distance(one) - distance(other))[0];
}
