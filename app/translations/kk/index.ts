import account from './account.json';
import bookings from './bookings.json';
import common from './common.json';
import desk from './desk.json';
import door from './door.json';
import forms from './forms.json';
import notices from './notices.json';
import orders from './orders.json';
import signIn from './sign-in.json';
import timetable from './timetable.json';

export const kk = {
  ...account,
  ...bookings,
  ...common,
  ...desk,
  ...door,
  ...forms,
  ...notices,
  ...orders,
  ...signIn,
  ...timetable,
  reason: {
    ...bookings.reason,
    ...common.reason,
    ...desk.reason,
    ...door.reason,
    ...forms.reason,
    ...orders.reason,
    ...signIn.reason,
    ...timetable.reason,
  },
};
