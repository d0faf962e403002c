// What the device knows of notices, and how a feed from the server changes it.
import {SECOND} from '@boxing-club/contract/club-time';
import type {Notice, Reminder} from '@boxing-club/contract/subjects/notices';

export interface NoticeFeed {
  items: Notice[];
  reminders: Reminder[];
}

export interface NoticeLedger extends NoticeFeed {
  /** When the server last gave its feed. */
  syncedAt: number;
}

const LIST_LENGTH = 100;

/** An open app hears of a notice sooner than this. An older one is no news. */
const NEWS_LIFE = 20 * SECOND;

const timeOf = (notice: Notice): number => Date.parse(notice.sentAt);

const newest = <Kind extends Notice>(notices: Kind[]): Kind[] =>
  [...notices].sort((a, b) => timeOf(b) - timeOf(a)).slice(0, LIST_LENGTH);

export const dueReminders = (feed: NoticeFeed, now: number): Reminder[] =>
  feed.reminders.filter(reminder => timeOf(reminder) <= now);

/** Soonest first. */
export const comingReminders = (feed: NoticeFeed, now: number): Reminder[] =>
  feed.reminders
    .filter(reminder => timeOf(reminder) > now)
    .sort((a, b) => timeOf(a) - timeOf(b));

/** What was read here stays read, even if the server never heard of it. */
const withMarksOf = <Kind extends Notice>(
  known: Kind[],
  fresh: Kind[],
): Kind[] =>
  fresh.map(notice => ({
    ...notice,
    read:
      notice.read ||
      known.some(
        ({id, sentAt, read}) =>
          read && id === notice.id && sentAt === notice.sentAt,
      ),
  }));

/**
 * The feed is the truth. A reminder that has left it stays as history only if
 * the server stood by it once it was due, and it has since lapsed by itself.
 */
export function withFeed(
  known: NoticeLedger,
  feed: NoticeFeed,
  now: number,
): NoticeLedger {
  const lapsed = dueReminders(known, known.syncedAt).filter(
    ({id, until}) =>
      Date.parse(until) <= now && !feed.reminders.some(each => each.id === id),
  );
  return {
    items: withMarksOf(known.items, feed.items),
    reminders: [
      ...newest(lapsed),
      ...withMarksOf(known.reminders, feed.reminders),
    ],
    syncedAt: now,
  };
}

/** The one notice worth a toast: the newest, if it has only just come. */
export function newsIn(
  before: NoticeFeed,
  {items, syncedAt}: NoticeLedger,
): Notice | undefined {
  const [last] = newest(items);
  const isNews =
    last &&
    !last.read &&
    syncedAt - timeOf(last) < NEWS_LIFE &&
    !before.items.some(({id}) => id === last.id);
  return isNews ? last : undefined;
}

export const listedNotices = (known: NoticeFeed, now: number): Notice[] =>
  newest([...known.items, ...dueReminders(known, now)]);

export function withRead(known: NoticeFeed, ids: string[]): NoticeFeed {
  const marked = <Kind extends Notice>(notice: Kind): Kind =>
    ids.includes(notice.id) ? {...notice, read: true} : notice;
  return {
    items: known.items.map(marked),
    reminders: known.reminders.map(marked),
  };
}
