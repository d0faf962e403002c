import notifee, {
  AlarmType,
  AndroidImportance,
  TriggerType,
} from '@notifee/react-native';
import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';
import type {Alarm, ReminderAlarms} from './alarmTypes';

export const CAN_RAISE_REMINDERS: boolean = true;

const CHANNEL = 'reminders';
/** iOS keeps 64 and Android 50 at most. Later ones wait for a later sync. */
const MOST_ALARMS = 50;
/** Notifee throws on a time that has passed by when it looks. */
const LEAST_NOTICE = 1000;

const schedule = ({id, title, body, at}: Alarm): Promise<string> =>
  // An alarm with the same id is replaced, so none can double.
  notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_reminder',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(at, Date.now() + LEAST_NOTICE),
      // Android 14 denies exact alarms by default, and Notifee then drops them
      // silently. This kind needs no permission and still wakes a dozing phone.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );

export const reminderAlarms: ReminderAlarms = {
  isAllowed: async () => (await checkNotifications()).status === 'granted',

  askPermission: async () =>
    (await requestNotifications(['alert', 'sound'])).status === 'granted',

  async replace(alarms, channelName) {
    const wanted = alarms.slice(0, MOST_ALARMS);
    const stale = (await notifee.getTriggerNotificationIds()).filter(
      id => !wanted.some(alarm => alarm.id === id),
    );
    if (stale.length > 0) {
      await notifee.cancelTriggerNotifications(stale);
    }
    if (wanted.length > 0) {
      await notifee.createChannel({
        id: CHANNEL,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
    }
    for (const alarm of wanted) {
      await schedule(alarm);
    }
  },

  async keepShown(ids) {
    const withdrawn = (await notifee.getDisplayedNotifications())
      .flatMap(({id}) => id ?? [])
      .filter(id => !ids.includes(id));
    if (withdrawn.length > 0) {
      await notifee.cancelDisplayedNotifications(withdrawn);
    }
  },

  clear: () => notifee.cancelAllNotifications(),
};

/**
 * For `index.js`. Android starts the app's code, with no screen, when a
 * reminder fires, and keeps it running until this handler has answered.
 */
export function answerBackgroundReminders(): void {
  notifee.onBackgroundEvent(async () => {});
}
