import AsyncStorage from '@react-native-async-storage/async-storage';
import {HOUR} from '@boxing-club/contract/club-time';
import {phone, resetPhone} from '../../testing/native/phone';
import {pushChannel} from './pushChannel';

const NOON = Date.parse('2027-03-01T12:00:00+05:00');
const at = hours => NOON + hours * HOUR;
const notice = (id, hours, more = {}) => ({
  id,
  title: id,
  body: 'body',
  type: 'reminder',
  sentAt: new Date(at(hours)).toISOString(),
  until: new Date(at(hours + 2)).toISOString(),
  read: false,
  ...more,
});
const sync = (feed, hours = 0) =>
  pushChannel.sync(
    {items: [], reminders: [], ...feed},
    {channelName: 'Напоминания', now: at(hours)},
  );
const scheduled = () =>
  phone.notifications.scheduled.map(alarm => [alarm.title, alarm.at]);
const listed = async hours =>
  (await pushChannel.list(at(hours))).map(({id, read}) => [id, read]);
const setPhoneClock = hours =>
  jest.spyOn(Date, 'now').mockReturnValue(at(hours));

const heard = jest.fn();
pushChannel.onMessage(({id}) => heard(id));

beforeEach(async () => {
  await resetPhone();
  phone.permissions.set('notifications', 'granted');
  setPhoneClock(0);
  heard.mockClear();
});

describe('alarms', () => {
  test('are set without the exact-alarm permission, and never double', async () => {
    const feed = {reminders: [notice('due', -1), notice('group', 5)]};
    await Promise.all([sync(feed), sync(feed)]);
    expect(scheduled()).toEqual([['group', at(5)]]);
    expect(phone.notifications.channelNames).toEqual(['Напоминания']);
  });

  test('follow a cancellation, a new time and a new language', async () => {
    await sync({reminders: [notice('booking', 3), notice('group', 5)]});
    await sync({reminders: [notice('group', 6, {title: 'топ'})]});
    expect(scheduled()).toEqual([['топ', at(6)]]);
  });

  test.each([-8, 8])('allow for a phone clock %i hours off', async error => {
    setPhoneClock(error);
    await sync({reminders: [notice('due', -1), notice('group', 5)]});
    expect(scheduled()).toEqual([['group', at(5 + error)]]);
  });

  test('are the soonest 50 when there are more', async () => {
    const reminders = Array.from({length: 70}, (_, n) =>
      notice(`r${n}`, 70 - n),
    );
    await sync({reminders});
    expect(scheduled()).toHaveLength(50);
    expect(scheduled()[0]).toEqual(['r69', at(1)]);
  });

  test('go when switched off, and return without a sync', async () => {
    const feed = {reminders: [notice('soon', 1), notice('group', 5)]};
    await sync(feed);
    expect(await pushChannel.setReminders(false)).toBe(false);
    await sync(feed);
    expect(scheduled()).toEqual([]);

    setPhoneClock(2);
    expect(await pushChannel.setReminders(true)).toBe(true);
    expect(scheduled()).toEqual([['group', at(5)]]);
  });

  test('wait for permission, which only register asks for', async () => {
    phone.permissions.set('notifications', 'denied');
    await sync({reminders: [notice('group', 5)]});
    expect(await pushChannel.setReminders(true)).toBe(false);
    expect(phone.permissions.prompts).toEqual([]);

    expect(await pushChannel.register()).toBe(true);
    expect(scheduled()).toEqual([['group', at(5)]]);
  });

  test('are only listed when permission is refused', async () => {
    phone.permissions.set('notifications', 'blocked');
    await sync({reminders: [notice('group', 5)]});
    expect(await pushChannel.register()).toBe(false);
    expect(scheduled()).toEqual([]);
    expect(await listed(5)).toEqual([['group', false]]);
  });
});

describe('the list', () => {
  test('keeps a reminder as history once its training has begun', async () => {
    const feed = {reminders: [notice('fired', 1)]};
    await sync(feed);
    expect(await listed(0)).toEqual([]);
    await sync(feed, 2);
    await sync({items: [notice('paid', 2)]}, 3);
    await sync({items: [notice('paid', 2)]}, 30);
    expect(await listed(30)).toEqual([
      ['paid', false],
      ['fired', false],
    ]);
  });

  test.each([
    ['before it was due', 0, 0.5],
    ['unseen, and the app was next opened when it was due', 0, 2],
    ['unseen, and the app was next opened the day after', 0, 30],
    ['after it was shown', 1.5, 2],
  ])(
    'loses a reminder withdrawn %s, and so does the phone',
    async (_, lastSeen, missed) => {
      const feed = {reminders: [notice('booking', 1)]};
      await sync(feed);
      setPhoneClock(lastSeen);
      await sync(feed, lastSeen);
      setPhoneClock(missed);
      await sync({items: [notice('declined', 0.2)]}, missed);
      expect(await listed(40)).toEqual([['declined', false]]);
      expect(scheduled()).toEqual([]);
      expect(phone.notifications.shown).toEqual([]);
    },
  );

  test('leaves a reminder that holds on the phone’s screen', async () => {
    const feed = {reminders: [notice('booking', 1)]};
    await sync(feed);
    setPhoneClock(1.5);
    await sync(feed, 1.5);
    expect(phone.notifications.shown).toMatchObject([{id: 'booking'}]);
  });

  test('loses a notice that the server has taken back', async () => {
    await sync({items: [notice('expired', -1)]});
    await sync({items: []});
    expect(await listed(0)).toEqual([]);
  });

  test('keeps what was read, and leaves what is to come unread', async () => {
    const feed = {
      items: [notice('paid', -2)],
      reminders: [notice('due', -1), notice('group', 5)],
    };
    await sync(feed);
    await pushChannel.markRead(['paid', 'due']);
    await sync(feed);
    expect(await listed(6)).toEqual([
      ['group', false],
      ['due', true],
      ['paid', true],
    ]);
  });

  test('announces only the newest notice, once, and none that is old', async () => {
    const old = notice('old', -1);
    await sync({items: [old]});
    const items = [notice('b', -0.001), notice('a', -0.002), old];
    await sync({items});
    await sync({items});
    await sync({items: [notice('read', 0, {read: true}), ...items]});
    expect(heard.mock.calls.flat()).toEqual(['b']);
  });

  test('is capped', async () => {
    const items = Array.from({length: 120}, (_, n) => notice(`n${n}`, -n));
    await sync({items});
    expect(await listed(0)).toHaveLength(100);
  });
});

test('sign-out wins over a sync in flight, at whatever step', async () => {
  for (let steps = 0; steps < 40; steps++) {
    const syncing = sync({
      items: [notice('paid', 0)],
      reminders: [notice('group', 5)],
    });
    for (let step = 0; step < steps; step++) {
      await Promise.resolve();
    }
    heard.mockClear();
    await Promise.all([pushChannel.clear(), syncing]);

    expect(heard).not.toHaveBeenCalled();
    expect(scheduled()).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  }
});
