import {MEDEU} from './branches';
import {NOW} from './now';

export const atMedeu = {
  userId: 'aliya',
  branchId: MEDEU.id,
  branchName: MEDEU.name,
};

export const terms = {
  productId: 'eight',
  kind: 'membership',
  title: 'Восемь тренировок',
  sessions: 8,
};

export const pass = (fields = {}) => ({
  id: 'pass',
  ...atMedeu,
  ...terms,
  sessionsLeft: 8,
  startsAt: '2030-03-01',
  endsAt: '2030-03-30',
  createdAt: '2030-03-01T05:00:00.000Z',
  status: 'active',
  ...fields,
});

export const admission = (passFields = {}, fields = {}) => ({
  checkIn: {
    id: 'visit',
    ...atMedeu,
    passId: 'pass',
    passTitle: terms.title,
    groupId: null,
    bookingId: null,
    at: new Date(NOW).toISOString(),
    source: 'gym_qr',
    byUserId: null,
  },
  pass: pass({sessionsLeft: 7, ...passFields}),
  nextPass: null,
  memberName: 'Әлия Сынақ',
  training: null,
  ...fields,
});
