import {clubDate, clubMoment, datesFrom} from '@boxing-club/contract/club-time';
import type {Scope} from '../database/store';
import {notify} from '../notices/notices';
import type {GROUP_MESSAGES} from '../texts/messages/groups';
import {isRunning, type GroupRecord} from './groups';
import {plannedMeetings} from './meetings';

export type GroupTopic = keyof typeof GROUP_MESSAGES;

/** Far enough to get past any likely run of closed dates. */
const DAYS_SEARCHED = 120;

/** A notice names the group by its gym and its next training, or with none by its hour. */
export async function tellOfGroup(
  scope: Scope,
  group: GroupRecord,
  userIds: string[],
  topic: GroupTopic,
): Promise<void> {
  const today = clubDate(scope.now);
  const next = plannedMeetings(group, datesFrom(today, DAYS_SEARCHED)).find(
    meeting => meeting.startsAt > scope.now,
  );
  const facts = {
    subject: '',
    branch: group.branchName,
    weekdays: group.weekdays,
    moment: next?.startsAt ?? clubMoment(today, group.startTime),
  };
  for (const userId of userIds) {
    await notify(scope, userId, topic, facts);
  }
}

export const hasMoved = (before: GroupRecord, after: GroupRecord): boolean =>
  before.startTime !== after.startTime ||
  before.durationMin !== after.durationMin ||
  before.weekdays.join() !== after.weekdays.join();

/** What an edit means for the group's members, if anything. */
export function newsOf(before: GroupRecord, after: GroupRecord): GroupTopic[] {
  if (!isRunning(after)) {
    return before.active && !after.active ? ['group_stopped'] : [];
  }
  if (!before.active) {
    return ['group_resumed'];
  }
  return [
    ...(hasMoved(before, after) ? (['group_moved'] as const) : []),
    ...(before.coachId === after.coachId ? [] : (['group_new_coach'] as const)),
  ];
}
