import {CLOCK_SLACK} from '@boxing-club/contract/club-rules';
import {newId} from '../database/ids';
import type {Scope} from '../database/store';
import type {MessageFacts} from '../texts/messages/wording';
import type {Topic} from '../texts/topics';

/** Kept as facts, so that it can be worded in whichever language it is read in. */
export interface Message {
  id: string;
  topic: Topic;
  facts: MessageFacts;
  sentAt: number;
  readAt?: number | null;
}

const MOST_LISTED = 50;

export async function notify(
  {db, now}: Scope,
  userId: string,
  topic: Topic,
  facts: MessageFacts,
): Promise<void> {
  await db
    .insertInto('notices')
    .values({
      id: newId(),
      userId,
      topic,
      facts: JSON.stringify(facts),
      sentAt: now,
    })
    .execute();
}

/** Takes back a notice that turned out to be false. */
export async function withdrawNotice(
  {db}: Scope,
  userId: string,
  topic: Topic,
  sentAt: number,
): Promise<void> {
  await db
    .deleteFrom('notices')
    .where(eb => eb.and({userId, topic, sentAt}))
    .execute();
}

export async function markRead(
  {db, now}: Scope,
  userId: string,
  ids: string[],
): Promise<void> {
  if (ids.length > 0) {
    await db
      .updateTable('notices')
      .set({readAt: now})
      .where('userId', '=', userId)
      .where('id', 'in', ids)
      .execute();
  }
}

export async function markAllRead(
  {db, now}: Scope,
  userId: string,
): Promise<void> {
  await db
    .updateTable('users')
    .set({noticesReadAt: now})
    .where('id', '=', userId)
    .execute();
}

/** One from the future was sent while the clock was wrong, and is left out. */
export async function noticesOf(
  {db, now}: Scope,
  userId: string,
): Promise<Message[]> {
  const rows = await db
    .selectFrom('notices')
    .selectAll()
    .where('userId', '=', userId)
    .where('sentAt', '<=', now + CLOCK_SLACK)
    .orderBy('sentAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MOST_LISTED)
    .execute();
  return rows.map(row => ({
    ...row,
    topic: row.topic as Topic,
    facts: JSON.parse(row.facts),
  }));
}
