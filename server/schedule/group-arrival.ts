import {HOUR, clubDate} from '@boxing-club/contract/club-time';
import type {Scope} from '../database/store';
import {groupsOfMember} from '../groups/groups';
import {meetingsOf, type Meeting} from '../groups/meetings';

/** A check-in belongs to a group's training that starts no further from it than this. */
export const GROUP_REACH = 3 * HOUR;

/** One query, and one more only for a group that was edited after today's training began. */
export async function nearestGroup(
  {db, now}: Scope,
  userId: string,
  branchId: string,
): Promise<Meeting | undefined> {
  const distance = ({startsAt}: Meeting): number => Math.abs(startsAt - now);
  const groups = await groupsOfMember(db, userId);
  const meetings = await meetingsOf(
    db,
    groups.filter(group => group.branchId === branchId),
    [clubDate(now)],
  );
  return meetings
    .filter(meeting => distance(meeting) <= GROUP_REACH)
    .sort((one, other) => distance(one) - distance(other))[0];
}
