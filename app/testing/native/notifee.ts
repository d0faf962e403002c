// Notifee on Android 14 with no exact-alarm permission. The library's own
// validators judge the arguments.
import type {
  AndroidChannel,
  Notification,
  TimestampTrigger,
  TimestampTriggerAlarmManager,
} from '@notifee/react-native';
import {AlarmType} from '@notifee/react-native/dist/types/Trigger';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';

export * from '@notifee/react-native/dist/types/NotificationAndroid';
export * from '@notifee/react-native/dist/types/Trigger';

const INEXACT = [AlarmType.SET, AlarmType.SET_AND_ALLOW_WHILE_IDLE];

type Scheduled = Pick<Notification, 'id' | 'title' | 'body'> & {at: number};

const triggers = new Map<string, Scheduled>();
const channels = new Map<string, string>();

const displayed = new Map<string, Scheduled>();

/** The system moves an alarm whose time has come to the phone's screen. */
function raiseDue() {
  for (const [id, alarm] of triggers) {
    if (alarm.at <= Date.now()) {
      displayed.set(id, alarm);
      triggers.delete(id);
    }
  }
}

export const notifications = {
  get shown() {
    raiseDue();
    return [...displayed.values()];
  },
  /** Soonest first. `at` is on the phone's clock. */
  get scheduled() {
    return [...triggers.values()].sort((a, b) => a.at - b.at);
  },
  get channelNames() {
    return [...channels.values()];
  },
  reset() {
    triggers.clear();
    displayed.clear();
    channels.clear();
  },
};

export default {
  async createChannel(channel: AndroidChannel) {
    const {id, name} = validateAndroidChannel(channel);
    channels.set(id, name);
    return id;
  },
  async createTriggerNotification(
    notification: Notification,
    trigger: TimestampTrigger,
  ) {
    const {id, title, body} = validateNotification(notification);
    const valid = validateTrigger(trigger) as TimestampTrigger;
    const alarm = valid.alarmManager as TimestampTriggerAlarmManager;
    // An exact alarm, or one for an unknown channel, is lost without an error.
    if (
      (!alarm || INEXACT.includes(alarm.type!)) &&
      channels.has(notification.android?.channelId ?? '')
    ) {
      triggers.set(id!, {id, title, body, at: valid.timestamp});
    }
    return id;
  },
  getTriggerNotificationIds: async () => [...triggers.keys()],
  cancelTriggerNotifications: async (ids = [...triggers.keys()]) =>
    ids.forEach(id => triggers.delete(id)),
  getDisplayedNotifications: async () =>
    notifications.shown.map(notification => ({
      id: notification.id,
      notification,
    })),
  cancelDisplayedNotifications: async (ids = [...displayed.keys()]) =>
    ids.forEach(id => displayed.delete(id)),
  async cancelAllNotifications() {
    triggers.clear();
    displayed.clear();
  },
  onBackgroundEvent() {},
};
