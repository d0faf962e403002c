import type {Notice} from '@boxing-club/contract/subjects/notices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  comingReminders,
  dueReminders,
  listedNotices,
  newsIn,
  withFeed,
  withRead,
  type NoticeFeed,
  type NoticeLedger,
} from './noticeLedger';
import {reminderAlarms} from './reminderAlarms';

export {CAN_RAISE_REMINDERS} from './reminderAlarms';

export interface PushChannel {
  /** Asks for permission, and says whether it is granted. */
  register(): Promise<boolean>;
  /** Hears a notice once, as it arrives. Returns the way to stop. */
  onMessage(cb: (notice: Notice) => void): () => void;
  /** Never prompts. Says whether reminders will now be raised. */
  setReminders(on: boolean): Promise<boolean>;
}

/** Every `now` is the server's clock, in epoch milliseconds. */
export interface LocalPushChannel extends PushChannel {
  sync(
    feed: NoticeFeed,
    options: {channelName: string; now: number},
  ): Promise<void>;
  /** Notices, and reminders whose time has come, newest first. */
  list(now: number): Promise<Notice[]>;
  markRead(ids: string[]): Promise<void>;
  /** Never prompts. */
  isAllowed(): Promise<boolean>;
  /** For sign-out. It also undoes every call that was made before it. */
  clear(): Promise<void>;
}

interface Stored extends NoticeLedger {
  remindersOn: boolean;
  channelName: string;
  /** How far the phone's clock is ahead of the server's. */
  clockLead: number;
}

const KEY = 'account:notices';
const EMPTY: Stored = {
  items: [],
  reminders: [],
  syncedAt: 0,
  remindersOn: true,
  channelName: '',
  clockLead: 0,
};

const listeners = new Set<(notice: Notice) => void>();
let lastJob: Promise<unknown> = Promise.resolve();
let signOuts = 0;

/** One job at a time, since each reads and then writes the same record. */
function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
  const result = lastJob.then(job);
  lastJob = result.catch(() => {});
  return result;
}

async function load(): Promise<Stored> {
  const text = await AsyncStorage.getItem(KEY);
  return {...EMPTY, ...(text && JSON.parse(text))};
}

async function update(
  change: (before: Stored) => Partial<Stored>,
): Promise<{before: Stored; after: Stored}> {
  const before = await load();
  const after = {...before, ...change(before)};
  await AsyncStorage.setItem(KEY, JSON.stringify(after));
  return {before, after};
}

async function setAlarms(stored: Stored): Promise<boolean> {
  const {remindersOn, clockLead, channelName} = stored;
  const on = remindersOn && (await reminderAlarms.isAllowed());
  const coming = on ? comingReminders(stored, Date.now() - clockLead) : [];
  await reminderAlarms.replace(
    coming.map(({id, title, body, sentAt}) => ({
      id,
      title,
      body,
      at: Date.parse(sentAt) + clockLead,
    })),
    channelName,
  );
  return on;
}

export const pushChannel: LocalPushChannel = {
  async register() {
    // Asked out of turn: a dialog left open must not hold up the other jobs.
    const granted = await reminderAlarms.askPermission();
    await inTurn(async () => setAlarms(await load()));
    return granted;
  },

  onMessage(cb) {
    listeners.add(cb);
    return () => {
      listeners.delete(cb);
    };
  },

  setReminders: remindersOn =>
    inTurn(async () => setAlarms((await update(() => ({remindersOn}))).after)),

  sync(feed, {channelName, now}) {
    const clockLead = Date.now() - now;
    const signOutsAtCall = signOuts;
    return inTurn(async () => {
      const {before, after} = await update(known => ({
        ...withFeed(known, feed, now),
        channelName,
        clockLead,
      }));
      if (signOuts === signOutsAtCall) {
        const news = newsIn(before, after);
        if (news) {
          listeners.forEach(listener => listener(news));
        }
        await reminderAlarms.keepShown(
          dueReminders(after, now).map(({id}) => id),
        );
        await setAlarms(after);
      }
    });
  },

  list: now => inTurn(async () => listedNotices(await load(), now)),

  markRead: ids =>
    inTurn(async () => {
      await update(known => withRead(known, ids));
    }),

  isAllowed: () => reminderAlarms.isAllowed(),

  clear() {
    signOuts += 1;
    return inTurn(async () => {
      await Promise.all([AsyncStorage.removeItem(KEY), reminderAlarms.clear()]);
    });
  },
};
