// What the device knows of notices, and how a feed from the server changes it.
import type {Notice} from '@boxing-club/contract/subjects/notices';

export interface NoticeFeed {
  items: Notice[];
  reminders: Notice[];
}

const LIST_LENGTH = 100;

const timeOf = (notice: Notice): number => Date.parse(notice.sentAt);

const newest = (notices: Notice[]): Notice[] =>
  [...notices].sort((a, b) => timeOf(b) - timeOf(a)).slice(0, LIST_LENGTH);

const dueReminders = (feed: NoticeFeed, now: number): Notice[] =>
  feed.reminders.filter(reminder => timeOf(reminder) <= now);

/** Soonest first. */
export const comingReminders = (feed: NoticeFeed, now: number): Notice[] =>
  feed.reminders
    .filter(reminder => timeOf(reminder) > now)
    .sort((a, b) => timeOf(a) - timeOf(b));

/** Takes the fresh texts, but what was read here stays read. */
function overlay(known: Notice[], fresh: Notice[]): Notice[] {
  const byId = new Map(known.map(notice => [notice.id, notice]));
  for (const notice of fresh) {
    const before = byId.get(notice.id);
    const readHere = before?.sentAt === notice.sentAt && before.read;
    byId.set(notice.id, {...notice, read: notice.read || readHere});
  }
  return [...byId.values()];
}

/** A reminder that leaves the feed is kept only if its time has come. */
export function withFeed(
  known: NoticeFeed,
  feed: NoticeFeed,
  now: number,
): NoticeFeed {
  const merged = {
    items: newest(overlay(known.items, feed.items)),
    reminders: overlay(dueReminders(known, now), feed.reminders),
  };
  return {
    ...merged,
    reminders: [
      ...newest(dueReminders(merged, now)),
      ...comingReminders(merged, now),
    ],
  };
}

/** Oldest first, so that the newest is the last to be shown. */
export const unreadArrivals = (
  before: NoticeFeed,
  after: NoticeFeed,
): Notice[] =>
  after.items
    .filter(({id, read}) => !read && !before.items.some(old => old.id === id))
    .reverse();

export const listedNotices = (known: NoticeFeed, now: number): Notice[] =>
  newest([...known.items, ...dueReminders(known, now)]);

export const withAllRead = (known: NoticeFeed, now: number): NoticeFeed => ({
  items: known.items.map(item => ({...item, read: true})),
  reminders: known.reminders.map(reminder => ({
    ...reminder,
    read: timeOf(reminder) <= now,
  })),
});
