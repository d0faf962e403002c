// react-native-permissions, with the difference between the platforms that its
// source shows: only a request, never a check, says "blocked" on Android.
import {Platform} from 'react-native';
import type {PermissionStatus} from 'react-native-permissions';

export {PERMISSIONS, RESULTS} from 'react-native-permissions/mock';

type Subject = 'camera' | 'location' | 'notifications';
type Answer = 'granted' | 'denied' | 'blocked';

let states: Partial<Record<Subject, PermissionStatus>> = {};
let answers: Partial<Record<Subject, Answer>> = {};

export const permissions = {
  /** The system dialogs that were shown, in order. */
  prompts: [] as Subject[],
  settingsOpened: 0,
  /** As Settings would. `denied`, where each starts, can still be asked. */
  set(subject: Subject, status: PermissionStatus) {
    states[subject] = status;
  },
  /** What the member answers in the dialog. Unless told, they allow. */
  willAnswer(subject: Subject, answer: Answer) {
    answers[subject] = answer;
  },
  reset() {
    states = {};
    answers = {};
    permissions.prompts = [];
    permissions.settingsOpened = 0;
  },
};

function look(subject: Subject): PermissionStatus {
  const state = states[subject] ?? 'denied';
  return state === 'blocked' && Platform.OS === 'android' ? 'denied' : state;
}

function ask(subject: Subject): PermissionStatus {
  if ((states[subject] ?? 'denied') === 'denied') {
    permissions.prompts.push(subject);
    const answer = answers[subject] ?? 'granted';
    // iOS asks only once.
    states[subject] =
      answer === 'denied' && Platform.OS === 'ios' ? 'blocked' : answer;
  }
  return states[subject]!;
}

const subjectOf = (permission: string): Subject =>
  permission.endsWith('.CAMERA') ? 'camera' : 'location';

export const check = async (permission: string) => look(subjectOf(permission));
export const request = async (permission: string) => ask(subjectOf(permission));
export const checkNotifications = async () => ({status: look('notifications')});
export const requestNotifications = async () => ({
  status: ask('notifications'),
});
export const openSettings = async () => {
  permissions.settingsOpened += 1;
};
