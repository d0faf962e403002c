import type {ReminderAlarms} from './alarmTypes';

/** A closed page can raise nothing, so on the web reminders are only listed. */
export const CAN_RAISE_REMINDERS: boolean = false;

export const reminderAlarms: ReminderAlarms = {
  isAllowed: async () => false,
  askPermission: async () => false,
  replace: async () => {},
  keepShown: async () => {},
  clear: async () => {},
};
