// Made-up records, as the server sends them.

/** Monday, 19:00 in the club. */
export const NOW = Date.parse('2030-03-04T19:00:00+05:00');

const everyDay = (open, close) =>
  Object.fromEntries([1, 2, 3, 4, 5, 6, 7].map(day => [day, {open, close}]));

const branch = (id, name, lat, fields = {}) => ({
  id,
  name,
  lat,
  lng: 76.9455,
  hours: everyDay('07:00', '22:00'),
  photoUrls: [],
  active: true,
  ...fields,
});

export const MEDEU = branch('medeu', 'Медеу', 43.24);
export const ALATAU = branch('alatau', 'Алатау', 43.3, {
  hours: everyDay('07:00', '12:00'),
});
export const TURKSIB = branch('turksib', 'Турксиб', 43.26);
export const SHUT = branch('shut', 'Бостандык', 43.2, {active: false});

export const user = (fields = {}) => ({
  id: 'aliya',
  phone: '+77010000001',
  firstName: 'Әлия',
  lastName: 'Сынақ',
  birthDate: '1995-05-17',
  gender: 'f',
  homeBranchId: MEDEU.id,
  roles: ['member'],
  staffBranchIds: [],
  coachId: null,
  remindersOn: true,
  createdAt: '2030-01-01T00:00:00.000Z',
  consentAt: '2030-01-01T00:00:00.000Z',
  ...fields,
});

const atMedeu = {userId: 'aliya', branchId: MEDEU.id, branchName: MEDEU.name};
const terms = {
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
  status: 'active',
  ...fields,
});

export const order = (fields = {}) => ({
  id: 'order',
  ...atMedeu,
  ...terms,
  validDays: 30,
  method: 'cash',
  amountKzt: 24_000,
  status: 'awaiting_cash',
  deskCode: '482913',
  paymentUrl: null,
  createdAt: new Date(NOW).toISOString(),
  expiresAt: '2030-03-11T14:00:00.000Z',
  paidAt: null,
  confirmedBy: null,
  passId: null,
  refundDue: false,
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
  memberName: 'Әлия Сынақ',
  training: null,
  ...fields,
});

const BRANCHES = [MEDEU, TURKSIB, SHUT, ALATAU];

/** A member with eight sessions at Medeu. */
export const usualAnswers = () => ({
  'GET /health': {status: 'ok'},
  'GET /club': {mobilePayment: true, webMapsKey: null, demo: false},
  'GET /me': user(),
  'GET /me/pass': {pass: pass(), passes: [pass()]},
  'GET /me/orders': [],
  'GET /me/checkins': {items: [], next: null},
  'GET /me/calendar': {trainings: [], attendedDates: []},
  'GET /me/next-training': {training: null},
  'GET /me/notifications': {items: [], reminders: []},
  'GET /branches': BRANCHES,
  'GET /branches/:id': ({id}) => ({
    ...BRANCHES.find(each => each.id === id),
    groups: [],
    coaches: [],
  }),
  'GET /branches/:id/products': [],
  'POST /auth/code': {retryAfterSec: 60},
  'POST /auth/verify': {
    token: 'token-aliya',
    isNew: false,
    roles: ['member'],
    user: user(),
  },
  'POST /auth/sign-out': {},
  'POST /me/notifications/read': {},
  'POST /checkins': admission(),
});
