// Reminders are worked out afresh on each request, so they follow cancellations.
// A training or a pass always gives the same id, so the phone never doubles one.
import {PASS_ENDING_DAYS} from '@boxing-club/contract/club-rules';
import {
  HOUR,
  clubDate,
  clubMoment,
  shiftDate,
} from '@boxing-club/contract/club-time';
import type {Training} from '@boxing-club/contract/subjects/trainings';
import type {Scope} from '../database/store';
import type {Message} from '../notices/notices';
import {livePassesOf, type PassRecord} from '../passes/passes';
import {comingTrainings} from './member-calendar';

const TRAINING_NOTICE = 2 * HOUR;
const PASS_REMINDER_TIME = '10:00';
/** iOS keeps 64 scheduled notifications for an app. */
const MOST_REMINDERS = 50;

export interface ReminderMessage extends Message {
  /** When it lapses by itself. */
  until: number;
}

function trainingReminder({
  kind,
  id,
  startsAt,
  coachName,
  branchName,
}: Training): ReminderMessage {
  const moment = Date.parse(startsAt);
  return {
    id: `${kind}-${id}-${clubDate(moment)}`,
    topic: kind === 'group' ? 'group_soon' : 'booking_soon',
    facts: {subject: coachName, branch: branchName, moment},
    sentAt: moment - TRAINING_NOTICE,
    until: moment,
  };
}

function passReminders({
  id,
  title,
  branchName,
  endsAt,
  createdAt,
}: PassRecord): ReminderMessage[] {
  const sentAt = clubMoment(
    shiftDate(endsAt, -PASS_ENDING_DAYS),
    PASS_REMINDER_TIME,
  );
  const facts = {
    subject: title,
    branch: branchName,
    moment: clubMoment(endsAt),
  };
  const until = clubMoment(shiftDate(endsAt, 1));
  // A pass of a day or two is not "ending" the moment that it is bought.
  return sentAt < createdAt
    ? []
    : [{id: `pass-${id}`, topic: 'pass_ending', facts, sentAt, until}];
}

export async function remindersOf(
  scope: Scope,
  userId: string,
): Promise<ReminderMessage[]> {
  const {db, now} = scope;
  const trainings = await comingTrainings(scope, userId);
  const passes = await livePassesOf(db, userId, clubDate(now));
  return trainings
    .filter(
      training =>
        Date.parse(training.startsAt) > now && training.status !== 'done',
    )
    .map(trainingReminder)
    .concat(passes.flatMap(passReminders))
    .sort((one, other) => one.sentAt - other.sentAt)
    .slice(0, MOST_REMINDERS);
}
