import notifee from '@notifee/react-native';
import {screen} from '@testing-library/react-native';
import {phone} from '../../../testing/native/phone';
import {NOW} from '../../../testing/records/now';
import {user} from '../../../testing/records/users';
import {server} from '../../../testing/standIn';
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
