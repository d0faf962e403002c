import notifee from '@notifee/react-native';
import {screen} from '@testing-library/react-native';
import {phone} from '../../../testing/native/phone';
import {NOW} from '../../../testing/records/now';
import {user} from '../../../testing/records/users';
import {SILENCE, server} from '../../../testing/standIn';
import {
  advanceClock,
  launchSignedIn,
  moveApp,
  tap,
} from '../../../testing/wholeApp';

const HOUR = 3_600_000;
const notice = (id, type, at) => ({
  id,
  type,
  title: `Заголовок ${id}`,
  body: 'Текст',
  sentAt: new Date(at).toISOString(),
  until: new Date(at + 2 * HOUR).toISOString(),
  read: false,
});

async function reopen() {
  await advanceClock(5000);
  await moveApp('background');
  await moveApp('active');
}

beforeEach(() => {
  server.answers['GET /me/notifications'] = {
    items: [],
    reminders: [notice('soon', 'reminder', NOW + HOUR)],
  };
});

test('reminders are scheduled once, and follow the switch and cancellations', async () => {
  phone.permissions.set('notifications', 'granted');
  server.answers['PATCH /me'] = ({body}) =>
    (server.answers['GET /me'] = user(body));
  await launchSignedIn();
  await reopen();
  expect(await notifee.getTriggerNotificationIds()).toEqual(['soon']);

  await tap('Уведомления');
  await tap('Напоминания', 'switch');
  expect(await notifee.getTriggerNotificationIds()).toEqual([]);
  await tap('Напоминания', 'switch');
  expect(await notifee.getTriggerNotificationIds()).toEqual(['soon']);

  server.answers['GET /me/notifications'] = {items: [], reminders: []};
  await reopen();
  expect(await notifee.getTriggerNotificationIds()).toEqual([]);
});

test('with permission refused, a reminder is only listed', async () => {
  phone.permissions.set('notifications', 'blocked');
  server.answers['GET /me/notifications'] = {
    items: [],
    reminders: [
      notice('due', 'reminder', NOW - 1),
      notice('soon', 'reminder', NOW + HOUR),
    ],
  };
  await launchSignedIn();
  await tap('Уведомления, есть новые');
  expect(screen.getByText('Заголовок due')).toBeOnTheScreen();
  expect(screen.queryByText('Заголовок soon')).toBeNull();
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(await notifee.getTriggerNotificationIds()).toEqual([]);
});

test('a payment notice shows when the app is opened', async () => {
  await launchSignedIn();
  server.answers['GET /me/notifications'] = {
    items: [notice('paid', 'payment', NOW)],
    reminders: [],
  };
  await reopen();
  expect(screen.getByText('Заголовок paid')).toBeOnTheScreen();
});

describe('the switch and the system’s permission', () => {
  const scheduled = () => phone.notifications.scheduled.map(({id}) => id);
  beforeEach(() => {
    server.answers['PATCH /me'] = ({body}) =>
      (server.answers['GET /me'] = user(body));
  });

  test('the switch asks, and a yes sets the alarms', async () => {
    await launchSignedIn();
    await tap('Уведомления');
    expect(phone.permissions.prompts).toEqual([]);
    await tap('Напоминания', 'switch');
    expect(phone.permissions.prompts).toEqual(['notifications']);
    expect(screen.getByRole('switch')).toBeChecked();
    expect(scheduled()).toEqual(['soon']);
  });

  test('a no leaves it off, until Settings says yes; and Settings can take it back', async () => {
    phone.permissions.willAnswer('notifications', 'blocked');
    await launchSignedIn();
    await tap('Уведомления');
    await tap('Напоминания', 'switch');
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(scheduled()).toEqual([]);

    await tap('Открыть настройки');
    expect(phone.permissions.settingsOpened).toBe(1);
    phone.permissions.set('notifications', 'granted');
    await reopen();
    expect(screen.getByRole('switch')).toBeChecked();
    expect(scheduled()).toEqual(['soon']);

    phone.permissions.set('notifications', 'blocked');
    await reopen();
    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(scheduled()).toEqual([]);
  });

  test.each([true, false])(
    'sign-out leaves no alarm, set or shown (with a signal: %s)',
    async reachable => {
      phone.permissions.set('notifications', 'granted');
      server.answers['GET /me/notifications'].reminders.push(
        notice('now', 'reminder', NOW + 3000),
      );
      await launchSignedIn();
      await advanceClock(4000);
      expect(phone.notifications.shown).toMatchObject([{id: 'now'}]);
      expect(scheduled()).toEqual(['soon']);

      server.reachable = reachable;
      await tap('Профиль');
      await tap('Выйти');
      await advanceClock(10_000);
      expect(phone.notifications.shown).toEqual([]);
      expect(scheduled()).toEqual([]);
    },
  );
});

describe('a notice', () => {
  const send = (...items) =>
    (server.answers['GET /me/notifications'] = {items, reminders: []});
  const markedIds = () =>
    server.sent('POST /me/notifications/read').map(({body}) => body.ids);

  test('that came a moment ago is in the list, as new, and is read on leaving', async () => {
    await launchSignedIn();
    send(notice('accepted', 'booking', NOW));
    await tap('Уведомления');
    expect(screen.getByText(/новое/)).toBeOnTheScreen();
    expect(markedIds()).toEqual([]);
    await tap('Назад');
    expect(markedIds()).toEqual([['accepted']]);
    expect(screen.getByRole('button', {name: 'Уведомления'})).toBeOnTheScreen();
  });

  test('that the list never showed stays new', async () => {
    const shown = notice('shown', 'payment', NOW - HOUR);
    send(shown);
    await launchSignedIn();
    server.answers['GET /me/notifications'] = SILENCE;
    await tap('Уведомления, есть новые');
    await tap('Назад');
    expect(markedIds()).toEqual([['shown']]);

    send(notice('unseen', 'booking', NOW), shown);
    await advanceClock(7000);
    await tap('Уведомления, есть новые');
    expect(screen.getAllByText(/новое/)).toHaveLength(1);
  });

  test('is no toast at a launch long after it', async () => {
    send(notice('old', 'booking', NOW - HOUR));
    await launchSignedIn();
    expect(screen.queryByText('Заголовок old')).toBeNull();
  });

  test('is no toast over what the member has done since', async () => {
    phone.permissions.set('notifications', 'granted');
    server.answers['PATCH /me'] = ({body}) => user(body);
    await launchSignedIn();
    await tap('Уведомления');
    send(notice('confirmed', 'booking', NOW));
    await tap('Напоминания', 'switch');
    expect(screen.getAllByText('Заголовок confirmed')).toHaveLength(1);
  });
});

test('a reminder joins the list when its time comes', async () => {
  server.answers['GET /me/notifications'].reminders[0] = notice(
    'soon',
    'reminder',
    NOW + 60_000,
  );
  await launchSignedIn();
  await tap('Уведомления');
  expect(screen.queryByText('Заголовок soon')).toBeNull();
  await advanceClock(63_000);
  expect(screen.getByText('Заголовок soon')).toBeOnTheScreen();
});

test('the feed is read again in a newly chosen language', async () => {
  await launchSignedIn();
  await tap('Профиль');
  server.calls = [];
  await tap('Қазақша', 'radio');
  expect(server.sent('GET /me/notifications')).toHaveLength(1);
});
